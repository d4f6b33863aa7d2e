import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { CopiesRow } from '../../components/CopiesRow';
import { ListRow } from '../../components/ListRow';
import { PlainPaperRow } from '../../components/PlainPaperRow';
import { Section } from '../../components/Section';
import { hasExportOption } from '../../engine/export/exportOptions';
import { getOutputStock, type ExportJob } from '../../engine/export/exportPlan';
import { getCellCount, getCellPosition } from '../../engine/export/imposition';
import { findFillCopyCount } from '../../engine/export/sheetFill';
import { useProGate } from '../../hooks/useProGate';
import { getStockName } from '../../i18n/stockNames';
import { copyCountChanged } from '../../store/editor/editorSlice';
import { useAppDispatch } from '../../store/hooks';

/** Copies, start position and plain paper, for the formats that output onto the stock. */
export function StockOptions({ job }: { job: ExportJob }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isLocked } = useProGate();
  const { options, stock } = job;
  if (!hasExportOption(options, 'copyCount')) return null;

  const outputStock = getOutputStock(job, options);
  const { column, row } = getCellPosition(outputStock, options.skipCount, 0);
  const canFillSheet = !isLocked('sheets') && findFillCopyCount(job) !== null;
  const fillAction = { title: t('output.fillSheet'), onPress: () => dispatch(copyCountChanged('fill')) };
  return (
    <Section title={getStockName(t, stock)} action={canFillSheet ? fillAction : undefined}>
      <RowGroup>
        <CopiesRow copyCount={options.copyCount} />
        {hasExportOption(options, 'plainPaper') && stock.kind === 'roll' && <PlainPaperRow />}
        {hasExportOption(options, 'skipCount') && getCellCount(outputStock) > 1 && (
          <ListRow
            title={t('output.startPosition.title')}
            value={t('output.startPosition.value', { column: column + 1, row: row + 1 })}
            onPress={() => navigation.navigate('Layout', { recordScope: options.recordScope })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
