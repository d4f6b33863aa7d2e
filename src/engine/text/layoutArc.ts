import type { TextElement } from '../document/elementSchema';
import { uniteBoxes } from '../geometry/bounds';
import { transformCorners } from '../geometry/matrix';
import type { Polygon } from '../geometry/polygon';
import type { GlyphRun } from '../render/displayList';
import { splitClusters, type Word } from './shapeWord';
import { FIT_TOLERANCE, shrinkToFit } from './shrinkToFit';
import { ALIGNMENT_FACTORS, type TextLayout } from './textLayout';
import { getRunTransform } from './runTransform';
import type { Typesetter } from './typesetter';
import { measureLine } from './wrapLines';

/** One paragraph on its own circle. Lengths are in millimetres and angles in radians. */
interface ArcLine {
  words: readonly Word[];
  fontSize: number;
  length: number;
  baselineRadius: number;
  /** Radius of the circle on which the glyph advances are measured. */
  advanceRadius: number;
}

/**
 * Height above the baseline, in ems, at which glyphs keep their straight-line spacing. It is where script letters
 * join, so they stay joined on both top and bottom arcs.
 */
const ADVANCE_HEIGHT = 0.22;

/** Returns the angle whose chord is the box's width. A box as wide as the circle allows the whole circle. */
function getMaxAngle(boxWidth: number, radius: number): number {
  return boxWidth + FIT_TOLERANCE >= 2 * radius ? 2 * Math.PI : 2 * Math.asin(boxWidth / (2 * radius));
}

/** Paragraphs lie on concentric circles, centred as a block on the circle of `arcRadius`. */
function createArcLines(
  paragraphs: readonly Word[][],
  arcRadius: number,
  { fontSize, lineHeight, capHeight }: { fontSize: number; lineHeight: number; capHeight: number },
): ArcLine[] {
  const direction = Math.sign(arcRadius);
  return paragraphs.map((words, lineIndex) => {
    const baselineDepth = (lineIndex - (paragraphs.length - 1) / 2) * lineHeight + capHeight / 2;
    const baselineRadius = Math.abs(arcRadius) - direction * baselineDepth * fontSize;
    const advanceRadius = baselineRadius + direction * ADVANCE_HEIGHT * fontSize;
    return { words, fontSize, length: measureLine(words) * fontSize, baselineRadius, advanceRadius };
  });
}

function positionClusters(line: ArcLine, element: TextElement, arcRadius: number): GlyphRun[] {
  const { fontSize, baselineRadius } = line;
  const direction = Math.sign(arcRadius);
  // A line that reaches the circle's centre overflows; the lower limit keeps its positions finite.
  const advanceRadius = Math.max(line.advanceRadius, fontSize / 2);
  const textAngle = line.length / advanceRadius;
  const maxAngle = getMaxAngle(element.w, Math.abs(arcRadius));
  const alignmentAngle = Math.max(textAngle, Math.min(maxAngle, Math.PI));
  const startAngle = -alignmentAngle / 2 + (alignmentAngle - textAngle) * ALIGNMENT_FACTORS[element.align];

  const runs: GlyphRun[] = [];
  let distance = 0;
  for (const cluster of line.words.flatMap((word) => word.sequences).flatMap(splitClusters)) {
    if (!cluster.bounds && distance >= line.length - FIT_TOLERANCE) break;
    // Each glyph is tangent to the circle at its own middle.
    const halfWidth = (cluster.face.getGlyphAdvance(cluster.glyphs[0].id) * fontSize) / 2;
    const angle = startAngle + (distance + halfWidth) / advanceRadius;
    const sin = Math.sin(angle);
    const cos = Math.cos(angle);
    runs.push({
      x: element.w / 2 + baselineRadius * sin - halfWidth * cos,
      y: element.h / 2 + arcRadius - direction * (baselineRadius * cos + halfWidth * sin),
      rotation: (direction * angle * 180) / Math.PI,
      fontSize,
      sequences: [cluster],
    });
    distance += cluster.advance * fontSize;
  }
  return runs;
}

function getGlyphQuad(run: GlyphRun): Polygon {
  const { face, advance, bounds } = run.sequences[0];
  const capitalBox = { x: 0, y: -face.capHeight, w: advance, h: face.capHeight };
  return transformCorners(getRunTransform(run), uniteBoxes(bounds, capitalBox));
}

/** Text on an arc does not wrap. `arcRadius` is not 0. */
export function layoutArc(
  paragraphs: readonly Word[][],
  element: TextElement,
  typesetter: Typesetter,
  arcRadius: number,
): TextLayout {
  const { lineHeight } = element;
  const { capHeight } = typesetter.faces[0];
  const maxAngle = getMaxAngle(element.w, Math.abs(arcRadius));
  const doLinesFit = (lines: ArcLine[]): boolean =>
    lines.every((line) => line.length <= maxAngle * line.advanceRadius + FIT_TOLERANCE);
  const lines = shrinkToFit(
    element,
    (fontSize) => createArcLines(paragraphs, arcRadius, { fontSize, lineHeight, capHeight }),
    doLinesFit,
  );
  const runs = lines.flatMap((line) => positionClusters(line, element, arcRadius));
  return { runs, isOverflowing: !doLinesFit(lines), quads: runs.map(getGlyphQuad) };
}
