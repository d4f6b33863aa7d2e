import type { ReactElement } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { getFitScale, type Size } from '../engine/geometry/box';
import { createDiePath } from '../engine/geometry/die';
import { formatPathData } from '../engine/geometry/path';
import type { DisplayList } from '../engine/render/displayList';
import { PAPER_COLORS } from '../theme/colors';
import { DieShadow } from './DieShadow';
import { LabelArtwork, useSvgId } from './LabelArtwork';

/** The finished label on white paper, cut to its die, inside an `Svg` whose user unit is the millimetre. */
export function TrimmedLabel({ displayList }: { displayList: DisplayList }): ReactElement {
  const clipId = useSvgId();
  const diePathData = formatPathData(createDiePath(displayList.die));
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={diePathData} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} clipRule="evenodd">
        <Path d={diePathData} fill={PAPER_COLORS.sheet} fillRule="evenodd" />
        <LabelArtwork items={displayList.items} />
      </G>
    </>
  );
}

/** A label with a drop shadow, as large as fits in `maxSize` points. */
export function LabelView({ displayList, maxSize }: { displayList: DisplayList; maxSize: Size }): ReactElement {
  const { die } = displayList;
  const scale = getFitScale(die, maxSize);
  return (
    <DieShadow die={die} scale={scale}>
      <Svg width={die.w * scale} height={die.h * scale} viewBox={`0 0 ${die.w} ${die.h}`}>
        <TrimmedLabel displayList={displayList} />
      </Svg>
    </DieShadow>
  );
}
