import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import ActionButton from 'components/ActionButton';
import IconButton from 'components/IconButton';
import MeetingHeading from 'components/MeetingHeading';
import NoticeBanner from 'components/NoticeBanner';
import ScreenHeader from 'components/ScreenHeader';
import ScreenLayout from 'components/ScreenLayout';
import type { Meeting } from 'domain/meeting';
import useActionRunner from 'hooks/useActionRunner';
import useAnnouncement from 'hooks/useAnnouncement';
import useQuery from 'hooks/useQuery';
import { useServices, useToday, useTransientState } from 'hooks/useRuntime';
import useScreenMeeting from 'hooks/useScreenMeeting';
import { formatWrapUpText } from 'i18n/shareText';
import type { ScreenProps } from 'navigation/types';
import SummaryLink from 'src/wrapUp/SummaryLink';
import useWrapUpActions from 'src/wrapUp/useWrapUpActions';
import WrapUpFailure from 'src/wrapUp/WrapUpFailure';
import WrapUpProgress from 'src/wrapUp/WrapUpProgress';
import WrapUpSections from 'src/wrapUp/WrapUpSections';
import { carriedOverTodosQuery, todosQuery, wrapUpQuery } from 'stores/queries';
import { layoutStyles } from 'styles/layoutStyles';

function MeetingWrapUp({ meeting }: { meeting: Meeting }): ReactElement {
  const meetingId = meeting.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const runAction = useActionRunner();
  const today = useToday();

  const { wrapUp, hasTranscript, nextJob } = useQuery(wrapUpQuery, { meetingId });
  const isBlockedByStorage = useTransientState(state => state.isAnalysisBlockedByStorage);
  const { openMenu, requestRegeneration, startFollowUp } = useWrapUpActions(meeting, wrapUp);
  useAnnouncement(t(`meetings.status.${meeting.status}`));

  const failure = nextJob && isBlockedByStorage ? 'storageFull' : nextJob?.lastFailure;
  const isGenerating = meeting.status === 'ending' && !failure;
  const isRetryScheduled = meeting.status === 'ending' && !isBlockedByStorage;
  const heading = <MeetingHeading meeting={meeting} today={today} />;

  function shareWrapUp(): Promise<void> {
    const todos = todosQuery.read(services, { meetingId });
    const carriedOverTodos = carriedOverTodosQuery.read(services, meeting);
    return services.platform.shareText(formatWrapUpText(meeting, wrapUp, todos, carriedOverTodos));
  }

  const listHeader = (
    <>
      {heading}
      <View style={layoutStyles.stack}>
        {failure && (
          <WrapUpFailure
            wrapUp={wrapUp}
            failure={failure}
            nextAttemptAt={isRetryScheduled ? nextJob?.nextAttemptAt : undefined}
          />
        )}
        {!hasTranscript && (
          <NoticeBanner
            tone="primary"
            icon={Info}
            title={t('wrapUp.nothingTranscribed.title')}
            body={t('wrapUp.nothingTranscribed.body')}
          />
        )}
        <SummaryLink
          meetingId={meetingId}
          onPress={() => navigation.navigate('Summary', { meetingId })}
        />
      </View>
    </>
  );
  const footer = (
    <>
      <ActionButton
        icon={TextAlignStart}
        title={t('wrapUp.viewTranscript')}
        variant="secondary"
        style={styles.footerButton}
        onPress={() => navigation.navigate('Transcript', { meetingId })}
      />
      {!isGenerating && (
        <ActionButton
          icon={Share}
          title={t('common.share')}
          variant={wrapUp.generatedAt ? 'primary' : 'secondary'}
          style={styles.footerButton}
          onPress={() => runAction(shareWrapUp)}
        />
      )}
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <ScreenHeader title={t('wrapUp.title')} onBack={navigation.goBack}>
        {meeting.status === 'wrapped' && hasTranscript && (
          <IconButton
            icon={RefreshCw}
            label={t('wrapUp.regenerate')}
            onPress={requestRegeneration}
          />
        )}
        {!isGenerating && (
          <IconButton icon={Ellipsis} label={t('wrapUp.more')} onPress={openMenu} />
        )}
      </ScreenHeader>
      {isGenerating ? (
        <ScrollView tabIndex={0} contentContainerStyle={layoutStyles.scrollContent}>
          {heading}
          <WrapUpProgress isCheckingTodos={nextJob?.kind === 'todoChunk'} />
        </ScrollView>
      ) : (
        <WrapUpSections
          meeting={meeting}
          wrapUp={wrapUp}

          header={listHeader}
          onStartFollowUp={startFollowUp}
        />
      )}
    </ScreenLayout>
  );
}

export default function WrapUpScreen({ route }: ScreenProps<'WrapUp'>): ReactElement | null {
  const meeting = useScreenMeeting(route.params.meetingId);
  return meeting ? <MeetingWrapUp meeting={meeting} /> : null;
}

const styles = StyleSheet.create({
  footerButton: { flexGrow: 1, minWidth: 104 },
});
