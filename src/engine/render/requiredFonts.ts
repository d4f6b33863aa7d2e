import { memoizeByIdentity, memoizeByValue } from '../boundedCache';
import { CJK_FONT_IDS, type CjkFontId, type LabelElement, type TableElement } from '../document/elementSchema';
import type { LabelDocument } from '../document/schema';
import { resolveField } from '../merge/fields';
import { getColumnValues } from '../merge/records';
import { getElementFields, getMergeableTexts, parseTokens } from '../merge/tokens';
import { getFallbackCharacters } from '../text/characters';
import type { FontFileId } from '../text/fontFamilies';
import { getFallbackFiles, type FontLibrary } from '../text/fontLibrary';
import { LINE_CJK_FONT } from '../text/layoutLine';
import type { TextStyle } from '../text/typesetter';

// The first file of each of these chains is always loaded.
const PAGE_MARK_CHAIN = getFallbackFiles({ font: 'roboto', weight: 400, italic: false }, LINE_CJK_FONT);
const BARCODE_TEXT_CHAIN = getFallbackFiles({ font: 'ibm-plex-mono', weight: 400, italic: false }, LINE_CJK_FONT);

export function getTableTextStyle(table: TableElement, isHeader: boolean): TextStyle {
  return { font: table.font, weight: isHeader ? 700 : 400, italic: false, letterSpacing: 0 };
}

function listFontChains(element: LabelElement, cjkFont: CjkFontId): FontFileId[][] {
  switch (element.type) {
    case 'text':
      return [getFallbackFiles(element, cjkFont)];
    case 'table':
      return [false, element.headerRow].map((isHeader) =>
        getFallbackFiles(getTableTextStyle(element, isHeader), cjkFont),
      );
    case 'barcode':
      // The human-readable text of every other symbology is ASCII.
      return element.symbology === 'datamatrix' && element.showText ? [BARCODE_TEXT_CHAIN] : [];
    case 'qr':
    case 'shape':
    case 'image':
      return [];
  }
}

const getFontChainCache = memoizeByIdentity((element: LabelElement) =>
  memoizeByValue(CJK_FONT_IDS.length, (cjkFont: CjkFontId) => listFontChains(element, cjkFont)),
);

/** Returns the fallback chain of each text style of `element`. */
export function getFontChains(element: LabelElement, cjkFont: CjkFontId): FontFileId[][] {
  return getFontChainCache(element)(cjkFont);
}

const getLiteralCharacters = memoizeByIdentity((element: LabelElement) => {
  const parts = getMergeableTexts(element).flatMap(parseTokens);
  return getFallbackCharacters(parts.map((part) => (part.kind === 'literal' ? part.text : '')).join(' '));
});

const getColumnCharacters = memoizeByIdentity((values: readonly string[]) => getFallbackCharacters(values.join(' ')));

function getFieldCharacters({ dataSource }: LabelDocument, field: string, getDateSample: () => string): string[] {
  const columnValues = getColumnValues(dataSource, field);
  if (columnValues) return getColumnCharacters(columnValues);
  const source = resolveField(dataSource, field);
  if (source?.kind === 'serial') return getFallbackCharacters(source.serial.prefix);
  return source?.kind === 'date' ? getFallbackCharacters(getDateSample()) : [];
}

/** Returns the first file of the fallback chain that is needed for `characters` and is not in `fonts`. */
function findNextFile(files: FontFileId[], characters: string[], fonts: FontLibrary): FontFileId | undefined {
  let remainingCharacters = characters;
  for (const file of files) {
    const face = fonts.get(file);
    if (!face) return file;
    remainingCharacters = remainingCharacters.filter((character) => !face.hasCharacter(character));
    if (remainingCharacters.length === 0) break;
  }
  return undefined;
}

/**
 * Returns the files to load next for any record of `document`. Only a loaded face tells which characters it lacks,
 * so call this again after loading them, until it returns none. `getDateSample` gives every character of a date.
 */
export function findMissingFontFiles(
  document: LabelDocument,
  fonts: FontLibrary,
  getDateSample: () => string,
): FontFileId[] {
  const layerNames = document.spotLayers.map((layer) => layer.name).join(' ');
  const files = [
    findNextFile(PAGE_MARK_CHAIN, getFallbackCharacters(layerNames), fonts),
    findNextFile(BARCODE_TEXT_CHAIN, [], fonts),
  ];
  for (const element of document.elements) {
    const chains = getFontChains(element, document.cjkFont);
    if (element.hidden || chains.length === 0) continue;
    const characters = getLiteralCharacters(element).concat(
      ...getElementFields(element).map((field) => getFieldCharacters(document, field, getDateSample)),
    );
    for (const chain of chains) files.push(findNextFile(chain, characters, fonts));
  }
  return [...new Set(files)].filter((file) => file !== undefined);
}
