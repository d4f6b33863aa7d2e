import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useStore } from 'react-redux';
import { isProFeature, type Feature, type ProFeature } from '../engine/features';
import { selectIsPro } from '../store/entitlementSlice';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/store';

interface ProGate {
  isLocked(feature: Feature): boolean;
  /** Runs `action`. When `feature` is locked, opens the Paywall, and runs `action` if it closes with Pro unlocked. */
  runIfUnlocked(feature: Feature, action: () => void): void;
}

export function useProGate(): ProGate {
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const store = useStore<RootState>();
  const isPro = useAppSelector(selectIsPro);
  const isLocked = (feature: Feature): feature is ProFeature => !isPro && isProFeature(feature);

  function offerPro(feature: ProFeature, action: () => void): void {
    const unsubscribe = container?.addListener('state', () => {
      if (container.getCurrentRoute()?.name === 'Paywall') return;
      unsubscribe?.();
      // An incoming label file closes the Paywall too, and leaves another screen on top.
      if (navigation.isFocused() && selectIsPro(store.getState())) action();
    });
    navigation.navigate('Paywall', { feature });
  }

  return {
    isLocked,
    runIfUnlocked(feature, action) {
      if (!isLocked(feature)) action();
      // The second tap of a double tap would otherwise repeat `action` after the purchase.
      else if (navigation.isFocused()) offerPro(feature, action);
    },
  };
}
