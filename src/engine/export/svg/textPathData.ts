import { memoizeByIdentity, memoizeByValue } from '../../boundedCache';
import type { Point } from '../../geometry/box';
import { transformPoint, type Matrix } from '../../geometry/matrix';
import { roundCoordinate, type Path, type PathSegment } from '../../geometry/path';
import type { GlyphRun } from '../../render/displayList';
import { getRunTransform } from '../../text/runTransform';

const MAX_CACHED_SIZE_COUNT = 64;
const MAX_CACHED_ROTATION_COUNT = 16;
const RELATIVE_COMMANDS: Record<PathSegment['command'], string> = { M: 'm', L: 'l', C: 'c', Z: 'z' };

interface RelativeOutline {
  start: Point;
  /** Relative commands that continue from `start`. */
  data: string;
}

/** Applies the scale and rotation of `transform`, whose translation is 0. */
function createRelativeOutline([firstSegment, ...segments]: Path, transform: Matrix): RelativeOutline {
  const [a, b, c, d] = transform;
  let [x, y] = firstSegment.coordinates;
  const start = transformPoint(transform, { x, y });
  let contourStart = firstSegment.coordinates;
  let data = '';
  for (const { command, coordinates } of segments) {
    let segmentData = RELATIVE_COMMANDS[command];
    for (let index = 0; index < coordinates.length; index += 2) {
      const deltaX = coordinates[index] - x;
      const deltaY = coordinates[index + 1] - y;
      if (index > 0) segmentData += ' ';
      segmentData += `${roundCoordinate(a * deltaX + c * deltaY)} ${roundCoordinate(b * deltaX + d * deltaY)}`;
    }
    data += segmentData;
    if (command === 'M') contourStart = coordinates;
    const endCoordinates = command === 'Z' ? contourStart : coordinates;
    x = endCoordinates[endCoordinates.length - 2];
    y = endCoordinates[endCoordinates.length - 1];
  }
  return { start, data };
}

const getOutlineCache = memoizeByValue(MAX_CACHED_SIZE_COUNT, (fontSize: number) =>
  memoizeByValue(MAX_CACHED_ROTATION_COUNT, (rotation: number) => {
    const transform = getRunTransform({ x: 0, y: 0, rotation, fontSize, sequences: [] });
    return memoizeByIdentity((glyphPath: Path) => createRelativeOutline(glyphPath, transform));
  }),
);

function formatRunData(run: GlyphRun): string {
  const transform = getRunTransform(run);
  const getOutline = getOutlineCache(run.fontSize)(run.rotation);
  const parts: string[] = [];
  let offset = 0;
  for (const { face, glyphs } of run.sequences) {
    for (const { id, advance, rise = 0 } of glyphs) {
      const glyphPath = face.getGlyphPath(id);
      if (glyphPath.length > 0) {
        const origin = transformPoint(transform, { x: offset, y: -rise });
        const { start, data } = getOutline(glyphPath);
        parts.push(`M${roundCoordinate(origin.x + start.x)} ${roundCoordinate(origin.y + start.y)}`, data);
      }
      offset += advance;
    }
  }
  return parts.join('');
}

/**
 * Returns all glyph outlines as the data of one path. Formatting numbers is the main cost of a keystroke on Hermes,
 * so each outline is formatted once, in relative commands, and only its start point is formatted for each use.
 */
export function formatTextPathData(runs: readonly GlyphRun[]): string {
  return runs.map(formatRunData).join('');
}
