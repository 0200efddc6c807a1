import { deleteTodo } from 'services/todoService';
import { createFillerTexts, startTestMeeting } from 'test/createTestApp';

const getSeqs = utterances => utterances.map(utterance => utterance.seq);

test('a TODO request has the last five analyzed utterances as context', async () => {
  const app = await startTestMeeting();
  await app.speakTexts(...createFillerTexts(8));

  await app.speakAndAnalyze('Ninth');

  const { contextUtterances, utterances } = app.getRequests()[1];
  expect([getSeqs(contextUtterances), getSeqs(utterances)]).toEqual([[4, 5, 6, 7, 8], [9]]);
});

test('a request has only what the privacy text lists', async () => {
  const app = await startTestMeeting({}, { type: 'sales', participants: ['Sato'] });

  await app.speakAndAnalyze('Hello');

  expect(app.getRequests()).toEqual([
    {
      meeting: {
        type: 'sales',
        granularity: 'normal',
        participants: ['Sato'],
        referenceDate: '2027-01-13',
        language: 'en',
      },
      utterances: [{ seq: 1, text: 'Hello' }],
      contextUtterances: [],
      existingTodos: [],
    },
  ]);
});

test('a request lists dismissed TODOs', async () => {
  const app = await startTestMeeting();
  await app.speakAndAnalyze('Sato will send the quote by Friday');
  deleteTodo(app.services, app.getTodos()[0]);

  await app.speakAndAnalyze('Hello');

  expect(app.getRequests()[1].existingTodos).toEqual([
    { text: 'Send the quote', assignee: 'Sato', dueDate: '2027-01-15' },
  ]);
});

test('"tomorrow" at 08:00 in Tokyo counts from the local date', async () => {
  const app = await startTestMeeting({ startTime: '2027-01-08T08:00+09:00' }, { language: 'ja' });

  await app.speakAndAnalyze('佐藤さん、明日までに見積もりを送ってください');

  expect(app.getTodos()).toMatchObject([{ assignee: '佐藤', dueDate: '2027-01-09' }]);
});

test('a backlog that spans a Resume on a later day keeps the date of each part', async () => {
  const app = await startTestMeeting();
  app.platform.setConnected(false);
  await app.speakTexts('Sato will send the quote by tomorrow');
  await app.pauseMeeting();
  app.clock.setCurrentTime(new Date('2027-01-18T09:00'));
  await app.resumeMeeting();
  await app.speakAndAnalyze('Emma will book the room by tomorrow');

  app.platform.setConnected(true);
  await app.clock.advanceTime(0);

  expect(app.getTodos()).toMatchObject([{ dueDate: '2027-01-14' }, { dueDate: '2027-01-19' }]);
});

test('the wrap-up gives no date to a TODO that was spoken on a later day', async () => {
  const app = await startTestMeeting();
  await app.pauseMeeting();
  app.clock.setCurrentTime(new Date('2027-01-18T09:00'));
  await app.resumeMeeting();
  app.analysisClient.fault = 'http400';
  await app.speakAndAnalyze('Emma will book the room by tomorrow');
  app.analysisClient.fault = null;

  await app.endMeeting();

  expect(app.getTodos()).toMatchObject([{ dueDate: null, dueText: 'by tomorrow' }]);
});
