import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTaskRunner } from '../hooks/useTaskRunner';
import type { SyncFailure } from '../services/sync/syncPass';
import { useAppDispatch } from '../store/hooks';
import { chooseSyncLocation } from '../store/sync/syncSetup';
import { Notice } from './Notice';

/** Says why sync has stopped, and what to do. */
export function SyncFailureNotice({ failure }: { failure: SyncFailure }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runTask } = useTaskRunner();
  const chooseDirectory = (): void => runTask(() => dispatch(chooseSyncLocation('directory')));
  return (
    <Notice
      tone={failure === 'offline' ? 'info' : 'warning'}
      message={t(`sync.failures.${failure}`)}
      action={failure === 'inaccessible' ? { title: t('sync.location.choose'), onPress: chooseDirectory } : undefined}
    />
  );
}
