import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { BORDER_WIDTHS, COMPACT_CONTROL_SIZE, RADII } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/ThemeProvider';

/** The background of a row of controls that floats over the canvas. */
export function FloatingPill({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().pill, style]} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  pill: {
    minHeight: COMPACT_CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.round,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
