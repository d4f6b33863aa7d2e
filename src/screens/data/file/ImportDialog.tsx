import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { hasDataFile } from '../../../engine/merge/dataSourceEdits';
import { selectDataSource } from '../../../store/editor/dataEdits';
import { attachDataFile, type DataFileProblem } from '../../../store/editor/dataImport';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { DataImport } from './useDataImport';

function describeProblem(t: TFunction, problem: DataFileProblem): string {
  switch (problem.code) {
    case 'emptySheet':
      return t('data.refusal.emptySheet', { sheetName: problem.sheetName });
    case 'unclosedQuote':
      return t('data.refusal.unclosedQuote', { lineNumber: problem.lineNumber });
    case 'tooManyRows':
    case 'tooManyColumns':
      return t(`data.refusal.${problem.code}`, { limit: problem.maxCount });
    case 'fileTooLarge':
    case 'expandedWorkbookTooLarge':
      return t(`data.refusal.${problem.code}`, { limit: problem.maxMegabytes });
    default:
      return t(`data.refusal.${problem.code}`);
  }
}

/** Says why a file was refused, or asks before its rows replace edited cells. */
export function ImportDialog({ dataImport }: { dataImport: DataImport }): ReactElement | null {
  const { step, pickFile, resetStep } = dataImport;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dataSource = useAppSelector(selectDataSource);

  if (step.name === 'confirming') {
    return (
      <Dialog
        title={t('data.discardEdits.title')}
        message={t('data.discardEdits.message', { fileName: step.file.data.fileName })}
        actions={[
          {
            title: t('data.discardEdits.action'),
            variant: 'destructive',
            onPress: () => dispatch(attachDataFile(step.file)),
          },
        ]}
        dismissTitle={t('data.discardEdits.dismiss')}
        onClose={resetStep}
      />
    );
  }
  if (step.name !== 'refused') return null;
  return (
    <Dialog
      title={t('data.refusal.title')}
      message={describeProblem(t, step.problem)}
      actions={[{ title: t('data.refusal.action'), onPress: pickFile }]}
      dismissTitle={t('common.close')}
      onClose={resetStep}
    >
      {hasDataFile(dataSource) && <Notice tone="success" message={t('data.refusal.dataKept')} />}
    </Dialog>
  );
}
