import { buildDocument } from '../../../test/support/documents';
import { getRunTexts, renderDocument, renderElement } from '../../../test/support/render';
import { formatPathData } from '../geometry/path';

/** A font size of 10 mm, at which a glyph is 6 mm wide and a row of one line is 14 mm tall. */
const TABLE = {
  type: 'table',
  font: 'ibm-plex-mono',
  size: 720 / 25.4,
  cellPadding: 1,
  w: 70,
  h: 60,
  columns: [
    { width: 40, align: 'left' },
    { width: 30, align: 'right' },
  ],
  rows: [
    ['Fig jam', '4'],
    ['Plum', '12'],
  ],
  stroke: { color: '#000000', width: 0.2 },
  gridLines: 'rows',
};
const renderTable = (fields = {}) => renderElement({ ...TABLE, ...fields });

it('gives an automatic row the height of its tallest wrapped cell', async () => {
  expect(formatPathData((await renderTable()).node.path)).toBe('M0 26L70 26');
});

it('divides the box evenly between fixed rows', async () => {
  expect(formatPathData((await renderTable({ rowHeightMode: 'fixed' })).node.path)).toBe('M0 30L70 30');
});

it('adds the frame and the column lines to a full grid', async () => {
  expect(formatPathData((await renderTable({ gridLines: 'all' })).node.path)).toBe(
    'M0 0L70 0L70 40L0 40ZM0 26L70 26M40 0L40 40',
  );
});

it('aligns each cell in its own column', async () => {
  const { item } = await renderTable();
  expect(getRunTexts(item)).toEqual(['Fig', 'jam', '4', 'Plum', '12']);
  expect(item.nodes[0].runs.map(({ x }) => Math.round(x))).toEqual([1, 1, 63, 1, 57]);
});

it('merges tokens into cells', async () => {
  const dataSource = { headers: ['Name'], rows: [['Fig'], ['Wild plum']] };
  const document = buildDocument({ dataSource, elements: [{ ...TABLE, rows: [['{{Name}}', '4']] }] });
  const { displayList } = await renderDocument(document, { recordIndex: 1 });
  expect(getRunTexts(displayList.items[0])).toEqual(['Wild', 'plum', '4']);
});

it('keeps one line of height for a row without cells', async () => {
  expect(formatPathData((await renderTable({ rows: [[], ['Plum']] })).node.path)).toBe('M0 14L70 14');
});

it('sets only the header row in bold', async () => {
  const { item } = await renderTable({ headerRow: true, rows: [['Name'], ['Fig']] });
  expect(item.nodes[0].runs.map((run) => run.sequences[0].face.postscriptName)).toEqual([
    'IBMPlexMono-Bold',
    'IBMPlexMono-Regular',
  ]);
});

it.each([
  ['#123a33', '#ffffff'],
  ['#eeeeee', '#000000'],
])('sets the header on %s in %s', async (headerColor, expectedColor) => {
  const { item } = await renderTable({ headerRow: true, headerColor, stroke: null });
  expect(item.nodes.map((node) => node.fill.color.hex)).toEqual([headerColor, expectedColor, '#000000']);
});

it('accepts automatic rows that fill the box exactly', async () => {
  expect((await renderTable({ h: 40 })).codes).toEqual([]);
});

it.each([
  ['automatic rows taller than the box', { h: 39 }],
  ['a cell taller than its fixed row', { h: 40, rowHeightMode: 'fixed' }],
  ['columns wider than the box', { w: 69 }],
])('reports %s as an overflow', async (_, fields) => {
  expect((await renderTable(fields)).codes).toEqual(['tableOverflow']);
});

it('tests the grown box against the safe area', async () => {
  expect((await renderTable({ y: 170, h: 20 })).codes).toEqual(['tableOverflow', 'outsideSafeArea']);
});

it('reports a missing glyph in a cell', async () => {
  expect((await renderTable({ rows: [['Fig', '🍓']] })).diagnostics).toEqual([
    { elementId: 'element-0', code: 'missingGlyph', character: '🍓' },
  ]);
});
