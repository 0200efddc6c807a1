import { StyleService, useStyleSheet } from '@ui-kitten/components';
import isEqual from 'fast-deep-equal';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import CompletionBar from 'components/CompletionBar';
import LabelTag, { type TagTone } from 'components/LabelTag';
import SectionPanel from 'components/SectionPanel';
import StatusDot from 'components/StatusDot';
import { MEETING_TYPE_ICONS } from 'constants/icons';
import { CARD_GAP, RADIUS } from 'constants/layout';
import type { Meeting, MeetingStatus } from 'domain/meeting';
import { formatProgress, getCompletionRate, type Progress } from 'domain/progress';
import { useIsListening, useToday } from 'hooks/useRuntime';
import { formatMeetingDetails } from 'i18n/format';
import IconTile from 'src/meetings/IconTile';
import { layoutStyles } from 'styles/layoutStyles';

const STATUS_TONES: Record<MeetingStatus, TagTone> = {
  live: 'success',
  paused: 'primary',
  ending: 'warning',
  wrapped: 'basic',
  wrapFailed: 'danger',
};

type Props = {
  meeting: Meeting;
  progress: Progress;
  onOpen: (meeting: Meeting) => void;
  onDelete: (meeting: Meeting) => void;
};

function MeetingRow({ meeting, progress, onOpen, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyleSheet(styleSheet);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isListening = useIsListening(meeting.id);
  const status = meeting.status === 'live' && !isListening ? 'paused' : meeting.status;
  const statusText = t(`meetings.status.${status}`);
  const details = formatMeetingDetails(t, meeting, 'dayTime', useToday());

  function handleSwipeOpen(): void {
    swipeableRef.current?.close();
    onDelete(meeting);
  }

  function renderDeleteAction(): ReactElement {
    return (
      <View aria-hidden style={styles.deleteAction}>
        <AppIcon icon={Trash} tone="danger" />
        <AppText category="captionStrong" tone="danger">
          {t('common.delete')}
        </AppText>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.swipeable}
      renderRightActions={renderDeleteAction}
      onSwipeableOpen={handleSwipeOpen}
    >
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={[meeting.title, details, statusText, formatProgress(progress)].join(
          ', ',
        )}
        accessibilityActions={[
          { name: 'activate', label: t('meetings.open') },
          { name: 'delete', label: t('meetings.delete.action') },
        ]}
        // Android reports a keyboard press at (0, 0), which is outside the bounds without a hit slop.
        hitSlop={1}
        style={({ pressed }) => pressed && styles.pressed}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? onDelete(meeting) : onOpen(meeting)
        }
        onLongPress={() => onDelete(meeting)}
        onPress={() => onOpen(meeting)}
      >
        <SectionPanel style={styles.panel}>
          <View style={styles.line}>
            <IconTile icon={MEETING_TYPE_ICONS[meeting.type]} />
            <View style={layoutStyles.fill}>
              <AppText category="subheading" numberOfLines={2}>
                {meeting.title}
              </AppText>
              <AppText category="caption" tone="hint">
                {details}
              </AppText>
            </View>
          </View>
          <View style={[styles.line, styles.statusLine]}>
            <LabelTag
              text={statusText}
              tone={STATUS_TONES[status]}
              leading={isListening && <StatusDot tone="success" isPulsing />}
            />
            <CompletionBar rate={getCompletionRate(progress)} />
            <AppText category="captionStrong" style={layoutStyles.tabularText}>
              {formatProgress(progress)}
            </AppText>
          </View>
        </SectionPanel>
      </Pressable>
    </Swipeable>
  );
}

export default memo(MeetingRow, isEqual);

const styleSheet = StyleService.create({
  swipeable: { overflow: 'visible' },
  pressed: { opacity: 0.6 },
  panel: { gap: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  statusLine: { flexWrap: 'wrap' },
  deleteAction: {
    minWidth: 88,
    marginLeft: CARD_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.card,
    backgroundColor: 'background-danger-color',
  },
});
