import type { TextElement } from '../document/elementSchema';
import { MILLIMETERS_PER_POINT } from '../geometry/units';
import { substituteTextTokens } from '../merge/tokens';
import type { DisplayItem, GlyphSequence } from '../render/displayList';
import type { LayoutContext } from '../render/elementRenderer';
import { measureColumn } from '../text/layoutVertical';
import type { Word } from '../text/shapeWord';
import { getTypesetter, shapeParagraphs } from '../text/typesetter';
import { measureLine } from '../text/wrapLines';

/** Lengths in millimetres, at the element's full font size and without wrapping. */
interface TextMetrics {
  fontSize: number;
  linePitch: number;
  paragraphCount: number;
  maxParagraphLength: number;
  maxWordLength: number;
  /** How far accents and descenders reach from the middle of the capitals. */
  glyphExtent: number;
}

function getMaximum<Item>(items: readonly Item[], measureItem: (item: Item) => number): number {
  return items.reduce((maximum, item) => Math.max(maximum, measureItem(item)), 0);
}

/** In ems. */
function measureGlyphExtent({ face, bounds }: GlyphSequence): number {
  return bounds ? Math.abs(bounds.y + bounds.h / 2 + face.capHeight / 2) + bounds.h / 2 : 0;
}

export function measureText(element: TextElement, { document, record, resources }: LayoutContext): TextMetrics {
  const fontSize = element.size * MILLIMETERS_PER_POINT;
  const typesetter = getTypesetter(element, document.cjkFont, resources.fonts);
  const paragraphs = shapeParagraphs(substituteTextTokens(element.content, record), typesetter);
  const allWords = paragraphs.flat();
  const measureWords = (words: readonly Word[]): number =>
    fontSize * (element.vertical ? measureColumn(words, typesetter) : measureLine(words));
  return {
    fontSize,
    linePitch: element.lineHeight * fontSize,
    paragraphCount: paragraphs.length,
    maxParagraphLength: getMaximum(paragraphs, measureWords),
    maxWordLength: getMaximum(allWords, (word) => measureWords([word])),
    glyphExtent: fontSize * getMaximum(allWords, (word) => getMaximum(word.sequences, measureGlyphExtent)),
  };
}

/** Returns the size in points to which `autoShrink` reduced the text of `item`, or null when it has its full size. */
export function findShrunkSize(element: TextElement, item: DisplayItem | undefined): number | null {
  const runs = item?.nodes.flatMap((node) => (node.kind === 'text' ? node.runs : [])) ?? [];
  const fontSize = runs.reduce((maxSize, run) => Math.max(maxSize, run.fontSize), 0);
  const isShrunk = element.autoShrink && fontSize > 0 && fontSize < element.size * MILLIMETERS_PER_POINT;
  // Without rounding, 6 pt converts to millimetres and back as 5.999… pt.
  return isShrunk ? Number((fontSize / MILLIMETERS_PER_POINT).toFixed(3)) : null;
}
