import { DIE_SHAPES } from '../../src/engine/document/schema';
import { encodeLabelImage } from '../../src/engine/export/raster/encodeLabelImage';
import { decodeBitmap, getDifferenceRatio } from '../support/bitmaps';
import { buildDocument } from '../support/documents';
import { exportTestFile } from '../support/export';
import { rasterizePdf } from '../support/pdf';
import { renderDocument } from '../support/render';
import { rasterizeCanvasSvg } from '../support/svg';
import { PARITY_ASSETS, PARITY_DIE_SIZE, PARITY_LABELS } from './parityLabels';

const DPI = 300;
const MAX_DIFFERENCE_RATIO = 0.01;

async function rasterizeProof(document) {
  const { displayList, resources } = await renderDocument(document, { assets: PARITY_ASSETS });
  return decodeBitmap(
    encodeLabelImage(resources.skia, displayList, { format: 'png', dpi: DPI, includeSpotLayers: true }),
  );
}

async function rasterizeCanvas(document) {
  const { displayList } = await renderDocument(document, { assets: PARITY_ASSETS });
  return rasterizeCanvasSvg(displayList, { dpi: DPI });
}

async function rasterizeExportedPdf(document) {
  return rasterizePdf(await exportTestFile(document, { format: 'pdf' }, { assets: PARITY_ASSETS }), { dpi: DPI });
}

it.each(Object.entries(PARITY_LABELS))(
  'draws %s alike in the PDF, the proof and the canvas',
  async (_name, elements) => {
    const document = buildDocument({ die: PARITY_DIE_SIZE, elements });

    const pdf = await rasterizeExportedPdf(document);
    const proof = await rasterizeProof(document);
    const canvas = await rasterizeCanvas(document);

    expect(getDifferenceRatio(pdf, proof)).toBeLessThan(MAX_DIFFERENCE_RATIO);
    expect(getDifferenceRatio(pdf, canvas)).toBeLessThan(MAX_DIFFERENCE_RATIO);
    expect(getDifferenceRatio(proof, canvas)).toBeLessThan(MAX_DIFFERENCE_RATIO);
  },
);

it.each(DIE_SHAPES)('trims artwork to the %s die alike in the PDF and the proof', async (shape) => {
  const document = buildDocument({
    die: { shape, w: 25.4, h: shape === 'circle' ? 25.4 : 38.1, radius: 6, holeDiameter: 5 },
    elements: [{ type: 'shape', x: -5, y: -5, w: 50, h: 50 }],
  });

  const ratio = getDifferenceRatio(await rasterizeExportedPdf(document), await rasterizeProof(document));

  expect(ratio).toBeLessThan(MAX_DIFFERENCE_RATIO);
});

it.each(['white', 'varnish', 'foil'])('tints a %s layer alike in the proof and the canvas', async (kind) => {
  const document = buildDocument({
    spotLayers: [{ id: 'spot', kind, name: 'Spot' }],
    elements: [{ type: 'shape' }, { type: 'shape', shape: 'ellipse', x: 10, y: 5, w: 30, h: 20, layer: 'spot' }],
  });

  const ratio = getDifferenceRatio(await rasterizeProof(document), await rasterizeCanvas(document));

  expect(ratio).toBeLessThan(MAX_DIFFERENCE_RATIO);
});
