// `secure_delete` zeroes a deleted row, but not a stale copy that an earlier rebalancing of its
// page left behind. Rewriting the file removes those. It takes time, so it is deferred.
import { type Database, tryWrite } from 'database/database';

/** VACUUM builds the new file in memory. */
const MAX_COMPACTION_BYTES = 200_000_000;

/** Runs `deletion`, which removes users' text, and marks the file as due for compaction. */
export function eraseText(database: Database, deletion: () => void): void {
  database.runTransaction(() => {
    deletion();
    database.writeRows([], 'UPDATE maintenance SET isCompactionDue = 1');
  });
}

/** If storage refuses the rewrite, the file stays due. */
export function compactIfDue(database: Database): void {
  const dueRows = database.selectRows(
    `SELECT 1 FROM maintenance, pragma_page_count, pragma_freelist_count, pragma_page_size
     WHERE isCompactionDue AND (page_count - freelist_count) * page_size <= ?`,
    [MAX_COMPACTION_BYTES],
  );
  if (dueRows.length > 0) {
    tryWrite(() => {
      database.vacuumFile();
      database.writeRows([], 'UPDATE maintenance SET isCompactionDue = 0');
    });
  }
}
