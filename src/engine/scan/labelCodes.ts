import { compareScan } from '../barcode/compareScan';
import type { PayloadResult } from '../barcode/payloadProblem';
import { resolvePayload } from '../barcode/resolvePayload';
import { getCodeType, type CodeElement } from '../barcode/symbologies';
import type { LabelDocument } from '../document/schema';
import { resolveField } from '../merge/fields';
import type { MergeRecord } from '../merge/records';
import { doRulesPass } from '../merge/rules';
import { getUsedFields } from '../merge/tokens';
import { isCodeElement } from '../render/renderElement';

/** `hidden` means that a rule leaves the code off this record's label. */
export type ExpectedValue = PayloadResult | { status: 'hidden' };

const NUMBER_OR_BLANK = /^[\d\s.,$€£¥%-]*$/;

/** Returns the barcodes and QR codes that are not hidden, from the top of the label down. */
export function listLabelCodes({ elements }: LabelDocument): CodeElement[] {
  return elements
    .filter(isCodeElement)
    .filter((code) => !code.hidden)
    .sort((first, second) => first.y - second.y || first.x - second.x);
}

/** Returns what the printed code holds. A wrong check digit can only have been printed as the correct one. */
export function getExpectedValue(document: LabelDocument, code: CodeElement, record: MergeRecord): ExpectedValue {
  if (!doRulesPass(code.rules, record)) return { status: 'hidden' };
  return resolvePayload(code, { document, record, options: { correctCheckDigits: true } });
}

/** Whether one of `codes` holds `scannedText` on the label of `record`. */
export function doesRecordHoldScan(
  document: LabelDocument,
  codes: readonly CodeElement[],
  record: MergeRecord,
  scannedText: string,
): boolean {
  return codes.some((code) => {
    const expected = getExpectedValue(document, code, record);
    return expected.status === 'ok' && compareScan(getCodeType(code), expected.data, scannedText).status === 'match';
  });
}

/** Returns the value by which a person knows the record: its first printed column that is not a number. */
export function getRecordTitle({ elements, dataSource }: LabelDocument, { rowIndex }: MergeRecord): string | undefined {
  if (rowIndex === null) return undefined;
  const printedColumnIndexes = getUsedFields(elements.filter((element) => !isCodeElement(element))).flatMap((field) => {
    const source = resolveField(dataSource, field);
    return source?.kind === 'column' ? [source.columnIndex] : [];
  });
  return dataSource?.rows[rowIndex].find(
    (cell, columnIndex) => printedColumnIndexes.includes(columnIndex) && !NUMBER_OR_BLANK.test(cell),
  );
}
