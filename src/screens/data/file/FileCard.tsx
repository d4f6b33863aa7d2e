import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import { removeDataFile } from '../../../engine/merge/dataSourceEdits';
import { useFixNavigation } from '../../../hooks/useFixNavigation';
import { joinDetails } from '../../../i18n/joinDetails';
import { editDataSource } from '../../../store/editor/dataEdits';
import { getImportedFile, type ImportedFile } from '../../../store/editor/dataImport';
import { useAppDispatch } from '../../../store/hooks';
import { ACCENTS } from '../../../theme/colors';
import { BORDER_WIDTHS, RADII, SPACING } from '../../../theme/metrics';
import { createStyleHook, useTheme } from '../../../theme/ThemeProvider';
import { FormatSettings } from './FormatSettings';
import { PreviewTable } from './PreviewTable';
import type { DataImport } from './useDataImport';

interface FileCardProps {
  dataSource: DataSource;
  dataImport: DataImport;
}

interface CardActionProps {
  icon: IconName;
  title: string;
  onPress: () => void;
  isExpanded?: boolean;
}

function FileSummary({ dataSource, dataImport: { step, pickFile } }: FileCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isReading = step.name === 'reading';
  const counts = [
    t('data.file.rowCount', { count: dataSource.rows.length }),
    t('data.file.columnCount', { count: dataSource.headers.length }),
  ];
  return (
    <Row style={styles.summary}>
      <View style={styles.fileIcon}>
        {isReading ? <ActivityIndicator color={colors.onAccent} /> : <Icon name="document-text" color="onAccent" />}
      </View>
      <Column grow gap="none" aria-live="polite">
        <AppText variant="row" numberOfLines={1} ellipsizeMode="middle">
          {isReading ? step.file.name : dataSource.fileName}
        </AppText>
        <AppText variant="monoSmall" color="textSecondary">
          {isReading ? t('data.reading.title') : joinDetails(counts)}
        </AppText>
      </Column>
      <Button variant="secondary" isCompact title={t('data.file.replace')} isDisabled={isReading} onPress={pickFile} />
    </Row>
  );
}

function CardAction({ icon, title, onPress, isExpanded }: CardActionProps): ReactElement {
  const styles = useStyles();
  const color = isExpanded ? 'selection' : 'text';
  return (
    <Touchable role="button" aria-label={title} aria-expanded={isExpanded} onPress={onPress} style={styles.action}>
      <Icon name={isExpanded ? 'chevron-up' : icon} size="small" color={color} />
      <AppText variant="tile" color={color} numberOfLines={1} style={styles.actionTitle}>
        {title}
      </AppText>
    </Touchable>
  );
}

/** Whether detection fell back on a default, which the user should check, or the user has begun to correct it. */
function isFormatUncertain({ data: { settings }, overrides }: ImportedFile): boolean {
  const isFallbackEncoding = settings.format === 'csv' && settings.encoding === 'windows-1252';
  return isFallbackEncoding || settings.headerRowNumber === null || Object.keys(overrides).length > 0;
}

export function FileCard({ dataSource, dataImport }: FileCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openRow } = useFixNavigation();
  const [isRemoving, setIsRemoving] = useState(false);
  const [isFormatRequested, setIsFormatRequested] = useState<boolean | null>(null);
  const file = getImportedFile(dataSource);
  const isFormatShown = isFormatRequested ?? (file !== undefined && isFormatUncertain(file));

  return (
    <Card style={styles.card}>
      <FileSummary dataSource={dataSource} dataImport={dataImport} />
      {/* The key resets the scroll position, which could lie beyond the columns of another file. */}
      <PreviewTable key={dataSource.headers.length} dataSource={dataSource} />
      <Row gap="none" style={styles.actions}>
        <CardAction icon="list-outline" title={t('data.file.allRows')} onPress={() => openRow(null)} />
        <CardAction
          icon="options-outline"
          title={t('data.format.title')}
          isExpanded={isFormatShown}
          onPress={() => setIsFormatRequested(!isFormatShown)}
        />
        <CardAction icon="trash-outline" title={t('data.file.remove')} onPress={() => setIsRemoving(true)} />
      </Row>
      {isFormatShown && <FormatSettings file={file} dataImport={dataImport} />}
      {isRemoving && (
        <Dialog
          title={t('data.removal.title', { fileName: dataSource.fileName })}
          message={t(dataSource.hasEditedCells ? 'data.removal.messageWithEdits' : 'data.removal.message')}
          actions={[
            {
              title: t('data.file.remove'),
              variant: 'destructive',
              onPress: () => dispatch(editDataSource(removeDataFile)),
            },
          ]}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  summary: { paddingHorizontal: 12, paddingVertical: SPACING.small },
  fileIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: ACCENTS.selection,
  },
  // The border covers that of the table's last row.
  actions: {
    marginTop: -BORDER_WIDTHS.regular,
    borderTopWidth: BORDER_WIDTHS.regular,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.tiny,
  },
  actionTitle: { flexShrink: 1 },
}));
