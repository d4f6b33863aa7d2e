import { loadNodeResources } from '../../../../scripts/support/nodeResources';
import { decodeBitmap, getInkBounds, getPixel } from '../../../../test/support/bitmaps';
import { buildRecordSet } from '../../../../test/support/dataFiles';
import { buildDocument } from '../../../../test/support/documents';
import { exportTestFile } from '../../../../test/support/export';
import { rasterizePdf } from '../../../../test/support/pdf';
import { getDefaultDie, getDocumentStock, STOCKS } from '../../../catalog/stocks';
import { getCellCount } from '../imposition';
import { getPageCells } from '../runLayout';
import { createPageRasterizer } from './pageRasterizer';

const PIXELS_PER_MILLIMETER = 2;
/** Off centre, so that a wrong rotation moves it. */
const MARK = { type: 'shape', x: 14, y: 6, w: 9, h: 4 };
const { signal } = new AbortController();

async function createRasterizer(document, records = buildRecordSet({})) {
  const resources = await loadNodeResources(document);
  const stock = getDocumentStock(document);
  return createPageRasterizer({
    document,
    records,
    resources,
    stock,
    pixelsPerMillimeter: PIXELS_PER_MILLIMETER,
    background: '#ffffff',
  });
}

it.each(STOCKS)('draws the last label of $id within a pixel of its position in the printed PDF', async (stock) => {
  const document = buildDocument({ stockId: stock.id, die: getDefaultDie(stock), elements: [MARK] });
  const skipCount = getCellCount(stock) - 1;
  const rasterize = await createRasterizer(document);
  const page = await rasterize(getPageCells({ stock, skipCount, copyCount: 1, recordIndexes: [0] }, 0).labels, signal);
  const pdf = await exportTestFile(document, { format: 'print', skipCount });

  const bounds = getInkBounds(decodeBitmap(page.bytes));
  const expectedBounds = getInkBounds(await rasterizePdf(pdf, { dpi: PIXELS_PER_MILLIMETER * 25.4 }));
  for (const key of ['x', 'y', 'w', 'h']) expect(Math.abs(bounds[key] - expectedBounds[key])).toBeLessThanOrEqual(1);
});

it('cuts a design that is larger than the stock at the edge of its cell', async () => {
  const elements = [{ type: 'shape', x: 0, y: 0, w: 1000, h: 900 }];
  const rasterize = await createRasterizer(
    buildDocument({ stockId: 'herma-4360', die: { w: 1000, h: 900 }, elements }),
  );
  const page = decodeBitmap((await rasterize([{ x: 0, y: 4.5, recordIndex: 0 }], signal)).bytes);
  expect([getPixel(page, 120, 40)[0], getPixel(page, 160, 40)[0]]).toEqual([0, 255]);
});

it('renders each record once, whatever its copies and positions', async () => {
  const records = buildRecordSet({ headers: ['Name'], rows: [['Fig'], ['Plum']] });
  const getRecord = jest.spyOn(records, 'getRecord');
  const rasterize = await createRasterizer(buildDocument({ elements: [MARK] }), records);
  await rasterize(
    [0, 0, 1].map((recordIndex) => ({ x: 27, y: 18, recordIndex })),
    signal,
  );
  await rasterize([{ x: 80, y: 51, recordIndex: 1 }], signal);
  expect(getRecord.mock.calls).toEqual([[0], [1]]);
});
