import { fromBase64 } from '@exodus/bytes/base64.js';
import { TextEncoder } from '@exodus/bytes/encoding.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';

declare const print: (...values: unknown[]) => void;

// React Native has these globals, and the Hermes command-line program does not.
Object.assign(globalThis, {
  TextEncoder,
  atob: (text: string) => latin1toString(fromBase64(text)),
  console: { log: print, warn: print, error: print },
});
