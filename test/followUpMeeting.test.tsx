import { screen } from '@testing-library/react-native';

import { listMeetings } from 'database/meetingRepository';
import { getWrapUp } from 'database/wrapUpRepository';
import { endMeeting, pressControl, renderApp, renderStoredMeeting } from 'test/renderApp';

const SETUP = {
  title: 'Acme renewal',
  type: 'sales',
  language: 'ja',
  participants: ['Sato', 'Emma'],
};

async function startFollowUp() {
  const app = await renderStoredMeeting({
    ...SETUP,
    sections: { nextAgenda: ['Pricing', 'Legal review'] },
    todos: [{ text: 'Send the quote' }],
  });
  await pressControl('Start follow-up meeting');
  await pressControl('Start');
  return app;
}

test("has the earlier meeting's setup", async () => {
  const app = await startFollowUp();

  expect(listMeetings(app.database, 1)).toMatchObject([{ ...SETUP, status: 'live' }]);
});

test('moves unticked agenda items to its own Next agenda', async () => {
  const app = await startFollowUp();
  await pressControl('Agenda 0/2', 'radio');
  await pressControl('Pricing', 'checkbox');

  await endMeeting();

  const [followUp] = listMeetings(app.database, 1);
  expect(getWrapUp(app.database, followUp.id).nextAgenda).toEqual(['Legal review']);
});

test('ticks an earlier TODO in the meeting that it belongs to', async () => {
  await startFollowUp();
  await pressControl('Still open 1', 'radio');

  await pressControl('Send the quote', 'checkbox');
  await pressControl('Back');

  expect(screen.getByLabelText(/Wrapped, 1\/1 · 100%$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/Live, —$/)).toBeOnTheScreen();
});

test('shares the earlier TODOs in a section of their own', async () => {
  const app = await startFollowUp();
  await endMeeting();

  await pressControl('Share');

  expect(app.platform.sharedTexts[0]).toContain('【前回までのTODO】\n[ ] Send the quote');
});

test("replaces a default title's date with today's", async () => {
  await renderApp({ meetings: [{ title: 'Meeting Jan 12, 2027' }] });
  await pressControl(/^Meeting Jan 12/);

  await pressControl('Start follow-up meeting');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Meeting Jan 13, 2027');
});

test('stays whole when the earlier meeting is deleted', async () => {
  await startFollowUp();
  await pressControl('Back');
  await pressControl(/Wrapped/);
  await pressControl('More actions');
  await pressControl('Delete meeting');
  await pressControl('Delete');

  await pressControl(/^Acme renewal/);

  expect(screen.getByRole('radio', { name: 'Agenda 0/2' })).toBeOnTheScreen();
});
