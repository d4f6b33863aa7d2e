import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import { buf as computeCrc32 } from 'crc-32';
import { unzipSync, type Unzipped, type UnzipFileInfo } from 'fflate';
import { convertToMegabytes, LIMITS } from '../../limits';
import { ImportError } from './importError';

interface WorkbookArchive {
  /** The verified entries, by name. */
  contents: Unzipped;
  /** Row elements in the longest worksheet. Formatted blank rows count too. */
  maxRowCount: number;
}

const WORKBOOK_ENTRY_PATTERN = /^\/?xl[\\/]workbook\w*\.(xml|bin)$/i;
/** Entries that no cell value depends on. */
const UNUSED_ENTRY_PATTERN = /^xl\/(media|theme|embeddings|pivotCache)\//;
const WORKSHEET_DIRECTORY = 'xl/worksheets/';
const CENTRAL_HEADER = { signature: 0x02014b50, checksumOffset: 16, byteLength: 46 };

/** Reads the central directory and inflates nothing. */
function listEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

/** Returns the central directory's checksums, which fflate does not expose, as the signed integers that crc-32 uses. */
function readChecksums(bytes: Uint8Array, entryCount: number): number[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const checksums: number[] = [];
  for (let offset = bytes.length - CENTRAL_HEADER.byteLength; offset >= 0 && checksums.length < entryCount; offset--) {
    if (view.getUint32(offset, true) === CENTRAL_HEADER.signature) {
      checksums.push(view.getInt32(offset + CENTRAL_HEADER.checksumOffset, true));
    }
  }
  return checksums;
}

function getMaxRowCount(contents: Unzipped): number {
  const rowCounts = Object.entries(contents)
    .filter(([name]) => name.startsWith(WORKSHEET_DIRECTORY))
    .map(([, content]) => isomorphicDecode(content).split('row>').length - 1);
  return Math.max(0, ...rowCounts);
}

/**
 * Inflates a workbook's ZIP archive for SheetJS, whose own inflater has no size limit, ignores checksums and can loop
 * forever on damaged data.
 */
export function expandArchive(bytes: Uint8Array): WorkbookArchive {
  const entries = listEntries(bytes);
  if (!entries.some((entry) => WORKBOOK_ENTRY_PATTERN.test(entry.name))) {
    throw new ImportError({ code: 'unsupportedFormat' });
  }
  if (entries.reduce((byteCount, entry) => byteCount + entry.originalSize, 0) > LIMITS.expandedWorkbookBytes) {
    const maxMegabytes = convertToMegabytes(LIMITS.expandedWorkbookBytes);
    throw new ImportError({ code: 'expandedWorkbookTooLarge', maxMegabytes });
  }

  // fflate allocates only the declared size, so an entry that understates its size fails the checksum.
  const contents = unzipSync(bytes, { filter: (entry) => !UNUSED_ENTRY_PATTERN.test(entry.name) });
  const declaredChecksums = new Set(readChecksums(bytes, entries.length));
  if (Object.values(contents).some((content) => !declaredChecksums.has(computeCrc32(content)))) {
    throw new ImportError({ code: 'damagedWorkbook' });
  }
  return { contents, maxRowCount: getMaxRowCount(contents) };
}
