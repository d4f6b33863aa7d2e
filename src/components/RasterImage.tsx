import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDataUri } from '../engine/export/raster/dataUri';

type PngFactory = () => Uint8Array;

/**
 * Fills its parent with the result of the memoised `createPng`. Rasterising blocks the JavaScript thread, so it waits
 * until the rest of the screen has rendered, and does not run while another screen covers this one.
 */
export function RasterImage({ createPng }: { createPng: PngFactory }): ReactElement | null {
  const isFocused = useIsFocused();
  const [createVisiblePng, setCreateVisiblePng] = useState<PngFactory | null>(null);
  const uri = useMemo(
    () => createVisiblePng && formatDataUri({ format: 'png', bytes: createVisiblePng() }),
    [createVisiblePng],
  );

  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(() => setCreateVisiblePng(() => createPng), 0);
    return () => clearTimeout(timer);
  }, [createPng, isFocused]);

  if (uri === null) return null;
  return (
    <Image
      testID="raster-image"
      source={{ uri }}
      contentFit="fill"
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
