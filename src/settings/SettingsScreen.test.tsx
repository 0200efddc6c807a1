import { act, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from 'test/renderApp';

async function renderSettings() {
  const app = await renderApp();
  await pressControl('Settings');
  return app;
}

test.each([
  [/^Meeting type/, 'Brainstorm'],
  [/^TODO granularity/, 'Fine'],
  [/^Recognition language/, 'Japanese'],
])('%s preselects %s in New meeting', async (rowName, optionName) => {
  await renderSettings();
  await pressControl(rowName);
  await pressControl(optionName, 'radio');

  await pressControl('Back');
  await pressControl('Start meeting');

  expect(screen.getByRole('radio', { name: optionName })).toBeChecked();
});

test.each([
  ['Cancel', true],
  ['Allow online recognition', false],
])('answering "%s" leaves on-device only %s', async (answer, checked) => {
  await renderSettings();
  await pressControl('On-device recognition only', 'switch');

  await pressControl(answer);

  expect(
    screen.getByRole('switch', { name: 'On-device recognition only', checked }),
  ).toBeOnTheScreen();
});

test.each([/to analysis\.example\.com:/, /left out of its backups/])(
  'the privacy text matches %s',
  async pattern => {
    await renderSettings();

    expect(screen.getByText(pattern)).toBeOnTheScreen();
  },
);

test('a refused notification permission is explained', async () => {
  const app = await renderSettings();
  app.notificationScheduler.isPermissionGranted = false;

  await pressControl('Due date reminders', 'switch');

  expect(screen.getByRole('heading', { name: 'Notifications are turned off' })).toBeOnTheScreen();
});

test('reminders show as off after the permission is revoked', async () => {
  const app = await renderSettings();
  await pressControl('Due date reminders', 'switch');
  expect(screen.getByRole('switch', { name: 'Due date reminders' })).toBeChecked();

  app.notificationScheduler.isPermissionGranted = false;
  await act(async () => app.platform.setVisibility('active'));

  expect(screen.getByRole('switch', { name: 'Due date reminders' })).not.toBeChecked();
});
