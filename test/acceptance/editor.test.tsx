import { act, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { fill, launchEditor, press } from '../support/app';
import { dragOnCanvas, getCanvasView, pinchCanvas, tapCanvas } from '../support/canvas';
import { buildDocument } from '../support/documents';
import { waitUntilSaved } from '../support/savedDocument';
import { matchNumbers } from '../support/scene';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));

const SHAPE = { type: 'shape', x: 5, y: 5, w: 20, h: 10 };
const TEXT = { type: 'text', x: 10, y: 16, w: 20, h: 8, content: 'Fig jam' };

async function openEditor(fields, options = {}) {
  const services = await launchEditor(buildDocument(fields), options);
  await screen.findByRole('img', { name: 'Label canvas' });
  return services;
}

/** Returns the box, in millimetres, along the middle of the selection's 2-point outline. */
function getSelectionBox() {
  const { left, top, width, height } = StyleSheet.flatten(screen.getByTestId('selection-outline').props.style);
  const { x, y, scale } = getCanvasView();
  return { x: x + (left + 1) / scale, y: y + (top + 1) / scale, w: (width - 2) / scale, h: (height - 2) / scale };
}

function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('the canvas', () => {
  it('acceptance check 2: text dragged into the corner of a 40 mm circle is amber, and Preview warns', async () => {
    await openEditor({ die: { shape: 'circle', w: 40, h: 40 }, elements: [TEXT] });
    expect(screen.queryByText('Outside safe area')).toBeNull();

    await dragOnCanvas({ x: 15, y: 19 }, { x: 5, y: 3 });
    expect(screen.getByTestId('warning-outline')).toHaveStyle({ borderColor: '#f59e0b' });
    expect(screen.getByText('Outside safe area')).toBeVisible();

    await press('Preview');
    expect(await screen.findByHintText('Selects the element in the Editor')).toHaveTextContent(
      /Outside safe areaWarning.*Fig jam/,
    );
  });

  it('marks and counts the invalid barcode of the record that the stepper shows', async () => {
    const dataSource = { headers: ['Code'], rows: [['4006381333931'], ['4006381333932']] };
    await openEditor({ dataSource, elements: [{ type: 'barcode', payload: '{{Code}}' }] }, { isPro: true });
    expect(screen.queryByText('Invalid')).toBeNull();

    await press('Next record');
    expect(screen.getByText('Invalid')).toBeVisible();
    expect(screen.getByLabelText('1 error')).toBeVisible();
  });

  it('names an unknown token', async () => {
    await openEditor({ elements: [{ ...TEXT, content: 'Lot {{Batch}}' }] });
    expect(screen.getByText('{{Batch}}')).toBeVisible();
  });

  it('zooms about the point between the fingers', async () => {
    await openEditor({});
    const { x, y, scale } = getCanvasView();
    await pinchCanvas({ x: 0, y: 0 }, 2);
    expect(getCanvasView()).toEqual(matchNumbers({ x: x / 2, y: y / 2, scale: scale * 2 }));
  });

  it('opens a large label fitted, and shows its physical size on 1:1', async () => {
    await openEditor({ die: { w: 100, h: 150 } });
    expect(screen.getByRole('radio', { name: 'Fit' })).toBeChecked();

    await press('1:1');
    expect(getCanvasView().scale).toBeCloseTo(Platform.OS === 'ios' ? 6.04 : 6.3, 2);
  });

  it.each([
    ['shows the zoom picker beside a selection', { x: 10, y: 10, w: 20, h: 20 }, 1],
    ['hides the zoom picker where it would cover a handle', { x: 10, y: -18, w: 30, h: 48 }, 0],
  ])('%s', async (_name, box, expectedCount) => {
    await openEditor({ die: { shape: 'circle', w: 40, h: 40 }, elements: [{ ...SHAPE, ...box }] });

    await tapCanvas({ x: 20, y: 20 });

    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeVisible();
    expect(screen.queryAllByRole('radio', { name: 'Fit' })).toHaveLength(expectedCount);
  });
});

describe('a drag', () => {
  it('is one step to undo and redo', async () => {
    await openEditor({ elements: [SHAPE] });
    await dragOnCanvas({ x: 15, y: 10 }, { x: 20, y: 19 });

    await press('Undo');
    expect(getSelectionBox()).toEqual(matchNumbers({ x: 5, y: 5 }));
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
    await press('Redo');
    expect(getSelectionBox()).toEqual(matchNumbers({ x: 10, y: 14 }));
  });

  it.each([
    ['the system cancels it', { isCancelled: true }],
    ['a second finger joins it', { pointerCount: 2 }],
  ])('changes nothing when %s', async (_name, options) => {
    await openEditor({ elements: [SHAPE] });
    await tapCanvas({ x: 15, y: 10 });
    await dragOnCanvas({ x: 15, y: 10 }, { x: 20, y: 19 }, options);
    expect(getSelectionBox()).toEqual(matchNumbers({ x: 5, y: 5 }));
  });

  it('on a corner handle snaps the size to the safe area, with a haptic', async () => {
    const services = await openEditor({ elements: [SHAPE] });
    await tapCanvas({ x: 15, y: 10 });
    selectionAsync.mockClear();
    await dragOnCanvas({ x: 25, y: 15 }, { x: 47.7, y: 20 });

    expect(selectionAsync).toHaveBeenCalledTimes(1);
    await waitUntilSaved(services, { elements: [matchNumbers({ x: 5, y: 5, w: 43, h: 15 })] });
  });
});

describe('the action bar', () => {
  it('selects a duplicate, which the next action then applies to', async () => {
    const services = await openEditor({ elements: [SHAPE] });
    await tapCanvas({ x: 15, y: 10 });
    await press('Duplicate');
    await press('Send back');
    await waitUntilSaved(services, {
      elements: [
        { x: 6.5, z: 0 },
        { x: 5, z: 1 },
      ],
    });
  });

  it('locks an element against dragging', async () => {
    await openEditor({ elements: [SHAPE] });
    await tapCanvas({ x: 15, y: 10 });
    await press('Lock');
    await dragOnCanvas({ x: 15, y: 10 }, { x: 20, y: 19 });
    expect(getSelectionBox()).toEqual(matchNumbers({ x: 5, y: 5 }));
  });

  it('deletes the tapped element', async () => {
    const services = await openEditor({ elements: [SHAPE, TEXT] });
    await tapCanvas({ x: 15, y: 19 });
    await press('Delete');
    await waitUntilSaved(services, { elements: [{ type: 'shape' }] });
  });

  it('opens the Paywall when a free user duplicates a table', async () => {
    await openEditor({ elements: [{ type: 'table' }] });
    await tapCanvas({ x: 25, y: 15 });
    await press('Duplicate');
    expect(await screen.findByRole('button', { name: /^Buy Peelpress Pro/ })).toBeVisible();
  });
});

describe('the Editor', () => {
  it('acceptance check 5: Data opens the Paywall for a free user', async () => {
    await openEditor({});
    await press('Data');
    expect(await screen.findByRole('button', { name: /^Buy Peelpress Pro/ })).toBeVisible();
  });

  it('keeps a new name that a full disk refused, and saves it on Try again', async () => {
    const services = await openEditor({});
    services.files.isDiskFull = true;
    await press(/Name and settings/);
    await press('Rename');
    await fill('Name', 'Plum jam');
    await press('Save');
    expect(await screen.findByText(/^Not saved: your device is out of space/)).toBeVisible();

    services.files.isDiskFull = false;
    await press('Try again');
    expect(screen.queryByText(/^Not saved/)).toBeNull();
    await waitUntilSaved(services, { name: 'Plum jam' });
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    it('closes Layers, then clears the selection, then leaves', async () => {
      await openEditor({ elements: [SHAPE] });
      await tapCanvas({ x: 15, y: 10 });
      await press('Layers');

      await pressAndroidBack();
      expect(screen.getByRole('button', { name: 'Duplicate' })).toBeVisible();
      await pressAndroidBack();
      expect(screen.queryByTestId('selection-outline')).toBeNull();
      expect(screen.getByRole('button', { name: 'Print' })).toBeVisible();
      await pressAndroidBack();
      expect(screen.getByRole('tab', { name: 'Library' })).toBeVisible();
    });

    it('closes a screen above the Editor and keeps the selection', async () => {
      await openEditor({ elements: [SHAPE] });
      await tapCanvas({ x: 15, y: 10 });
      await press('Data');
      await pressAndroidBack();
      expect(screen.getByRole('button', { name: 'Duplicate' })).toBeVisible();
    });
  });
}
