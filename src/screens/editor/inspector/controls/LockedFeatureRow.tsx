import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/ListRow';
import { useProGate } from '../../../../hooks/useProGate';

interface LockedFeatureRowProps {
  feature: 'data' | 'gs1Validation' | 'spotLayers' | 'tables';
}

/** Describes `feature` and opens the Paywall. It renders nothing once the feature is unlocked. */
export const LockedFeatureRow = memo(function LockedFeatureRow({
  feature,
}: LockedFeatureRowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useProGate().isLocked(feature)) return null;
  return (
    <ListRow
      isFlush
      isLocked
      title={t(`inspector.locked.${feature}.title`)}
      subtitle={t(`inspector.locked.${feature}.detail`)}
      onPress={() => navigation.navigate('Paywall', { feature })}
    />
  );
});
