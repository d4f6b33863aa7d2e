import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { getSetupDie, getSetupStock, type LabelSetup } from '../../engine/document/labelSetup';
import type { Die, Stock } from '../../engine/document/schema';

export interface SetupForm {
  setup: LabelSetup;
  die: Die;
  stock: Stock;
  /** False while the focused field holds an unusable value. */
  isValid: boolean;
  setIsValid(isValid: boolean): void;
  /** For a typed value. */
  changeSetup(setup: LabelSetup): void;
  /** For a pressed option. It also ends typing, because the option may change the focused field's value. */
  selectSetup(setup: LabelSetup): void;
}

/** The form follows `initialSetup`, which must be memoised, until the user changes it. */
export function useSetupForm(initialSetup: LabelSetup): SetupForm {
  const [changedSetup, changeSetup] = useState<LabelSetup | null>(null);
  const [isValid, setIsValid] = useState(true);
  const setup = changedSetup ?? initialSetup;
  const die = useMemo(() => getSetupDie(setup), [setup]);
  const stock = useMemo(() => getSetupStock(setup), [setup]);

  function selectSetup(nextSetup: LabelSetup): void {
    Keyboard.dismiss();
    changeSetup(nextSetup);
  }

  return { setup, die, stock, isValid, setIsValid, changeSetup, selectSetup };
}
