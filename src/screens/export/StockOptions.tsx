import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { CopiesRow } from '../../components/CopiesRow';
import { ListRow, ToggleRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { hasExportOption } from '../../engine/export/exportOptions';
import { getCellCount, getCellPosition } from '../../engine/export/imposition';
import { findFillCopyCount } from '../../engine/export/sheetFill';
import { useLocale } from '../../hooks/useLocale';
import { usePrintJob } from '../../hooks/usePrintJob';
import { useProGate } from '../../hooks/useProGate';
import { getStockName } from '../../i18n/stockNames';
import { copyCountChanged } from '../../store/editor/editorSlice';
import { useAppDispatch } from '../../store/hooks';
import type { OptionSectionProps } from './useExportJob';

/** Copies, start position and plain paper, for the formats that output onto the stock. */
export function StockOptions({ job, onChange }: OptionSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { paper } = useLocale();
  const { isLocked } = useProGate();
  const printJob = usePrintJob();
  const { options, stock } = job;
  if (!hasExportOption(options, 'copyCount')) return null;

  const { column, row } = getCellPosition(stock, options.skipCount, 0);
  const fillCopyCount = isLocked('sheets') ? null : findFillCopyCount(job);
  // `fill` follows a later change of the start position, but ignores this screen's record scope and plain paper.
  const fillValue = fillCopyCount && (findFillCopyCount(printJob) === fillCopyCount ? 'fill' : fillCopyCount);
  const fillAction = fillValue
    ? { title: t('output.fillSheet'), onPress: () => dispatch(copyCountChanged(fillValue)) }
    : undefined;
  return (
    <Section title={getStockName(t, stock)} action={fillAction}>
      <RowGroup>
        <CopiesRow />
        {hasExportOption(options, 'skipCount') && getCellCount(stock) > 1 && (
          <ListRow
            title={t('output.startPosition.title')}
            value={t('output.startPosition.value', { column: column + 1, row: row + 1 })}
            onPress={() => navigation.navigate('Layout')}
          />
        )}
        {hasExportOption(options, 'plainPaper') && stock.kind === 'roll' && (
          <ToggleRow
            title={t('output.plainPaper.title')}
            subtitle={t('output.plainPaper.subtitle')}
            value={options.plainPaper !== null}
            onChange={(isOn) => onChange({ plainPaper: isOn ? paper : null })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
