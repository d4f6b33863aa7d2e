import { memoizeByIdentity } from '../engine/boundedCache';

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/,/g, '.')
    .replace(/(\d)\s*[x×]\s*(?=\d)/gi, '$1 ')
    .toLowerCase();
}

function createQueryMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Whether `text` holds every word of `query`, ignoring case, accents, character width and the decimal separator. */
export function doesTextMatchQuery(text: string, query: string): boolean {
  return createQueryMatcher(query)(normalizeSearchText(text));
}

const normalizeRow = memoizeByIdentity((row: readonly string[]) => normalizeSearchText(row.join('\n')));

/** Returns the indexes of the rows whose cells together match `query`. Each row is normalised only once. */
export function findMatchingRows(rows: readonly (readonly string[])[], query: string): number[] {
  const rowIndexes = rows.map((_, rowIndex) => rowIndex);
  if (query.trim() === '') return rowIndexes;
  const isMatch = createQueryMatcher(query);
  return rowIndexes.filter((rowIndex) => isMatch(normalizeRow(rows[rowIndex])));
}
