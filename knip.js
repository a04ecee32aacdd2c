import { readFileSync } from 'node:fs';

const mobilePackage = JSON.parse(
  readFileSync('apps/mobile/package.json', 'utf8')
);

/** Tests and the dev entry must load the app's own copies of these, so they do not declare them. */
const appDependencies = Object.keys(mobilePackage.dependencies);
const appDependencyPattern = new RegExp(`^(${appDependencies.join('|')})$`);

export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  ignoreBinaries: ['pg_restore', 'redis-server'],
  workspaces: {
    '.': {
      // @hookform/resolvers needs ajv 8 at the root, and jest-expo supplies babel-jest.
      ignoreDependencies: [appDependencyPattern, 'ajv', 'babel-jest'],
    },
    'apps/mobile': { ignoreDependencies: ['babel-preset-expo'] },
    'apps/server': {
      entry: [
        'src/main.ts',
        'src/create-admin-command.ts',
        'src/migrations/*.ts',
      ],
    },
    bench: {
      entry: [
        'src/scenarios/*.ts',
        'src/support/{echo-server,terminal-workload}.ts',
      ],
    },
    'dev/mobile': {
      ignoreDependencies: [appDependencyPattern, '@railhead/mobile'],
    },
    'dev/server': { entry: ['src/**/main.ts'] },
    'packages/*': { includeEntryExports: true },
    tests: {
      entry: ['**/*.test.{ts,tsx}', '*/playwright.config.ts'],
      paths: { '@/*': ['../apps/mobile/src/*'] },
      ignoreDependencies: [appDependencyPattern],
    },
  },
};
