import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { isCalendarDate } from '../../domain/calendarDate';
import labelledCases from './fixtures/model-labelled.json';
import { resolveDueDate } from './resolveDueDate';

const TUESDAY = '2027-03-09';

test.each(labelledCases)('resolves the model-labelled phrase $phrase', testCase => {
  const { phrase, referenceDate, expectedDate, alternatives } = testCase;

  expect([expectedDate, ...alternatives]).toContain(resolveDueDate(phrase, referenceDate, null));
});

describe.each([
  [
    '2027-03-09',
    [
      'by 4 this afternoon',
      'before we leave today',
      'in an hour',
      'within the day',
      '本日17時まで',
      '今日の帰りまでに',
      'EODまで',
    ],
  ],
  [
    '2027-03-10',
    [
      'by this time tomorrow',
      'two days before Friday’s launch',
      'by ten thirty tomorrow',
      'by tomorrow’s standup',
      'first thing in the morning',
      'by tomorrow am',
      '明日の午前中',
      '明日の朝会までに',
      '明日10日',
      '明日の出社後すぐ',
      '明日までで大丈夫です',
    ],
  ],
  [
    '2027-03-12',
    [
      'Friday at 3 p.m.',
      '  BY  ＦＲＩＤＡＹ. ',
      'half past two on Friday',
      'before Friday afternoon',
      "before Friday's meeting",
      'ahead of the client call on Friday',
      'between now and Friday',
      'ASAP, Friday at the absolute latest',
      '今週金曜を目処に',
      '金曜の定例までに',
      '今週の金曜、12日まで',
      '金曜までになんとか',
      '3日で',
    ],
  ],
  [
    '2027-03-19',
    [
      'a week from Friday',
      'by Friday next',
      'the day before the 20th',
      'by Friday the nineteenth at noon',
      '3/19/2027',
      '2027-03-19',
      '3/19（金）まで',
      '10日くらいで',
      '来週の19日',
      '来週いっぱい',
      '20日の前日',
      '今月の19日締め',
      '令和九年三月十九日',
    ],
  ],
  [
    '2027-03-29',
    [
      'two days before the end of the month',
      'in fourteen working days',
      '月末の2日前',
      '今月の最終月曜',
    ],
  ],
  ['2028-02-29', ['by the end of February 2028', 'February 29th next year', '来年の2月末']],
  [
    null,
    [
      'as soon as possible',
      'when you get a chance',
      'in a few days',
      'February 30th',
      'Friday the 18th',
      'なるはやで',
      '確認でき次第',
      '2、3日中に',
      '次回までに',
      '今週の月曜',
    ],
  ],
])('replaces the model date with %s', (expectedDate, phrases) => {
  test.each(phrases)('for "%s"', phrase => {
    expect(resolveDueDate(phrase, TUESDAY, '2027-08-08')).toBe(expectedDate);
  });
});

test.each([
  ['by Friday', '2027-10-29', '2027-11-05'],
  ['this Friday', '2027-10-29', '2027-10-29'],
  ['翌営業日', '2027-10-30', '2027-11-01'],
  ['今週中', '2027-10-31', '2027-10-31'],
  ['by the 31st', '2027-04-10', '2027-05-31'],
  ['in a month', '2027-01-31', '2027-02-28'],
  ['end of January', '2027-12-20', '2028-01-31'],
  ['年明けの7日', '2027-12-20', '2028-01-07'],
])('resolves "%s" on %s to %s', (phrase, referenceDate, expectedDate) => {
  expect(resolveDueDate(phrase, referenceDate, null)).toBe(expectedDate);
});

test.each(['2027-03-12', '2027-03-19'])('keeps the model date %s for "next Friday"', modelDate => {
  expect(resolveDueDate('next Friday', TUESDAY, modelDate)).toBe(modelDate);
});

test.each([
  'two days before the launch',
  'the night before',
  'on the day',
  'not before Monday',
  'リリースの2日前',
  '金曜以降',
  'Friday '.repeat(20),
])('keeps the model date for "%s", which the rules do not understand in full', phrase => {
  expect(resolveDueDate(phrase, TUESDAY, '2027-08-08')).toBe('2027-08-08');
});

test.each(['2027-03-08', '2027-04-31', '2027-4-1', 'Friday', ''])(
  'discards the model date "%s"',
  modelDate => {
    expect(resolveDueDate('by the launch', TUESDAY, modelDate)).toBeNull();
  },
);

test('returns null or a real day on or after the meeting for any mix of date words', () => {
  const words =
    'end |next |before |week |month |friday |may |0th |99th |999 |days |years |2020 |来週|末|金曜|0|99|月|日|営業日|第|年|後|前|中'.split(
      '|',
    );

  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { maxLength: 5 }), phraseWords => {
      const date = resolveDueDate(phraseWords.join(''), TUESDAY, null);

      expect(date === null || (isCalendarDate(date) && date >= TUESDAY)).toBe(true);
    }),
    { numRuns: 5000 },
  );
});

test.each(['Pacific/Kiritimati', 'America/Los_Angeles'])('gives the same dates with TZ=%s', TZ => {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', 'measureAccuracy.ts', 'fixtures/model-labelled.json'],
    { cwd: __dirname, env: { TZ }, encoding: 'utf8' },
  );

  expect(output).toContain('correct date: 83 of 83');
});
