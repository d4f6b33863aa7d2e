import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Takes over Android's back button while `isEnabled`. The handler that was enabled last runs, and passes the press to
 * the previous one by returning false.
 */
export function useBackHandler(isEnabled: boolean, onBack: () => boolean | void): void {
  const handleBack = useEffectEvent(() => onBack() !== false);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
