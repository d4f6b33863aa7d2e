import { memoizeByIdentity, memoizeByValue } from '../boundedCache';
import type { LabelElement } from '../document/elementSchema';
import type { MergeRecord } from './records';

/** `text` is the part's source text, so the parts of a string concatenate to that string. */
type TokenPart = { kind: 'literal'; text: string } | { kind: 'token'; text: string; field: string };

const MAX_CACHED_TEXT_COUNT = 2000;
const TOKEN_PATTERN = /(\{\{ *[^{}\s][^{}\n]*\}\})/;

export const parseTokens = memoizeByValue(MAX_CACHED_TEXT_COUNT, (source: string): readonly TokenPart[] =>
  source
    .split(TOKEN_PATTERN)
    // `split` puts the captured tokens at the odd indexes.
    .map((text, index): TokenPart =>
      index % 2 === 1 ? { kind: 'token', text, field: text.slice(2, -2).trim() } : { kind: 'literal', text },
    )
    .filter((part) => part.text !== ''),
);

export function formatToken(field: string): string {
  return `{{${field}}}`;
}

/** Returns the distinct fields of the tokens in `text`, in order of first use. */
export const getTokenNames = memoizeByValue(MAX_CACHED_TEXT_COUNT, (text: string): readonly string[] => [
  ...new Set(parseTokens(text).flatMap((part) => (part.kind === 'token' ? [part.field] : []))),
]);

/** Replaces each token with its value, or with nothing when it is unknown. Values are not scanned for tokens. */
export function substituteTokens(text: string, record: MergeRecord): string {
  let result = '';
  for (const part of parseTokens(text)) {
    result += part.kind === 'token' ? (record.getValue(part.field) ?? '') : part.text;
  }
  return result;
}

const splitLines = memoizeByValue(MAX_CACHED_TEXT_COUNT, (text: string) => text.split('\n'));

/** Like `substituteTokens`, but removes each line that holds only empty tokens. A typed blank line stays. */
export function substituteTextTokens(text: string, record: MergeRecord): string {
  if (getTokenNames(text).length === 0) return text;

  const lines: string[] = [];
  for (const sourceLine of splitLines(text)) {
    const line = substituteTokens(sourceLine, record);
    if (line.trim() !== '' || getTokenNames(sourceLine).length === 0) lines.push(line);
  }
  return lines.join('\n');
}

/** Returns the texts of `element` in which tokens are substituted. */
export function getMergeableTexts(element: LabelElement): string[] {
  switch (element.type) {
    case 'text':
      return [element.content];
    case 'barcode':
    case 'qr':
      return [element.payload];
    case 'table':
      return element.rows.flat();
    case 'shape':
    case 'image':
      return [];
  }
}

/** Returns the distinct fields of the element's tokens. The fields of its rules are not included. */
export const getElementFields = memoizeByIdentity((element: LabelElement): readonly string[] => [
  ...new Set(getMergeableTexts(element).flatMap(getTokenNames)),
]);

/** Returns the distinct fields that the tokens and rules of `elements` read. */
export function getUsedFields(elements: readonly LabelElement[]): string[] {
  const ruleFields = elements.flatMap((element) => element.rules.map((rule) => rule.field));
  return [...new Set([...elements.flatMap(getElementFields), ...ruleFields])];
}
