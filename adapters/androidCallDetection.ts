import { speechModule } from 'adapters/speechModule';
import type { Unsubscribe } from 'utils/emitter';

const POLL_INTERVAL_MS = 500;

// Constants of android.media.AudioManager.
const MODE_IN_CALL = 2;
const MODE_IN_COMMUNICATION = 3;

/**
 * Android sends the recognizer no call event, so this polls the audio mode. Only a change counts,
 * because another app can leave the mode set after its call has ended.
 */
export function subscribeToCallStart(listener: () => void): Unsubscribe {
  let previousMode = speechModule.getAudioModeAndroid();
  const intervalId = setInterval(() => {
    const mode = speechModule.getAudioModeAndroid();
    const hasChanged = mode !== previousMode;
    previousMode = mode;
    if (hasChanged && (mode === MODE_IN_CALL || mode === MODE_IN_COMMUNICATION)) {
      listener();
    }
  }, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
