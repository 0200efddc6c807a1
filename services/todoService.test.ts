import { findTodo } from 'database/todoRepository';
import {
  addManualTodo,
  deleteTodo,
  editTodo,
  restoreTodo,
  setTodoDone,
} from 'services/todoService';
import { startTestMeeting } from 'test/createTestApp';

const QUOTE_SENTENCE = 'Sato will send the quote by Friday';
const MANUAL_TODO = { text: 'Order lunch', assignee: null, dueDate: null };

async function extractQuoteTodo() {
  const app = await startTestMeeting();
  await app.speakAndAnalyze(QUOTE_SENTENCE);
  return { app, todo: app.getTodos()[0] };
}

test('a later mention corrects the stored TODO', async () => {
  const { app } = await extractQuoteTodo();

  await app.speakAndAnalyze('Sato will send the quote by Monday');

  expect(app.getTodos()).toMatchObject([{ dueDate: '2027-01-18', sourceUtteranceSeq: 2 }]);
});

test('an edited TODO is not extracted again under its original text', async () => {
  const { app, todo } = await extractQuoteTodo();
  editTodo(app.services, todo, { ...todo, text: 'Mail the revised offer' });

  await app.speakAndAnalyze(QUOTE_SENTENCE);

  expect(app.getTodos()).toMatchObject([{ text: 'Mail the revised offer' }]);
});

test('saving an editor keeps a correction that arrived while it was open', async () => {
  const { app, todo } = await extractQuoteTodo();
  await app.speakAndAnalyze('Sato will send the quote by Monday');

  editTodo(app.services, todo, { ...todo, text: 'Mail the offer' });

  expect(app.getTodos()).toMatchObject([{ text: 'Mail the offer', dueDate: '2027-01-18' }]);
});

test('the wrap-up does not return a reassigned TODO to its first assignee', async () => {
  const { app } = await extractQuoteTodo();
  await app.speakAndAnalyze('Emma will send the quote by Friday');

  await app.endMeeting();

  expect(app.getTodos()).toMatchObject([{ assignee: 'Emma' }]);
});

test('saving unchanged values does not mark the TODO as edited', async () => {
  const { app, todo } = await extractQuoteTodo();

  editTodo(app.services, todo, todo);

  expect(app.getTodos()[0].edited).toBe(false);
});

test('removing the due date removes the spoken phrase', async () => {
  const { app, todo } = await extractQuoteTodo();

  editTodo(app.services, todo, { ...todo, dueDate: null });

  expect(app.getTodos()[0].dueText).toBeNull();
});

test('a manual TODO is kept even if it is a duplicate', async () => {
  const { app, todo } = await extractQuoteTodo();

  addManualTodo(app.services, app.meetingId, { ...MANUAL_TODO, text: todo.text });

  expect(app.getTodos()).toHaveLength(2);
});

test("a typed assignee takes the participant's spelling", async () => {
  const app = await startTestMeeting({}, { participants: ['佐藤'] });

  addManualTodo(app.services, app.meetingId, { ...MANUAL_TODO, assignee: '佐藤さん' });

  expect(app.getTodos()[0].assignee).toBe('佐藤');
});

test('an empty meeting keeps its manual TODOs', async () => {
  const app = await startTestMeeting();
  addManualTodo(app.services, app.meetingId, MANUAL_TODO);

  await app.endMeeting();

  expect(app.getTodos()).toMatchObject([MANUAL_TODO]);
});

test('a restored manual TODO returns to its position', async () => {
  const app = await startTestMeeting();
  const todo = addManualTodo(app.services, app.meetingId, MANUAL_TODO);
  await app.speakAndAnalyze(QUOTE_SENTENCE);
  deleteTodo(app.services, todo);

  restoreTodo(app.services, todo);

  expect(app.getTodos()[0]).toEqual(todo);
});

describe('in a follow-up meeting', () => {
  async function startFollowUp(app) {
    await app.endMeeting();
    await app.startMeeting({ seriesId: app.getMeeting().seriesId });
    await app.clock.advanceTime(1000);
  }

  test('an open TODO of the series is not extracted again', async () => {
    const { app } = await extractQuoteTodo();
    await startFollowUp(app);

    await app.speakAndAnalyze(QUOTE_SENTENCE);

    expect(app.getTodos()).toEqual([]);
  });

  test('a TODO that was ticked during the meeting is not extracted again', async () => {
    const { app, todo } = await extractQuoteTodo();
    await startFollowUp(app);
    setTodoDone(app.services, todo.id, true);

    await app.speakAndAnalyze(QUOTE_SENTENCE);

    expect(app.getTodos()).toEqual([]);
  });

  test('a TODO that was deleted during the meeting is not extracted again', async () => {
    const { app, todo } = await extractQuoteTodo();
    await startFollowUp(app);
    deleteTodo(app.services, todo);

    await app.speakAndAnalyze(QUOTE_SENTENCE);

    expect(app.getTodos()).toEqual([]);
  });

  test('the same task for another person is a new TODO', async () => {
    const { app } = await extractQuoteTodo();
    await startFollowUp(app);

    await app.speakAndAnalyze('Emma will send the quote by Monday');

    expect(app.getTodos()).toMatchObject([{ assignee: 'Emma' }]);
  });

  test("a new deadline corrects the earlier meeting's TODO", async () => {
    const { app, todo } = await extractQuoteTodo();
    await startFollowUp(app);

    await app.speakAndAnalyze('Hello', 'Sato will send the quote by Monday');

    expect(findTodo(app.database, todo.id)).toEqual({
      ...todo,
      dueDate: '2027-01-18',
      dueText: 'by Monday',
    });
  });

  test('a task that was completed before the meeting can recur', async () => {
    const { app, todo } = await extractQuoteTodo();
    setTodoDone(app.services, todo.id, true);
    await startFollowUp(app);

    await app.speakAndAnalyze(QUOTE_SENTENCE);

    expect(app.getTodos()).toHaveLength(1);
  });
});
