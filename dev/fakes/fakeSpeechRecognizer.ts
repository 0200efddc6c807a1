import type { Clock } from 'services/dependencies';
import type {
  OnDeviceSupport,
  RecognitionOptions,
  SpeechErrorCode,
  SpeechEvent,
  SpeechRecognizer,
} from 'services/speechRecognizer';
import { createEmitter } from 'utils/emitter';

/** The delay between stop() or abort() and the events that answer it. */
const RESPONSE_DELAY_MS = 50;

/**
 * - `ios18`: a final at each pause, a leading space after it, and `end` twice after abort().
 * - `ios17`: cumulative partials, and one final after stop().
 * - `ios17Reset`: as `ios17`, but the partial starts again after each pause.
 * - `android13`: a final per segment; stop() gives an error and no final.
 * - `android12`: one segment per session.
 */
export const RECOGNIZER_PROFILES = [
  'ios18',
  'ios17',
  'ios17Reset',
  'android13',
  'android12',
] as const;

export type RecognizerProfile = (typeof RECOGNIZER_PROFILES)[number];

type Session = { prefix: string; partialText: string; isStalled: boolean };

export type FakeSpeechRecognizer = SpeechRecognizer & {
  onDeviceSupport: OnDeviceSupport;
  /** While set, start() fails with this error and emits no `end`. */
  startError: SpeechErrorCode | null;
  startCalls: RecognitionOptions[];
  isMicrophoneOn: () => boolean;
  /** False between sessions and in a stalled one, when the emit functions do nothing. */
  isRecognizing: () => boolean;
  /** `text` is the current segment so far. */
  emitPartialResult: (text: string) => void;
  /** Completes the segment with `text`, in the way that the profile reports a pause. */
  emitFinalResult: (text: string) => void;
  emitLevel: (level: number) => void;
  /** Ends the session as a time limit does, or with an error. */
  endSession: (code?: SpeechErrorCode) => void;
  /** The session emits nothing more, not even after stop() or abort(). */
  stallSession: () => void;
};

export function createFakeSpeechRecognizer(
  clock: Clock,
  profile: RecognizerProfile = 'ios18',
): FakeSpeechRecognizer {
  const { emit, subscribe } = createEmitter<SpeechEvent>();
  const requiresStopForFinal = profile === 'ios17' || profile === 'ios17Reset';
  let session: Session | null = null;

  function getWorkingSession(): Session | null {
    return session?.isStalled ? null : session;
  }

  function closeWithResponse(events: SpeechEvent[]): void {
    if (getWorkingSession()) {
      clock.scheduleTimeout(() => events.forEach(emit), RESPONSE_DELAY_MS);
    }
    session = null;
  }

  function endSession(code?: SpeechErrorCode): void {
    if (getWorkingSession()) {
      session = null;
      if (code) {
        emit({ type: 'error', code });
      }
      emit({ type: 'end' });
    }
  }

  function emitPartialResult(text: string): void {
    const current = getWorkingSession();
    if (current) {
      current.partialText = current.prefix + text;
      emit({ type: 'partial', text: current.partialText });
    }
  }

  function emitFinalResult(text: string): void {
    const current = getWorkingSession();
    if (!current) {
      return;
    }
    if (requiresStopForFinal) {
      emitPartialResult(text);
      current.prefix = profile === 'ios17' ? `${current.partialText} ` : '';
      return;
    }
    const finalText = current.prefix + text;
    current.partialText = '';
    current.prefix = profile === 'ios18' ? ' ' : '';
    emit({ type: 'final', text: finalText });
    if (profile === 'android12') {
      endSession();
    }
  }

  const recognizer: FakeSpeechRecognizer = {
    requiresStopForFinal,
    onDeviceSupport: 'available',
    startError: null,
    startCalls: [],
    subscribe,
    getOnDeviceSupport: async () => recognizer.onDeviceSupport,
    downloadLanguage: async () => undefined,
    start: options => {
      if (session) {
        throw new Error('start() was called while a session is open');
      }
      recognizer.startCalls.push(options);
      const isUnavailable = options.onDeviceOnly && recognizer.onDeviceSupport !== 'available';
      const code = isUnavailable ? 'onDeviceUnavailable' : recognizer.startError;
      if (code) {
        emit({ type: 'error', code });
      } else {
        session = { prefix: '', partialText: '', isStalled: false };
        void Promise.resolve().then(() => emit({ type: 'start' }));
      }
    },
    stop: () =>
      closeWithResponse([
        profile === 'android13'
          ? { type: 'error', code: 'other' }
          : { type: 'final', text: session?.partialText ?? '' },
        { type: 'end' },
      ]),
    abort: () => {
      const endEvents = Array<SpeechEvent>(profile === 'ios18' ? 2 : 1).fill({ type: 'end' });
      closeWithResponse([{ type: 'error', code: 'aborted' }, ...endEvents]);
    },
    releaseAudio: () => undefined,
    isMicrophoneOn: () => session !== null,
    isRecognizing: () => getWorkingSession() !== null,
    emitPartialResult,
    emitFinalResult,
    emitLevel: level => getWorkingSession() && emit({ type: 'level', level }),
    endSession,
    stallSession: () => {
      session &&= { ...session, isStalled: true };
    },
  };
  return recognizer;
}
