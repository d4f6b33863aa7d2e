import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';

interface ScrollProps<Item> extends Pick<
  FlatListProps<Item>,
  'viewabilityConfig' | 'onViewableItemsChanged' | 'onScrollToIndexFailed'
> {
  ref: RefObject<FlatList<Item> | null>;
}

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 90 };

/** Returns the props that make a list reveal the row at `selectedIndex`, when it opens and when that index changes. */
export function useScrollToSelection<Item>(selectedIndex: number): ScrollProps<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const visibleRowsRef = useRef<ViewToken[]>([]);
  const pendingIndexRef = useRef(-1);

  const revealPendingRow = useCallback(() => {
    const index = pendingIndexRef.current;
    // No row is visible until the list has its layout.
    if (index < 0 || visibleRowsRef.current.length === 0) return;
    pendingIndexRef.current = -1;
    if (visibleRowsRef.current.every((row) => row.index !== index))
      ref.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, []);

  useEffect(() => {
    pendingIndexRef.current = selectedIndex;
    revealPendingRow();
  }, [selectedIndex, revealPendingRow]);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      visibleRowsRef.current = viewableItems;
      revealPendingRow();
    },
    [revealPendingRow],
  );

  return {
    ref,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged,
    onScrollToIndexFailed({ index, averageItemLength }) {
      pendingIndexRef.current = index;
      ref.current?.scrollToOffset({ offset: index * averageItemLength });
    },
  };
}
