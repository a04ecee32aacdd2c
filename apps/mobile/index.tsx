import '@/platform/native/intl-polyfills';

import { Platform } from 'react-native';

import { registerApp } from '@/composition/register-app';
import { createBrowserAdapters } from '@/platform/browser/create-browser-adapters';
import { createNativeAdapters } from '@/platform/native/create-native-adapters';

function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) {
    throw new Error('EXPO_PUBLIC_SERVER_URL was not set for this build');
  }
  return new URL(serverUrl).origin;
}

registerApp(
  Platform.OS === 'web'
    ? createBrowserAdapters()
    : createNativeAdapters(getServerUrl())
);
