import type { TFunction } from 'i18next';
import type { DocumentSummary } from '../services/documents/documentSummary';

export function getDocumentName(t: TFunction, { name }: DocumentSummary): string {
  return name?.trim() || t('library.unnamed');
}
