import type { NotificationScheduler, ScheduledNotification } from 'services/dependencies';
import { createEmitter } from 'utils/emitter';

export type FakeNotificationScheduler = NotificationScheduler & {
  isPermissionGranted: boolean;
  notifications: ScheduledNotification[];
  emitPress: () => void;
};

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const presses = createEmitter();
  const scheduler: FakeNotificationScheduler = {
    isPermissionGranted: true,
    notifications: [],
    requestPermission: async () => scheduler.isPermissionGranted,
    hasPermission: async () => scheduler.isPermissionGranted,
    replaceNotifications: async notifications => {
      scheduler.notifications = notifications;
    },
    cancelNotifications: async () => {
      scheduler.notifications = [];
    },
    subscribeToPress: presses.subscribe,
    emitPress: presses.emit,
  };
  return scheduler;
}
