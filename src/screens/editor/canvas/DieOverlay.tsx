import { memo, type ReactElement } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { useSvgId } from '../../../components/LabelArtwork';
import { getMajorInterval } from '../../../engine/canvas/rulerTicks';
import { getVisibleBox } from '../../../engine/canvas/viewport';
import type { Die, Unit } from '../../../engine/document/schema';
import { expandBox, type Box } from '../../../engine/geometry/box';
import { createDiePath } from '../../../engine/geometry/die';
import { createRectanglePath, formatPathData } from '../../../engine/geometry/path';
import { ACCENTS, PAPER_COLORS } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { CanvasSvg } from './CanvasSvg';
import type { CanvasView } from './canvasView';

const BLEED_ARTWORK_OPACITY = 0.4;
const DOT_SIZE = 1.5;

interface DieOverlayProps {
  view: CanvasView;
  die: Die;
  unit: Unit;
}

/** Each row of dots is one dashed line. */
function DotGrid({ box, spacing, dotSize }: { box: Box; spacing: number; dotSize: number }): ReactElement {
  const { colors } = useTheme();
  const left = Math.floor(box.x / spacing) * spacing - dotSize / 2;
  const top = Math.ceil(box.y / spacing) * spacing;
  const rows = Array.from(
    { length: Math.ceil(box.h / spacing) },
    (_, rowIndex) => `M${left} ${top + rowIndex * spacing}H${box.x + box.w}`,
  );
  return (
    <Path
      d={rows.join('')}
      stroke={colors.text}
      strokeOpacity={0.2}
      strokeWidth={dotSize}
      strokeDasharray={[dotSize, spacing - dotSize]}
    />
  );
}

/** Covers the artwork outside the bleed and fades it inside, so that no artwork layer needs a clip. */
export const DieOverlay = memo(function DieOverlay({ view, die, unit }: DieOverlayProps): ReactElement {
  const { colors } = useTheme();
  const clipId = useSvgId();
  const { scale } = view.viewport;
  const visibleBox = expandBox(getVisibleBox(view.viewport, view.size), 1 / scale);
  const [bleedLine, dieLine, safeLine] = [die.bleed, 0, -die.safeInset].map((offset) =>
    formatPathData(createDiePath(die, offset)),
  );
  const background = formatPathData(createRectanglePath(visibleBox)) + bleedLine;

  return (
    <CanvasSvg view={view}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={background} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <G fill={colors.canvasBackground} fillRule="evenodd">
        <Path d={background} />
        <Path d={bleedLine + dieLine} fillOpacity={1 - BLEED_ARTWORK_OPACITY} />
      </G>
      <G fill="none" clipPath={`url(#${clipId})`} clipRule="evenodd">
        <DotGrid box={visibleBox} spacing={getMajorInterval(unit, scale) / 2} dotSize={DOT_SIZE / scale} />
      </G>
      <G fill="none" strokeWidth={1 / scale}>
        <Path d={bleedLine} stroke={ACCENTS.primary} />
        <Path d={safeLine} stroke={PAPER_COLORS.safeLine} strokeDasharray={[4 / scale, 3 / scale]} />
        <Path d={dieLine} stroke={colors.text} strokeWidth={1.5 / scale} />
      </G>
    </CanvasSvg>
  );
});
