import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { createDocument } from '../../engine/document/createDocument';
import { createDefaultSetup } from '../../engine/document/labelSetup';
import { useLocale } from '../../hooks/useLocale';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import { CJK_LANGUAGE_FONTS } from '../../i18n/languages';
import { closeDocument, openNewDocument } from '../../store/editor/session';
import { useAppDispatch } from '../../store/hooks';
import { createDistinctName } from '../../store/library/documentActions';
import { MediaCard } from './MediaCard';
import { OrientationSection } from './OrientationSection';
import { ShapeSection } from './ShapeSection';
import { SizeCard } from './SizeCard';
import { StockSection } from './StockSection';
import { useSetupForm } from './useSetupForm';

export function NewLabelScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { language, defaultUnit, paper } = useLocale();
  const form = useSetupForm(useMemo(() => createDefaultSetup(defaultUnit, paper), [defaultUnit, paper]));
  const { isRunning, runTask } = useTaskRunner();

  async function createLabel(): Promise<void> {
    const document = createDocument({
      id: randomUUID(),
      name: dispatch(createDistinctName(t('newLabel.defaultName'))),
      now: new Date(),
      unit: form.setup.unit,
      stock: form.stock,
      die: form.die,
      cjkFont: CJK_LANGUAGE_FONTS[language],
    });
    if (!(await dispatch(openNewDocument(document)))) return;
    // The user can close this screen while the document is being stored.
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace('Editor'));
    else await dispatch(closeDocument());
  }

  return (
    <Screen>
      <ScreenHeader title={t('newLabel.title')} exit="close">
        <Button
          variant="link"
          title={t('newLabel.useTemplate')}
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Templates' }))}
          style={styles.templateLink}
        />
      </ScreenHeader>
      <ScreenBody
        footer={
          <Button
            title={t('newLabel.create')}
            isDisabled={!form.isValid}
            isBusy={isRunning}
            onPress={() => runTask(createLabel)}
          />
        }
      >
        <StockSection form={form} />
        <ShapeSection form={form} />
        <SizeCard form={form} hasDrawing />
        <MediaCard form={form} />
        <OrientationSection form={form} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ templateLink: { maxWidth: '40%' } });
