import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { IconButton } from '../../../../components/IconButton';
import { useSvgId } from '../../../../components/LabelArtwork';
import { Row } from '../../../../components/Stack';
import type { Fill } from '../../../../engine/document/elementSchema';
import { appendStop, removeStop, sortStops } from '../../../../engine/editing/fillEdits';
import { TOUCH_TARGET_SIZE } from '../../../../theme/metrics';
import { createStyleHook } from '../../../../theme/ThemeProvider';
import { Swatch } from '../color/Swatch';

const BAR_HEIGHT = 16;
const MIN_STOP_COUNT = 2;
/** More handles would cover each other on a phone. */
const MAX_STOP_COUNT = 6;

interface GradientStopsProps {
  fill: Fill;
  selectedIndex: number;
  onSelect: (stopIndex: number) => void;
  onChange: (fill: Fill) => void;
}

/** The gradient with a handle for each stop, and the buttons that add and remove one. */
export function GradientStops({ fill, selectedIndex, onSelect, onChange }: GradientStopsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const gradientId = useSvgId();
  const { stops } = fill;

  function addStop(): void {
    onChange(appendStop(fill));
    onSelect(stops.length);
  }

  return (
    <Row gap="none">
      <View style={styles.frame}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId}>
              {sortStops(fill).map(({ pos, color }, index) => (
                <Stop key={index} offset={pos} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={`url(#${gradientId})`} />
        </Svg>
        {stops.map(({ pos, color }, index) => (
          // The selected handle lies lowest, so that a handle at the same position stays reachable.
          <Row key={index} gap="none" style={[styles.track, index !== selectedIndex && styles.raisedTrack]}>
            <View style={{ flexGrow: pos }} />
            <Swatch
              hex={color}
              label={t('inspector.fill.stop', { number: index + 1 })}
              isSelected={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={styles.handle}
            />
            <View style={{ flexGrow: 1 - pos }} />
          </Row>
        ))}
      </View>
      <IconButton
        icon="add"
        variant="raised"
        label={t('inspector.fill.addStop')}
        isDisabled={stops.length >= MAX_STOP_COUNT}
        onPress={addStop}
      />
      <IconButton
        icon="trash-outline"
        variant="raised"
        label={t('inspector.fill.removeStop')}
        isDisabled={stops.length <= MIN_STOP_COUNT}
        onPress={() => onChange(removeStop(fill, selectedIndex))}
      />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { flex: 1, height: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: TOUCH_TARGET_SIZE / 2 },
  track: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  raisedTrack: { zIndex: 1 },
  handle: { backgroundColor: colors.surface },
}));
