import { memoizeByValue } from '../boundedCache';
import { parseTokens } from '../merge/tokens';
import { GROUP_SEPARATOR } from './symbologies';

/** An application identifier and the payload text that follows it, which may hold tokens. */
export interface Gs1Segment {
  ai: string;
  source: string;
  /** Index of `source` in the payload. */
  sourceIndex: number;
}

export interface Gs1Field extends Gs1Segment {
  /** `source` with its tokens substituted. */
  value: string;
}

type Gs1Syntax = { status: 'ok'; segments: Gs1Segment[] } | { status: 'invalid'; characterIndex: number };

const MAX_CACHED_PAYLOAD_COUNT = 100;

/** Values whose AI starts with these two digits have a predefined length, and no separator follows them. */
const PREDEFINED_LENGTHS = [
  { prefixes: ['00'], valueLength: 18 },
  { prefixes: ['01', '02', '03'], valueLength: 14 },
  { prefixes: ['04'], valueLength: 16 },
  { prefixes: ['11', '12', '13', '14', '15', '16', '17', '18', '19'], valueLength: 6 },
  { prefixes: ['20'], valueLength: 2 },
  { prefixes: ['31', '32', '33', '34', '35', '36'], valueLength: 6 },
  { prefixes: ['41'], valueLength: 13 },
];

export function getPredefinedLength(ai: string): number | undefined {
  const prefix = ai.slice(0, 2);
  return PREDEFINED_LENGTHS.find(({ prefixes }) => prefixes.includes(prefix))?.valueLength;
}

/** Splits `(01)…(10)…` at its AIs. Parentheses in a token's name, and so in its value, never start an AI. */
export const parseGs1Payload = memoizeByValue(MAX_CACHED_PAYLOAD_COUNT, (payload: string): Gs1Syntax => {
  const maskedPayload = parseTokens(payload)
    .map(({ kind, text }) => (kind === 'token' ? ' '.repeat(text.length) : text))
    .join('');
  const segments: Gs1Segment[] = [];
  let index = 0;
  while (index < payload.length) {
    const match = /^\((\d{2,4})\)([^()]*)/.exec(maskedPayload.slice(index));
    if (!match) return { status: 'invalid', characterIndex: index };
    index += match[0].length;
    const sourceIndex = index - match[2].length;
    segments.push({ ai: match[1], source: payload.slice(sourceIndex, index), sourceIndex });
  }
  return { status: 'ok', segments };
});

export function formatGs1Text(fields: readonly Gs1Field[]): string {
  return fields.map(({ ai, value }) => `(${ai})${value}`).join('');
}

export function formatGs1Data(fields: readonly Gs1Field[]): string {
  return fields
    .map(({ ai, value }, index) => {
      const needsSeparator = index < fields.length - 1 && getPredefinedLength(ai) === undefined;
      return ai + value + (needsSeparator ? GROUP_SEPARATOR : '');
    })
    .join('');
}
