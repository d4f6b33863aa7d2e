import { concatenateBytes } from '../../concatenateBytes';

interface ZipEntry {
  name: string;
  content: Uint8Array;
  /** The CRC-32 of `content`. */
  checksum: number;
}

export const CENTRAL_HEADER = { signature: 0x02014b50, checksumOffset: 16, byteLength: 46 };
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP_VERSION = 20;
const UTF8_NAME_FLAG = 0x0800;

function encodeUint16(value: number): Uint8Array {
  return Uint8Array.of(value, value >>> 8);
}

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value, value >>> 8, value >>> 16, value >>> 24);
}

function createEntryHeaders(entry: ZipEntry, offset: number): { localHeader: Uint8Array; centralHeader: Uint8Array } {
  const name = new TextEncoder().encode(entry.name);
  const sharedFields = concatenateBytes([
    encodeUint16(ZIP_VERSION),
    encodeUint16(UTF8_NAME_FLAG),
    new Uint8Array(6), // Compression method, time and date.
    encodeUint32(entry.checksum),
    encodeUint32(entry.content.length), // Compressed size.
    encodeUint32(entry.content.length),
    encodeUint16(name.length),
    new Uint8Array(2), // Length of the extra field.
  ]);
  return {
    localHeader: concatenateBytes([encodeUint32(LOCAL_HEADER_SIGNATURE), sharedFields, name]),
    centralHeader: concatenateBytes([
      encodeUint32(CENTRAL_HEADER.signature),
      encodeUint16(ZIP_VERSION),
      sharedFields,
      new Uint8Array(10), // Comment length, disk number and attributes.
      encodeUint32(offset),
      name,
    ]),
  };
}

/** fflate's `zipSync` accepts no precomputed checksums, and on Hermes its own take three times as long as crc-32's. */
export function createUncompressedZip(entries: readonly ZipEntry[]): Uint8Array {
  const entryParts: Uint8Array[] = [];
  const centralHeaders: Uint8Array[] = [];
  let offset = 0;
  for (const entry of entries) {
    const { localHeader, centralHeader } = createEntryHeaders(entry, offset);
    entryParts.push(localHeader, entry.content);
    centralHeaders.push(centralHeader);
    offset += localHeader.length + entry.content.length;
  }

  const centralDirectory = concatenateBytes(centralHeaders);
  return concatenateBytes([
    ...entryParts,
    centralDirectory,
    encodeUint32(END_RECORD_SIGNATURE),
    new Uint8Array(4), // Disk numbers.
    encodeUint16(entries.length), // Entries on this disk.
    encodeUint16(entries.length),
    encodeUint32(centralDirectory.length),
    encodeUint32(offset),
    new Uint8Array(2), // Comment length.
  ]);
}
