import { screen } from '@testing-library/react-native';

import { listMeetings } from 'database/meetingRepository';
import { fillField, pressControl, renderApp, renderLiveMeeting } from 'test/renderApp';

async function renderForm() {
  const app = await renderApp();
  await pressControl('Start meeting');
  return app;
}

test('prefills the title with the date', async () => {
  await renderForm();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Meeting Jan 13, 2027');
});

test.each([
  ['Title', ' ', 'Enter a title.'],
  ['Title', 'a'.repeat(81), 'Shorten the title to 80 characters or fewer.'],
  ['Participants (optional)', [...'abcdefghijklmnopqrstu'].join(), 'Enter up to 20 names.'],
])('an invalid %s keeps its text beside the message (%#)', async (label, text, expectedMessage) => {
  await renderForm();
  await fillField(label, text);

  await pressControl('Start');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText(label)).toHaveProp('value', text);
});

test('stores the choices of the form', async () => {
  const app = await renderForm();
  await fillField('Participants (optional)', '佐藤、田中，Emma ,, 佐藤');
  await pressControl('Sales', 'radio');
  await pressControl('Japanese', 'radio');

  await pressControl('Start');

  expect(listMeetings(app.database, 1)).toMatchObject([
    { type: 'sales', language: 'ja', participants: ['佐藤', '田中', 'Emma'] },
  ]);
});

test('a planned length shows the time left', async () => {
  await renderForm();
  await pressControl('Agenda and planned length');
  await pressControl('30 min', 'radio');

  await pressControl('Start');

  expect(screen.getByText('30:00 left')).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await renderForm();
  await fillField('Title', 'Budget');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the first Start asks for permission only after the explanation', async () => {
  const app = await renderForm();
  await app.flagStorage.clearFlags();
  const requestPermission = jest.spyOn(app.permissions, 'requestSpeechPermission');

  await pressControl('Start');
  expect(requestPermission).not.toHaveBeenCalled();
  await pressControl('Continue');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('the permission explanation opens system settings', async () => {
  const app = await renderForm();
  app.permissions.isGranted = false;
  await pressControl('Start');

  await pressControl('Open system settings');

  expect(app.permissions.settingsOpenCount).toBe(1);
});

test('without on-device support, online recognition starts after its confirmation', async () => {
  const app = await renderForm();
  app.speechRecognizer.onDeviceSupport = 'unsupported';
  await pressControl('Start');

  await pressControl('Turn off on-device only');
  await pressControl('Allow online recognition');

  expect(app.speechRecognizer.startCalls).toMatchObject([{ onDeviceOnly: false }]);
});

test('a second meeting starts after the live one is paused', async () => {
  const app = await renderLiveMeeting();
  await pressControl('Back');
  await pressControl('New meeting');
  await pressControl('Start');

  await pressControl('Pause it and continue');

  expect(listMeetings(app.database, 10)).toMatchObject([{ status: 'live' }, { status: 'paused' }]);
});
