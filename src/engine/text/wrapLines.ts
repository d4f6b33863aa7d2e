import type { TextElement } from '../document/elementSchema';
import { FIT_TOLERANCE, shrinkToFit } from './shrinkToFit';

/** A word, or one cluster of a split word, measured along the line in ems. */
export interface InlineItem {
  advance: number;
  /** What the item occupies at the end of a line; 0 for spaces. */
  width: number;
}

export interface Line<Item> {
  items: Item[];
  /** Ems, without trailing spaces and trailing letter spacing. */
  width: number;
}

export interface WrappedText<Item> {
  lines: Line<Item>[];
  /** Millimetres. */
  fontSize: number;
  hasSplitWord: boolean;
  isOverflowing: boolean;
}

/** Millimetres. For vertical text, `lineLength` is the box's height and `blockLength` its width. */
interface TextFrame {
  lineLength: number;
  blockLength: number;
}

/** Wraps greedily. A word longer than a whole line starts a new line and is divided by `splitWord`. */
export function wrapLines<Item extends InlineItem>(
  paragraphs: readonly (readonly Item[])[],
  frame: TextFrame,
  { fontSize, lineHeight }: { fontSize: number; lineHeight: number },
  splitWord: (word: Item) => readonly Item[],
): WrappedText<Item> {
  const maxWidth = (frame.lineLength + FIT_TOLERANCE) / fontSize;
  const lines: Line<Item>[] = [];
  let line: Line<Item>;
  let lineAdvance = 0;
  let hasSplitWord = false;

  function startLine(): void {
    line = { items: [], width: 0 };
    lineAdvance = 0;
    lines.push(line);
  }

  /** A line that holds only leading spaces is dropped, not left blank. */
  function breakLine(): void {
    if (line.width === 0) lines.pop();
    startLine();
  }

  function addItem(item: Item): void {
    if (item.width > 0) {
      if (lineAdvance + item.width > maxWidth) breakLine();
      line.width = lineAdvance + item.width;
    }
    line.items.push(item);
    lineAdvance += item.advance;
  }

  for (const words of paragraphs) {
    startLine();
    for (const word of words) {
      if (word.width <= maxWidth) {
        addItem(word);
      } else {
        hasSplitWord = true;
        breakLine();
        splitWord(word).forEach(addItem);
      }
    }
  }

  const isOverflowing =
    lines.length * lineHeight * fontSize > frame.blockLength + FIT_TOLERANCE ||
    lines.some(({ width }) => width > maxWidth);
  return { lines, fontSize, hasSplitWord, isOverflowing };
}

/** Wraps the text of `element`. With `autoShrink`, a word is split only at the smallest size. */
export function fitLines<Item extends InlineItem>(
  paragraphs: readonly (readonly Item[])[],
  frame: TextFrame,
  element: TextElement,
  splitWord: (word: Item) => readonly Item[],
): WrappedText<Item> {
  return shrinkToFit(
    element,
    (fontSize) => wrapLines(paragraphs, frame, { fontSize, lineHeight: element.lineHeight }, splitWord),
    (text) => !text.isOverflowing && !text.hasSplitWord,
  );
}

/** Returns the width of `items` on one line, in ems. */
export function measureLine(items: readonly InlineItem[]): number {
  let advance = 0;
  let width = 0;
  for (const item of items) {
    if (item.width > 0) width = advance + item.width;
    advance += item.advance;
  }
  return width;
}
