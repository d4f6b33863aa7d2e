import { importDataFile } from './importDataFile';

jest.mock('xlsx', () => {
  throw new Error('xlsx was evaluated');
});

it('imports a CSV file without evaluating SheetJS', async () => {
  const bytes = new Uint8Array(Buffer.from('Name\nFig'));
  expect(await importDataFile({ bytes, fileName: 'fruit.csv', formatDate: String })).toMatchObject({
    status: 'ok',
    data: { fileName: 'fruit.csv', headers: ['Name'], rows: [['Fig']] },
  });
});
