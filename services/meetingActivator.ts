import uuid from 'react-native-uuid';

import { saveAgendaItem } from 'database/agendaRepository';
import { tryWrite } from 'database/database';
import { findMeeting, getMeeting, saveMeeting, updateMeeting } from 'database/meetingRepository';
import { toLocalDate } from 'domain/calendarDate';
import type { MeetingFormOutput } from 'domain/forms';
import { isInProgress, type Language } from 'domain/meeting';
import type { ListeningService } from 'services/listening/listeningService';
import type { WriteBuffer } from 'services/listening/writeBuffer';
import type { ServiceContext } from 'services/serviceContext';
import { getSettings } from 'services/settingsService';
import type { OnDeviceSupport } from 'services/speechRecognizer';

export type NewMeeting = MeetingFormOutput & { seriesId?: string };

export type ActivationResult =
  | { outcome: 'live'; meetingId: string }
  | { outcome: 'anotherMeetingLive'; liveMeetingTitle: string }
  | { outcome: 'permissionDenied' }
  | {
      outcome: 'onDeviceUnavailable';
      support: Exclude<OnDeviceSupport, 'available'>;
      language: Language;
    }
  | { outcome: 'storageFull' }
  /** Another activation is in progress, or the meeting has been resumed, ended or deleted. */
  | { outcome: 'ignored' };

export type MeetingActivator = {
  /** Creates no meeting unless the outcome is `live`. */
  startMeeting: (newMeeting: NewMeeting) => Promise<ActivationResult>;
  resumeMeeting: (meetingId: string) => Promise<ActivationResult>;
};

function insertLiveMeeting(
  { clock, database }: ServiceContext,
  meetingId: string,
  newMeeting: NewMeeting,
): void {
  const { agenda, seriesId = meetingId, ...fields } = newMeeting;
  const now = clock.getCurrentTime().toISOString();
  saveMeeting(database, {
    ...fields,
    id: meetingId,
    seriesId,
    status: 'live',
    pauseReason: null,
    referenceDate: toLocalDate(now),
    startedAt: now,
    endedAt: null,
    durationSec: 0,
    lastUtteranceSeq: 0,
    lastAnalyzedUtteranceSeq: 0,
    createdAt: now,
    updatedAt: now,
  });
  agenda.forEach((text, position) =>
    saveAgendaItem(database, { meetingId, position, text, done: false }),
  );
}

/** Android reports `background` during its permission dialog, and the user can leave meanwhile. */
async function waitUntilForeground({ platform }: ServiceContext): Promise<void> {
  while (platform.getAppVisibility() === 'background') {
    await new Promise<void>(resolve => {
      const unsubscribe = platform.subscribeToAppVisibility(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}

/** Returns why the microphone cannot be used for `language`, or null if it can. */
async function checkRecognition(
  context: ServiceContext,
  language: Language,
): Promise<ActivationResult | null> {
  if (!(await context.permissions.requestSpeechPermission())) {
    return { outcome: 'permissionDenied' };
  }
  if (getSettings(context).onDeviceOnly) {
    const support = await context.speechRecognizer.getOnDeviceSupport(language);
    if (support !== 'available') {
      return { outcome: 'onDeviceUnavailable', support, language };
    }
  }
  await waitUntilForeground(context);
  return null;
}

/** The only way for a meeting to become live. It runs one activation at a time. */
export function createMeetingActivator(
  context: ServiceContext,
  listening: ListeningService,
  writeBuffer: WriteBuffer,
): MeetingActivator {
  const { clock, database } = context;
  let isActivating = false;

  async function activateAfterChecks(
    language: Language,
    activate: () => ActivationResult,
  ): Promise<ActivationResult> {
    const liveMeetingId = listening.getMeetingId();
    if (isActivating) {
      return { outcome: 'ignored' };
    }
    if (liveMeetingId) {
      return {
        outcome: 'anotherMeetingLive',
        liveMeetingTitle: getMeeting(database, liveMeetingId).title,
      };
    }
    isActivating = true;
    try {
      return (await checkRecognition(context, language)) ?? activate();
    } finally {
      isActivating = false;
    }
  }

  function makeMeetingLive(meetingId: string, storeAsLive: () => void): ActivationResult {
    if (!writeBuffer.flush() || !tryWrite(() => database.runTransaction(storeAsLive))) {
      return { outcome: 'storageFull' };
    }
    listening.startListeningPeriod(getMeeting(database, meetingId));
    return { outcome: 'live', meetingId };
  }

  return {
    startMeeting: newMeeting =>
      activateAfterChecks(newMeeting.language, () => {
        const meetingId = uuid.v4();
        return makeMeetingLive(meetingId, () => insertLiveMeeting(context, meetingId, newMeeting));
      }),
    resumeMeeting: async meetingId => {
      if (listening.getMeetingId() === meetingId) {
        return { outcome: 'ignored' };
      }
      return activateAfterChecks(getMeeting(database, meetingId).language, () => {
        const meeting = findMeeting(database, meetingId);
        if (!meeting || !isInProgress(meeting)) {
          return { outcome: 'ignored' };
        }
        return makeMeetingLive(meetingId, () =>
          updateMeeting(
            database,
            meetingId,
            { status: 'live', pauseReason: null },
            clock.getCurrentTime(),
          ),
        );
      });
    },
  };
}
