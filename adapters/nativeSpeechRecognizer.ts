import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { subscribeToCallStart } from 'adapters/androidCallDetection';
import { canEnforceOnDevice, downloadLanguage, getOnDeviceSupport } from 'adapters/onDeviceSupport';
import { RECOGNITION_LOCALES, speechModule } from 'adapters/speechModule';
import type {
  RecognitionOptions,
  SpeechErrorCode,
  SpeechEvent,
  SpeechRecognizer,
} from 'services/speechRecognizer';
import { createEmitter, type Unsubscribe } from 'utils/emitter';

const MIN_IOS_VERSION_WITH_SEGMENT_FINALS = 18;
const VOLUME_INTERVAL_MS = 100;
// The module reports volume from -2 to 10. Values below 0 are inaudible.
const MAX_VOLUME = 10;

function createNativeOptions(options: RecognitionOptions): ExpoSpeechRecognitionOptions {
  return {
    lang: RECOGNITION_LOCALES[options.language],
    requiresOnDeviceRecognition: options.onDeviceOnly,
    contextualStrings: options.hints,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    iosTaskHint: 'dictation',
    // Without `allowBluetooth`, a paired headset does not replace the phone's microphone.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['mixWithOthers', 'defaultToSpeaker'],
      mode: 'measurement',
    },
  };
}

function mapErrorCode(
  code: ExpoSpeechRecognitionErrorCode,
  onDeviceOnly: boolean,
): SpeechErrorCode {
  const unavailableCode = onDeviceOnly ? 'onDeviceUnavailable' : 'other';
  switch (code) {
    case 'no-speech':
    case 'speech-timeout':
      return 'noSpeech';
    case 'aborted':
    case 'interrupted':
      return code;
    case 'not-allowed':
      return 'permissionDenied';
    case 'language-not-supported':
      return unavailableCode;
    case 'service-not-allowed':
      // Android: ERROR_INSUFFICIENT_PERMISSIONS. iOS: Dictation is off or its assets are missing.
      return Platform.OS === 'android' ? 'permissionDenied' : unavailableCode;
    default:
      return 'other';
  }
}

function deactivateIosAudioSession(): void {
  try {
    speechModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch (error) {
    // If the audio engine is still running, iOS deactivates the session but reports `isBusy`.
    console.warn('setAudioSessionActiveIOS(false) threw', error);
  }
}

/** Create one per JavaScript runtime: its native listeners are never removed. */
export function createNativeSpeechRecognizer(): SpeechRecognizer {
  const { emit, subscribe } = createEmitter<SpeechEvent>();
  let onDeviceOnly = true;
  let isStopRequested = false;
  let unsubscribeFromCallStart: Unsubscribe | null = null;

  function abortSession(): void {
    isStopRequested = true;
    speechModule.abort();
  }

  function stopSession(): void {
    isStopRequested = true;
    speechModule.stop();
  }

  function interruptSession(): void {
    emit({ type: 'error', code: 'interrupted' });
    if (!isStopRequested) {
      abortSession();
    }
  }

  function startSession(options: RecognitionOptions): void {
    try {
      if (options.onDeviceOnly && !canEnforceOnDevice(options.language)) {
        emit({ type: 'error', code: 'onDeviceUnavailable' });
        return;
      }
      if (Platform.OS === 'android') {
        unsubscribeFromCallStart ??= subscribeToCallStart(interruptSession);
      }
      onDeviceOnly = options.onDeviceOnly;
      isStopRequested = false;
      speechModule.start(createNativeOptions(options));
    } catch {
      emit({ type: 'error', code: 'other' });
    }
  }

  function releaseAudio(): void {
    unsubscribeFromCallStart?.();
    unsubscribeFromCallStart = null;
    if (Platform.OS === 'ios') {
      deactivateIosAudioSession();
    }
  }

  speechModule.addListener('start', () => {
    // iOS starts asynchronously, so stop() or abort() can finish first and leave the microphone on.
    if (isStopRequested) {
      abortSession();
    } else {
      emit({ type: 'start' });
    }
  });
  speechModule.addListener('result', ({ isFinal, results }) =>
    emit({ type: isFinal ? 'final' : 'partial', text: results[0]?.transcript ?? '' }),
  );
  speechModule.addListener('nomatch', () => emit({ type: 'final', text: '' }));
  speechModule.addListener('volumechange', ({ value }) =>
    emit({ type: 'level', level: Math.min(Math.max(value / MAX_VOLUME, 0), 1) }),
  );
  speechModule.addListener('error', ({ error }) =>
    emit({ type: 'error', code: mapErrorCode(error, onDeviceOnly) }),
  );
  speechModule.addListener('end', () => emit({ type: 'end' }));

  return {
    requiresStopForFinal:
      Platform.OS === 'ios' && parseInt(Platform.Version, 10) < MIN_IOS_VERSION_WITH_SEGMENT_FINALS,
    getOnDeviceSupport,
    downloadLanguage,
    start: startSession,
    stop: stopSession,
    abort: abortSession,
    releaseAudio,
    subscribe,
  };
}
