import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { PageView } from '../../components/PageView';
import { useContentWidth } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { getCellCount } from '../../engine/export/imposition';
import { findNearestCellIndex, getPageCells } from '../../engine/export/runLayout';
import { getFitScale } from '../../engine/geometry/box';
import { SPACING } from '../../theme/metrics';
import { CellMarks } from './CellMarks';
import { PAGE_LIST_WIDTH, PageList } from './PageList';
import { ROLL_HEAD_HEIGHT, RollHead } from './RollHead';
import type { RunPages } from './useRunPages';

/** Leaves the first control in view below the page. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.48;
const MIN_STAGE_HEIGHT = 360;
const MAX_TAP_DISTANCE = 10;

interface PageStageProps {
  pages: RunPages;
  onSelectCell: (cellIndex: number) => void;
}

/** The current page beside the list of pages. A tap on the first sheet selects a cell. */
export function PageStage({ pages, onSelectCell }: PageStageProps): ReactElement {
  const { t } = useTranslation();
  const { layout, pageIndex } = pages;
  const { stock } = layout;
  const cells = useMemo(() => getPageCells(layout, pageIndex), [layout, pageIndex]);
  const isRoll = stock.kind === 'roll';
  const stageHeight = Math.max(MIN_STAGE_HEIGHT, useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION);
  const maxSize = {
    w: useContentWidth() - PAGE_LIST_WIDTH - SPACING.gap,
    h: stageHeight - (isRoll ? ROLL_HEAD_HEIGHT : 0),
  };
  const scale = getFitScale({ w: stock.pageW, h: stock.pageH }, maxSize);
  const hasStartPosition = pageIndex === 0 && !isRoll && getCellCount(stock) > 1;

  const tap = Gesture.Tap()
    .withTestId('page-tap')
    .enabled(hasStartPosition)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(({ x, y }) => onSelectCell(findNearestCellIndex(stock, { x: x / scale, y: y / scale })));

  return (
    <Row style={styles.stage}>
      <GestureDetector gesture={tap}>
        <View
          accessible
          role="img"
          aria-label={pages.getPageName(pageIndex)}
          accessibilityHint={t('output.labelCount', { count: cells.labels.length })}
          collapsable={false}
        >
          {isRoll && <RollHead width={stock.pageW * scale} />}
          <PageView stock={stock} cells={cells} scale={scale} />
          {hasStartPosition && <CellMarks stock={stock} cells={cells} scale={scale} />}
        </View>
      </GestureDetector>
      <PageList pages={pages} />
    </Row>
  );
}

const styles = StyleSheet.create({ stage: { alignItems: 'flex-start', justifyContent: 'center' } });
