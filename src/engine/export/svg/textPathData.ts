import { memoizeByIdentity, memoizeByValue } from '../../boundedCache';
import type { Point } from '../../geometry/box';
import { transformPoint } from '../../geometry/matrix';
import { roundCoordinate, transformPath, type Path } from '../../geometry/path';
import type { GlyphRun } from '../../render/displayList';
import { getRunTransform } from '../../text/runTransform';

const MAX_CACHED_SIZE_COUNT = 64;
const MAX_CACHED_ROTATION_COUNT = 16;

interface RelativeOutline {
  start: Point;
  /** Relative commands that continue from `start`. */
  data: string;
}

/** Rounds before it subtracts, so that rounding errors do not accumulate along the outline. */
function createRelativeOutline(path: Path): RelativeOutline {
  const start = path[0].coordinates.map(roundCoordinate);
  let contourStart = start;
  let position = start;
  let data = '';
  for (const { command, coordinates } of path.slice(1)) {
    const values = coordinates.map(roundCoordinate);
    data +=
      command.toLowerCase() + values.map((value, index) => roundCoordinate(value - position[index % 2])).join(' ');
    position = command === 'Z' ? contourStart : values.slice(-2);
    if (command === 'M') contourStart = position;
  }
  return { start: { x: start[0], y: start[1] }, data };
}

const getOutlineCache = memoizeByValue(MAX_CACHED_SIZE_COUNT, (fontSize: number) =>
  memoizeByValue(MAX_CACHED_ROTATION_COUNT, (rotation: number) => {
    const transform = getRunTransform({ x: 0, y: 0, rotation, fontSize, sequences: [] });
    return memoizeByIdentity((glyphPath: Path) => createRelativeOutline(transformPath(transform, glyphPath)));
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
