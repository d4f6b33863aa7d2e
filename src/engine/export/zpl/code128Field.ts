import { GROUP_SEPARATOR } from '../../barcode/symbologies';
import type { LinearBarcodeNode } from '../../render/displayList';

type Subset = 'A' | 'B' | 'C';

interface Code128Field {
  /** The mode parameter of `^BC`: with `N` the data selects the subsets, and with `A` the printer does. */
  mode: 'N' | 'A';
  data: string;
}

const WIDTHS_PER_CHARACTER = 6;
/** The check character and the stop pattern. */
const TRAILING_WIDTH_COUNT = 13;
const FNC1_PATTERN = '411131';
/** The patterns that start a symbol, and those that leave subset B or C, with the subset that each selects. */
const SUBSET_CHANGES: Record<'start' | 'B' | 'C', Partial<Record<string, Subset>>> = {
  start: { 211412: 'A', 211214: 'B', 211232: 'C' },
  B: { 311141: 'A', 411311: 'A', 113141: 'C' },
  C: { 311141: 'A', 114131: 'B' },
};

const START_IN_SUBSET_C = '>;';
const CHANGE_TO_SUBSET_B = '>6';
const FNC1 = '>8';

/** Reads from the bars the subset of each encoded character, as in `BBCCCC`. Returns null when subset A is used. */
function readSubsets(widths: readonly number[]): string | null {
  let subset: keyof typeof SUBSET_CHANGES = 'start';
  let subsets = '';
  for (let index = 0; index < widths.length - TRAILING_WIDTH_COUNT; index += WIDTHS_PER_CHARACTER) {
    const pattern = widths.slice(index, index + WIDTHS_PER_CHARACTER).join('');
    const nextSubset: Subset | undefined = SUBSET_CHANGES[subset][pattern];
    if (nextSubset === 'A') return null;
    if (nextSubset) subset = nextSubset;
    else subsets += subset === 'C' && pattern !== FNC1_PATTERN ? 'CC' : subset;
  }
  return subsets;
}

/** In automatic mode, the printer uses subset C for every run of four or more digits. */
function predictAutomaticSubsets(data: string): string {
  return data.replace(/\d{4,}|./g, (run) => (run.length === 1 ? 'B' : 'C'.repeat(run.length)));
}

/**
 * One payload has many valid encodings of different widths. Returns a field from which the printer draws the very bars
 * of `node`, or null when there is none that ZPL interpreters agree on.
 */
export function createCode128Field(node: LinearBarcodeNode): Code128Field | null {
  const subsets = readSubsets(node.widths);
  // `>` starts an invocation code, even when it is written as a hexadecimal escape.
  if (subsets === null || node.data.includes('>')) return null;

  const characters = node.symbology === 'gs1-128' ? GROUP_SEPARATOR + node.data : node.data;
  // Some interpreters misread a change to subset C, and drop a lone character in subset B.
  if (/^C*(BB+)?$/.test(subsets)) {
    const numericPart = characters.slice(0, subsets.lastIndexOf('C') + 1);
    const textPart = characters.slice(numericPart.length);
    const parts = [numericPart && START_IN_SUBSET_C + numericPart, textPart].filter((part) => part !== '');
    return { mode: 'N', data: parts.join(CHANGE_TO_SUBSET_B).split(GROUP_SEPARATOR).join(FNC1) };
  }
  const isAutomatic = node.symbology === 'code128' && subsets === predictAutomaticSubsets(characters);
  return isAutomatic ? { mode: 'A', data: characters } : null;
}
