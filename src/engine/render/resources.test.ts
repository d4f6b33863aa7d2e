import { loadNodeSkia, readNodeFontFile } from '../../../scripts/support/nodeGraphics';
import { buildBitmap, encodePng } from '../../../test/support/bitmaps';
import { buildDocument } from '../../../test/support/documents';
import { TEST_DATES } from '../../../test/support/render';
import { createRecordSet } from '../merge/records';
import { renderLabel } from './renderLabel';
import { createResourceLoader } from './resources';

const PNG_BYTES = encodePng(buildBitmap(3, 2, () => [0, 0, 0, 255]));
const IMAGE_DOCUMENT = buildDocument({ elements: [{ type: 'image' }] });
const TEAS = {
  headers: ['Name', 'Kanji'],
  rows: [
    ['Sencha', ''],
    ['Gyokuro', '玉露'],
  ],
};

async function createLoader(overrides = {}) {
  const sources = {
    skia: await loadNodeSkia(),
    readFontFile: jest.fn(readNodeFontFile),
    readAsset: jest.fn(async () => PNG_BYTES),
    formatDate: (date) => date.toLocaleDateString('ja-JP', { dateStyle: 'long' }),
    ...overrides,
  };
  return { ...createResourceLoader(sources), ...sources };
}

const buildTextFields = (content, fields = {}) => ({ elements: [{ type: 'text', content, ...fields }] });

describe('fonts', () => {
  it.each([
    ['Latin text and special spaces', buildTextFields('Crème\u202f€\u3000\ufe0f\r\n'), []],
    ['the style of an element', buildTextFields('Fig', { font: 'lora', weight: 700 }), ['Lora_700Bold']],
    [
      'Greek in a font without it',
      buildTextFields('γ', { font: 'lora', weight: 700 }),
      ['Lora_700Bold', 'Roboto_700Bold'],
    ],
    ['emoji', buildTextFields('🍓 ❤️ ⭐ 🇫🇷 👩‍🍳'), []],
    ['scripts that no font has', buildTextFields('ש ع ก 한'), []],
    ['a hidden element', buildTextFields('茶', { hidden: true }), []],
    ["the document's CJK font", { ...buildTextFields('茶'), cjkFont: 'noto-sans-jp' }, ['NotoSansJP_400Regular']],
    [
      'a character that the first CJK font lacks',
      { ...buildTextFields('们'), cjkFont: 'noto-sans-jp' },
      ['NotoSansJP_400Regular', 'NotoSansSC_400Regular'],
    ],
    ['a later row of a used column', { ...buildTextFields('{{Kanji}}'), dataSource: TEAS }, ['NotoSansSC_400Regular']],
    ['an unused CJK column', { ...buildTextFields('{{Name}}'), dataSource: TEAS }, []],
    ['a CJK token name', { ...buildTextFields('{{品名}}'), dataSource: { headers: ['品名'], rows: [['Fig']] } }, []],
    [
      'a serial prefix',
      { ...buildTextFields('{{serial}}'), dataSource: { serial: { start: 1, step: 1, pad: 0, prefix: '箱' } } },
      ['NotoSansSC_400Regular'],
    ],
    ['the date format', buildTextFields('{{date+30}}'), ['NotoSansSC_400Regular']],
    ['the header row of a table', { elements: [{ type: 'table', headerRow: true }] }, ['Roboto_700Bold']],
    [
      'the name of a spot layer',
      { spotLayers: [{ id: 'foil-1', kind: 'foil', name: '箔' }] },
      ['NotoSansSC_400Regular'],
    ],
  ])('reads only what is needed for %s', async (_, fields, expectedFiles) => {
    const { loadResources, readFontFile } = await createLoader();
    await loadResources(buildDocument(fields));
    expect(readFontFile.mock.calls.flat()).toEqual(['Roboto_400Regular', 'IBMPlexMono_400Regular', ...expectedFiles]);
  });

  it('reads a file once for concurrent loads', async () => {
    const { loadResources, readFontFile } = await createLoader();
    await Promise.all([loadResources(buildDocument()), loadResources(buildDocument({ id: 'document-2' }))]);
    expect(readFontFile).toHaveBeenCalledTimes(2);
  });

  it('reads a file again after a failure', async () => {
    const { loadResources, readFontFile } = await createLoader();
    readFontFile.mockRejectedValueOnce(new Error('Read failed'));
    await expect(loadResources(buildDocument())).rejects.toThrow('Read failed');
    expect((await loadResources(buildDocument())).fonts.size).toBe(2);
  });

  it('renders in Roboto until the font of an element is loaded', async () => {
    const { loadResources } = await createLoader();
    const document = buildDocument(buildTextFields('Fig', { font: 'lora' }));
    const record = createRecordSet(null, TEST_DATES).getRecord(0);
    const getFaceName = (resources) =>
      renderLabel(document, record, resources).displayList.items[0].nodes[0].runs[0].sequences[0].face.postscriptName;
    expect(getFaceName(await loadResources(buildDocument()))).toBe('Roboto-Regular');
    expect(getFaceName(await loadResources(document))).toBe('Lora-Regular');
  });
});

describe('getLoadedResources', () => {
  it('returns the same resources after an edit that needs no other file', async () => {
    const { loadResources, getLoadedResources } = await createLoader();
    const resources = await loadResources(buildDocument(buildTextFields('Fig')));
    expect(getLoadedResources(buildDocument(buildTextFields('Figs')))).toBe(resources);
  });

  it.each([
    ['a fallback font', buildDocument(buildTextFields('茶'))],
    ['an image', IMAGE_DOCUMENT],
  ])('returns null after an edit that needs %s', async (_, document) => {
    const { loadResources, getLoadedResources } = await createLoader();
    await loadResources(buildDocument());
    expect(getLoadedResources(document)).toBeNull();
  });
});

describe('images', () => {
  it('reads an image once for each document', async () => {
    const { loadResources, readAsset } = await createLoader();
    for (const id of ['first', 'second', 'first']) await loadResources({ ...IMAGE_DOCUMENT, id });
    expect(readAsset.mock.calls).toEqual([
      ['first', 'assets/photo.png'],
      ['second', 'assets/photo.png'],
    ]);
  });

  it('keeps the image of a newer version when an earlier load finishes last', async () => {
    const { loadResources, getLoadedResources, readAsset } = await createLoader();
    const newerDocument = buildDocument({ elements: [{ type: 'image', assetPath: 'newer.png' }] });
    let resolveRead;
    readAsset.mockReturnValueOnce(new Promise((resolve) => (resolveRead = resolve)));
    const earlierLoad = loadResources(IMAGE_DOCUMENT);
    await loadResources(newerDocument);
    resolveRead(PNG_BYTES);
    await earlierLoad;
    expect(getLoadedResources(newerDocument)).not.toBeNull();
  });

  it('treats an unreadable file as missing', async () => {
    const { loadResources } = await createLoader({ readAsset: () => Promise.reject(new Error('Read failed')) });
    expect((await loadResources(IMAGE_DOCUMENT)).images.get('assets/photo.png')).toBeNull();
  });

  it('finds a file that was missing at the previous load', async () => {
    const { loadResources, readAsset } = await createLoader();
    readAsset.mockResolvedValueOnce(null);
    await loadResources(IMAGE_DOCUMENT);
    expect((await loadResources(IMAGE_DOCUMENT)).images.get('assets/photo.png')).toMatchObject({ width: 3, height: 2 });
  });
});
