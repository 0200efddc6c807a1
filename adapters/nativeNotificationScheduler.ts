import { Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';

import type { NotificationScheduler, ScheduledNotification } from 'services/dependencies';
import { createEmitter, type Unsubscribe } from 'utils/emitter';

const CHANNEL_ID = 'reminders';
// A drawable in android/app/src/main/res.
const SMALL_ICON_NAME = 'ic_notification';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android, notify-kit parses the title and the body as HTML. */
function escapeNotificationText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;
}

async function scheduleNotification({
  id,
  triggerTime,
  title,
  body,
}: ScheduledNotification): Promise<void> {
  const timestamp = triggerTime.getTime();
  // createTriggerNotification throws if `timestamp` is not in the future.
  if (timestamp <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeNotificationText(title),
      body: escapeNotificationText(body),
      android: {
        channelId: CHANNEL_ID,
        smallIcon: SMALL_ICON_NAME,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    // The default, an exact alarm, needs the SCHEDULE_EXACT_ALARM permission.
    { type: TriggerType.TIMESTAMP, timestamp, alarmManager: false },
  );
}

async function replaceNotifications(
  notifications: ScheduledNotification[],
  channelName: string,
): Promise<void> {
  await notifee.cancelTriggerNotifications();
  await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
  for (const notification of notifications) {
    await scheduleNotification(notification);
  }
}

/** Create one per JavaScript runtime, at start-up: it registers the background event handler. */
export function createNativeNotificationScheduler(): NotificationScheduler {
  const pressEmitter = createEmitter();
  let lastOperation = Promise.resolve();

  // A replacement is several native calls, so an overlapping cancellation would miss some of them.
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  function handleEvent({ type }: Event): void {
    if (type === EventType.PRESS) {
      pressEmitter.emit();
    }
  }

  async function emitLaunchPress(): Promise<void> {
    if (await notifee.getInitialNotification()) {
      pressEmitter.emit();
    }
  }

  function subscribeToPress(listener: () => void): Unsubscribe {
    void emitLaunchPress();
    return pressEmitter.subscribe(listener);
  }

  notifee.onForegroundEvent(handleEvent);
  // A press that brings the app to the foreground arrives as a background event.
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    replaceNotifications: (notifications, channelName) =>
      enqueueOperation(() => replaceNotifications(notifications, channelName)),
    cancelNotifications: () => enqueueOperation(() => notifee.cancelAllNotifications()),
    subscribeToPress,
  };
}
