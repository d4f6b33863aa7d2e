import { getArcRadius } from '../canvas/scene';
import type { TextElement } from '../document/elementSchema';
import type { Die } from '../document/schema';
import { measureContentHeight } from '../render/contentHeight';
import type { LayoutContext } from '../render/elementRenderer';
import { FIT_TOLERANCE } from '../text/shrinkToFit';
import { ALIGNMENT_FACTORS } from '../text/textLayout';
import { growArcBox } from './arcEdits';
import { CENTER_ANCHOR, resizeWithinDie } from './placement';
import { measureText } from './textMetrics';

type Side = 'w' | 'h';

// A line starts at the left and the first line is at the top; a column starts at the top and the first is at the right.
const COLUMN_ALIGNMENTS = {
  left: 'top',
  center: 'middle',
  right: 'bottom',
  top: 'right',
  middle: 'center',
  bottom: 'left',
} as const;
const LINE_ALIGNMENTS = {
  top: 'left',
  middle: 'center',
  bottom: 'right',
  right: 'top',
  center: 'middle',
  left: 'bottom',
} as const;

/** `lineSide` is the side along which a line runs, and `blockSide` the one along which lines are stacked. */
function getTextSides({ vertical }: TextElement): { lineSide: Side; blockSide: Side } {
  return vertical ? { lineSide: 'h', blockSide: 'w' } : { lineSide: 'w', blockSide: 'h' };
}

function growSide(element: TextElement, side: Side, length: number, die: Die): TextElement {
  if (length <= element[side] + FIT_TOLERANCE) return element;
  const anchor = { x: ALIGNMENT_FACTORS[element.align], y: ALIGNMENT_FACTORS[element.verticalAlign] };
  return resizeWithinDie(element, { w: element.w, h: element.h, [side]: length }, anchor, die);
}

/** Whether a paragraph is longer than a line, in a box that has room for another line. */
function doesTextWrap(element: TextElement, context: LayoutContext): boolean {
  const { lineSide, blockSide } = getTextSides(element);
  const { linePitch, paragraphCount, maxParagraphLength } = measureText(element, context);
  return (
    maxParagraphLength > element[lineSide] + FIT_TOLERANCE &&
    (paragraphCount + 1) * linePitch <= element[blockSide] + FIT_TOLERANCE
  );
}

/** Text that `isWrapped` keeps its line length. Other text gets longer lines first, and wraps only at the safe line. */
function growBox(element: TextElement, isWrapped: boolean, context: LayoutContext): TextElement {
  if (getArcRadius(element) !== 0) return growArcBox(element, context);

  const { die } = context.document;
  const { lineSide, blockSide } = getTextSides(element);
  const { linePitch, paragraphCount, maxParagraphLength, maxWordLength } = measureText(element, context);
  // On a round die, a box whose lines already reach the safe line could not grow across them.
  const stacked = growSide(element, blockSide, paragraphCount * linePitch, die);
  const lengthened = growSide(stacked, lineSide, isWrapped ? maxWordLength : maxParagraphLength, die);
  const blockLength = element.vertical
    ? (paragraphCount + Math.floor(maxParagraphLength / (lengthened.h + FIT_TOLERANCE))) * linePitch
    : measureContentHeight({ ...lengthened, w: Math.max(lengthened.w, maxWordLength) }, context);
  return growSide(lengthened, blockSide, blockLength, die);
}

/** Grows the box until the text fits at its full size, as far as the label allows. */
export function enlargeTextBox(element: TextElement, context: LayoutContext): TextElement {
  return growBox(element, doesTextWrap(element, context), context);
}

/**
 * Applies `changes`, and grows the box for larger type, wider spacing or an added line. A line that only gets longer
 * leaves the box alone, so that a longer name does not cover the rest of a design.
 */
export function changeText(element: TextElement, changes: Partial<TextElement>, context: LayoutContext): TextElement {
  const changed = { ...element, ...changes };
  const requiresLargerBox =
    changed.size > element.size ||
    changed.lineHeight > element.lineHeight ||
    changed.letterSpacing > element.letterSpacing ||
    changed.arcRadius !== element.arcRadius ||
    changed.content.split('\n').length > element.content.split('\n').length;
  return requiresLargerBox ? growBox(changed, doesTextWrap(element, context), context) : changed;
}

/** Switches between lines and columns. The box's sides and the alignments turn with the text. */
export function toggleVerticalText(element: TextElement, context: LayoutContext): TextElement {
  const vertical = !element.vertical;
  const alignments = vertical ? COLUMN_ALIGNMENTS : LINE_ALIGNMENTS;
  const transposed: TextElement = {
    ...resizeWithinDie(element, { w: element.h, h: element.w }, CENTER_ANCHOR, context.document.die),
    vertical,
    arcRadius: null,
    align: alignments[element.verticalAlign],
    verticalAlign: alignments[element.align],
  };
  return enlargeTextBox(transposed, context);
}
