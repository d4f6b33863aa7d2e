import { randomUUID } from 'expo-crypto';
import type { StoredImage } from '../../engine/insertion/newGraphics';
import { convertToMegabytes, LIMITS } from '../../engine/limits';
import type { ImageAsset } from '../../engine/render/displayList';
import type { ImageSource } from '../../services/pickers/pickers';
import { messageShown } from '../messageSlice';
import { reportStorageError } from '../storageErrors';
import type { AppThunk } from '../store';
import { selectIsDocumentOpen } from './saveSlice';
import { selectDocument } from './selectors';

/** A label file holds its images in base64. */
const BASE64_SIZE_RATIO = 4 / 3;

function doImagesFitLabelFile(images: readonly (ImageAsset | null)[]): boolean {
  const byteCount = images.reduce((sum, image) => sum + (image?.bytes.length ?? 0), 0);
  return byteCount * BASE64_SIZE_RATIO < LIMITS.documentFileBytes;
}

function pickImage(source: ImageSource): AppThunk<Promise<ImageAsset | null>> {
  return async (dispatch, _getState, { services, i18n }) => {
    try {
      return await services.imagePicker.pickImage(source);
    } catch {
      dispatch(messageShown({ tone: 'error', text: i18n.t('layers.image.unreadable') }));
      return null;
    }
  };
}

function storeImage(image: ImageAsset): AppThunk<Promise<StoredImage | null>> {
  return async (dispatch, getState, { repository, getLoadedRenderer, i18n }) => {
    const document = selectDocument(getState());
    const otherImages = getLoadedRenderer()?.getLoadedResources(document)?.images.values() ?? [];
    if (!doImagesFitLabelFile([image, ...otherImages])) {
      const limit = convertToMegabytes(LIMITS.documentFileBytes);
      dispatch(messageShown({ tone: 'error', text: i18n.t('layers.image.tooLarge', { limit }) }));
      return null;
    }

    const assetPath = `assets/${randomUUID()}.${image.format}`;
    try {
      await repository.writeAsset(document.id, assetPath, image.bytes);
      return { assetPath, width: image.width, height: image.height };
    } catch (error) {
      dispatch(reportStorageError(error));
      return null;
    }
  };
}

/**
 * Lets the user pick an image, and stores it as an asset of the open document. Returns null when the user cancels or
 * leaves the document meanwhile, and with a message on failure.
 */
export function importImageAsset(source: ImageSource): AppThunk<Promise<StoredImage | null>> {
  return async (dispatch, getState) => {
    const { id } = selectDocument(getState());
    const isStillOpen = (): boolean => selectIsDocumentOpen(getState()) && selectDocument(getState()).id === id;
    const image = await dispatch(pickImage(source));
    if (!image || !isStillOpen()) return null;
    const storedImage = await dispatch(storeImage(image));
    return isStillOpen() ? storedImage : null;
  };
}
