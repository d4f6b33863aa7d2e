import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { FontScaleLimit } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LibraryLoadError } from '../../components/LibraryLoadError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { Column } from '../../components/Stack';
import { useFormatters } from '../../hooks/useLocale';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import type { Formatters } from '../../i18n/formatters';
import { doesTextMatchQuery } from '../../i18n/search';
import type { DocumentSummary } from '../../services/documents/documentSummary';
import { openDocument } from '../../store/editor/session';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { addPickedLabelFile } from '../../store/library/labelFiles';
import { selectHasLoadFailed, selectSummaries } from '../../store/library/librarySlice';
import { SPACING } from '../../theme/metrics';
import { DocumentGrid } from './DocumentGrid';
import { DocumentMenu } from './DocumentMenu';
import { LibraryNotice } from './LibraryNotice';
import { EmptyLibrary, NoResults } from './LibraryStates';

function getSearchText(summary: DocumentSummary, { formatSize }: Formatters): string {
  return summary.status === 'ok' ? `${summary.name} ${formatSize(summary.die, summary.unit)}` : (summary.name ?? '');
}

function searchSummaries(summaries: DocumentSummary[], query: string, formatters: Formatters): DocumentSummary[] {
  if (query === '') return summaries;
  return summaries.filter((summary) => doesTextMatchQuery(getSearchText(summary, formatters), query));
}

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runTask } = useTaskRunner();
  const summaries = useAppSelector(selectSummaries);
  const hasLoadFailed = useAppSelector(selectHasLoadFailed);
  const [query, setQuery] = useState('');
  const [menu, setMenu] = useState<{ summary: DocumentSummary; isOpen: boolean } | null>(null);
  const results = useMemo(() => searchSummaries(summaries ?? [], query, formatters), [summaries, query, formatters]);
  const labelCount = summaries?.length ?? 0;

  const openEditor = useCallback(
    async (documentId: string | null) => {
      Keyboard.dismiss();
      if (documentId !== null && (await dispatch(openDocument(documentId)))) navigation.navigate('Editor');
    },
    [dispatch, navigation],
  );
  const openCard = useCallback((documentId: string) => runTask(() => openEditor(documentId)), [runTask, openEditor]);
  const openFile = (): void => runTask(async () => openEditor(await dispatch(addPickedLabelFile())));
  const showMenu = useCallback((summary: DocumentSummary) => setMenu({ summary, isOpen: true }), []);

  function renderEmptyState(): ReactElement {
    if (hasLoadFailed) return <LibraryLoadError />;
    if (!summaries) return <LoadingState />;
    if (labelCount === 0) return <EmptyLibrary onOpenFile={openFile} />;
    return <NoResults query={query.trim()} onClear={() => setQuery('')} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.library')}>
        {labelCount > 0 && (
          <>
            <IconButton icon="folder-open-outline" label={t('library.openFile')} onPress={openFile} />
            <Button icon="add" isCompact title={t('library.new')} onPress={() => navigation.navigate('NewLabel')} />
          </>
        )}
      </ScreenHeader>
      <Column gap="small" style={styles.controls}>
        {labelCount > 0 && (
          <SearchField placeholder={t('library.search', { count: labelCount })} value={query} onChange={setQuery} />
        )}
        <FontScaleLimit area="panel">
          <LibraryNotice />
        </FontScaleLimit>
      </Column>
      <DocumentGrid summaries={results} emptyState={renderEmptyState()} onOpen={openCard} onShowMenu={showMenu} />
      {menu && <DocumentMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.tiny, paddingBottom: SPACING.small },
});
