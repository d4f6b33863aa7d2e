import { inflateSync } from 'node:zlib';
import { createStreamWriter } from './streamWriter';

function writeStream(fragments) {
  const writer = createStreamWriter();
  fragments.forEach(writer.addContent);
  return writer.finish();
}

it('stores a short stream without a filter', () => {
  const { bytes, filter } = writeStream(['q ', '\xff']);
  expect([filter, [...bytes]]).toEqual([undefined, [0x71, 0x20, 0xff]]);
});

it('compresses a long stream with its short first and last fragments', () => {
  const fragments = ['q ', '0 0 m '.repeat(1000), 'Q'];
  const { bytes, filter } = writeStream(fragments);
  expect([filter, inflateSync(bytes).toString()]).toEqual(['FlateDecode', fragments.join('')]);
});
