import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { Template } from '../../catalog/templates/template';
import { createTemplateDocument } from '../../catalog/templates/templateDocument';
import { useLocale } from '../../hooks/useLocale';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import { CJK_LANGUAGE_FONTS } from '../../i18n/languages';
import { openNewDocument } from '../../store/editor/session';
import { useAppDispatch } from '../../store/hooks';
import { createDistinctName } from '../../store/library/documentActions';

/** Returns the function that creates a document from a template and opens it in the Editor. */
export function useTemplateOpener(): (template: Template) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { language, defaultUnit, paper } = useLocale();
  const { runTask } = useTaskRunner();

  async function openTemplate(template: Template): Promise<void> {
    const document = createTemplateDocument(template, {
      id: randomUUID(),
      name: dispatch(createDistinctName(t(`templateNames.${template.id}`))),
      now: new Date(),
      unit: defaultUnit,
      paper,
      cjkFont: CJK_LANGUAGE_FONTS[language],
      createId: randomUUID,
      translateLayerName: (name) => t(`layerNames.${name}`),
    });
    if (await dispatch(openNewDocument(document))) navigation.navigate('Editor');
  }

  return (template) => runTask(() => openTemplate(template));
}
