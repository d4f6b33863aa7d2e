import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SummaryBar } from '../../components/SummaryBar';
import type { ExportPlan } from '../../engine/export/exportPlan';
import { getCellCount, getCellPosition } from '../../engine/export/imposition';
import { getStockName } from '../../i18n/stockNames';

interface LayoutFooterProps {
  /** Null when the run cannot be output. */
  plan: ExportPlan | null;
  isAboveExport: boolean;
}

function describeRunSize(t: TFunction, plan: ExportPlan | null): string {
  const labels = t('output.labelCount', { count: plan?.labelCount ?? 0 });
  if (plan?.stock.kind !== 'sheet') return labels;
  return t('layout.summary', { labels, sheets: t('output.summary.sheets', { count: plan.pageCount }) });
}

function describeStart(t: TFunction, { stock, options }: ExportPlan): string {
  if (getCellCount(stock) === 1) return getStockName(t, stock);
  const { column, row } = getCellPosition(stock, options.skipCount, 0);
  return t('layout.startPosition', { column: column + 1, row: row + 1 });
}

export function LayoutFooter({ plan, isAboveExport }: LayoutFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SummaryBar title={describeRunSize(t, plan)} detail={plan && describeStart(t, plan)}>
      {isAboveExport ? (
        <Button icon="checkmark" title={t('common.done')} onPress={navigation.goBack} />
      ) : (
        <Button icon="eye" title={t('editor.preview')} onPress={() => navigation.navigate('Preview')} />
      )}
    </SummaryBar>
  );
}
