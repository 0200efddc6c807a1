import { listMeetings } from 'database/meetingRepository';
import { getSettings } from 'services/settingsService';
import { createTestApp, startTestMeeting } from 'test/createTestApp';

test.each(['downloadRequired', 'dictationRequired', 'unsupported'])(
  'Start creates no meeting when on-device support is %s',
  async support => {
    const app = await createTestApp();
    app.speechRecognizer.onDeviceSupport = support;

    expect(await app.startMeeting()).toMatchObject({ outcome: 'onDeviceUnavailable', support });
    expect(listMeetings(app.database, 1)).toEqual([]);
  },
);

test("the recognition language starts as the phone's", async () => {
  const app = await createTestApp({ deviceLanguage: 'ja' });

  expect(getSettings(app.services).language).toBe('ja');
});

test('a double Start creates one meeting', async () => {
  const app = await createTestApp();

  await Promise.all([app.startMeeting(), app.startMeeting()]);

  expect(listMeetings(app.database, 10)).toHaveLength(1);
});

test("the background event of Android's permission dialog does not pause the new meeting", async () => {
  const app = await createTestApp();
  app.permissions.requestSpeechPermission = async () => {
    app.platform.setVisibility('background');
    app.clock.scheduleTimeout(() => app.platform.setVisibility('active'), 100);
    return true;
  };

  await Promise.all([app.startMeeting(), app.clock.advanceTime(100)]);

  expect(app.getMeeting().status).toBe('live');
});

test('Resume checks the permission again', async () => {
  const app = await startTestMeeting();
  await app.pauseMeeting();
  app.permissions.isGranted = false;

  expect(await app.resumeMeeting()).toEqual({ outcome: 'permissionDenied' });
});

test('a live meeting blocks Start', async () => {
  const app = await startTestMeeting();

  expect(await app.startMeeting()).toEqual({
    outcome: 'anotherMeetingLive',
    liveMeetingTitle: 'Acme renewal',
  });
});

test('a wrap-up in progress does not block Start', async () => {
  const app = await startTestMeeting();
  await app.speakTexts('Hello');
  app.analysisClient.latencyMs = 20_000;
  await app.endMeeting();

  expect(await app.startMeeting()).toMatchObject({ outcome: 'live' });
});
