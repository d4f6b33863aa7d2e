import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { listRulerTicks } from '../../../engine/canvas/rulerTicks';
import type { Axis } from '../../../engine/canvas/snapping';
import type { Die, Unit } from '../../../engine/document/schema';
import { convertToUnit } from '../../../engine/geometry/units';
import { useFormatters } from '../../../hooks/useLocale';
import { getAccentTint, type Palette } from '../../../theme/colors';
import { createStyleHook, useTheme } from '../../../theme/ThemeProvider';
import { DOCK_OVERLAP, type CanvasView } from './canvasView';

export const RULER_THICKNESS = 22;

const TICK_LENGTHS = { major: 7, middle: 5, minor: 3 };
const NUMBER_BOX = { w: 48, h: 15 };
/** Points that one character of a number takes. */
const CHARACTER_WIDTH = 7;
/** Swaps x and y, which turns the horizontal ruler's drawing into the vertical one's. */
const TRANSPOSITION = 'matrix(0 1 1 0 0 0)';

interface RulersProps {
  view: CanvasView;
  die: Die;
  unit: Unit;
}

interface RulerNumber {
  text: string;
  position: number;
  color: keyof Palette;
}

function doNumbersOverlap(first: RulerNumber, second: RulerNumber): boolean {
  const characterCount = (first.text.length + second.text.length) / 2 + 1;
  return Math.abs(first.position - second.position) < characterCount * CHARACTER_WIDTH;
}

/** While the label's `end` is in view, its number stays whole within `rulerLength`. */
function createEndNumber(text: string, end: number, rulerLength: number): RulerNumber {
  const maxPosition = rulerLength - ((text.length + 1) * CHARACTER_WIDTH) / 2;
  return { text, position: end > rulerLength ? end : Math.min(end, maxPosition), color: 'selection' };
}

function NumberText({ axis, text, position, color }: RulerNumber & { axis: Axis }): ReactElement {
  const styles = useStyles();
  const placement =
    axis === 'x' ? { left: position - NUMBER_BOX.w / 2 } : [styles.rotatedNumber, { top: position - NUMBER_BOX.h / 2 }];
  return (
    <AppText
      variant="monoSmall"
      color={color}
      align="center"
      allowFontScaling={false}
      style={[styles.number, placement]}
    >
      {text}
    </AppText>
  );
}

function Ruler({ axis, view: { viewport, size }, die, unit }: RulersProps & { axis: Axis }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, formatLength } = useFormatters();
  const [length, dieLength] = axis === 'x' ? [size.w, die.w] : [size.h - DOCK_OVERLAP, die.h];
  const origin = viewport[axis];
  const end = origin + dieLength * viewport.scale;

  const ticks = listRulerTicks({ unit, scale: viewport.scale, origin, length });
  const tickPathData = ticks.map(({ position, level }) => `M${position} ${RULER_THICKNESS}v-${TICK_LENGTHS[level]}`);
  const endNumber = createEndNumber(formatNumber(convertToUnit(dieLength, unit)), end, length);
  const tickNumbers = ticks
    .filter(({ level }) => level === 'major')
    .map(({ position, value }): RulerNumber => {
      return { text: formatNumber(value), position, color: value >= 0 && position < end ? 'text' : 'textSecondary' };
    })
    .filter(({ text, position }) => Math.min(position, length - position) > (text.length * CHARACTER_WIDTH) / 2)
    .filter((number) => !doNumbersOverlap(number, endNumber));

  return (
    <View
      accessible
      role="img"
      aria-label={t(`editor.ruler.${axis}`, { length: formatLength(dieLength, unit) })}
      style={[styles.ruler, styles[axis]]}
    >
      <Svg width={axis === 'x' ? length : RULER_THICKNESS} height={axis === 'x' ? RULER_THICKNESS : length}>
        <G transform={axis === 'x' ? undefined : TRANSPOSITION}>
          <Rect x={origin} width={end - origin} height={RULER_THICKNESS} fill={getAccentTint('selection')} />
          <Path d={tickPathData.join('')} stroke={colors.text} strokeOpacity={0.5} strokeWidth={0.75} />
          <Path d={`M${end} ${RULER_THICKNESS}v-${TICK_LENGTHS.major}`} stroke={colors.selection} strokeWidth={1.5} />
        </G>
      </Svg>
      {tickNumbers.map((number) => (
        <NumberText key={number.text} axis={axis} {...number} />
      ))}
      <NumberText axis={axis} {...endNumber} />
    </View>
  );
}

/** Both rulers tint the label's extent and end it with its exact length. */
export const Rulers = memo(function Rulers(props: RulersProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Ruler axis="x" {...props} />
      <Ruler axis="y" {...props} />
      <AppText
        aria-hidden
        variant="monoSmall"
        color="selection"
        align="center"
        allowFontScaling={false}
        style={styles.unit}
      >
        {props.unit}
      </AppText>
    </>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  ruler: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.surface },
  x: { top: 0, left: RULER_THICKNESS, right: 0, height: RULER_THICKNESS },
  y: { top: RULER_THICKNESS, left: 0, bottom: DOCK_OVERLAP, width: RULER_THICKNESS },
  number: { position: 'absolute', top: 0, width: NUMBER_BOX.w, lineHeight: NUMBER_BOX.h },
  rotatedNumber: { left: (NUMBER_BOX.h - NUMBER_BOX.w) / 2, transform: [{ rotate: '-90deg' }] },
  unit: { position: 'absolute', width: RULER_THICKNESS, lineHeight: RULER_THICKNESS, backgroundColor: colors.surface },
}));
