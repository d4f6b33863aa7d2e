// Writes the data of the Licences page. The licences share most of their paragraphs, so each is stored once.
import { readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { groupLicenseSources } from './licenses/licenseSources';
import { listShippedPackages } from './licenses/shippedPackages';

const OUTPUT_PATH = 'src/catalog/licenses.json';
/** Comment markers and horizontal rules. */
const MARKUP_PATTERN = /^\/\/|^[-=]{3,}\s*$/gm;
/** A blank line, or the start of a numbered clause or a copyright line. */
const PARAGRAPH_BREAK_PATTERN = /\n\s*\n|\n(?=\d\. |Copyright [(©\d]|\(C\) )/;

/** Removes the hard line breaks, so that the text wraps to the screen. */
function readParagraphs(path: string): string[] {
  return readFileSync(path, 'utf8')
    .replace(MARKUP_PATTERN, '')
    .split(PARAGRAPH_BREAK_PATTERN)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

async function writeLicenses(): Promise<void> {
  const sourceGroups = Object.entries(groupLicenseSources(listShippedPackages()));
  const allPaths = sourceGroups.flatMap(([, sources]) => sources.flatMap(({ paths }) => paths));
  const paragraphs = [...new Set(allPaths.flatMap(readParagraphs))];
  const groups = sourceGroups.map(([group, sources]) => [
    group,
    sources.map(({ name, license, paths }) => ({
      name,
      license,
      paragraphIndexes: paths.flatMap(readParagraphs).map((paragraph) => paragraphs.indexOf(paragraph)),
    })),
  ]);

  const json = JSON.stringify({ groups: Object.fromEntries(groups), paragraphs });
  writeFileSync(OUTPUT_PATH, await format(json, { ...(await resolveConfig(OUTPUT_PATH)), parser: 'json' }));
}

void writeLicenses();
