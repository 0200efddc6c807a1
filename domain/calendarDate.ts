import moment from 'moment';

/** A day without a time zone, as YYYY-MM-DD. Values compare correctly as strings. */
export type CalendarDate = string;

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

const DAY_MS = 86_400_000;

export function isCalendarDate(text: string): boolean {
  return !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;
}

/** Returns the day that `time` falls on in the local time zone. */
export function toLocalDate(time: Date | string): CalendarDate {
  return moment(time).format(CALENDAR_DATE_FORMAT);
}

/** Returns the instant at which `hour` starts on `date` in the local time zone. */
export function toLocalTime(date: CalendarDate, hour = 0): Date {
  return moment(date, CALENDAR_DATE_FORMAT).hour(hour).toDate();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  // A date without a time parses as UTC, where every day has the same length.
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the first day on or after `date` that has `isoWeekday`. */
export function getComingWeekday(date: CalendarDate, isoWeekday: number): CalendarDate {
  return addDays(date, (isoWeekday - getIsoWeekday(date) + 7) % 7);
}

export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  return moment.utc(date).startOf('month').add(monthOffset, 'months').format(CALENDAR_DATE_FORMAT);
}
