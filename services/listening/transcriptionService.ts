import type { PauseReason } from 'domain/meeting';
import type { Clock } from 'services/dependencies';
import { createSegmentBuffer, type SegmentListener } from 'services/listening/segmentBuffer';
import type {
  RecognitionOptions,
  SpeechErrorCode,
  SpeechEvent,
  SpeechRecognizer,
} from 'services/speechRecognizer';
import { createTimer } from 'services/timer';

/** How long `end` may take after stop(), abort() or an error. */
const END_EVENT_TIMEOUT_MS = 1000;
/** A working recognizer emits level events even in silence. */
const STALL_TIMEOUT_MS = 10_000;
const STABLE_PARTIAL_MS = 1500;
/** A session that ends sooner without a result counts as an error, which prevents a busy loop. */
const MIN_SESSION_DURATION_MS = 250;
/** Indexed by the number of consecutive errors. The fifth error pauses the meeting. */
const RESTART_DELAYS_MS = [0, 250, 1000, 2000, 4000];

const PAUSE_REASONS_BY_ERROR: Partial<Record<SpeechErrorCode, PauseReason>> = {
  interrupted: 'call',
  permissionDenied: 'permissionDenied',
  onDeviceUnavailable: 'onDeviceUnavailable',
};

/** `stopping` and `aborting` both wait for `end`; only `stopping` still accepts results. */
type SessionPhase = 'closed' | 'open' | 'stopping' | 'aborting';

type TranscriptionListener = SegmentListener & {
  onLevel: (level: number) => void;
  /** Sessions keep failing, and another will be tried. */
  onRepeatedError: () => void;
  /** Recognition cannot continue. The listener is expected to call abort(). */
  onFailure: (reason: PauseReason) => void;
};

export type TranscriptionService = {
  /** Recognizes until stop() or abort(). While running, it restarts with the new `options`. */
  start: (options: RecognitionOptions) => void;
  /** Resolves once the last text is reported, after at most END_EVENT_TIMEOUT_MS. */
  stop: () => Promise<void>;
  /** Reports the outstanding partial as final before it returns. */
  abort: () => void;
  dispose: () => void;
};

/** Turns the recognizer's short sessions into one continuous transcription. */
export function createTranscriptionService(
  recognizer: SpeechRecognizer,
  clock: Clock,
  listener: TranscriptionListener,
): TranscriptionService {
  const segments = createSegmentBuffer(clock, listener);
  const phaseTimer = createTimer(clock);
  const stablePartialTimer = createTimer(clock);
  const stopResolvers: (() => void)[] = [];
  /** Null when no further session should start. */
  let options: RecognitionOptions | null = null;
  let phase: SessionPhase = 'closed';
  let session = { startMs: 0, hasStarted: false, hasResult: false, hasError: false };
  let consecutiveErrorCount = 0;

  function openSession(): void {
    if (options) {
      phase = 'open';
      session = {
        startMs: clock.getMonotonicMs(),
        hasStarted: false,
        hasResult: false,
        hasError: false,
      };
      phaseTimer.schedule(abortSession, STALL_TIMEOUT_MS);
      recognizer.start(options);
    }
  }

  function waitForEnd(): void {
    phase = 'stopping';
    phaseTimer.schedule(abortSession, END_EVENT_TIMEOUT_MS);
  }

  function stopSession(): void {
    if (phase === 'open') {
      waitForEnd();
      recognizer.stop();
    }
  }

  function isAcceptingResults(): boolean {
    return phase === 'open' || phase === 'stopping';
  }

  function flushResults(): void {
    stablePartialTimer.cancel();
    segments.finalizeSegment();
    stopResolvers.splice(0).forEach(resolve => resolve());
  }

  function abortSession(): void {
    if (isAcceptingResults()) {
      phase = 'aborting';
      phaseTimer.schedule(closeSession, END_EVENT_TIMEOUT_MS);
      recognizer.abort();
      flushResults();
    }
  }

  function closeSession(): void {
    const isTooShort = clock.getMonotonicMs() - session.startMs < MIN_SESSION_DURATION_MS;
    const hasEndedEarly = isTooShort && phase !== 'aborting';
    const hasFailed =
      !session.hasResult && (session.hasError || !session.hasStarted || hasEndedEarly);
    consecutiveErrorCount = hasFailed ? consecutiveErrorCount + 1 : 0;
    phase = 'closed';
    phaseTimer.cancel();
    flushResults();

    const restartDelayMs = RESTART_DELAYS_MS[consecutiveErrorCount];
    if (!options) {
      recognizer.releaseAudio();
    } else if (restartDelayMs === undefined) {
      listener.onFailure('recognizerError');
    } else if (restartDelayMs > 0) {
      phaseTimer.schedule(openSession, restartDelayMs);
      if (consecutiveErrorCount > 1) {
        listener.onRepeatedError();
      }
    } else {
      openSession();
    }
  }

  function handleEnd(): void {
    const isRepeatedEndOfPreviousSession = phase === 'open' && !session.hasStarted;
    if (!isRepeatedEndOfPreviousSession) {
      closeSession();
    }
  }

  function handleError(code: SpeechErrorCode): void {
    const pauseReason = PAUSE_REASONS_BY_ERROR[code];
    if (pauseReason) {
      listener.onFailure(pauseReason);
    } else if (phase === 'open' && code !== 'aborted') {
      session.hasError = code === 'other';
      waitForEnd();
    }
  }

  function handlePartial(text: string): void {
    if (segments.updateSegment(text, recognizer.requiresStopForFinal)) {
      session.hasResult = true;
      if (recognizer.requiresStopForFinal && phase === 'open') {
        stablePartialTimer.schedule(stopSession, STABLE_PARTIAL_MS);
      }
    }
  }

  function handleEvent(event: SpeechEvent): void {
    if (phase === 'closed' || (phase === 'aborting' && event.type !== 'end')) {
      return;
    }
    if (phase === 'open') {
      phaseTimer.schedule(abortSession, STALL_TIMEOUT_MS);
    }
    switch (event.type) {
      case 'start':
        session.hasStarted = true;
        return;
      case 'partial':
        return handlePartial(event.text);
      case 'final':
        session.hasResult ||= event.text.trim() !== '';
        segments.updateSegment(event.text, false);
        return segments.finalizeSegment();
      case 'level':
        return listener.onLevel(event.level);
      case 'error':
        return handleError(event.code);
      case 'end':
        return handleEnd();
    }
  }

  function disableRestart(): void {
    const isBetweenSessions = options !== null && phase === 'closed';
    options = null;
    if (isBetweenSessions) {
      phaseTimer.cancel();
      recognizer.releaseAudio();
    }
  }

  const unsubscribe = recognizer.subscribe(handleEvent);

  return {
    start: nextOptions => {
      if (options === null) {
        consecutiveErrorCount = 0;
      }
      options = nextOptions;
      if (phase === 'closed') {
        openSession();
      } else {
        // Events carry no session id, so the next session opens only after this one's `end`.
        abortSession();
      }
    },
    stop: async () => {
      disableRestart();
      stopSession();
      if (isAcceptingResults()) {
        await new Promise<void>(resolve => stopResolvers.push(resolve));
      }
    },
    abort: () => {
      disableRestart();
      abortSession();
    },
    dispose: () => {
      unsubscribe();
      phaseTimer.cancel();
    },
  };
}
