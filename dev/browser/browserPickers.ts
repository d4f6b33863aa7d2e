import { LIMITS } from '../../src/engine/limits';
import type { FilePicker, ImagePicker } from '../../src/services/pickers/pickers';
import { chooseFile, readBytes } from './browserFiles';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = await chooseFile();
    return file && { name: file.name, size: file.size, readBytes: () => readBytes(file) };
  },
};

export const browserImagePicker: ImagePicker = {
  async pickImage() {
    const file = await chooseFile('image/*');
    if (!file) return null;

    const bitmap = await createImageBitmap(file);
    const scale = Math.min(1, LIMITS.imageSidePixels / Math.max(bitmap.width, bitmap.height));
    const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.round(side * scale));
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const format = file.type === 'image/jpeg' ? 'jpeg' : 'png';
    return { format, width, height, bytes: await readBytes(await canvas.convertToBlob({ type: `image/${format}` })) };
  },
};
