import type { ImageAsset } from '../../engine/render/displayList';

export interface PickedFile {
  name: string;
  /** In bytes, so that an oversized file can be refused before it is read. */
  size: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export type ImageSource = 'photos' | 'files';

export interface ImagePicker {
  /**
   * Returns an upright PNG or JPEG within `LIMITS.imageSidePixels`, or null when the user cancels.
   * Rejects when the picked file is not a readable image.
   */
  pickImage(source: ImageSource): Promise<ImageAsset | null>;
}
