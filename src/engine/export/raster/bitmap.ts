export interface PixelSize {
  width: number;
  height: number;
}

export interface Bitmap extends PixelSize {
  /** Unpremultiplied RGBA, row by row from the top. */
  data: Uint8Array;
}
