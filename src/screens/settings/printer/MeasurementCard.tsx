import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { LengthField } from '../../../components/NumberField';
import { Column, Row } from '../../../components/Stack';
import { getMeasurementRange } from '../../../engine/export/calibration';
import type { Box } from '../../../engine/geometry/box';
import { useLocale } from '../../../hooks/useLocale';
import { MeasurementDiagram } from './MeasurementDiagram';
import { MEASUREMENT_KEYS, MEASUREMENT_LETTERS } from './measurements';

export function MeasurementCard({ frame, onChange }: { frame: Box; onChange: (frame: Box) => void }): ReactElement {
  const { t } = useTranslation();
  const { defaultUnit } = useLocale();
  return (
    <Card>
      <Row gap="medium">
        <MeasurementDiagram />
        <Column grow gap="small">
          {MEASUREMENT_KEYS.map((key) => (
            <LengthField
              key={key}
              {...getMeasurementRange(key, defaultUnit)}
              label={`${MEASUREMENT_LETTERS[key]} · ${t(`settings.printer.measurements.${key}`)}`}
              isLabelInside
              unit={defaultUnit}
              value={frame[key]}
              onChange={(length) => onChange({ ...frame, [key]: length })}
            />
          ))}
        </Column>
      </Row>
    </Card>
  );
}
