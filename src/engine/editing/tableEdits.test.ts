import { buildElement } from '../../../test/support/documents';
import { getRoundedBox, prepareEdit } from '../../../test/support/editing';
import { appendColumn, fitTableBox, removeColumn, setCellText } from './tableEdits';

const TABLE = {
  type: 'table',
  // A font size of 2.5 mm, so a row of one line is 5 mm tall with its padding.
  size: 180 / 25.4,
  cellPadding: 1,
  columns: [
    { width: 30, align: 'left' },
    { width: 12, align: 'right' },
  ],
  rows: [['Salt', '1 g'], []],
};
const table = buildElement(TABLE);

it('sets a cell that its row lacks', () => {
  expect(setCellText(table, 1, 1, '2 g').rows[1]).toEqual(['', '2 g']);
});

it('keeps the total width when a column is added', () => {
  expect(appendColumn(table).columns.map(({ width }) => width)).toEqual([20, 8, 14]);
});

it('gives the width of a removed column to the others', () => {
  expect(removeColumn(table, 0)).toMatchObject({ columns: [{ width: 42, align: 'right' }], rows: [['1 g'], []] });
});

it.each([
  ['fits the box to automatic rows', {}, [3, 3, 42, 10]],
  ['keeps the height of fixed rows', { rowHeightMode: 'fixed' }, [3, 3, 42, 24]],
  ['keeps the spare height of a table with tokens', { rows: [['{{date}}']] }, [3, 3, 42, 24]],
])('%s', async (_, fields, expectedBox) => {
  const { element, context } = await prepareEdit({ ...TABLE, ...fields });
  expect(getRoundedBox(fitTableBox(element, context))).toEqual(expectedBox);
});
