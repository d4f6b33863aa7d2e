import type { LabelDocument } from './schema';

/** Returns the distinct `assetPath` values of the image elements. */
export function getAssetPaths({ elements }: LabelDocument): string[] {
  return [...new Set(elements.flatMap((element) => (element.type === 'image' ? [element.assetPath] : [])))];
}
