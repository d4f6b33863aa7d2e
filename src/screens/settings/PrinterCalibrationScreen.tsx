import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import {
  computeCalibration,
  computeMeasuredFrame,
  DEFAULT_CALIBRATION,
  hasCorrection,
  type PrinterCalibration,
} from '../../engine/export/calibration';
import type { Box } from '../../engine/geometry/box';
import { useLocale } from '../../hooks/useLocale';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';
import { CorrectionCard } from './printer/CorrectionCard';
import { MeasurementCard } from './printer/MeasurementCard';
import { TestPageCard } from './printer/TestPageCard';

/** The measurements and the correction are two views of one setting, and each valid edit of either is saved at once. */
export function PrinterCalibrationScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { defaultUnit, paper: regionalPaper } = useLocale();
  const calibration = useAppSelector((state) => state.settings.printerCalibration);
  const [paper, setPaper] = useState(regionalPaper);
  const [rejectedFrame, setRejectedFrame] = useState<Box | null>(null);
  const isCorrected = hasCorrection(calibration);

  function saveCalibration(printerCalibration: PrinterCalibration): void {
    setRejectedFrame(null);
    dispatch(settingsChanged({ printerCalibration }));
  }

  function changeFrame(frame: Box): void {
    const nextCalibration = computeCalibration(frame, defaultUnit, paper);
    if (nextCalibration) saveCalibration(nextCalibration);
    else setRejectedFrame(frame);
  }

  function resetCalibration(): void {
    // A focused field would keep showing its typed text.
    Keyboard.dismiss();
    saveCalibration(DEFAULT_CALIBRATION);
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings.printer.title')} exit="back" />
      <ScreenBody>
        <AppText color="textSecondary">{t('settings.printer.intro')}</AppText>
        <Section title={t('settings.printer.printStep')}>
          <TestPageCard paper={paper} onPaperChange={setPaper} />
        </Section>
        <Section title={t('settings.printer.measureStep')}>
          <MeasurementCard
            frame={rejectedFrame ?? computeMeasuredFrame(calibration, defaultUnit, paper)}
            onChange={changeFrame}
          />
          {rejectedFrame && <Notice tone="error" message={t('settings.printer.implausible')} />}
          {!rejectedFrame && isCorrected && <Notice tone="success" message={t('settings.printer.saved')} />}
        </Section>
        <Section title={t('settings.printer.correction')}>
          <CorrectionCard calibration={calibration} onChange={saveCalibration} />
        </Section>
        <Button
          variant="secondary"
          title={t('settings.reset')}
          isDisabled={!isCorrected && !rejectedFrame}
          onPress={resetCalibration}
        />
      </ScreenBody>
    </Screen>
  );
}
