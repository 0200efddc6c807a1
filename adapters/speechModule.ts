import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { Language } from 'domain/meeting';

/** Native functions that patches/expo-speech-recognition+*.patch adds. */
type PatchedFunctions = {
  /** iOS only. Undefined in a build that was compiled without the patch. */
  supportsOnDeviceRecognitionForLocale?: (locale: string) => boolean;
  /** Android only. Returns `AudioManager.mode`. */
  getAudioModeAndroid: () => number;
};

export const speechModule = ExpoSpeechRecognitionModule as typeof ExpoSpeechRecognitionModule &
  PatchedFunctions;

export const RECOGNITION_LOCALES: Record<Language, string> = { ja: 'ja-JP', en: 'en-US' };
