import type { CjkFontId } from '../engine/document/elementSchema';

export const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant', 'ja', 'fr', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ja: '日本語',
  fr: 'Français',
  de: 'Deutsch',
};

/** The first CJK font of a label that is created in each CJK language. */
export const CJK_LANGUAGE_FONTS: Partial<Record<Language, CjkFontId>> = {
  'zh-Hans': 'noto-sans-sc',
  'zh-Hant': 'noto-sans-tc',
  ja: 'noto-sans-jp',
};

export interface DeviceLocale {
  /** BCP 47, such as `zh-Hant-HK`. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
}

const HANT_REGION_CODES = ['TW', 'HK', 'MO'];

function findLanguage({ languageTag, regionCode }: DeviceLocale): Language | undefined {
  const [languageCode, ...subtags] = languageTag.split('-');
  if (languageCode !== 'zh') return LANGUAGES.find((language) => language === languageCode);
  if (subtags.includes('Hans')) return 'zh-Hans';
  if (subtags.includes('Hant')) return 'zh-Hant';
  return HANT_REGION_CODES.includes(subtags[0] ?? regionCode) ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported language of `locales`, which are in order of preference. */
export function matchLanguage(locales: readonly DeviceLocale[]): Language {
  return locales.map(findLanguage).find((language) => language !== undefined) ?? 'en';
}
