import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The API is on the computer that served the bundle, which a phone cannot call localhost. */
export function getDevServerUrl(): string {
  const { hostname, port } = new URL(
    Platform.OS === 'web'
      ? window.location.href
      : `http://${Constants.expoConfig?.hostUri}`
  );
  // The setting is absent from an export, which the API's own port serves.
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? port}`;
}
