import { createFillerTexts, startTestMeeting } from 'test/createTestApp';

const QUOTE_SENTENCE = 'Sato will send the quote by Friday';
const HOUR_MS = 3_600_000;

async function endWithFault(fault) {
  const app = await startTestMeeting();
  await app.speakTexts(QUOTE_SENTENCE);
  app.analysisClient.fault = fault;
  await app.endMeeting();
  return app;
}

test('retries after 5 s, 15 s, 60 s and then every 5 minutes', async () => {
  const app = await startTestMeeting();
  app.analysisClient.fault = 'http500';
  await app.speakAndAnalyze(QUOTE_SENTENCE);

  for (const delayMs of [5000, 15_000, 60_000, 300_000, 300_000]) {
    const requestCount = app.getRequests().length;
    await app.clock.advanceTime(delayMs - 1);
    expect(app.getRequests()).toHaveLength(requestCount);
    await app.clock.advanceTime(1);
    expect(app.getRequests()).toHaveLength(requestCount + 1);
  }
});

test('an ended meeting stays ending while it waits for a retry', async () => {
  const app = await endWithFault('http500');

  expect(app.getMeeting().status).toBe('ending');
});

test.each(['http500', 'http429', 'timeout', 'malformedOutput'])(
  '%s fails the wrap-up after ten attempts',
  async fault => {
    const app = await endWithFault(fault);

    await app.clock.advanceTime(HOUR_MS);

    expect(app.getJobs()[0].attempts).toBe(10);
    expect(app.getMeeting().status).toBe('wrapFailed');
  },
);

test('HTTP 400 fails the wrap-up at once', async () => {
  const app = await endWithFault('http400');

  expect([app.getMeeting().status, app.getWrapUp().errorMessage]).toEqual([
    'wrapFailed',
    'rejected',
  ]);
});

test.each([
  ['Retry', 'http400', app => app.services.analysisQueue.retryMeeting(app.meetingId)],
  ['reconnection', 'http500', app => app.platform.setConnected(true)],
  ['foreground', 'http500', app => app.platform.setVisibility('active')],
])('%s completes a wrap-up that failed with %s', async (_, fault, triggerRetry) => {
  const app = await endWithFault(fault);
  await app.clock.advanceTime(HOUR_MS);
  app.analysisClient.fault = null;

  triggerRetry(app);
  await app.clock.advanceTime(0);

  expect(app.getMeeting().status).toBe('wrapped');
});

test('an unsuccessful automatic retry leaves the meeting wrapFailed', async () => {
  const app = await endWithFault('http500');
  await app.clock.advanceTime(HOUR_MS);

  app.platform.setVisibility('active');
  await app.clock.advanceTime(0);

  expect(app.getMeeting().status).toBe('wrapFailed');
});

test('new speech retries an exhausted TODO chunk', async () => {
  const app = await startTestMeeting();
  app.analysisClient.fault = 'http500';
  await app.speakAndAnalyze(QUOTE_SENTENCE);
  await app.clock.advanceTime(HOUR_MS);
  app.analysisClient.fault = null;

  await app.speakTexts('Hello');

  expect(app.getTodos()).toHaveLength(1);
});

describe('after two hours offline', () => {
  async function reconnectAfterTwoHours() {
    const app = await startTestMeeting();
    app.platform.setConnected(false);
    for (let index = 0; index < 24; index += 1) {
      await app.speakTexts(`Sato will send report ${index} by Friday`);
      await app.clock.advanceTime(HOUR_MS / 12);
    }
    app.analysisClient.calls.length = 0;
    app.platform.setConnected(true);
    await app.clock.advanceTime(0);
    return app;
  }

  test('every TODO arrives without waiting for the backoff', async () => {
    expect((await reconnectAfterTwoHours()).getTodos()).toHaveLength(24);
  });

  test('the backlog is one request', async () => {
    expect((await reconnectAfterTwoHours()).getRequests()).toHaveLength(1);
  });
});

test('a long backlog is sent as ordered chunks of at most 8,000 characters', async () => {
  const app = await startTestMeeting();
  app.platform.setConnected(false);
  await app.speakAndAnalyze(...createFillerTexts(10, 2000));
  app.analysisClient.calls.length = 0;

  app.platform.setConnected(true);
  await app.clock.advanceTime(0);

  const seqsByRequest = app
    .getRequests()
    .map(request => request.utterances.map(({ seq }) => seq).join());
  expect(seqsByRequest).toEqual(['1,2,3,4', '5,6,7,8', '9,10']);
});

describe('a refused TODO chunk', () => {
  async function refuseFirstChunk() {
    const app = await startTestMeeting();
    app.analysisClient.fault = 'http400';
    await app.speakAndAnalyze(QUOTE_SENTENCE);
    app.analysisClient.fault = null;
    return app;
  }

  test('does not block later chunks', async () => {
    const app = await refuseFirstChunk();

    await app.speakTexts('Emma will book the room by Monday');
    await app.clock.advanceTime(60_000);

    expect(app.getTodos()).toMatchObject([{ assignee: 'Emma' }]);
  });

  test('is covered by the wrap-up', async () => {
    const app = await refuseFirstChunk();

    await app.endMeeting();

    expect(app.getTodos()).toMatchObject([{ assignee: 'Sato' }]);
  });
});

test('a result that storage refused is requested again', async () => {
  const app = await startTestMeeting();
  app.analysisClient.latencyMs = 2000;
  await app.speakTexts(QUOTE_SENTENCE);
  await app.endMeeting();
  app.storage.isFull = true;
  await app.clock.advanceTime(5000);

  app.storage.isFull = false;
  await app.clock.advanceTime(70_000);

  expect(app.getMeeting().status).toBe('wrapped');
});

test.each([
  [[QUOTE_SENTENCE], 'wrapFailed'],
  [[], 'wrapped'],
])('without an endpoint, ending the transcript %j gives %s', async (texts, expected) => {
  const app = await startTestMeeting({ analysisClient: null });
  await app.speakTexts(...texts);

  await app.endMeeting();

  expect(app.getMeeting().status).toBe(expected);
});
