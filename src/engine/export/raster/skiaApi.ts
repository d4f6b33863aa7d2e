import type { Skia } from '@shopify/react-native-skia';

/** The engine takes Skia as a parameter, so that the same code runs on native Skia and on CanvasKit. */
export type SkiaApi = Pick<
  typeof Skia,
  | 'AnimatedImage'
  | 'Color'
  | 'Data'
  | 'Image'
  | 'ImageFilter'
  | 'Matrix'
  | 'Paint'
  | 'Path'
  | 'PathBuilder'
  | 'PathEffect'
  | 'Shader'
  | 'Surface'
>;
