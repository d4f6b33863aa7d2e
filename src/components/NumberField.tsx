import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type KeyboardTypeOptions } from 'react-native';
import type { Unit } from '../engine/document/schema';
import { convertToMillimeters, convertToUnit, parseLength, parseNumber } from '../engine/geometry/units';
import { useFormatters } from '../hooks/useLocale';
import { useInteraction, type ChangeHandler } from '../hooks/useInteraction';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { memoizeControl } from './memoizeControl';
import { TextField, type TextFieldProps } from './TextField';

interface RangeFieldProps extends Pick<
  TextFieldProps,
  'label' | 'isLabelHidden' | 'isLabelInside' | 'autoFocus' | 'leading' | 'style'
> {
  value: number;
  /** Called with each valid value as it is typed, and never for an untouched field. */
  onChange: ChangeHandler<number>;
  min: number;
  max: number;
  /** Lets a form disable its button while the field shows an error. */
  onValidityChange?: (isValid: boolean) => void;
}

interface NumberFieldProps extends RangeFieldProps {
  isInteger?: boolean;
  suffix?: string;
  parseText?: (text: string) => number | null;
  keyboardType?: KeyboardTypeOptions;
}

interface Draft {
  text: string;
  /** The value before typing began, which is restored while `text` is invalid. */
  initialValue: number;
}

/** The keypad with a minus sign, a space and a slash. Android's number pads filter out the last two. */
const FRACTION_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';
/** The number pads of iOS have no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberField(props: NumberFieldProps): ReactElement {
  const {
    value,
    onChange,
    onValidityChange,
    min,
    max,
    isInteger,
    suffix,
    parseText = parseNumber,
    keyboardType,
    ...fieldProps
  } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const interaction = useInteraction();
  const [draft, setDraft] = useState<Draft | null>(null);
  const unsignedKeyboard = isInteger ? 'number-pad' : 'decimal-pad';

  function findError(typedValue: number | null): string | undefined {
    if (typedValue === null) return t('common.invalidNumber');
    if (isInteger && !Number.isInteger(typedValue)) return t('common.invalidInteger');
    const isInRange = typedValue >= min && typedValue <= max;
    return isInRange ? undefined : t('common.outOfRange', { min: formatNumber(min), max: formatNumber(max) });
  }

  function changeText(text: string): void {
    const initialValue = draft?.initialValue ?? value;
    const typedValue = parseText(text);
    const isValid = typedValue !== null && findError(typedValue) === undefined;
    const nextValue = isValid ? typedValue : initialValue;
    setDraft({ text, initialValue });
    if (nextValue !== value) onChange(nextValue, interaction.getId());
  }

  function endEditing(): void {
    setDraft(null);
    interaction.end();
  }

  const isDraftInvalid = draft !== null && findError(parseText(draft.text)) !== undefined;
  const reportValidity = useEffectEvent((isValid: boolean) => onValidityChange?.(isValid));
  // The cleanup also covers a focused field that unmounts, which gets no blur event.
  useEffect(() => {
    if (!isDraftInvalid) return;
    reportValidity(false);
    return () => reportValidity(true);
  }, [isDraftInvalid]);

  const isIncomplete = draft === null || /^\s*[-.,]?\s*$/.test(draft.text);
  return (
    <TextField
      {...fieldProps}
      value={draft?.text ?? formatNumber(value)}
      error={isIncomplete ? undefined : findError(parseText(draft.text))}
      onChange={changeText}
      onBlur={endEditing}
      isMonospace
      selectTextOnFocus
      autoCorrect={false}
      keyboardType={keyboardType ?? (min < 0 ? SIGNED_KEYBOARD : unsignedKeyboard)}
      trailing={
        suffix !== undefined && (
          <AppText variant="monoSmall" color="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        )
      }
    />
  );
}

/** Shows a length in `unit`. `value`, `min`, `max` and the changed value are in millimetres. */
export const LengthField = memoizeControl(
  'onChange',
  function LengthField({
    unit,
    value,
    min,
    max,
    onChange,
    ...fieldProps
  }: RangeFieldProps & { unit: Unit }): ReactElement {
    function parseText(text: string): number | null {
      const millimeters = parseLength(text, unit);
      return millimeters === null ? null : convertToUnit(millimeters, unit);
    }

    return (
      <NumberField
        key={unit}
        {...fieldProps}
        value={convertToUnit(value, unit)}
        min={convertToUnit(min, unit)}
        max={convertToUnit(max, unit)}
        onChange={(length, interactionId) => onChange(convertToMillimeters(length, unit), interactionId)}
        parseText={parseText}
        suffix={unit}
        keyboardType={unit === 'in' ? FRACTION_KEYBOARD : undefined}
      />
    );
  },
);

const styles = StyleSheet.create({ suffix: { marginRight: SPACING.gap } });
