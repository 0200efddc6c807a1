import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Meeting } from 'domain/meeting';

export type RootStackParams = {
  Meetings: undefined;
  NewMeeting: { previousMeeting: Meeting; agenda: string[] } | undefined;
  LiveMeeting: { meetingId: string };
  WrapUp: { meetingId: string };
  Summary: { meetingId: string };
  Transcript: { meetingId: string; seq?: number; query?: string };
  OpenTodos: undefined;
  Search: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
