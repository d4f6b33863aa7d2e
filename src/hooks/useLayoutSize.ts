import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../engine/geometry/box';

/** Returns a view's size, which is `estimatedSize` until the view calls the returned `onLayout` handler. */
export function useLayoutSize(estimatedSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(estimatedSize);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize({ w: layout.width, h: layout.height });
  }, []);
  return [size, handleLayout];
}
