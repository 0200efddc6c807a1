import type { Database } from 'database/database';
import type { PendingAnalysis } from 'domain/pendingAnalysis';

export function findJob(database: Database, jobId: string): PendingAnalysis | undefined {
  const [job] = database.selectRows<PendingAnalysis>('SELECT * FROM pendingAnalyses WHERE id = ?', [
    jobId,
  ]);
  return job;
}

export function listJobs(database: Database, meetingId: string): PendingAnalysis[] {
  return database.selectRows('SELECT * FROM pendingAnalyses WHERE meetingId = ? ORDER BY toSeq', [
    meetingId,
  ]);
}

export function listMeetingIdsWithJobs(database: Database): string[] {
  return database
    .selectRows<{ meetingId: string }>('SELECT DISTINCT meetingId FROM pendingAnalyses')
    .map(row => row.meetingId);
}

export function saveJob(database: Database, job: PendingAnalysis): void {
  database.saveRow('pendingAnalyses', 'id', job);
}

export function deleteJob(database: Database, jobId: string): void {
  database.writeRows(['pendingAnalyses'], 'DELETE FROM pendingAnalyses WHERE id = ?', [jobId]);
}

export function deleteMeetingJobs(database: Database, meetingId: string): void {
  database.writeRows(['pendingAnalyses'], 'DELETE FROM pendingAnalyses WHERE meetingId = ?', [
    meetingId,
  ]);
}
