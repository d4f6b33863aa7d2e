import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { CardGrid } from '../../components/CardGrid';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import { useThumbnailUpdates } from '../../hooks/useThumbnailUpdates';
import type { DocumentSummary } from '../../services/documents/documentSummary';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshLibrary } from '../../store/library/documentActions';
import { useTheme } from '../../theme/ThemeProvider';
import { DocumentCard } from './DocumentCard';

interface DocumentGridProps {
  summaries: readonly DocumentSummary[];
  emptyState: ReactElement;
  onOpen: (documentId: string) => void;
  onShowMenu: (summary: DocumentSummary) => void;
}

export function DocumentGrid({ summaries, emptyState, onOpen, onShowMenu }: DocumentGridProps): ReactElement {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const viewabilityProps = useThumbnailUpdates(summaries);

  const { isRunning: isReloading, runTask } = useTaskRunner();
  const isSyncRefreshing = useAppSelector((state) => state.sync.isRefreshing);
  // Settings can request a refresh too, which must not pull down the hidden list.
  const isRefreshing = useIsFocused() && (isReloading || isSyncRefreshing);

  return (
    <CardGrid
      {...viewabilityProps}
      data={summaries}
      renderCard={(summary, width) => (
        <DocumentCard summary={summary} width={width} now={now} onOpen={onOpen} onShowMenu={onShowMenu} />
      )}
      emptyState={emptyState}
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
    />
  );
}
