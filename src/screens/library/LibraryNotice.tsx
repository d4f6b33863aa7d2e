import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { SyncFailureNotice } from '../../components/SyncFailureNotice';
import type { SyncFailure } from '../../services/sync/syncPass';
import { ensureEditsSaved } from '../../store/editor/autosave';
import { selectSaveFailure } from '../../store/editor/saveSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSyncFailure } from '../../store/sync/selectors';

/** Retries overcome the other failures without the user. */
const ACTIONABLE_FAILURES: readonly SyncFailure[] = ['signedOut', 'full', 'inaccessible', 'deviceFull'];

/** Shows the most urgent problem with saving or sync, if there is one. */
export function LibraryNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const saveFailure = useAppSelector(selectSaveFailure);
  const name = useAppSelector((state) => state.history.present?.name);
  const syncFailure = useAppSelector(selectSyncFailure);

  if (saveFailure) {
    return (
      <Notice
        tone="error"
        message={t(`library.unsaved.${saveFailure}`, { name })}
        action={{ title: t('common.save'), onPress: () => dispatch(ensureEditsSaved()) }}
      />
    );
  }
  return syncFailure && ACTIONABLE_FAILURES.includes(syncFailure) ? <SyncFailureNotice failure={syncFailure} /> : null;
}
