import '../global.css';
import '@/lib/locales/i18n';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { hideToast, ToastHost } from '@/components/ui/toast';
import { RuntimeProvider } from '@/lib/runtime/context';
import { createRuntime } from '@/lib/runtime/create-runtime';
import type { AppServices } from '@/lib/services';
import { colors } from '@/lib/theme/tokens';
import { CrashBoundary } from './CrashBoundary';
import { RootNavigator } from './RootNavigator';

export function createApp(services: AppServices) {
  // The splash stays until the cache has been read, so the first frame is the right screen.
  void preventAutoHideAsync();
  const runtime = createRuntime(services);
  // A toast, and its Undo, belong to the session that raised it.
  runtime.sessions.store.subscribe(({ status }, before) => {
    if (before.status === 'signed_in' && status !== 'signed_in') hideToast();
  });

  return function App() {
    useEffect(() => runtime.start(), []);
    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <RuntimeProvider runtime={runtime}>
              <StatusBar style="light" />
              <CrashBoundary>
                <RootNavigator />
              </CrashBoundary>
              <ToastHost />
            </RuntimeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
