import { tryWrite } from 'database/database';
import { findJob, listJobs, listMeetingIdsWithJobs, saveJob } from 'database/jobRepository';
import { getMeeting, updateMeeting } from 'database/meetingRepository';
import {
  findNextJob,
  hasPermanentFailure,
  isExhausted,
  type PendingAnalysis,
} from 'domain/pendingAnalysis';
import { planChunkSummaries, planTodoChunks, planWrapUp } from 'services/analysis/jobPlanner';
import { completeJob, recordJobFailure, updateEndedStatus } from 'services/analysis/jobResults';
import { runJob } from 'services/analysis/jobRunner';
import type { ServiceContext } from 'services/serviceContext';

const STORAGE_RETRY_DELAY_MS = 60_000;

type ActiveRequest = { jobId: string; controller: AbortController };
/** Without `jobId` the backoff follows a storage failure and blocks every job. */
type Backoff = { jobId?: string; cancelTimeout: () => void };

export type AnalysisQueue = {
  /** Queues the utterances that no TODO chunk has covered yet. */
  enqueueExtraction: (meetingId: string) => void;
  /** Sets the meeting to `ending` and queues its last TODO chunk and its wrap-up, or throws. */
  enqueueWrapUp: (meetingId: string) => void;
  /** Sends the meeting's next job, if one is due. */
  processMeeting: (meetingId: string) => void;
  /** The user's retry: resets every job of the meeting, refused ones too. */
  retryMeeting: (meetingId: string) => void;
  /** Retries waiting and exhausted jobs at once, on launch, foreground and reconnection. */
  retryAllMeetings: () => void;
  /** Aborts the meeting's request and cancels its backoff. Stored jobs are not changed. */
  cancelMeeting: (meetingId: string) => void;
  cancelAllMeetings: () => void;
};

/** Sends the stored jobs, one at a time for each meeting. */
export function createAnalysisQueue(context: ServiceContext): AnalysisQueue {
  const { analysisClient, clock, database, reportState } = context;
  const activeRequests = new Map<string, ActiveRequest>();
  const backoffs = new Map<string, Backoff>();

  function cancelBackoff(meetingId: string): void {
    backoffs.get(meetingId)?.cancelTimeout();
    backoffs.delete(meetingId);
  }

  function startBackoff(meetingId: string, delayMs: number, jobId?: string): void {
    cancelBackoff(meetingId);
    const cancelTimeout = clock.scheduleTimeout(() => {
      backoffs.delete(meetingId);
      processMeeting(meetingId);
    }, delayMs);
    backoffs.set(meetingId, { jobId, cancelTimeout });
  }

  /** Runs `work` in a transaction. If storage refuses it, the meeting is processed again later. */
  function commitOrPostpone(meetingId: string, work: () => void): void {
    const isCommitted = tryWrite(() => database.runTransaction(work));
    if (!isCommitted) {
      reportState({ isAnalysisBlockedByStorage: true });
      startBackoff(meetingId, STORAGE_RETRY_DELAY_MS);
    }
  }

  function isBackingOff(job: PendingAnalysis): boolean {
    const backoff = backoffs.get(job.meetingId);
    return backoff !== undefined && (backoff.jobId === undefined || backoff.jobId === job.id);
  }

  function processMeeting(meetingId: string, { includeExhausted = false } = {}): void {
    if (activeRequests.has(meetingId)) {
      return;
    }
    commitOrPostpone(meetingId, () => {
      const meeting = getMeeting(database, meetingId);
      planChunkSummaries(context, meeting);
      updateEndedStatus(context, meeting);
    });
    const job = findNextJob(listJobs(database, meetingId));
    if (
      job &&
      !hasPermanentFailure(job) &&
      !isBackingOff(job) &&
      (includeExhausted || !isExhausted(job))
    ) {
      void sendJob(job);
    }
  }

  async function sendJob(sentJob: PendingAnalysis): Promise<void> {
    const { id: jobId, meetingId } = sentJob;
    const controller = new AbortController();
    activeRequests.set(meetingId, { jobId, controller });
    const result = await runJob(context, sentJob, controller.signal);
    if (controller.signal.aborted) {
      return;
    }
    activeRequests.delete(meetingId);
    const job = findJob(database, jobId);
    if (job) {
      commitOrPostpone(meetingId, () => {
        if (result.ok) {
          completeJob(context, job, result.response);
          return;
        }
        const delayMs = recordJobFailure(context, job, result.failure);
        if (delayMs !== null) {
          startBackoff(meetingId, delayMs, jobId);
        }
      });
    }
    processMeeting(meetingId);
  }

  function updateFailedJobs(meetingId: string, changes: Partial<PendingAnalysis>): void {
    const failedJobs = listJobs(database, meetingId).filter(job => job.lastFailure);
    commitOrPostpone(meetingId, () =>
      failedJobs.forEach(job => saveJob(database, { ...job, ...changes })),
    );
  }

  function retryMeeting(meetingId: string): void {
    cancelBackoff(meetingId);
    updateFailedJobs(meetingId, { attempts: 0, lastFailure: null });
    processMeeting(meetingId);
  }

  function retryAutomatically(meetingId: string): void {
    cancelBackoff(meetingId);
    // A failed wrap-up gets one attempt and not ten, so it stays marked as failed until one succeeds.
    if (getMeeting(database, meetingId).status !== 'wrapFailed') {
      updateFailedJobs(meetingId, { attempts: 0 });
    }
    processMeeting(meetingId, { includeExhausted: true });
  }

  function planExtraction(meetingId: string): void {
    if (analysisClient) {
      planTodoChunks(context, meetingId, activeRequests.get(meetingId)?.jobId);
    }
  }

  function cancelMeeting(meetingId: string): void {
    cancelBackoff(meetingId);
    activeRequests.get(meetingId)?.controller.abort();
    activeRequests.delete(meetingId);
  }

  return {
    enqueueExtraction: meetingId => {
      commitOrPostpone(meetingId, () => planExtraction(meetingId));
      // Otherwise an outage longer than ten attempts would stop extraction for the rest of the meeting.
      processMeeting(meetingId, { includeExhausted: true });
    },
    enqueueWrapUp: meetingId => {
      const now = clock.getCurrentTime();
      const endedAt = getMeeting(database, meetingId).endedAt ?? now.toISOString();
      database.runTransaction(() => {
        updateMeeting(database, meetingId, { status: 'ending', pauseReason: null, endedAt }, now);
        planExtraction(meetingId);
        planWrapUp(context, meetingId);
      });
      retryMeeting(meetingId);
    },
    processMeeting,
    retryMeeting,
    retryAllMeetings: () => listMeetingIdsWithJobs(database).forEach(retryAutomatically),
    cancelMeeting,
    cancelAllMeetings: () => [...activeRequests.keys(), ...backoffs.keys()].forEach(cancelMeeting),
  };
}
