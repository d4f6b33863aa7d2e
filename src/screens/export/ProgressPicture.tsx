import { memo, useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LabelView } from '../../components/LabelView';
import { PageView } from '../../components/PageView';
import type { ExportPlan } from '../../engine/export/exportPlan';
import { getPageCells } from '../../engine/export/runLayout';
import { getFitScale, type Size } from '../../engine/geometry/box';
import type { DisplayList } from '../../engine/render/displayList';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';
import { isSheetOutput } from './outputDescriptions';

const WINDOW_HEIGHT_FRACTION = 0.21;
const MAX_WIDTH = 220;

interface ProgressPictureProps {
  plan: ExportPlan;
  displayList: DisplayList | null;
}

function OutputPage({
  plan,
  pageIndex,
  maxSize,
}: {
  plan: ExportPlan;
  pageIndex: number;
  maxSize: Size;
}): ReactElement {
  const cells = useMemo(() => getPageCells({ ...plan, ...plan.options }, pageIndex), [plan, pageIndex]);
  return <PageView stock={plan.stock} cells={cells} scale={getFitScale(plan.pageSize, maxSize)} />;
}

/** The first two sheets of the output, or else its first label. */
export const ProgressPicture = memo(function ProgressPicture({
  plan,
  displayList,
}: ProgressPictureProps): ReactElement {
  const styles = useStyles();
  const maxSize = { w: MAX_WIDTH, h: useWindowDimensions().height * WINDOW_HEIGHT_FRACTION };
  const hasBackPage = isSheetOutput(plan) && plan.pageCount > 1;
  return (
    <View aria-hidden style={[styles.viewport, { height: maxSize.h + 2 * SPACING.screen }]}>
      {hasBackPage && (
        <View style={styles.back}>
          <OutputPage plan={plan} pageIndex={1} maxSize={maxSize} />
        </View>
      )}
      <View style={[styles.front, hasBackPage && styles.offset]}>
        {isSheetOutput(plan) ? (
          <OutputPage plan={plan} pageIndex={0} maxSize={maxSize} />
        ) : (
          displayList && <LabelView displayList={displayList} maxSize={maxSize} />
        )}
      </View>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  viewport: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.tiny,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceRaised,
  },
  front: { transform: [{ rotate: '-4deg' }] },
  offset: { right: 36 },
  back: { position: 'absolute', transform: [{ translateX: 44 }, { rotate: '7deg' }, { scale: 0.92 }] },
}));
