import { getMountedColumns, layoutPreviewColumns } from './previewColumns';

const OPTIONS = { minWidth: 0, fontScale: 1 };

it.each([
  ['its longest cell', ['Fig', 'Quince'], 53.5],
  ['two half-widths for each CJK character', ['梅干し'], 53.5],
  ['at most 24 characters', ['x'.repeat(500)], 184],
])('sizes a column for %s', (_, cells, expectedWidth) => {
  expect(
    layoutPreviewColumns(
      ['A'],
      cells.map((cell) => [cell]),
      OPTIONS,
    ).totalWidth,
  ).toBe(expectedWidth);
});

it('stretches narrow columns across the viewport', () => {
  const { columns } = layoutPreviewColumns(['A', 'B'], [['1']], { ...OPTIONS, minWidth: 300 });
  expect(columns.map(({ left, width }) => [left, width])).toEqual([
    [0, 150],
    [150, 150],
  ]);
});

it('mounts only the columns within one viewport of the visible ones', () => {
  const columns = Array.from({ length: 500 }, (_, index) => ({ index, left: 150 * index, width: 150 }));
  expect(getMountedColumns(columns, 100, 300).map(({ index }) => index)).toEqual([198, 199, 200, 201, 202, 203]);
});
