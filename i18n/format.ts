import 'moment/locale/ja';
import type { TFunction } from 'i18next';
import moment from 'moment';

import type { CalendarDate } from 'domain/calendarDate';
import type { Meeting } from 'domain/meeting';
import type { english } from 'i18n/language/en/translation';

// Importing a locale also makes it the default.
moment.locale('en');

type DateStyle = keyof typeof english.format.date;
type DayStyle = keyof typeof english.format.dateWithYear;

function formatWithPattern(t: TFunction, time: string, pattern: string): string {
  return moment(time).locale(t('format.locale')).format(pattern);
}

/** `time` is an ISO instant, displayed in the local time zone, or a calendar date. */
export function formatDate(t: TFunction, time: string, style: DateStyle): string {
  return formatWithPattern(t, time, t(`format.date.${style}`));
}

export function formatDayWithYear(t: TFunction, time: string, style: DayStyle): string {
  return formatWithPattern(t, time, t(`format.dateWithYear.${style}`));
}

/** Includes the year unless it is that of `today`. */
export function formatDay(
  t: TFunction,
  time: string,
  style: DayStyle,
  today: CalendarDate,
): string {
  return moment(time).isSame(today, 'year')
    ? formatDate(t, time, style)
    : formatDayWithYear(t, time, style);
}

export function formatDuration(t: TFunction, seconds: number): string {
  if (seconds < 60) {
    return t('format.duration.seconds', { seconds });
  }
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('format.duration.minutes', { minutes });
  }
  return minutes === 0
    ? t('format.duration.hours', { hours })
    : t('format.duration.hoursMinutes', { hours, minutes });
}

/** The meeting's type, start and duration on one line. */
export function formatMeetingDetails(
  t: TFunction,
  meeting: Meeting,
  style: DayStyle,
  today: CalendarDate,
): string {
  return [
    t(`meetings.type.${meeting.type}`),
    formatDay(t, meeting.startedAt, style, today),
    formatDuration(t, meeting.durationSec),
  ].join(' · ');
}

/** Formats as 04:05, or as 1:04:05 from one hour. */
export function formatTimer(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutesAndSeconds = moment.utc(seconds * 1000).format('mm:ss');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
