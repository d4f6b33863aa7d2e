import type { LabelElement } from '../document/elementSchema';
import type { LabelDocument } from '../document/schema';
import type { MergeRecord } from '../merge/records';
import { getElementFields } from '../merge/tokens';
import { runInSlices } from '../timeSlices';
import { checkScanArea } from './checkScanArea';
import { createDependencyCache } from './dependencyCache';
import type { Diagnostic } from './diagnostics';
import type { DisplayItem, DisplayList } from './displayList';
import type { RenderContext, RenderOptions } from './elementRenderer';
import { createRecordRenderer, findSpotLayer, isCodeElement, type RecordRenderer } from './renderElement';
import { getFontChains } from './requiredFonts';
import type { RenderResources } from './resources';

export interface RenderResult {
  displayList: DisplayList;
  diagnostics: Diagnostic[];
}

/** The canvas, the thumbnail and an export each render the same document with their own options. */
const MAX_CACHED_VARIANT_COUNT = 4;

const getCachedRenderer = createDependencyCache<LabelElement, RecordRenderer>(MAX_CACHED_VARIANT_COUNT);
const getCachedRendererList = createDependencyCache<LabelDocument, RecordRenderer[]>(MAX_CACHED_VARIANT_COUNT);

function listOptionValues({ dotPitch, validateGs1 = false, correctCheckDigits = false }: RenderOptions): unknown[] {
  return [dotPitch, validateGs1, correctCheckDigits];
}

/** Lists everything besides the record that the drawing of `element` depends on. */
function listDependencies(element: LabelElement, { document, resources, options }: RenderContext): unknown[] {
  const dependencies: unknown[] = [document.die, findSpotLayer(element, document)];
  if (getElementFields(element).length > 0 || element.rules.length > 0) dependencies.push(document.dataSource);
  if (isCodeElement(element)) dependencies.push(...listOptionValues(options));
  if (element.type === 'image') dependencies.push(resources.images.get(element.assetPath));
  for (const chain of getFontChains(element, document.cjkFont)) {
    for (const file of chain) dependencies.push(resources.fonts.get(file));
  }
  return dependencies;
}

/** Returns a renderer for each element that is not hidden, from back to front. */
function listRenderers(context: RenderContext): RecordRenderer[] {
  const { document, resources, options } = context;
  return getCachedRendererList(document, [resources.fonts, resources.images, ...listOptionValues(options)], () =>
    document.elements
      .filter((element) => !element.hidden)
      .sort((first, second) => first.z - second.z)
      .map((element) =>
        getCachedRenderer(element, listDependencies(element, context), () => createRecordRenderer(element, context)),
      ),
  );
}

/**
 * The first record of a run decodes font tables and starts the barcode encoders, which is too long for one time slice.
 * This renders it element by element, so that `renderLabel` finds the results cached.
 */
export function prerenderLabel(context: RenderContext, signal: AbortSignal | undefined): Promise<void> {
  const renderers = listRenderers(context);
  return runInSlices(renderers.length, (index) => renderers[index](context), { signal });
}

/**
 * Renders one record of `document` to the display list that every output draws. Bad content gives a diagnostic, never
 * an exception. An element whose inputs did not change gives the same `DisplayItem` object as before.
 */
export function renderLabel(
  document: LabelDocument,
  record: MergeRecord,
  resources: RenderResources,
  options: RenderOptions = {},
): RenderResult {
  const context = { document, record, resources, options };
  const renderedElements = listRenderers(context).map((render) => render(context));
  const items: DisplayItem[] = [];
  for (const { item } of renderedElements) if (item) items.push(item);

  const diagnostics: Diagnostic[] = [];
  for (const renderedElement of renderedElements) {
    for (const diagnostic of renderedElement.diagnostics) diagnostics.push(diagnostic);
    for (const diagnostic of checkScanArea(renderedElement, items, context)) diagnostics.push(diagnostic);
  }
  return { displayList: { die: document.die, spotLayers: document.spotLayers, items }, diagnostics };
}
