import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getFitScale, type Size } from '../engine/geometry/box';
import { createDiePath } from '../engine/geometry/die';
import { formatPathData } from '../engine/geometry/path';
import type { ReadableSummary } from '../services/documents/documentSummary';
import { useRuntime } from '../store/hooks';
import { PAPER_COLORS } from '../theme/colors';
import { DieShadow } from './DieShadow';

/** While a URI loads, it returns the same document's previous one, but never that of a recycled list cell. */
function useThumbnailUri({ id, thumbnail }: ReadableSummary): string | null {
  const { files } = useRuntime().services;
  const [source, setSource] = useState<{ id: string; uri: string } | null>(null);
  const path = thumbnail?.path;

  useEffect(() => {
    if (path === undefined) return;
    let isCurrent = true;
    void files.getDisplayUri(path).then((uri) => isCurrent && setSource({ id, uri }));
    return () => {
      isCurrent = false;
    };
  }, [files, id, path]);

  return source?.id === id ? source.uri : null;
}

/** A document's stored thumbnail, or its blank die until it has one, as large as fits in `maxSize` points. */
export function DocumentThumbnail({ summary, maxSize }: { summary: ReadableSummary; maxSize: Size }): ReactElement {
  const { id, die } = summary;
  const scale = getFitScale(die, maxSize);
  const uri = useThumbnailUri(summary);
  return (
    <DieShadow die={die} scale={scale}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={id}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Svg width={die.w * scale} height={die.h * scale} viewBox={`0 0 ${die.w} ${die.h}`}>
          <Path d={formatPathData(createDiePath(die))} fill={PAPER_COLORS.sheet} fillRule="evenodd" />
        </Svg>
      )}
    </DieShadow>
  );
}
