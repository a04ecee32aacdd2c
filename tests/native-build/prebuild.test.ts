import {
  cpSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { APP_DIRECTORY, runExpo } from './run-expo.ts';

// A copy, because prebuild edits package.json and replaces the native projects.
const rootDirectory = mkdtempSync(path.join(tmpdir(), 'railhead-prebuild-'));
const projectDirectory = path.join(rootDirectory, APP_DIRECTORY);

beforeAll(async () => {
  for (const name of ['package.json', 'app.config.ts', 'index.tsx', 'assets']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(rootDirectory, 'node_modules')
  );
  await runExpo(projectDirectory, ['prebuild', '--no-install']);
});
afterAll(() => rmSync(rootDirectory, { recursive: true }));

function readProjectFile(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(([, capture]) => capture).sort();
}

function readPlistArray(filePath, key) {
  const pattern = new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 's');
  const [, items] = pattern.exec(readProjectFile(filePath));
  return listCaptures(items, /<string>(.*?)<\/string>/g);
}

describe('iOS', () => {
  const INFO_PLIST = 'ios/Railhead/Info.plist';
  const ENTITLEMENTS = 'ios/Railhead/Railhead.entitlements';

  test('requests only the permissions in use', () => {
    expect(
      listCaptures(readProjectFile(INFO_PLIST), /NS(\w+)UsageDescription</g)
    ).toEqual(['Camera', 'LocalNetwork', 'LocationWhenInUse', 'PhotoLibrary']);
  });

  test('runs only audio and location in the background', () => {
    expect(readPlistArray(INFO_PLIST, 'UIBackgroundModes')).toEqual([
      'audio',
      'location',
    ]);
  });

  test('is entitled only to passkeys and time-sensitive notifications', () => {
    expect(listCaptures(readProjectFile(ENTITLEMENTS), /<key>(.*?)</g)).toEqual(
      [
        'com.apple.developer.associated-domains',
        'com.apple.developer.usernotifications.time-sensitive',
      ]
    );
  });

  test('uses the passkeys of EXPO_PUBLIC_SERVER_URL', () => {
    expect(
      readPlistArray(ENTITLEMENTS, 'com.apple.developer.associated-domains')
    ).toEqual(['webcredentials:railhead.example.com']);
  });
});

describe('Android', () => {
  const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

  /** Gradle merges these into the manifest of the app. */
  function readLibraryManifests() {
    const { dependencies } = JSON.parse(readProjectFile('package.json'));
    return globSync(
      Object.keys(dependencies).map(
        (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`
      )
    ).map((filePath) => readFileSync(filePath, 'utf8'));
  }

  test('requests only the permissions in use', () => {
    const xml = [readProjectFile(MANIFEST), ...readLibraryManifests()].join('');
    const declared = listCaptures(
      xml,
      /<uses-permission[^>]*permission\.(\w+)"/g
    );
    const removed = listCaptures(xml, /permission\.(\w+)"[^>]*"remove"/g);

    expect([...new Set(declared).difference(new Set(removed))]).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      // expo-task-manager delivers locations through persisted jobs.
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      // expo-image-picker requires it for the camera before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('excludes app data from backups', () => {
    expect(readProjectFile(MANIFEST)).toContain('android:allowBackup="false"');
  });

  test('declares no media playback service', () => {
    expect(readProjectFile(MANIFEST)).not.toContain('mediaPlayback');
  });
});
