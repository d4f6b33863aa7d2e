import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SegmentedPicker } from '../../../components/SegmentedPicker';
import { PAPER_IDS, PAPER_SIZES, type PaperId } from '../../../engine/document/customStock';
import { CJK_FONT_IDS } from '../../../engine/document/elementSchema';
import { CALIBRATION_FRAMES } from '../../../engine/export/calibration';
import type { CalibrationPage } from '../../../engine/export/pdf/calibrationPdf';
import type { Box } from '../../../engine/geometry/box';
import { useLocale } from '../../../hooks/useLocale';
import { useTaskRunner } from '../../../hooks/useTaskRunner';
import { CJK_LANGUAGE_FONTS } from '../../../i18n/languages';
import { useAppDispatch } from '../../../store/hooks';
import { messageShown } from '../../../store/messageSlice';
import type { AppThunk } from '../../../store/store';
import { MEASUREMENT_LETTERS } from './measurements';

interface TestPageCardProps {
  paper: PaperId;
  onPaperChange: (paper: PaperId) => void;
}

function printTestPage(page: CalibrationPage): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { i18n, services, loadRenderer }) => {
    try {
      const { createCalibrationPdf } = await import('../../../engine/export/pdf/calibrationPdf');
      const bytes = await createCalibrationPdf(page, (await loadRenderer()).loadResources);
      await services.printer.printPdf({ name: `${page.title}.pdf`, bytes }, PAPER_SIZES[page.paper]);
    } catch {
      dispatch(messageShown({ tone: 'error', text: i18n.t('settings.printer.printFailure') }));
    }
  };
}

function useTestPage(paper: PaperId): CalibrationPage {
  const { t } = useTranslation();
  const { language, defaultUnit: unit, formatters } = useLocale();

  function formatCaption(key: keyof Box): string {
    return `${MEASUREMENT_LETTERS[key]} = ${formatters.formatLength(CALIBRATION_FRAMES[unit][key], unit)}`;
  }

  return {
    paper,
    unit,
    cjkFont: CJK_LANGUAGE_FONTS[language] ?? CJK_FONT_IDS[0],
    title: t('settings.printer.page.title'),
    instructions: t('settings.printer.page.instructions'),
    captions: { x: formatCaption('x'), y: formatCaption('y'), w: formatCaption('w'), h: formatCaption('h') },
  };
}

export function TestPageCard({ paper, onPaperChange }: TestPageCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const page = useTestPage(paper);
  const { isRunning, runTask } = useTaskRunner();
  return (
    <Card>
      <SegmentedPicker
        label={t('settings.printer.paper')}
        options={PAPER_IDS.map((value) => ({ value, label: t(`newLabel.media.${value}`) }))}
        value={paper}
        onChange={onPaperChange}
      />
      <Button
        icon="print-outline"
        title={t('settings.printer.print')}
        isBusy={isRunning}
        onPress={() => runTask(() => dispatch(printTestPage(page)))}
      />
    </Card>
  );
}
