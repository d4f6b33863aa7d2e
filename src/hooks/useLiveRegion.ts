import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces the new text of a live region on iOS, which ignores `aria-live`. */
export function announceLiveText(text: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Calls `announceLiveText` with each new `message` of the focused screen. */
export function useLiveRegion(message: string | null | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (message) announceLiveText(message);
    }, [message]),
  );
}
