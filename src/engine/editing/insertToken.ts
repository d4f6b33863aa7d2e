import { formatToken, parseTokens } from '../merge/tokens';

/** UTF-16 indexes. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

function expandToWholeTokens(text: string, { start, end }: TextRange): TextRange {
  const range = { start, end };
  let partStart = 0;
  for (const part of parseTokens(text)) {
    const partEnd = partStart + part.text.length;
    if (part.kind === 'token' && partStart < start && start < partEnd) range.start = partStart;
    if (part.kind === 'token' && partStart < end && end < partEnd) range.end = partEnd;
    partStart = partEnd;
  }
  return range;
}

/** Replaces `range` with the token of `field`. A token that `range` would split is replaced too. */
export function insertToken(text: string, range: TextRange, field: string): { text: string; cursorIndex: number } {
  const { start, end } = expandToWholeTokens(text, range);
  const textBeforeCursor = text.slice(0, start) + formatToken(field);
  return { text: textBeforeCursor + text.slice(end), cursorIndex: textBeforeCursor.length };
}
