import type { Database } from 'database/database';
import type { ChunkSummary } from 'domain/analysisContract';
import type { SeqRange } from 'domain/chunking';

export function listSummaryRanges(database: Database, meetingId: string): SeqRange[] {
  return database.selectRows(
    'SELECT fromSeq, toSeq FROM chunkSummaries WHERE meetingId = ? ORDER BY fromSeq',
    [meetingId],
  );
}

export function listSummaries(
  database: Database,
  meetingId: string,
  range: SeqRange,
): ChunkSummary[] {
  return database
    .selectRows<{ summary: string }>(
      `SELECT summary FROM chunkSummaries WHERE meetingId = ? AND fromSeq BETWEEN ? AND ?
       ORDER BY fromSeq`,
      [meetingId, range.fromSeq, range.toSeq],
    )
    .map(row => JSON.parse(row.summary));
}

export function deleteOverlappingSummaries(
  database: Database,
  meetingId: string,
  range: SeqRange,
): void {
  database.writeRows(
    ['chunkSummaries'],
    'DELETE FROM chunkSummaries WHERE meetingId = ? AND fromSeq <= ? AND toSeq >= ?',
    [meetingId, range.toSeq, range.fromSeq],
  );
}

/** Replaces the summaries that overlap `range`, so stored ranges stay disjoint. */
export function saveSummary(
  database: Database,
  meetingId: string,
  range: SeqRange,
  { decisions, pending, nextAgenda }: ChunkSummary,
): void {
  database.runTransaction(() => {
    deleteOverlappingSummaries(database, meetingId, range);
    database.saveRow('chunkSummaries', 'meetingId, fromSeq', {
      meetingId,
      fromSeq: range.fromSeq,
      toSeq: range.toSeq,
      summary: JSON.stringify({ decisions, pending, nextAgenda }),
    });
  });
}
