import type { ComparedValue } from '../barcode/compareScan';

interface ValueSegment {
  text: string;
  isDifferent: boolean;
}

/** The characters kept at each end of a long run that both values share. */
const CONTEXT_LENGTH = 32;
const CONTROL_PICTURES_START = 0x2400;
const FIRST_PRINTABLE_CODE = 0x20;

function revealControlCharacter(character: string): string {
  const code = character.charCodeAt(0);
  return code < FIRST_PRINTABLE_CODE ? String.fromCharCode(CONTROL_PICTURES_START + code) : character;
}

function elideMiddle(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= 3 * CONTEXT_LENGTH) return text;
  return [...characters.slice(0, CONTEXT_LENGTH), ' … ', ...characters.slice(-CONTEXT_LENGTH)].join('');
}

/** Returns one segment for each character, with a visible symbol in place of a control character. */
export function splitIntoCharacters({ text, differingIndexes }: ComparedValue): ValueSegment[] {
  const differingIndexSet = new Set(differingIndexes);
  return Array.from(text, (character, index) => ({
    text: revealControlCharacter(character),
    isDifferent: differingIndexSet.has(index),
  }));
}

/** Returns alternating equal and differing runs. A long equal run is shortened, so that the difference is in view. */
export function splitIntoRuns(value: ComparedValue): ValueSegment[] {
  const runs: ValueSegment[] = [];
  for (const character of splitIntoCharacters(value)) {
    const lastRun = runs[runs.length - 1];
    if (lastRun?.isDifferent === character.isDifferent) lastRun.text += character.text;
    else runs.push(character);
  }
  return runs.map((run) => (run.isDifferent ? run : { ...run, text: elideMiddle(run.text) }));
}
