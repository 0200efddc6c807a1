import { DatabaseWriteError } from 'database/database';
import { startTestMeeting } from 'test/createTestApp';

test.each([
  ['background', 'paused'],
  ['inactive', 'live'],
])('the app state %s leaves the meeting %s', async (visibility, expected) => {
  const app = await startTestMeeting();

  app.platform.setVisibility(visibility);

  expect(app.getMeeting().status).toBe(expected);
});

test('the screen stays awake only while the meeting is live', async () => {
  const app = await startTestMeeting();
  expect(app.platform.isKeptAwake).toBe(true);

  await app.pauseMeeting();

  expect(app.platform.isKeptAwake).toBe(false);
});

test('the duration excludes paused time', async () => {
  const app = await startTestMeeting();
  await app.clock.advanceTime(32_000);
  await app.pauseMeeting();
  await app.clock.advanceTime(600_000);

  await app.resumeMeeting();
  await app.clock.advanceTime(11_000);
  await app.endMeeting();

  expect(app.getMeeting().durationSec).toBe(43);
});

test('the duration ignores a change of the wall clock', async () => {
  const app = await startTestMeeting();

  app.clock.setCurrentTime(new Date('2020-01-01'));
  await app.clock.advanceTime(10_000);

  expect(app.getMeeting().durationSec).toBe(10);
});

test('the planned end gives one haptic, five minutes before it', async () => {
  const app = await startTestMeeting({}, { plannedDurationSec: 900 });
  await app.clock.advanceTime(599_000);
  expect(app.platform.haptics).toEqual([]);

  await app.clock.advanceTime(1000);
  await app.pauseMeeting();
  await app.resumeMeeting();
  await app.clock.advanceTime(400_000);

  expect(app.platform.haptics).toEqual(['warning']);
});

describe('when storage is full', () => {
  async function speakWithFullStorage() {
    const app = await startTestMeeting();
    await app.speakTexts('Stored');
    app.storage.isFull = true;
    await app.speakTexts('Unsaved');
    return app;
  }

  test('the microphone is turned off', async () => {
    const app = await speakWithFullStorage();

    expect(app.speechRecognizer.isMicrophoneOn()).toBe(false);
  });

  test('Resume is refused', async () => {
    const app = await speakWithFullStorage();

    expect(await app.resumeMeeting()).toEqual({ outcome: 'storageFull' });
  });

  test('End is refused', async () => {
    const app = await speakWithFullStorage();

    await expect(app.endMeeting()).rejects.toThrow(DatabaseWriteError);
  });

  test('Resume stores the unsaved text once there is space', async () => {
    const app = await speakWithFullStorage();
    app.storage.isFull = false;

    await app.resumeMeeting();
    await app.speakTexts('Later');

    expect(app.getTranscript()).toEqual(['Stored', 'Unsaved', 'Later']);
  });
});
