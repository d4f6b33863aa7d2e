import { screen } from '@testing-library/react-native';
import * as proofResolution from '../../src/screens/preview/proofResolution';
import { launchApp, launchEditor, press } from '../support/app';
import { buildDocument } from '../support/documents';
import { findEditorTitle, listCardNames, renameInEditor } from '../support/library';

/** Renames the label to "Plum", and at once opens a screen that throws while rendering. */
async function failAfterEdit({ isDiskFull = false } = {}) {
  const services = await launchEditor(buildDocument());
  services.files.isDiskFull = isDiskFull;
  await renameInEditor('Plum');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(proofResolution, 'getProofDpi').mockImplementation(() => {
    throw new Error('Simulated render error');
  });
  await press('Preview');
  await screen.findByText('Something went wrong');
  [console.error, proofResolution.getProofDpi].forEach((spy) => spy.mockRestore());
  return services;
}

describe('after a render error', () => {
  it('leads back to the Library', async () => {
    await failAfterEdit();
    await press('Back to Library');
    expect(listCardNames()).toEqual(['Plum']);
  });

  it('has saved the latest edit for the next launch', async () => {
    const services = await failAfterEdit();
    screen.unmount();
    await launchApp({ services });
    expect(listCardNames()).toEqual(['Plum']);
  });

  it('keeps an edit that a full disk refused', async () => {
    await failAfterEdit({ isDiskFull: true });
    await press('Back to Library');
    await press('Test label');
    expect(await findEditorTitle('Plum')).toBeVisible();
  });
});
