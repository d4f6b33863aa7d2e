import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getDefaultDie, type BuiltInStock } from '../../catalog/stocks';
import { Icon } from '../../components/Icon';
import { OptionTile } from '../../components/OptionTile';
import { useContentWidth } from '../../components/Screen';
import { ScrollStrip } from '../../components/ScrollStrip';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { StockDiagram } from '../../components/StockDiagram';
import { selectBuiltInStock, selectCustomStock } from '../../engine/document/labelSetup';
import type { Unit } from '../../engine/document/schema';
import { useFormatters, useLocale } from '../../hooks/useLocale';
import { getStockName } from '../../i18n/stockNames';
import { BORDER_WIDTHS, RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';
import { StockList } from './StockList';
import { listStockGroups } from './stockSearch';
import type { SetupForm } from './useSetupForm';

const DIAGRAM_SIZE = { w: 64, h: 68 };

interface TileProps {
  isSelected: boolean;
  onPress: () => void;
}

function CustomTile(props: TileProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <OptionTile
      title={t('newLabel.stock.custom')}
      subtitle={t('newLabel.stock.anySize')}
      {...props}
      style={styles.tile}
    >
      <View style={styles.picture}>
        <View style={[styles.outline, props.isSelected && styles.selectedOutline]}>
          <Icon name="add" size="large" color={props.isSelected ? 'selection' : 'text'} />
        </View>
      </View>
    </OptionTile>
  );
}

function StockTile({ stock, unit, ...tileProps }: TileProps & { stock: BuiltInStock; unit: Unit }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const die = getDefaultDie(stock);
  return (
    <OptionTile title={getStockName(t, stock)} subtitle={formatSize(die, unit)} {...tileProps} style={styles.tile}>
      <StockDiagram stock={stock} die={die} size={DIAGRAM_SIZE} tone={tileProps.isSelected ? 'selected' : 'neutral'} />
    </OptionTile>
  );
}

export function StockSection({ form }: { form: SetupForm }): ReactElement {
  const { t } = useTranslation();
  const { setup } = form;
  const stocks = listStockGroups(useLocale().paper).flatMap((group) => group.stocks);
  const screenMargin = (useWindowDimensions().width - useContentWidth()) / 2;
  const [isListOpen, setIsListOpen] = useState(false);
  // Keys the strip, which scrolls to the selected tile when it mounts.
  const [listSelectionCount, setListSelectionCount] = useState(0);

  function selectStock(stock: BuiltInStock | null): void {
    form.selectSetup(stock ? selectBuiltInStock(setup, stock, getDefaultDie(stock)) : selectCustomStock(setup));
  }

  function selectListedStock(stock: BuiltInStock | null): void {
    selectStock(stock);
    setIsListOpen(false);
    setListSelectionCount(listSelectionCount + 1);
  }

  return (
    <Section
      title={t('newLabel.stock.title')}
      action={{ title: t('newLabel.stock.showAll', { total: stocks.length }), onPress: () => setIsListOpen(true) }}
    >
      <ScrollStrip
        key={listSelectionCount}
        margin={screenMargin}
        initialIndex={stocks.findIndex((stock) => stock === setup.builtInStock) + 1}
      >
        <CustomTile isSelected={setup.builtInStock === null} onPress={() => selectStock(null)} />
        {stocks.map((stock) => (
          <StockTile
            key={stock.id}
            stock={stock}
            unit={setup.unit}
            isSelected={stock === setup.builtInStock}
            onPress={() => selectStock(stock)}
          />
        ))}
      </ScrollStrip>
      <Sheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={t('newLabel.stock.listTitle')}
        isFullHeight
      >
        <StockList setup={setup} onSelect={selectListedStock} />
      </Sheet>
    </Section>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: { minWidth: 98, paddingHorizontal: SPACING.small },
  picture: { height: DIAGRAM_SIZE.h, justifyContent: 'center' },
  outline: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    borderWidth: BORDER_WIDTHS.selected,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
  selectedOutline: { borderColor: colors.selection },
}));
