import type { Box } from '../../geometry/box';
import { findInkRegion, getBytesPerRow, getRegionRow, splitIntoBands, type MonoBitmap } from './monoBitmap';

/** A band of a bitmap in ZPL's run-length encoding. */
export interface Graphic {
  box: Box;
  data: string;
}

/** The largest byte count that `^GF` accepts. */
const MAX_GRAPHIC_BYTE_COUNT = 99_999;
const HEX_DIGITS = '0123456789ABCDEF';
/** The letters that repeat the next digit 1 to 19 times, and 20 to 400 times in steps of 20. */
const UNIT_REPEAT_CODES = ['', ...'GHIJKLMNOPQRSTUVWXY'];
const STEP_REPEAT_CODES = ['', ...'ghijklmnopqrstuvwxyz'];
const REPEAT_STEP = 20;
const MAX_REPEAT_COUNT = 400;
const FILL_ROW_WITH_ZEROS = ',';
const REPEAT_PREVIOUS_ROW = ':';

function encodeRun(nibble: number, count: number): string {
  if (count <= 2) return HEX_DIGITS[nibble].repeat(count);
  if (count > MAX_REPEAT_COUNT)
    return encodeRun(nibble, MAX_REPEAT_COUNT) + encodeRun(nibble, count - MAX_REPEAT_COUNT);
  return (
    STEP_REPEAT_CODES[Math.floor(count / REPEAT_STEP)] + UNIT_REPEAT_CODES[count % REPEAT_STEP] + HEX_DIGITS[nibble]
  );
}

function encodeRow(bytes: Uint8Array): string {
  let text = '';
  let runNibble = 0;
  let runLength = 0;
  for (let index = 0, end = 2 * bytes.length; index < end; index++) {
    const nibble = index & 1 ? bytes[index >> 1] & 0x0f : bytes[index >> 1] >> 4;
    if (nibble !== runNibble) {
      text += encodeRun(runNibble, runLength);
      runNibble = nibble;
      runLength = 0;
    }
    runLength++;
  }
  return text + (runNibble === 0 ? FILL_ROW_WITH_ZEROS : encodeRun(runNibble, runLength));
}

function areRowsEqual(first: Uint8Array, second: Uint8Array): boolean {
  for (let index = 0, end = first.length; index < end; index++) if (first[index] !== second[index]) return false;
  return true;
}

function encodeBand(bitmap: MonoBitmap, band: Box): string {
  const rows = Array.from({ length: band.h }, (_, row) => getRegionRow(bitmap, band, row));
  return rows
    .map((bytes, row) => (row > 0 && areRowsEqual(bytes, rows[row - 1]) ? REPEAT_PREVIOUS_ROW : encodeRow(bytes)))
    .join('');
}

/** Returns the graphics that print the black dots of `bitmap`; none when it is blank. */
export function encodeGraphics(bitmap: MonoBitmap): Graphic[] {
  const inkRegion = findInkRegion(bitmap);
  if (!inkRegion) return [];
  return splitIntoBands(inkRegion, MAX_GRAPHIC_BYTE_COUNT).map((box) => ({ box, data: encodeBand(bitmap, box) }));
}

function getByteCount(box: Box): number {
  return getBytesPerRow(box) * box.h;
}

export function formatGraphicField({ box, data }: Graphic): string {
  return `^FO${box.x},${box.y}^GFA,${getByteCount(box)},${getByteCount(box)},${getBytesPerRow(box)},${data}^FS`;
}

/** Returns the command that stores `graphic` in the printer's RAM, and the field that prints it from there. */
export function formatStoredGraphic({ box, data }: Graphic, graphicIndex: number): { download: string; field: string } {
  const path = `R:PP${graphicIndex}.GRF`;
  return {
    download: `~DG${path},${getByteCount(box)},${getBytesPerRow(box)},${data}`,
    field: `^FO${box.x},${box.y}^XG${path},1,1^FS`,
  };
}
