import { distance } from 'fastest-levenshtein';

const MAX_SUGGESTION_COUNT = 3;
/** Allows two edits, which is one transposition, in a name of four characters. */
const MAX_DISTANCE_RATIO = 0.5;
const MAX_DISTANCE = 2;
const MIN_SUBSTRING_LENGTH = 3;
/** Words for a quantity in the app's six languages. */
const QUANTITY_HEADER_PATTERN = /qty|quantit|copies|\bcount\b|menge|anzahl|stückzahl|qté|[数數]量|[枚個部]数/i;

/** Removes differences of case, width, accents and word separators. */
function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s_.-]/g, '');
}

function isNearMatch(name: string, otherName: string): boolean {
  const [shorterName, longerName] = name.length <= otherName.length ? [name, otherName] : [otherName, name];
  if (shorterName.length >= MIN_SUBSTRING_LENGTH && longerName.includes(shorterName)) return true;
  return distance(name, otherName) <= Math.min(MAX_DISTANCE, shorterName.length * MAX_DISTANCE_RATIO);
}

/** Returns the headers that the unknown token `field` may have meant, nearest first. */
export function suggestHeaders(field: string, headers: readonly string[]): string[] {
  const fieldName = normalizeName(field);
  return headers
    .map((header) => ({ header, name: normalizeName(header) }))
    .filter(({ name }) => isNearMatch(name, fieldName))
    .sort((a, b) => distance(a.name, fieldName) - distance(b.name, fieldName))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ header }) => header);
}

export function suggestQuantityHeaders(headers: readonly string[]): string[] {
  return headers.filter((header) => QUANTITY_HEADER_PATTERN.test(header)).slice(0, MAX_SUGGESTION_COUNT);
}
