import { addDays, getComingWeekday, isCalendarDate } from './calendarDate';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-5', false],
  ['2027-01-05T00:00:00Z', false],
  ['Friday', false],
])('isCalendarDate(%s) is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

test('adds days across the end of a year', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
});

test.each([
  ['2027-01-13', '2027-01-15'],
  ['2027-01-17', '2027-01-22'],
])('finds the Friday after %s', (date, expected) => {
  expect(getComingWeekday(date, 5)).toBe(expected);
});
