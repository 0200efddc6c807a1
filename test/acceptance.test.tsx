import { act, screen } from '@testing-library/react-native';

import { TABLE_NAMES } from 'database/database';
import { listMeetings } from 'database/meetingRepository';
import { SAMPLE_MEETINGS } from 'dev/samples/sampleMeetings';
import {
  advanceTime,
  endMeeting,
  pressControl,
  renderApp,
  renderLiveMeeting,
  renderStoredMeeting,
} from 'test/renderApp';

const QUOTE_SENTENCE = 'Sato will send the quote by Friday';

test('1. a fresh install shows the empty state with Start meeting', async () => {
  await renderApp();

  expect(screen.getByText('No meetings yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start meeting' })).toBeOnTheScreen();
});

test('2. a denied microphone permission is explained instead of creating a meeting', async () => {
  const app = await renderApp();
  app.permissions.isGranted = false;

  await pressControl('Start meeting');
  await pressControl('Start');

  expect(screen.getByText('Kimari needs the microphone')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  expect(listMeetings(app.database, 1)).toEqual([]);
});

test.each([
  [QUOTE_SENTENCE, 'Edit: Send the quote, Sato, Fri, Jan 15'],
  ['Priya will review the contract by Monday', 'Edit: Review the contract, Priya, Mon, Jan 18'],
])('3. "%s" gives a TODO within 60 seconds', async (sentence, expectedLabel) => {
  const app = await renderLiveMeeting();

  await app.speakTexts(sentence);
  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('4. fine granularity yields more TODOs than rough for the same speech', async () => {
  async function countTodos(granularity: string) {
    const app = await renderApp();
    await pressControl('Start meeting');
    await pressControl(granularity, 'radio');
    await pressControl('Start');
    await app.speakTexts(...SAMPLE_MEETINGS.en.utterances.map(utterance => utterance.text));
    await pressControl('Check now');
    const todoCount = screen.getAllByRole('button', { name: /^Edit: / }).length;
    screen.unmount();
    return todoCount;
  }

  expect(await countTodos('Fine')).toBeGreaterThan(await countTodos('Rough'));
});

// test/native checks that the recognizer is configured and patched to write no audio file.
test('5. an ended meeting is stored in text and integer columns only', async () => {
  const app = await renderLiveMeeting();
  await app.speakTexts(QUOTE_SENTENCE);

  await endMeeting();

  const rows = TABLE_NAMES.flatMap(table => app.database.selectRows(`PRAGMA table_info(${table})`));
  expect(new Set(rows.map(column => column.type))).toEqual(new Set(['TEXT', 'INTEGER']));
});

describe('6. in airplane mode', () => {
  async function speakOffline() {
    const app = await renderLiveMeeting();
    act(() => app.platform.setConnected(false));
    await app.speakTexts(QUOTE_SENTENCE);
    await advanceTime(60_000);
    return app;
  }

  test('the transcript grows under the offline banner', async () => {
    await speakOffline();

    expect(screen.getByText(QUOTE_SENTENCE)).toBeOnTheScreen();
    expect(screen.getByText('AI paused – transcript continues')).toBeOnTheScreen();
  });

  test('queued TODOs appear on reconnection', async () => {
    const app = await speakOffline();
    expect(screen.queryByText('Send the quote')).toBeNull();

    await act(async () => app.platform.setConnected(true));

    expect(screen.getByText('Send the quote')).toBeOnTheScreen();
  });
});

test('7. ending a meeting with text shows the four wrap-up sections', async () => {
  const app = await renderLiveMeeting();
  await app.speakTexts(...SAMPLE_MEETINGS.en.utterances.map(utterance => utterance.text));

  await endMeeting();

  for (const name of ['Decisions', 'Pending items', 'TODO list', 'Next agenda']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
  expect(screen.getByText('Start with the 50-seat plan in April.')).toBeOnTheScreen();
});

test('8. a meeting without utterances is wrapped without a network call', async () => {
  const app = await renderLiveMeeting();

  await endMeeting();

  expect(screen.getByText('Nothing was transcribed')).toBeOnTheScreen();
  expect(listMeetings(app.database, 1)).toMatchObject([{ status: 'wrapped' }]);
  expect(app.analysisClient.calls).toEqual([]);
});

test('9. ticking 3 of 4 TODOs shows "3/4 · 75%" in the summary', async () => {
  const texts = ['Send the quote', 'Book the room', 'Call legal', 'Order lunch'];
  await renderStoredMeeting({ todos: texts.map(text => ({ text })) });

  for (const text of texts.slice(0, 3)) {
    await pressControl(text, 'checkbox');
  }
  await pressControl(/^Summary/);

  expect(screen.getByRole('heading', { name: 'Summary' })).toBeOnTheScreen();
  expect(screen.getByText('3/4 · 75%')).toBeOnTheScreen();
});

test('10. a deleted AI TODO does not reappear', async () => {
  const app = await renderLiveMeeting();
  await app.speakTexts(QUOTE_SENTENCE);
  await pressControl('Check now');
  await pressControl('Delete: Send the quote');

  await app.speakTexts(QUOTE_SENTENCE);
  await pressControl('Check now');

  expect(app.analysisClient.calls[1].result).toMatchObject({
    response: { todos: [{ text: 'Send the quote' }] },
  });
  expect(screen.queryByText('Send the quote')).toBeNull();
});

describe('11. after the AI service returns an error on End', () => {
  async function endWithError() {
    const app = await renderLiveMeeting();
    await app.speakTexts(QUOTE_SENTENCE);
    app.analysisClient.fault = 'http400';
    await endMeeting();
    return app;
  }

  test('the meeting is wrapFailed with Retry', async () => {
    const app = await endWithError();

    expect(listMeetings(app.database, 1)).toMatchObject([{ status: 'wrapFailed' }]);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('the transcript stays viewable', async () => {
    await endWithError();

    await pressControl('View transcript');

    expect(screen.getByText(QUOTE_SENTENCE)).toBeOnTheScreen();
  });
});

test('12. Delete all data empties the meeting list', async () => {
  await renderApp({ meetings: [{ title: 'Acme renewal' }] });

  await pressControl('Settings');
  await pressControl('Delete all data');
  await pressControl('Delete everything');

  expect(screen.getByText('No meetings yet')).toBeOnTheScreen();
});
