import { act, fireEvent, screen } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import { Dimensions, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { launchEditor, press } from '../support/app';
import { doubleTapCanvas, getCanvasView, pinchCanvas, tapCanvas } from '../support/canvas';
import { buildDocument } from '../support/documents';

const TEXT = { type: 'text', x: 10, y: 16, w: 20, h: 8, content: 'Fig jam' };
const TEXT_POINT = { x: 15, y: 19 };

const keyboardListeners = new Set();
let keyboardHeight = 0;

function subscribeToKeyboard(listener) {
  keyboardListeners.add(listener);
  return () => keyboardListeners.delete(listener);
}

function useFakeKeyboardState(select) {
  const height = useSyncExternalStore(subscribeToKeyboard, () => keyboardHeight);
  return select({ height, isVisible: height > 0 });
}

function setKeyboardHeight(height) {
  keyboardHeight = height;
  return act(async () => keyboardListeners.forEach((listener) => listener()));
}

async function openEditorWithText(fields = {}) {
  await launchEditor(buildDocument({ elements: [{ ...TEXT, ...fields }] }));
  await screen.findByRole('img', { name: 'Label canvas' });
}

async function startTyping() {
  await doubleTapCanvas(TEXT_POINT);
  fireEvent(screen.getByLabelText('Text content'), 'focus');
  await setKeyboardHeight(300);
}

beforeEach(() => {
  keyboardHeight = 0;
  useKeyboardState.mockImplementation(useFakeKeyboardState);
});

describe('a double tap on text', () => {
  it('focuses its field once', async () => {
    await openEditorWithText();
    TextInput.prototype.focus.mockClear();

    await doubleTapCanvas(TEXT_POINT);

    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });

  it('focuses its field from another tab', async () => {
    await openEditorWithText();
    await tapCanvas(TEXT_POINT);
    await press('Style');
    TextInput.prototype.focus.mockClear();

    await doubleTapCanvas(TEXT_POINT);

    expect(TextInput.prototype.focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(['Text content']);
  });

  it.each([
    ['puts the caret at its end', 'Fig jam', { start: 7, end: 7 }],
    ['selects the whole sample text', 'Your text', { start: 0, end: 9 }],
  ])('%s', async (_name, content, expectedSelection) => {
    await openEditorWithText({ content });

    await doubleTapCanvas(TEXT_POINT);

    expect(screen.getByLabelText('Text content')).toHaveProp('selection', expectedSelection);
  });

  it('stops controlling the caret at the first key', async () => {
    await openEditorWithText();
    await doubleTapCanvas(TEXT_POINT);

    fireEvent.changeText(screen.getByLabelText('Text content'), 'Fig jam!');

    expect(screen.getByLabelText('Text content').props.selection).toBeUndefined();
  });
});

describe('the keyboard', () => {
  it('zooms the canvas out to the whole label', async () => {
    await openEditorWithText();
    const { scale } = getCanvasView();
    await pinchCanvas(TEXT_POINT, 4);

    await startTyping();

    expect(getCanvasView().scale).toBeCloseTo(scale, 6);
  });

  it('of another screen keeps the zoom of the covered canvas', async () => {
    await openEditorWithText();
    await tapCanvas(TEXT_POINT);
    await pinchCanvas(TEXT_POINT, 4);
    const { scale } = getCanvasView();
    await press(/Name and settings/);
    await press('Label settings');

    await setKeyboardHeight(300);
    await setKeyboardHeight(0);
    await press('Close');

    expect(getCanvasView().scale).toBeCloseTo(scale, 6);
  });

  it('replaces Done with a button that hides it', async () => {
    await openEditorWithText();

    await startTyping();

    expect(screen.getByRole('button', { name: 'Hide keyboard' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });

  it.each([
    ['Layers', 844],
    ['Font size', 844],
    ['Print', 640],
  ])('hides %s while it is open in a window of %i points', async (name, height) => {
    await openEditorWithText();
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), height } }));

    await startTyping();
    expect(screen.queryByRole('button', { name })).toBeNull();

    await setKeyboardHeight(0);
    expect(screen.getByRole('button', { name })).toBeVisible();
  });
});
