import { globSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { APP_DIRECTORY, runExpo } from './run-expo.ts';

const MAX_BUNDLE_SIZE_BYTES = 7_000_000;
const EXPORT_TIMEOUT_MS = 900_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'railhead-export-'));

beforeAll(
  () =>
    runExpo(APP_DIRECTORY, [
      'export',
      '--platform=ios',
      '--platform=android',
      '--source-maps',
      `--output-dir=${outputDirectory}`,
    ]),
  EXPORT_TIMEOUT_MS
);
afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

function findBundle(platform) {
  return globSync(`${outputDirectory}/_expo/static/js/${platform}/*.hbc`)[0];
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('contains no file from dev/ or tests/', () => {
    const { sources } = JSON.parse(
      readFileSync(`${findBundle(platform)}.map`, 'utf8')
    );

    const directories = sources
      .filter((source) => source.startsWith('/'))
      .map((source) => source.split('/')[1]);

    expect(new Set(directories)).toEqual(
      new Set(['apps', 'packages', 'node_modules'])
    );
  });

  test('is smaller than 7 MB', () => {
    expect(statSync(findBundle(platform)).size).toBeLessThan(
      MAX_BUNDLE_SIZE_BYTES
    );
  });
});
