import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import type { CalendarDate } from 'domain/calendarDate';
import type { Meeting } from 'domain/meeting';
import { formatMeetingDetails } from 'i18n/format';

const MAX_LARGE_TITLE_LENGTH = 32;

export default function MeetingHeading({
  meeting,
  today,
}: {
  meeting: Meeting;
  today: CalendarDate;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        category={meeting.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
      >
        {meeting.title}
      </AppText>
      <AppText category="caption" tone="hint">
        {formatMeetingDetails(t, meeting, 'weekdayDayTime', today)}
      </AppText>
      {meeting.participants.length > 0 && (
        <AppText category="caption" tone="hint" numberOfLines={2}>
          {t('share.participants', { names: meeting.participants.join(t('format.listSeparator')) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 3, paddingHorizontal: 4, paddingTop: 4, paddingBottom: 12 },
});
