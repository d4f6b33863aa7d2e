import { convertToMegabytes, LIMITS } from '../limits';
import { createImportedData } from './import/createImportedData';
import { ImportError } from './import/importError';
import { readCsv } from './import/readCsv';
import type { WorkbookContainer } from './import/readWorkbook';
import type { SourceTable } from './import/sourceTable';
import type { ImportOverrides, ImportProblem, ImportResult } from './importResult';

interface ImportRequest {
  bytes: Uint8Array;
  fileName: string;
  overrides?: ImportOverrides;
  /** Formats the local calendar day of `date` as the device does. */
  formatDate(date: Date): string;
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function detectWorkbookContainer(bytes: Uint8Array): WorkbookContainer | null {
  const hasSignature = (signature: number[]): boolean => signature.every((byte, index) => bytes[index] === byte);
  if (hasSignature(ZIP_SIGNATURE)) return 'zip';
  return hasSignature(COMPOUND_FILE_SIGNATURE) ? 'compoundFile' : null;
}

async function readSourceTable({ bytes, fileName, overrides = {}, formatDate }: ImportRequest): Promise<SourceTable> {
  const container = detectWorkbookContainer(bytes);
  if (container) {
    // Loaded on demand, so that a CSV import does not evaluate SheetJS.
    const { readWorkbook } = await import('./import/readWorkbook');
    return readWorkbook(bytes, container, formatDate);
  }
  if (/\.xlsx$/i.test(fileName)) throw new ImportError({ code: 'damagedWorkbook' });
  return readCsv(bytes, overrides);
}

/** Lets a caller refuse a file before reading it into memory. */
export function checkDataFileSize(byteCount: number): ImportProblem | null {
  if (byteCount <= LIMITS.dataFileBytes) return null;
  return { code: 'fileTooLarge', maxMegabytes: convertToMegabytes(LIMITS.dataFileBytes) };
}

/** Imports a delimited text file, or the first visible sheet of a workbook. */
export async function importDataFile(request: ImportRequest): Promise<ImportResult> {
  if (request.bytes.length === 0) return { status: 'refused', problem: { code: 'emptyFile' } };
  const sizeProblem = checkDataFileSize(request.bytes.length);
  if (sizeProblem) return { status: 'refused', problem: sizeProblem };

  try {
    const table = await readSourceTable(request);
    return { status: 'ok', data: createImportedData(table, request.fileName, request.overrides?.headerRowNumber) };
  } catch (error) {
    if (error instanceof ImportError) return { status: 'refused', problem: error.problem };
    throw error;
  }
}
