import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDefaultDie, type BuiltInStock } from '../../catalog/stocks';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { StockDiagram } from '../../components/StockDiagram';
import { Touchable } from '../../components/Touchable';
import type { LabelSetup } from '../../engine/document/labelSetup';
import { useFormatters, useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/joinDetails';
import { describeStockCapacity, getStockName } from '../../i18n/stockNames';
import { SPACING } from '../../theme/metrics';
import { searchStocks } from './stockSearch';

const DIAGRAM_SIZE = { w: 46, h: 52 };

interface StockListProps {
  setup: LabelSetup;
  /** Null selects a custom stock. */
  onSelect: (stock: BuiltInStock | null) => void;
}

function StockRow({ stock, setup, onSelect }: StockListProps & { stock: BuiltInStock }): ReactElement {
  const { t } = useTranslation();
  const die = getDefaultDie(stock);
  const size = useFormatters().formatSize(die, setup.unit);
  const name = getStockName(t, stock);
  const detail = joinDetails([size, stock.kind === 'sheet' && describeStockCapacity(t, stock)]);
  const isSelected = stock === setup.builtInStock;
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityHint={detail}
      onPress={() => onSelect(stock)}
      style={styles.row}
    >
      <StockDiagram stock={stock} die={die} size={DIAGRAM_SIZE} tone={isSelected ? 'selected' : 'neutral'} />
      <Column grow gap="tiny">
        <AppText variant="row">{stock.alternateCode ? `${name} / ${stock.alternateCode}` : name}</AppText>
        <AppText variant="monoSmall" color="textSecondary">
          {detail}
        </AppText>
      </Column>
      {isSelected && <Icon name="checkmark-circle" color="selection" />}
    </Touchable>
  );
}

/** Every built-in stock, with search. */
export function StockList(props: StockListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const groups = searchStocks(t, useLocale().paper, query);
  return (
    <Column gap="medium">
      <SearchField placeholder={t('newLabel.stock.search')} value={query} onChange={setQuery} />
      {groups.map(({ media, stocks }) => (
        <Section key={media} title={t(`newLabel.stock.groups.${media}`)}>
          <Column gap="none" role="radiogroup">
            {stocks.map((stock) => (
              <StockRow key={stock.id} stock={stock} {...props} />
            ))}
          </Column>
        </Section>
      ))}
      {groups.length === 0 && (
        <EmptyState
          picture="search-outline"
          title={t('newLabel.stock.noResults.title')}
          message={t('newLabel.stock.noResults.message')}
        >
          <Button variant="inverse" title={t('newLabel.stock.noResults.action')} onPress={() => props.onSelect(null)} />
        </EmptyState>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, paddingVertical: 6 },
});
