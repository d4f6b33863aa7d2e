import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PageView } from '../../components/PageView';
import { Column } from '../../components/Stack';
import { TAB_LIST_PROPS } from '../../components/tabListProps';
import { Touchable } from '../../components/Touchable';
import { getPageCells, type PageCells, type RunLayout } from '../../engine/export/runLayout';
import { clamp, getFitScale } from '../../engine/geometry/box';
import { BORDER_WIDTHS, RADII } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';
import type { RunPages } from './useRunPages';

export const PAGE_LIST_WIDTH = 52;
const MAX_THUMBNAIL_SIZE = { w: 45, h: 64 };
const MAX_THUMBNAIL_COUNT = 3;

/** Records are illegible at this size, so one stands in for all of them and only that one is rendered. */
function getThumbnailCells(layout: RunLayout, pageIndex: number): PageCells {
  const cells = getPageCells(layout, pageIndex);
  return { ...cells, labels: cells.labels.map((cell) => ({ ...cell, recordIndex: layout.recordIndexes[0] })) };
}

/** Every page between the first and the last is full, so a long run shows only the nearest of those. */
function listThumbnailIndexes({ pageIndex, pageCount }: RunPages): number[] {
  if (pageCount <= MAX_THUMBNAIL_COUNT) return Array.from({ length: pageCount }, (_, index) => index);
  return [0, clamp(pageIndex, 1, pageCount - 2), pageCount - 1];
}

function PageThumbnail({ pages, pageIndex }: { pages: RunPages; pageIndex: number }): ReactElement {
  const styles = useStyles();
  const { layout } = pages;
  const { stock } = layout;
  const cells = useMemo(() => getThumbnailCells(layout, pageIndex), [layout, pageIndex]);
  const isSelected = pageIndex === pages.pageIndex;
  return (
    <Touchable
      role="tab"
      aria-label={pages.getPageName(pageIndex)}
      aria-selected={isSelected}
      onPress={() => pages.showPage(pageIndex)}
      style={styles.thumbnail}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <PageView
          stock={stock}
          cells={cells}
          scale={getFitScale({ w: stock.pageW, h: stock.pageH }, MAX_THUMBNAIL_SIZE)}
        />
      </View>
      <AppText variant="mono" color={isSelected ? 'selection' : 'textSecondary'} numberOfLines={1} adjustsFontSizeToFit>
        {pages.getPageNumber(pageIndex)}
      </AppText>
    </Touchable>
  );
}

function PageStepButton({ pages, direction }: { pages: RunPages; direction: 'previous' | 'next' }): ReactElement {
  const { t } = useTranslation();
  const targetIndex = pages.pageIndex + (direction === 'next' ? 1 : -1);
  return (
    <IconButton
      icon={direction === 'next' ? 'chevron-down' : 'chevron-up'}
      label={t(`layout.page.${pages.layout.stock.kind}.${direction}`)}
      isDisabled={targetIndex < 0 || targetIndex >= pages.pageCount}
      onPress={() => pages.showPage(targetIndex)}
    />
  );
}

export function PageList({ pages }: { pages: RunPages }): ReactElement | null {
  const styles = useStyles();
  // A single sheet is listed, so that it does not move aside when a tap makes the run longer.
  if (pages.pageCount === 1 && pages.layout.stock.kind === 'roll') return null;
  return (
    <Column gap="tiny" style={styles.list}>
      <Column gap="small" {...TAB_LIST_PROPS}>
        {listThumbnailIndexes(pages).map((pageIndex, position) => (
          <PageThumbnail key={position} pages={pages} pageIndex={pageIndex} />
        ))}
      </Column>
      {pages.pageCount > MAX_THUMBNAIL_COUNT && (
        <View>
          <PageStepButton pages={pages} direction="previous" />
          <PageStepButton pages={pages} direction="next" />
        </View>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { width: PAGE_LIST_WIDTH, alignSelf: 'stretch', justifyContent: 'space-between' },
  thumbnail: { alignItems: 'center', gap: 2 },
  frame: { padding: 2, borderRadius: RADII.small, borderWidth: BORDER_WIDTHS.selected, borderColor: colors.background },
  selectedFrame: { borderColor: colors.selection },
}));
