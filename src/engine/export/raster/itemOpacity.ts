import type { DisplayItem } from '../../render/displayList';

const VARNISH_OPACITY = 0.4;

/** Varnish is clear, so its tint must not hide the artwork beneath it. */
export function getItemOpacity(item: DisplayItem): number {
  return item.spotLayer?.kind === 'varnish' ? VARNISH_OPACITY : 1;
}
