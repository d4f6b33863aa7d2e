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
import { useBackHandler } from '../hooks/useBackHandler';

export const DIALOG_HOST = 'dialogs';

interface OverlayRegistry {
  /** Returns the function that unregisters the overlay. */
  register(close: () => void): () => void;
  closeAll(): void;
}

function createOverlayRegistry(onCountChange: (overlayCount: number) => void): OverlayRegistry {
  const closeHandlers = new Set<() => void>();
  return {
    register(close) {
      closeHandlers.add(close);
      onCountChange(closeHandlers.size);
      return () => {
        closeHandlers.delete(close);
        onCountChange(closeHandlers.size);
      };
    },
    closeAll: () => closeHandlers.forEach((close) => close()),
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
          {children}
        </View>
        <PortalHost name={DIALOG_HOST} />
      </BottomSheetModalProvider>
    </OverlayRegistryContext>
  );
}

/** While `isOpen`, Android's back button calls `onClose` and the screens are hidden from screen readers. */
export function useModalOverlay(isOpen: boolean, onClose: () => void): void {
  const registry = useContext(OverlayRegistryContext);
  const closeOverlay = useEffectEvent(onClose);
  useBackHandler(isOpen, onClose);
  useEffect(() => (isOpen ? registry.register(() => closeOverlay()) : undefined), [isOpen, registry]);
}

/** Returns the function that closes every sheet and dialog. One whose screen is covered could no longer close. */
export function useOverlayCloser(): () => void {
  return useContext(OverlayRegistryContext).closeAll;
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
