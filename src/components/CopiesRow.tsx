import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../engine/limits';
import { useProGate } from '../hooks/useProGate';
import { copyCountChanged } from '../store/editor/editorSlice';
import { useAppDispatch } from '../store/hooks';
import { ListRow } from './ListRow';
import { Stepper } from './Stepper';

/** Sets the copies of the open document, or opens the Paywall. */
export function CopiesRow({ copyCount }: { copyCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const title = t('output.copies');

  if (useProGate().isLocked('sheets')) {
    return (
      <ListRow
        title={title}
        subtitle={t('output.copiesLocked')}
        isLocked
        onPress={() => navigation.navigate('Paywall', { feature: 'sheets' })}
      />
    );
  }
  return (
    <ListRow title={title}>
      <Stepper
        label={title}
        value={copyCount}
        min={1}
        max={LIMITS.runLabelCount}
        isInteger
        onChange={(nextCount) => dispatch(copyCountChanged(nextCount))}
      />
    </ListRow>
  );
}
