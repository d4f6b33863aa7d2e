import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/ListRow';

export const ScanCheckRow = memo(function ScanCheckRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      isFlush
      title={t('inspector.code.scanCheck')}
      subtitle={t('inspector.code.scanCheckDetail')}
      onPress={() => navigation.navigate('ScanCheck')}
    />
  );
});
