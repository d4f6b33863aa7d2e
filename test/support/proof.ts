import { screen, within } from '@testing-library/react-native';
import { flushPromises } from './app';
import { decodeBitmap } from './bitmaps';

/** Returns the bitmap that Preview shows. */
export async function readProof() {
  const proof = await screen.findByLabelText('Proof of the label');
  await flushPromises();
  const [{ uri }] = within(proof).getByTestId('raster-image', { includeHiddenElements: true }).props.source;
  return decodeBitmap(Buffer.from(uri.split(',')[1], 'base64'));
}
