import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/FieldRow';
import { LengthField, NumberField } from '../../components/NumberField';
import type { Stock, Unit } from '../../engine/document/schema';

/** The fields of a stock that describe each axis. */
const AXIS_KEYS = [
  { count: 'cols', margin: 'marginLeft', pitch: 'pitchX', label: 'labelW', page: 'pageW' },
  { count: 'rows', margin: 'marginTop', pitch: 'pitchY', label: 'labelH', page: 'pageH' },
] as const;

/** Millimetres. Keeps a rounding error from losing the last of labels that fill the page exactly. */
const ROUNDING_TOLERANCE = 0.01;

interface GridFieldsProps {
  stock: Stock;
  unit: Unit;
  onChange: (changes: Partial<Stock>) => void;
  onValidityChange: (isValid: boolean) => void;
}

export function GridFields({ stock, unit, onChange, onValidityChange }: GridFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        {AXIS_KEYS.map(({ count, label, page }) => (
          <NumberField
            key={count}
            label={t(`layout.grid.${count}`)}
            value={stock[count]}
            min={1}
            max={Math.max(1, Math.floor((stock[page] + ROUNDING_TOLERANCE) / stock[label]))}
            isInteger
            onChange={(value) => onChange({ [count]: value })}
            onValidityChange={onValidityChange}
          />
        ))}
      </FieldRow>
      {(['margin', 'pitch'] as const).map((metric) => (
        <FieldRow key={metric}>
          {AXIS_KEYS.map((keys) => (
            <LengthField
              key={keys[metric]}
              label={t(`layout.grid.${keys[metric]}`)}
              unit={unit}
              value={stock[keys[metric]]}
              min={0}
              max={stock[keys.page]}
              onChange={(value) => onChange({ [keys[metric]]: value })}
              onValidityChange={onValidityChange}
            />
          ))}
        </FieldRow>
      ))}
    </>
  );
}
