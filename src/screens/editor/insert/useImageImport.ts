import type { StoredImage } from '../../../engine/insertion/newGraphics';
import { useTaskRunner } from '../../../hooks/useTaskRunner';
import type { ImageSource } from '../../../services/pickers/pickers';
import { importImageAsset } from '../../../store/editor/imageImport';
import { useAppDispatch } from '../../../store/hooks';

interface ImageImport {
  isImporting: boolean;
  /** Calls `onImport` once the picked image is an asset of the open document. It reports its own errors. */
  importImage(source: ImageSource, onImport: (image: StoredImage) => void): void;
}

export function useImageImport(): ImageImport {
  const dispatch = useAppDispatch();
  const { isRunning, runTask } = useTaskRunner();
  return {
    isImporting: isRunning,
    importImage: (source, onImport) =>
      runTask(async () => {
        const image = await dispatch(importImageAsset(source));
        if (image) onImport(image);
      }),
  };
}
