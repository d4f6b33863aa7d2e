import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput } from 'react-native';

// The library opens a sheet only after native layout events, and its own mock shows closed sheets too.

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const useBottomSheetInternal = () => null;

export function BottomSheetModal({ ref, onChange, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  const reportOpened = useEffectEvent(() => onChange(0));
  useEffect(() => {
    if (isPresented) reportOpened();
  }, [isPresented]);
  return isPresented ? <Portal>{children}</Portal> : null;
}
