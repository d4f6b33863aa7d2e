import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { shallowEqual } from 'react-redux';
import { LabelArtwork } from '../../../components/LabelArtwork';
import type { Die } from '../../../engine/document/schema';
import { createDiePath } from '../../../engine/geometry/die';
import { formatPathData } from '../../../engine/geometry/path';
import type { DisplayItem } from '../../../engine/render/displayList';
import { PAPER_COLORS } from '../../../theme/colors';
import { CanvasSvg } from './CanvasSvg';
import type { CanvasView } from './canvasView';

interface ArtworkLayerProps {
  view: CanvasView;
  items: readonly DisplayItem[];
  /** Draws white paper of this shape behind the items. */
  paper?: Die;
}

export const ArtworkLayer = memo(
  function ArtworkLayer({ view, items, paper }: ArtworkLayerProps): ReactElement | null {
    if (items.length === 0 && !paper) return null;
    return (
      <CanvasSvg view={view}>
        {paper && <Path d={formatPathData(createDiePath(paper))} fill={PAPER_COLORS.sheet} fillRule="evenodd" />}
        <LabelArtwork items={items} />
      </CanvasSvg>
    );
  },
  (previous, next) =>
    previous.view === next.view && previous.paper === next.paper && shallowEqual(previous.items, next.items),
);
