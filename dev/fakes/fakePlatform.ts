import type { Language } from 'domain/meeting';
import type { AppVisibility, HapticKind, PlatformFunctions } from 'services/dependencies';
import { createEmitter } from 'utils/emitter';

export type FakePlatform = PlatformFunctions & {
  sharedTexts: string[];
  haptics: HapticKind[];
  isKeptAwake: boolean;
  isConnected: () => boolean;
  setVisibility: (visibility: AppVisibility) => void;
  setConnected: (isConnected: boolean) => void;
};

export function createFakePlatform(deviceLanguage: Language): FakePlatform {
  const visibilityChanges = createEmitter<AppVisibility>();
  const connectivityChanges = createEmitter<boolean>();
  let currentVisibility: AppVisibility = 'active';
  let isCurrentlyConnected = true;

  const platform: FakePlatform = {
    sharedTexts: [],
    haptics: [],
    isKeptAwake: false,
    getDeviceLanguage: () => deviceLanguage,
    shareText: async text => {
      platform.sharedTexts.push(text);
    },
    setKeepAwake: isEnabled => {
      platform.isKeptAwake = isEnabled;
    },
    triggerHaptic: kind => platform.haptics.push(kind),
    hideSplashScreen: () => undefined,
    getAppVisibility: () => currentVisibility,
    subscribeToAppVisibility: visibilityChanges.subscribe,
    subscribeToConnectivity: listener => {
      if (!isCurrentlyConnected) {
        listener(false);
      }
      return connectivityChanges.subscribe(listener);
    },
    isConnected: () => isCurrentlyConnected,
    setVisibility: visibility => {
      currentVisibility = visibility;
      visibilityChanges.emit(visibility);
    },
    setConnected: isConnected => {
      isCurrentlyConnected = isConnected;
      connectivityChanges.emit(isConnected);
    },
  };
  return platform;
}
