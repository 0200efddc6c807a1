import moment from 'moment';

import {
  addDays,
  CALENDAR_DATE_FORMAT,
  type CalendarDate,
  getComingWeekday,
  getIsoWeekday,
  getMonthStart,
} from '../../domain/calendarDate';

const MONDAY = 1;
export const FRIDAY = 5;

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

/** Returns null if the calendar has no such day. `month` counts from 1. */
export function createDate(year: number, month: number, day: number): CalendarDate | null {
  const date = moment.utc([year, month - 1, day]);
  return date.isValid() ? date.format(CALENDAR_DATE_FORMAT) : null;
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return moment.utc(Date.parse(date)).add(monthCount, 'months').format(CALENDAR_DATE_FORMAT);
}

/** Skips Saturdays and Sundays. Public holidays are not known. */
export function addBusinessDays(date: CalendarDate, dayCount: number): CalendarDate {
  const daysFromMonday = Math.min(getIsoWeekday(date), FRIDAY) - MONDAY + dayCount;
  return addDays(getWeekStart(date, Math.floor(daysFromMonday / 5)), daysFromMonday % 5);
}

/** Returns the Monday of the week that is `weekOffset` weeks after the week of `date`. */
export function getWeekStart(date: CalendarDate, weekOffset = 0): CalendarDate {
  return addDays(date, weekOffset * 7 + MONDAY - getIsoWeekday(date));
}

export function getYearStart(year: number): CalendarDate {
  return `${year}-01-01`;
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return addDays(getMonthStart(date, 1), -1);
}

/** Returns the first day of `month` in this year, or in the next year if that month is over. */
export function getComingMonthStart(today: CalendarDate, month: number): CalendarDate {
  return getMonthStart(today, (month - getMonth(today) + 12) % 12);
}

/** Returns the first day of the last month of a calendar quarter. */
export function getQuarterLastMonth(date: CalendarDate, quarterOffset = 0): CalendarDate {
  return getMonthStart(date, ((12 - getMonth(date)) % 3) + quarterOffset * 3);
}

export function getDayOfMonth(monthStart: CalendarDate, day: number): CalendarDate | null {
  return createDate(getYear(monthStart), getMonth(monthStart), day);
}

/** Returns `day` of this month, or of the next month if this month has no such day left. */
export function getComingDayOfMonth(today: CalendarDate, day: number): CalendarDate | null {
  const date = getDayOfMonth(today, day);
  return date && date >= today ? date : getDayOfMonth(getMonthStart(today, 1), day);
}

/** Returns `month` and `day` of this year, or of the next year if that day is over. */
export function getComingDate(
  today: CalendarDate,
  month: number,
  day: number,
): CalendarDate | null {
  const date = createDate(getYear(today), month, day);
  return date && date >= today ? date : createDate(getYear(today) + 1, month, day);
}

/** Returns null if the month has fewer than `ordinal` days with `isoWeekday`. */
export function getNthWeekday(
  monthStart: CalendarDate,
  ordinal: number,
  isoWeekday: number,
): CalendarDate | null {
  const date = addDays(getComingWeekday(monthStart, isoWeekday), (ordinal - 1) * 7);
  return getMonth(date) === getMonth(monthStart) ? date : null;
}

export function getLastWeekday(monthStart: CalendarDate, isoWeekday: number): CalendarDate {
  return getComingWeekday(addDays(getMonthEnd(monthStart), -6), isoWeekday);
}

export function getNthBusinessDay(monthStart: CalendarDate, ordinal: number): CalendarDate {
  return addBusinessDays(addDays(monthStart, -1), ordinal);
}

export function getLastBusinessDay(monthStart: CalendarDate): CalendarDate {
  const monthEnd = getMonthEnd(monthStart);
  return addDays(monthEnd, Math.min(FRIDAY - getIsoWeekday(monthEnd), 0));
}
