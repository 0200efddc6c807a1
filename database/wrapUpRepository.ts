import type { Database, StoredRow } from 'database/database';
import { createEmptyWrapUp, type WrapUp } from 'domain/wrapUp';

/** Returns an empty wrap-up if none is stored. */
export function getWrapUp(database: Database, meetingId: string): WrapUp {
  const [row] = database.selectRows<StoredRow<WrapUp>>(
    'SELECT * FROM wrapUps WHERE meetingId = ?',
    [meetingId],
  );
  if (!row) {
    return createEmptyWrapUp(meetingId);
  }
  return {
    ...row,
    decisions: JSON.parse(row.decisions),
    pending: JSON.parse(row.pending),
    nextAgenda: JSON.parse(row.nextAgenda),
    edited: Boolean(row.edited),
  };
}

export function saveWrapUp(database: Database, wrapUp: WrapUp): void {
  database.saveRow('wrapUps', 'meetingId', {
    ...wrapUp,
    decisions: JSON.stringify(wrapUp.decisions),
    pending: JSON.stringify(wrapUp.pending),
    nextAgenda: JSON.stringify(wrapUp.nextAgenda),
    edited: Number(wrapUp.edited),
  });
}
