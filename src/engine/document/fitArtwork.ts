import { getFitScale } from '../geometry/box';
import { getDieBox } from '../geometry/die';
import type { LabelElement } from './elementSchema';
import { scaleElement } from './scaleElement';
import type { Die } from './schema';

/** Millimetres within which an element's edge lies on the die line or the bleed line. */
const EDGE_TOLERANCE = 0.05;

const AXES = [
  { position: 'x', size: 'w' },
  { position: 'y', size: 'h' },
] as const;

type Axis = (typeof AXES)[number];

/** The safe inset does not scale with the die, so on a smaller die it is the safe area that limits the artwork. */
function getArtworkScale(previousDie: Die, die: Die): number {
  const safeScale = getFitScale(getDieBox(previousDie, -previousDie.safeInset), getDieBox(die, -die.safeInset));
  return Math.min(getFitScale(previousDie, die), safeScale);
}

/** Returns how far the start and the end of `element` lie outside `die`. */
function getOverhangs(element: LabelElement, die: Die, { position, size }: Axis): number[] {
  return [-element[position], element[position] + element[size] - die[size]];
}

/** Returns whether the start and the end of `element` along `axis` are meant to run off the edge of `die`. */
function findBleedingEdges(element: LabelElement, die: Die, axis: Axis): boolean[] {
  const isGraphic = element.type === 'shape' || (element.type === 'image' && element.fit === 'cover');
  if (!isGraphic || element.rotation !== 0) return [false, false];

  // A stroke along the die line is a border, which would be cut off in the bleed.
  const doesReachEdge = (overhang: number): boolean => overhang >= (element.stroke ? die.bleed : 0) - EDGE_TOLERANCE;
  const isOnBleedLine = (overhang: number): boolean => Math.abs(overhang - die.bleed) <= EDGE_TOLERANCE;
  const isRectangle = element.type === 'image' || element.shape === 'rect';
  const isBand = AXES.some((bandAxis) => getOverhangs(element, die, bandAxis).every(doesReachEdge));
  // Any other shape that crosses an edge is an ornament, which keeps its proportions unless it ends on the bleed line.
  return getOverhangs(element, die, axis).map(isRectangle || isBand ? doesReachEdge : isOnBleedLine);
}

/** Extends the edges of `element` that ran off `previousDie` in `original` to the bleed line of `die`. */
function extendToBleed(element: LabelElement, original: LabelElement, previousDie: Die, die: Die): LabelElement {
  return AXES.reduce((extendedElement, axis) => {
    const { position, size } = axis;
    const [isStartBleeding, isEndBleeding] = findBleedingEdges(original, previousDie, axis);
    const startExtension = isStartBleeding ? Math.max(0, element[position] + die.bleed) : 0;
    const endExtension = isEndBleeding ? Math.max(0, die[size] + die.bleed - element[position] - element[size]) : 0;
    return {
      ...extendedElement,
      [position]: element[position] - startExtension,
      [size]: element[size] + startExtension + endExtension,
    };
  }, element);
}

export function isDieResized(previousDie: Die, die: Die): boolean {
  return die.w !== previousDie.w || die.h !== previousDie.h;
}

/** Scales `elements` evenly and centres them on `die`. Backgrounds and bands still reach its bleed line. */
export function fitArtwork(elements: LabelElement[], previousDie: Die, die: Die): LabelElement[] {
  if (!isDieResized(previousDie, die)) {
    return die.bleed > previousDie.bleed
      ? elements.map((element) => extendToBleed(element, element, previousDie, die))
      : elements;
  }
  const factor = getArtworkScale(previousDie, die);
  const [offsetX, offsetY] = AXES.map(({ size }) => (die[size] - previousDie[size] * factor) / 2);
  return elements.map((original) => {
    const scaledElement = scaleElement(original, factor);
    const centeredElement = { ...scaledElement, x: scaledElement.x + offsetX, y: scaledElement.y + offsetY };
    return extendToBleed(centeredElement, original, previousDie, die);
  });
}
