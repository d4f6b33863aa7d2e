import { expandHexColor } from '../color/hexColor';
import type { LabelElement } from '../document/elementSchema';
import type { Color } from '../render/displayList';
import { changeStop } from './fillEdits';
import { changeShadowColor, DEFAULT_SHADOW, DEFAULT_STROKE, parseShadowColor } from './styleEdits';

/** One colour of an element. */
export type ColorTarget =
  | { kind: 'fill'; stopIndex: number }
  | { kind: 'stroke' | 'shadow' | 'background' | 'header' }
  /** The paths of a vector that share a fixed colour. */
  | { kind: 'vector'; pathIndexes: readonly number[] };

function createColor(hex: string | null | undefined): Color | null {
  return hex ? { hex, cmyk: null } : null;
}

/** Returns null when the element has no such colour. */
export function getElementColor(element: LabelElement, target: ColorTarget): Color | null {
  switch (target.kind) {
    case 'fill': {
      const stop = element.fill.stops[target.stopIndex];
      return stop ? { hex: stop.color, cmyk: stop.cmyk } : null;
    }
    case 'stroke':
      return element.stroke && { hex: element.stroke.color, cmyk: element.stroke.cmyk };
    case 'shadow':
      return createColor(element.shadow && parseShadowColor(element.shadow).hex);
    case 'background':
      return createColor('background' in element ? element.background : null);
    case 'header':
      return createColor(element.type === 'table' ? element.headerColor : null);
    case 'vector':
      return createColor(element.type === 'shape' ? element.vector?.paths[target.pathIndexes[0]]?.color : null);
  }
}

/** Whether the file format stores ink percentages for `target`. */
export function canStoreCmyk(target: ColorTarget): boolean {
  return target.kind === 'fill' || target.kind === 'stroke';
}

export function setElementColor(element: LabelElement, target: ColorTarget, { hex, cmyk }: Color): LabelElement {
  switch (target.kind) {
    case 'fill':
      return { ...element, fill: changeStop(element.fill, target.stopIndex, { color: hex, cmyk }) };
    case 'stroke':
      return { ...element, stroke: { ...(element.stroke ?? DEFAULT_STROKE), color: hex, cmyk } };
    case 'shadow':
      return { ...element, shadow: changeShadowColor(element.shadow ?? DEFAULT_SHADOW, { hex }) };
    case 'background':
      return 'background' in element ? { ...element, background: hex } : element;
    case 'header':
      return element.type === 'table' ? { ...element, headerColor: hex } : element;
    case 'vector': {
      if (element.type !== 'shape' || !element.vector) return element;
      const paths = element.vector.paths.map((path, index) =>
        target.pathIndexes.includes(index) ? { ...path, color: hex } : path,
      );
      return { ...element, vector: { ...element.vector, paths } };
    }
  }
}

/** Returns one target for each fixed colour of the element's vector artwork. */
export function listVectorTargets(element: LabelElement): ColorTarget[] {
  const paths = element.type === 'shape' && element.shape === 'path' ? (element.vector?.paths ?? []) : [];
  const colors = new Set(paths.flatMap((path) => path.color ?? []));
  return [...colors].map((color) => ({
    kind: 'vector',
    pathIndexes: paths.flatMap((path, index) => (path.color === color ? [index] : [])),
  }));
}

/** Whether any part of the element can be painted with its `fill`. */
export function canUseFill(element: LabelElement): boolean {
  if (element.type !== 'shape') return element.type !== 'image';
  if (element.shape === 'path') return element.vector?.paths.some((path) => path.color === null) ?? false;
  return element.shape !== 'line';
}

function listPaintedTargets(element: LabelElement): ColorTarget[] {
  const { kind, stops } = element.fill;
  const isFilled = canUseFill(element) && (element.type !== 'shape' || element.filled);
  const paintedStops = kind === 'solid' ? stops.slice(0, 1) : stops;
  const fillTargets = isFilled ? paintedStops.map((_, stopIndex): ColorTarget => ({ kind: 'fill', stopIndex })) : [];
  return [
    ...fillTargets,
    ...listVectorTargets(element),
    { kind: 'stroke' },
    { kind: 'background' },
    { kind: 'header' },
  ];
}

/** Two colours with the same key print the same. */
export function getColorKey({ hex, cmyk }: Color): string {
  return [hex.toLowerCase(), ...(cmyk ?? [])].join(' ');
}

export function removeDuplicateColors(colors: readonly Color[]): Color[] {
  return [...new Map(colors.map((color) => [getColorKey(color), color])).values()];
}

/** Returns the distinct colours that `elements` are painted with, without those of shadows. */
export function listLabelColors(elements: readonly LabelElement[]): Color[] {
  return removeDuplicateColors(
    elements.flatMap((element) =>
      listPaintedTargets(element).flatMap((target) => getElementColor(element, target) ?? []),
    ),
  );
}

/** Parses three or six hex digits, with or without `#`, to `#rrggbb`. Returns null for any other `text`. */
export function parseHexInput(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/.exec(text.normalize('NFKC').trim().toLowerCase())?.[1];
  return digits ? expandHexColor(`#${digits}`) : null;
}
