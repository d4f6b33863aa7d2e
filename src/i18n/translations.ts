import de from './locales/de';
import en from './locales/en';
import fr from './locales/fr';
import ja from './locales/ja';
import zhHans from './locales/zh-Hans';
import zhHant from './locales/zh-Hant';

export const TRANSLATIONS = { en, 'zh-Hans': zhHans, 'zh-Hant': zhHant, ja, fr, de };
