import type { Box } from '../../../engine/geometry/box';

export const MEASUREMENT_KEYS = ['x', 'y', 'w', 'h'] as const;

/** The letter that names each measurement on the test page, in the diagram and on its field. */
export const MEASUREMENT_LETTERS: Record<keyof Box, string> = { x: 'A', y: 'B', w: 'C', h: 'D' };
