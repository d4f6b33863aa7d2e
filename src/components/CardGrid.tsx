import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useBottomClearance } from './Screen';
import { NO_SCROLL_ANCHORING } from './scrollAnchoring';

interface CardGridProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  renderCard: (item: Item, cardWidth: number) => ReactElement;
  emptyState?: ReactElement;
}

const CARD_GAP = 12;
const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 180;

/** The scrolling body of a tab that shows `GalleryCard`s. It gains columns as the window widens. */
export function CardGrid<Item extends { id: string }>(props: CardGridProps<Item>): ReactElement {
  const { renderCard, emptyState, ...listProps } = props;
  const paddingBottom = useBottomClearance();
  const gridWidth = useWindowDimensions().width - 2 * SPACING.screen + CARD_GAP;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / MIN_COLUMN_WIDTH));
  const cardWidth = gridWidth / columnCount - CARD_GAP;
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.cell}>{renderCard(item, cardWidth)}</View>}
      ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen - CARD_GAP / 2 },
  cell: { flexGrow: 1, padding: CARD_GAP / 2 },
});
