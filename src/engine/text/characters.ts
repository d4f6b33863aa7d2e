/** Width of each space in ems, or null for that of the font's word space. Few fonts have glyphs for all of them. */
export const SPACE_WIDTHS: ReadonlyMap<string, number | null> = new Map([
  [' ', null],
  ['\u00a0', null],
  ['\u1680', null],
  ['\u2000', 1 / 2],
  ['\u2001', 1],
  ['\u2002', 1 / 2],
  ['\u2003', 1],
  ['\u2004', 1 / 3],
  ['\u2005', 1 / 4],
  ['\u2006', 1 / 6],
  ['\u2007', 9 / 16],
  ['\u2008', 1 / 4],
  ['\u2009', 1 / 5],
  ['\u200a', 1 / 10],
  ['\u202f', 1 / 5],
  ['\u205f', 2 / 9],
  ['\u3000', 1],
]);

const PRINTABLE_TEXT_PATTERN = /^[ -~\u00ae-\u2027\u202a-\uffff]*$/;
const LAYOUT_CONTROL_PATTERN = /\r\n?|[\t\v\f\u0085\u00ad\u2028\u2029]/g;
/** Any other match of `LAYOUT_CONTROL_PATTERN` ends a line. Soft hyphens are removed because words are not hyphenated. */
const LAYOUT_CONTROL_REPLACEMENTS: Partial<Record<string, string>> = { '\t': ' ', '\u00ad': '' };
/** Controls, zero-width and directional formatting characters, and the emoji presentation selectors. */
const INVISIBLE_PATTERN =
  /[\u0000-\u001f\u007f-\u009f\u00ad\u061c\u200b-\u200f\u2028-\u202e\u2060-\u206f\ufeff]|\ufe0e|\ufe0f/g;
const HYPHEN_PATTERN = /[\u2010\u2011]/g;
const ACCENT_PATTERN = /[\u0300-\u036f\u3099\u309a]/;
const DECOMPOSED_PATTERN = new RegExp(`.${ACCENT_PATTERN.source}+`, 'g');
const COMBINING_MARK_PATTERN = /^[\u0300-\u036f\u20d0-\u20ff\u3099\u309a]/;
const VARIATION_SELECTOR_PATTERN = /^(?:[\ufe00-\ufe0f]|\udb40[\udd00-\uddef])/;

/** Armenian to Ol Chiki, which covers Hebrew, Arabic, Indic scripts and Thai except the baht sign; Hangul syllables. */
const UNSUPPORTED_SCRIPT_PATTERN = /^[\u0530-\u0e3e\u0e40-\u1c7f\uac00-\ud7ff]/;
/** The gaps that the fonts leave in the symbol blocks, which hold emoji such as U+2764 and U+2B50. */
const UNSUPPORTED_SYMBOL_PATTERN =
  /^[\u2610-\u2615\u2618-\u261b\u2620-\u262e\u2630-\u263f\u2643-\u265f\u267e-\u269f\u26a1-\u26bc\u26bf-\u2701\u2703-\u2712\u2714-\u2719\u271b-\u273c\u2741-\u274b\u2757-\u2775\u2b1b-\u2b94]/;
/** Flags, and the emoji from U+1F300 to U+1FBFF. */
const UNSUPPORTED_EMOJI_PATTERN = /^(?:\ud83c[\udde6-\uddff\udf00-\udfff]|[\ud83d\ud83e])/;

export function splitParagraphs(text: string): string[] {
  if (PRINTABLE_TEXT_PATTERN.test(text)) return [text];
  return text.replace(LAYOUT_CONTROL_PATTERN, (control) => LAYOUT_CONTROL_REPLACEMENTS[control] ?? '\n').split('\n');
}

/** NFC on the whole of `text` would also replace the compatibility ideographs of Japanese names. */
function composeAccents(text: string): string {
  return ACCENT_PATTERN.test(text) ? text.replace(DECOMPOSED_PATTERN, (cluster) => cluster.normalize('NFC')) : text;
}

/** Returns the characters that are drawn for `text`. */
export function normalizeCharacters(text: string): string {
  return composeAccents(text.replace(INVISIBLE_PATTERN, '').replace(HYPHEN_PATTERN, '-'));
}

export function isCombiningMark(character: string): boolean {
  return COMBINING_MARK_PATTERN.test(character);
}

export function isVariationSelector(character: string): boolean {
  return VARIATION_SELECTOR_PATTERN.test(character);
}

/** Recognises common characters that no bundled font has, so that the CJK fonts are not loaded to look for them. */
export function isUnsupportedCharacter(character: string): boolean {
  return (
    UNSUPPORTED_SCRIPT_PATTERN.test(character) ||
    UNSUPPORTED_SYMBOL_PATTERN.test(character) ||
    UNSUPPORTED_EMOJI_PATTERN.test(character)
  );
}

/** Returns the distinct characters of `text` that may need a fallback font. Every font has ASCII. */
export function getFallbackCharacters(text: string): string[] {
  const distinctCharacters = [...new Set(composeAccents(text).replace(/[ -~]+/g, ''))].join(' ');
  return [...normalizeCharacters(distinctCharacters)].filter(
    (character) =>
      !SPACE_WIDTHS.has(character) && !isVariationSelector(character) && !isUnsupportedCharacter(character),
  );
}
