import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { useBottomClearance } from '../../../components/Screen';
import { NO_SCROLL_ANCHORING } from '../../../components/scrollAnchoring';
import { SearchField } from '../../../components/SearchField';
import { Column, Row } from '../../../components/Stack';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import { expandRows } from '../../../engine/merge/quantities';
import { findMatchingRows } from '../../../i18n/search';
import { changeRowSelection, replaceDataSource } from '../../../store/editor/dataEdits';
import { useAppDispatch } from '../../../store/hooks';
import { MAX_CONTENT_WIDTH, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/metrics';
import { ColumnEditReport, type ColumnEdit } from './ColumnEditReport';
import { ColumnToolsSheet } from './ColumnToolsSheet';
import { RowItem } from './RowItem';

interface SelectionBarProps {
  dataSource: DataSource;
  matchCount: number;
  onSelectMatches: (isSelected: boolean) => void;
}

function SelectionBar({ dataSource, matchCount, onSelectMatches }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const total = dataSource.rows.length;
  return (
    <Row gap="small" style={styles.selectionBar}>
      <Column grow gap="none" aria-live="polite">
        <AppText variant="button">
          {t('data.rows.selection', { selectedCount: expandRows(dataSource).selectedRowIndexes.length, total })}
        </AppText>
        {matchCount < total && (
          <AppText variant="monoSmall" color="textSecondary">
            {t('data.rows.matchCount', { count: matchCount })}
          </AppText>
        )}
      </Column>
      {matchCount > 0 && (
        <>
          <Chip
            label={t('data.rows.all')}
            accessibilityLabel={t('data.rows.selectAll')}
            onPress={() => onSelectMatches(true)}
          />
          <Chip
            label={t('data.rows.none')}
            accessibilityLabel={t('data.rows.deselectAll')}
            onPress={() => onSelectMatches(false)}
          />
        </>
      )}
    </Row>
  );
}

export function RowList({ dataSource }: { dataSource: DataSource }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomClearance();
  const listRef = useRef<FlashListRef<number>>(null);
  const [query, setQuery] = useState('');
  const [areToolsOpen, setAreToolsOpen] = useState(false);
  const [columnEdit, setColumnEdit] = useState<ColumnEdit | null>(null);
  const deferredQuery = useDeferredValue(query);
  const rowIndexes = useMemo(() => findMatchingRows(dataSource.rows, deferredQuery), [dataSource.rows, deferredQuery]);
  const deselectedRows = useMemo(() => new Set(dataSource.deselectedRows), [dataSource.deselectedRows]);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    listRef.current?.scrollToTop({ animated: false });
  }

  function selectMatches(isSelected: boolean): void {
    // `rowIndexes` can still hold the matches of an earlier query.
    dispatch(changeRowSelection(findMatchingRows(dataSource.rows, query), isSelected));
  }

  function applyColumnEdit(edit: ColumnEdit): void {
    setAreToolsOpen(false);
    setColumnEdit(edit);
    dispatch(replaceDataSource(edit.dataSource));
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <Column grow gap="tiny" style={styles.column}>
      <Row gap="small" style={styles.toolbar}>
        <Column grow>
          <SearchField placeholder={t('data.rows.search')} value={query} onChange={changeQuery} />
        </Column>
        <Button
          variant="secondary"
          isCompact
          icon="color-wand-outline"
          title={t('data.tools.open')}
          accessibilityLabel={t('data.tools.title')}
          onPress={() => setAreToolsOpen(true)}
        />
      </Row>
      <SelectionBar dataSource={dataSource} matchCount={rowIndexes.length} onSelectMatches={selectMatches} />
      <FlashList
        ref={listRef}
        data={rowIndexes}
        keyExtractor={String}
        renderItem={({ item }) => (
          <RowItem dataSource={dataSource} rowIndex={item} isSelected={!deselectedRows.has(item)} />
        )}
        ListHeaderComponent={
          columnEdit && (
            <ColumnEditReport dataSource={dataSource} edit={columnEdit} onUndone={() => setColumnEdit(null)} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            picture="search-outline"
            title={t('data.rows.noMatch.title')}
            message={t('data.rows.noMatch.message')}
          />
        }
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom }]}
      />
      <ColumnToolsSheet
        isOpen={areToolsOpen}
        onClose={() => setAreToolsOpen(false)}
        dataSource={dataSource}
        onApply={applyColumnEdit}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  toolbar: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.tiny },
  selectionBar: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.screen },
  list: { paddingHorizontal: SPACING.screen },
});
