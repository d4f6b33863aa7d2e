import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { getRegionalPaper } from '../engine/document/customStock';
import { LocaleContext, type AppLocale } from '../hooks/useLocale';
import { createFormatters } from '../i18n/formatters';
import { CJK_LANGUAGE_FONTS, matchLanguage, type DeviceLocale } from '../i18n/languages';
import { useAppSelector, useRuntime } from '../store/hooks';
import type { Settings } from '../store/settingsSlice';
import { ThemeProvider } from '../theme/ThemeProvider';

function resolveLocale(settings: Pick<Settings, 'language' | 'unit'>, deviceLocales: DeviceLocale[]): AppLocale {
  const [deviceLocale] = deviceLocales;
  const systemLanguage = matchLanguage(deviceLocales);
  const language = settings.language ?? systemLanguage;
  return {
    language,
    systemLanguage,
    deviceLocale,
    defaultUnit: settings.unit ?? (deviceLocale.regionCode === 'US' ? 'in' : 'mm'),
    paper: getRegionalPaper(deviceLocale.regionCode),
    formatters: createFormatters(language),
  };
}

/** Applies the language, unit and appearance settings, each of which follows the system until the user sets it. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { i18n } = useRuntime();
  const { language, unit, appearance } = useAppSelector((state) => state.settings);
  const deviceLocales = useLocales();
  const locale = useMemo(() => resolveLocale({ language, unit }, deviceLocales), [language, unit, deviceLocales]);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance ?? systemScheme;

  useLayoutEffect(() => {
    void i18n.changeLanguage(locale.language);
  }, [i18n, locale.language]);

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>
        <ThemeProvider scheme={scheme} isCjkLanguage={locale.language in CJK_LANGUAGE_FONTS}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </ThemeProvider>
      </LocaleContext>
    </I18nextProvider>
  );
}
