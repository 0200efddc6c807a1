import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, type AppStateStatus, Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { findBestLanguageTag } from 'react-native-localize';

import { LANGUAGES } from 'domain/meeting';
import type { AppVisibility, HapticKind, PlatformFunctions } from 'services/dependencies';

const HAPTIC_TRIGGERS: Record<HapticKind, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

function mapAppState(status: AppStateStatus): AppVisibility {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createNativePlatformFunctions(): PlatformFunctions {
  // By default NetInfo sends reachability requests to a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getDeviceLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    shareText: async text => {
      await Share.share({ message: text });
    },
    setKeepAwake: isEnabled => {
      void (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake());
    },
    triggerHaptic: kind => {
      void HAPTIC_TRIGGERS[kind]();
    },
    hideSplashScreen: () => {
      void BootSplash.hide({ fade: true });
    },
    getAppVisibility: () => mapAppState(AppState.currentState),
    subscribeToAppVisibility: listener => {
      const subscription = AppState.addEventListener('change', status =>
        listener(mapAppState(status)),
      );
      return () => subscription.remove();
    },
    // `isConnected` is null while the state is unknown, which must not be reported as offline.
    subscribeToConnectivity: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
