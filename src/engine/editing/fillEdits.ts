import { formatHexColor, parseHexColor } from '../color/hexColor';
import type { Fill, FillStop } from '../document/elementSchema';
import { getContrastRatio } from '../render/luminance';

const WHITE = '#ffffff';
const BLACK = '#000000';

function mixColors(firstHex: string, secondHex: string): string {
  const [first, second] = [parseHexColor(firstHex), parseHexColor(secondHex)];
  return formatHexColor([(first[0] + second[0]) / 2, (first[1] + second[1]) / 2, (first[2] + second[2]) / 2]);
}

/** Returns a tint of a dark colour, or a shade of a light one. */
function getGradientEndColor(hex: string): string {
  const getContrast = (otherHex: string): number => getContrastRatio(parseHexColor(hex), parseHexColor(otherHex));
  return mixColors(hex, getContrast(WHITE) > getContrast(BLACK) ? WHITE : BLACK);
}

/** A gradient gets a second stop if it lacks one. A solid fill keeps its stops, so that switching back restores them. */
export function changeFillKind(fill: Fill, kind: Fill['kind']): Fill {
  if (kind === fill.kind) return fill;
  if (kind === 'solid' || fill.stops.length > 1) return { ...fill, kind };
  const [stop] = fill.stops;
  const endStop = { color: getGradientEndColor(stop.color), cmyk: null, pos: 1 };
  return { ...fill, kind, stops: [{ ...stop, pos: 0 }, endStop] };
}

export function changeStop(fill: Fill, stopIndex: number, changes: Partial<FillStop>): Fill {
  return { ...fill, stops: fill.stops.map((stop, index) => (index === stopIndex ? { ...stop, ...changes } : stop)) };
}

/** A fill stores its stops in the order of creation, so that an index stays valid while a stop moves. */
export function sortStops({ stops }: Fill): FillStop[] {
  return [...stops].sort((first, second) => first.pos - second.pos);
}

/** Appends a stop in the middle of the widest gap, with the colour that the gradient has there. */
export function appendStop(fill: Fill): Fill {
  const sortedStops = sortStops(fill);
  const starts = [{ ...sortedStops[0], pos: 0 }, ...sortedStops];
  const { start, end } = starts
    .map((stop, index) => ({ start: stop, end: sortedStops[index] ?? { ...stop, pos: 1 } }))
    .reduce((widest, gap) => (gap.end.pos - gap.start.pos > widest.end.pos - widest.start.pos ? gap : widest));
  const stop = { color: mixColors(start.color, end.color), cmyk: null, pos: (start.pos + end.pos) / 2 };
  return { ...fill, stops: [...fill.stops, stop] };
}

export function removeStop(fill: Fill, stopIndex: number): Fill {
  return { ...fill, stops: fill.stops.filter((_, index) => index !== stopIndex) };
}
