import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { TrimmedLabel } from '../../components/LabelView';
import { useControlBackground } from '../../components/Surface';
import type { Die, Unit } from '../../engine/document/schema';
import { getBoxCenter, getFitScale, type Box, type Point, type Size } from '../../engine/geometry/box';
import { createDiePath, getDieBox } from '../../engine/geometry/die';
import { formatPathData } from '../../engine/geometry/path';
import type { DisplayItem } from '../../engine/render/displayList';
import { useFormatters } from '../../hooks/useLocale';
import { ACCENTS, PAPER_COLORS } from '../../theme/colors';
import { BORDER_WIDTHS, RADII, SPACING } from '../../theme/metrics';
import { createStyleHook, useTheme } from '../../theme/ThemeProvider';

/** Points from the bleed line to a dimension line, and to the far edge of its value. */
const DIMENSION_OFFSET = 16;
const DIMENSION_EXTENT = 30;
const TICK_LENGTH = 8;
const VALUE_FRAME_SIZE = { w: 120, h: 28 };
const MIN_CAPTIONED_SIZE = { w: 56, h: 24 };

interface DimensionDrawingProps {
  die: Die;
  unit: Unit;
  size: Size;
  /** The label's artwork. */
  items?: readonly DisplayItem[];
  /** Written on a label that has room for it. */
  caption?: string;
}

/** Returns the die's box in points, centred with its bleed and dimensions in `size`. */
function fitDie(die: Die, size: Size): Box {
  const scale = getFitScale(getDieBox(die, die.bleed), {
    w: size.w - DIMENSION_EXTENT - 2,
    h: size.h - DIMENSION_EXTENT - 2,
  });
  const [w, h] = [die.w * scale, die.h * scale];
  return { x: (size.w - DIMENSION_EXTENT - w) / 2, y: (size.h + DIMENSION_EXTENT - h) / 2, w, h };
}

/** `corner` is where the extensions of the two dimension lines would meet. */
function formatDimensionLines({ x, y, w, h }: Box, corner: Point): string {
  const widthTicks = [x, x + w].map((tickX) => `M${tickX} ${corner.y - TICK_LENGTH / 2}v${TICK_LENGTH}`);
  const heightTicks = [y, y + h].map((tickY) => `M${corner.x - TICK_LENGTH / 2} ${tickY}h${TICK_LENGTH}`);
  return [`M${x} ${corner.y}h${w}`, `M${corner.x} ${y}v${h}`, ...widthTicks, ...heightTicks].join('');
}

function DimensionValue({
  center,
  text,
  isVertical,
}: {
  center: Point;
  text: string;
  isVertical?: boolean;
}): ReactElement {
  const styles = useStyles();
  const position = { left: center.x - VALUE_FRAME_SIZE.w / 2, top: center.y - VALUE_FRAME_SIZE.h / 2 };
  return (
    <View style={[styles.centered, styles.valueFrame, position, isVertical && styles.vertical]}>
      <View style={[styles.value, useControlBackground()]}>
        <AppText variant="mono" maxFontSizeMultiplier={1.2}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

/** A label with its bleed line, safe line, width and height. */
export function DimensionDrawing({ die, unit, size, items = [], caption }: DimensionDrawingProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLength, formatSize } = useFormatters();
  const box = fitDie(die, size);
  const center = getBoxCenter(box);
  const scale = box.w / die.w;
  const lineOffset = die.bleed * scale + DIMENSION_OFFSET;
  const corner = { x: box.x + box.w + lineOffset, y: box.y - lineOffset };
  const [bleedLine, dieLine, safeLine] = [die.bleed, 0, -die.safeInset].map((offset) =>
    formatPathData(createDiePath(die, offset)),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('newLabel.size.drawing', { size: formatSize(die, unit) })}
      accessibilityHint={caption}
    >
      <Svg width={size.w} height={size.h}>
        <Path d={formatDimensionLines(box, corner)} stroke={colors.textSecondary} />
        <G transform={`translate(${box.x} ${box.y}) scale(${scale})`}>
          <TrimmedLabel displayList={{ die, items, spotLayers: [] }} />
          <G fill="none" strokeWidth={1 / scale}>
            <Path d={dieLine} stroke={colors.border} />
            <Path d={bleedLine} stroke={ACCENTS.primary} />
            <Path d={safeLine} stroke={PAPER_COLORS.safeLine} strokeDasharray={[4 / scale, 3 / scale]} />
          </G>
        </G>
      </Svg>
      {caption !== undefined && box.w >= MIN_CAPTIONED_SIZE.w && box.h >= MIN_CAPTIONED_SIZE.h && (
        <View style={[styles.centered, { left: box.x, top: box.y, width: box.w, height: box.h }]}>
          <AppText variant="tile" align="center" numberOfLines={3} style={styles.caption}>
            {caption}
          </AppText>
        </View>
      )}
      <DimensionValue center={{ x: center.x, y: corner.y }} text={formatLength(die.w, unit)} />
      <DimensionValue center={{ x: corner.x, y: center.y }} text={formatLength(die.h, unit)} isVertical />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  centered: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  caption: { paddingHorizontal: SPACING.small, color: PAPER_COLORS.caption },
  valueFrame: { width: VALUE_FRAME_SIZE.w, height: VALUE_FRAME_SIZE.h },
  vertical: { transform: [{ rotate: '-90deg' }] },
  value: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADII.round,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
  },
}));
