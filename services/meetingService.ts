import { compactIfDue, eraseText } from 'database/compaction';
import { DatabaseWriteError } from 'database/database';
import {
  deleteAllMeetingRows,
  deleteMeetingRows,
  findLiveMeeting,
  findMeeting,
  updateMeeting,
} from 'database/meetingRepository';
import { deleteSettings } from 'database/settingsRepository';
import type { AppServices } from 'services/appServices';

/** At launch, a meeting that is stored as live was interrupted by a process kill. */
export function pauseKilledMeeting({
  analysisQueue,
  clock,
  database,
  writeBuffer,
}: AppServices): void {
  const meetingId = findLiveMeeting(database)?.id;
  if (meetingId) {
    const changes = { status: 'paused', pauseReason: 'processKilled' } as const;
    writeBuffer.submit({
      meetingId,
      apply: () => updateMeeting(database, meetingId, changes, clock.getCurrentTime()),
    });
    analysisQueue.enqueueExtraction(meetingId);
  }
}

/** Saves the last words, then queues the wrap-up. A repeated call does nothing. */
export async function endMeeting(services: AppServices, meetingId: string): Promise<void> {
  const { analysisQueue, database, listening, writeBuffer } = services;
  while (listening.getMeetingId() === meetingId) {
    await listening.pauseListening();
  }
  if (!writeBuffer.flush()) {
    throw new DatabaseWriteError(`Unsaved writes prevent End: meetingId=${meetingId}`);
  }
  if (findMeeting(database, meetingId)?.status === 'paused') {
    analysisQueue.enqueueWrapUp(meetingId);
  }
}

export function deleteMeeting(services: AppServices, meetingId: string): void {
  const { analysisQueue, database, listening, writeBuffer } = services;
  if (listening.getMeetingId() === meetingId) {
    listening.endListeningPeriod('user');
  }
  eraseText(database, () => deleteMeetingRows(database, meetingId));
  analysisQueue.cancelMeeting(meetingId);
  writeBuffer.flush();
}

export async function deleteAllData(services: AppServices): Promise<void> {
  const { analysisQueue, database, flagStorage, listening, reminders, writeBuffer } = services;
  listening.endListeningPeriod('user');
  eraseText(database, () => {
    deleteAllMeetingRows(database);
    deleteSettings(database);
  });
  // No response can arrive between the two steps, and a failed deletion leaves the queue running.
  analysisQueue.cancelAllMeetings();
  writeBuffer.flush();
  await Promise.all([flagStorage.clearFlags(), reminders.clearReminders()]);
  compactIfDue(database);
}
