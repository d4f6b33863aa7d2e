import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionRow } from '../../components/OptionRow';
import { Section } from '../../components/Section';
import { UnitPicker } from '../../components/UnitPicker';
import { useLocale } from '../../hooks/useLocale';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';

const APPEARANCES = [null, 'light', 'dark'] as const;

export function GeneralSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const { defaultUnit, systemLanguage } = useLocale();
  return (
    <Section title={t('settings.sections.general')}>
      <RowGroup>
        <ListRow icon="resize-outline" title={t('settings.units')}>
          <UnitPicker
            label={t('settings.units')}
            value={defaultUnit}
            onChange={(unit) => dispatch(settingsChanged({ unit }))}
          />
        </ListRow>
        <OptionRow
          icon="language-outline"
          title={t('settings.language.title')}
          options={[
            { value: null, title: t('settings.language.system', { name: LANGUAGE_NAMES[systemLanguage] }) },
            ...LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] })),
          ]}
          value={settings.language}
          onChange={(language) => dispatch(settingsChanged({ language }))}
        />
        <OptionRow
          icon="contrast-outline"
          title={t('settings.appearance.title')}
          options={APPEARANCES.map((value) => ({ value, title: t(`settings.appearance.${value ?? 'system'}`) }))}
          value={settings.appearance}
          onChange={(appearance) => dispatch(settingsChanged({ appearance }))}
        />
      </RowGroup>
    </Section>
  );
}
