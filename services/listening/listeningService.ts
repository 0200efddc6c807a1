import uuid from 'react-native-uuid';

import { reserveUtteranceSeq, updateMeeting } from 'database/meetingRepository';
import { saveUtterance } from 'database/utteranceRepository';
import { type CalendarDate, toLocalDate } from 'domain/calendarDate';
import { isNearPlannedEnd, type Meeting, type PauseReason } from 'domain/meeting';
import { splitUtteranceText } from 'domain/utterance';
import type { AnalysisQueue } from 'services/analysis/analysisQueue';
import { createExtractionTrigger } from 'services/listening/extractionTrigger';
import { createTranscriptionService } from 'services/listening/transcriptionService';
import type { WriteBuffer } from 'services/listening/writeBuffer';
import type { ServiceContext } from 'services/serviceContext';
import { getSettings } from 'services/settingsService';
import { createTimer } from 'services/timer';

const DURATION_SAVE_INTERVAL_SEC = 5;
const SILENCE_TIMEOUT_MS = 60_000;

/** The time from one Start or Resume to the next pause. */
type ListeningPeriod = {
  /** As it was when the period began. */
  meeting: Meeting;
  referenceDate: CalendarDate;
  startMs: number;
  /** Set while Pause waits for the last result. */
  stopMs?: number;
  savedDurationSec: number;
  isNearPlannedEnd: boolean;
};

export type ListeningService = {
  getMeetingId: () => string | undefined;
  /** `meeting` must be stored as live. */
  startListeningPeriod: (meeting: Meeting) => void;
  /** Pauses the meeting after waiting briefly for the recognizer's final result. */
  pauseListening: () => Promise<void>;
  /** Pauses the meeting before it returns, and sends what is unanalyzed. */
  interruptListening: (reason: PauseReason) => void;
  /** Pauses the meeting before it returns, and sends nothing. */
  endListeningPeriod: (reason: PauseReason) => void;
  /** Restarts the recognizer with the current settings. */
  restartRecognition: () => void;
  /** Sends what is unanalyzed, and retries failed requests, without waiting. */
  analyzeNow: (meetingId: string) => void;
  dispose: () => void;
};

/** Stores the live meeting's utterances and duration, and triggers TODO extraction. */
export function createListeningService(
  context: ServiceContext,
  analysisQueue: AnalysisQueue,
  writeBuffer: WriteBuffer,
): ListeningService {
  const { clock, database, platform, reportState, speechRecognizer } = context;
  let period: ListeningPeriod | null = null;
  const tickTimer = createTimer(clock);
  const silenceTimer = createTimer(clock);
  const extractionTrigger = createExtractionTrigger(clock, () => {
    if (period) {
      analysisQueue.enqueueExtraction(period.meeting.id);
    }
  });
  const transcription = createTranscriptionService(speechRecognizer, clock, {
    onPartial: partialText => {
      resetSilence();
      reportState({ partialText });
    },
    onFinal: saveFinalResult,
    onLevel: level => reportState({ level }),
    onRepeatedError: () => reportState({ recognitionWarning: 'recognizerFailing' }),
    onFailure: interruptListening,
  });

  function getElapsedMs({ meeting, startMs, stopMs }: ListeningPeriod): number {
    return meeting.durationSec * 1000 + (stopMs ?? clock.getMonotonicMs()) - startMs;
  }

  function submitUtterance({ meeting, referenceDate }: ListeningPeriod, text: string): boolean {
    const meetingId = meeting.id;
    const spokenAt = clock.getCurrentTime().toISOString();
    return writeBuffer.submit({
      meetingId,
      text,
      apply: () => {
        const seq = reserveUtteranceSeq(database, meetingId);
        saveUtterance(database, { id: uuid.v4(), meetingId, seq, text, spokenAt, referenceDate });
      },
    });
  }

  function saveFinalResult(text: string): void {
    if (!period) {
      return;
    }
    resetSilence();
    let isStored = true;
    for (const part of splitUtteranceText(text)) {
      isStored = submitUtterance(period, part);
      extractionTrigger.countUtterance();
    }
    if (!isStored) {
      interruptListening('storageFull');
    }
  }

  function submitMeetingChanges(meetingId: string, changes: Partial<Meeting>): boolean {
    return writeBuffer.submit({
      meetingId,
      apply: () => updateMeeting(database, meetingId, changes, clock.getCurrentTime()),
    });
  }

  function handleTick(current: ListeningPeriod): void {
    const elapsedMs = getElapsedMs(current);
    const elapsedSec = Math.round(elapsedMs / 1000);
    tickTimer.schedule(() => handleTick(current), (elapsedSec + 1) * 1000 - elapsedMs);
    reportState({ elapsedSec });
    if (
      !current.isNearPlannedEnd &&
      isNearPlannedEnd(current.meeting.plannedDurationSec, elapsedSec)
    ) {
      current.isNearPlannedEnd = true;
      platform.triggerHaptic('warning');
    }
    if (elapsedSec - current.savedDurationSec >= DURATION_SAVE_INTERVAL_SEC) {
      current.savedDurationSec = elapsedSec;
      if (!submitMeetingChanges(current.meeting.id, { durationSec: elapsedSec })) {
        interruptListening('storageFull');
      }
    }
  }

  function resetSilence(): void {
    reportState({ recognitionWarning: null });
    silenceTimer.schedule(handleSilence, SILENCE_TIMEOUT_MS);
  }

  // A recognizer can keep reporting levels after it has stopped recognizing, so silence restarts it.
  function handleSilence(): void {
    reportState({ recognitionWarning: 'silent' });
    silenceTimer.schedule(handleSilence, SILENCE_TIMEOUT_MS);
    restartRecognition();
  }

  function restartRecognition(): void {
    if (period && period.stopMs === undefined) {
      transcription.start({
        language: period.meeting.language,
        hints: period.meeting.participants,
        onDeviceOnly: getSettings(context).onDeviceOnly,
      });
    }
  }

  function startListeningPeriod(meeting: Meeting): void {
    period = {
      meeting,
      referenceDate: toLocalDate(clock.getCurrentTime()),
      startMs: clock.getMonotonicMs(),
      savedDurationSec: meeting.durationSec,
      isNearPlannedEnd: isNearPlannedEnd(meeting.plannedDurationSec, meeting.durationSec),
    };
    platform.setKeepAwake(true);
    reportState({ listeningMeetingId: meeting.id });
    extractionTrigger.restart();
    resetSilence();
    handleTick(period);
    restartRecognition();
  }

  function endListeningPeriod(pauseReason: PauseReason): void {
    extractionTrigger.cancel();
    // This saves the outstanding partial. If that write fails, the period ends in a nested call.
    transcription.abort();
    if (!period) {
      return;
    }
    const meetingId = period.meeting.id;
    const durationSec = Math.round(getElapsedMs(period) / 1000);
    period = null;
    tickTimer.cancel();
    silenceTimer.cancel();
    platform.setKeepAwake(false);
    submitMeetingChanges(meetingId, { status: 'paused', pauseReason, durationSec });
    reportState({ listeningMeetingId: null, level: 0, recognitionWarning: null });
  }

  function interruptListening(pauseReason: PauseReason): void {
    const meetingId = period?.meeting.id;
    endListeningPeriod(pauseReason);
    if (meetingId) {
      analysisQueue.enqueueExtraction(meetingId);
    }
  }

  async function pauseListening(): Promise<void> {
    const pausedPeriod = period;
    if (pausedPeriod) {
      pausedPeriod.stopMs ??= clock.getMonotonicMs();
      await transcription.stop();
      if (period === pausedPeriod) {
        interruptListening('user');
      }
    }
  }

  return {
    getMeetingId: () => period?.meeting.id,
    startListeningPeriod,
    pauseListening,
    interruptListening,
    endListeningPeriod,
    restartRecognition,
    analyzeNow: meetingId => {
      if (period?.meeting.id === meetingId) {
        extractionTrigger.restart();
      }
      analysisQueue.enqueueExtraction(meetingId);
      analysisQueue.retryMeeting(meetingId);
    },
    dispose: () => {
      endListeningPeriod('processKilled');
      transcription.dispose();
    },
  };
}
