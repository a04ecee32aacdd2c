// Dev entry point: the real app with simulated GPS and a picker for the test logins.
import '@/platform/native/intl-polyfills';

import { Platform } from 'react-native';

import { registerApp } from '@/composition/register-app';
import { createBrowserAdapters } from '@/platform/browser/create-browser-adapters';
import { createNativeAdapters } from '@/platform/native/create-native-adapters';

import { AccountPicker } from './src/account-picker';
import { getDevServerUrl } from './src/dev-server-url';
import { SimulatedLocationSource } from './src/simulated-location-source';

const serverUrl = getDevServerUrl();

registerApp({
  ...(Platform.OS === 'web'
    ? createBrowserAdapters()
    : createNativeAdapters(serverUrl)),
  serverUrl,
  locationSource: new SimulatedLocationSource(),
  SignInFooter: AccountPicker,
});
