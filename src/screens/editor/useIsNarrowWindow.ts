import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 380;

/** Whether the Editor's bars must drop their decoration to fit their text, on a small phone or with large text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
