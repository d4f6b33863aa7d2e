import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode, type RefCallback } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type TextStyle, type ViewStyle } from 'react-native';
import { useInteraction, type ChangeHandler } from '../hooks/useInteraction';
import { BORDER_WIDTHS, RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStyleHook, useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALES } from '../theme/typography';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Column } from './Stack';
import { useControlBackground } from './Surface';

/** A longer pause in typing starts a new undo step. */
const TYPING_PAUSE_MS = 1500;

export const INPUT_PADDING = 12;

export interface TextFieldProps extends Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> {
  label: string;
  /**
   * Sheets and dialogs render their children through a portal, one render late, which moves the cursor of a
   * controlled input. There, keep the state inside the sheet's content or pass `defaultValue`.
   */
  value?: string;
  onChange: ChangeHandler<string>;
  /** Leaves the label to screen readers, where the context already names the field. */
  isLabelHidden?: boolean;
  /** Puts the label in the frame, for a row of short fields. */
  isLabelInside?: boolean;
  isMonospace?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  inputRef?: RefCallback<TextInput | undefined>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    onChange,
    isLabelHidden,
    isLabelInside,
    isMonospace,
    error,
    leading,
    trailing,
    style,
    inputStyle,
    inputRef,
    ...inputProps
  } = props;
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const background = useControlBackground();
  const interaction = useInteraction();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  const labelText = (
    <AppText
      aria-hidden
      variant={isLabelInside ? 'footnote' : 'caption'}
      color="textSecondary"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={isLabelInside && styles.insideLabel}
    >
      {label}
    </AppText>
  );

  return (
    <Column gap="tiny" style={style}>
      {!isLabelHidden && !isLabelInside && labelText}
      <View style={[styles.frame, background, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {isLabelInside && labelText}
        {leading}
        <Input
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALES.code}
          placeholderTextColor={colors.textSecondary}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          {...inputProps}
          onChangeText={(text) => onChange(text, interaction.getId(TYPING_PAUSE_MS))}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            interaction.end();
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, isMonospace && styles.monospace, isLabelInside && styles.inputUnderLabel, inputStyle]}
        />
        {trailing}
      </View>
      {error ? <FieldMessage severity="error" message={error} /> : null}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, typography }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.selection },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 3 * TOUCH_TARGET_SIZE,
    paddingHorizontal: INPUT_PADDING,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  monospace: { fontFamily: typography.code.fontFamily, paddingRight: SPACING.tiny },
  insideLabel: { position: 'absolute', top: 7, left: INPUT_PADDING, right: SPACING.tiny, pointerEvents: 'none' },
  inputUnderLabel: { paddingTop: 22, paddingBottom: 6 },
}));
