import { memoizeByIdentity } from '../../boundedCache';
import type { SpotLayer } from '../../document/schema';
import type { DisplayItem, DisplayNode } from '../../render/displayList';
import type { ColorMode } from '../exportOptions';
import type { SkiaApi } from '../raster/skiaApi';
import { createCharacterFormFiller, fillBarsInline } from './barcodeContent';
import { PROCESS_COLOR_SPACES, type ColorSpace } from './colorSpaces';
import { createImageWriter } from './imageWriter';
import { formatNode, type NodeContext } from './nodeContent';
import { formatTransform, isolateState } from './operators';
import { createPdfFile, type PdfFile } from './pdfFile';
import { createGradientFormatter } from './shadings';
import { createSpotInks, type SpotInk } from './spotInks';
import { createTextWriter } from './textWriter';

/** In a shorter run, forms for barcode characters would cost more than they save. */
const MIN_ITEM_COUNT_FOR_CHARACTER_FORMS = 500;

/** An element has the same transform object in every record. */
const formatItemTransform = memoizeByIdentity(formatTransform);

export interface PdfSettings {
  title: string;
  skia: SkiaApi;
  colorMode: ColorMode;
  /** The highest resolution of an embedded image. */
  dpi: number;
  /** Each becomes a spot ink, so this is empty for an RGB file. */
  spotLayers: readonly SpotLayer[];
  signal?: AbortSignal;
}

/** Converts display items to content for any kind of PDF, and collects the resources that the content names. */
export interface ContentWriter {
  file: PdfFile;
  /** By layer id, in the order of the layers. */
  spotInks: ReadonlyMap<string, SpotInk>;
  /** Draws `nodes` in `colorSpace`, which defaults to the file's process colours. */
  formatNodes(nodes: readonly DisplayNode[], colorSpace?: ColorSpace): string;
  /** Draws `item` in label coordinates, a spot item in its overprinting ink. */
  formatItem(item: DisplayItem): string;
  /** Embeds the fonts and images and returns the file. */
  finish(): Promise<Uint8Array>;
}

export function createContentWriter({ title, skia, colorMode, dpi, spotLayers, signal }: PdfSettings): ContentWriter {
  const file = createPdfFile(title);
  const processColorSpace = PROCESS_COLOR_SPACES[colorMode];
  const spotInks = createSpotInks(file, spotLayers);
  const textWriter = createTextWriter(file);
  const imageWriter = createImageWriter(file, skia, dpi);
  const formatGradient = createGradientFormatter(file);
  const fillBarsWithForms = createCharacterFormFiller(file);
  let variableItemCount = 0;

  function formatNodes(nodes: readonly DisplayNode[], colorSpace = processColorSpace, isVariable = false): string {
    // A static item is part of a form, which cannot draw other forms.
    const usesForms = isVariable && ++variableItemCount >= MIN_ITEM_COUNT_FOR_CHARACTER_FORMS;
    const fillBars = usesForms ? fillBarsWithForms : fillBarsInline;
    const context: NodeContext = { colorSpace, isVariable, textWriter, imageWriter, formatGradient, fillBars };
    let content = '';
    for (const node of nodes) content += formatNode(node, context);
    return content;
  }

  function formatItem({ spotLayer, transform, nodes, isVariable }: DisplayItem): string {
    const ink = spotLayer ? spotInks.get(spotLayer.id) : undefined;
    const content = isolateState(formatItemTransform(transform) + formatNodes(nodes, ink?.colorSpace, isVariable));
    return ink ? ink.wrapContent(content) : content;
  }

  async function finish(): Promise<Uint8Array> {
    await textWriter.embedFonts(signal);
    await imageWriter.embedImages(signal);
    return file.serialize();
  }

  return { file, spotInks, formatNodes, formatItem, finish };
}
