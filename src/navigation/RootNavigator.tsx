import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OverlayProvider } from '../components/OverlayProvider';
import { Snackbar } from '../components/Snackbar';
import { useTheme } from '../theme/ThemeProvider';
import { DocumentRouter } from './DocumentRouter';
import type { StackRoutes } from './routes';
import { SCREEN_LOADERS } from './screenLoaders';
import { ScreenStoreProvider } from './ScreenStoreProvider';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const PUSHED_ROUTES = [
  'Data',
  'DataRows',
  'Layout',
  'Preview',
  'ScanCheck',
  'ScreenCalibration',
  'PrinterCalibration',
  'Privacy',
  'Licenses',
] as const;
/** These slide up like modals but are pushed, because a native modal would cover the sheets, dialogs and snackbar. */
const MODAL_ROUTES = ['NewLabel', 'LabelSettings', 'Export', 'Paywall'] as const;

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <OverlayProvider>
        <Stack.Navigator
          layout={({ state, children }) => <DocumentRouter routes={state.routes}>{children}</DocumentRouter>}
          screenLayout={({ children }) => <ScreenStoreProvider>{children}</ScreenStoreProvider>}
          screenOptions={{
            headerShown: false,
            // iOS 26 would otherwise take a drag on a slider as a swipe back.
            fullScreenGestureEnabled: false,
            animation: isMotionReduced ? 'none' : 'default',
          }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Editor" getComponent={SCREEN_LOADERS.Editor} options={{ gestureEnabled: false }} />
          {PUSHED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} getComponent={SCREEN_LOADERS[name]} />
          ))}
          <Stack.Group screenOptions={{ animation: isMotionReduced ? 'none' : 'slide_from_bottom' }}>
            {MODAL_ROUTES.map((name) => (
              <Stack.Screen key={name} name={name} getComponent={SCREEN_LOADERS[name]} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </OverlayProvider>
      <Snackbar />
    </NavigationContainer>
  );
}
