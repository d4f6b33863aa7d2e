import type { TFunction } from 'i18next';
import type { CodeElement } from '../../engine/barcode/symbologies';
import type { LabelDocument } from '../../engine/document/schema';
import type { MergeRecord, RecordSet } from '../../engine/merge/records';
import { getRecordTitle } from '../../engine/scan/labelCodes';
import { joinDetails } from '../../i18n/joinDetails';

/** What the user chose to check. A `codeId` that names none of the label's codes means its first. */
export interface ScanSelection {
  documentId: string;
  codeId: string | null;
  recordIndex: number;
}

/** A `ScanSelection`, resolved against its document. */
export interface ScanTarget {
  document: LabelDocument;
  codes: readonly CodeElement[];
  code: CodeElement;
  records: RecordSet;
  record: MergeRecord;
}

/** `Record 3 · Smoked Paprika` */
export function describeRecord(t: TFunction, document: LabelDocument, record: MergeRecord): string {
  return joinDetails([t('scan.record', { number: record.index + 1 }), getRecordTitle(document, record)]);
}
