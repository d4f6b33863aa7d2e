import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

// The Hermes command-line program cannot read or write files, so inputs and results travel as JSON.

export function serializeValue(value: unknown): string {
  return JSON.stringify(value, (_key, member) =>
    member instanceof Uint8Array ? { base64: toBase64(member) } : member,
  );
}

export function parseValue<Value>(json: string): Value {
  return JSON.parse(json, (_key, member) => (typeof member?.base64 === 'string' ? fromBase64(member.base64) : member));
}
