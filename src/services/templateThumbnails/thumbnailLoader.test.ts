import { createMemoryFileStore } from '../../../test/support/memoryFileStore';
import { createThumbnailCache } from './thumbnailCache';
import { createTemplateThumbnailLoader } from './thumbnailLoader';

/** Passing the returned `files` again simulates a restart. */
function createLoader({ files = createMemoryFileStore(), appVersion = '1.0.0' } = {}) {
  const renderer = { loadResources: jest.fn(), createThumbnail: jest.fn(async () => Uint8Array.of(1, 2, 3)) };
  const loadRenderer = jest.fn(async () => renderer);
  const loader = createTemplateThumbnailLoader(createThumbnailCache(files, appVersion), loadRenderer);
  const loadThumbnail = (id, signal = new AbortController().signal) => loader.loadThumbnail(id, signal);
  return { files, renderer, loadRenderer, loadThumbnail };
}

it('reads a cached thumbnail after a restart without loading the renderer', async () => {
  const firstLaunch = createLoader();
  await firstLaunch.loadThumbnail('giftTag');

  const { loadThumbnail, loadRenderer } = createLoader({ files: firstLaunch.files });
  expect(await loadThumbnail('giftTag')).toMatchObject({
    uri: 'memory:///template-thumbnails/1.0.0/giftTag.png',
    die: { shape: 'swing' },
    features: [],
  });
  expect(loadRenderer).not.toHaveBeenCalled();
});

it('replaces the cache of another app version', async () => {
  const { files, loadThumbnail } = createLoader();
  await Promise.all([loadThumbnail('giftTag'), loadThumbnail('jamSeal')]);
  await createLoader({ files, appVersion: '1.1.0' }).loadThumbnail('giftTag');
  expect([...files.contents.keys()]).toEqual([
    'template-thumbnails/1.1.0/giftTag.png',
    'template-thumbnails/1.1.0/giftTag.json',
  ]);
});

it('starts a template only after the previous one is stored', async () => {
  const { files, renderer, loadThumbnail } = createLoader();
  const storedFileCounts = [];
  renderer.loadResources.mockImplementation(() => storedFileCounts.push(files.contents.size));
  await Promise.all([loadThumbnail('giftTag'), loadThumbnail('jamSeal'), loadThumbnail('candle')]);
  expect(storedFileCounts).toEqual([0, 2, 4]);
});

it('renders a template once for concurrent requests', async () => {
  const { renderer, loadThumbnail } = createLoader();
  await Promise.all([loadThumbnail('giftTag'), loadThumbnail('giftTag')]);
  expect(renderer.createThumbnail).toHaveBeenCalledTimes(1);
});

it('does not load the renderer for an aborted request', async () => {
  const { loadRenderer, loadThumbnail } = createLoader();
  await expect(loadThumbnail('giftTag', AbortSignal.abort())).rejects.toMatchObject({ name: 'AbortError' });
  expect(loadRenderer).not.toHaveBeenCalled();
});

it('renders again after a failure', async () => {
  const { renderer, loadThumbnail } = createLoader();
  renderer.loadResources.mockRejectedValueOnce(new Error('Font read failed'));
  await expect(loadThumbnail('giftTag')).rejects.toThrow('Font read failed');
  expect((await loadThumbnail('giftTag')).uri).toBe('memory:///template-thumbnails/1.0.0/giftTag.png');
});

it('returns a data URI when the disk is full', async () => {
  const { files, loadThumbnail } = createLoader();
  files.isDiskFull = true;
  expect((await loadThumbnail('giftTag')).uri).toBe('data:image/png;base64,AQID');
});

it.each([1, 2, 3])('renders again after a write that was interrupted at step %d', async (stepCount) => {
  const { files, loadThumbnail } = createLoader();
  files.interruptAfter(stepCount);
  await loadThumbnail('giftTag');
  files.resume();

  const secondLaunch = createLoader({ files });
  await secondLaunch.loadThumbnail('giftTag');
  expect(secondLaunch.renderer.createThumbnail).toHaveBeenCalledTimes(1);
});
