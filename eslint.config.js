import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import simpleImportSort from 'eslint-plugin-simple-import-sort';

/** A server feature imports only from features on a lower level. */
const SERVER_FEATURE_LEVELS = [
  ['lines'],
  ['accounts', 'imports'],
  ['trains', 'zones', 'passkeys', 'seals'],
  ['orders'],
  ['construction-plans', 'running-plans'],
  ['work-sites', 'order-documents'],
  ['alarms'],
  ['hazards', 'tracking', 'conflicts', 'running-orders'],
  ['compliance', 'sync', 'event-log'],
];

const SERVER = './apps/server/src';
const MOBILE = './apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const serverLevelZones = SERVER_FEATURE_LEVELS.flatMap((features, level) =>
  features.map((feature) => ({
    target: `${SERVER}/features/${feature}`,
    from: `${SERVER}/features`,
    except: [feature, ...SERVER_FEATURE_LEVELS.slice(0, level).flat()],
  }))
);

const layerZones = [
  { target: ['./apps', './packages'], from: './dev' },
  { target: './packages', from: './apps' },
  { target: './packages/domain', from: './packages/contracts' },
  { target: `${SERVER}/core`, from: `${SERVER}/features` },
  {
    target: `${MOBILE}/core`,
    from: [`${MOBILE}/features`, `${MOBILE}/composition`, `${MOBILE}/platform`],
  },
  { target: `${MOBILE}/features`, from: `${MOBILE}/platform` },
  {
    target: `${MOBILE}/features/*/{domain,presentation}/**`,
    from: `${MOBILE}/features/*/data/**`,
  },
  {
    target: `${MOBILE}/features/*/{domain,data}/**`,
    from: `${MOBILE}/features/*/presentation/**`,
  },
];

// Node or Chromium has these, so no test would notice that a phone does not.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_HERMES_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'history',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'crypto',
  'Buffer',
  'Temporal',
];
const MISSING_HERMES_PROPERTIES = [
  ...[
    'toSorted',
    'isWellFormed',
    'toWellFormed',
    'getOrInsert',
    'getOrInsertComputed',
    'toBase64',
    'fromBase64',
  ].map((property) => ({ property })),
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'try' },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'screenshots']),
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: {
      'import/resolver': {
        typescript: { project: 'apps/mobile/tsconfig.json' },
      },
      // TypeScript checks the exports of dependencies.
      'import/ignore': ['node_modules'],
    },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...serverLevelZones] },
      ],
      'no-restricted-imports': [
        'error',
        { name: '@nestjs/common', importNames: ['forwardRef'] },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': [
        'error',
        { assertionStyle: 'never' },
      ],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: [...TEST_FILES, 'apps/mobile/src/platform/browser/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_HERMES_GLOBALS.map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({
          ...entry,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
]);
