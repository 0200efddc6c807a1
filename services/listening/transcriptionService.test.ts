import { RECOGNIZER_PROFILES } from 'dev/fakes/fakeSpeechRecognizer';
import { updateSettings } from 'services/settingsService';
import { createTestApp, startTestMeeting } from 'test/createTestApp';

const PARTIAL = 'Leo sends the slides tonight';

describe.each(RECOGNIZER_PROFILES)('with the %s recognizer', recognizerProfile => {
  test.each([
    ['Pause', app => app.pauseMeeting()],
    ['End', app => app.endMeeting()],
    ['a time limit', app => app.speechRecognizer.endSession()],
    ['an error', app => app.speechRecognizer.endSession('other')],
    ['a call', app => app.speechRecognizer.endSession('interrupted')],
    ['background', app => app.platform.setVisibility('background')],
    ['a stall', app => app.speechRecognizer.stallSession()],
  ])('%s saves the outstanding partial once', async (_, stopRecognition) => {
    const app = await startTestMeeting({ recognizerProfile });
    app.speechRecognizer.emitPartialResult(PARTIAL);

    await stopRecognition(app);
    await app.clock.advanceTime(15_000);

    expect(app.getTranscript()).toEqual([PARTIAL]);
  });

  test('a sentence that spans a time limit is stored whole', async () => {
    const app = await startTestMeeting({ recognizerProfile });
    app.speechRecognizer.emitPartialResult('Sato will send');

    app.speechRecognizer.endSession();
    app.speechRecognizer.emitFinalResult('the quote');
    await app.pauseMeeting();

    expect(app.getTranscript()).toEqual(['Sato will send', 'the quote']);
  });

  test('a Resume right after background is not ended by the previous session', async () => {
    const app = await startTestMeeting({ recognizerProfile });
    app.platform.setVisibility('background');
    app.platform.setVisibility('active');

    await app.resumeMeeting();
    await app.clock.advanceTime(5000);

    expect(app.speechRecognizer.startCalls).toHaveLength(2);
  });
});

test('a partial that is outstanding at End is analyzed', async () => {
  const app = await startTestMeeting({ recognizerProfile: 'android13' });
  app.speechRecognizer.emitPartialResult(PARTIAL);

  await app.endMeeting();

  expect(app.getTodos()).toMatchObject([{ assignee: 'Leo', dueDate: '2027-01-13' }]);
});

test('Pause prefers a final that arrives within one second', async () => {
  const app = await startTestMeeting();
  app.speechRecognizer.emitPartialResult('Leo sends the');
  app.speechRecognizer.stop = () =>
    app.clock.scheduleTimeout(() => app.speechRecognizer.emitFinalResult(PARTIAL), 900);

  await app.pauseMeeting();

  expect(app.getTranscript()).toEqual([PARTIAL]);
});

test.each([
  ['next topic', ['Ken will order the badges', 'next topic']],
  ['Ken will order the badges today', ['Ken will order the badges today']],
])('the partial "%s" after two seconds without a final gives %j', async (nextPartial, expected) => {
  const app = await startTestMeeting();
  app.speechRecognizer.emitPartialResult('Ken will order the badges');
  await app.clock.advanceTime(2000);

  app.speechRecognizer.emitPartialResult(nextPartial);
  await app.pauseMeeting();

  expect(app.getTranscript()).toEqual(expected);
});

test('punctuation that is added during the pause does not hide a reset', async () => {
  const app = await startTestMeeting();
  app.speechRecognizer.emitPartialResult(PARTIAL);
  await app.clock.advanceTime(1200);
  app.speechRecognizer.emitPartialResult(`${PARTIAL}.`);
  await app.clock.advanceTime(800);

  app.speechRecognizer.emitPartialResult('next topic');

  expect(app.getTranscript()).toEqual([`${PARTIAL}.`]);
});

test.each([
  [PARTIAL, 'Okay', [PARTIAL, 'Okay']],
  ['さとう', '佐藤さんが送ります。', ['佐藤さんが送ります。']],
])('the partial "%s", a pause and the final "%s" give %j', async (partial, final, expected) => {
  const app = await startTestMeeting({ recognizerProfile: 'android13' });
  app.speechRecognizer.emitPartialResult(partial);
  await app.clock.advanceTime(2000);

  await app.speakTexts(final);

  expect(app.getTranscript()).toEqual(expected);
});

test('the delay before a restart grows with each error', async () => {
  const app = await createTestApp();
  app.speechRecognizer.startError = 'other';
  const startTimesMs = [];
  app.speechRecognizer.subscribe(() => startTimesMs.push(app.clock.getMonotonicMs()));

  await app.startMeeting();
  await app.clock.advanceTime(30_000);

  // Each attempt also waits twice for an `end` event that does not come.
  expect(startTimesMs).toEqual([0, 2250, 5250, 9250, 15_250]);
});

test('the second error in a row raises a warning', async () => {
  const app = await startTestMeeting();
  app.speechRecognizer.endSession('other');
  await app.clock.advanceTime(1000);

  app.speechRecognizer.endSession('other');

  expect(app.transientStore.getState().recognitionWarning).toBe('recognizerFailing');
});

test('a recognizer that never starts pauses the meeting', async () => {
  const app = await createTestApp();
  app.speechRecognizer.start = jest.fn();

  await app.startMeeting();
  await app.clock.advanceTime(120_000);

  expect(app.getMeeting().pauseReason).toBe('recognizerError');
});

test('a stable cumulative partial is saved while the meeting goes on', async () => {
  const app = await startTestMeeting({ recognizerProfile: 'ios17' });

  app.speechRecognizer.emitPartialResult(PARTIAL);
  await app.clock.advanceTime(1600);

  expect(app.getTranscript()).toEqual([PARTIAL]);
});

test('an empty final saves the outstanding partial', async () => {
  const app = await startTestMeeting();
  app.speechRecognizer.emitPartialResult(PARTIAL);

  await app.speakTexts('', ' ');

  expect(app.getTranscript()).toEqual([PARTIAL]);
});

test('seq continues after a stalled recognizer is restarted', async () => {
  const app = await startTestMeeting();
  await app.speakTexts('Before');
  app.speechRecognizer.stallSession();

  await app.clock.advanceTime(11_000);
  await app.speakTexts('After');

  expect(app.getUtterances()).toMatchObject([{ seq: 1 }, { seq: 2, text: 'After' }]);
});

test('silence restarts the recognizer at once', async () => {
  const app = await startTestMeeting();
  await app.clock.advanceTime(5000);

  app.speechRecognizer.endSession('noSpeech');

  expect(app.speechRecognizer.isRecognizing()).toBe(true);
});

test('five errors in a row pause the meeting', async () => {
  const app = await createTestApp();
  app.speechRecognizer.startError = 'other';

  await app.startMeeting();
  await app.clock.advanceTime(30_000);

  expect(app.speechRecognizer.startCalls).toHaveLength(5);
  expect(app.getMeeting()).toMatchObject({ status: 'paused', pauseReason: 'recognizerError' });
});

test('losing on-device support pauses the meeting instead of using the network', async () => {
  const app = await startTestMeeting();
  app.speechRecognizer.onDeviceSupport = 'unsupported';

  await app.clock.advanceTime(30_000);

  expect(app.getMeeting().pauseReason).toBe('onDeviceUnavailable');
  expect(app.speechRecognizer.startCalls.every(options => options.onDeviceOnly)).toBe(true);
});

test('turning on-device only on restarts a running recognizer with it', async () => {
  const app = await createTestApp();
  updateSettings(app.services, { onDeviceOnly: false });
  await app.startMeeting();

  updateSettings(app.services, { onDeviceOnly: true });
  await app.clock.advanceTime(100);

  expect(app.speechRecognizer.startCalls).toMatchObject([
    { onDeviceOnly: false },
    { onDeviceOnly: true },
  ]);
});

test("the recognizer gets the meeting's options", async () => {
  const app = await startTestMeeting({}, { language: 'ja', participants: ['佐藤'] });

  expect(app.speechRecognizer.startCalls).toEqual([
    { language: 'ja', hints: ['佐藤'], onDeviceOnly: true },
  ]);
});

test('Pause releases the audio session', async () => {
  const app = await startTestMeeting();
  const releaseAudio = jest.spyOn(app.speechRecognizer, 'releaseAudio');

  await app.pauseMeeting();

  expect(releaseAudio).toHaveBeenCalledTimes(1);
});
