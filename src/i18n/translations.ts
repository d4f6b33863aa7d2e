import de from './locales/de.json';
import en from './locales/en.json';
import fr from './locales/fr.json';
import ja from './locales/ja.json';
import zhHans from './locales/zh-Hans.json';
import zhHant from './locales/zh-Hant.json';

export const TRANSLATIONS = { en, 'zh-Hans': zhHans, 'zh-Hant': zhHant, ja, fr, de };
