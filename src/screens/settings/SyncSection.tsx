import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { RowGroup } from '../../components/Card';
import { ListRow, ToggleRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { Section } from '../../components/Section';
import { SyncFailureNotice } from '../../components/SyncFailureNotice';
import { convertToMegabytes, LIMITS } from '../../engine/limits';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useLocale';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import type { DriveLocation } from '../../services/drive/driveProvider';
import { useAppDispatch, useAppSelector, useRuntime } from '../../store/hooks';
import { selectSummaries } from '../../store/library/librarySlice';
import { selectPendingCount, selectSyncFailure } from '../../store/sync/selectors';
import { selectLastSyncedAt, selectSyncLocation } from '../../store/sync/syncSettingsSlice';
import { chooseSyncLocation, setSyncEnabled } from '../../store/sync/syncSetup';
import { refreshRequested } from '../../store/sync/syncSlice';
import { useTheme } from '../../theme/ThemeProvider';

const MAX_LISTED_PROBLEM_COUNT = 3;

function useStatusText(): string {
  const { t } = useTranslation();
  const location = useAppSelector(selectSyncLocation);
  const isSyncing = useAppSelector((state) => state.sync.isSyncing);
  const failure = useAppSelector(selectSyncFailure);
  const pendingCount = useAppSelector(selectPendingCount);
  const labelCount = useAppSelector((state) => selectSummaries(state)?.length ?? 0);

  if (!location) return t('sync.status.off');
  if (isSyncing && !failure) return t('sync.status.syncing');
  if (pendingCount > 0) return t('sync.status.pending', { count: pendingCount });
  return failure ? t('sync.status.paused') : t('sync.status.upToDate', { count: labelCount });
}

function LocationRow({ location }: { location: DriveLocation }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { locationKinds } = useRuntime().services.driveProvider;
  const { runTask } = useTaskRunner();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function chooseLocation(kind: DriveLocation['kind']): void {
    runTask(() => dispatch(chooseSyncLocation(kind)));
  }

  return (
    <>
      <ListRow
        icon="folder-outline"
        title={t('sync.location.title')}
        value={location.kind === 'directory' ? location.name : t('sync.location.icloud.title')}
        onPress={() => (locationKinds.length > 1 ? setIsSheetOpen(true) : chooseLocation(locationKinds[0]))}
      />
      <OptionSheet
        title={t('sync.location.sheetTitle')}
        options={locationKinds.map((kind) => ({
          value: kind,
          title: t(`sync.location.${kind}.title`),
          subtitle: t(`sync.location.${kind}.subtitle`),
        }))}
        value={location.kind}
        onChange={chooseLocation}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function SyncNowRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatElapsedTime } = useFormatters();
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const isRefreshing = useAppSelector((state) => state.sync.isRefreshing);
  const time = lastSyncedAt && formatElapsedTime(new Date(lastSyncedAt), now);
  return (
    <ListRow
      icon="sync"
      title={t('sync.syncNow')}
      subtitle={time ? t('sync.lastSync', { time }) : t('sync.neverSynced')}
      onPress={() => dispatch(refreshRequested())}
    >
      {isRefreshing && <ActivityIndicator aria-label={t('sync.status.syncing')} color={colors.selection} />}
    </ListRow>
  );
}

function ProblemNotices(): ReactElement {
  const { t } = useTranslation();
  const problems = useAppSelector((state) => state.sync.problems);
  const unlistedCount = problems.length - MAX_LISTED_PROBLEM_COUNT;
  const limit = convertToMegabytes(LIMITS.documentFileBytes);
  return (
    <>
      {problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map(({ id, code, name }) => (
        <Notice key={id} tone="warning" message={t(`sync.problems.${code}`, { name, limit })} />
      ))}
      {unlistedCount > 0 && <Notice tone="warning" message={t('sync.problems.more', { count: unlistedCount })} />}
    </>
  );
}

export function SyncSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runTask } = useTaskRunner();
  const location = useAppSelector(selectSyncLocation);
  const failure = useAppSelector(selectSyncFailure);
  const statusText = useStatusText();
  return (
    <Section title={t('sync.title')}>
      <RowGroup>
        <ToggleRow
          icon={location && !failure ? 'cloud-done-outline' : 'cloud-offline-outline'}
          title={t('sync.toggle')}
          subtitle={statusText}
          value={location !== null}
          onChange={(isEnabled) => runTask(() => dispatch(setSyncEnabled(isEnabled)))}
        />
        {location && <LocationRow location={location} />}
        {location && <SyncNowRow />}
      </RowGroup>
      {failure && <SyncFailureNotice failure={failure} />}
      <ProblemNotices />
    </Section>
  );
}
