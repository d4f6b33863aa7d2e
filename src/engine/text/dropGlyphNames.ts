const TABLE_COUNT_OFFSET = 4;
const FIRST_RECORD_OFFSET = 12;
const RECORD_SIZE = 16;
const RECORD_TABLE_OFFSET = 8;
/** The ASCII bytes of `post`. */
const POST_TABLE_TAG = 0x706f7374;
const POST_VERSION_WITHOUT_NAMES = 0x00030000;

/**
 * Marks the `post` table of a TrueType file as having no glyph names, in place. Nothing here uses them, but fontkit
 * decodes them all before it returns any metric, which is a quarter of a first render on Hermes.
 */
export function dropGlyphNames(bytes: Uint8Array): void {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  for (let tableIndex = 0; tableIndex < view.getUint16(TABLE_COUNT_OFFSET); tableIndex++) {
    const recordOffset = FIRST_RECORD_OFFSET + tableIndex * RECORD_SIZE;
    if (view.getUint32(recordOffset) === POST_TABLE_TAG) {
      view.setUint32(view.getUint32(recordOffset + RECORD_TABLE_OFFSET), POST_VERSION_WITHOUT_NAMES);
    }
  }
}
