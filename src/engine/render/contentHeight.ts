import type { TableElement, TextElement } from '../document/elementSchema';
import { MILLIMETERS_PER_POINT } from '../geometry/units';
import { substituteTextTokens } from '../merge/tokens';
import { splitHorizontalWord, type HorizontalItem } from '../text/layoutHorizontal';
import { measureColumn } from '../text/layoutVertical';
import { getTypesetter, shapeParagraphs } from '../text/typesetter';
import { wrapLines } from '../text/wrapLines';
import type { LayoutContext } from './elementRenderer';
import { layoutTable } from './layoutTable';

function measureTextHeight(element: TextElement, { document, record, resources }: LayoutContext): number {
  const { lineHeight } = element;
  const fontSize = element.size * MILLIMETERS_PER_POINT;
  const typesetter = getTypesetter(element, document.cjkFont, resources.fonts);
  const paragraphs = shapeParagraphs(substituteTextTokens(element.content, record), typesetter);
  if (element.vertical) {
    return paragraphs.reduce((length, words) => Math.max(length, measureColumn(words, typesetter)), 1) * fontSize;
  }
  const frame = { lineLength: element.arcRadius ? Infinity : element.w, blockLength: Infinity };
  const { lines } = wrapLines<HorizontalItem>(paragraphs, frame, { fontSize, lineHeight }, (word) =>
    splitHorizontalWord(word, typesetter),
  );
  return lines.length * lineHeight * fontSize;
}

/**
 * Returns the box height, in millimetres, that the content needs at its full font size and the element's width. For
 * vertical text, that is the height at which no column wraps.
 */
export function measureContentHeight(element: TextElement | TableElement, context: LayoutContext): number {
  return element.type === 'text' ? measureTextHeight(element, context) : layoutTable(element, context).h;
}
