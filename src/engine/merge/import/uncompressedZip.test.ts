import { unzipSync } from 'fflate';
import { createUncompressedZip } from './uncompressedZip';

it.each([
  ['several entries', { 'a.xml': Uint8Array.of(1, 2), 'xl/b.xml': Uint8Array.of(3) }],
  ['an empty entry', { 'a.xml': new Uint8Array(0), 'b.xml': Uint8Array.of(3) }],
  ['a name outside ASCII', { 'Größe.xml': Uint8Array.of(1) }],
  ['an entry of more than 64 KiB', { 'a.xml': new Uint8Array(70_000), 'b.xml': Uint8Array.of(3) }],
])('writes an archive with %s that fflate reads', (_description, contents) => {
  const entries = Object.entries(contents).map(([name, content]) => ({ name, content, checksum: 0 }));
  expect(unzipSync(createUncompressedZip(entries))).toEqual(contents);
});
