import { correctUtterance, deleteUtterance } from 'services/transcriptService';
import { createFillerTexts, startTestMeeting } from 'test/createTestApp';

const DECISION = 'We decided to launch in Osaka first.';

/** Speaks 88,000 characters, with DECISION at character 40,000. */
async function speakLongMeeting() {
  const app = await startTestMeeting();
  for (const text of createFillerTexts(88, 1000).toSpliced(40, 0, DECISION)) {
    await app.speakTexts(text);
  }
  return app;
}

const getLastRequestJson = app => JSON.stringify(app.getRequests().at(-1));

test('a transcript of 60,000 characters is sent whole', async () => {
  const app = await startTestMeeting();
  await app.speakTexts(...createFillerTexts(60, 1000));

  await app.endMeeting();

  expect(app.getWrapUpRequests().map(request => request.utterances.length)).toEqual([60]);
});

test('a decision in the middle of a long meeting reaches the final request', async () => {
  const app = await speakLongMeeting();

  await app.endMeeting();

  expect(JSON.stringify(app.getRequests().at(-1).chunkSummaries)).toContain('Osaka');
});

test('each utterance of a long meeting is in exactly one wrap-up request', async () => {
  const app = await speakLongMeeting();

  await app.endMeeting();

  const sentTexts = app
    .getWrapUpRequests()
    .flatMap(request => request.utterances.map(({ text }) => text));
  expect(sentTexts).toEqual(app.getTranscript());
});

test('End of a long meeting needs two requests', async () => {
  const app = await speakLongMeeting();
  app.analysisClient.calls.length = 0;
  app.analysisClient.latencyMs = 200;

  await app.endMeeting();

  expect(app.getRequests()).toHaveLength(2);
});

test('a transcript that passes 60,000 characters just before End is sent whole', async () => {
  const app = await startTestMeeting();
  await app.speakAndAnalyze(...createFillerTexts(60, 1000));
  await app.speakTexts(DECISION);
  app.analysisClient.latencyMs = 200;

  await app.endMeeting();

  expect(app.getWrapUpRequests()).toHaveLength(1);
});

test('deleting the only utterance during Regenerate keeps the wrap-up', async () => {
  const app = await startTestMeeting();
  await app.speakTexts(DECISION);
  await app.endMeeting();
  app.services.analysisQueue.enqueueWrapUp(app.meetingId);

  deleteUtterance(app.services, app.getUtterances()[0]);
  await app.clock.advanceTime(0);

  expect(app.getWrapUp().decisions).toHaveLength(1);
});

test('Regenerate reuses the stored summaries', async () => {
  const app = await speakLongMeeting();
  await app.endMeeting();
  app.analysisClient.calls.length = 0;

  app.services.analysisQueue.enqueueWrapUp(app.meetingId);
  await app.clock.advanceTime(0);

  expect(app.getRequests()).toHaveLength(1);
});

test('correcting an utterance replaces the summary that covers it', async () => {
  const app = await speakLongMeeting();

  correctUtterance(app.services, app.getUtterances()[40], DECISION.replace('Osaka', 'Kyoto'));
  await app.endMeeting();

  expect(getLastRequestJson(app).match(/Osaka|Kyoto/g)).toEqual(['Kyoto']);
});

test('deleting an utterance discards the response in flight that has it', async () => {
  const app = await startTestMeeting();
  await app.speakAndAnalyze(DECISION, 'Thank you.');
  app.analysisClient.latencyMs = 5000;
  await app.endMeeting();

  deleteUtterance(app.services, app.getUtterances()[0]);
  await app.clock.advanceTime(10_000);

  expect(app.getWrapUp()).toMatchObject({ decisions: [], generatedAt: expect.any(String) });
});

test('a corrected utterance is analyzed again', async () => {
  const app = await startTestMeeting();
  await app.speakAndAnalyze('Sat oh Wilson the coat');

  correctUtterance(app.services, app.getUtterances()[0], 'Sato will send the quote');
  await app.clock.advanceTime(0);

  expect(app.getTodos()).toMatchObject([{ assignee: 'Sato' }]);
});

test('the seq of a deleted utterance is not reused', async () => {
  const app = await startTestMeeting();
  await app.speakTexts('First');
  deleteUtterance(app.services, app.getUtterances()[0]);

  await app.speakTexts('Second');

  expect(app.getUtterances()).toMatchObject([{ seq: 2 }]);
});

test('a transcript that gets 413 is split into chunks', async () => {
  const app = await startTestMeeting();
  await app.speakAndAnalyze(DECISION, ...createFillerTexts(30, 1000));
  app.analysisClient.maxRequestLength = 10_000;

  await app.endMeeting();

  expect(app.getWrapUp().decisions).toEqual([expect.stringContaining('Osaka')]);
});

test('a transcript that times out is split into chunks', async () => {
  const app = await startTestMeeting();
  await app.speakAndAnalyze(...createFillerTexts(16, 1000));
  app.analysisClient.fault = 'timeout';
  await app.endMeeting();

  app.analysisClient.fault = null;
  await app.clock.advanceTime(30_000);

  expect(app.getWrapUpRequests().map(request => request.utterances.length)).toEqual([16, 8, 8, 0]);
});

test('summaries that get 413 are merged in halves', async () => {
  const app = await speakLongMeeting();
  const { wrapUp } = app.analysisClient;
  app.analysisClient.wrapUp = async request =>
    request.chunkSummaries.length > 3 ? { ok: false, failure: 'tooLarge' } : wrapUp(request);

  await app.endMeeting();

  expect(app.getWrapUp().decisions).toEqual([expect.stringContaining('Osaka')]);
});

test('a single chunk that gets 413 fails the wrap-up', async () => {
  const app = await startTestMeeting();
  await app.speakAndAnalyze(DECISION);
  app.analysisClient.maxRequestLength = 10;

  await app.endMeeting();

  expect(app.getWrapUp().errorMessage).toBe('tooLarge');
});
