import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ear from 'lucide-react-native/icons/ear';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import LabelTag from 'components/LabelTag';
import NoticeBanner, { type NoticeBannerProps } from 'components/NoticeBanner';
import StatusDot from 'components/StatusDot';
import { GUTTER } from 'constants/layout';
import { isRetryable } from 'domain/analysisFailure';
import type { Meeting, PauseReason } from 'domain/meeting';
import useAnnouncement from 'hooks/useAnnouncement';
import useIsCompactScreen from 'hooks/useIsCompactScreen';
import useQuery from 'hooks/useQuery';
import { useIsListening, useServices, useTransientState } from 'hooks/useRuntime';
import ElapsedTime from 'src/live/ElapsedTime';
import LevelMeter from 'src/live/LevelMeter';
import { extractionStateQuery } from 'stores/queries';

const STATUS_TONES = { listening: 'success', paused: 'basic', reconnecting: 'warning' } as const;
/** After these pauses Resume works without any other step. */
const ROUTINE_PAUSE_REASONS: PauseReason[] = ['background', 'call', 'processKilled'];

type Props = {
  meeting: Meeting;
  /** While the keyboard is open there is no room for the notice. */
  hasNotice: boolean;
};

/** The timer, the status, the input level, and the one notice that matters most right now. */
export default function LiveStatus({ meeting, hasNotice }: Props): ReactElement {
  const { t } = useTranslation();
  const isAiConfigured = useServices().analysisClient !== null;
  const isListening = useIsListening(meeting.id);
  const isConnected = useTransientState(state => state.isConnected);
  const recognitionWarning = useTransientState(state => state.recognitionWarning);
  const isCompact = useIsCompactScreen();
  const hasUnsavedWrites = useTransientState(
    state => state.unsavedTranscript?.meetingId === meeting.id,
  );
  const { failure } = useQuery(extractionStateQuery, { meetingId: meeting.id });

  const isReconnecting =
    isAiConfigured && (!isConnected || (failure !== null && isRetryable(failure)));
  const listeningStatus = isReconnecting ? 'reconnecting' : 'listening';
  const status = isListening ? listeningStatus : 'paused';
  useAnnouncement(t(`live.status.${status}`));

  function getPauseNotice(): NoticeBannerProps | null {
    const reason = hasUnsavedWrites ? 'storageFull' : meeting.pauseReason;
    if (reason === null || reason === 'user') {
      return null;
    }
    const isRoutine = ROUTINE_PAUSE_REASONS.includes(reason);
    return {
      tone: isRoutine ? 'primary' : 'warning',
      icon: isRoutine ? CirclePause : TriangleAlert,
      title: t(`live.pauseReason.${reason}.title`),
      body: t(`live.pauseReason.${reason}.body`),
    };
  }

  function getListeningNotice(): NoticeBannerProps | null {
    if (recognitionWarning === 'recognizerFailing') {
      return {
        tone: 'warning',
        icon: TriangleAlert,
        title: t('live.notice.recognizerFailing'),
        body: t('live.notice.recognizerFailingBody'),
      };
    }
    if (isReconnecting) {
      const body = t(isConnected ? 'live.notice.retrying' : 'live.notice.offline');
      return { tone: 'warning', icon: CloudOff, title: t('live.notice.aiPaused'), body };
    }
    if (recognitionWarning === 'silent') {
      return {
        tone: 'primary',
        icon: Ear,
        title: t('live.notice.silent'),
        body: t('live.notice.silentBody'),
      };
    }
    if (!isAiConfigured) {
      return {
        tone: 'primary',
        icon: Info,
        title: t('live.notice.notConfigured'),
        body: t('live.notice.notConfiguredBody'),
      };
    }
    return null;
  }

  function getFailureNotice(): NoticeBannerProps | null {
    return (
      failure && {
        tone: 'warning',
        icon: TriangleAlert,
        title: t('live.notice.refused'),
        body: t(`wrapUp.failure.${failure}`),
      }
    );
  }

  const notice = (isListening ? getListeningNotice() : getPauseNotice()) ?? getFailureNotice();
  const tone = STATUS_TONES[status];
  return (
    <View style={styles.status}>
      <View style={styles.line}>
        <View style={styles.timeAndTag}>
          <ElapsedTime meeting={meeting} />
          <LabelTag
            text={t(`live.status.${status}`)}
            tone={tone}
            leading={<StatusDot tone={tone} isPulsing={isListening} />}
          />
        </View>
        {!(isCompact && status === 'reconnecting') && <LevelMeter isListening={isListening} />}
      </View>
      {hasNotice && notice && (
        <ScrollView style={styles.notice} alwaysBounceVertical={false}>
          <NoticeBanner {...notice} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 4 },
  // With large text the notice scrolls, so that the panes keep some height.
  notice: { flexGrow: 0, maxHeight: 140 },
  line: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  timeAndTag: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
});
