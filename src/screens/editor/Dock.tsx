import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetHandle } from '../../components/Sheet';
import { Surface } from '../../components/Surface';
import { BORDER_WIDTHS, RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';

export type DockPanel = 'insert' | 'inspector' | 'layers';

interface DockProps {
  panel: DockPanel;
  isBesideCanvas: boolean;
  children: ReactNode;
}

export function Dock({ panel, isBesideCanvas, children }: DockProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <Surface style={[isBesideCanvas ? styles.side : [styles.bottom, styles[panel]], { paddingBottom }]}>
      {!isBesideCanvas && panel !== 'insert' && <SheetHandle />}
      {children}
    </Surface>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  side: { width: 360, paddingTop: SPACING.medium, borderLeftWidth: BORDER_WIDTHS.regular, borderColor: colors.border },
  bottom: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  insert: { paddingTop: SPACING.gap },
  inspector: { maxHeight: '50%' },
  layers: { maxHeight: '68%' },
}));
