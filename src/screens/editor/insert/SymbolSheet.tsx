import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SYMBOL_CATEGORIES, SYMBOL_IDS, type SymbolCategory, type SymbolId } from '../../../catalog/symbols/symbolIds';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollStrip } from '../../../components/ScrollStrip';
import { SearchField } from '../../../components/SearchField';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import type { Vector } from '../../../engine/document/elementSchema';
import { doesTextMatchQuery } from '../../../i18n/search';
import { SymbolGrid } from './SymbolGrid';

interface SymbolSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  onSelect: (vector: Vector, name: string) => void;
}

/** A search covers every category. */
function SymbolBrowser({ onSelect }: Pick<SymbolSheetProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  const [selectedCategory, setSelectedCategory] = useState<SymbolCategory>(SYMBOL_CATEGORIES[0]);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const getCategoryName = (category: SymbolCategory): string => t(`symbols.categories.${category}`);

  function listMatchingSymbols(category: SymbolCategory): SymbolId[] {
    return SYMBOL_IDS[category].filter((id) =>
      doesTextMatchQuery(`${t(`symbols.names.${id}`)} ${getCategoryName(category)}`, query),
    );
  }

  function selectCategory(category: SymbolCategory): void {
    setSelectedCategory(category);
    setQuery('');
  }

  const symbolIds = (isSearching ? SYMBOL_CATEGORIES : [selectedCategory]).flatMap(listMatchingSymbols);
  return (
    <>
      <SearchField placeholder={t('layers.symbols.search')} value={query} onChange={setQuery} />
      <ScrollStrip>
        {SYMBOL_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="tab"
            label={getCategoryName(category)}
            isSelected={!isSearching && category === selectedCategory}
            onPress={() => selectCategory(category)}
          />
        ))}
      </ScrollStrip>
      {symbolIds.length === 0 ? (
        <EmptyState
          picture="search-outline"
          title={t('layers.symbols.emptyTitle')}
          message={t('layers.symbols.emptyMessage')}
        />
      ) : (
        <SymbolGrid symbolIds={symbolIds} onSelect={onSelect} />
      )}
    </>
  );
}

/** Closes before it calls `onSelect`. */
export function SymbolSheet({ isOpen, onClose, onSelect }: SymbolSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectSymbol(vector: Vector, name: string): void {
    onClose();
    onSelect(vector, name);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('layers.symbols.title')} isFullHeight>
      <SymbolBrowser onSelect={selectSymbol} />
    </Sheet>
  );
}
