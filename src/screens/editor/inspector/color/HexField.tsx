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
  const [draft, setDraft] = useState<string | null>(null);
  const isInvalid = draft !== null && parseHexInput(draft) === null && !INCOMPLETE_HEX_PATTERN.test(draft);

  function changeText(text: string, interactionId?: number): void {
    const typedHex = parseHexInput(text);
    setDraft(text);
    if (typedHex !== null && typedHex !== hex) onChange(typedHex, interactionId);
  }

  return (
    <TextField
      label={t('inspector.color.hex')}
      isLabelHidden
      isMonospace
      value={draft ?? hex.toUpperCase()}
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
