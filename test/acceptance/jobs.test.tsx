import { screen } from '@testing-library/react-native';
import { exportCartons } from '../../e2e/jobs/cartons';
import { exportFirstLabel } from '../../e2e/jobs/firstLabel';
import { printJamSeal } from '../../e2e/jobs/jamSeal';
import { exportShelfLabels } from '../../e2e/jobs/shelfLabels';
import { exportWineLabel } from '../../e2e/jobs/wineLabel';
import { decodeBitmap, getPixel } from '../support/bitmaps';
import { decodeBarcodes } from '../support/decodeBarcodes';
import { launchJobDriver } from '../support/jobDriver';
import { extractPdfText, getPdfPageSizes, matchLengths, measureInk, rasterizePdf } from '../support/pdf';
import { inspectPdf } from '../support/pdfObjects';
import { renderZpl } from '../support/zpl';

/** The colour in which PDFium draws 100% of the white ink. */
const WHITE_INK_TINT = [202, 200, 225, 255];

/** Returns the files that `job` outputs. */
async function runJob(job) {
  const files = await job(await launchJobDriver());
  screen.unmount();
  return files;
}

async function scanTexts(bitmap) {
  return (await decodeBarcodes(bitmap)).map(({ text }) => text);
}

/** Scans the first and last label of a run, which recall the graphics that are downloaded before them. */
async function scanOuterLabels(zpl) {
  const [downloads, ...labels] = zpl.split('^XA');
  const bitmaps = await renderZpl([downloads, labels[0], labels.at(-1)].join('^XA'));
  return Promise.all(bitmaps.map(scanTexts));
}

it('exports a first label at true size, with a readable barcode, after a restart', async () => {
  const { pdf, png } = await runJob(exportFirstLabel);
  expect(await getPdfPageSizes(pdf)).toEqual([{ w: 50, h: 30 }]);
  expect(await extractPdfText(pdf)).toContain('Fig jam');
  expect(await scanTexts(await rasterizePdf(pdf, { dpi: 300 }))).toEqual(['4006381333931']);
  expect(decodeBitmap(png)).toMatchObject({ width: 591, height: 354 });
  expect(await scanTexts(decodeBitmap(png))).toEqual(['4006381333931']);
});

it('prints an edited jam seal on the eighth cell of its sheet without Pro', async () => {
  const { pdf } = await runJob(printJamSeal);
  expect(await getPdfPageSizes(pdf)).toEqual([{ w: 210, h: 297 }]);
  expect(await extractPdfText(pdf)).toContain('Black Forest');
  // The 60 mm cell in column 2, row 3 of Herma 4477, with 1.5 mm of bleed.
  expect(await measureInk(pdf)).toEqual(matchLengths({ x: 73.5, y: 150.5, w: 63, h: 63 }));
});

it('makes 200 priced shelf labels from a spreadsheet with three bad barcodes', async () => {
  const { pdf } = await runJob(exportShelfLabels);
  const labels = [...(await extractPdfText(pdf)).matchAll(/Preserve no\. (\d+)[^€]*(€[\d.]+)/g)].map(
    ([, number, price]) => `${number} ${price}`,
  );
  expect(await getPdfPageSizes(pdf)).toHaveLength(10);
  expect(labels).toHaveLength(200);
  expect([...labels.slice(0, 4), labels[199]]).toEqual(['1 €1.50', '2 €1.75', '2 €1.75', '3 €2.00', '80 €21.25']);

  const codeCounts = {};
  for (let pageIndex = 0; pageIndex < 10; pageIndex++) {
    const codes = await scanTexts(await rasterizePdf(pdf, { dpi: 254, pageIndex }));
    for (const code of codes) codeCounts[code] = (codeCounts[code] ?? 0) + 1;
  }
  expect(codeCounts).toEqual({ '4006381333931': 67, '2041735011044': 70, '2041735012119': 63 });
});

it('continues the SSCCs of 500 cartons with 100 more after a restart', async () => {
  const { firstZpl, secondZpl } = await runJob(exportCartons);
  const runs = [firstZpl, secondZpl].map((bytes) => Buffer.from(bytes).toString());
  expect(runs.map((zpl) => zpl.match(/\^PW813\^LL677/g).length)).toEqual([500, 100]);
  expect(new Set(runs.join('').match(/0039521234\d{10}/g)).size).toBe(600);
  expect(await scanOuterLabels(runs[0])).toEqual([['00395212340000000014'], ['00395212340000005002']]);
  expect(await scanOuterLabels(runs[1])).toEqual([['00395212340000005019'], ['00395212340000006009']]);
});

it('gives a print shop the photo, white ink and foil of a wine label', async () => {
  const { separations, cmykPdf } = await runJob(exportWineLabel);
  expect(await extractPdfText(separations)).toMatch(
    /^Pinot Noir.*1\/3 CMYK\s+2\/3 White ink\s+V E S P E R H I L L\s+3\/3 Foil$/s,
  );
  // At one pixel per millimetre, the light sky and the dark hill of the photo have the same solid underbase.
  const whitePlate = await rasterizePdf(separations, { dpi: 25.4, pageIndex: 1 });
  expect([getPixel(whitePlate, 30, 28), getPixel(whitePlate, 30, 43)]).toEqual([WHITE_INK_TINT, WHITE_INK_TINT]);

  const { spotNames, images, pageBoxes } = await inspectPdf(cmykPdf);
  expect(spotNames.sort()).toEqual(['Foil', 'White ink']);
  expect(images).toContainEqual(expect.objectContaining({ ColorSpace: '/DeviceCMYK' }));
  expect(pageBoxes).toMatchObject([{ trim: { x: 1.5, y: 1.5, w: expect.closeTo(84.67), h: 101.6 } }]);
});
