import type { Database, StoredRow } from 'database/database';
import type { AgendaItem } from 'domain/meeting';

export function listAgendaItems(database: Database, meetingId: string): AgendaItem[] {
  return database
    .selectRows<StoredRow<AgendaItem>>(
      'SELECT * FROM agendaItems WHERE meetingId = ? ORDER BY position',
      [meetingId],
    )
    .map(row => ({ ...row, done: Boolean(row.done) }));
}

export function saveAgendaItem(database: Database, item: AgendaItem): void {
  database.saveRow('agendaItems', 'meetingId, position', { ...item, done: Number(item.done) });
}
