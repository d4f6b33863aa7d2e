import { createContext, useContext, type ComponentPropsWithRef, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

const IsOnSurfaceContext = createContext(false);

/** A card, sheet or panel background. Controls inside it are raised one level. */
export function Surface({ style, ...viewProps }: ComponentPropsWithRef<typeof View>): ReactElement {
  const background = useControlBackground();
  return (
    <IsOnSurfaceContext value>
      <View {...viewProps} style={[background, style]} />
    </IsOnSurfaceContext>
  );
}

/** Returns the background that sets a control apart from whatever it sits on. */
export function useControlBackground(): Pick<ViewStyle, 'backgroundColor'> {
  const { colors } = useTheme();
  return { backgroundColor: useContext(IsOnSurfaceContext) ? colors.surfaceRaised : colors.surface };
}
