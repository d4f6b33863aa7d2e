import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ToggleRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { Column, Row } from '../../components/Stack';
import { StockDiagram } from '../../components/StockDiagram';
import { UnappliedChangesDialog } from '../../components/UnappliedChangesDialog';
import { applyAutomaticGrid } from '../../engine/document/customStock';
import { findGridProblem, type GridProblem } from '../../engine/document/gridProblem';
import type { Die, Stock } from '../../engine/document/schema';
import { useFormatters } from '../../hooks/useLocale';
import { describeStockCapacity } from '../../i18n/stockNames';
import { editDocument } from '../../store/editor/edits';
import { selectDocument, selectStock } from '../../store/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { GridFields } from './GridFields';

const DIAGRAM_SIZE = { w: 78, h: 104 };

interface GridOverviewProps {
  stock: Stock;
  die: Die;
  isValid: boolean;
  onChange: (stock: Stock) => void;
}

function describeGridProblem(
  t: TFunction,
  problem: GridProblem,
  formatLength: (millimeters: number) => string,
): string {
  const length = formatLength(problem.code === 'overlap' ? problem.minPitch : problem.excessLength);
  return t(`layout.grid.${problem.code}.${problem.axis}`, { length });
}

function GridOverview({ stock, die, isValid, onChange }: GridOverviewProps): ReactElement {
  const { t } = useTranslation();
  const automaticStock = applyAutomaticGrid(stock);

  function resetGrid(): void {
    // A focused field would keep showing its typed text.
    Keyboard.dismiss();
    onChange(automaticStock);
  }

  return (
    <Row gap="medium">
      <StockDiagram stock={stock} die={die} size={DIAGRAM_SIZE} tone={isValid ? 'selected' : 'invalid'} />
      <Column grow gap="none">
        <AppText variant="row">{describeStockCapacity(t, stock)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('layout.grid.pitchHint')}
        </AppText>
        <Row>
          <Button
            variant="link"
            title={t('layout.grid.reset')}
            isDisabled={shallowEqual(stock, automaticStock)}
            onPress={resetGrid}
          />
        </Row>
      </Column>
    </Row>
  );
}

/** Edits the grid of the open document's custom stock. Applying is one undo step. */
export function GridSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const dispatch = useAppDispatch();
  const { die, unit } = useAppSelector(selectDocument);
  const appliedStock = useAppSelector(selectStock);
  const [changes, setChanges] = useState<Partial<Stock>>({});
  const [areFieldsValid, setAreFieldsValid] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);
  const stock = { ...appliedStock, ...changes };
  const problem = findGridProblem(stock);
  const isChanged = !shallowEqual(stock, appliedStock);
  const canApply = areFieldsValid && problem === null;

  function changeStock(nextChanges: Partial<Stock>): void {
    setChanges((previousChanges) => ({ ...previousChanges, ...nextChanges }));
  }

  function closeSheet(): void {
    setChanges({});
    onClose();
  }

  function applyChanges(): void {
    if (isChanged) dispatch(editDocument((document) => ({ ...document, customStock: stock })));
    closeSheet();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={t('layout.grid.title')}
        isDismissible={!isChanged}
        onClose={isChanged ? () => setIsConfirming(true) : closeSheet}
      >
        <GridOverview stock={stock} die={die} isValid={problem === null} onChange={changeStock} />
        <GridFields stock={stock} unit={unit} onChange={changeStock} onValidityChange={setAreFieldsValid} />
        {problem && (
          <Notice tone="error" message={describeGridProblem(t, problem, (length) => formatLength(length, unit))} />
        )}
        <ToggleRow
          title={t('newLabel.media.cutLines')}
          subtitle={t('newLabel.media.cutLinesHint')}
          isFlush
          value={stock.cutLines}
          onChange={(cutLines) => changeStock({ cutLines })}
        />
        <Button title={t('newLabel.settings.apply')} isDisabled={!canApply} onPress={applyChanges} />
      </Sheet>
      {isConfirming && (
        <UnappliedChangesDialog
          canApply={canApply}
          onApply={applyChanges}
          onDiscard={closeSheet}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
