import type { Language } from 'domain/meeting';
import type { Unsubscribe } from 'utils/emitter';

export type SpeechErrorCode =
  /** Silence or a time limit ended the session. */
  | 'noSpeech'
  /** The answer to abort(). */
  | 'aborted'
  /** A call took the microphone. */
  | 'interrupted'
  | 'permissionDenied'
  | 'onDeviceUnavailable'
  /** Any other error, including the `client` error that Android emits after stop(). */
  | 'other';

export type SpeechEvent =
  /** The microphone is on. */
  | { type: 'start' }
  | { type: 'partial'; text: string }
  /** `text` is empty when the platform's final result has no transcript. */
  | { type: 'final'; text: string }
  /** `level` is the microphone's input level, from 0 to 1. */
  | { type: 'level'; level: number }
  | { type: 'error'; code: SpeechErrorCode }
  /** Can be emitted twice for one session. */
  | { type: 'end' };

export type RecognitionOptions = {
  language: Language;
  onDeviceOnly: boolean;
  /** Words that the recognizer should expect: the participants' names. */
  hints: string[];
};

export type OnDeviceSupport =
  | 'available'
  /** Android supports the language but has not installed it. */
  | 'downloadRequired'
  /** iOS needs Dictation to be enabled for the language. */
  | 'dictationRequired'
  | 'unsupported';

/** One recognition session at a time. Restarts are the transcription service's job. */
export interface SpeechRecognizer {
  /** True where partials are cumulative and the only final follows stop(): iOS before 18. */
  requiresStopForFinal: boolean;
  getOnDeviceSupport(language: Language): Promise<OnDeviceSupport>;
  /** Asks Android to install the on-device model for `language`. */
  downloadLanguage(language: Language): Promise<void>;
  /** Never throws: a session that cannot start emits `error`, which `end` may not follow. */
  start(options: RecognitionOptions): void;
  /** Asks for the final result, then ends the session. */
  stop(): void;
  /** Ends the session without a final result. */
  abort(): void;
  /** Returns the audio session to other apps. Called on Pause and End, not between restarts. */
  releaseAudio(): void;
  subscribe(listener: (event: SpeechEvent) => void): Unsubscribe;
}
