import { createTestServices } from '../../test/support/testServices';
import { createRuntime } from './runtime';

jest.mock('react-native', () => ({}));
jest.mock('../services/rendering/labelRenderer', () => ({ createLabelRenderer: ({ skia }) => ({ skia }) }));

function createFixture() {
  const loadSkia = jest.fn(async () => 'Skia');
  return { loadSkia, runtime: createRuntime({ ...createTestServices(), graphics: { loadSkia } }) };
}

it('loads the renderer once for concurrent requests', async () => {
  const { loadSkia, runtime } = createFixture();
  await Promise.all([runtime.loadRenderer(), runtime.loadRenderer()]);
  expect(loadSkia).toHaveBeenCalledTimes(1);
});

it('loads the renderer again after a failure', async () => {
  const { loadSkia, runtime } = createFixture();
  loadSkia.mockRejectedValueOnce(new Error('Skia failed to load'));
  await expect(runtime.loadRenderer()).rejects.toThrow('Skia failed to load');
  expect(await runtime.loadRenderer()).toEqual({ skia: 'Skia' });
});
