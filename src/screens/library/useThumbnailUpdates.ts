import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { selectIsDocumentOpen } from '../../store/editor/saveSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsThumbnailStale, updateNextThumbnail } from '../../store/library/thumbnails';

/** Renders the stale thumbnails among `visibleIds` one at a time: storing one changes the list, which starts the next. */
export function useThumbnailUpdates(visibleIds: readonly string[]): void {
  const dispatch = useAppDispatch();
  const staleIds = useAppSelector(
    (state) => (selectIsDocumentOpen(state) ? [] : visibleIds.filter((id) => selectIsThumbnailStale(state, id))),
    shallowEqual,
  );
  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      void dispatch(updateNextThumbnail(staleIds, controller.signal));
      return () => controller.abort();
    }, [dispatch, staleIds]),
  );
}
