import { Platform } from 'react-native';

import { RECOGNITION_LOCALES, speechModule } from 'adapters/speechModule';
import type { Language } from 'domain/meeting';
import type { OnDeviceSupport } from 'services/speechRecognizer';

// Below this API level, Android treats `requiresOnDeviceRecognition` as a preference.
const MIN_ON_DEVICE_API_LEVEL = 33;

/** Returns true if an on-device session for `language` cannot fall back to the network. */
export function canEnforceOnDevice(language: Language): boolean {
  if (Platform.OS === 'android') {
    return (
      Platform.Version >= MIN_ON_DEVICE_API_LEVEL && speechModule.supportsOnDeviceRecognition()
    );
  }
  return (
    speechModule.supportsOnDeviceRecognitionForLocale?.(RECOGNITION_LOCALES[language]) ?? false
  );
}

async function getAndroidLocaleSupport(locale: string): Promise<OnDeviceSupport> {
  try {
    // Without a service package, the module queries the on-device recognizer.
    const { locales, installedLocales } = await speechModule.getSupportedLocales({});
    if (installedLocales.includes(locale)) {
      return 'available';
    }
    return locales.includes(locale) ? 'downloadRequired' : 'unsupported';
  } catch {
    // Some vendors' recognition services reject the query.
    return 'unsupported';
  }
}

export async function getOnDeviceSupport(language: Language): Promise<OnDeviceSupport> {
  const isEnforceable = canEnforceOnDevice(language);
  if (Platform.OS === 'android') {
    return isEnforceable ? getAndroidLocaleSupport(RECOGNITION_LOCALES[language]) : 'unsupported';
  }
  return isEnforceable ? 'available' : 'dictationRequired';
}

export async function downloadLanguage(language: Language): Promise<void> {
  await speechModule.androidTriggerOfflineModelDownload({ locale: RECOGNITION_LOCALES[language] });
}
