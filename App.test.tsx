import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from 'dev/fakes/memoryStorage';
import { pressControl, renderApp } from 'test/renderApp';

test("uses the phone's language", async () => {
  await renderApp({ deviceLanguage: 'ja' });

  expect(screen.getByText('会議はまだありません')).toBeOnTheScreen();
});

test('shows an error screen for a file that is not a database', async () => {
  const { openConnection } = await createMemoryStorage(new Uint8Array(4096).fill(1));

  await renderApp({ overrides: { openConnection } });

  expect(screen.getByText('Your meetings could not be opened')).toBeOnTheScreen();
});

test('asks for an update when the database has a newer schema', async () => {
  const { file, openConnection } = await createMemoryStorage();
  file.exec('PRAGMA user_version = 99');

  await renderApp({ overrides: { openConnection } });

  expect(screen.getByText('Update Kimari to continue')).toBeOnTheScreen();
});

test('Try again opens the database once it is available', async () => {
  const storage = await createMemoryStorage();
  const openConnection = jest.fn(storage.openConnection).mockImplementationOnce(() => {
    throw new Error('SQLITE_CANTOPEN');
  });
  await renderApp({ overrides: { openConnection } });

  await pressControl('Try again');

  expect(screen.getByText('No meetings yet')).toBeOnTheScreen();
});
