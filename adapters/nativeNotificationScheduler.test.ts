import { setImmediate } from 'node:timers/promises';

import { Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';

import { createNativeNotificationScheduler } from 'adapters/nativeNotificationScheduler';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  EventType: { DISMISSED: 0, PRESS: 1, DELIVERED: 3 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    cancelAllNotifications: jest.fn(),
    cancelTriggerNotifications: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const notifeeMock = jest.mocked(notifee);

function createTestNotification(id: string, delayMs = 60_000) {
  return { id, triggerTime: new Date(Date.now() + delayMs), title: 'Due today', body: '2 TODOs' };
}

/** Returns a set that tracks the ids of the scheduled notifications. */
function trackScheduledIds() {
  const scheduledIds = new Set<string>();
  notifeeMock.createTriggerNotification.mockImplementation(async ({ id }) => {
    scheduledIds.add(id!);
    return id!;
  });
  notifeeMock.cancelTriggerNotifications.mockImplementation(async () => scheduledIds.clear());
  notifeeMock.cancelAllNotifications.mockImplementation(async () => scheduledIds.clear());
  return scheduledIds;
}

beforeEach(() => {
  jest.resetAllMocks();
});

describe.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])('with authorizationStatus %i', (authorizationStatus, expected) => {
  const settings = { authorizationStatus } as NotificationSettings;

  test(`requestPermission resolves with ${expected}`, async () => {
    notifeeMock.requestPermission.mockResolvedValueOnce(settings);

    expect(await createNativeNotificationScheduler().requestPermission()).toBe(expected);
  });

  test(`hasPermission resolves with ${expected}`, async () => {
    notifeeMock.getNotificationSettings.mockResolvedValueOnce(settings);

    expect(await createNativeNotificationScheduler().hasPermission()).toBe(expected);
  });
});

describe('replaceNotifications', () => {
  test('schedules without an exact alarm', async () => {
    const notification = createTestNotification('first');

    await createNativeNotificationScheduler().replaceNotifications([notification], 'Reminders');

    expect(notifeeMock.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'first', title: 'Due today', body: '2 TODOs' }),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.triggerTime.getTime(),
        alarmManager: false,
      },
    );
  });

  test.each([
    ['android', 'R&amp;D &lt;b>plan<br>Sato'],
    ['ios', 'R&D <b>plan\nSato'],
  ] as const)('keeps markup as text on %s', async (os, expectedText) => {
    jest.replaceProperty(Platform, 'OS', os);
    const text = 'R&D <b>plan\nSato';
    const notification = { ...createTestNotification('first'), title: text, body: text };

    await createNativeNotificationScheduler().replaceNotifications([notification], 'Reminders');

    expect(notifeeMock.createTriggerNotification.mock.lastCall?.[0]).toMatchObject({
      title: expectedText,
      body: expectedText,
    });
  });

  test('names the Android channel', async () => {
    await createNativeNotificationScheduler().replaceNotifications([], 'リマインダー');

    expect(notifeeMock.createChannel.mock.lastCall?.[0].name).toBe('リマインダー');
  });

  test('removes the previous notifications', async () => {
    const scheduledIds = trackScheduledIds();
    const scheduler = createNativeNotificationScheduler();
    await scheduler.replaceNotifications([createTestNotification('first')], 'Reminders');

    await scheduler.replaceNotifications([createTestNotification('second')], 'Reminders');

    expect([...scheduledIds]).toEqual(['second']);
  });

  test('skips a triggerTime in the past', async () => {
    const scheduledIds = trackScheduledIds();
    const notifications = [createTestNotification('past', -1), createTestNotification('future')];

    await createNativeNotificationScheduler().replaceNotifications(notifications, 'Reminders');

    expect([...scheduledIds]).toEqual(['future']);
  });

  test('runs after a previous call rejected', async () => {
    const scheduledIds = trackScheduledIds();
    const scheduler = createNativeNotificationScheduler();
    notifeeMock.createChannel.mockRejectedValueOnce(new Error('Native failure'));

    await Promise.allSettled([
      scheduler.replaceNotifications([createTestNotification('first')], 'Reminders'),
      scheduler.replaceNotifications([createTestNotification('second')], 'Reminders'),
    ]);

    expect([...scheduledIds]).toEqual(['second']);
  });
});

test('cancelNotifications also removes those of a replacement in progress', async () => {
  const scheduledIds = trackScheduledIds();
  const scheduler = createNativeNotificationScheduler();

  await Promise.all([
    scheduler.replaceNotifications([createTestNotification('first')], 'Reminders'),
    scheduler.cancelNotifications(),
  ]);

  expect(scheduledIds.size).toBe(0);
});

describe('subscribeToPress', () => {
  test.each([
    ['onForegroundEvent', 'PRESS', 1],
    ['onBackgroundEvent', 'PRESS', 1],
    ['onForegroundEvent', 'DELIVERED', 0],
    ['onBackgroundEvent', 'DISMISSED', 0],
  ] as const)('%s with %s gives callCount=%i', async (method, eventName, callCount) => {
    const listener = jest.fn();
    createNativeNotificationScheduler().subscribeToPress(listener);
    const [emitEvent] = notifeeMock[method].mock.lastCall!;

    await emitEvent({ type: EventType[eventName], detail: {} });

    expect(listener).toHaveBeenCalledTimes(callCount);
  });

  test('reports the press that launched the app', async () => {
    notifeeMock.getInitialNotification.mockResolvedValue({
      notification: {},
      pressAction: { id: 'default' },
    });
    const listener = jest.fn();

    createNativeNotificationScheduler().subscribeToPress(listener);
    await setImmediate();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
