import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import useActionRunner from 'hooks/useActionRunner';
import useActivationFeedback from 'hooks/useActivationFeedback';
import useMeetingNavigation from 'hooks/useMeetingNavigation';
import useOverlay from 'hooks/useOverlay';
import { useServices } from 'hooks/useRuntime';
import type { NewMeeting } from 'services/meetingActivator';
import MicrophoneExplanationSheet from 'src/meetings/MicrophoneExplanationSheet';

type MeetingStart = {
  isStarting: boolean;
  requestStart: (newMeeting: NewMeeting) => Promise<void>;
};

/** Starts a meeting and opens it. The first Start explains the microphone before the system asks. */
export default function useMeetingStart(): MeetingStart {
  const navigation = useNavigation();
  const { activator, flagStorage } = useServices();
  const runAction = useActionRunner();
  const showActivationFeedback = useActivationFeedback();
  const { resetToScreen } = useMeetingNavigation();
  const { closeSheet, openSheet } = useOverlay();
  const [isStarting, setIsStarting] = useState(false);

  async function startMeeting(newMeeting: NewMeeting): Promise<void> {
    // A second tap can reach the form while it is being replaced by the live screen.
    if (!navigation.isFocused()) {
      return;
    }
    setIsStarting(true);
    await runAction(async () => {
      const result = await activator.startMeeting(newMeeting);
      if (result.outcome === 'live') {
        resetToScreen('LiveMeeting', result.meetingId);
      } else {
        showActivationFeedback(result, () => startMeeting(newMeeting));
      }
    });
    setIsStarting(false);
  }

  async function explainOrStart(newMeeting: NewMeeting): Promise<void> {
    Keyboard.dismiss();
    if (await flagStorage.getFlag('microphoneExplanationShown')) {
      await startMeeting(newMeeting);
      return;
    }
    const handleContinue = (): void => {
      closeSheet();
      void runAction(() => flagStorage.setFlag('microphoneExplanationShown'));
      void startMeeting(newMeeting);
    };
    openSheet(<MicrophoneExplanationSheet onContinue={handleContinue} />);
  }

  return { isStarting, requestStart: newMeeting => runAction(() => explainOrStart(newMeeting)) };
}
