import { createTodoRecord } from 'dev/samples/insertMeeting';
import { createEmptyWrapUp } from 'domain/wrapUp';
import { formatWrapUpText } from 'i18n/shareText';

const MEETING = {
  title: 'Acme renewal',
  language: 'en',
  participants: ['Sato', 'Emma'],
  startedAt: '2027-01-13T10:00:00+09:00',
  durationSec: 2520,
};
const WRAP_UP = { ...createEmptyWrapUp(''), generatedAt: MEETING.startedAt };

test('formats a wrap-up as plain text with absolute dates', () => {
  const todos = [
    createTodoRecord({
      text: 'Send the quote',
      assignee: 'Sato',
      dueDate: '2027-01-15',
      dueText: 'by Friday',
    }),
    createTodoRecord({ text: 'Call legal', dueText: 'ASAP', done: true }),
  ];

  expect(formatWrapUpText(MEETING, { ...WRAP_UP, decisions: ['Start in April.'] }, todos))
    .toBe(`Acme renewal
Wed, Jan 13, 2027, 10:00 · 42 min
Participants: Sato, Emma

Decisions
- Start in April.

Pending items
None

TODO list
[ ] Send the quote (Sato / due Fri, Jan 15, 2027)
[x] Call legal (Unassigned / due “ASAP”)

Next agenda
None`);
});

test('says that the TODOs may be incomplete until a wrap-up exists', () => {
  expect(formatWrapUpText(MEETING, createEmptyWrapUp(''), [])).toContain('may be incomplete');
});

test("uses the meeting's language", () => {
  const todo = createTodoRecord({
    text: '見積もりを送る',
    assignee: '佐藤',
    dueDate: '2027-01-15',
  });

  expect(formatWrapUpText({ ...MEETING, language: 'ja' }, WRAP_UP, [todo])).toContain(
    '【TODOリスト】\n[ ] 見積もりを送る（担当：佐藤 / 期限：2027年1月15日(金)）',
  );
});

test.each(['"O\'Neil" <b>&', '100%_', '{{details}}', '$t(common.back)', '$& $1', '𠮷🙂'])(
  'shares the assignee %s unchanged',
  assignee => {
    const todo = createTodoRecord({ text: 'Call', assignee });

    expect(formatWrapUpText(MEETING, WRAP_UP, [todo])).toContain(
      `[ ] Call (${assignee} / No date)`,
    );
  },
);
