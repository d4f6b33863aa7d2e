import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { clamp, expandBox, getBoundingBox, getBoxCorners, type Box, type Size } from '../../engine/geometry/box';
import { createPolylinePath, formatPathData } from '../../engine/geometry/path';
import { getSeverity, type Severity } from '../../engine/render/diagnostics';
import { getElementQuads } from '../../engine/render/elementQuads';
import type { RenderedLabel } from '../../hooks/useRenderedLabel';
import { ACCENTS } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

/** Lengths are in points. A crop mark runs between these distances from its corner. */
const CROP_MARK_DISTANCES = [6, 17];
const OUTLINE_WIDTH = 2;
const BADGE_RADIUS = 10;
const EXCLAMATION_MARK = 'M0 -4.5V1M0 4.5V4.6';

interface ProofMarksProps {
  label: RenderedLabel;
  viewport: Size;
  /** The die's box in the viewport. */
  frame: Box;
}

interface ElementMark {
  elementId: string;
  severity: Severity;
  box: Box;
}

function formatCropMarks(frame: Box): string {
  const path = getBoxCorners(frame).flatMap(({ x, y }) => [
    ...createPolylinePath(CROP_MARK_DISTANCES.map((distance) => ({ x: x > frame.x ? x + distance : x - distance, y }))),
    ...createPolylinePath(CROP_MARK_DISTANCES.map((distance) => ({ x, y: y > frame.y ? y + distance : y - distance }))),
  ]);
  return formatPathData(path);
}

/** A mark stays inside the viewport, so that an element that lies off the label still has one. */
function listElementMarks({ label, viewport, frame }: ProofMarksProps): ElementMark[] {
  const scale = frame.w / label.document.die.w;
  return label.document.elements.flatMap((element) => {
    const severities = label.diagnostics.filter(({ elementId }) => elementId === element.id).map(getSeverity);
    if (severities.length === 0) return [];
    const item = label.displayList.items.find(({ elementId }) => elementId === element.id);
    const corners = getElementQuads(element, item)
      .flat()
      .map(({ x, y }) => ({
        x: clamp(frame.x + x * scale, 2 * BADGE_RADIUS, viewport.w - 2 * BADGE_RADIUS),
        y: clamp(frame.y + y * scale, 2 * BADGE_RADIUS, viewport.h - 2 * BADGE_RADIUS),
      }));
    const box = expandBox(getBoundingBox(corners), OUTLINE_WIDTH);
    return { elementId: element.id, severity: severities.includes('error') ? 'error' : 'warning', box };
  });
}

/** Draws the crop marks, and outlines each element that has a diagnostic. */
export function ProofMarks(props: ProofMarksProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={props.viewport.w} height={props.viewport.h} style={StyleSheet.absoluteFill}>
      <Path d={formatCropMarks(props.frame)} fill="none" stroke={colors.textSecondary} />
      {listElementMarks(props).map(({ elementId, severity, box }) => (
        <G key={elementId} transform={`translate(${box.x + box.w} ${box.y})`}>
          <Rect
            x={-box.w}
            width={box.w}
            height={box.h}
            rx={2 * OUTLINE_WIDTH}
            fill="none"
            stroke={ACCENTS[severity]}
            strokeWidth={OUTLINE_WIDTH}
            strokeDasharray={severity === 'warning' ? '6 3' : undefined}
          />
          <Circle r={BADGE_RADIUS} fill={ACCENTS[severity]} />
          <Path d={EXCLAMATION_MARK} stroke={colors.onAccent} strokeWidth={2.4} strokeLinecap="round" />
        </G>
      ))}
    </Svg>
  );
}
