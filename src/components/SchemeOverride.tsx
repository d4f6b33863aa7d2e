import type { ReactElement, ReactNode } from 'react';
import { useLocale } from '../hooks/useLocale';
import { CJK_LANGUAGE_FONTS } from '../i18n/languages';
import type { ColorScheme } from '../theme/colors';
import { ThemeProvider } from '../theme/ThemeProvider';

/** Fixes the colour scheme of content whose background does not follow the appearance setting. */
export function SchemeOverride({ scheme, children }: { scheme: ColorScheme; children: ReactNode }): ReactElement {
  const { language } = useLocale();
  return (
    <ThemeProvider scheme={scheme} isCjkLanguage={language in CJK_LANGUAGE_FONTS}>
      {children}
    </ThemeProvider>
  );
}
