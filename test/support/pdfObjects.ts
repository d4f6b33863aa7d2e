import { decodePDFRawStream, PDFArray, PDFDict, PDFDocument, PDFName, PDFRawStream } from 'pdf-lib/cjs';

const MILLIMETERS_PER_POINT = 25.4 / 72;

function convertBox({ x, y, width, height }) {
  const convertPoints = (points) => Number((points * MILLIMETERS_PER_POINT).toFixed(3));
  return { x: convertPoints(x), y: convertPoints(y), w: convertPoints(width), h: convertPoints(height) };
}

/** Returns the entries as strings in PDF syntax, by key without its slash. */
function convertDictionary(dictionary) {
  return Object.fromEntries(dictionary.entries().map(([key, value]) => [key.decodeText(), value.toString()]));
}

function decodeStream(stream) {
  return Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
}

/** Parses the file for the facts that a rasterised page cannot show. */
export async function inspectPdf(bytes) {
  const pdfDocument = await PDFDocument.load(bytes, { updateMetadata: false });
  const objects = pdfDocument.context.enumerateIndirectObjects().map(([, object]) => object);
  const findStreams = (subtype) =>
    objects.filter((object) => object instanceof PDFRawStream && convertDictionary(object.dict).Subtype === subtype);
  const forms = findStreams('/Form');
  const pageStreams = pdfDocument.getPages().map((page) => page.node.Contents());

  return {
    /** In millimetres from the bottom-left corner. */
    pageBoxes: pdfDocument.getPages().map((page) => ({
      media: convertBox(page.getMediaBox()),
      bleed: convertBox(page.getBleedBox()),
      trim: convertBox(page.getTrimBox()),
    })),
    title: pdfDocument.getTitle(),
    viewerPreferences: convertDictionary(pdfDocument.catalog.ViewerPreferences()),
    dictionaries: objects.filter((object) => object instanceof PDFDict).map(convertDictionary),
    images: findStreams('/Image').map((stream) => convertDictionary(stream.dict)),
    formCount: forms.length,
    /** The operators of every page and form. */
    content: [...pageStreams, ...forms].map(decodeStream).join('\n'),
    spotNames: objects
      .filter((object) => object instanceof PDFArray && object.get(0) === PDFName.of('Separation'))
      .map((colorSpace) => Buffer.from(colorSpace.get(1).asBytes()).toString('utf8')),
  };
}
