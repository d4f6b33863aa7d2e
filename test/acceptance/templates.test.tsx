import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { TemplateCollage } from '../../src/components/TemplateCollage';
import { createDocumentRepository } from '../../src/services/documents/documentRepository';
import { launchApp, openTab, press } from '../support/app';

function layOutCollage() {
  const [frame] = screen.UNSAFE_getByType(TemplateCollage).children;
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 350, height: 340 } } });
  return waitFor(() => expect(screen.UNSAFE_queryAllByType(Image).length).toBe(6));
}

async function loadOnlyDocument({ files, keyValueStore }) {
  const repository = createDocumentRepository(files, keyValueStore);
  const [{ id }] = await repository.listSummaries();
  return (await repository.loadDocument(id)).document;
}

describe('the collage of the empty Library', () => {
  it('reads no CJK font, even in Japanese', async () => {
    const { graphics } = await launchApp({ languageTag: 'ja-JP' });
    await layOutCollage();
    expect(graphics.readFontFile).not.toHaveBeenCalledWith(expect.stringMatching(/^NotoSans/));
  });

  it('does not load the engine on a later launch', async () => {
    const services = await launchApp();
    await layOutCollage();
    screen.unmount();

    const loadSkia = jest.spyOn(services.graphics, 'loadSkia');
    await launchApp({ services });
    await layOutCollage();
    expect(loadSkia).not.toHaveBeenCalled();
  });
});

describe('a free template', () => {
  it('opens in the Editor without Pro', async () => {
    await launchApp();
    await openTab('Browse templates');
    await press('Jam seal');
    expect(await screen.findByRole('button', { name: 'Jam seal, Ø 60 mm. Name and settings' })).toBeVisible();
  });

  it('takes the language, unit and paper of the user', async () => {
    const services = await launchApp({ languageTag: 'de-US' });
    await openTab('Vorlagen');
    await press('Geschenkanhänger');
    await screen.findByRole('button', { name: 'Barcode' });
    expect(await loadOnlyDocument(services)).toMatchObject({
      name: 'Geschenkanhänger',
      unit: 'in',
      customStock: { pageW: 215.9, pageH: 279.4 },
    });
  });
});

describe('a Pro template', () => {
  it('names what it demonstrates', async () => {
    await launchApp();
    await openTab('Templates');
    await press('Pro, locked');
    const card = within(screen.getByRole('button', { name: 'Foil reserve wine' }));
    expect(await card.findByText('Data · Serials · Spot layers')).toBeVisible();
  });

  it('opens the Paywall for a free user', async () => {
    await launchApp();
    await openTab('Templates');
    await press('Pro, locked');
    await press('Foil reserve wine');
    expect(screen.getByText('Start from templates that are ready to run.')).toBeVisible();
  });

  it('opens with its sample data for a Pro user', async () => {
    const services = await launchApp({ isPro: true });
    await openTab('Templates');
    await press('Pro');
    await press('Foil reserve wine');
    await screen.findByRole('button', { name: 'Barcode' });
    expect((await loadOnlyDocument(services)).dataSource.fileName).toBe('cellar.csv');
  });
});
