import type { SqlValue } from 'database/connection';
import type { Database } from 'database/database';
import type { SeqRange } from 'domain/chunking';
import { toSearchText } from 'domain/search';
import type { Utterance } from 'domain/utterance';

const WHOLE_TRANSCRIPT: SeqRange = { fromSeq: 1, toSeq: Number.MAX_SAFE_INTEGER };

function selectUtterances(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): Utterance[] {
  return database
    .selectRows<Omit<Utterance, 'final'>>(
      `SELECT id, meetingId, seq, text, spokenAt, referenceDate FROM utterances ${clauses}`,
      parameters,
    )
    .map(row => ({ ...row, final: true }));
}

export function findUtterance(
  database: Database,
  meetingId: string,
  seq: number,
): Utterance | undefined {
  return selectUtterances(database, 'WHERE meetingId = ? AND seq = ?', [meetingId, seq])[0];
}

export function listUtterances(
  database: Database,
  meetingId: string,
  { fromSeq, toSeq }: SeqRange = WHOLE_TRANSCRIPT,
): Utterance[] {
  return selectUtterances(database, 'WHERE meetingId = ? AND seq BETWEEN ? AND ? ORDER BY seq', [
    meetingId,
    fromSeq,
    toSeq,
  ]);
}

/** Lists the last `limit` utterances up to `toSeq`, newest first. */
export function listLatestUtterances(
  database: Database,
  meetingId: string,
  limit: number,
  toSeq: number = WHOLE_TRANSCRIPT.toSeq,
): Utterance[] {
  return selectUtterances(database, 'WHERE meetingId = ? AND seq <= ? ORDER BY seq DESC LIMIT ?', [
    meetingId,
    toSeq,
    limit,
  ]);
}

export function hasUtterances(database: Database, meetingId: string): boolean {
  return listLatestUtterances(database, meetingId, 1).length > 0;
}

/** Lists the first `limit` utterances that contain all `terms`. instr() has no wildcards to escape. */
export function searchUtterances(
  database: Database,
  meetingId: string,
  terms: string[],
  limit = Number.MAX_SAFE_INTEGER,
): Utterance[] {
  const termConditions = terms.map(() => 'AND instr(searchText, ?)').join(' ');
  return selectUtterances(database, `WHERE meetingId = ? ${termConditions} ORDER BY seq LIMIT ?`, [
    meetingId,
    ...terms,
    limit,
  ]);
}

export function getTranscriptLength(database: Database, meetingId: string): number {
  const [row] = database.selectRows<{ characterCount: number | null }>(
    'SELECT sum(length(text)) AS characterCount FROM utterances WHERE meetingId = ?',
    [meetingId],
  );
  return row?.characterCount ?? 0;
}

export function saveUtterance(database: Database, utterance: Omit<Utterance, 'final'>): void {
  const { id, meetingId, seq, text, spokenAt, referenceDate } = utterance;
  database.saveRow('utterances', 'meetingId, seq', {
    id,
    meetingId,
    seq,
    text,
    searchText: toSearchText(text),
    spokenAt,
    referenceDate,
  });
}

export function deleteUtteranceRow(database: Database, meetingId: string, seq: number): void {
  database.writeRows(['utterances'], 'DELETE FROM utterances WHERE meetingId = ? AND seq = ?', [
    meetingId,
    seq,
  ]);
}
