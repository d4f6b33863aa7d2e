import { dataSourceSchema } from '../../engine/document/dataSourceSchema';
import { parseJson } from '../../engine/document/parseDocument';
import type { FileStore } from '../files/fileStore';
import {
  EMPTY_RECORD,
  parseRecord,
  replaceRows,
  serializeRecord,
  type DocumentRecord,
  type ParsedRecord,
} from './documentRecord';
import { deleteObsoletePaths, getDocumentDirectory, writeFileAtomically } from './libraryFiles';

/** The `record.N.json` and `rows.N.json` files of each document. The record with the highest N is the current one. */
interface RecordFiles {
  readRecordWithoutRows(documentId: string): Promise<ParsedRecord>;
  readRecord(documentId: string): Promise<ParsedRecord>;
  writeRecord(documentId: string, record: DocumentRecord): Promise<void>;
  deleteDirectory(documentId: string): Promise<void>;
}

const RECORD_NAME_PATTERN = /^record\.(\d+)\.json$/;
const ROWS_NAME_PATTERN = /^rows\.\d+\.json$/;

function getRecordName(sequenceNumber: number): string {
  return `record.${sequenceNumber}.json`;
}

/** Returns 0 when `names` holds no record. */
function getLastSequenceNumber(names: string[]): number {
  return Math.max(0, ...names.map((name) => Number(RECORD_NAME_PATTERN.exec(name)?.[1] ?? 0)));
}

export function createRecordFiles(files: FileStore): RecordFiles {
  /** The path at which each `rows` array is stored. Documents are immutable, so the same array means the same rows. */
  let rowsPaths = new WeakMap<string[][], string>();
  /** Each upload of the open document reads its record, and would otherwise parse the rows again. */
  let lastRows: { path: string; rows: string[][] } | undefined;

  function cacheRows(path: string, rows: string[][]): void {
    rowsPaths.set(rows, path);
    lastRows = { path, rows };
  }

  /** A file that cannot be read counts as damaged, so that it hides no other document. */
  async function readTextOrEmpty(path: string): Promise<string> {
    return (await files.readText(path).catch(() => null)) ?? '';
  }

  async function readRows(path: string): Promise<string[][] | undefined> {
    if (lastRows?.path === path) return lastRows.rows;
    return dataSourceSchema.shape.rows.safeParse(parseJson(await readTextOrEmpty(path))).data;
  }

  async function readRecordWithoutRows(documentId: string): Promise<ParsedRecord> {
    const directory = getDocumentDirectory(documentId);
    const sequenceNumber = getLastSequenceNumber(await files.listDirectory(directory));
    if (sequenceNumber === 0) return { status: 'ok', record: EMPTY_RECORD, rowsFile: null };
    return parseRecord(await readTextOrEmpty(`${directory}/${getRecordName(sequenceNumber)}`));
  }

  async function readRecord(documentId: string): Promise<ParsedRecord> {
    const parsed = await readRecordWithoutRows(documentId);
    if (parsed.status !== 'ok' || !parsed.record.document || parsed.rowsFile === null) return parsed;

    const rowsPath = `${getDocumentDirectory(documentId)}/${parsed.rowsFile}`;
    const rows = await readRows(rowsPath);
    if (!rows) return { status: 'damaged', name: parsed.record.document.name };
    cacheRows(rowsPath, rows);
    return { ...parsed, record: { ...parsed.record, document: replaceRows(parsed.record.document, rows) } };
  }

  async function writeRecord(documentId: string, record: DocumentRecord): Promise<void> {
    const directory = getDocumentDirectory(documentId);
    const getPath = (name: string): string => `${directory}/${name}`;
    const names = await files.listDirectory(directory);
    const sequenceNumber = getLastSequenceNumber(names) + 1;

    const rows = record.document?.dataSource?.rows ?? [];
    const storedRowsFile = names.find((name) => getPath(name) === rowsPaths.get(rows));
    const rowsFile = rows.length === 0 ? null : (storedRowsFile ?? `rows.${sequenceNumber}.json`);
    const recordText = serializeRecord(record, rowsFile);

    if (rowsFile && !storedRowsFile) await writeFileAtomically(files, getPath(rowsFile), JSON.stringify(rows));
    // This write is the commit. It takes a new name, because replacing a file is not atomic.
    await writeFileAtomically(files, getPath(getRecordName(sequenceNumber)), recordText);
    if (rowsFile) cacheRows(getPath(rowsFile), rows);

    const isSuperseded = (name: string): boolean =>
      RECORD_NAME_PATTERN.test(name) || (ROWS_NAME_PATTERN.test(name) && name !== rowsFile);
    // A tombstone also supersedes the assets and the thumbnail.
    const obsoleteNames = record.document ? names.filter(isSuperseded) : names;
    await deleteObsoletePaths(files, obsoleteNames.map(getPath));
  }

  async function deleteDirectory(documentId: string): Promise<void> {
    const directory = getDocumentDirectory(documentId);
    const names = await files.listDirectory(directory);
    const currentName = getRecordName(getLastSequenceNumber(names));
    const olderNames = names.filter((name) => RECORD_NAME_PATTERN.test(name) && name !== currentName);

    // A recursive deletion is not atomic. In this order, an interruption leaves the whole document or no record.
    for (const name of [...olderNames, currentName]) await files.deletePath(`${directory}/${name}`);
    // A new document with this id would reuse the paths.
    rowsPaths = new WeakMap();
    lastRows = undefined;
    await deleteObsoletePaths(files, [directory]);
  }

  return { readRecordWithoutRows, readRecord, writeRecord, deleteDirectory };
}
