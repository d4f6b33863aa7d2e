import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import type { SpotLayer } from '../../../engine/document/schema';
import { SPOT_TINTS } from '../../../engine/render/spotTints';
import { PAPER_COLORS } from '../../../theme/colors';
import { BORDER_WIDTHS, RADII } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/ThemeProvider';

const ICONS: Partial<Record<SpotLayer['kind'], IconName>> = { varnish: 'water-sharp', foil: 'star-four-points' };

export function SpotSwatch({ kind }: { kind: SpotLayer['kind'] }): ReactElement {
  const styles = useStyles();
  const icon = ICONS[kind];
  return (
    <View style={[styles.swatch, styles[kind]]}>{icon && <Icon name={icon} size="small" color="onAccent" />}</View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  swatch: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  dieline: { borderWidth: BORDER_WIDTHS.selected, borderColor: colors.text },
  white: { borderWidth: BORDER_WIDTHS.regular, borderColor: PAPER_COLORS.outline, backgroundColor: PAPER_COLORS.sheet },
  varnish: { backgroundColor: SPOT_TINTS.varnish },
  foil: { backgroundColor: SPOT_TINTS.foil },
}));
