import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { ScrollStrip } from '../../../components/ScrollStrip';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { Column, Row } from '../../../components/Stack';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import { countChangedRows, fillBlanksDown } from '../../../engine/merge/dataSourceEdits';
import { formatColumnAsPrice, type PriceFormat } from '../../../engine/merge/formatPrices';
import { useLocale } from '../../../hooks/useLocale';
import { ColumnList, isColumnListSearchable } from '../ColumnList';
import type { ColumnEdit } from './ColumnEditReport';

interface ColumnToolsProps {
  dataSource: DataSource;
  onApply: (edit: ColumnEdit) => void;
}

interface ToolProps extends ColumnToolsProps {
  columnIndex: number;
}

/** Offered after the device's own currency. */
const CURRENCIES = 'USD EUR GBP JPY CNY TWD HKD CHF CAD AUD NZD SGD SEK NOK DKK PLN CZK INR KRW MXN BRL ZAR'.split(' ');
const SAMPLE_ROW_COUNT = 20;

/** Returns `4.5 → $4.50` for the first sampled cell that `format` changes, or null. */
function getPriceExample(dataSource: DataSource, columnIndex: number, format: PriceFormat): string | null {
  const rows = dataSource.rows.slice(0, SAMPLE_ROW_COUNT);
  const formattedRows = formatColumnAsPrice({ ...dataSource, rows }, columnIndex, format).dataSource.rows;
  const rowIndex = rows.findIndex((row, index) => row !== formattedRows[index]);
  return rowIndex < 0 ? null : `${rows[rowIndex][columnIndex]} → ${formattedRows[rowIndex][columnIndex]}`;
}

function FillTool({ dataSource, columnIndex, onApply }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const filledSource = useMemo(() => fillBlanksDown(dataSource, columnIndex), [dataSource, columnIndex]);
  const changedCount = countChangedRows(dataSource.rows, filledSource.rows);
  return (
    <ListRow
      isFlush
      title={t('data.tools.fill.title')}
      subtitle={changedCount > 0 ? t('data.tools.fill.detail', { count: changedCount }) : t('data.tools.fill.noBlanks')}
    >
      <Button
        variant="inverse"
        isCompact
        title={t('data.tools.fill.action')}
        accessibilityLabel={t('data.tools.fill.title')}
        isDisabled={changedCount === 0}
        onPress={() => onApply({ dataSource: filledSource, columnIndex, changedCount, skippedCells: [] })}
      />
    </ListRow>
  );
}

export function PriceTool({ dataSource, columnIndex, onApply }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const { languageTag, currencyCode } = useLocale().deviceLocale;
  const currencies = [...new Set([currencyCode ?? CURRENCIES[0], ...CURRENCIES])];
  const [currency, setCurrency] = useState(currencies[0]);
  const format = { locale: languageTag, currency };

  function formatColumn(): void {
    const result = formatColumnAsPrice(dataSource, columnIndex, format);
    onApply({ ...result, columnIndex, changedCount: countChangedRows(dataSource.rows, result.dataSource.rows) });
  }

  return (
    <Column gap="tiny">
      <ListRow
        isFlush
        title={t('data.tools.price.title')}
        subtitle={getPriceExample(dataSource, columnIndex, format) ?? t('data.tools.price.detail')}
      >
        <Button
          variant="inverse"
          isCompact
          title={t('data.tools.price.action')}
          accessibilityLabel={t('data.tools.price.title')}
          onPress={formatColumn}
        />
      </ListRow>
      <Column role="radiogroup" aria-label={t('data.tools.price.currency')}>
        <ScrollStrip>
          {currencies.map((code) => (
            <Chip key={code} label={code} isSelected={code === currency} onPress={() => setCurrency(code)} />
          ))}
        </ScrollStrip>
      </Column>
    </Column>
  );
}

function ColumnTools({ dataSource, onApply }: ColumnToolsProps): ReactElement {
  const { t } = useTranslation();
  const [header, setHeader] = useState<string | null>(null);
  const columnIndex = dataSource.headers.findIndex((candidate) => candidate === header);

  if (columnIndex < 0) {
    return (
      <>
        <AppText variant="caption" color="textSecondary">
          {t('data.tools.chooseColumn')}
        </AppText>
        <ColumnList dataSource={dataSource} onSelect={setHeader} />
      </>
    );
  }
  return (
    <>
      <Row>
        <Column grow>
          <AppText aria-live="polite">{t('data.tools.column', { header })}</AppText>
        </Column>
        <Button variant="link" title={t('data.tools.otherColumn')} onPress={() => setHeader(null)} />
      </Row>
      <FillTool dataSource={dataSource} columnIndex={columnIndex} onApply={onApply} />
      <Divider />
      <PriceTool dataSource={dataSource} columnIndex={columnIndex} onApply={onApply} />
    </>
  );
}

export function ColumnToolsSheet({
  isOpen,
  onClose,
  ...toolsProps
}: ColumnToolsProps & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('data.tools.title')}
      isFullHeight={isColumnListSearchable(toolsProps.dataSource)}
    >
      <ColumnTools {...toolsProps} />
    </Sheet>
  );
}
