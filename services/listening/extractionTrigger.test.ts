import { createFillerTexts, startTestMeeting } from 'test/createTestApp';

test.each([
  [7, 0],
  [8, 1],
])('%i new utterances send %i requests', async (utteranceCount, expected) => {
  const app = await startTestMeeting();

  await app.speakTexts(...createFillerTexts(utteranceCount));

  expect(app.getRequests()).toHaveLength(expected);
});

test.each([
  [59_999, 0],
  [60_000, 1],
])('one utterance sends, after %i ms, %i requests', async (durationMs, expected) => {
  const app = await startTestMeeting();
  await app.speakTexts('Hello');

  await app.clock.advanceTime(durationMs);

  expect(app.getRequests()).toHaveLength(expected);
});

test('after a quiet minute the next utterance is sent at once', async () => {
  const app = await startTestMeeting();
  await app.clock.advanceTime(65_000);

  await app.speakTexts('Hello');

  expect(app.getRequests()).toHaveLength(1);
});

test('Pause sends what is unanalyzed', async () => {
  const app = await startTestMeeting();
  await app.speakTexts('Hello');

  await app.pauseMeeting();

  expect(app.getMeeting().lastAnalyzedUtteranceSeq).toBe(1);
});

test('nothing is sent when there is nothing new', async () => {
  const app = await startTestMeeting();
  await app.speakAndAnalyze('Hello');

  await app.speakAndAnalyze();
  await app.clock.advanceTime(180_000);

  expect(app.getRequests()).toHaveLength(1);
});
