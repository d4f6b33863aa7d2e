import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SliderRow } from '../../../../components/SliderRow';
import type { Unit } from '../../../../engine/document/schema';
import { MILLIMETERS_PER_POINT } from '../../../../engine/geometry/units';
import type { ChangeHandler } from '../../../../hooks/useInteraction';
import { useFormatters } from '../../../../hooks/useLocale';

interface SliderProps {
  label: string;
  value: number;
  onChange: ChangeHandler<number>;
  min: number;
  max: number;
}

/** Shows a fraction as a percentage. */
export function PercentSlider(props: SliderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SliderRow {...props} step={0.01} valueText={t('inspector.percent', { value: Math.round(props.value * 100) })} />
  );
}

/** Edits a small length in millimetres. A label in inches shows points, because hundredths of an inch are too coarse. */
export function LengthSlider({ unit, ...sliderProps }: SliderProps & { unit: Unit }): ReactElement {
  const { formatLength, formatNumber } = useFormatters();
  const { value } = sliderProps;
  const valueText = unit === 'mm' ? formatLength(value, unit) : `${formatNumber(value / MILLIMETERS_PER_POINT)} pt`;
  return <SliderRow {...sliderProps} step={0.05} valueText={valueText} />;
}
