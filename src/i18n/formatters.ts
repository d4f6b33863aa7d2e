import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { ja } from 'date-fns/locale/ja';
import { zhCN } from 'date-fns/locale/zh-CN';
import { zhTW } from 'date-fns/locale/zh-TW';
import type { Die, Unit } from '../engine/document/schema';
import { convertToUnit } from '../engine/geometry/units';
import { createI18n } from './createI18n';
import type { Language } from './languages';

export interface Formatters {
  /** Has no digit grouping, so the result can be edited and parsed again. */
  formatNumber(value: number): string;
  /** `63.5 mm` */
  formatLength(millimeters: number, unit: Unit): string;
  /** `63.5 × 38.1 mm` or `Ø 60 mm` */
  formatSize(size: Pick<Die, 'w' | 'h'> & Partial<Pick<Die, 'shape'>>, unit: Unit): string;
  /** `5 min ago`, `2 hr ago`, `Yesterday`, the weekday within a week, and the date after that. */
  formatElapsedTime(date: Date, now: Date): string;
}

const DATE_LOCALES = { en: enGB, 'zh-Hans': zhCN, 'zh-Hant': zhTW, ja, fr, de };
const MAX_RELATIVE_DAY_COUNT = 6;

const deviceDateFormat = new Intl.DateTimeFormat();

/** The device's numeric date format, whatever the app's language. `{{date}}` and imported dates use it. */
export function formatDeviceDate(date: Date): string {
  return deviceDateFormat.format(date);
}

export function createFormatters(language: Language): Formatters {
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 2, useGrouping: false });
  const locale = DATE_LOCALES[language];
  const t = createI18n().getFixedT(language);

  function formatNumber(value: number): string {
    // Intl keeps the minus sign of a negative value that rounds to zero.
    return numberFormat.format(Math.abs(value) < 0.005 ? 0 : value);
  }

  function formatLength(millimeters: number, unit: Unit): string {
    return `${formatNumber(convertToUnit(millimeters, unit))} ${unit}`;
  }

  return {
    formatNumber,
    formatLength,
    formatSize({ shape, w, h }, unit) {
      if (shape === 'circle') return `Ø ${formatLength(w, unit)}`;
      return `${formatNumber(convertToUnit(w, unit))} × ${formatLength(h, unit)}`;
    },
    formatElapsedTime(date, now) {
      const minutes = differenceInMinutes(now, date);
      const hours = differenceInHours(now, date);
      const dayCount = differenceInCalendarDays(now, date);
      if (minutes < 1) return t('common.justNow');
      if (hours < 1) return t('common.minutesAgo', { minutes });
      if (dayCount === 0) return t('common.hoursAgo', { hours });
      if (dayCount === 1) return t('common.yesterday');
      return format(date, dayCount > MAX_RELATIVE_DAY_COUNT ? 'PP' : 'EEEE', { locale });
    },
  };
}
