import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { clamp } from '../../engine/geometry/box';
import { useLocale } from '../../hooks/useLocale';
import { ACCENTS, PAPER_COLORS } from '../../theme/colors';
import { COMPACT_CONTROL_SIZE, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStyleHook, useTheme } from '../../theme/ThemeProvider';

interface BankCardGaugeProps {
  /** Screen points per millimetre. */
  scale: number;
  /** Called when a drag ends. */
  onChange: (scale: number) => void;
}

export const SCREEN_SCALE_LIMITS = { min: 3.5, max: 9 } as const;

/** ISO/IEC 7810 ID-1, in millimetres. */
const BANK_CARD_LENGTH = 85.6;
const VISIBLE_CARD_WIDTH = 76;
const LINE_WIDTH = 2;
const CHIP_CONTACTS_PATH = 'M13 0V15M25 0V15M13 33V48M25 33V48M0 24H8M30 24H38M8 15H30V33H8Z';

function CardFace(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { defaultUnit, formatters } = useLocale();
  return (
    <View style={styles.card}>
      <Svg width={38} height={48}>
        <Rect width={38} height={48} rx={RADII.small} fill={ACCENTS.pro} />
        <Path d={CHIP_CONTACTS_PATH} fill="none" stroke={colors.onAccent} strokeOpacity={0.45} />
      </Svg>
      <AppText variant="mono" color="onAccent">
        {formatters.formatLength(BANK_CARD_LENGTH, defaultUnit)}
      </AppText>
      <Icon name="contactless-payment" size="huge" color="onAccent" />
    </View>
  );
}

/**
 * The left part of an upright bank card, between two lines. A whole card would cover a small phone, so the real one
 * overhangs the right edge of the screen.
 */
export function BankCardGauge({ scale, onChange }: BankCardGaugeProps): ReactElement {
  const styles = useStyles();
  const [draggedScale, setDraggedScale] = useState<number | null>(null);

  function getDraggedScale(translationY: number): number {
    return clamp(scale + translationY / BANK_CARD_LENGTH, SCREEN_SCALE_LIMITS.min, SCREEN_SCALE_LIMITS.max);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onUpdate(({ translationY }) => setDraggedScale(getDraggedScale(translationY)))
    .onEnd(({ translationY }) => onChange(getDraggedScale(translationY)))
    .onFinalize(() => setDraggedScale(null));

  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} style={styles.dragArea}>
        <View style={[styles.gauge, { height: BANK_CARD_LENGTH * (draggedScale ?? scale) }]}>
          <CardFace />
          <View style={[styles.line, styles.upperLine]} />
          <View style={[styles.line, styles.lowerLine]} />
          <View style={styles.handle}>
            <Icon name="chevron-expand" color="onAccent" />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dragArea: { width: TOUCH_TARGET_SIZE + VISIBLE_CARD_WIDTH, paddingTop: SPACING.gap },
  gauge: { alignItems: 'flex-end' },
  card: {
    flex: 1,
    width: VISIBLE_CARD_WIDTH,
    alignItems: 'center',
    justifyContent: 'space-around',
    borderTopLeftRadius: RADII.dialog,
    borderBottomLeftRadius: RADII.dialog,
    backgroundColor: PAPER_COLORS.diagramLabel,
  },
  line: { position: 'absolute', left: 0, right: 0, height: LINE_WIDTH, backgroundColor: colors.selection },
  upperLine: { top: -LINE_WIDTH },
  lowerLine: { bottom: -LINE_WIDTH },
  handle: {
    position: 'absolute',
    left: 0,
    bottom: -COMPACT_CONTROL_SIZE / 2,
    width: COMPACT_CONTROL_SIZE,
    height: COMPACT_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: ACCENTS.selection,
  },
}));
