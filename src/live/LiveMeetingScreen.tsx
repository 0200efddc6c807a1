import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import ScreenHeader from 'components/ScreenHeader';
import ScreenLayout from 'components/ScreenLayout';
import type { TodoEditorModel } from 'components/todo/todoEditorModel';
import type { Todo } from 'domain/todo';
import useActionRunner from 'hooks/useActionRunner';
import useDraftGuard from 'hooks/useDraftGuard';
import useMeetingNavigation from 'hooks/useMeetingNavigation';
import useOverlay from 'hooks/useOverlay';
import { useServices } from 'hooks/useRuntime';
import useScreenMeeting from 'hooks/useScreenMeeting';
import useTodoActions from 'hooks/useTodoActions';
import type { ScreenProps } from 'navigation/types';
import { endMeeting } from 'services/meetingService';
import EndCheckSheet from 'src/live/EndCheckSheet';
import InlineTodoEditor from 'src/live/InlineTodoEditor';
import LiveControls from 'src/live/LiveControls';
import LiveStatus from 'src/live/LiveStatus';
import LiveTranscript from 'src/live/LiveTranscript';
import LowerPane from 'src/live/LowerPane';
import PaneLists from 'src/live/PaneLists';
import TimeLeftTag from 'src/live/TimeLeftTag';

export default function LiveMeetingScreen({
  route,
}: ScreenProps<'LiveMeeting'>): ReactElement | null {
  const { meetingId } = route.params;
  const navigation = useNavigation();
  const services = useServices();
  const runAction = useActionRunner();
  const { resetToScreen } = useMeetingNavigation();
  const { openSheet } = useOverlay();
  const { createAddModel, createEditModel } = useTodoActions();
  const meeting = useScreenMeeting(meetingId);
  const [editorModel, setEditorModel] = useState<TodoEditorModel | null>(null);
  const [hasDraft, setHasDraft] = useState(false);
  const [isEnding, setIsEnding] = useState(false);
  const confirmDiscard = useDraftGuard(hasDraft);
  const isTyping = useKeyboardState(state => state.isVisible) && editorModel !== null;
  const editTodo = useCallback(
    (todo: Todo) => setEditorModel(createEditModel(todo)),
    [createEditModel],
  );

  async function finishMeeting(): Promise<void> {
    setIsEnding(true);
    await runAction(async () => {
      await endMeeting(services, meetingId);
      resetToScreen('WrapUp', meetingId);
    });
    setIsEnding(false);
  }

  function openEndCheck(): void {
    setEditorModel(null);
    services.listening.analyzeNow(meetingId);
    openSheet(
      <EndCheckSheet
        meetingId={meetingId}
        createEditModel={createEditModel}
        onEnd={finishMeeting}
      />,
    );
  }

  if (!meeting) {
    return null;
  }
  const controls = (
    <LiveControls
      meetingId={meetingId}
      isEnding={isEnding}
      onAddTodo={() => confirmDiscard(() => setEditorModel(createAddModel(meetingId)))}
      onEnd={() => confirmDiscard(openEndCheck)}
    />
  );
  const editor = editorModel && (
    <InlineTodoEditor
      key={editorModel.key}
      model={editorModel}
      onClose={() => setEditorModel(null)}
      onDraftChange={setHasDraft}
    />
  );
  return (
    <ScreenLayout footer={isTyping ? null : controls}>
      <ScreenHeader title={meeting.title} onBack={navigation.goBack}>
        <TimeLeftTag meeting={meeting} />
      </ScreenHeader>
      <LiveStatus meeting={meeting} hasNotice={!isTyping} />
      <LiveTranscript meetingId={meetingId} />
      <LowerPane editor={editor}>
        <PaneLists
          meetingId={meetingId}
          seriesId={meeting.seriesId}
          startedAt={meeting.startedAt}
          onEdit={editTodo}
        />
      </LowerPane>
    </ScreenLayout>
  );
}
