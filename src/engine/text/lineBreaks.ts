import { LineBreaker } from 'linebreak';
import { memoizeByValue } from '../boundedCache';

/** The break opportunities of a chunk: a run of characters other than the space, with the spaces after it. */
interface ChunkBreaks {
  words: readonly string[];
  canBreakBefore: boolean;
  canBreakAfter: boolean;
}

const MAX_CACHED_CHUNK_COUNT = 5000;
/** Prices and serials miss the cache on every record, and have no break opportunity of their own. */
const UNBREAKABLE_CHUNK_PATTERN = /^[$£€]?\w(?:[\w.,]|-\d)* *$/;
/** A paragraph of such chunks breaks at its spaces and nowhere else. The bounds keep the backtracking stack small. */
const PLAIN_PARAGRAPH_PATTERN = /^[$£€]?\w[\w.,]*(?: [$£€]?\w[\w.,]*){0,200}$/;
/** After a closing bracket, UAX #14 applies kinsoku across a space too. */
const LEADING_CONTEXT = ') ';

const findChunkBreaks = memoizeByValue(MAX_CACHED_CHUNK_COUNT, (chunk: string): ChunkBreaks => {
  if (UNBREAKABLE_CHUNK_PATTERN.test(chunk)) return { words: [chunk], canBreakBefore: true, canBreakAfter: true };

  // The context on each side reveals the rules that reach across a space, as in the French `« mot »` and `Prix :`.
  const breaker = new LineBreaker(LEADING_CONTEXT + chunk + (chunk.endsWith(' ') ? 'a' : ''));
  const offsets: number[] = [];
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    offsets.push(next.position - LEADING_CONTEXT.length);
  }
  const startOffsets = [0, ...offsets.filter((offset) => offset > 0 && offset < chunk.length)];
  return {
    words: startOffsets.map((offset, index) => chunk.slice(offset, startOffsets[index + 1])),
    canBreakBefore: offsets[0] === 0,
    canBreakAfter: offsets.includes(chunk.length),
  };
});

function findChunkEnd(paragraph: string, startIndex: number): number {
  let index = paragraph.indexOf(' ', startIndex);
  if (index === -1) return paragraph.length;
  while (paragraph[index] === ' ') index++;
  return index;
}

/**
 * Splits `paragraph` at its UAX #14 break opportunities, which include kinsoku. The algorithm runs per chunk, because
 * the paragraphs of a run differ while their chunks repeat.
 */
export function splitWords(paragraph: string): string[] {
  if (PLAIN_PARAGRAPH_PATTERN.test(paragraph)) return paragraph.replaceAll(' ', ' \n').split('\n');

  const words: string[] = [];
  let canBreak = true;
  for (let startIndex = 0; startIndex < paragraph.length;) {
    const endIndex = findChunkEnd(paragraph, startIndex);
    const chunk = findChunkBreaks(paragraph.slice(startIndex, endIndex));
    if (startIndex === 0 || (canBreak && chunk.canBreakBefore)) words.push(chunk.words[0]);
    else words[words.length - 1] += chunk.words[0];
    for (let index = 1; index < chunk.words.length; index++) words.push(chunk.words[index]);
    canBreak = chunk.canBreakAfter;
    startIndex = endIndex;
  }
  return words;
}
