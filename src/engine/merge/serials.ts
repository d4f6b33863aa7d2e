import { computeCheckDigit } from '../barcode/checkDigit';
import type { Serial } from '../document/dataSourceSchema';

/** A leading GS1 application identifier such as `(01)`, and every non-digit. Neither counts towards a check digit. */
const UNCHECKED_CHARACTERS = /^\(\d+\)|\D/g;

export function getSerialNumber(serial: Serial, recordIndex: number): number {
  return serial.start + recordIndex * serial.step;
}

export function formatSerial(serial: Serial, serialNumber: number): string {
  const sign = serialNumber < 0 ? '-' : '';
  const text = serial.prefix + sign + String(Math.abs(serialNumber)).padStart(serial.pad, '0');
  return serial.checkDigit ? text + computeCheckDigit(text.replace(UNCHECKED_CHARACTERS, '')) : text;
}
