/** File systems allow 255 bytes. This leaves room for a document id and an extension. */
const MAX_NAME_BYTES = 160;
const FALLBACK_NAME = 'Peelpress';

/** Control characters, bidirectional overrides, and the characters that iOS, Android or Windows reserve. */
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069/\\:*?"<>|]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let byteCount = 0;
  let truncatedText = '';
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxByteCount) break;
    truncatedText += character;
  }
  return truncatedText;
}

/** Returns `name` as a file name without an extension that is valid on every platform. Every script is kept. */
export function sanitizeFileName(name: string): string {
  const visibleName = name
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/ +/g, ' ')
    .replace(/^[\s.]+/, '');
  const shortName = truncateToBytes(visibleName, MAX_NAME_BYTES).replace(/[\s.]+$/, '');
  return shortName.replace(WINDOWS_DEVICE_NAME, '$1_') || FALLBACK_NAME;
}
