import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBottomClearance } from '../../components/Screen';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import { useThumbnailUpdates } from '../../hooks/useThumbnailUpdates';
import type { DocumentSummary } from '../../services/documents/documentSummary';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshLibrary } from '../../store/library/documentActions';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { DocumentCard } from './DocumentCard';

interface DocumentGridProps {
  summaries: readonly DocumentSummary[];
  emptyState: ReactElement;
  onOpen: (documentId: string) => void;
  onShowMenu: (summary: DocumentSummary) => void;
}

const CARD_GAP = 12;
const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 180;
/** FlashList would otherwise scroll past a label that moves to the top. */
const SCROLL_ANCHORING = { disabled: true };

export function DocumentGrid({ summaries, emptyState, onOpen, onShowMenu }: DocumentGridProps): ReactElement {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const paddingBottom = useBottomClearance();
  const gridWidth = useWindowDimensions().width - 2 * SPACING.screen + CARD_GAP;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / MIN_COLUMN_WIDTH));
  const cardWidth = gridWidth / columnCount - CARD_GAP;

  const listRef = useRef<FlashListRef<DocumentSummary>>(null);
  useScrollToTop(listRef);
  const viewabilityProps = useThumbnailUpdates(summaries);

  const { isRunning: isReloading, runTask } = useTaskRunner();
  const isSyncRefreshing = useAppSelector((state) => state.sync.isRefreshing);
  // Settings can request a refresh too, which must not pull down the hidden list.
  const isRefreshing = useIsFocused() && (isReloading || isSyncRefreshing);

  return (
    <FlashList
      ref={listRef}
      data={summaries}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <DocumentCard summary={item} width={cardWidth} now={now} onOpen={onOpen} onShowMenu={onShowMenu} />
        </View>
      )}
      ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
      {...viewabilityProps}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => runTask(() => dispatch(refreshLibrary()))}
          tintColor={colors.selection}
          colors={[colors.selection]}
          progressBackgroundColor={colors.surface}
        />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen - CARD_GAP / 2 },
  cell: { flexGrow: 1, padding: CARD_GAP / 2 },
});
