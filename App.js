import { ErrorBoundary } from '@sentry/react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { installAdapters } from './src/adapters/registry';
import { AppNavigator } from './src/navigation/AppNavigator';
import { OverlayHost } from './src/navigation/OverlayHost';
import { CrashScreen } from './src/screens/system/CrashScreen';
import { LaunchScreen } from './src/screens/system/LaunchScreen';
import { startAuthTracking } from './src/stores/authStore';
import { startConnectionTracking } from './src/stores/connectionStore';
import { queryClient } from './src/stores/queryClient';
import { fontAssets } from './src/theme/fonts';

/** `children` are drawn above the screens. */
export function App({ adapters, navigationRef, children }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  // No screen mounts, and so none needs an adapter, before auth tracking has reported.
  useEffect(() => {
    installAdapters(adapters);
    const stopFunctions = [startConnectionTracking(), startAuthTracking()];
    return () => stopFunctions.forEach((stop) => stop());
  }, [adapters]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="light" />
            <ErrorBoundary fallback={({ resetError }) => <CrashScreen onRestart={resetError} />}>
              {areFontsLoaded || fontError ? (
                <AppNavigator navigationRef={navigationRef} />
              ) : (
                <LaunchScreen />
              )}
              {children}
              <OverlayHost />
            </ErrorBoundary>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
