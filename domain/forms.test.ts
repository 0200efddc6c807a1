import { meetingFormSchema, parseParticipants, titleSchema, todoFormSchema } from './forms';

const { agenda, participants } = meetingFormSchema.shape;

test.each([
  ['佐藤、田中，Emma ,, 佐藤', ['佐藤', '田中', 'Emma']],
  ['Sato; Emma\r\nLeo', ['Sato', 'Emma', 'Leo']],
  ['Ken Sato, エマ・クラーク', ['Ken Sato', 'エマ・クラーク']],
  ['佐藤さん、佐藤', ['佐藤さん']],
  ['Emma, ｅｍｍａ', ['Emma']],
  ['佐藤部長、佐藤さん', ['佐藤部長', '佐藤さん']],
])('parses the participants %j', (text, expected) => {
  expect(parseParticipants(text)).toEqual(expected);
});

test('removes the markers of a pasted agenda', () => {
  expect(agenda.parse('1. Budget\n\n②Hiring\r\n・日程\n2.5 release')).toEqual([
    'Budget',
    'Hiring',
    '日程',
    '2.5 release',
  ]);
});

test('counts a title in code points', () => {
  expect(titleSchema.safeParse('𠮷'.repeat(80)).success).toBe(true);
});

test.each([
  ['titleRequired', titleSchema, ' 　'],
  ['titleTooLong', titleSchema, 'a'.repeat(81)],
  [
    'tooManyParticipants',
    participants,
    Array.from({ length: 21 }, (_, index) => `P${index}`).join(),
  ],
  ['nameTooLong', participants, 'a'.repeat(41)],
  ['tooManyAgendaItems', agenda, 'Topic\n'.repeat(51)],
  ['todoTooLong', todoFormSchema.shape.text, 'a'.repeat(201)],
])('reports %s', (expectedCode, schema, input) => {
  expect(schema.safeParse(input).error?.issues[0].message).toBe(expectedCode);
});
