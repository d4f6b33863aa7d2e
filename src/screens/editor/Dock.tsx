import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from '../../components/AppText';
import { SheetHandle } from '../../components/Sheet';
import { Surface } from '../../components/Surface';
import { BORDER_WIDTHS, RADII, SHADOWS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';
import type { EditorPanel } from './useEditorPanel';

interface DockProps {
  isAboveKeyboard: boolean;
  children: ReactNode;
}

function useBottomPadding(isAboveKeyboard: boolean): { paddingBottom: number } {
  const { bottom } = useSafeAreaInsets();
  return { paddingBottom: isAboveKeyboard ? 0 : Math.max(bottom, SPACING.tiny) };
}

export function BottomDock({ panel, isAboveKeyboard, children }: DockProps & { panel: EditorPanel }): ReactElement {
  const styles = useStyles();
  return (
    <Surface
      style={[styles.bottom, styles[panel], isAboveKeyboard && styles.aboveKeyboard, useBottomPadding(isAboveKeyboard)]}
    >
      {panel !== 'insert' && <SheetHandle />}
      <FontScaleLimit area="panel">{children}</FontScaleLimit>
    </Surface>
  );
}

export function SideDock({ isAboveKeyboard, children }: DockProps): ReactElement {
  return <Surface style={[useStyles().side, useBottomPadding(isAboveKeyboard)]}>{children}</Surface>;
}

const useStyles = createStyleHook(({ colors }) => ({
  bottom: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, boxShadow: SHADOWS.floating },
  insert: { paddingTop: SPACING.gap },
  inspector: { maxHeight: '48%' },
  layers: { maxHeight: '68%' },
  aboveKeyboard: { maxHeight: '56%' },
  side: {
    width: 390,
    paddingTop: SPACING.medium,
    borderTopWidth: BORDER_WIDTHS.regular,
    borderLeftWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
  },
}));
