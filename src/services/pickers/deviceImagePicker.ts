import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { LIMITS } from '../../engine/limits';
import { getErrorCode } from '../errorCode';
import { consumeTemporaryFile } from './consumeTemporaryFile';
import { pickDocument } from './pickDocument';
import type { ImagePicker } from './pickers';

/** A temporary copy of the user's image. */
interface PickedImage {
  uri: string;
  mimeType?: string;
}

/** Camera formats. Any other format can have transparency, and is stored as PNG. */
const PHOTO_MIME_TYPE = /^image\/(jpe?g|hei[cf]|x-adobe-dng)/;
const JPEG_QUALITY = 0.92;
/** The errors that expo-image-picker raises after the user has picked, such as ERR_FAILED_TO_READ_IMAGE. */
const UNREADABLE_IMAGE_CODE = /^ERR_(FAILED_|INVALID_MEDIA_TYPE)/;

function pickFromFiles(): Promise<PickedImage | undefined> {
  return pickDocument('image/*');
}

/** The system's photo picker needs no permission, but a device policy can deny it. The file picker then opens. */
async function pickFromPhotos(): Promise<PickedImage | undefined> {
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0];
  } catch (error) {
    if (UNREADABLE_IMAGE_CODE.test(getErrorCode(error) ?? '')) throw error;
    return pickFromFiles();
  }
}

/** Writes a temporary file. Re-encoding converts HEIC and applies the EXIF rotation. */
async function reencodeImage(uri: string, format: SaveFormat): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // A 48-megapixel photo decodes to 190 MB, which must not wait for garbage collection.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    const scale = LIMITS.imageSidePixels / Math.max(image.width, image.height);
    if (scale < 1) {
      // Given one side, Android would truncate the other, possibly to 0.
      const [width, height] = [image.width, image.height].map((side) => Math.max(1, Math.round(side * scale)));
      image = await context.resize({ width, height }).renderAsync();
      nativeObjects.push(image);
    }
    return await image.saveAsync({ format, compress: JPEG_QUALITY });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export function createDeviceImagePicker(): ImagePicker {
  return {
    async pickImage(source) {
      const image = await (source === 'photos' ? pickFromPhotos() : pickFromFiles());
      if (!image) return null;
      const format = PHOTO_MIME_TYPE.test(image.mimeType ?? '') ? SaveFormat.JPEG : SaveFormat.PNG;
      const { uri, width, height } = await consumeTemporaryFile(image.uri, () => reencodeImage(image.uri, format));
      return { format, width, height, bytes: await consumeTemporaryFile(uri, (file) => file.bytes()) };
    },
  };
}
