import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { fill, launchEditor, press } from '../support/app';
import { buildDocument } from '../support/documents';
import { waitUntilSaved } from '../support/savedDocument';

const ELEMENTS = [
  { type: 'shape', name: 'Panel' },
  { type: 'text', content: 'Fig' },
];

async function openLayers() {
  const services = await launchEditor(buildDocument({ elements: ELEMENTS }));
  await press('Layers');
  return services;
}

async function inspectText() {
  const services = await openLayers();
  await press(/^Fig, Text/);
  await press('Edit Fig');
  return services;
}

/** Waits until the screen reader's focus moves to the heading with that name. */
async function expectFocusOn(name) {
  await waitFor(() => {
    const [{ props }, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect([eventType, props.role, props['aria-label'] ?? props.children]).toEqual(['focus', 'heading', name]);
  });
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
}

beforeEach(() => AccessibilityInfo.sendAccessibilityEvent.mockClear());

describe('without a touch on the canvas', () => {
  it('selects, edits, moves and resizes an element through Layers and the inspector', async () => {
    const services = await inspectText();

    await fill('Text content', 'Quince');
    await press('Position');
    await fill('X position', '6');
    await press('Move down 0.25 mm');
    await fill('Width', '30');
    await fill('Height', '10');

    await waitUntilSaved(services, { elements: [{}, { content: 'Quince', x: 6, y: 3.25, w: 30, h: 10 }] });
  });

  it('deletes an element through Layers', async () => {
    const services = await openLayers();

    await press(/^Fig, Text/);
    await press('More for Fig');
    await press('Delete');

    await waitUntilSaved(services, { elements: [{ name: 'Panel' }] });
  });
});

describe('the focus of the screen reader', () => {
  it('follows the panel of the Editor', async () => {
    await openLayers();
    await expectFocusOn('Layers');

    await press(/^Panel, Shape/);
    await press('Edit Panel');
    await expectFocusOn('Edit Panel');

    await press('Done');
    await expectFocusOn('Add to the label');
  });

  it('enters the colour editor, and returns to the inspector', async () => {
    await inspectText();
    await press('Style');

    await press('Custom colour');
    await expectFocusOn('Custom colour');

    await press('Back to Style');
    await expectFocusOn('Edit Fig');
  });

  it('enters a sheet, and returns to the panel under it', async () => {
    await openLayers();
    await press(/^Fig, Text/);

    await press('More for Fig');
    await expectFocusOn('Fig');

    await press('Close');
    await expectFocusOn('Layers');
  });

  it('enters a dialog', async () => {
    await openLayers();
    await press(/^Fig, Text/);
    await press('More for Fig');

    await press('Rename');

    await expectFocusOn('Rename element');
  });
});

it('announces the error of a field', async () => {
  await inspectText();
  await press('Position');

  fireEvent.changeText(screen.getByLabelText('Width'), 'wide');

  if (Platform.OS === 'ios') {
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('Enter a number', {
      queue: true,
    });
  } else {
    const liveRegion = screen.UNSAFE_getByProps({ role: 'alert', 'aria-live': 'polite', collapsable: false });
    expect(within(liveRegion).getByText('Enter a number')).toBeVisible();
  }
});
