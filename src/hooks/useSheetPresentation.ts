import type { BottomSheetModal, BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';

export interface SheetPresentationOptions {
  isOpen: boolean;
  onClose: () => void;
  /** Called when the opening animation has finished. */
  onOpened?: () => void;
}

interface SheetPresentation {
  /** Whether the opening animation has finished. */
  hasOpened: boolean;
  modalProps: Required<Pick<BottomSheetModalProps, 'onAnimate' | 'onChange' | 'onDismiss'>> & {
    ref: RefObject<BottomSheetModal | null>;
  };
}

/**
 * Makes a `BottomSheetModal` follow `isOpen`. A `dismiss` before its opening animation starts leaves the modal stuck,
 * and it ignores a `present` during its closing animation, so each call is made, or repeated, once it can take effect.
 */
export function useSheetPresentation({ isOpen, onClose, onOpened }: SheetPresentationOptions): SheetPresentation {
  const ref = useRef<BottomSheetModal>(null);
  const canDismissRef = useRef(false);
  const isDismissingRef = useRef(false);
  const [hasOpened, setHasOpened] = useState(false);

  function presentModal(): void {
    Keyboard.dismiss();
    ref.current?.present();
  }

  function dismissModal(): void {
    if (!canDismissRef.current) return;
    isDismissingRef.current = true;
    Keyboard.dismiss();
    ref.current?.dismiss();
  }

  function handleOpening(): void {
    canDismissRef.current = true;
    isDismissingRef.current = false;
    if (!isOpen) dismissModal();
  }

  // A closing modal receives no new props, so its callbacks must read the latest `isOpen` themselves.
  const onAnimate = useLatestCallback((_fromIndex: number, toIndex: number) => {
    if (toIndex >= 0) handleOpening();
  });
  const onChange = useLatestCallback((snapIndex: number) => {
    if (snapIndex < 0) return;
    handleOpening();
    setHasOpened(true);
    onOpened?.();
  });
  const onDismiss = useLatestCallback(() => {
    const isClosedByGesture = !isDismissingRef.current;
    canDismissRef.current = false;
    isDismissingRef.current = false;
    setHasOpened(false);
    if (!isOpen) return;
    if (isClosedByGesture) onClose();
    else presentModal();
  });

  const updateModal = useEffectEvent(() => (isOpen ? presentModal() : dismissModal()));
  useEffect(() => updateModal(), [isOpen]);

  return { hasOpened, modalProps: { ref, onAnimate, onChange, onDismiss } };
}
