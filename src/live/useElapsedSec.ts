import type { Meeting } from 'domain/meeting';
import { useTransientState } from 'hooks/useRuntime';

/** Renders the calling component every second while `meeting` is live. */
export default function useElapsedSec(meeting: Meeting): number {
  return useTransientState(state =>
    state.listeningMeetingId === meeting.id ? state.elapsedSec : meeting.durationSec,
  );
}
