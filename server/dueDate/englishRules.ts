import { strict as chrono } from 'chrono-node';

import {
  addDays,
  type CalendarDate,
  getComingWeekday,
  getMonthStart,
} from '../../domain/calendarDate';
import {
  addBusinessDays,
  addMonths,
  createDate,
  FRIDAY,
  getComingDate,
  getComingDayOfMonth,
  getComingMonthStart,
  getDayOfMonth,
  getLastBusinessDay,
  getLastWeekday,
  getMonthEnd,
  getNthBusinessDay,
  getNthWeekday,
  getQuarterLastMonth,
  getWeekStart,
  getYear,
  getYearStart,
} from './dateArithmetic';
import { normalizeEnglish } from './normalizeEnglish';
import {
  getHourReadings,
  getMidmonthReadings,
  getMidweekReadings,
  getMonthEndReadings,
  getMonthStartReadings,
  getOffsetReadings,
  getWeekdayReadings,
  getWeekEndReadings,
  getWeekStartReadings,
  restrictToDayOfMonth,
  restrictToWeekday,
  shiftReadings,
} from './readings';
import { compileRules, type Readings, type Rule } from './ruleTable';

const WEEKDAY_PATTERNS = [
  'mon(?:day)?',
  'tue(?:s|sday)?',
  'wed(?:s|nesday)?',
  'thu(?:rs?|rsday)?',
  'fri(?:day)?',
  'sat(?:urday)?',
  'sun(?:day)?',
];
const MONTH_PATTERNS = [
  'jan(?:uary)?',
  'feb(?:ruary)?',
  'mar(?:ch)?',
  'apr(?:il)?',
  'may',
  'june?',
  'july?',
  'aug(?:ust)?',
  'sep(?:t|tember)?',
  'oct(?:ober)?',
  'nov(?:ember)?',
  'dec(?:ember)?',
];

// Each of these patterns is one capture group.
const WEEKDAY = `(${WEEKDAY_PATTERNS.join('|')})`;
const WEEK = '((?:this |next |following |(?:this )?coming )?(?:business )?week|week after next)';
const MONTH_NAME = `(${MONTH_PATTERNS.join('|')})`;
const MONTH = `((?:this |next |following |coming )?month|month after next|${MONTH_PATTERNS.join('|')})`;
const DAY = '(\\d{1,2})(?:th)?';
const COUNT = '(?:(?:over )?next |coming |after )?(\\d{1,3})';

const EVENT =
  '(?:(?:client|customer|team|board|weekly|status) )?(?:meeting|call|sync|session|check|stand ?up|review|demo|kick ?off|presentation|workshop|launch|release)';
const PHRASE_WITH_MONTH = `.*\\b(?:${MONTH_PATTERNS.join('|')})\\b.*`;
const FROM_NOW = '(?: time| from now| hence| out)?';

function parseWeekday(name: string): number {
  return WEEKDAY_PATTERNS.findIndex(pattern => pattern.startsWith(name.slice(0, 3))) + 1;
}

function parseMonthName(name: string): number {
  return MONTH_PATTERNS.findIndex(pattern => pattern.startsWith(name.slice(0, 3))) + 1;
}

function parseOffset(period: string): number {
  if (period.endsWith('after next')) {
    return 2;
  }
  return /next|following|coming/.test(period) ? 1 : 0;
}

/** Returns the Monday of `week`. */
function parseWeek(today: CalendarDate, week: string): CalendarDate {
  return getWeekStart(today, parseOffset(week));
}

/** Returns the first day of `month`. */
function parseMonth(today: CalendarDate, month: string): CalendarDate {
  return month.includes('month')
    ? getMonthStart(today, parseOffset(month))
    : getComingMonthStart(today, parseMonthName(month));
}

function getWeekdayInWeek(today: CalendarDate, weekOffset: number, weekday: string): CalendarDate {
  return getComingWeekday(getWeekStart(today, weekOffset), parseWeekday(weekday));
}

/** chrono-node also matches substrings, so only a match of the whole phrase is used. */
function parseDateWithYear(phrase: string): Readings {
  const [result] = chrono.parse(phrase);
  if (result?.text !== phrase || result.end) {
    return [];
  }
  const [year, month, day] = (['year', 'month', 'day'] as const).map(
    unit => result.start.isCertain(unit) && result.start.get(unit),
  );
  return year && month && day ? [createDate(year, month, day)] : [];
}

// Rules match the output of normalizeEnglish, which has no "by", "in", "of" or "the".
const VAGUE_RULES: Rule[] = [
  ['|some ?time|any ?time', () => [null]],
  ['(?:over )?(?:a |next )?(?:few|several|coming) (?:days|weeks|months)', () => [null]],
  [`(?:before )?(?:our )?next (?:time|${EVENT})`, () => [null]],
];

const DAY_RULES: Rule[] = [
  ['today', today => [today]],
  ['(?:this time |same time )?tomorrow|overnight', today => [addDays(today, 1)]],
  ['morning', today => [addDays(today, 1), today]],
  ['day after tomorrow', today => [addDays(today, 2)]],
  ['next business day', today => [addBusinessDays(today, 1)]],
  ['christmas(?: day)?', today => [getComingDate(today, 12, 25)]],
  ['christmas eve', today => [getComingDate(today, 12, 24)]],
  ['new year eve', today => [getComingDate(today, 12, 31)]],
];

const DURATION_RULES: Rule[] = [
  [
    `(?:${COUNT} minutes?|(?:half 1 )?hour|(?:a )?(?:couple|few) hours)${FROM_NOW}`,
    today => [today],
  ],
  [`${COUNT} hours?${FROM_NOW}`, (today, count) => getHourReadings(today, Number(count))],
  [
    `${COUNT} (?:calendar |more )?days?${FROM_NOW}`,
    (today, count) => [addDays(today, Number(count))],
  ],
  [`${COUNT} business days?${FROM_NOW}`, (today, count) => [addBusinessDays(today, Number(count))]],
  [`${COUNT} (?:more )?weeks?${FROM_NOW}`, (today, count) => [addDays(today, Number(count) * 7)]],
  [`${COUNT} months?${FROM_NOW}`, (today, count) => [addMonths(today, Number(count))]],
  [`${COUNT} years?${FROM_NOW}`, (today, count) => [addMonths(today, Number(count) * 12)]],
  [
    '(?:over )?(?:a |next )?couple (days|weeks|months)',
    (today, unit) => [null, ...parsePhrase(`2 ${unit}`, today)],
  ],
  [
    '(?:this|same) (?:time|day) next (week|month|year)',
    (today, unit) => parsePhrase(`1 ${unit}`, today),
  ],
];

const WEEKDAY_RULES: Rule[] = [
  [
    `(?:(?:this )?coming )?${WEEKDAY}`,
    (today, weekday) => getWeekdayReadings(today, parseWeekday(weekday)),
  ],
  [
    `this ${WEEKDAY}`,
    (today, weekday) => [
      getComingWeekday(today, parseWeekday(weekday)),
      ...parsePhrase(weekday, today),
    ],
  ],
  [
    `(?:next|following) ${WEEKDAY}`,
    (today, weekday) => {
      const comingDate = getComingWeekday(addDays(today, 1), parseWeekday(weekday));
      return [getWeekdayInWeek(today, 1, weekday), comingDate, addDays(comingDate, 7)];
    },
  ],
  [
    `${WEEKDAY} after next`,
    (today, weekday) =>
      getOffsetReadings(getComingWeekday(addDays(today, 1), parseWeekday(weekday)), [7, 14]),
  ],
  [`${WEEKDAY} next`, (today, weekday) => parsePhrase(`next ${weekday}`, today)],
  [`${WEEKDAY} week`, (today, weekday) => shiftReadings(parsePhrase(weekday, today), [7])],
  [
    `${WEEKDAY} ${WEEK}`,
    (today, weekday, week) => [getWeekdayInWeek(today, parseOffset(week), weekday)],
  ],
  [
    `${WEEK} ${WEEKDAY}`,
    (today, week, weekday) => [getWeekdayInWeek(today, parseOffset(week), weekday)],
  ],
  [
    `${WEEKDAY} ${COUNT} weeks?${FROM_NOW}`,
    (today, weekday, count) => [getWeekdayInWeek(today, Number(count), weekday)],
  ],
];

const WEEK_RULES: Rule[] = [
  ['(?:this )?week(?: end)?', today => getWeekEndReadings(getWeekStart(today))],
  [`(?:end|close) ${WEEK}`, (today, week) => getWeekEndReadings(parseWeek(today, week))],
  ['start week', today => getWeekStartReadings(getWeekStart(today, 1))],
  [`(?:start|top) ${WEEK}`, (today, week) => getWeekStartReadings(parseWeek(today, week))],
  [`early ${WEEK}`, (today, week) => [null, ...getWeekStartReadings(parseWeek(today, week))]],
  [`mid ${WEEK}`, (today, week) => [null, ...getMidweekReadings(parseWeek(today, week))]],
  [`(?:late )?${WEEK}`, (today, week) => [null, getComingWeekday(parseWeek(today, week), FRIDAY)]],
  ['before (?:weekend|next week)', today => getWeekEndReadings(getWeekStart(today))],
  ['(?:this|next) week (\\d{1,2})th', (today, day) => [getComingDayOfMonth(today, Number(day))]],
  ['after (?:this )?weekend', today => [getWeekStart(today, 1)]],
  [
    '(?:over |end )?((?:this |next )?weekend)',
    (today, weekend) => getOffsetReadings(parseWeek(today, weekend), [6, 5, 4]),
  ],
];

const MONTH_RULES: Rule[] = [
  ['(?:this )?month', today => getMonthEndReadings(getMonthStart(today))],
  [`(?:end|close) ${MONTH}`, (today, month) => getMonthEndReadings(parseMonth(today, month))],
  ['(?:start|1th) month', today => getMonthStartReadings(getMonthStart(today, 1))],
  [`start ${MONTH}`, (today, month) => getMonthStartReadings(parseMonth(today, month))],
  [`mid ${MONTH}`, (today, month) => getMidmonthReadings(parseMonth(today, month))],
  [`early ${MONTH}`, () => [null]],
  [
    `(?:late )?${MONTH}`,
    (today, month) => [null, ...getMonthEndReadings(parseMonth(today, month))],
  ],
  [
    `before ${MONTH}`,
    (today, month) => getMonthEndReadings(addMonths(parseMonth(today, month), -1)),
  ],
  [`last day ${MONTH}`, (today, month) => [getMonthEnd(parseMonth(today, month))]],
  [`last business day ${MONTH}`, (today, month) => [getLastBusinessDay(parseMonth(today, month))]],
  [
    `${DAY} business day ${MONTH}`,
    (today, ordinal, month) => [getNthBusinessDay(parseMonth(today, month), Number(ordinal))],
  ],
  [
    `last ${WEEKDAY} ${MONTH}`,
    (today, weekday, month) => [getLastWeekday(parseMonth(today, month), parseWeekday(weekday))],
  ],
  [
    `([1-5])th ${WEEKDAY} ${MONTH}`,
    (today, ordinal, weekday, month) => [
      getNthWeekday(parseMonth(today, month), Number(ordinal), parseWeekday(weekday)),
    ],
  ],
];

const QUARTER_AND_YEAR_RULES: Rule[] = [
  ['(?:end )?(?:this )?quarter', today => getMonthEndReadings(getQuarterLastMonth(today))],
  ['end next quarter', today => getMonthEndReadings(getQuarterLastMonth(today, 1))],
  [
    'end q([1-4])',
    (today, quarter) => getMonthEndReadings(getComingMonthStart(today, Number(quarter) * 3)),
  ],
  ['end ([1-4])th quarter', (today, quarter) => parsePhrase(`end q${quarter}`, today)],
  [
    '(?:end )?(?:this )?(?:calendar )?year',
    today => getMonthEndReadings(getComingMonthStart(today, 12)),
  ],
  ['end next year', today => getMonthEndReadings(addMonths(getComingMonthStart(today, 12), 12))],
  [
    '(next quarter|next year|q[1-4])',
    (today, period) => [null, ...parsePhrase(`end ${period}`, today)],
  ],
  ['(?:early|mid|late) (?:next quarter|next year|q[1-4])', () => [null]],
];

const DATE_RULES: Rule[] = [
  ['(\\d{1,2})th', (today, day) => [getComingDayOfMonth(today, Number(day))]],
  [`${DAY} month`, (today, day) => [getComingDayOfMonth(today, Number(day))]],
  [
    `${MONTH_NAME} ?${DAY}`,
    (today, month, day) => [getComingDate(today, parseMonthName(month), Number(day))],
  ],
  [
    `${DAY} ?${MONTH_NAME}`,
    (today, day, month) => [getComingDate(today, parseMonthName(month), Number(day))],
  ],
  [
    `${DAY} (?:day )?${MONTH}`,
    (today, day, month) => [getDayOfMonth(parseMonth(today, month), Number(day))],
  ],
  [
    `${MONTH} ${DAY}`,
    (today, month, day) => [getDayOfMonth(parseMonth(today, month), Number(day))],
  ],
  [
    '(\\d{1,2})/(\\d{1,2})',
    (today, first, second) =>
      [
        getComingDate(today, Number(first), Number(second)),
        getComingDate(today, Number(second), Number(first)),
      ].filter(date => date !== null),
  ],
];

/** Rules that modify another phrase. They match broadly, so they come last. */
const COMPOUND_RULES: Rule[] = [
  [
    `(${PHRASE_WITH_MONTH}) (20\\d\\d)`,
    (_today, rest, year) => parsePhrase(rest, getYearStart(Number(year))),
  ],
  [
    `(${PHRASE_WITH_MONTH}) next year`,
    (today, rest) => parsePhrase(rest, getYearStart(getYear(today) + 1)),
  ],
  ['(?:some|any) ?time (.+)', (today, rest) => parsePhrase(rest, today).slice(0, 1)],
  [
    `(?:before )?(?:our )?(?!.* (?:days?|weeks?|hours?) )(.+) ${EVENT}`,
    (today, day) => parsePhrase(day, today),
  ],
  [`(?:before )?(?:our )?${EVENT} (.+)`, (today, day) => parsePhrase(day, today)],
  ['before (end .+|.+ end)', (today, rest) => parsePhrase(rest, today)],
  ['before (.+)', (today, rest) => shiftReadings(parsePhrase(rest, today), [-1, 0])],
  ['(?!end)(.+) end', (today, period) => parsePhrase(`end ${period}`, today)],
  ['(?:end|early|late) (.+)', (today, rest) => parsePhrase(rest, today)],
  [
    `${COUNT} days? before (.+)`,
    (today, count, rest) => shiftReadings(parsePhrase(rest, today), [-Number(count)]),
  ],
  [
    `${COUNT} weeks? before (.+)`,
    (today, count, rest) => shiftReadings(parsePhrase(rest, today), [-Number(count) * 7]),
  ],
  ['(.+) from today', (today, duration) => parsePhrase(duration, today)],
  [
    `${COUNT} days? (?:from|after) (.+)`,
    (today, count, rest) => shiftReadings(parsePhrase(rest, today), [Number(count)]),
  ],
  [
    `${COUNT} weeks? (?:from |after )?(?!before)(.+)`,
    (today, count, rest) => shiftReadings(parsePhrase(rest, today), [Number(count) * 7]),
  ],
  [
    `(?:this |next )?${WEEKDAY} (?!before)(.+)`,
    (today, weekday, rest) => restrictToWeekday(parsePhrase(rest, today), parseWeekday(weekday)),
  ],
  [
    `(.+) ${WEEKDAY}`,
    (today, rest, weekday) => restrictToWeekday(parsePhrase(rest, today), parseWeekday(weekday)),
  ],
  [
    '(.+) (\\d{1,2})th',
    (today, rest, day) => restrictToDayOfMonth(parsePhrase(rest, today), Number(day)),
  ],
  ['(.*\\b20\\d\\d|20\\d\\d[-./].+|\\d+/\\d+/\\d+)', (_today, date) => parseDateWithYear(date)],
];

const parsePhrase = compileRules([
  ...VAGUE_RULES,
  ...DAY_RULES,
  ...DURATION_RULES,
  ...WEEKDAY_RULES,
  ...WEEK_RULES,
  ...MONTH_RULES,
  ...QUARTER_AND_YEAR_RULES,
  ...DATE_RULES,
  ...COMPOUND_RULES,
]);

export function getEnglishReadings(text: string, today: CalendarDate): Readings {
  return parsePhrase(normalizeEnglish(text), today);
}
