import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ICON_FONT_ASSETS } from './src/components/Icon';
import { PreferencesProvider } from './src/components/PreferencesProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/services';
import { RuntimeContext } from './src/store/hooks';
import { createRuntime } from './src/store/runtime';
import { createStore, type AppStore } from './src/store/store';
import { subscribeToDevice } from './src/store/subscriptions';
import { UI_FONT_ASSETS } from './src/theme/typography';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [runtime] = useState(() => createRuntime(services));
  const [store, setStore] = useState<AppStore | null>(null);
  const [areFontsLoaded, fontError] = useFonts({ ...UI_FONT_ASSETS, ...ICON_FONT_ASSETS });

  useEffect(() => {
    void createStore(runtime).then(setStore);
  }, [runtime]);
  useEffect(() => (store ? subscribeToDevice(store, runtime.services) : undefined), [store, runtime]);

  if (!store || !(areFontsLoaded || fontError)) return null;
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={store}>
        <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PreferencesProvider>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </PreferencesProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </RuntimeContext>
  );
}
