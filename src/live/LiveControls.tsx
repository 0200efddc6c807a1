import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from 'components/ActionButton';
import useActionRunner from 'hooks/useActionRunner';
import useActivationFeedback from 'hooks/useActivationFeedback';
import useIsCompactScreen from 'hooks/useIsCompactScreen';
import { useIsListening, useServices } from 'hooks/useRuntime';

type Props = { meetingId: string; isEnding: boolean; onAddTodo: () => void; onEnd: () => void };

export default function LiveControls({
  meetingId,
  isEnding,
  onAddTodo,
  onEnd,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { activator, listening, platform } = useServices();
  const runAction = useActionRunner();
  const showActivationFeedback = useActivationFeedback();
  const isListening = useIsListening(meetingId);
  const hasIcons = !useIsCompactScreen();
  const [isSwitching, setIsSwitching] = useState(false);
  const switchIcon = isListening ? Pause : Play;

  function resumeMeeting(): Promise<void> {
    return runAction(async () =>
      showActivationFeedback(await activator.resumeMeeting(meetingId), resumeMeeting),
    );
  }

  async function toggleListening(): Promise<void> {
    platform.triggerHaptic('light');
    setIsSwitching(true);
    await (isListening ? listening.pauseListening() : resumeMeeting());
    setIsSwitching(false);
  }

  return (
    <>
      <ActionButton
        icon={hasIcons ? switchIcon : undefined}
        title={t(isListening ? 'live.pause' : 'live.resume')}
        variant={isListening ? 'secondary' : 'primary'}
        isBusy={isSwitching}
        style={styles.wideButton}
        onPress={toggleListening}
      />
      <ActionButton
        icon={hasIcons ? Plus : undefined}
        title={t('todos.add')}
        variant="secondary"
        style={styles.wideButton}
        onPress={onAddTodo}
      />
      <ActionButton
        title={t('live.end')}
        label={t('live.endMeeting')}
        variant="inverse"
        isBusy={isEnding}
        style={styles.endButton}
        onPress={onEnd}
      />
    </>
  );
}

const styles = StyleSheet.create({
  wideButton: { flexGrow: 20 },
  // With large text this button wraps to a line of its own, which it then fills.
  endButton: { flexGrow: 1, minWidth: 66 },
});
