import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useContentWidth } from '../../../components/Screen';
import { NO_SCROLL_ANCHORING } from '../../../components/scrollAnchoring';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useCurrentRecord } from '../../../hooks/useRecords';
import { SPACING } from '../../../theme/metrics';
import { CHARACTER_WIDTH, COLUMN_GAP, getMountedColumns, layoutPreviewColumns } from './previewColumns';
import { MAX_PREVIEW_FONT_SCALE, PreviewRow, type PreviewGrid } from './PreviewRow';

const PREVIEW_ROW_COUNT = 50;
const ROW_HEIGHT = 32;
const VISIBLE_ROW_COUNTS = { phone: 4, tablet: 8 };

interface PreviewBodyProps {
  dataSource: DataSource;
  rows: DataSource['rows'];
  grid: PreviewGrid;
}

function PreviewBody({ dataSource, rows, grid }: PreviewBodyProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<string[]>>(null);
  const currentRowIndex = useCurrentRecord().record.rowIndex;
  const deselectedRows = useMemo(() => new Set(dataSource.deselectedRows), [dataSource.deselectedRows]);
  const visibleRowCount = VISIBLE_ROW_COUNTS[useIsTablet() ? 'tablet' : 'phone'];

  const scrollToCurrentRow = useCallback(() => {
    if (currentRowIndex === null || currentRowIndex >= PREVIEW_ROW_COUNT) return;
    listRef.current?.scrollToOffset({ offset: Math.max(0, currentRowIndex - 1) * grid.rowHeight, animated: true });
  }, [currentRowIndex, grid.rowHeight]);
  useEffect(scrollToCurrentRow, [scrollToCurrentRow]);

  return (
    <View style={{ height: Math.min(visibleRowCount, rows.length) * grid.rowHeight }}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={({ item, index }) => (
          <PreviewRow
            grid={grid}
            cells={item}
            rowIndex={index}
            isCurrent={index === currentRowIndex}
            isDeselected={deselectedRows.has(index)}
          />
        )}
        ListFooterComponent={
          dataSource.rows.length > rows.length ? (
            <AppText variant="monoSmall" color="textSecondary" style={styles.footer}>
              {t('data.file.previewLimit', { shown: rows.length, total: dataSource.rows.length })}
            </AppText>
          ) : null
        }
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        nestedScrollEnabled
        persistentScrollbar
        scrollEnabled={rows.length > visibleRowCount}
        onLoad={scrollToCurrentRow}
      />
    </View>
  );
}

/** The first rows of the file. It mounts only the rows and columns near its viewport. */
export function PreviewTable({ dataSource }: { dataSource: DataSource }): ReactElement {
  const { headers } = dataSource;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_PREVIEW_FONT_SCALE);
  const [viewport, handleLayout] = useLayoutSize({ w: useContentWidth(), h: 0 });
  const [pageIndex, setPageIndex] = useState(0);

  const rows = useMemo(() => dataSource.rows.slice(0, PREVIEW_ROW_COUNT), [dataSource.rows]);
  const rowNumberWidth = 2 * CHARACTER_WIDTH * fontScale + 2 * COLUMN_GAP;
  const { columns, totalWidth } = useMemo(
    () => layoutPreviewColumns(headers, rows, { minWidth: viewport.w - rowNumberWidth, fontScale }),
    [headers, rows, viewport.w, rowNumberWidth, fontScale],
  );
  const grid = useMemo(
    () => ({
      columns: getMountedColumns(columns, pageIndex, viewport.w),
      rowNumberWidth,
      rowHeight: Math.round(ROW_HEIGHT * fontScale),
    }),
    [columns, pageIndex, viewport.w, rowNumberWidth, fontScale],
  );

  return (
    <ScrollView
      horizontal
      bounces={false}
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / viewport.w))}
    >
      <View role="table" aria-label={dataSource.fileName} style={{ width: rowNumberWidth + totalWidth }}>
        <PreviewRow grid={grid} cells={headers} rowIndex={null} />
        <PreviewBody dataSource={dataSource} rows={rows} grid={grid} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small } });
