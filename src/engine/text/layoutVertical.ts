import { memoizeByIdentity } from '../boundedCache';
import type { TextElement } from '../document/elementSchema';
import type { GlyphRun } from '../render/displayList';
import { normalizeCharacters } from './characters';
import { splitHorizontalWord, type HorizontalItem } from './layoutHorizontal';
import { shapeWord, type Word } from './shapeWord';
import { ALIGNMENT_FACTORS, type TextLayout } from './textLayout';
import type { Typesetter } from './typesetter';
import { fitLines, measureLine, type InlineItem } from './wrapLines';

/** Text in one orientation. `run` is in ems, from the point where the cell starts on the column's centre line. */
interface Cell extends InlineItem {
  run: GlyphRun;
}

interface VerticalItem extends InlineItem {
  cells: readonly Cell[];
}

/** Distance from the top of an ideograph's em square to its baseline. */
const VERTICAL_ORIGIN = 0.88;

/** The upright ranges of UAX #50 that the bundled fonts cover: symbols, kana, ideographs and full-width forms. */
const UPRIGHT_CHARACTER =
  '(?:[§©®±¼-¾×÷†‡‰※‼⁇-⁉\\u2100-\\u218f∞∴∵\\u2460-\\u24ff\\u25a0-\\u27bf\\u2b12-\\u2b59' +
  '\\u2e80-\\u2fff\\u3001-\\ud7ff\\uf900-\\ufaff\\ufe10-\\ufe1f\\ufe30-\\ufe6f\\uff01-\\uff0c\\uff0e-\\uff1b\\uff1f-\\uff60' +
  '\\uffe0-\\uffe7]|[\\ud800-\\udb3f][\\udc00-\\udfff])(?:[\\u3099\\u309a\\ufe00-\\ufe0f]|\\udb40[\\udd00-\\uddef])?';
/** Digits that touch a letter or a decimal separator, as in `80g` and `3.5`, are part of a rotated word. */
const LATIN_WORD = '[\\wÀ-ÖØ-öø-ɏ]+(?:[.,:/-][\\wÀ-ÖØ-öø-ɏ]+)*';
const CELL_PATTERN = new RegExp(`${UPRIGHT_CHARACTER}|${LATIN_WORD}|[^]`, 'g');
const UPRIGHT_PATTERN = new RegExp(`^${UPRIGHT_CHARACTER}`);
const SHORT_NUMBER_PATTERN = /^\d{1,2}$/;
const IDEOGRAPH_PATTERN = /^[\u3400-\u9fff]/;
const QUOTATION_MARK_PATTERN = /^[‘’“”]$/;

function createUprightCell(text: string, { faces, letterSpacing }: Typesetter): Cell {
  // An ideograph has no vertical form, and the normal mode shapes it without a fontkit layout.
  const mode = IDEOGRAPH_PATTERN.test(text) ? 'normal' : 'vertical';
  const { sequences, width } = shapeWord(text, { faces, letterSpacing: 0, mode });
  const run = { x: -width / 2, y: VERTICAL_ORIGIN, rotation: 0, fontSize: 1, sequences };
  return { run, advance: 1 + letterSpacing, width: 1 };
}

/** Tate-chu-yoko: the digits stand side by side in one em square. */
function createNumberCell(text: string, { faces, letterSpacing }: Typesetter): Cell {
  const { sequences, width } = shapeWord(text, { faces, letterSpacing: 0, mode: 'normal' });
  const fontSize = Math.min(1, 1 / width);
  const run = {
    x: (-width * fontSize) / 2,
    y: (1 + faces[0].capHeight * fontSize) / 2,
    rotation: 0,
    fontSize,
    sequences,
  };
  return { run, advance: 1 + letterSpacing, width: 1 };
}

function createRotatedCell({ sequences, advance, width }: HorizontalItem, { faces }: Typesetter): Cell {
  return { run: { x: -faces[0].capHeight / 2, y: 0, rotation: 90, fontSize: 1, sequences }, advance, width };
}

/** Chinese fonts turn quotation marks into corner brackets. In other fonts they rotate with the Latin text. */
function isVerticalQuotationMark(text: string, { faces: [face] }: Typesetter): boolean {
  return (
    QUOTATION_MARK_PATTERN.test(text) && face.shapeText(text, 'vertical')[0].id !== face.shapeText(text, 'normal')[0].id
  );
}

function createCell(text: string, typesetter: Typesetter): Cell {
  if (UPRIGHT_PATTERN.test(text) || isVerticalQuotationMark(text, typesetter))
    return createUprightCell(text, typesetter);
  if (SHORT_NUMBER_PATTERN.test(text)) return createNumberCell(text, typesetter);
  return createRotatedCell(typesetter.getWord(text), typesetter);
}

function joinCells(cells: readonly Cell[]): VerticalItem {
  return { cells, advance: cells.reduce((total, cell) => total + cell.advance, 0), width: measureLine(cells) };
}

const getWordConverter = memoizeByIdentity((typesetter: Typesetter) =>
  memoizeByIdentity((word: Word): VerticalItem => {
    const cellTexts = normalizeCharacters(word.text).match(CELL_PATTERN) ?? [];
    return joinCells(cellTexts.map((text) => createCell(text, typesetter)));
  }),
);

function splitCell(cell: Cell, typesetter: Typesetter): Cell[] {
  if (cell.run.rotation === 0) return [cell];
  const clusters = splitHorizontalWord({ ...cell, sequences: cell.run.sequences }, typesetter);
  return clusters.map((cluster) => createRotatedCell(cluster, typesetter));
}

/** Returns the length of `words` in one column, in ems. */
export function measureColumn(words: readonly Word[], typesetter: Typesetter): number {
  return measureLine(words.map(getWordConverter(typesetter)));
}

/** Columns run from right to left. `align` positions them as a block, and `verticalAlign` the text in each of them. */
export function layoutVertical(
  paragraphs: readonly Word[][],
  element: TextElement,
  typesetter: Typesetter,
): TextLayout {
  const { lines, fontSize, isOverflowing } = fitLines(
    paragraphs.map((words) => words.map(getWordConverter(typesetter))),
    { lineLength: element.h, blockLength: element.w },
    element,
    (word) => word.cells.flatMap((cell) => splitCell(cell, typesetter)).map((cell) => joinCells([cell])),
  );
  const columnPitch = element.lineHeight * fontSize;
  const blockWidth = lines.length * columnPitch;
  const right = blockWidth + (element.w - blockWidth) * ALIGNMENT_FACTORS[element.align];

  const runs: GlyphRun[] = [];
  lines.forEach((line, columnIndex) => {
    const centerX = right - (columnIndex + 0.5) * columnPitch;
    let y = (element.h - line.width * fontSize) * ALIGNMENT_FACTORS[element.verticalAlign];
    for (const { run, advance } of line.items.flatMap((item) => item.cells)) {
      runs.push({ ...run, x: centerX + run.x * fontSize, y: y + run.y * fontSize, fontSize: run.fontSize * fontSize });
      y += advance * fontSize;
    }
  });
  return { runs, isOverflowing };
}
