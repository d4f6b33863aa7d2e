import { memoizeByIdentity, memoizeByValue } from '../boundedCache';
import type { Shadow } from '../document/elementSchema';
import { rasterizeShadow } from '../export/raster/rasterizeShadow';
import type { SkiaApi } from '../export/raster/skiaApi';
import { createRotation, transformPoint } from '../geometry/matrix';
import type { DisplayNode } from './displayList';
import { getNodeBounds } from './nodeBounds';

const MAX_CACHED_SHADOW_COUNT = 64;

let objectCount = 0;
const getObjectId = memoizeByIdentity((_object: object) => objectCount++);

/** Keyed by content, so moving or rotating an element, or repeating a value in a run, rasterises nothing. */
const getCacheEntry = memoizeByValue(
  MAX_CACHED_SHADOW_COUNT,
  (_key: string): { raster?: ReturnType<typeof rasterizeShadow> } => ({}),
);

function getCacheKey(nodes: readonly DisplayNode[], { blur, color }: Shadow): string {
  return JSON.stringify([nodes, blur, color], (key, value: object) =>
    key === 'face' || key === 'image' ? getObjectId(value) : value,
  );
}

/** Returns `nodes` above their shadow. The offset is in label coordinates, so `rotation` does not turn it. */
export function addShadow(nodes: DisplayNode[], shadow: Shadow, rotation: number, skia: SkiaApi): DisplayNode[] {
  const bounds = getNodeBounds(nodes);
  if (!bounds || bounds.w === 0 || bounds.h === 0) return nodes;

  const entry = getCacheEntry(getCacheKey(nodes, shadow));
  entry.raster ??= rasterizeShadow(skia, nodes, bounds, shadow);
  const { image, box } = entry.raster;
  const offset = transformPoint(createRotation(-rotation), { x: shadow.dx, y: shadow.dy });
  const offsetBox = { ...box, x: box.x + offset.x, y: box.y + offset.y };
  return [{ kind: 'image', image, box: offsetBox, clip: null, isShadow: true }, ...nodes];
}
