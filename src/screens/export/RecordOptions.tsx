import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/FieldRow';
import { NumberField } from '../../components/NumberField';
import { RecordStepper } from '../../components/RecordStepper';
import { Section } from '../../components/Section';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { hasExportOption, resolveExportOptions, type RecordScope } from '../../engine/export/exportOptions';
import type { ExportJob } from '../../engine/export/exportPlan';
import { useProGate } from '../../hooks/useProGate';

const SCOPE_KINDS = ['current', 'all', 'range'] as const;

interface ScopePickerProps {
  job: ExportJob;
  onChange: (recordScope: RecordScope) => void;
}

interface RecordOptionsProps extends ScopePickerProps {
  onRangeValidityChange: (isValid: boolean) => void;
}

function ScopePicker({ job, onChange }: ScopePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isLocked, runIfUnlocked } = useProGate();
  const selectedKind = job.options.recordScope.kind;

  function selectScope(kind: RecordScope['kind']): void {
    if (kind === selectedKind) return;
    const recordScope = kind === 'range' ? { kind, firstIndex: 0, lastIndex: job.records.count - 1 } : { kind };
    runIfUnlocked(kind === 'current' ? 'singleLabel' : 'batch', () => onChange(recordScope));
  }

  return (
    <SegmentedPicker
      label={t('output.records.title')}
      options={SCOPE_KINDS.map((kind) => ({
        value: kind,
        label: t(`output.records.${kind}`),
        isLocked: kind !== 'current' && isLocked('batch'),
      }))}
      value={selectedKind}
      onChange={selectScope}
    />
  );
}

/** Which records to output. It is absent when there is only one, unless a range from a longer run needs correcting. */
export function RecordOptions({ job, onChange, onRangeValidityChange }: RecordOptionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { recordScope } = resolveExportOptions(job.options);
  if (job.records.count < 2 && recordScope.kind !== 'range') return null;

  return (
    <Section title={t('output.records.title')}>
      {hasExportOption(job.options, 'recordScope') && <ScopePicker job={job} onChange={onChange} />}
      {recordScope.kind === 'current' && <RecordStepper />}
      {recordScope.kind === 'range' && (
        <FieldRow>
          {(['firstIndex', 'lastIndex'] as const).map((bound) => (
            <NumberField
              key={bound}
              label={t(`output.records.${bound}`)}
              value={recordScope[bound] + 1}
              min={1}
              max={job.records.count}
              isInteger
              onValidityChange={onRangeValidityChange}
              onChange={(recordNumber) => onChange({ ...recordScope, [bound]: recordNumber - 1 })}
            />
          ))}
        </FieldRow>
      )}
    </Section>
  );
}
