import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { fill, flushPromises, press } from './app';

/** Sorted alphabetically, because FlashList's tree order is not its visual order. */
export function listCardNames() {
  return screen
    .queryAllByRole('button', { name: /^More actions for / })
    .map((button) => button.props.accessibilityLabel.replace('More actions for ', ''))
    .sort();
}

export async function findEditorTitle(name) {
  await screen.findByLabelText('Label canvas');
  return screen.findByRole('button', { name: `${name}, 50 × 30 mm. Name and settings` });
}

export async function renameInEditor(name) {
  await screen.findByLabelText('Label canvas');
  await press(/Name and settings/);
  await press('Rename');
  await fill('Name', name);
  await press('Save');
}

export async function pullToRefresh() {
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await flushPromises();
}
