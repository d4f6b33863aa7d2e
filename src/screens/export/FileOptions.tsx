import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ToggleRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import {
  COLOR_MODES,
  DPI_VALUES,
  getRequiredFeatures,
  hasExportOption,
  ZPL_DPI_VALUES,
  type ExportOptions,
} from '../../engine/export/exportOptions';
import type { Feature } from '../../engine/features';
import { useFormatters } from '../../hooks/useLocale';
import { useProGate } from '../../hooks/useProGate';
import type { OptionSectionProps } from './useExportJob';

interface OptionPickerProps<Name extends keyof ExportOptions> extends OptionSectionProps {
  title: string;
  name: Name;
  values: readonly ExportOptions[Name][];
  formatValue?: (value: ExportOptions[Name]) => string;
}

/** Absent when the format lacks the option `name`. A value is locked when the exporter would refuse it. */
function OptionPicker<Name extends 'dpi' | 'zplDpi' | 'colorMode'>(
  props: OptionPickerProps<Name>,
): ReactElement | null {
  const { title, name, values, formatValue = String, job, onChange } = props;
  const { isLocked, runIfUnlocked } = useProGate();
  if (!hasExportOption(job.options, name)) return null;

  function getFeature(value: ExportOptions[Name]): Feature {
    return getRequiredFeatures({ ...job.options, [name]: value })[0] ?? 'singleLabel';
  }

  return (
    <Section title={title}>
      <SegmentedPicker
        label={title}
        options={values.map((value) => ({
          value,
          label: formatValue(value),
          isLocked: isLocked(getFeature(value)),
        }))}
        value={job.options[name]}
        onChange={(value) => runIfUnlocked(getFeature(value), () => onChange({ [name]: value }))}
      />
    </Section>
  );
}

/** Resolution, colour mode and bleed. */
export function FileOptions(props: OptionSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { options, document } = props.job;
  return (
    <>
      <OptionPicker {...props} title={t('output.resolution')} name="dpi" values={DPI_VALUES} />
      <OptionPicker {...props} title={t('output.printerResolution')} name="zplDpi" values={ZPL_DPI_VALUES} />
      <OptionPicker
        {...props}
        title={t('output.color')}
        name="colorMode"
        values={COLOR_MODES}
        formatValue={(mode) => t(`inspector.color.modes.${mode}`)}
      />
      {hasExportOption(options, 'includeBleed') && document.die.bleed > 0 && (
        <RowGroup>
          <ToggleRow
            title={t('output.bleed.title')}
            subtitle={t('output.bleed.subtitle', { length: formatLength(document.die.bleed, document.unit) })}
            value={options.includeBleed}
            onChange={(includeBleed) => props.onChange({ includeBleed })}
          />
        </RowGroup>
      )}
    </>
  );
}
