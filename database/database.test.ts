import { DatabaseWriteError } from 'database/database';
import { listMeetings } from 'database/meetingRepository';
import { MIGRATIONS } from 'database/migrations';
import { NewerSchemaError, openDatabase } from 'database/openDatabase';
import { createMemoryStorage } from 'dev/fakes/memoryStorage';
import { insertMeeting } from 'dev/samples/insertMeeting';

const SEED = { startedAt: '2027-01-13T01:00:00.000Z' };
const ADD_COLUMN = 'ALTER TABLE meetings ADD COLUMN location TEXT';

async function createDatabaseWithMeeting() {
  const storage = await createMemoryStorage();
  const database = openDatabase(storage.openConnection());
  return { storage, database, meeting: insertMeeting(database, SEED) };
}

test('a later migration keeps the stored rows', async () => {
  const { storage, meeting } = await createDatabaseWithMeeting();

  const database = openDatabase(storage.openConnection(), [...MIGRATIONS, [ADD_COLUMN]]);

  expect(listMeetings(database, 10)).toEqual([{ ...meeting, location: null }]);
});

test.each([
  ['a failing migration', [...MIGRATIONS, [ADD_COLUMN, 'NOT SQL']], DatabaseWriteError],
  ['a newer schema', [], NewerSchemaError],
])('%s leaves the file unchanged', async (_, migrations, expectedError) => {
  const { storage } = await createDatabaseWithMeeting();
  const originalBytes = Buffer.from(storage.readFileBytes());

  expect(() => openDatabase(storage.openConnection(), migrations)).toThrow(expectedError);
  expect(originalBytes.equals(storage.readFileBytes())).toBe(true);
});

test('refuses a second live meeting', async () => {
  const { database } = await createDatabaseWithMeeting();
  insertMeeting(database, { ...SEED, status: 'live' });

  expect(() => insertMeeting(database, { ...SEED, status: 'live' })).toThrow(DatabaseWriteError);
});

test('stores nothing of a transaction that fills the disk', async () => {
  const { database, meeting } = await createDatabaseWithMeeting();
  database.selectRows('PRAGMA max_page_count = 1');

  expect(() =>
    insertMeeting(database, { ...SEED, utterances: Array(50).fill('a'.repeat(2000)) }),
  ).toThrow(/INSERT INTO utterances/);
  expect(listMeetings(database, 10)).toEqual([meeting]);
});

test('reports nested writes as one commit', async () => {
  const { database } = await createDatabaseWithMeeting();
  const listener = jest.fn();
  database.subscribe(listener);

  insertMeeting(database, { ...SEED, utterances: ['One', 'Two'] });

  expect(listener).toHaveBeenCalledTimes(1);
});
