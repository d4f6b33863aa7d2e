import { toBase64 } from '@exodus/bytes/base64.js';
import type { ImageAsset } from '../../render/displayList';

export function formatDataUri({ format, bytes }: Pick<ImageAsset, 'format' | 'bytes'>): string {
  return `data:image/${format};base64,${toBase64(bytes)}`;
}
