import {
  addDays,
  type CalendarDate,
  getComingWeekday,
  getIsoWeekday,
} from '../../domain/calendarDate';
import {
  getDayOfMonth,
  getLastBusinessDay,
  getMonthEnd,
  getNthBusinessDay,
} from './dateArithmetic';
import type { Readings } from './ruleTable';

export function getOffsetReadings(date: CalendarDate, dayOffsets: number[]): Readings {
  return dayOffsets.map(dayOffset => addDays(date, dayOffset));
}

export function shiftReadings(readings: Readings, dayOffsets: number[]): Readings {
  return readings.flatMap(date => (date ? getOffsetReadings(date, dayOffsets) : [null]));
}

/** The time of the meeting is unknown, so half a day or more may cross midnight. */
export function getHourReadings(today: CalendarDate, hourCount: number): Readings {
  return getOffsetReadings(today, [Math.floor(hourCount / 24), Math.round(hourCount / 24)]);
}

/** "Friday", said on a Friday, more likely means the next one: the speaker would say "today". */
export function getWeekdayReadings(today: CalendarDate, isoWeekday: number): Readings {
  const date = getComingWeekday(today, isoWeekday);
  return date === today ? [addDays(today, 7), today] : [date];
}

/** Monday, else Tuesday. */
export function getWeekStartReadings(monday: CalendarDate): Readings {
  return getOffsetReadings(monday, [0, 1]);
}

/** Wednesday, else Thursday. */
export function getMidweekReadings(monday: CalendarDate): Readings {
  return getOffsetReadings(monday, [2, 3]);
}

/** Friday, else Saturday or Sunday. */
export function getWeekEndReadings(monday: CalendarDate): Readings {
  return getOffsetReadings(monday, [4, 5, 6]);
}

export function getMonthStartReadings(monthStart: CalendarDate): Readings {
  return [monthStart, getNthBusinessDay(monthStart, 1)];
}

export function getMidmonthReadings(monthStart: CalendarDate): Readings {
  return [null, getDayOfMonth(monthStart, 15), getDayOfMonth(monthStart, 20)];
}

export function getMonthEndReadings(monthStart: CalendarDate): Readings {
  return [getMonthEnd(monthStart), getLastBusinessDay(monthStart)];
}

/** A date that contradicts the weekday spoken with it names no day. */
export function restrictToWeekday(readings: Readings, isoWeekday: number): Readings {
  if (readings.length === 0) {
    return [];
  }
  return [readings.find(date => date && getIsoWeekday(date) === isoWeekday) ?? null];
}

/** Keeps the reading that falls on `day` of a month, as in "tomorrow, the 10th". */
export function restrictToDayOfMonth(readings: Readings, day: number): Readings {
  return readings.filter(date => date && Number(date.slice(8)) === day);
}
