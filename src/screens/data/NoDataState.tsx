import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { ScreenBody } from '../../components/Screen';
import { LIMITS } from '../../engine/limits';
import type { RenderedLabel } from '../../hooks/useRenderedLabel';
import type { DataImport } from './file/useDataImport';
import { MergePicture } from './MergePicture';

interface NoDataStateProps {
  label: RenderedLabel | null;
  dataImport: DataImport;
  onEnableSerial: () => void;
}

export function NoDataState({ label, dataImport: { step, pickFile }, onEnableSerial }: NoDataStateProps): ReactElement {
  const { t } = useTranslation();
  const picture = <MergePicture label={label} />;
  return (
    <ScreenBody>
      {step.name === 'reading' ? (
        <EmptyState
          picture={picture}
          title={t('data.reading.title')}
          message={t('data.reading.message', { fileName: step.file.name })}
        >
          <LoadingState />
        </EmptyState>
      ) : (
        <EmptyState picture={picture} title={t('data.empty.title')} message={t('data.empty.message')}>
          <Button icon="document-text" title={t('data.empty.import')} onPress={pickFile} />
          <Button variant="secondary" icon="pound" title={t('data.empty.serials')} onPress={onEnableSerial} />
          <AppText variant="monoSmall" color="textSecondary" align="center">
            {t('data.empty.limit', { limit: LIMITS.dataRowCount })}
          </AppText>
        </EmptyState>
      )}
    </ScreenBody>
  );
}
