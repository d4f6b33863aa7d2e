import { PDFContext, PDFHexString, PDFName, PDFWriter, type PDFRef } from 'pdf-lib/cjs';
import type { Box } from '../../geometry/box';
import { transformBounds, type Matrix } from '../../geometry/matrix';
import { roundCoordinate } from '../../geometry/path';
import { MILLIMETERS_PER_POINT } from '../../geometry/units';
import { yieldToEventLoop } from '../../timeSlices';
import { createStreamWriter, type StreamWriter } from './streamWriter';

const PRODUCER = 'Peelpress';
/** The writer yields to the event loop after this many objects. */
const OBJECTS_PER_SLICE = 50;

/** In pdf-lib's literals, a string becomes a PDF name. */
export type PdfDictionary = NonNullable<Parameters<PDFContext['stream']>[1]>;

type ResourceKind = 'font' | 'image' | 'form' | 'shading' | 'colorSpace' | 'graphicsState' | 'layer';

const RESOURCE_PREFIXES: Record<ResourceKind, string> = {
  font: 'F',
  image: 'I',
  form: 'X',
  shading: 'S',
  colorSpace: 'C',
  graphicsState: 'G',
  layer: 'L',
};

/** A page's content and its boxes share one coordinate system, in millimetres with y pointing down. */
interface PageBoxes {
  mediaBox: Box;
  bleedBox?: Box;
  trimBox?: Box;
}

type PdfPage = PageBoxes & { content: string };

export interface PageStream {
  addContent(content: string): void;
  finish(): void;
}

export interface PdfFile {
  context: PDFContext;
  /** `reference` is one from `context.nextRef()`, for an object that content has named before it is complete. */
  addObject(dictionary: PdfDictionary, reference?: PDFRef): PDFRef;
  addStream(content: string, dictionary?: PdfDictionary): PDFRef;
  /** `bytes` are stored as they are, so `dictionary` names their `Filter` if they have one. */
  addEncodedStream(bytes: Uint8Array, dictionary: PdfDictionary, reference?: PDFRef): PDFRef;
  /** Returns the name, with its slash, by which every content stream of the file refers to `reference`. */
  addResource(kind: ResourceKind, reference: PDFRef): string;
  /** Returns the content that sets the graphics state `parameters`. Equal parameters share one resource. */
  formatGraphicsState(parameters: Record<string, string | number | boolean>): string;
  /** Adds a Form XObject and returns the content that draws it. */
  addForm(content: string, bounds: Box): string;
  beginPage(boxes: PageBoxes): PageStream;
  addPage(page: PdfPage): void;
  serialize(): Promise<Uint8Array>;
}

function getPageTransform({ x, y, h }: Box): Matrix {
  const scale = 1 / MILLIMETERS_PER_POINT;
  return [scale, 0, 0, -scale, -x * scale, (y + h) * scale];
}

function convertToRectangle({ x, y, w, h }: Box): number[] {
  return [x, y, x + w, y + h].map(roundCoordinate);
}

export function createPdfFile(title: string): PdfFile {
  const context = PDFContext.create();
  const pageTree = context.nextRef();
  const formResources = context.nextRef();
  const pageResources = context.nextRef();
  const pages: PDFRef[] = [];
  const resources: { kind: ResourceKind; name: string; reference: PDFRef }[] = [];
  const graphicsStateNames = new Map<string, string>();

  function addObject(dictionary: PdfDictionary, reference = context.nextRef()): PDFRef {
    context.assign(reference, context.obj(dictionary));
    return reference;
  }

  function addEncodedStream(bytes: Uint8Array, dictionary: PdfDictionary, reference = context.nextRef()): PDFRef {
    context.assign(reference, context.stream(bytes, dictionary));
    return reference;
  }

  function finishStream(writer: StreamWriter, dictionary: PdfDictionary = {}): PDFRef {
    const { bytes, filter } = writer.finish();
    return addEncodedStream(bytes, { ...dictionary, Filter: filter });
  }

  function addStream(content: string, dictionary?: PdfDictionary): PDFRef {
    const writer = createStreamWriter();
    writer.addContent(content);
    return finishStream(writer, dictionary);
  }

  function addResource(kind: ResourceKind, reference: PDFRef): string {
    const name = RESOURCE_PREFIXES[kind] + resources.length;
    resources.push({ kind, name, reference });
    return PDFName.of(name).asString();
  }

  function formatGraphicsState(parameters: PdfDictionary): string {
    const key = JSON.stringify(parameters);
    const name = graphicsStateNames.get(key) ?? addResource('graphicsState', addObject(parameters));
    graphicsStateNames.set(key, name);
    return `${name} gs\n`;
  }

  function addForm(content: string, bounds: Box): string {
    const dictionary = { Type: 'XObject', Subtype: 'Form', BBox: convertToRectangle(bounds), Resources: formResources };
    return `${addResource('form', addStream(content, dictionary))} Do\n`;
  }

  function beginPage({ mediaBox, bleedBox, trimBox }: PageBoxes): PageStream {
    const writer = createStreamWriter();
    const transform = getPageTransform(mediaBox);
    const convertBox = (box: Box): number[] => convertToRectangle(transformBounds(transform, box));

    function finish(): void {
      const page = addObject({
        Type: 'Page',
        Parent: pageTree,
        Resources: pageResources,
        MediaBox: convertBox(mediaBox),
        BleedBox: bleedBox && convertBox(bleedBox),
        TrimBox: trimBox && convertBox(trimBox),
        Contents: finishStream(writer),
      });
      pages.push(page);
    }

    // The scale multiplies every coordinate, so it needs more decimals than `formatCoordinate` keeps.
    writer.addContent(`${transform.map((value) => Number(value.toFixed(6))).join(' ')} cm\n`);
    return { addContent: writer.addContent, finish };
  }

  function addPage({ content, ...boxes }: PdfPage): void {
    const page = beginPage(boxes);
    page.addContent(content);
    page.finish();
  }

  function getResources(...kinds: ResourceKind[]): Record<string, PDFRef> {
    const matches = resources.filter(({ kind }) => kinds.includes(kind));
    return Object.fromEntries(matches.map(({ name, reference }) => [name, reference]));
  }

  /** Forms have a dictionary without forms, because some readers reject a resource that contains itself. */
  function addResourceDictionaries(): void {
    const sharedResources = {
      Font: getResources('font'),
      Shading: getResources('shading'),
      ColorSpace: getResources('colorSpace'),
      ExtGState: getResources('graphicsState'),
      Properties: getResources('layer'),
    };
    addObject({ ...sharedResources, XObject: getResources('image') }, formResources);
    addObject({ ...sharedResources, XObject: getResources('image', 'form') }, pageResources);
  }

  async function serialize(): Promise<Uint8Array> {
    await yieldToEventLoop();
    const layers = Object.values(getResources('layer'));
    addResourceDictionaries();
    context.trailerInfo.Root = addObject({
      Type: 'Catalog',
      Pages: addObject({ Type: 'Pages', Kids: pages, Count: pages.length }, pageTree),
      ViewerPreferences: { PrintScaling: 'None', Duplex: 'Simplex', PickTrayByPDFSize: true },
      OCProperties: layers.length > 0 ? { OCGs: layers, D: { Order: layers } } : undefined,
    });
    context.trailerInfo.Info = addObject({
      Title: PDFHexString.fromText(title),
      Producer: PDFHexString.fromText(PRODUCER),
    });
    await yieldToEventLoop();
    return PDFWriter.forContext(context, OBJECTS_PER_SLICE).serializeToBuffer();
  }

  return {
    context,
    addObject,
    addStream,
    addEncodedStream,
    addResource,
    formatGraphicsState,
    addForm,
    beginPage,
    addPage,
    serialize,
  };
}
