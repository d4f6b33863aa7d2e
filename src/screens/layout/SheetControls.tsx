import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow, ToggleRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { getOutputStock, type ExportJob } from '../../engine/export/exportPlan';
import { getCellCount } from '../../engine/export/imposition';
import { findFillCopyCount } from '../../engine/export/sheetFill';
import { useProGate } from '../../hooks/useProGate';
import { copyCountChanged } from '../../store/editor/editorSlice';
import { useAppDispatch } from '../../store/hooks';

interface SheetControlsProps {
  job: ExportJob;
  onSkipCountChange: (skipCount: number) => void;
}

/** Where the run starts on the first sheet, and whether copies fill the rest of it. */
export function SheetControls({ job, onSkipCountChange }: SheetControlsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLocked, runIfUnlocked } = useProGate();
  const fillCopyCount = findFillCopyCount(job);
  return (
    <RowGroup>
      <ListRow title={t('layout.skip.title')} subtitle={t('layout.skip.hint')}>
        <Stepper
          label={t('layout.skip.title')}
          value={job.options.skipCount}
          min={0}
          max={getCellCount(getOutputStock(job, job.options)) - 1}
          isInteger
          onChange={onSkipCountChange}
        />
      </ListRow>
      {fillCopyCount !== null && (
        <ToggleRow
          title={t('output.fillSheet')}
          subtitle={t('output.labelCount', { count: fillCopyCount })}
          isLocked={isLocked('sheets')}
          value={job.options.copyCount === fillCopyCount}
          onChange={(isOn) => runIfUnlocked('sheets', () => dispatch(copyCountChanged(isOn ? 'fill' : 1)))}
        />
      )}
    </RowGroup>
  );
}
