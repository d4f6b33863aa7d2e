import { printAsync } from 'expo-print';
import { createDevicePrinter } from './devicePrinter';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('../sharing/temporaryFile', () => ({ writeTemporaryFile: (name: string) => `file:///cache/${name}` }));

function printA4Page() {
  return createDevicePrinter().printPdf({ name: 'Jam.pdf', bytes: new Uint8Array([1]) }, { w: 210, h: 297 });
}

it('sends the file with its page size in points', async () => {
  expect(await printA4Page()).toBe('sent');
  expect(printAsync).toHaveBeenCalledWith({
    uri: 'file:///cache/Jam.pdf',
    width: expect.closeTo(595.28),
    height: expect.closeTo(841.89),
  });
});

it('reports a dismissed dialog as cancelled', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce(Object.assign(new Error('Incomplete'), { code: 'ERR_PRINT_INCOMPLETE' }));
  expect(await printA4Page()).toBe('cancelled');
});

it('rejects when the print job fails', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('Job failed'));
  await expect(printA4Page()).rejects.toThrow('Job failed');
});
