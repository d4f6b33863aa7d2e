import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type Text, type View } from 'react-native';
import { FADE_DURATION_MS } from '../theme/metrics';

/** False for content that lies under a sheet or dialog, or in a sheet that is still opening. */
export const IsFocusableContext = createContext(true);

/** Returns the ref of a view that takes the screen reader's focus when it appears, and again when it is uncovered. */
export function useAccessibilityFocus<Target extends Text | View>(): RefObject<Target | null> {
  const navigation = useNavigation();
  const isFocusable = useContext(IsFocusableContext);
  const targetRef = useRef<Target>(null);

  useEffect(() => {
    if (!isFocusable) return;
    // iOS drops the event while the native view is not yet mounted, or is still transparent.
    const timer = setTimeout(() => {
      if (targetRef.current && navigation.isFocused())
        AccessibilityInfo.sendAccessibilityEvent(targetRef.current, 'focus');
    }, FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFocusable, navigation]);

  return targetRef;
}
