import { availableParallelism } from 'node:os';

import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

/** Name prefixes of the dependencies that publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  'intl-messageformat',
  '@formatjs',
  'flatbush',
  'flatqueue',
  'fast-check',
  'pure-rand',
];

function createProject(displayName, preset) {
  return {
    displayName,
    preset: `jest-expo/${displayName}`,
    roots: [
      '<rootDir>/apps/mobile/src',
      '<rootDir>/tests/app',
      '<rootDir>/tests/acceptance',
    ],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
      // The presets have no XMLHttpRequest, which the other axios builds need.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/app/set-up-jest.ts',
      '<rootDir>/tests/support/seed-properties.ts',
    ],
  };
}

export default {
  projects: [
    createProject('ios', iosPreset),
    createProject('android', androidPreset),
  ],
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  // Query caches and animations leave timers running after their test.
  forceExit: true,
};
