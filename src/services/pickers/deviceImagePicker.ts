import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { LIMITS } from '../../engine/limits';
import type { ImageAsset } from '../../engine/render/displayList';
import type { ImagePicker } from './pickers';

interface PickedImage {
  uri: string;
  mimeType?: string;
}

/** Camera formats. Any other format can have transparency, and is stored as PNG. */
const PHOTO_MIME_TYPE = /^image\/(jpe?g|hei[cf])/;

async function pickFromFiles(): Promise<PickedImage | undefined> {
  const { assets } = await getDocumentAsync({ type: 'image/*' });
  return assets?.[0];
}

async function pickFromPhotos(): Promise<PickedImage | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0];
}

/** Re-encoding converts HEIC and applies the EXIF rotation. */
async function reencodeImage({ uri, mimeType = '' }: PickedImage): Promise<ImageAsset> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > LIMITS.imageSidePixels) {
    const longerSide = image.width >= image.height ? 'width' : 'height';
    image = await context.resize({ [longerSide]: LIMITS.imageSidePixels }).renderAsync();
  }

  const format = PHOTO_MIME_TYPE.test(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
  const { uri: encodedUri, width, height } = await image.saveAsync({ format, compress: 0.92 });
  const encodedFile = new File(encodedUri);
  const bytes = await encodedFile.bytes();
  encodedFile.delete();
  return { format, bytes, width, height };
}

export function createDeviceImagePicker(): ImagePicker {
  return {
    async pickImage(source) {
      // The photo picker rejects when photo access is denied or restricted.
      const image = await (source === 'photos' ? pickFromPhotos().catch(pickFromFiles) : pickFromFiles());
      return image ? reencodeImage(image) : null;
    },
  };
}
