import type { TemplateId } from '../catalog/templates/template';
import type { Point, Size } from '../engine/geometry/box';
import type { Accent } from '../theme/colors';

/** `x` and `y` are the label's centre. `rotation` is clockwise, in degrees. */
export interface CollageLabel extends Point {
  id: TemplateId;
  width: number;
  rotation: number;
}

/** Lengths are in points at scale 1. */
export interface CollageLayout {
  size: Size;
  minScale: number;
  maxScale: number;
  /** From back to front. */
  labels: CollageLabel[];
  sparkles: (Point & { radius: number; accent: Accent })[];
  ringRadius?: number;
}

export const COLLAGE_LAYOUTS: Record<'library' | 'paywall' | 'proCard', CollageLayout> = {
  // This one shows at first launch, so none of its templates may need a CJK font.
  library: {
    size: { w: 350, h: 340 },
    minScale: 0.45,
    maxScale: 1.3,
    labels: [
      { id: 'giftTag', x: 62, y: 168, width: 94, rotation: -22 },
      { id: 'pantryJar', x: 131, y: 109, width: 125, rotation: -11 },
      { id: 'wine', x: 275, y: 168, width: 108, rotation: 21 },
      { id: 'coffeeBag', x: 209, y: 108, width: 118, rotation: 7 },
      { id: 'weddingFavor', x: 240, y: 262, width: 114, rotation: 8 },
      { id: 'jamSeal', x: 132, y: 252, width: 142, rotation: -7 },
    ],
    sparkles: [
      { x: 36, y: 36, radius: 12, accent: 'pro' },
      { x: 305, y: 36, radius: 9, accent: 'selection' },
      { x: 318, y: 298, radius: 11, accent: 'primary' },
    ],
    ringRadius: 163,
  },
  paywall: {
    size: { w: 390, h: 226 },
    minScale: 0.55,
    maxScale: 1.8,
    labels: [
      { id: 'giftTag', x: 64, y: 114, width: 76, rotation: -19 },
      { id: 'wine', x: 124, y: 98, width: 102, rotation: -9 },
      { id: 'japaneseTea', x: 336, y: 131, width: 54, rotation: 15 },
      { id: 'weddingFavor', x: 285, y: 96, width: 104, rotation: 9 },
      { id: 'coffeeBag', x: 198, y: 88, width: 111, rotation: 0 },
      { id: 'nameBadge', x: 103, y: 176, width: 102, rotation: -6 },
      { id: 'jamSeal', x: 279, y: 170, width: 94, rotation: 8 },
    ],
    sparkles: [
      { x: 105, y: 20, radius: 9, accent: 'pro' },
      { x: 30, y: 203, radius: 6, accent: 'selection' },
      { x: 359, y: 203, radius: 8, accent: 'pro' },
    ],
  },
  proCard: {
    size: { w: 150, h: 124 },
    minScale: 1,
    maxScale: 1,
    labels: [
      { id: 'japaneseTea', x: 113, y: 62, width: 50, rotation: 12 },
      { id: 'jamSeal', x: 51, y: 70, width: 93, rotation: -8 },
    ],
    sparkles: [],
  },
};
