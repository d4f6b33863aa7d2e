import type { TFunction } from 'i18next';
import { SYMBOLOGIES } from '../engine/barcode/symbologies';
import type { LabelElement } from '../engine/document/elementSchema';

const MAX_EXCERPT_LENGTH = 40;

/** Returns the start of `text` on one line. */
export function getExcerpt(text: string): string {
  const characters = Array.from(text.trim().replace(/\s+/g, ' '));
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + (characters.length > MAX_EXCERPT_LENGTH ? '…' : '');
}

function getDefaultName(t: TFunction, element: LabelElement): string {
  switch (element.type) {
    case 'text':
      return getExcerpt(element.content) || t('common.elementTypes.text');
    case 'barcode':
      return SYMBOLOGIES[element.symbology].name;
    case 'shape':
      return t(`common.elementTypes.${element.shape}`);
    default:
      return t(`common.elementTypes.${element.type}`);
  }
}

/** Returns the name that the user gave `element`, or else its text on one line, its symbology or its type. */
export function getElementName(t: TFunction, element: LabelElement): string {
  return element.name.trim() || getDefaultName(t, element);
}
