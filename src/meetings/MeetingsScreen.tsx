import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { StyleService, useStyleSheet } from '@ui-kitten/components';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppIcon from 'components/AppIcon';
import GroupLabel from 'components/GroupLabel';
import IconButton from 'components/IconButton';
import ScreenHeader from 'components/ScreenHeader';
import ScreenLayout from 'components/ScreenLayout';
import TouchTarget from 'components/TouchTarget';
import { CARD_GAP } from 'constants/layout';
import { toLocalDate } from 'domain/calendarDate';
import { getRecencyGroup } from 'domain/grouping';
import useEdgeToEdgeContentStyle from 'hooks/useEdgeToEdgeContentStyle';
import useMeetingDeletion from 'hooks/useMeetingDeletion';
import useMeetingNavigation from 'hooks/useMeetingNavigation';
import useQuery from 'hooks/useQuery';
import { useToday } from 'hooks/useRuntime';
import { formatDate } from 'i18n/format';
import BrandTitle from 'src/meetings/BrandTitle';
import MeetingRow from 'src/meetings/MeetingRow';
import OpenTodosLink from 'src/meetings/OpenTodosLink';
import WelcomeView from 'src/meetings/WelcomeView';
import { type MeetingEntry, meetingListQuery } from 'stores/queries';

const PAGE_SIZE = 20;
const FLOATING_BUTTON_CLEARANCE = 88;

export default function MeetingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyleSheet(styleSheet);
  const contentStyle = useEdgeToEdgeContentStyle(FLOATING_BUTTON_CLEARANCE);
  const insets = useSafeAreaInsets();
  const today = useToday();
  const { openMeeting } = useMeetingNavigation();
  const confirmDeletion = useMeetingDeletion();
  const [limit, setLimit] = useState(PAGE_SIZE);
  // The list stays mounted under every other screen, whose renders take priority.
  const entries = useDeferredValue(useQuery(meetingListQuery, { limit }));
  const hasMeetings = entries.length > 0;

  function getGroupTitle({ meeting }: MeetingEntry): string {
    const group = getRecencyGroup(toLocalDate(meeting.startedAt), today);
    return group === 'older'
      ? formatDate(t, meeting.startedAt, 'month')
      : t(`meetings.group.${group}`);
  }

  function renderEntry({ item, index }: ListRenderItemInfo<MeetingEntry>): ReactElement {
    const previousEntry = entries[index - 1];
    const groupTitle = getGroupTitle(item);
    const startsGroup = !previousEntry || getGroupTitle(previousEntry) !== groupTitle;
    return (
      <View style={!startsGroup && styles.followingRow}>
        {startsGroup && <GroupLabel title={groupTitle} />}
        <MeetingRow {...item} onOpen={openMeeting} onDelete={confirmDeletion} />
      </View>
    );
  }

  return (
    <ScreenLayout>
      <ScreenHeader>
        <BrandTitle />
        {hasMeetings && (
          <IconButton
            icon={Search}
            label={t('search.title')}
            onPress={() => navigation.navigate('Search')}
          />
        )}
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ScreenHeader>
      {hasMeetings ? (
        <>
          <FlashList
            data={entries}
            keyExtractor={entry => entry.meeting.id}
            renderItem={renderEntry}
            ListHeaderComponent={<OpenTodosLink onPress={() => navigation.navigate('OpenTodos')} />}
            contentContainerStyle={contentStyle}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => setLimit(entries.length + PAGE_SIZE)}
          />
          <TouchTarget
            label={t('meetings.new')}
            style={[styles.floatingButton, { marginBottom: insets.bottom }]}
            onPress={() => navigation.navigate('NewMeeting')}
          >
            <AppIcon icon={Plus} tone="control" size={28} />
          </TouchTarget>
        </>
      ) : (
        <WelcomeView onStart={() => navigation.navigate('NewMeeting')} />
      )}
    </ScreenLayout>
  );
}

const styleSheet = StyleService.create({
  followingRow: { paddingTop: CARD_GAP },
  floatingButton: {
    position: 'absolute',
    right: 20,
    bottom: 12,
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: 'color-primary-default',
    boxShadow: 'shadow-floating',
  },
});
