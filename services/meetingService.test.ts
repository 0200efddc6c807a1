import { TABLE_NAMES } from 'database/database';
import { listMeetings } from 'database/meetingRepository';
import { deleteAllData, deleteMeeting, endMeeting } from 'services/meetingService';
import { updateSettings } from 'services/settingsService';
import { deleteTodo } from 'services/todoService';
import { deleteUtterance } from 'services/transcriptService';
import { createFillerTexts, startTestMeeting } from 'test/createTestApp';

const SECRET_SENTENCE = 'Sato will sign the zanzibar merger by Friday';

describe('after a process kill', () => {
  async function resumeAfterKill() {
    const killedApp = await startTestMeeting();
    await killedApp.speakTexts('Before');
    await killedApp.clock.advanceTime(30_000);

    const app = await killedApp.killAndRelaunch();
    await app.clock.advanceTime(600_000);
    await app.resumeMeeting();
    await app.speakTexts('After');
    await app.clock.advanceTime(5000);

    return app;
  }

  test('a resumed meeting counts only its listening time', async () => {
    const app = await resumeAfterKill();

    expect(listMeetings(app.database, 10)).toMatchObject([{ durationSec: 35 }]);
  });

  test('a resumed meeting has all of its text', async () => {
    const app = await resumeAfterKill();
    expect(app.getTranscript()).toEqual(['Before', 'After']);
  });

  test('an ending meeting is wrapped', async () => {
    const killedApp = await startTestMeeting();
    await killedApp.speakTexts('Hello');
    killedApp.analysisClient.latencyMs = 20_000;
    await killedApp.endMeeting();

    const app = await killedApp.killAndRelaunch();

    expect(app.getMeeting().status).toBe('wrapped');
  });
});

test('a double End sends one wrap-up request', async () => {
  const app = await startTestMeeting();
  await app.speakTexts('Hello');

  await Promise.all([endMeeting(app.services, app.meetingId), app.endMeeting()]);

  expect(app.getWrapUpRequests()).toHaveLength(1);
});

test('a meeting of one Japanese sentence gets a normal wrap-up', async () => {
  const app = await startTestMeeting({}, { language: 'ja' });
  await app.speakTexts('A案に決定しました。');

  await app.endMeeting();

  expect(app.getWrapUp().decisions).toEqual([expect.stringContaining('A案')]);
});

describe.each([
  ['Delete', app => deleteMeeting(app.services, app.meetingId)],
  ['Delete all data', app => deleteAllData(app.services)],
])('%s during a live meeting', (_, deleteData) => {
  async function deleteDuringRequest() {
    const app = await startTestMeeting({}, { agenda: ['zanzibar'] });
    await app.speakAndAnalyze(SECRET_SENTENCE);
    deleteTodo(app.services, app.getTodos()[0]);
    app.analysisClient.latencyMs = 5000;
    await app.speakAndAnalyze('Emma will announce the zanzibar merger by Monday');
    app.speechRecognizer.emitPartialResult('zanzibar');
    await deleteData(app);
    await app.clock.advanceTime(120_000);
    return app;
  }

  test('leaves no row', async () => {
    const app = await deleteDuringRequest();

    expect(TABLE_NAMES.flatMap(table => app.database.selectRows(`SELECT * FROM ${table}`))).toEqual(
      [],
    );
  });

  test("leaves no text in the file's bytes", async () => {
    expect((await deleteDuringRequest()).hasTextInFile('zanzibar')).toBe(false);
  });

  test('sends no further request', async () => {
    const app = await startTestMeeting();
    await app.speakTexts(...createFillerTexts(7));
    app.speechRecognizer.emitPartialResult(SECRET_SENTENCE);

    await deleteData(app);

    expect(app.getRequests()).toEqual([]);
  });

  test('turns the microphone off', async () => {
    expect((await deleteDuringRequest()).speechRecognizer.isMicrophoneOn()).toBe(false);
  });
});

test("a deleted utterance is gone from the file's bytes", async () => {
  const app = await startTestMeeting();
  await app.speakTexts('Hello', 'The code name is zanzibar', 'Goodbye');
  expect(app.hasTextInFile('zanzibar')).toBe(true);

  deleteUtterance(app.services, app.getUtterances()[1]);

  expect(app.hasTextInFile('zanzibar')).toBe(false);
});

test('the file is rewritten in the background after a deletion', async () => {
  const app = await startTestMeeting();
  await app.speakTexts(...createFillerTexts(20, 2000));
  deleteMeeting(app.services, app.meetingId);
  const sizeAfterDeletion = app.storage.readFileBytes().length;

  app.platform.setVisibility('background');

  expect(app.storage.readFileBytes().length).toBeLessThan(sizeAfterDeletion);
});

test('Delete all data clears the flags', async () => {
  const app = await startTestMeeting();
  await app.flagStorage.setFlag('microphoneExplanationShown');

  await deleteAllData(app.services);

  expect(await app.flagStorage.getFlag('microphoneExplanationShown')).toBe(false);
});

test('Delete all data cancels the reminders', async () => {
  const app = await startTestMeeting();
  updateSettings(app.services, { remindersEnabled: true });
  await app.speakAndAnalyze(SECRET_SENTENCE);
  expect(app.notificationScheduler.notifications).toHaveLength(1);

  await deleteAllData(app.services);

  expect(app.notificationScheduler.notifications).toEqual([]);
});
