import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MenuSheet } from '../../components/MenuSheet';
import { RenameDialog } from '../../components/RenameDialog';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useLocale';
import { editDocument } from '../../store/editor/edits';
import { selectDocument } from '../../store/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** The label's name and size. Pressing them offers to change either. */
export function LabelTitle(): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => selectDocument(state).name);
  const size = useAppSelector((state) => formatSize(selectDocument(state).die, selectDocument(state).unit));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);

  function renameLabel(newName: string): void {
    if (newName !== name) dispatch(editDocument((document) => ({ ...document, name: newName })));
  }

  return (
    <>
      <Touchable
        role="button"
        aria-label={t('editor.labelMenu', { name, size })}
        onPress={() => setIsMenuOpen(true)}
        style={styles.title}
      >
        <Row gap="tiny">
          <AppText variant="heading" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <Icon name="chevron-down" size="tiny" color="textSecondary" />
        </Row>
        <AppText variant="monoSmall" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
          {size}
        </AppText>
      </Touchable>
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={name}
        actions={[
          { title: t('common.rename'), icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
          {
            title: t('editor.labelSettings'),
            icon: 'options-outline',
            onPress: () => navigation.navigate('LabelSettings'),
          },
        ]}
      />
      {isRenaming && (
        <RenameDialog
          title={t('editor.renameTitle')}
          name={name}
          onRename={renameLabel}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  name: { flexShrink: 1 },
});
