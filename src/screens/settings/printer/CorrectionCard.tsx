import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FieldRow } from '../../../components/FieldRow';
import { LengthField, NumberField } from '../../../components/NumberField';
import { CALIBRATION_LIMITS, type PrinterCalibration } from '../../../engine/export/calibration';
import { useLocale } from '../../../hooks/useLocale';

interface CorrectionCardProps {
  calibration: PrinterCalibration;
  onChange: (calibration: PrinterCalibration) => void;
}

const OFFSET_KEYS = ['offsetX', 'offsetY'] as const;
const SCALE_KEYS = ['scaleX', 'scaleY'] as const;

export function CorrectionCard({ calibration, onChange }: CorrectionCardProps): ReactElement {
  const { t } = useTranslation();
  const { defaultUnit } = useLocale();
  const { maxOffset, minScale, maxScale } = CALIBRATION_LIMITS;
  return (
    <Card>
      <FieldRow>
        {OFFSET_KEYS.map((key) => (
          <LengthField
            key={key}
            label={t(`settings.printer.${key}`)}
            isLabelInside
            unit={defaultUnit}
            value={calibration[key]}
            min={-maxOffset}
            max={maxOffset}
            onChange={(offset) => onChange({ ...calibration, [key]: offset })}
          />
        ))}
      </FieldRow>
      <FieldRow>
        {SCALE_KEYS.map((key) => (
          <NumberField
            key={key}
            label={t(`settings.printer.${key}`)}
            isLabelInside
            suffix="%"
            value={calibration[key] * 100}
            min={minScale * 100}
            max={maxScale * 100}
            onChange={(percentage) => onChange({ ...calibration, [key]: percentage / 100 })}
          />
        ))}
      </FieldRow>
      <AppText variant="caption" color="textSecondary">
        {t('settings.printer.offsetHint')}
      </AppText>
    </Card>
  );
}
