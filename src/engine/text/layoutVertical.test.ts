import { getGlyphs, getRunTexts, renderElement } from '../../../test/support/render';

/** A font size of 10 mm, so a column holds four ideographs and is 12 mm wide. */
const VERTICAL_TEXT = {
  type: 'text',
  vertical: true,
  font: 'noto-sans-jp',
  size: 720 / 25.4,
  w: 36,
  h: 40,
  align: 'right',
  autoShrink: false,
};
const renderVertical = (content, fields = {}) => renderElement({ ...VERTICAL_TEXT, content, ...fields });
const getOrigins = (node) => node.runs.map(({ x, y }) => [x, y].map((value) => Number(value.toFixed(2))));

it('runs down each column, and the columns from right to left', async () => {
  expect(getOrigins((await renderVertical('玉露\n茶')).node)).toEqual([
    [25, 8.8],
    [25, 18.8],
    [13, 8.8],
  ]);
});

it('aligns the block of columns and the text in each column', async () => {
  const { node } = await renderVertical('玉露', { align: 'center', verticalAlign: 'bottom', letterSpacing: 0.2 });
  expect(getOrigins(node)).toEqual([
    [13, 26.8],
    [13, 38.8],
  ]);
});

it('never starts a column with a full stop', async () => {
  expect(getOrigins((await renderVertical('緑茶です。')).node).map(([x]) => x)).toEqual([25, 25, 25, 13, 13]);
});

it.each([...'、。「ー（っ'])('uses the vertical form of %s', async (character) => {
  const [verticalRun] = (await renderVertical(character)).node.runs;
  const [horizontalRun] = (await renderVertical(character, { vertical: false })).node.runs;
  expect(getGlyphs(verticalRun)[0].id).not.toBe(getGlyphs(horizontalRun)[0].id);
});

it.each([
  ['Tea', 90],
  ['9', 0],
  ['12', 0],
  ['2027', 90],
  ['80g', 90],
  ['3.5', 90],
])('sets %s as one run rotated by %d°', async (text, expectedRotation) => {
  const { item, node } = await renderVertical(`茶${text}茶`, { h: 80 });
  expect(getRunTexts(item)).toEqual(['茶', text, '茶']);
  expect(node.runs[1].rotation).toBe(expectedRotation);
});

it.each([
  ['noto-sans-sc', 0],
  ['lora', 90],
])('rotates a quotation mark in %s by %d°', async (font, expectedRotation) => {
  expect((await renderVertical('“茶”', { font })).node.runs[0].rotation).toBe(expectedRotation);
});

it('fits a two-digit number into one em square', async () => {
  const [number, ideograph] = (await renderVertical('12月')).node.runs;
  expect(number.sequences[0].advance * number.fontSize).toBeCloseTo(10);
  expect(ideograph.y).toBeCloseTo(18.8);
});

it('splits a Latin word that is longer than a column', async () => {
  const { node } = await renderVertical('GYOKURO', { font: 'ibm-plex-mono', h: 24 });
  expect(getOrigins(node).map(([, y]) => y)).toEqual([0, 6, 12, 18, 0, 6, 12]);
});

it('flags more columns than the box is wide', async () => {
  expect((await renderVertical('茶'.repeat(13))).codes).toEqual(['textOverflow']);
});

it('shrinks until the columns fit', async () => {
  expect((await renderVertical('茶'.repeat(13), { autoShrink: true })).node.runs[0].fontSize).toBeCloseTo(8);
});
