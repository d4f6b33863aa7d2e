import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon, type IconName } from '../../../components/Icon';
import { OptionTile } from '../../../components/OptionTile';
import { ProLock, useLockHint } from '../../../components/ProLock';
import type { SpotLayer } from '../../../engine/document/schema';
import { SPOT_TINTS } from '../../../engine/render/spotTints';
import { PAPER_COLORS } from '../../../theme/colors';
import { BORDER_WIDTHS, RADII } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/ThemeProvider';

interface SpotLayerButtonProps {
  kind: SpotLayer['kind'];
  name: string;
  status: string;
  tileWidth: number;
  isLocked: boolean;
  onPress: () => void;
}

const ICONS: Partial<Record<SpotLayer['kind'], IconName>> = { varnish: 'water-sharp', foil: 'star-four-points' };
/** In a lower window, tiles would leave the element list too few rows. */
const MIN_WINDOW_HEIGHT_FOR_TILES = 700;

function Swatch({ kind, size }: { kind: SpotLayer['kind']; size: 'tiny' | 'small' }): ReactElement {
  const styles = useStyles();
  const icon = ICONS[kind];
  return (
    <View style={[styles.swatch, styles[size], styles[kind]]}>
      {icon && <Icon name={icon} size={size} color="onAccent" />}
    </View>
  );
}

/** A tile, or a chip in a low window. */
export function SpotLayerButton({
  kind,
  name,
  status,
  tileWidth,
  isLocked,
  onPress,
}: SpotLayerButtonProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const lockHint = useLockHint(isLocked);
  if (height / fontScale >= MIN_WINDOW_HEIGHT_FOR_TILES) {
    return (
      <OptionTile
        title={name}
        subtitle={status}
        isLocked={isLocked}
        onPress={onPress}
        style={{ width: tileWidth, justifyContent: 'flex-start' }}
      >
        <Swatch kind={kind} size="small" />
      </OptionTile>
    );
  }
  return (
    <Chip label={name} accessibilityHint={lockHint ?? status} onPress={onPress}>
      <Swatch kind={kind} size="tiny" />
      <AppText variant="tile">{name}</AppText>
      {isLocked ? (
        <ProLock />
      ) : (
        <AppText variant="monoSmall" color="textSecondary">
          {status}
        </AppText>
      )}
    </Chip>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  tiny: { width: 20, height: 20 },
  small: { width: 30, height: 30 },
  dieline: { borderWidth: BORDER_WIDTHS.selected, borderColor: colors.text },
  white: { borderWidth: BORDER_WIDTHS.regular, borderColor: PAPER_COLORS.outline, backgroundColor: PAPER_COLORS.sheet },
  varnish: { backgroundColor: SPOT_TINTS.varnish },
  foil: { backgroundColor: SPOT_TINTS.foil },
}));
