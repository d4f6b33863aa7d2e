import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { IsFocusableContext } from '../hooks/useAccessibilityFocus';
import { useBackHandler } from '../hooks/useBackHandler';

export const DIALOG_HOST = 'dialogs';

interface Overlay {
  close(): void;
  setIsCovered(isCovered: boolean): void;
}

interface OverlayRegistry {
  /** Returns the function that unregisters the overlay. */
  register(overlay: Overlay): () => void;
  closeAll(): void;
}

function createOverlayRegistry(onCountChange: (overlayCount: number) => void): OverlayRegistry {
  let overlays: readonly Overlay[] = [];

  function setOverlays(nextOverlays: readonly Overlay[]): void {
    overlays = nextOverlays;
    overlays.forEach((overlay, index) => overlay.setIsCovered(index < overlays.length - 1));
    onCountChange(overlays.length);
  }

  return {
    register(overlay) {
      setOverlays([...overlays, overlay]);
      return () => setOverlays(overlays.filter((other) => other !== overlay));
    },
    closeAll: () => overlays.forEach((overlay) => overlay.close()),
  };
}

const OverlayRegistryContext = createContext(createOverlayRegistry(() => undefined));

/** Hosts sheets and dialogs above the screens, and hides the screens from screen readers while one is open. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  const [registry] = useState(() => createOverlayRegistry(setOverlayCount));
  return (
    <OverlayRegistryContext value={registry}>
      <BottomSheetModalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.screens}>
          <IsFocusableContext value={overlayCount === 0}>{children}</IsFocusableContext>
        </View>
        <PortalHost name={DIALOG_HOST} />
      </BottomSheetModalProvider>
    </OverlayRegistryContext>
  );
}

/**
 * While `isOpen`, Android's back button calls `onClose` and the screens are hidden from screen readers. `isCovered` is
 * true while a later overlay is open.
 */
export function useModalOverlay(isOpen: boolean, onClose: () => void): { isCovered: boolean } {
  const registry = useContext(OverlayRegistryContext);
  const [isCovered, setIsCovered] = useState(false);
  const closeOverlay = useEffectEvent(onClose);
  useBackHandler(isOpen, onClose);
  useEffect(
    () => (isOpen ? registry.register({ close: () => closeOverlay(), setIsCovered }) : undefined),
    [isOpen, registry],
  );
  return { isCovered };
}

/** Returns the function that closes every sheet and dialog. One whose screen is covered could no longer close. */
export function useOverlayCloser(): () => void {
  return useContext(OverlayRegistryContext).closeAll;
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
