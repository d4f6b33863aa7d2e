import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (query: string) => void;
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={placeholder}
      isLabelHidden
      placeholder={placeholder}
      value={value}
      onChange={(query) => onChange(query)}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View style={styles.icon}>
          <Icon name="search-outline" color="textSecondary" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { marginLeft: SPACING.medium, marginRight: -SPACING.tiny } });
