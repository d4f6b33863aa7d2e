import type { TextElement } from '../document/elementSchema';
import type { Box } from '../geometry/box';
import type { GlyphRun, GlyphSequence } from '../render/displayList';
import { splitClusters } from './shapeWord';
import { ALIGNMENT_FACTORS, type TextLayout } from './textLayout';
import type { Typesetter } from './typesetter';
import { fitLines, type InlineItem, type WrappedText } from './wrapLines';

export interface HorizontalItem extends InlineItem {
  sequences: readonly GlyphSequence[];
}

/** Returns one item for each cluster of `word`. */
export function splitHorizontalWord(word: HorizontalItem, { letterSpacing }: Typesetter): HorizontalItem[] {
  return word.sequences.flatMap(splitClusters).map((cluster) => ({
    sequences: [cluster],
    advance: cluster.advance,
    width: cluster.bounds ? cluster.advance - letterSpacing : 0,
  }));
}

/** Aligns the lines in `box`. Capitals are centred in each line, so `middle` looks centred in every font. */
export function positionLines(
  { lines, fontSize }: WrappedText<HorizontalItem>,
  box: Box,
  { align, verticalAlign, lineHeight }: Pick<TextElement, 'align' | 'verticalAlign' | 'lineHeight'>,
  typesetter: Typesetter,
): GlyphRun[] {
  const linePitch = lineHeight * fontSize;
  const top = box.y + (box.h - lines.length * linePitch) * ALIGNMENT_FACTORS[verticalAlign];
  const firstBaseline = top + (linePitch + typesetter.faces[0].capHeight * fontSize) / 2;
  const runs: GlyphRun[] = [];
  lines.forEach((line, lineIndex) => {
    if (line.width === 0) return;
    const sequences: GlyphSequence[] = [];
    for (const item of line.items) for (const sequence of item.sequences) sequences.push(sequence);
    const x = box.x + (box.w - line.width * fontSize) * ALIGNMENT_FACTORS[align];
    runs.push({ x, y: firstBaseline + lineIndex * linePitch, rotation: 0, fontSize, sequences });
  });
  return runs;
}

export function layoutHorizontal(
  paragraphs: readonly HorizontalItem[][],
  element: TextElement,
  typesetter: Typesetter,
): TextLayout {
  const { w, h } = element;
  const text = fitLines(paragraphs, { lineLength: w, blockLength: h }, element, (word) =>
    splitHorizontalWord(word, typesetter),
  );
  return { runs: positionLines(text, { x: 0, y: 0, w, h }, element, typesetter), isOverflowing: text.isOverflowing };
}
