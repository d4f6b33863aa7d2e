import { useNavigation } from '@react-navigation/native';
import { isProFeature, type Feature, type ProFeature } from '../engine/features';
import { selectIsPro } from '../store/entitlementSlice';
import { useAppSelector } from '../store/hooks';

interface ProGate {
  isLocked(feature: Feature): boolean;
  /** Runs `action`, or opens the Paywall when `feature` is locked. */
  runIfUnlocked(feature: Feature, action: () => void): void;
}

export function useProGate(): ProGate {
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  const isLocked = (feature: Feature): feature is ProFeature => !isPro && isProFeature(feature);
  return {
    isLocked,
    runIfUnlocked(feature, action) {
      if (isLocked(feature)) navigation.navigate('Paywall', { feature });
      else action();
    },
  };
}
