import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Meeting } from 'domain/meeting';
import useQuery from 'hooks/useQuery';
import { meetingQuery } from 'stores/queries';

/** Returns the meeting that a screen is about, and leaves the screen once it is deleted. */
export default function useScreenMeeting(meetingId: string): Meeting | undefined {
  const navigation = useNavigation();
  const meeting = useQuery(meetingQuery, { meetingId });
  const shouldLeave = useIsFocused() && !meeting;
  useEffect(() => {
    if (shouldLeave) {
      navigation.goBack();
    }
  }, [navigation, shouldLeave]);
  return meeting;
}
