import type { Serial } from '../document/dataSourceSchema';
import type { LabelDocument } from '../document/schema';
import { resolveField } from '../merge/fields';
import { findSerialOverlap, type SerialOverlap } from '../merge/serialRanges';
import { getElementFields } from '../merge/tokens';
import type { ExportPlan } from './exportPlan';

/** Returns the serial source, or null when no visible element shows it. */
export function findVisibleSerial({ elements, dataSource }: LabelDocument): Serial | null {
  const fields = elements.filter((element) => !element.hidden).flatMap(getElementFields);
  const sources = fields.map((field) => resolveField(dataSource, field));
  return sources.find((source) => source?.kind === 'serial')?.serial ?? null;
}

/** Returns the serials of `plan` that were already output, or null when there are none. */
export function findRepeatedSerials({ document, recordIndexes }: ExportPlan): SerialOverlap | null {
  const serial = findVisibleSerial(document);
  return serial && findSerialOverlap(document.outputSerials, serial, recordIndexes);
}

export function setSerialStart(document: LabelDocument, start: number): LabelDocument {
  const { dataSource } = document;
  if (!dataSource?.serial) return document;
  return { ...document, dataSource: { ...dataSource, serial: { ...dataSource.serial, start } } };
}
