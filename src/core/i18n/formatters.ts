import {
  minutesInHour,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';

import { METERS_PER_KILOMETER } from '../geo/coordinates';
import { DICTIONARIES, type Language } from './dictionary';

/** Both lines are in Japan, so times stay in its zone wherever the phone is. */
const TIME_ZONE = 'Asia/Tokyo';
const LOCALES: Record<Language, string> = { en: 'en-GB', ja: 'ja-JP' };
const METER_PRECISION = 10;

export interface Quantity {
  readonly value: string;
  readonly unit: string;
}

export interface Formatters {
  /** 9:26 */
  readonly formatTime: (timeMs: number) => string;
  /** 10 Apr */
  readonly formatShortDate: (timeMs: number) => string;
  /** 10 Apr 2027 */
  readonly formatDate: (timeMs: number) => string;
  /** The short date in the year of `referenceMs`, with its year otherwise. */
  readonly formatCompactDate: (timeMs: number, referenceMs: number) => string;
  /** Sat 10 April 2027 */
  readonly formatLongDate: (timeMs: number) => string;
  /** The time alone on the day of `referenceMs`, with its date otherwise. */
  readonly formatRelativeTime: (timeMs: number, referenceMs: number) => string;
  /** 1:11:08, or 54:40 below one hour */
  readonly formatStopwatch: (durationMs: number) => string;
  /** 11h 24m, or 11 min below one hour */
  readonly formatDuration: (durationMs: number) => string;
  /** 5,660, or a dash for null */
  readonly formatCount: (count: number | null) => string;
  /** 0.8 km */
  readonly formatKilometers: (distanceM: number) => Quantity;
  /** 820 m, or 1.3 km from one kilometre up */
  readonly formatDistance: (distanceM: number) => Quantity;
}

export function joinQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatStopwatch(durationMs: number): string {
  const totalSeconds = millisecondsToSeconds(Math.max(0, durationMs));
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor(totalSeconds / secondsInMinute) % minutesInHour;
  const seconds = padTwoDigits(totalSeconds % secondsInMinute);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

function createDateFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions
): (timeMs: number) => string {
  // Constructed on first use: the location task formats no date.
  let format: Intl.DateTimeFormat | undefined;
  return (timeMs) => {
    format ??= new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: TIME_ZONE,
    });
    return format.format(timeMs);
  };
}

export function createFormatters(language: Language): Formatters {
  const locale = LOCALES[language];
  const { units, unknownValue } = DICTIONARIES[language].common;
  const countFormat = new Intl.NumberFormat(locale);
  const dayAndMonth = { day: 'numeric', month: 'short' } as const;

  // ja-JP writes a 24-hour time without a leading zero, as both languages need.
  const formatTime = createDateFormatter(LOCALES.ja, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const formatShortDate = createDateFormatter(locale, dayAndMonth);
  const formatDate = createDateFormatter(locale, {
    ...dayAndMonth,
    year: 'numeric',
  });
  const formatYear = createDateFormatter(locale, { year: 'numeric' });

  function formatKilometers(distanceM: number): Quantity {
    const value = (distanceM / METERS_PER_KILOMETER).toFixed(1);
    return { value, unit: units.kilometers };
  }

  return {
    formatTime,
    formatShortDate,
    formatDate,
    formatCompactDate: (timeMs, referenceMs) =>
      formatYear(timeMs) === formatYear(referenceMs)
        ? formatShortDate(timeMs)
        : formatDate(timeMs),
    formatLongDate: createDateFormatter(locale, {
      weekday: 'short',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    formatRelativeTime: (timeMs, referenceMs) =>
      formatDate(timeMs) === formatDate(referenceMs)
        ? formatTime(timeMs)
        : `${formatShortDate(timeMs)} ${formatTime(timeMs)}`,
    formatStopwatch,
    formatDuration: (durationMs) => {
      const seconds = millisecondsToSeconds(Math.max(0, durationMs));
      const minutes = Math.round(seconds / secondsInMinute);
      return minutes < minutesInHour
        ? units.formatMinutes(minutes)
        : units.formatHours(
            Math.floor(minutes / minutesInHour),
            padTwoDigits(minutes % minutesInHour)
          );
    },
    formatCount: (count) =>
      count === null ? unknownValue : countFormat.format(count),
    formatKilometers,
    formatDistance: (distanceM) => {
      const roundedM =
        Math.round(distanceM / METER_PRECISION) * METER_PRECISION;
      return roundedM < METERS_PER_KILOMETER
        ? { value: String(roundedM), unit: units.meters }
        : formatKilometers(distanceM);
    },
  };
}
