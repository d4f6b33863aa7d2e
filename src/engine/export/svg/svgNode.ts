// The subset of SVG that the back end writes. Names and values are those of react-native-svg's props, and its native
// code supports all of them on iOS and Android.

export type StrokeAttributes = {
  stroke: string;
  strokeWidth: number;
  strokeLinecap: 'butt' | 'round';
  strokeLinejoin: 'miter' | 'round';
  strokeMiterlimit: number;
  strokeDasharray?: string;
};

type GradientAttributes = { id: string; gradientUnits: 'userSpaceOnUse' };

interface AttributesByTag {
  g: { transform?: string; clipPath?: string; opacity?: number };
  defs: Record<string, never>;
  path: { d: string; fill?: string; fillRule?: 'nonzero' | 'evenodd' } & Partial<StrokeAttributes>;
  image: { x: number; y: number; width: number; height: number; preserveAspectRatio: 'none'; href: string };
  clipPath: { id: string };
  linearGradient: GradientAttributes & { x1: number; y1: number; x2: number; y2: number };
  radialGradient: GradientAttributes & { cx: number; cy: number; r: number };
  stop: { offset: number; stopColor: string };
}

export type SvgNode = {
  [Tag in keyof AttributesByTag]: { tag: Tag; attributes: AttributesByTag[Tag]; children: readonly SvgNode[] };
}[keyof AttributesByTag];
