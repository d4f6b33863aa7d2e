import type { Fill } from '../../engine/document/elementSchema';

export const BLACK = '#000000';
export const WHITE = '#ffffff';

/** A `#rrggbb` colour or a gradient. */
export type FillStyle = string | Fill;

function createFill(kind: Fill['kind'], colors: readonly string[], angle = 90): Fill {
  const lastIndex = Math.max(1, colors.length - 1);
  return { kind, angle, stops: colors.map((color, index) => ({ color, cmyk: null, pos: index / lastIndex })) };
}

/** Spaces `colors` evenly. An `angle` of 0 runs left to right, 90 top to bottom. */
export function createLinearFill(colors: readonly string[], angle = 90): Fill {
  return createFill('linear', colors, angle);
}

export function resolveFill(style: FillStyle = BLACK): Fill {
  return typeof style === 'string' ? createFill('solid', [style]) : style;
}
