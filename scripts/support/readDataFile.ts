import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { checkDataFileSize, importDataFile } from '../../src/engine/merge/importDataFile';
import type { ImportedData, ImportProblem, NoticeCode } from '../../src/engine/merge/importResult';
import { formatSystemDate } from './systemDate';

const NOTICE_TEXTS: Record<NoticeCode, string> = {
  digitsLost: 'the spreadsheet lost digits of this number',
  uncachedFormula: 'the formula has no cached value and imports as an empty cell',
  errorCell: 'the cell holds an error and imports as an empty cell',
};

function describeProblem(problem: ImportProblem): string {
  switch (problem.code) {
    case 'emptyFile':
      return 'the file is empty';
    case 'emptySheet':
      return `the first visible sheet, "${problem.sheetName}", is empty; other sheets are not read`;
    case 'unsupportedFormat':
      return 'the file is binary or another kind of document; save it as XLSX or as UTF-8 CSV';
    case 'passwordProtected':
      return 'the workbook is password-protected; save a copy without a password';
    case 'damagedWorkbook':
      return 'the file is damaged or is not an Excel workbook';
    case 'unclosedQuote':
      return `unclosed quote: the quoted cell that starts on line ${problem.lineNumber} does not end with a quote`;
    case 'tooManyRows':
      return `the file exceeds the limit of ${problem.maxCount.toLocaleString('en')} rows`;
    case 'tooManyColumns':
      return `the file exceeds the limit of ${problem.maxCount} columns`;
    case 'fileTooLarge':
      return `the file exceeds the limit of ${problem.maxMegabytes} MB`;
    case 'expandedWorkbookTooLarge':
      return `the workbook exceeds the limit of ${problem.maxMegabytes} MB when expanded`;
  }
}

/** Imports the file at `path` and writes its notices to stderr. Throws an Error that names the cause of a refusal. */
export async function readDataFile(path: string): Promise<ImportedData> {
  const sizeProblem = checkDataFileSize((await stat(path)).size);
  if (sizeProblem) throw new Error(`${path}: ${describeProblem(sizeProblem)}`);

  const bytes = new Uint8Array(await readFile(path));
  const result = await importDataFile({ bytes, fileName: basename(path), formatDate: formatSystemDate });
  if (result.status === 'refused') throw new Error(`${path}: ${describeProblem(result.problem)}`);

  const { data } = result;
  for (const { code, cellAddress } of data.notices) console.error(`warning: ${cellAddress}: ${NOTICE_TEXTS[code]}`);
  if (data.settings.headerRowNumber === null) console.error('warning: no header row; columns are named by letter');
  if (data.rows.length === 0) console.error('warning: no rows below the header row');
  return data;
}
