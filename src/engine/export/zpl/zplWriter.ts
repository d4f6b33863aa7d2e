import { doBoxesOverlap, type Box } from '../../geometry/box';
import { createDependencyCache } from '../../render/dependencyCache';
import type { DisplayItem, DisplayList } from '../../render/displayList';
import type { RunWriter } from '../runWriter';
import { encodeGraphics, formatGraphicField, formatStoredGraphic } from './graphicCommands';
import { separateNativeBarcodes } from './nativeBarcodes';
import { createStaticArtwork, type StaticArtwork } from './staticArtwork';
import {
  createZplPage,
  getDotRegion,
  getProcessItems,
  rasterizeRegion,
  type ZplPage,
  type ZplSettings,
} from './zplPage';

interface ZplLabel {
  /** The fields besides the static artwork. */
  fields: string[];
  copyCount: number;
}

interface ZplRun {
  page: ZplPage;
  artwork: StaticArtwork;
  labels: ZplLabel[];
}

/** Keyed by the reserved region, so a region is rasterised again only when it grows or an item in it changes. */
const getCachedRegionFields = createDependencyCache<Box, string[]>(1);

function createRun(settings: ZplSettings, displayList: DisplayList): ZplRun {
  const page = createZplPage(settings, displayList.die);
  const staticItems = getProcessItems(displayList).filter((item) => !item.isVariable);
  return { page, artwork: createStaticArtwork(page, staticItems), labels: [] };
}

function createLabelFields({ page, artwork, labels }: ZplRun, displayList: DisplayList): string[] {
  const { nativeFields, rasterItems } = separateNativeBarcodes(page, getProcessItems(displayList));
  const itemRegions: { item: DisplayItem; region: Box }[] = [];
  for (const item of rasterItems) {
    const region = getDotRegion(page, item.bounds);
    if (!region) continue;
    itemRegions.push({ item, region });
    // A variable element can paint white over a static barcode, which this label then has to rasterise.
    const isCoveredSymbol = artwork.isSymbolOmitted(item.elementId) && !nativeFields.has(item.elementId);
    if (item.isVariable || isCoveredSymbol) artwork.reserveRegion(item.elementId, region, labels.length);
  }

  const graphicFields = artwork.getReservedRegions().flatMap((reservedRegion) => {
    const stack = itemRegions.filter(({ region }) => doBoxesOverlap(region, reservedRegion)).map(({ item }) => item);
    return getCachedRegionFields(reservedRegion, stack, () =>
      encodeGraphics(rasterizeRegion(page, stack, reservedRegion)).map(formatGraphicField),
    );
  });
  return [...graphicFields, ...nativeFields.values()];
}

function formatRun({ page, artwork, labels }: ZplRun): string {
  const lines: string[] = [];
  const staticFields = artwork.getGraphics(labels.length).map(({ graphic, labelCount }, graphicIndex) => {
    if (labelCount === 1) return { field: formatGraphicField(graphic), labelCount };
    const { download, field } = formatStoredGraphic(graphic, graphicIndex);
    lines.push(download);
    return { field, labelCount };
  });

  labels.forEach(({ fields, copyCount }, labelIndex) => {
    lines.push('^XA', `^PW${page.width}^LL${page.height}^LH0,0`);
    for (const { field, labelCount } of staticFields) if (labelIndex < labelCount) lines.push(field);
    lines.push(...fields, `^PQ${copyCount}`, '^XZ');
  });
  return `${lines.join('\n')}\n`;
}

/** Writes one `^XA`…`^XZ` block for each label. Render the labels with `getZplDotPitch(settings.dpi)`. */
export function createZplWriter(settings: ZplSettings): RunWriter {
  let run: ZplRun | undefined;
  return {
    addLabel(displayList, copyCount) {
      run ??= createRun(settings, displayList);
      run.labels.push({ fields: createLabelFields(run, displayList), copyCount });
    },
    finish: async () => new TextEncoder().encode(run ? formatRun(run) : ''),
  };
}
