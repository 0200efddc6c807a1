import type { SqlValue } from 'database/connection';
import { type Database, type StoredRow, TABLE_NAMES } from 'database/database';
import type { Meeting } from 'domain/meeting';

function selectMeetings(database: Database, clauses: string, parameters: SqlValue[]): Meeting[] {
  return database
    .selectRows<StoredRow<Meeting>>(`SELECT * FROM meetings ${clauses}`, parameters)
    .map(row => ({ ...row, participants: JSON.parse(row.participants) }));
}

export function findMeeting(database: Database, meetingId: string): Meeting | undefined {
  return selectMeetings(database, 'WHERE id = ?', [meetingId])[0];
}

export function getMeeting(database: Database, meetingId: string): Meeting {
  const meeting = findMeeting(database, meetingId);
  if (!meeting) {
    throw new Error(`Meeting not found: meetingId=${meetingId}`);
  }
  return meeting;
}

export function findLiveMeeting(database: Database): Meeting | undefined {
  return selectMeetings(database, "WHERE status = 'live'", [])[0];
}

/** Lists newest first. With `after`, the list continues from that meeting. */
export function listMeetings(database: Database, limit: number, after?: Meeting): Meeting[] {
  const order = 'ORDER BY startedAt DESC, id DESC LIMIT ?';
  return after
    ? selectMeetings(database, `WHERE (startedAt, id) < (?, ?) ${order}`, [
        after.startedAt,
        after.id,
        limit,
      ])
    : selectMeetings(database, order, [limit]);
}

export function saveMeeting(database: Database, meeting: Meeting): void {
  database.saveRow('meetings', 'id', {
    ...meeting,
    participants: JSON.stringify(meeting.participants),
  });
}

export function updateMeeting(
  database: Database,
  meetingId: string,
  changes: Partial<Meeting>,
  now: Date,
): void {
  saveMeeting(database, {
    ...getMeeting(database, meetingId),
    ...changes,
    updatedAt: now.toISOString(),
  });
}

/** Returns the next seq. No screen displays the counter, so no change is reported. */
export function reserveUtteranceSeq(database: Database, meetingId: string): number {
  const seq = getMeeting(database, meetingId).lastUtteranceSeq + 1;
  database.writeRows([], 'UPDATE meetings SET lastUtteranceSeq = ? WHERE id = ?', [seq, meetingId]);
  return seq;
}

/** Cascades to every row of the meeting. */
export function deleteMeetingRows(database: Database, meetingId: string): void {
  database.writeRows(TABLE_NAMES, 'DELETE FROM meetings WHERE id = ?', [meetingId]);
}

export function deleteAllMeetingRows(database: Database): void {
  database.writeRows(TABLE_NAMES, 'DELETE FROM meetings');
}
