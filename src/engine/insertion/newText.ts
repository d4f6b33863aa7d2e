import { DEFAULT_STROKE } from '../editing/styleEdits';
import { clamp, getFitScale, type Size } from '../geometry/box';
import { MILLIMETERS_PER_POINT } from '../geometry/units';
import { getContentArea } from './contentArea';
import { allocateBox, scaleSize } from './freeSpace';
import { chooseInkColor, createSolidFill } from './inkColor';
import type { InsertionTarget, NewElement } from './newElement';

// Sizes in ems.
const TEXT_SIZE: Size = { w: 5.5, h: 1.3 };
const MAX_TEXT_WIDTH = 12;
const CELL_SIZE: Size = { w: 5.5, h: 1.75 };
const MAX_CELL_WIDTH = 9;
const CELL_PADDING = 0.25;

const TABLE_FONT_RATIO = 0.5;
/** Millimetres: just over 6 pt. */
const MIN_LEGIBLE_FONT_SIZE = 2.2;
const MIN_TEXT_SCALE = 0.4;
const MIN_TABLE_SCALE = 0.8;

/** In millimetres: 14 pt on a 50 × 30 mm label, growing more slowly than the label does. */
function getHeadlineFontSize(area: Size): number {
  return 2.5 + Math.sqrt(area.w * area.h) / 14;
}

/** Rounds down to whole points, or to tenths for very small type. */
function convertToPointSize(fontSize: number): number {
  const points = fontSize / MILLIMETERS_PER_POINT;
  return points >= 6 ? Math.floor(points) : Math.max(1, Math.floor(points * 10)) / 10;
}

/** Returns one centred line, in a box with room for a longer one. */
export function createNewText(target: InsertionTarget, content: string): NewElement {
  const area = getContentArea(target.document.die);
  const fontSize = Math.min(getHeadlineFontSize(area), getFitScale(TEXT_SIZE, area));
  const box = allocateBox(target, {
    size: { w: Math.min(area.w, MAX_TEXT_WIDTH * fontSize), h: TEXT_SIZE.h * fontSize },
    minSize: scaleSize(TEXT_SIZE, clamp(MIN_LEGIBLE_FONT_SIZE, MIN_TEXT_SCALE * fontSize, fontSize)),
    verticalPosition: 0,
  });
  return {
    ...box,
    type: 'text',
    content,
    size: convertToPointSize(box.h / TEXT_SIZE.h),
    align: 'center',
    verticalAlign: 'middle',
    fill: createSolidFill(chooseInkColor(target, box)),
  };
}

/** The first of `rows` is the header. */
export function createNewTable(target: InsertionTarget, rows: string[][]): NewElement {
  const area = getContentArea(target.document.die);
  const [headers] = rows;
  const tableSize = { w: CELL_SIZE.w * headers.length, h: CELL_SIZE.h * rows.length };
  const maxFontSize = Math.min(TABLE_FONT_RATIO * getHeadlineFontSize(area), getFitScale(tableSize, area));
  const box = allocateBox(target, {
    size: { w: Math.min(area.w, MAX_CELL_WIDTH * headers.length * maxFontSize), h: tableSize.h * maxFontSize },
    minSize: scaleSize(tableSize, MIN_TABLE_SCALE * maxFontSize),
  });
  const fontSize = box.h / tableSize.h;
  const color = chooseInkColor(target, box);
  return {
    ...box,
    type: 'table',
    rows,
    columns: headers.map((_, index) => ({ width: box.w / headers.length, align: index === 0 ? 'left' : 'right' })),
    headerRow: true,
    size: convertToPointSize(fontSize),
    cellPadding: Math.floor(CELL_PADDING * fontSize * 10) / 10,
    fill: createSolidFill(color),
    stroke: { ...DEFAULT_STROKE, color },
  };
}
