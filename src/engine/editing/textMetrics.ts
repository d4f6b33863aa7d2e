import type { TextElement } from '../document/elementSchema';
import { MILLIMETERS_PER_POINT } from '../geometry/units';
import { substituteTextTokens } from '../merge/tokens';
import type { DisplayItem } from '../render/displayList';
import type { LayoutContext } from '../render/elementRenderer';
import { measureColumn } from '../text/layoutVertical';
import type { Word } from '../text/shapeWord';
import { getTypesetter, shapeParagraphs } from '../text/typesetter';
import { measureLine } from '../text/wrapLines';

/** Lengths in millimetres, at the element's full font size and without wrapping. */
export interface TextMetrics {
  fontSize: number;
  linePitch: number;
  paragraphCount: number;
  maxParagraphLength: number;
  maxWordLength: number;
}

export function measureText(element: TextElement, { document, record, resources }: LayoutContext): TextMetrics {
  const fontSize = element.size * MILLIMETERS_PER_POINT;
  const typesetter = getTypesetter(element, document.cjkFont, resources.fonts);
  const paragraphs = shapeParagraphs(substituteTextTokens(element.content, record), typesetter);
  const measureWords = (words: readonly Word[]): number =>
    fontSize * (element.vertical ? measureColumn(words, typesetter) : measureLine(words));
  return {
    fontSize,
    linePitch: element.lineHeight * fontSize,
    paragraphCount: paragraphs.length,
    maxParagraphLength: paragraphs.reduce((length, words) => Math.max(length, measureWords(words)), 0),
    maxWordLength: paragraphs.flat().reduce((length, word) => Math.max(length, measureWords([word])), 0),
  };
}

/** Returns the size in points to which `autoShrink` reduced the text of `item`, or null when it has its full size. */
export function findShrunkSize(element: TextElement, item: DisplayItem | undefined): number | null {
  const runs = item?.nodes.flatMap((node) => (node.kind === 'text' ? node.runs : [])) ?? [];
  const fontSize = runs.reduce((maxSize, run) => Math.max(maxSize, run.fontSize), 0);
  const isShrunk = element.autoShrink && fontSize > 0 && fontSize < element.size * MILLIMETERS_PER_POINT;
  return isShrunk ? fontSize / MILLIMETERS_PER_POINT : null;
}
