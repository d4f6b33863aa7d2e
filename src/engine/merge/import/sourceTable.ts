import { LIMITS } from '../../limits';
import type { FormatSettings, NoticeCode } from '../importResult';
import { ImportError } from './importError';

/** A non-blank row of the file. */
export interface SourceRow {
  /** 1-based, counting blank rows. */
  rowNumber: number;
  /** Trimmed. Rows may differ in length. */
  cells: string[];
  isHidden: boolean;
  notices: { code: NoticeCode; columnIndex: number }[];
}

/** What a reader returns, before the header row is chosen. */
export interface SourceTable {
  rows: SourceRow[];
  settings: FormatSettings;
}

/** The header row is one of this many first non-blank rows. */
export const HEADER_CANDIDATE_COUNT = 20;
/** A file with more non-blank rows is over the limit whichever row is its header, so a reader can stop there. */
export const MAX_SOURCE_ROW_COUNT = LIMITS.dataRowCount + HEADER_CANDIDATE_COUNT;

export function createRowLimitError(): ImportError {
  return new ImportError({ code: 'tooManyRows', maxCount: LIMITS.dataRowCount });
}
