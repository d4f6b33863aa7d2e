import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { createDeviceFilePicker } from './deviceFilePicker';
import { createDeviceImagePicker } from './deviceImagePicker';

/** The temporary files that exist, by URI. */
const mockFiles = new Map();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return {
      size: mockFiles.get(uri).length,
      bytes: async () => mockFiles.get(uri),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

const CANCELED_RESULT = { canceled: true, assets: null };
const ENCODED_BYTES = Uint8Array.of(4, 5, 6);
const { pickFile } = createDeviceFilePicker();
const { pickImage } = createDeviceImagePicker();

function mockSelection(picker, fields, bytes = Uint8Array.of(1, 2, 3)) {
  mockFiles.set('file:///cache/picked', bytes);
  picker.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/picked', ...fields }] });
}

/** Makes the manipulator decode any file to an image of `size`. Returns the `release` of all its native objects. */
function mockDecodedImage(size) {
  const release = jest.fn();
  const context = {
    release,
    resize(newSize) {
      size = newSize;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release,
      async saveAsync() {
        mockFiles.set('file:///cache/encoded', ENCODED_BYTES);
        return { uri: 'file:///cache/encoded', ...size };
      },
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return release;
}

beforeEach(() => {
  jest.resetAllMocks();
  mockFiles.clear();
  mockDecodedImage({ width: 400, height: 300 });
});

describe('the file picker', () => {
  it('returns the bytes after deleting the temporary copy', async () => {
    mockSelection(getDocumentAsync, { name: 'prices.csv' });
    const file = await pickFile();
    expect(mockFiles.size).toBe(0);
    expect([file.name, file.size, await file.readBytes()]).toEqual(['prices.csv', 3, Uint8Array.of(1, 2, 3)]);
  });

  it('reports the size of a file over 100 MB without its bytes', async () => {
    mockSelection(getDocumentAsync, { name: 'video.mov' }, { length: 104_857_601 });
    const file = await pickFile();
    expect(file.size).toBe(104_857_601);
    await expect(file.readBytes()).rejects.toThrow(RangeError);
  });

  it.each([
    ['ios', false],
    ['android', true],
  ])('on %s sets copyToCacheDirectory to %s, which leaves exactly one copy', async (platform, copyToCacheDirectory) => {
    Platform.OS = platform;
    getDocumentAsync.mockResolvedValue(CANCELED_RESULT);
    await pickFile();
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory });
  });

  it('returns null on cancel', async () => {
    getDocumentAsync.mockResolvedValue(CANCELED_RESULT);
    expect(await pickFile()).toBeNull();
  });
});

describe('the image picker', () => {
  it.each([
    ['image/heic', 'jpeg'],
    ['image/jpeg', 'jpeg'],
    ['image/webp', 'png'],
    [undefined, 'png'],
  ])('re-encodes %s as %s', async (mimeType, format) => {
    mockSelection(launchImageLibraryAsync, { mimeType });
    expect(await pickImage('photos')).toEqual({ format, bytes: ENCODED_BYTES, width: 400, height: 300 });
  });

  it.each([
    [
      { width: 6048, height: 8064 },
      { width: 3072, height: 4096 },
    ],
    [
      { width: 10_000, height: 1 },
      { width: 4096, height: 1 },
    ],
  ])('downscales %j to %j', async (size, expectedSize) => {
    mockSelection(getDocumentAsync, { mimeType: 'image/png' });
    mockDecodedImage(size);
    expect(await pickImage('files')).toMatchObject(expectedSize);
  });

  it('releases the context and both bitmaps of a downscaled image', async () => {
    mockSelection(getDocumentAsync, { mimeType: 'image/png' });
    const release = mockDecodedImage({ width: 8064, height: 6048 });
    await pickImage('files');
    expect(release).toHaveBeenCalledTimes(3);
  });

  it('deletes both temporary files', async () => {
    mockSelection(launchImageLibraryAsync, { mimeType: 'image/jpeg' });
    await pickImage('photos');
    expect(mockFiles.size).toBe(0);
  });

  it('rejects a damaged image and deletes its copy', async () => {
    mockSelection(getDocumentAsync, { mimeType: 'image/png' });
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: () => Promise.reject(new Error('Loading bitmap failed')),
      release: jest.fn(),
    });
    await expect(pickImage('files')).rejects.toThrow('Loading bitmap failed');
    expect(mockFiles.size).toBe(0);
  });

  it('opens the file picker when photo access is denied', async () => {
    launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    mockSelection(getDocumentAsync, { mimeType: 'image/png' });
    expect(await pickImage('photos')).toMatchObject({ format: 'png', bytes: ENCODED_BYTES });
  });

  it('does not open the file picker when the picked photo is unreadable', async () => {
    launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_FAILED_TO_READ_IMAGE' });
    await expect(pickImage('photos')).rejects.toEqual({ code: 'ERR_FAILED_TO_READ_IMAGE' });
    expect(getDocumentAsync).not.toHaveBeenCalled();
  });

  it('returns null on cancel', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);
    expect(await pickImage('photos')).toBeNull();
  });
});
