import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Die } from '../engine/document/schema';
import { getFitScale, type Size } from '../engine/geometry/box';
import { createDiePath } from '../engine/geometry/die';
import { formatPathData } from '../engine/geometry/path';
import { PAPER_COLORS } from '../theme/colors';
import { DieShadow } from './DieShadow';

interface LabelThumbnailProps {
  /** Identifies the label, so that a recycled list cell never shows its previous one. */
  id: string;
  die: Die;
  uri: string | null;
  maxSize: Size;
}

/** The image at `uri`, or the blank die until there is one, as large as fits in `maxSize` points. */
export function LabelThumbnail({ id, die, uri, maxSize }: LabelThumbnailProps): ReactElement {
  const scale = getFitScale(die, maxSize);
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
