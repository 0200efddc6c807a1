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
import { normalizeJapanese } from './normalizeJapanese';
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

const WEEKDAY_NAMES = '月火水木金土日';
const OFFSET_PREFIXES = ['今', '来', '再来'];
const REIWA_YEAR_OFFSET = 2018;

// Each of these patterns is one capture group.
const WEEKDAY = `([${WEEKDAY_NAMES}])曜`;
const WEEK = '(今|来|再来)週';
const MONTH = '(今|来|再来|1[0-2]|0?[1-9])月';
const DAY = '(\\d{1,2})日';
const COUNT = '(?:今日から|今から|これから|あと|ここ)?(\\d{1,3})';

const EVENT =
  '(?:定例会?議?|会議|打ち?合わ?せ|ミーティング|mtg|レビュー|商談|訪問|プレゼン|デモ|リリース|キックオフ)前?';
const LATER = '(?:ほど|程度|くらい|ぐらい)?(?:後|以内|先|中|あれば)?';

function parseWeekday(name: string): number {
  return WEEKDAY_NAMES.indexOf(name) + 1;
}

/** Returns the Monday of `week`. */
function parseWeek(today: CalendarDate, week: string): CalendarDate {
  return getWeekStart(today, OFFSET_PREFIXES.indexOf(week));
}

/** Returns the first day of `month`. */
function parseMonth(today: CalendarDate, month: string): CalendarDate {
  return OFFSET_PREFIXES.includes(month)
    ? getMonthStart(today, OFFSET_PREFIXES.indexOf(month))
    : getComingMonthStart(today, Number(month));
}

function parsePhraseInYear(phrase: string, year: number): Readings {
  return parsePhrase(phrase, getYearStart(year));
}

// Rules match the output of normalizeJapanese, which has no の or まで, and 中 for いっぱい.
const VAGUE_RULES: Rule[] = [
  ['|.+次第', () => [null]],
  [`数(?:日|週間|か月)${LATER}`, () => [null]],
  [`(?:今度|次回?)(?:${EVENT})?`, () => [null]],
];

const DAY_RULES: Rule[] = [
  ['今日', today => [today]],
  ['明日', today => [addDays(today, 1)]],
  ['朝', today => [addDays(today, 1), today]],
  ['今日?明日', today => [addDays(today, 1)]],
  ['一両日', today => getOffsetReadings(today, [1, 2])],
  ['明後日', today => [addDays(today, 2)]],
  ['明々後日', today => [addDays(today, 3)]],
  ['[翌次]営業日', today => [addBusinessDays(today, 1)]],
  ['翌々営業日', today => [addBusinessDays(today, 2)]],
];

const DATE_RULES: Rule[] = [
  [`年明け${DAY}`, (today, day) => [getComingDate(today, 1, Number(day))]],
  [
    `(?:今週|来週|再来週|週明け)?${DAY}中?`,
    (today, day) => [getComingDayOfMonth(today, Number(day))],
  ],
  [
    '(\\d{1,2})[月/](\\d{1,2})日?',
    (today, month, day) => [getComingDate(today, Number(month), Number(day))],
  ],
  [`${MONTH}${DAY}`, (today, month, day) => [getDayOfMonth(parseMonth(today, month), Number(day))]],
  [
    '(20\\d\\d)[-./](\\d{1,2})[-./](\\d{1,2})',
    (_today, year, month, day) => [createDate(Number(year), Number(month), Number(day))],
  ],
];

const DURATION_RULES: Rule[] = [
  [`${COUNT}分${LATER}`, today => [today]],
  [`${COUNT}時間${LATER}`, (today, count) => getHourReadings(today, Number(count))],
  [`${COUNT}日間?${LATER}`, (today, count) => [addDays(today, Number(count))]],
  [`${COUNT}営業日${LATER}`, (today, count) => [addBusinessDays(today, Number(count))]],
  [`${COUNT}週間?${LATER}`, (today, count) => [addDays(today, Number(count) * 7)]],
  [`${COUNT}か月間?${LATER}`, (today, count) => [addMonths(today, Number(count))]],
  [`${COUNT}年(?:後|以内)`, (today, count) => [addMonths(today, Number(count) * 12)]],
];

const WEEKDAY_RULES: Rule[] = [
  [`(?:週明け)?${WEEKDAY}`, (today, weekday) => getWeekdayReadings(today, parseWeekday(weekday))],
  [
    `(?:次|今度|翌)${WEEKDAY}`,
    (today, weekday) => {
      const tomorrow = addDays(today, 1);
      const comingDate = getComingWeekday(tomorrow, parseWeekday(weekday));
      // A speaker who means tomorrow says 明日.
      return getOffsetReadings(comingDate, comingDate === tomorrow ? [7, 0] : [0, 7]);
    },
  ],
  [
    `${WEEK}(?:頭|末|明け)?${WEEKDAY}`,
    (today, week, weekday) => [getComingWeekday(parseWeek(today, week), parseWeekday(weekday))],
  ],
  [
    `${COUNT}週間?後${WEEKDAY}`,
    (today, count, weekday) => [
      getComingWeekday(getWeekStart(today, Number(count)), parseWeekday(weekday)),
    ],
  ],
];

const WEEK_RULES: Rule[] = [
  ['週[末内]', today => getWeekEndReadings(getWeekStart(today))],
  [`${WEEK}(?:週?末|中|内)`, (today, week) => getWeekEndReadings(parseWeek(today, week))],
  ['(?:今週)?土日', today => getOffsetReadings(getWeekStart(today), [6, 5])],
  ['週明け頭?|週頭', today => [getWeekStart(today, 1)]],
  [`${WEEK}週?(?:明け|頭)`, (today, week) => getWeekStartReadings(parseWeek(today, week))],
  [`${WEEK}前半`, (today, week) => [null, ...getOffsetReadings(parseWeek(today, week), [1, 2])]],
  [`${WEEK}半ば`, (today, week) => [null, ...getMidweekReadings(parseWeek(today, week))]],
  ['今週', today => getWeekEndReadings(getWeekStart(today))],
  [`${WEEK}(?:後半)?`, (today, week) => [null, getComingWeekday(parseWeek(today, week), FRIDAY)]],
  [`${WEEK}今日?`, (today, week) => [addDays(today, OFFSET_PREFIXES.indexOf(week) * 7)]],
];

const MONTH_RULES: Rule[] = [
  ['月[末内]|今月', today => getMonthEndReadings(getMonthStart(today))],
  [`${MONTH}(?:月?末|中|内)`, (today, month) => getMonthEndReadings(parseMonth(today, month))],
  [`${MONTH}(?:末日|最終日)`, (today, month) => [getMonthEnd(parseMonth(today, month))]],
  ['月(?:初|頭|明け)', today => getMonthStartReadings(getMonthStart(today, 1))],
  [`${MONTH}月?[頭初]`, (today, month) => getMonthStartReadings(parseMonth(today, month))],
  [`${MONTH}[上初]旬`, (today, month) => [null, getDayOfMonth(parseMonth(today, month), 10)]],
  [`${MONTH}(?:中旬|半ば|前半)`, (today, month) => getMidmonthReadings(parseMonth(today, month))],
  [
    `${MONTH}(?:下旬|後半)?`,
    (today, month) => [null, ...getMonthEndReadings(parseMonth(today, month))],
  ],
  [
    `${MONTH}第([1-5])${WEEKDAY}`,
    (today, month, ordinal, weekday) => [
      getNthWeekday(parseMonth(today, month), Number(ordinal), parseWeekday(weekday)),
    ],
  ],
  [
    `${MONTH}最[終後]${WEEKDAY}`,
    (today, month, weekday) => [getLastWeekday(parseMonth(today, month), parseWeekday(weekday))],
  ],
  [
    `${MONTH}第(\\d{1,2})営業日`,
    (today, month, ordinal) => [getNthBusinessDay(parseMonth(today, month), Number(ordinal))],
  ],
  [`${MONTH}最[終後]営業日`, (today, month) => [getLastBusinessDay(parseMonth(today, month))]],
];

// The fiscal year (年度) runs from April to March. Most offices close for the year on December 28.
const QUARTER_AND_YEAR_RULES: Rule[] = [
  [
    '今?年[内末中]|今年',
    today => [getComingDate(today, 12, 31), createDate(getYear(today), 12, 28)],
  ],
  [
    '[今本]?年度[内末中]|下半?期[内末中]',
    today => getMonthEndReadings(getComingMonthStart(today, 3)),
  ],
  ['来年度[内末中]', today => getMonthEndReadings(addMonths(getComingMonthStart(today, 3), 12))],
  ['上半?期[内末中]', today => getMonthEndReadings(getComingMonthStart(today, 9))],
  ['今?四半期[内末中]', today => getMonthEndReadings(getQuarterLastMonth(today))],
  ['年明け頭?|年始|来年度?頭?|来期', () => [null]],
];

/** Rules that modify another phrase. They match broadly, so they come last. */
const COMPOUND_RULES: Rule[] = [
  ['(20\\d\\d)年(\\d+月.*)', (_today, year, rest) => parsePhraseInYear(rest, Number(year))],
  [
    '令和(\\d{1,2})年(\\d+月.*)',
    (_today, year, rest) => parsePhraseInYear(rest, REIWA_YEAR_OFFSET + Number(year)),
  ],
  [
    '(今|来|再来)年(\\d+月.*)',
    (today, year, rest) => parsePhraseInYear(rest, getYear(today) + OFFSET_PREFIXES.indexOf(year)),
  ],
  ['来年[末中]', today => parsePhraseInYear('年末', getYear(today) + 1)],
  [`(.+?)(?:中|${EVENT})`, (today, rest) => parsePhrase(rest, today)],
  ['(.+)前日', (today, rest) => shiftReadings(parsePhrase(rest, today), [-1])],
  ['(.+)翌日', (today, rest) => shiftReadings(parsePhrase(rest, today), [1])],
  [
    `(.+?)${DAY}前`,
    (today, rest, count) => shiftReadings(parsePhrase(rest, today), [-Number(count)]),
  ],
  [
    '(.+?)(\\d)週間前',
    (today, rest, count) => shiftReadings(parsePhrase(rest, today), [-Number(count) * 7]),
  ],
  [
    `(.+)から(\\d)週間${LATER}`,
    (today, rest, count) => shiftReadings(parsePhrase(rest, today), [Number(count) * 7]),
  ],
  [
    `(.+?)${DAY}`,
    (today, rest, day) => restrictToDayOfMonth(parsePhrase(rest, today), Number(day)),
  ],
  [
    `(.+)${WEEKDAY}`,
    (today, rest, weekday) => restrictToWeekday(parsePhrase(rest, today), parseWeekday(weekday)),
  ],
];

const parsePhrase = compileRules([
  ...VAGUE_RULES,
  ...DAY_RULES,
  ...DATE_RULES,
  ...DURATION_RULES,
  ...WEEKDAY_RULES,
  ...WEEK_RULES,
  ...MONTH_RULES,
  ...QUARTER_AND_YEAR_RULES,
  ...COMPOUND_RULES,
]);

export function getJapaneseReadings(text: string, today: CalendarDate): Readings {
  return parsePhrase(normalizeJapanese(text), today);
}
