import type { ReactElement } from 'react';

import AppText from 'components/AppText';
import TranscriptLine from 'components/TranscriptLine';
import { useTransientState } from 'hooks/useRuntime';
import type { TransientState } from 'services/serviceContext';

/** Selects the text that is waiting for storage, or else the partial result. */
export function selectUnsavedText(state: TransientState, meetingId: string): string {
  if (state.unsavedTranscript?.meetingId === meetingId) {
    return state.unsavedTranscript.texts.join('\n');
  }
  return state.listeningMeetingId === meetingId ? state.partialText : '';
}

/** The only component that renders on a partial result. */
export default function UnsavedSpeech({ meetingId }: { meetingId: string }): ReactElement | null {
  const text = useTransientState(state => selectUnsavedText(state, meetingId));
  return text ? (
    <TranscriptLine>
      <AppText tone="hint">{text}</AppText>
    </TranscriptLine>
  ) : null;
}
