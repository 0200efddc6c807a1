import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { isInProgress, type Meeting } from 'domain/meeting';

type MeetingNavigation = {
  openMeeting: (meeting: Meeting) => void;
  /** Shows the screen directly above the meetings list, so that Back leads there. */
  resetToScreen: (name: 'LiveMeeting' | 'WrapUp', meetingId: string) => void;
};

export default function useMeetingNavigation(): MeetingNavigation {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openMeeting: meeting =>
        navigation.navigate(
          isInProgress(meeting) ? 'LiveMeeting' : 'WrapUp',
          { meetingId: meeting.id },
          { pop: true },
        ),
      resetToScreen: (name, meetingId) =>
        navigation.dispatch(state =>
          CommonActions.reset({
            routes: [
              { name: 'Meetings', key: state.routes[0]?.key },
              { name, params: { meetingId } },
            ],
          }),
        ),
    }),
    [navigation],
  );
}
