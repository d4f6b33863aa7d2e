import { Portal } from '@gorhom/portal';
import { useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { IsFocusableContext } from '../hooks/useAccessibilityFocus';
import { BORDER_WIDTHS, FADE_DURATION_MS, RADII, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { DIALOG_HOST, useModalOverlay } from './OverlayProvider';
import { PanelTitle } from './PanelTitle';
import { Column } from './Stack';
import { Surface } from './Surface';

export interface DialogAction {
  title: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

interface DialogProps {
  title: string;
  message?: string;
  /** Each action closes the dialog before it runs. */
  actions?: readonly DialogAction[];
  /** Title of the button that only closes the dialog. The default is "Cancel". */
  dismissTitle?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Open while mounted. It is no native modal, because iOS drops a system sheet that opens while one is closing. */
export function Dialog({ title, message, actions = [], dismissTitle, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  // The portal host renders its dialogs as an array, in which one without a key would inherit another's state.
  const portalKey = useId();
  const { isCovered } = useModalOverlay(true, onClose);

  return (
    <Portal hostName={DIALOG_HOST}>
      <Animated.View
        key={portalKey}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        aria-modal
        onAccessibilityEscape={onClose}
        style={styles.backdrop}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.center}>
          <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
          <Surface role="dialog" aria-label={title} style={styles.dialog}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              <IsFocusableContext value={!isCovered}>
                <PanelTitle variant="heading">{title}</PanelTitle>
              </IsFocusableContext>
              {message ? <AppText color="textSecondary">{message}</AppText> : null}
              {children}
              <Column gap="small" style={styles.actions}>
                {actions.map((action) => (
                  <Button
                    key={action.title}
                    {...action}
                    onPress={() => {
                      onClose();
                      action.onPress();
                    }}
                  />
                ))}
                <Button
                  variant={actions.length > 0 ? 'plain' : 'primary'}
                  title={dismissTitle ?? t('common.cancel')}
                  onPress={onClose}
                />
              </Column>
            </ScrollView>
          </Surface>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { ...StyleSheet.absoluteFill, zIndex: 1, backgroundColor: colors.backdrop },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.large },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: RADII.dialog,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
  },
  content: { gap: SPACING.gap, padding: SPACING.screen },
  actions: { marginTop: SPACING.small },
}));
