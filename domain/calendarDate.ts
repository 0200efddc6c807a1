import moment from 'moment';

/** A day without a time zone, as YYYY-MM-DD. Values compare correctly as strings. */
export type CalendarDate = string;

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

export function isCalendarDate(text: string): boolean {
  return moment.utc(text, CALENDAR_DATE_FORMAT, true).isValid();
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
  return moment.utc(date, CALENDAR_DATE_FORMAT).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: CalendarDate): number {
  return moment.utc(date, CALENDAR_DATE_FORMAT).isoWeekday();
}

/** Returns the first day on or after `date` that has `isoWeekday`. */
export function getComingWeekday(date: CalendarDate, isoWeekday: number): CalendarDate {
  return addDays(date, (isoWeekday - getIsoWeekday(date) + 7) % 7);
}
