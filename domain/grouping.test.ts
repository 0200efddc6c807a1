import { getDueGroup, getRecencyGroup } from './grouping';

const WEDNESDAY = '2027-01-13';

test.each([
  ['2027-01-12', 'overdue'],
  ['2027-01-13', 'today'],
  ['2027-01-20', 'nextSevenDays'],
  ['2027-01-21', 'later'],
  [null, 'noDate'],
])('puts the due date %s in the group %s', (dueDate, expected) => {
  expect(getDueGroup(dueDate, WEDNESDAY)).toBe(expected);
});

test.each([
  ['2027-01-13', 'today'],
  ['2027-01-11', 'thisWeek'],
  ['2027-01-10', 'lastWeek'],
  ['2027-01-03', 'older'],
])('puts a meeting of %s in the group %s', (date, expected) => {
  expect(getRecencyGroup(date, WEDNESDAY)).toBe(expected);
});
