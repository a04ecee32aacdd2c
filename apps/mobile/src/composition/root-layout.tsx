import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { useDependencies } from '@/core/dependencies/app-dependencies';
import { createQueryClient } from '@/core/queries/query-client';
import { darkTheme, lightTheme } from '@/core/theme/theme';
import { ThemeScope } from '@/core/theme/theme-scope';

export function RootLayout(): ReactNode {
  const { state, restoreSession } = useStore(useDependencies().sessionStore);
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const isReady =
    state.status !== 'restoring' && (areFontsLoaded || fontError !== null);
  const isSignedIn = state.status === 'signedIn';
  // A light screen would dazzle a driver at night, on any tab.
  const isDriver = isSignedIn && state.user.role === 'driver';
  const theme =
    useColorScheme() === 'dark' || isDriver ? darkTheme : lightTheme;

  useEffect(() => void restoreSession(), [restoreSession]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: theme.colors.background }}
    >
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <ThemeScope theme={theme}>
        <QueryClientProvider client={queryClient}>
          <Stack
            screenOptions={{
              headerShown: false,
              animation: 'fade',
              contentStyle: { backgroundColor: theme.colors.background },
            }}
          >
            <Stack.Protected guard={isSignedIn} redirectTo="sign-in">
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn} redirectTo="(app)">
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
        </QueryClientProvider>
      </ThemeScope>
    </GestureHandlerRootView>
  );
}
