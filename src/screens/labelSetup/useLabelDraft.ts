import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { findBuiltInStock } from '../../catalog/stocks';
import { getStockFields } from '../../engine/document/createDocument';
import { fitArtwork, isDieResized } from '../../engine/document/fitArtwork';
import { createLabelSetup, getSetupDie, getSetupStock } from '../../engine/document/labelSetup';
import type { LabelDocument } from '../../engine/document/schema';
import { useLocale } from '../../hooks/useLocale';
import { useCurrentRecord } from '../../hooks/useRecords';
import { useRenderedLabel, type RenderedLabel } from '../../hooks/useRenderedLabel';
import { selectDocument, selectStock } from '../../store/editor/selectors';
import { useAppSelector } from '../../store/hooks';
import { useSetupForm, type SetupForm } from './useSetupForm';

type TextSettings = Partial<Pick<LabelDocument, 'name' | 'cjkFont'>>;

/** The settings of the open document, with the changes that are not applied yet. */
export interface LabelDraft {
  form: SetupForm;
  /** The open document as it would be with the changes. */
  document: LabelDocument;
  /** Null until its fonts and images have loaded. */
  label: RenderedLabel | null;
  isChanged: boolean;
  canApply: boolean;
  /** Whether the size changed under existing artwork. */
  canScaleArtwork: boolean;
  isArtworkScaled: boolean;
  setIsArtworkScaled(isScaled: boolean): void;
  changeTextSettings(changes: TextSettings): void;
}

export function useLabelDraft(): LabelDraft {
  const original = useAppSelector(selectDocument);
  const originalStock = useAppSelector(selectStock);
  const { paper } = useLocale();
  const initialSetup = useMemo(() => {
    const isBuiltIn = findBuiltInStock(original.stockId) !== undefined;
    return createLabelSetup({ die: original.die, unit: original.unit, stock: originalStock, isBuiltIn, paper });
  }, [original, originalStock, paper]);
  const form = useSetupForm(initialSetup);
  const [textSettings, setTextSettings] = useState<TextSettings>({});
  const [isArtworkScaled, setIsArtworkScaled] = useState(true);
  const { die, stock } = form;
  const { unit } = form.setup;
  const isResized = isDieResized(original.die, die);

  const elements = useMemo(
    () => (isResized && !isArtworkScaled ? original.elements : fitArtwork(original.elements, original.die, die)),
    [original, die, isResized, isArtworkScaled],
  );
  const document = useMemo(
    () => ({ ...original, ...textSettings, ...getStockFields(stock), unit, die, elements }),
    [original, textSettings, stock, unit, die, elements],
  );
  const label = useRenderedLabel(document, useCurrentRecord().record);
  const isChanged =
    (['name', 'cjkFont', 'unit'] as const).some((key) => document[key] !== original[key]) ||
    !shallowEqual(die, getSetupDie(initialSetup)) ||
    !shallowEqual(stock, getSetupStock(initialSetup));

  return {
    form,
    document,
    label,
    isChanged,
    canApply: form.isValid && textSettings.name !== '',
    canScaleArtwork: isResized && original.elements.length > 0,
    isArtworkScaled,
    setIsArtworkScaled,
    changeTextSettings: (changes) => setTextSettings((previousSettings) => ({ ...previousSettings, ...changes })),
  };
}
