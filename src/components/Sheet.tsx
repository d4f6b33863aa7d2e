import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsFocusableContext } from '../hooks/useAccessibilityFocus';
import { useFocusedInputReveal } from '../hooks/useFocusedInputReveal';
import { useSheetPresentation, type SheetPresentationOptions } from '../hooks/useSheetPresentation';
import { applyOpacity } from '../theme/colors';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/ThemeProvider';
import { IconButton } from './IconButton';
import { useModalOverlay } from './OverlayProvider';
import { PanelTitle } from './PanelTitle';
import { Row } from './Stack';
import { Surface } from './Surface';

export interface SheetProps extends SheetPresentationOptions {
  /** Without it, the content must hold a `PanelTitle`. */
  title?: string;
  /** Fills the screen whatever the content, so that a filtered list does not resize the sheet. */
  isFullHeight?: boolean;
  /** When false, neither a swipe nor a press on the backdrop closes the sheet. */
  isDismissible?: boolean;
  children: ReactNode;
}

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
  /** Controls beside the close button. */
  children?: ReactNode;
}

const FULL_HEIGHT = ['100%'];

export function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

export function SheetHeader({ title, onClose, children }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <PanelTitle numberOfLines={2} style={useStyles().title}>
        {title}
      </PanelTitle>
      {children}
      <IconButton icon="close" variant="raised" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

/** A modal bottom sheet. Its content scrolls, and is mounted only while the sheet is visible. */
export function Sheet({
  isOpen,
  onClose,
  onOpened,
  title,
  isFullHeight,
  isDismissible = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { isCovered } = useModalOverlay(isOpen, onClose);
  const { hasOpened, modalProps } = useSheetPresentation({ isOpen, onClose, onOpened });
  const { scrollViewProps, contentProps } = useFocusedInputReveal();

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={isDismissible ? 'close' : 'none'}
        style={[backdropProps.style, styles.backdrop]}
      />
    ),
    [isDismissible, styles],
  );

  return (
    <BottomSheetModal
      {...modalProps}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      topInset={insets.top + SPACING.large}
      snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={isDismissible}
      // Leaves horizontal drags to the sliders and strips inside the sheet.
      activeOffsetY={[-SPACING.gap, SPACING.gap]}
      failOffsetX={[-SPACING.gap, SPACING.gap]}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
    >
      <BottomSheetScrollView {...scrollViewProps} keyboardShouldPersistTaps="handled">
        <Surface
          {...contentProps}
          role="dialog"
          aria-label={title}
          // Android ignores the `aria-modal` of a dialog above the sheet.
          aria-hidden={isCovered}
          // VoiceOver's escape gesture reaches only the native ancestors of the focused view.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.content, !isOpen && styles.closingContent, { paddingBottom: insets.bottom + SPACING.screen }]}
        >
          <IsFocusableContext value={isOpen && hasOpened && !isCovered}>
            {title !== undefined && <SheetHeader title={title} onClose={onClose} />}
            {children}
          </IsFocusableContext>
        </Surface>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Replaces the library's background, which announces an untranslated label. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, backgroundColor: colors.surface },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.small,
    borderRadius: RADII.round,
    backgroundColor: applyOpacity(colors.text, 0.2),
  },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  // The second tap of a double tap would repeat an action while the sheet slides away.
  closingContent: { pointerEvents: 'none' },
  title: { flex: 1, minWidth: 0 },
}));
