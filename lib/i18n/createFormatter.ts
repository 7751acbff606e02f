import { PARK_TIME_ZONE } from '@/lib/daylight/getSunTimes';
import { roundMinutes } from '@/lib/estimates/roundMinutes';

import { i18n } from './i18n';
import type { Language } from './languages';

/** Every function returns "value unit" pairs joined by no-break spaces, so they never wrap. */
export interface Formatter {
  formatNumber(value: number, fractionDigits?: number): string;
  /** Kilometres with one decimal, as for a trail's length. */
  formatKilometres(distanceM: number): string;
  /** Metres in steps of 10 below 1 km, and kilometres with one decimal from there. */
  formatDistance(distanceM: number): string;
  formatMetres(metres: number): string;
  /** Rounds an estimate to 5 minutes; 0 reads "Under 5 min". */
  formatMovingTime(minutes: number): string;
  /** Whole minutes as hours and minutes. */
  formatDuration(minutes: number): string;
  /** The clock time in the park's time zone. */
  formatTime(date: Date | number): string;
  formatDate(date: Date | number): string;
}

const LOCALES: Record<Language, string> = { en: 'en-GB', fi: 'fi-FI', sv: 'sv-FI' };
const NO_BREAK_SPACE = '\u00A0';

// Intl constructors are slow on Hermes, so each format is built once, on first use.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getNumberFormat(locale: string, fractionDigits: number): Intl.NumberFormat {
  const key = `${locale}:${fractionDigits}`;
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(key, format);
  return format;
}

function getDateFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = `${locale}:${Object.keys(options).join()}`;
  const format =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(locale, { ...options, timeZone: PARK_TIME_ZONE });
  dateFormats.set(key, format);
  return format;
}

export function createFormatter(language: Language): Formatter {
  const locale = LOCALES[language];

  const formatNumber = (value: number, fractionDigits = 0): string =>
    // Adding 0 turns a rounded -0 into 0, which Intl would print with a sign.
    getNumberFormat(locale, fractionDigits).format(Number(value.toFixed(fractionDigits)) + 0);
  const formatQuantity = (value: number, unit: string, fractionDigits = 0): string =>
    formatNumber(value, fractionDigits) + NO_BREAK_SPACE + unit;
  const formatKilometres = (distanceM: number): string => formatQuantity(distanceM / 1000, 'km', 1);

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return formatQuantity(minutes, 'min');
    if (minutes === 0) return formatQuantity(hours, 'h');
    return formatQuantity(hours, 'h') + NO_BREAK_SPACE + formatQuantity(minutes, 'min');
  }

  return {
    formatNumber,
    formatKilometres,
    formatDuration,
    formatDistance(distanceM) {
      const roundedM = Math.round(distanceM / 10) * 10;
      return roundedM < 1000 ? formatQuantity(roundedM, 'm') : formatKilometres(distanceM);
    },
    formatMetres: (metres) => formatQuantity(metres, 'm'),
    formatMovingTime(minutes) {
      const roundedMinutes = roundMinutes(minutes);
      return roundedMinutes === 0
        ? i18n.t('underFiveMinutes', { lng: language })
        : formatDuration(roundedMinutes);
    },
    formatTime: (date) =>
      getDateFormat(locale, { hour: '2-digit', minute: '2-digit' }).format(date),
    formatDate: (date) =>
      getDateFormat(locale, { day: 'numeric', month: 'short', year: 'numeric' }).format(date),
  };
}
