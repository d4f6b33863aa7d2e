import { TextDecoder } from '@exodus/bytes/encoding.js';

// Expo's TextDecoder supports UTF-8 only, and fontkit constructs an ASCII decoder when it is imported.
globalThis.TextDecoder = TextDecoder;
