import { loadNodeResources } from '../../../../scripts/support/nodeResources';
import { getPixel } from '../../../../test/support/bitmaps';
import { extractPdfText, getPdfPageSizes, rasterizePdf } from '../../../../test/support/pdf';
import { createCalibrationPdf } from './calibrationPdf';

const PAGE = {
  paper: 'a4',
  unit: 'mm',
  cjkFont: 'noto-sans-jp',
  title: 'テストページ',
  instructions: 'Measure each arrow.',
  captions: { x: 'Left', y: 'Top', w: 'Width', h: 'Height' },
};

it('has the size of the paper', async () => {
  const pdf = await createCalibrationPdf({ ...PAGE, paper: 'letter' }, loadNodeResources);
  expect(await getPdfPageSizes(pdf)).toEqual([{ w: 215.9, h: 279.4 }]);
});

it('shows every text that it is given', async () => {
  const text = await extractPdfText(await createCalibrationPdf(PAGE, loadNodeResources));
  expect(text.split(/\s+/).sort()).toEqual([
    'Height',
    'Left',
    'Measure',
    'Top',
    'Width',
    'arrow.',
    'each',
    'テストページ',
  ]);
});

it.each([
  ['mm', [300, 550, 1800], [300, 550, 2300]],
  ['in', [254, 504, 1778], [254, 504, 2286]],
])(
  'draws the frame and arrows for %s at columns %j and rows %j, in tenths of a millimetre',
  async (unit, columns, rows) => {
    const page = await rasterizePdf(await createCalibrationPdf({ ...PAGE, unit }, loadNodeResources), { dpi: 254 });
    /** A line that is centred on a pixel boundary darkens the pixels on both sides of it. */
    const findLines = (length, readPixel) =>
      Array.from({ length }, (_, index) => index).filter(
        (index) => readPixel(index - 1)[0] < 128 && readPixel(index)[0] < 128,
      );

    expect(findLines(page.width, (x) => getPixel(page, x, 2000))).toEqual(columns);
    expect(findLines(page.height, (y) => getPixel(page, 1700, y))).toEqual(rows);
  },
);
