import type { Database } from 'database/database';
import type { AppDependencies } from 'services/dependencies';

/** State that exists only in memory. Services report changes, and a store holds it. */
export type TransientState = {
  /** The meeting that the microphone is on for. */
  listeningMeetingId: string | null;
  partialText: string;
  /** The microphone's input level, from 0 to 1. */
  level: number;
  elapsedSec: number;
  /** Why no text is arriving although the meeting is live. */
  recognitionWarning: 'silent' | 'recognizerFailing' | null;
  /** Recognized text that SQLite refused to store. */
  unsavedTranscript: { meetingId: string; texts: string[] } | null;
  /** True while the analysis queue cannot store its results. */
  isAnalysisBlockedByStorage: boolean;
  isConnected: boolean;
};

export type ServiceContext = Omit<AppDependencies, 'openConnection'> & {
  database: Database;
  reportState: (change: Partial<TransientState>) => void;
};
