import type { ElementType } from '../engine/document/elementSchema';
import type { IconName } from './Icon';

export const ELEMENT_ICONS: Record<ElementType, IconName> = {
  text: 'text-outline',
  shape: 'shapes-outline',
  image: 'image-outline',
  barcode: 'barcode-outline',
  qr: 'qr-code-outline',
  table: 'table-large',
};
