import { createContext, useContext } from 'react';
import type { PaperId } from '../engine/document/customStock';
import type { Unit } from '../engine/document/schema';
import type { Formatters } from '../i18n/formatters';
import type { DeviceLocale, Language } from '../i18n/languages';

/** The user's settings, resolved against the device's. */
export interface AppLocale {
  language: Language;
  /** The language that applies when the user has chosen none. */
  systemLanguage: Language;
  deviceLocale: DeviceLocale;
  /** The unit of a new label. */
  defaultUnit: Unit;
  paper: PaperId;
  formatters: Formatters;
}

export const LocaleContext = createContext<AppLocale | null>(null);

export function useLocale(): AppLocale {
  const locale = useContext(LocaleContext);
  if (!locale) throw new Error('useLocale was called outside LocaleContext');
  return locale;
}

export function useFormatters(): Formatters {
  return useLocale().formatters;
}
