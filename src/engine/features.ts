/** The tier of each feature that a button or the export path checks. */
const FEATURE_TIERS = {
  /** Print, PNG, JPEG and RGB PDF of one label. */
  singleLabel: 'free',
  data: 'pro',
  serials: 'pro',
  /** More than one copy of a label. */
  sheets: 'pro',
  /** Batch PDF, and more than one record in any output. */
  batch: 'pro',
  tables: 'pro',
  rules: 'pro',
  spotLayers: 'pro',
  separations: 'pro',
  cmyk: 'pro',
  zpl: 'pro',
  svg: 'pro',
  gs1Validation: 'pro',
  /** Resolutions above `MAX_FREE_DPI`. */
  highResolution: 'pro',
  templates: 'pro',
} as const;

export const MAX_FREE_DPI = 300;

export type Feature = keyof typeof FEATURE_TIERS;
export type ProFeature = { [Key in Feature]: (typeof FEATURE_TIERS)[Key] extends 'pro' ? Key : never }[Feature];

export function isProFeature(feature: Feature): feature is ProFeature {
  return FEATURE_TIERS[feature] === 'pro';
}
