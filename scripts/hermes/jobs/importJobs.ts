import { measureInAlternation } from '../../benchmark/timing';
import { importData, type DataFile } from './jobResources';

export interface ImportCase {
  dataFile: DataFile;
  reader: 'peelpress' | 'sheetjs';
}

export async function timeImports(cases: ImportCase[]): Promise<number[]> {
  const { read } = await import('xlsx');
  return measureInAlternation(cases, ({ dataFile, reader }) =>
    reader === 'sheetjs' ? read(dataFile.bytes, { dense: true }) : importData(dataFile),
  );
}
