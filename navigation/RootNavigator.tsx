import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';

import useAppTheme from 'hooks/useAppTheme';
import useOverlay from 'hooks/useOverlay';
import { useServices } from 'hooks/useRuntime';
import type { RootStackParams } from 'navigation/types';
import LiveMeetingScreen from 'src/live/LiveMeetingScreen';
import MeetingsScreen from 'src/meetings/MeetingsScreen';
import NewMeetingScreen from 'src/meetings/NewMeetingScreen';
import SearchScreen from 'src/search/SearchScreen';
import SettingsScreen from 'src/settings/SettingsScreen';
import SummaryScreen from 'src/summary/SummaryScreen';
import OpenTodosScreen from 'src/todos/OpenTodosScreen';
import TranscriptScreen from 'src/transcript/TranscriptScreen';
import WrapUpScreen from 'src/wrapUp/WrapUpScreen';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Gives each meeting its own instance of a screen, so no state carries over to another. */
function getMeetingId({ params }: { params: { meetingId: string } }): string {
  return params.meetingId;
}

export default function RootNavigator(): ReactElement {
  const theme = useAppTheme();
  const { notificationScheduler } = useServices();
  const { dismissSheet } = useOverlay();
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const [isReady, setIsReady] = useState(false);
  const colors = { ...DefaultTheme.colors, background: theme['background-basic-color-1'] };

  useEffect(() => {
    if (isReady) {
      return notificationScheduler.subscribeToPress(() =>
        dismissSheet(() => navigationRef.navigate('OpenTodos')),
      );
    }
  }, [dismissSheet, isReady, navigationRef, notificationScheduler]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Meetings" component={MeetingsScreen} />
        <Stack.Screen name="NewMeeting" component={NewMeetingScreen} />
        <Stack.Screen name="LiveMeeting" component={LiveMeetingScreen} getId={getMeetingId} />
        <Stack.Screen name="WrapUp" component={WrapUpScreen} getId={getMeetingId} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Transcript" component={TranscriptScreen} />
        <Stack.Screen name="OpenTodos" component={OpenTodosScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
