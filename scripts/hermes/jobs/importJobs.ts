import { mapInSequence, measureMilliseconds } from '../../benchmark/timing';
import { importData, type DataFile } from './jobResources';

export interface ImportCase {
  dataFile: DataFile;
  reader: 'peelpress' | 'sheetjs';
}

export async function timeImports(cases: ImportCase[]): Promise<number[]> {
  const { read } = await import('xlsx');
  return mapInSequence(cases, ({ dataFile, reader }) =>
    measureMilliseconds(() => (reader === 'sheetjs' ? read(dataFile.bytes, { dense: true }) : importData(dataFile))),
  );
}
