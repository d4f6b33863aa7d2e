import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TemplateCollage } from '../../components/TemplateCollage';

export function EmptyLibrary({ onOpenFile }: { onOpenFile: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      picture={<TemplateCollage layout="library" />}
      title={t('library.empty.title')}
      message={t('library.empty.message')}
    >
      <Button icon="add" title={t('library.newLabel')} onPress={() => navigation.navigate('NewLabel')} />
      <Button
        variant="secondary"
        icon="grid-outline"
        title={t('library.browseTemplates')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Templates' })}
      />
      <Button variant="link" title={t('library.openFile')} onPress={onOpenFile} />
    </EmptyState>
  );
}

/** Stays at the top, clear of the keyboard. */
export function NoResults({ query, onClear }: { query: string; onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <EmptyState
        picture="search-outline"
        title={t('library.noResults.title')}
        message={t('library.noResults.message', { query })}
      >
        <Button variant="secondary" title={t('library.noResults.action')} onPress={onClear} />
      </EmptyState>
    </View>
  );
}
