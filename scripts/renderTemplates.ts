import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { TEMPLATES } from '../src/catalog/templates/catalog';
import { TEMPLATE_CATEGORIES, type TemplateCategory } from '../src/catalog/templates/template';
import { serializeLabelFile } from '../src/engine/document/labelFile';
import type { LabelDocument } from '../src/engine/document/schema';
import { encodeLabelImage } from '../src/engine/export/raster/encodeLabelImage';
import { renderLabel } from '../src/engine/render/renderLabel';
import { resolveCallerPath } from './support/callerPath';
import { createContactSheet, type ContactSheetCell } from './support/contactSheet';
import { loadNodeResources } from './support/nodeResources';
import { describeDiagnostics } from './support/templateDiagnostics';
import { createEnglishTemplateDocument, createSampleRecords } from './support/templateDocuments';

const USAGE = `Usage: npm run render-templates -- OUTPUT_DIRECTORY [--category ${TEMPLATE_CATEGORIES.join('|')}]`;
const TEMPLATE_DPI = 400;
const CONTACT_SHEET_DPI = 150;

/** Draws the first record, with spot layers as their tints. */
async function renderPng(
  document: LabelDocument,
  dpi: number,
  assets?: Record<string, Uint8Array>,
): Promise<Uint8Array> {
  const resources = await loadNodeResources(document, assets);
  const { displayList } = renderLabel(document, createSampleRecords(document).getRecord(0), resources);
  return encodeLabelImage(resources.skia, displayList, { format: 'png', dpi, includeSpotLayers: true });
}

/** A template must have no diagnostic, so a warning also sets the exit code. */
async function reportDiagnostics(document: LabelDocument): Promise<void> {
  for (const description of await describeDiagnostics(document)) {
    console.error(`${document.id}: ${description}`);
    process.exitCode = 1;
  }
}

async function renderCategory(category: TemplateCategory, outputDirectory: string): Promise<void> {
  await mkdir(join(outputDirectory, category), { recursive: true });
  const images: Record<string, Uint8Array> = {};
  const cells: ContactSheetCell[] = [];

  for (const document of TEMPLATES[category].map(createEnglishTemplateDocument)) {
    const { id, name, die, stockId } = document;
    const preview = await renderPng(document, TEMPLATE_DPI);
    const basePath = join(outputDirectory, category, id);
    await writeFile(`${basePath}.peelpress`, serializeLabelFile({ document, assets: {}, preview }));
    await writeFile(`${basePath}.png`, preview);
    await reportDiagnostics(document);
    images[id] = preview;
    cells.push({ assetPath: id, caption: `${name} · ${die.w.toFixed(1)} × ${die.h.toFixed(1)} mm · ${stockId}` });
  }

  const contactSheet = await renderPng(createContactSheet(category, cells), CONTACT_SHEET_DPI, images);
  await writeFile(join(outputDirectory, `${category}.png`), contactSheet);
}

async function renderTemplates(): Promise<void> {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { category: { type: 'string' } } });
  const categories = TEMPLATE_CATEGORIES.filter((category) => !values.category || category === values.category);
  if (positionals.length !== 1 || categories.length === 0) throw new Error(USAGE);

  for (const category of categories) await renderCategory(category, resolveCallerPath(positionals[0]));
}

renderTemplates().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
