import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import type { PayloadProblem } from '../../../../engine/barcode/payloadProblem';
import type { BarcodeElement } from '../../../../engine/document/elementSchema';
import { useElementUpdate } from '../panel';

interface ShortValueFixesProps {
  element: BarcodeElement;
  problem: PayloadProblem | null;
}

/** The two readings of merged GTINs that are too short. They stay after a choice, so that it can be changed. */
export function ShortValueFixes({ element, problem }: ShortValueFixesProps): ReactElement | null {
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(element);
  const example = problem?.code === 'lostLeadingZeros' ? problem : null;
  if (!example && element.shortValueFix === null) return null;

  const fixes = [
    { shortValueFix: 'restoreLeadingZeros', fixedValue: example?.restoredValue },
    { shortValueFix: 'addCheckDigits', fixedValue: example?.completedValue },
  ] as const;
  return (
    <RowGroup>
      {fixes.map(({ shortValueFix, fixedValue }) => (
        <ListRow
          key={shortValueFix}
          title={t(`inspector.code.${shortValueFix}`)}
          subtitle={fixedValue ? t('inspector.code.readsAs', { value: fixedValue }) : undefined}
          isSelected={example ? undefined : shortValueFix === element.shortValueFix}
          isDisabled={fixedValue === null}
          onPress={() => applyChanges({ shortValueFix })}
        />
      ))}
    </RowGroup>
  );
}
