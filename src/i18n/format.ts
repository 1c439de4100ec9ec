import 'dayjs/locale/ja';

import type { Schemas } from '../api/types';
import { parseDate, toWallClock } from '../models/dates';
import { resolveLanguage } from '.';

const patterns = {
  full: { en: 'D MMMM YYYY', ja: 'YYYY年M月D日' },
  dayMonth: { en: 'D MMMM', ja: 'M月D日' },
  weekdayDayMonth: { en: 'dddd D MMMM', ja: 'M月D日（ddd）' },
  monthYear: { en: 'MMMM YYYY', ja: 'YYYY年M月' },
  shortMonth: { en: 'MMM', ja: 'M月' },
  day: { en: 'D', ja: 'D' },
  weekday: { en: 'ddd', ja: 'ddd' },
  time: { en: 'H:mm', ja: 'H:mm' },
  dayMonthTime: { en: 'D MMMM, H:mm', ja: 'M月D日 H:mm' },
};

type DateStyle = keyof typeof patterns;
export type Formatter = ReturnType<typeof createFormatter>;

// Both languages write numbers alike. A NumberFormat is slow to construct on Android.
const numberFormats = new Map<number, Intl.NumberFormat>();

function formatNumber(value: number, fractionDigits = 0): string {
  const numberFormat =
    numberFormats.get(fractionDigits) ??
    new Intl.NumberFormat('en', {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(fractionDigits, numberFormat);
  return numberFormat.format(value);
}

export function createFormatter(languageTag: string, utcOffsetMinutes: number) {
  const language = resolveLanguage('system', languageTag);
  return {
    language,
    formatNumber,
    formatSignedNumber: (value: number) => (value < 0 ? '−' : '+') + formatNumber(Math.abs(value)),
    /** date is YYYY-MM-DD. */
    formatDate: (date: string, style: DateStyle) =>
      parseDate(date).locale(language).format(patterns[style][language]),
    /** Shows epoch milliseconds or an RFC 3339 time in the program time zone. */
    formatInstant: (instant: number | string, style: DateStyle) =>
      toWallClock(instant, utcOffsetMinutes).locale(language).format(patterns[style][language]),
    /** Picks staff-entered text in the current language, or in the other one when that is empty. */
    localize: (text: Schemas['LocalizedText']) => text[language] || text.ja || text.en,
  };
}
