import { parseGs1Payload } from '../barcode/gs1Syntax';
import type { CodeElement } from '../barcode/symbologies';
import { changeElement } from '../document/elementEdits';
import type { BarcodeElement, LabelElement, SymbologyId, TextElement } from '../document/elementSchema';
import type { LabelDocument } from '../document/schema';
import { changeSymbology } from '../editing/codeEdits';
import type { TextRange } from '../editing/insertToken';
import { createNewBarcode, createNewQr } from '../insertion/newCodes';
import { completeElement, type InsertionTarget } from '../insertion/newElement';
import { createNewText } from '../insertion/newText';
import type { LayoutContext } from '../render/elementRenderer';
import { chooseSymbology } from './chooseSymbology';
import { getColumnValues } from './records';
import { formatToken } from './tokens';

export type FieldElement = TextElement | CodeElement;

/** A part of an element's content or payload that a field can replace or follow. */
export interface FieldSlot extends TextRange {
  element: FieldElement;
  /** `whole` is all of the content or payload, and `ai` is the value of one GS1 application identifier. */
  kind: 'whole' | 'line' | 'ai';
  /** What the slot holds now. The text of an `ai` slot starts with its AI. */
  text: string;
}

export const SLOT_OPERATIONS = ['replace', 'append'] as const;
export type SlotOperation = (typeof SLOT_OPERATIONS)[number];

type RecordContext = Pick<LayoutContext, 'document' | 'record'>;

function createWholeSlot(element: FieldElement): FieldSlot {
  const text = element.type === 'text' ? element.content : element.payload;
  return { element, kind: 'whole', text, start: 0, end: text.length };
}

function listLineSlots(element: TextElement): FieldSlot[] {
  const lines = Array.from(element.content.matchAll(/.+/g));
  if (lines.length < 2) return [];
  return lines.map(({ 0: text, index }) => ({ element, kind: 'line', text, start: index, end: index + text.length }));
}

function listElementSlots(element: LabelElement): FieldSlot[] {
  if (element.type === 'text') return [createWholeSlot(element), ...listLineSlots(element)];
  if (element.type === 'qr') return [createWholeSlot(element)];
  if (element.type !== 'barcode') return [];

  // AIs are parsed before tokens are substituted, so a field cannot replace them.
  const syntax = element.symbology === 'gs1-128' ? parseGs1Payload(element.payload) : null;
  if (syntax?.status !== 'ok') return [createWholeSlot(element)];
  return syntax.segments.map(({ ai, source, sourceIndex }) => ({
    element,
    kind: 'ai',
    text: `(${ai})${source}`,
    start: sourceIndex,
    end: sourceIndex + source.length,
  }));
}

function isEditable(element: LabelElement): boolean {
  return !element.hidden && !element.locked;
}

/** Returns the texts that spell out the value in a code's slot, as an SSCC label's number does. */
export function findCaptions({ element, start, end }: FieldSlot, elements: readonly LabelElement[]): TextElement[] {
  if (element.type === 'text' || start === end) return [];
  const value = element.payload.slice(start, end);
  return elements.filter((other) => other.type === 'text').filter((text) => isEditable(text) && text.content === value);
}

/** Lists the slots of the visible, unlocked elements, largest element first. A caption belongs to its code's slot. */
export function listFieldSlots(elements: readonly LabelElement[]): FieldSlot[] {
  const slots = elements
    .filter(isEditable)
    .sort((first, second) => second.w * second.h - first.w * first.h)
    .flatMap(listElementSlots);
  const captions = new Set<FieldElement>(slots.flatMap((slot) => findCaptions(slot, elements)));
  return slots.filter((slot) => !captions.has(slot.element));
}

function chooseFieldSymbology(
  element: BarcodeElement,
  field: string,
  { document, record }: RecordContext,
): SymbologyId {
  return chooseSymbology(
    element.symbology,
    getColumnValues(document.dataSource, field) ?? [record.getValue(field) ?? ''],
  );
}

/** Returns the slot's element with the token of `field` in it. The box stays, so that the design keeps its layout. */
export function insertFieldInSlot(
  slot: FieldSlot,
  field: string,
  operation: SlotOperation,
  context: RecordContext,
): FieldElement {
  const { element, start, end } = slot;
  const source = createWholeSlot(element).text;
  const needsSpace = operation === 'append' && element.type === 'text' && /\S$/.test(slot.text);
  const textBefore = source.slice(0, operation === 'append' ? end : start) + (needsSpace ? ' ' : '');
  const text = textBefore + formatToken(field) + source.slice(end);

  if (element.type === 'text') return { ...element, content: text };
  if (element.type === 'qr') return { ...element, payload: text };
  const symbology = text === formatToken(field) ? chooseFieldSymbology(element, field, context) : element.symbology;
  return { ...element, payload: text, symbology, shortValueFix: null };
}

/** Puts `field` in the slot and in its captions, so that a code and its printed number cannot disagree. */
export function placeField(
  slot: FieldSlot,
  field: string,
  operation: SlotOperation,
  context: RecordContext,
): LabelDocument {
  return findCaptions(slot, context.document.elements).reduce(
    (document, caption) =>
      changeElement(document, caption, {
        content: (operation === 'append' ? caption.content : '') + formatToken(field),
      }),
    changeElement(context.document, slot.element, insertFieldInSlot(slot, field, operation, context)),
  );
}

/** Returns a new element that shows only `field`, in free space on the label. */
export function createFieldElement(
  type: FieldElement['type'],
  field: string,
  id: string,
  target: InsertionTarget & LayoutContext,
): LabelElement {
  const token = formatToken(field);
  if (type === 'text') return completeElement(createNewText(target, token), id);

  const code = {
    ...completeElement(type === 'qr' ? createNewQr(target) : createNewBarcode(target), id),
    payload: token,
  };
  if (code.type !== 'barcode') return code;
  return changeSymbology(code, chooseFieldSymbology(code, field, target), { ...target, options: {} });
}
