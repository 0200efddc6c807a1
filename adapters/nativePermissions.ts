import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { Permissions } from 'services/dependencies';

async function requestSpeechPermission(): Promise<boolean> {
  const requiredPermissions =
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
      : [PERMISSIONS.ANDROID.RECORD_AUDIO];

  for (const permission of requiredPermissions) {
    if ((await request(permission)) !== RESULTS.GRANTED) {
      return false;
    }
  }
  return true;
}

export const nativePermissions: Permissions = {
  requestSpeechPermission,
  openSystemSettings: () => openSettings('application'),
};
