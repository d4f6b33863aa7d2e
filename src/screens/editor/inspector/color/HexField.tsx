import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../../components/TextField';
import { parseHexInput } from '../../../../engine/editing/elementColors';
import type { ChangeHandler } from '../../../../hooks/useInteraction';

/** Text that more digits could still make a colour. */
const INCOMPLETE_HEX_PATTERN = /^\s*#?[0-9a-f]{0,5}$/i;

export function HexField({ hex, onChange }: { hex: string; onChange: ChangeHandler<string> }): ReactElement {
  const { t } = useTranslation();
  // The typed text shows until another control changes the colour.
  const [draft, setDraft] = useState<{ text: string; hex: string } | null>(null);
  const value = draft?.hex === hex ? draft.text : hex.toUpperCase();
  const isInvalid = parseHexInput(value) === null && !INCOMPLETE_HEX_PATTERN.test(value);

  function changeText(text: string, interactionId?: number): void {
    const typedHex = parseHexInput(text) ?? hex;
    setDraft({ text, hex: typedHex });
    if (typedHex !== hex) onChange(typedHex, interactionId);
  }

  return (
    <TextField
      label={t('inspector.color.hex')}
      isLabelHidden
      isMonospace
      value={value}
      error={isInvalid ? t('inspector.color.invalidHex') : undefined}
      onChange={changeText}
      onBlur={() => setDraft(null)}
      selectTextOnFocus
      autoCapitalize="characters"
      autoCorrect={false}
      keyboardType="ascii-capable"
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
