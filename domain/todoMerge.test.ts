import { createTodoRecord } from 'dev/samples/insertMeeting';

import { mergeDuplicate } from './todoMerge';

const STORED = createTodoRecord({
  text: 'Send the quote',
  assignee: 'Sato',
  dueDate: '2027-01-15',
  dueText: 'by Friday',
  sourceUtteranceSeq: 3,
});
const CORRECTION = {
  text: 'Send the quote',
  assignee: null,
  dueDate: '2027-01-18',
  dueText: 'Monday',
  sourceUtteranceSeq: 9,
};

test('takes the deadline of a later duplicate', () => {
  expect(mergeDuplicate(STORED, CORRECTION)).toEqual({
    ...STORED,
    ...CORRECTION,
    assignee: 'Sato',
  });
});

test('keeps the deadline when a later duplicate changes only the assignee', () => {
  const merged = mergeDuplicate(STORED, {
    ...CORRECTION,
    assignee: 'Emma',
    dueDate: null,
    dueText: null,
  });

  expect(merged).toMatchObject({ assignee: 'Emma', dueDate: '2027-01-15', dueText: 'by Friday' });
});

test.each([3, 2, null])('ignores a duplicate from utterance %s', sourceUtteranceSeq => {
  expect(mergeDuplicate(STORED, { ...CORRECTION, sourceUtteranceSeq })).toBe(STORED);
});

test.each([{ edited: true }, { dismissed: true }, { source: 'manual' }])(
  'does not change a TODO with %j',
  fields => {
    const stored = { ...STORED, ...fields };

    expect(mergeDuplicate(stored, CORRECTION)).toBe(stored);
  },
);
