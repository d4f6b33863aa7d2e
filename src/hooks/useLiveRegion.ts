import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each new `message` of the focused screen on iOS, which ignores `aria-live`. */
export function useLiveRegion(message: string | null | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!message || Platform.OS !== 'ios') return;
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }, [message]),
  );
}
