import { insertMeeting } from 'dev/samples/insertMeeting';
import { addDays } from 'domain/calendarDate';
import { deleteMeeting } from 'services/meetingService';
import { updateSettings } from 'services/settingsService';
import { deleteTodo, editTodo, setTodoDone } from 'services/todoService';
import { createTestApp } from 'test/createTestApp';
import { setTimeZone } from 'test/setTimeZone';

async function createAppWithDueDates(dueDates, { remindersEnabled = true, startTime } = {}) {
  const app = await createTestApp({ startTime });
  const todos = dueDates.map(dueDate => ({ text: 'Sign the merger', dueDate }));
  app.meetingId = insertMeeting(app.database, { startedAt: '2027-01-12T01:00:00.000Z', todos }).id;
  if (remindersEnabled) {
    updateSettings(app.services, { remindersEnabled });
  }
  return app;
}

async function getNotifications(app) {
  await app.clock.advanceTime(0);
  return app.notificationScheduler.notifications;
}

test('schedules nothing by default', async () => {
  const app = await createAppWithDueDates(['2027-01-15'], { remindersEnabled: false });

  expect(await getNotifications(app)).toEqual([]);
});

test('schedules one notification with a count at 9:00 on a due day', async () => {
  const app = await createAppWithDueDates(['2027-01-15', '2027-01-15']);

  expect(await getNotifications(app)).toEqual([
    {
      id: 'due-2027-01-15',
      triggerTime: new Date('2027-01-15T09:00+09:00'),
      title: '2 TODOs are due today',
      body: 'Tap to see your open TODOs.',
    },
  ]);
});

test('keeps 9:00 on the day that daylight saving time starts', async () => {
  setTimeZone('America/Los_Angeles');
  const app = await createAppWithDueDates(['2027-03-14']);

  expect(await getNotifications(app)).toMatchObject([
    { triggerTime: new Date('2027-03-14T09:00-07:00') },
  ]);
});

test.each([
  ['08:59', 1],
  ['09:00', 0],
])('at %s, schedules %i notifications for today', async (time, expected) => {
  const app = await createAppWithDueDates(['2027-01-13'], { startTime: `2027-01-13T${time}` });

  expect(await getNotifications(app)).toHaveLength(expected);
});

test('schedules the nearest 64 days', async () => {
  const dueDates = Array.from({ length: 70 }, (_, index) => addDays('2027-01-14', index));
  const app = await createAppWithDueDates(dueDates.toReversed());

  const notifications = await getNotifications(app);

  expect(notifications.map(({ id }) => id)).toEqual(
    dueDates.slice(0, 64).map(date => `due-${date}`),
  );
});

test.each([
  ['completion', (app, todo) => setTodoDone(app.services, todo.id, true), []],
  ['deletion', (app, todo) => deleteTodo(app.services, todo), []],
  ['deletion of the meeting', app => deleteMeeting(app.services, app.meetingId), []],
  ['switching off', app => updateSettings(app.services, { remindersEnabled: false }), []],
  [
    'an edit',
    (app, todo) => editTodo(app.services, todo, { ...todo, dueDate: '2027-01-20' }),
    [{ id: 'due-2027-01-20' }],
  ],
])('follows %s', async (_, applyChange, expected) => {
  const app = await createAppWithDueDates(['2027-01-15']);

  applyChange(app, app.getTodos()[0]);

  expect(await getNotifications(app)).toMatchObject(expected);
});
