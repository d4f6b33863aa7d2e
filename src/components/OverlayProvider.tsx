import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from '@gorhom/portal';
import { createContext, useContext, useEffect, useReducer, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackHandler } from '../hooks/useBackHandler';

export const DIALOG_HOST = 'dialogs';

const OverlayCounterContext = createContext<(change: number) => void>(() => undefined);

/** Hosts sheets and dialogs above the screens, and hides the screens from screen readers while one is open. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, changeOverlayCount] = useReducer((count: number, change: number) => count + change, 0);
  return (
    <OverlayCounterContext value={changeOverlayCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
        <PortalHost name={DIALOG_HOST} />
      </BottomSheetModalProvider>
    </OverlayCounterContext>
  );
}

/** While `isOpen`, Android's back button calls `onClose` and the screens are hidden from screen readers. */
export function useModalOverlay(isOpen: boolean, onClose: () => void): void {
  const changeOverlayCount = useContext(OverlayCounterContext);
  useBackHandler(isOpen, onClose);
  useEffect(() => {
    if (!isOpen) return;
    changeOverlayCount(1);
    return () => changeOverlayCount(-1);
  }, [isOpen, changeOverlayCount]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
