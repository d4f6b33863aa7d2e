import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import { ProLock } from '../../../../components/ProLock';
import { TextField, type TextFieldProps } from '../../../../components/TextField';
import { Touchable } from '../../../../components/Touchable';
import type { DataSource } from '../../../../engine/document/dataSourceSchema';
import { insertToken, type TextRange } from '../../../../engine/editing/insertToken';
import { resolveField } from '../../../../engine/merge/fields';
import { formatToken, getTokenNames } from '../../../../engine/merge/tokens';
import { useProGate } from '../../../../hooks/useProGate';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../../theme/metrics';
import { FieldPickerSheet } from './FieldPickerSheet';

interface MergeTextFieldProps extends TextFieldProps {
  value: string;
  dataSource: DataSource | null;
  /** The text that a picked field replaces, wherever the cursor is. */
  replaceableRange?: TextRange;
  isPickerHidden?: boolean;
}

/** A text field that takes merge tokens. Without Pro, one that already reads the label's data opens the Paywall. */
export function MergeTextField(props: MergeTextFieldProps): ReactElement {
  const { dataSource, replaceableRange, isPickerHidden, trailing, error, style, inputStyle, ...fieldProps } = props;
  const { label, value, onChange } = fieldProps;
  const { t } = useTranslation();
  const { isLocked, runIfUnlocked } = useProGate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectionRef = useRef<TextRange | null>(null);

  const sources = getTokenNames(value).map((field) => ({
    field,
    kind: resolveField(dataSource, field)?.kind,
  }));
  const unknownField = sources.find(({ kind }) => kind === undefined)?.field;
  const isReadOnly = isLocked('data') && sources.some(({ kind }) => kind === 'column' || kind === 'serial');
  const hasPicker = !isLocked('data') && !isPickerHidden;

  function openPicker(): void {
    runIfUnlocked('data', () => setIsPickerOpen(true));
  }

  function insertField(field: string): void {
    const range = replaceableRange ?? selectionRef.current ?? { start: value.length, end: value.length };
    const { text, cursorIndex } = insertToken(value, range, field);
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    onChange(text);
  }

  return (
    <View style={style}>
      <TextField
        {...fieldProps}
        isLabelHidden
        multiline
        editable={!isReadOnly}
        error={unknownField === undefined ? error : t('inspector.fields.unknown', { token: formatToken(unknownField) })}
        onSelectionChange={(event) => {
          selectionRef.current = event.nativeEvent.selection;
          fieldProps.onSelectionChange?.(event);
        }}
        inputStyle={[styles.input, hasPicker && styles.inputBesidePicker, inputStyle]}
        trailing={
          <>
            {trailing}
            {hasPicker && (
              <IconButton
                icon="code-braces"
                variant="plain"
                color="selection"
                label={t('inspector.fields.insert')}
                onPress={openPicker}
              />
            )}
            {isReadOnly && <ProLock style={styles.lock} />}
          </>
        }
      />
      {isReadOnly && (
        <Touchable
          role="button"
          aria-label={label}
          accessibilityHint={t('common.requiresPro')}
          onPress={openPicker}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasPicker && (
        <FieldPickerSheet
          isOpen={isPickerOpen}
          onClose={() => setIsPickerOpen(false)}
          dataSource={dataSource}
          onSelect={insertField}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A taller input would not fit in the dock above the keyboard of a small phone.
  input: { maxHeight: 2 * TOUCH_TARGET_SIZE },
  inputBesidePicker: { paddingRight: 0 },
  lock: { marginRight: SPACING.gap },
});
