import { useFocusEffect } from '@react-navigation/native';
import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { DocumentSummary } from '../services/documents/documentSummary';
import { selectIsDocumentOpen } from '../store/editor/saveSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsThumbnailStale, updateNextThumbnail } from '../store/library/thumbnails';

type ViewabilityProps = Pick<FlashListProps<DocumentSummary>, 'viewabilityConfig' | 'onViewableItemsChanged'>;

const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

/** Renders the stale thumbnails of the visible items, one at a time. Returns props for the list of `summaries`. */
export function useThumbnailUpdates(summaries: readonly DocumentSummary[]): ViewabilityProps {
  const dispatch = useAppDispatch();
  // FlashList reports a change of the visible indexes, but not of the items at them.
  const [visibleIndexes, setVisibleIndexes] = useState<number[]>([]);
  const visibleIds = visibleIndexes.flatMap((index) => summaries[index]?.id ?? []);
  const staleIds = useAppSelector(
    (state) => (selectIsDocumentOpen(state) ? [] : visibleIds.filter((id) => selectIsThumbnailStale(state, id))),
    shallowEqual,
  );

  // Each stored thumbnail changes `staleIds`, which starts the next one.
  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      void dispatch(updateNextThumbnail(staleIds, controller.signal));
      return () => controller.abort();
    }, [dispatch, staleIds]),
  );

  return {
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: ({ viewableItems }) => setVisibleIndexes(viewableItems.flatMap(({ index }) => index ?? [])),
  };
}
