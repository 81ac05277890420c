import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

import type { DeviceLocale } from '@/types/system-device';

/** Shorter durations are given in hours: "25 h" rather than "1 day 1 h". */
const MIN_DURATION_IN_DAYS_SEC = 2 * secondsInDay;

/** Every `time` parameter is in epoch milliseconds. */
export interface Formatter {
  /** "03:12" or "3:12 AM". */
  formatTime(time: number): string;
  formatTimeWithSeconds(time: number): string;
  /** "Monday 11 January", with the year if it is not the current year. */
  formatDate(time: number): string;
  /** "Today", "Yesterday" or the result of `formatDate`. */
  formatDay(time: number): string;
  /** For use inside a sentence: "today at 03:12", "11 Jan at 03:12". */
  formatDateTime(time: number): string;
  /** "30 s", "1 min 30 s", "25 h", "7 days". */
  formatDuration(durationSec: number): string;
}

export function createFormatter(
  locale: DeviceLocale,
  t: TFunction,
  getCurrentTime: () => number,
): Formatter {
  // Constructing a format is slow on Hermes, so each is created once, on first use.
  function createFormat(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (time: number) => {
      format ??= new Intl.DateTimeFormat(locale.languageTags[0], options);
      return format.format(time);
    };
  }

  function createDateFormat(options: Intl.DateTimeFormatOptions) {
    const formatWithoutYear = createFormat(options);
    const formatWithYear = createFormat({ ...options, year: 'numeric' });
    return (time: number) =>
      isSameYear(time, getCurrentTime()) ? formatWithoutYear(time) : formatWithYear(time);
  }

  const timeOptions: Intl.DateTimeFormatOptions = locale.uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  const formatTime = createFormat(timeOptions);
  const formatLongDate = createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' });
  const formatShortDate = createDateFormat({ day: 'numeric', month: 'short' });

  function formatDate(time: number) {
    const date = formatLongDate(time);
    return date.charAt(0).toUpperCase() + date.slice(1);
  }

  return {
    formatTime,
    formatTimeWithSeconds: createFormat({ ...timeOptions, second: '2-digit' }),
    formatDate,
    formatDay(time) {
      const ageInDays = differenceInCalendarDays(getCurrentTime(), time);
      if (ageInDays === 0) return t('common.date.today');
      return ageInDays === 1 ? t('common.date.yesterday') : formatDate(time);
    },
    formatDateTime(time) {
      const ageInDays = differenceInCalendarDays(getCurrentTime(), time);
      const values = { time: formatTime(time) };
      if (ageInDays === 0) return t('common.date.todayAt', values);
      if (ageInDays === 1) return t('common.date.yesterdayAt', values);
      return t('common.date.dateAt', { ...values, date: formatShortDate(time) });
    },
    formatDuration: (durationSec) => formatDuration(durationSec, t),
  };
}

function formatDuration(durationSec: number, t: TFunction): string {
  const days = durationSec >= MIN_DURATION_IN_DAYS_SEC ? Math.floor(durationSec / secondsInDay) : 0;
  const parts = [
    ['days', days],
    ['hours', Math.floor((durationSec - days * secondsInDay) / secondsInHour)],
    ['minutes', Math.floor((durationSec % secondsInHour) / secondsInMinute)],
    ['seconds', durationSec % secondsInMinute],
  ] as const;
  return parts
    .filter(([unit, value]) => value > 0 || (unit === 'seconds' && durationSec === 0))
    .map(([unit, value]) => t(`common.duration.${unit}`, { value }))
    .join(' ');
}

/** Returns minutes and seconds, as in "4:05". */
export function formatCountdown(remainingSec: number): string {
  const seconds = String(remainingSec % secondsInMinute).padStart(2, '0');
  return `${Math.floor(remainingSec / secondsInMinute)}:${seconds}`;
}
