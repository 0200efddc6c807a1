import isEqual from 'fast-deep-equal';

import { countOpenTodosByDueDate } from 'database/todoRepository';
import { addDays, toLocalDate, toLocalTime } from 'domain/calendarDate';
import { getTranslator } from 'i18n/config';
import type { ScheduledNotification } from 'services/dependencies';
import type { ServiceContext } from 'services/serviceContext';
import { getSettings } from 'services/settingsService';

const REMINDER_HOUR = 9;
/** iOS keeps at most this many scheduled notifications. */
const MAX_REMINDER_COUNT = 64;

export type ReminderService = {
  /** Makes the scheduled notifications match the open TODOs. */
  syncReminders: () => Promise<void>;
  /** Also removes the notifications that are displayed. */
  clearReminders: () => Promise<void>;
};

/** A reminder has a count and no meeting text, because lock screens are public. */
function buildReminders(context: ServiceContext): ScheduledNotification[] {
  if (!getSettings(context).remindersEnabled) {
    return [];
  }
  const t = getTranslator(context.platform.getDeviceLanguage());
  const now = context.clock.getCurrentTime();
  const today = toLocalDate(now);
  const firstDate = now < toLocalTime(today, REMINDER_HOUR) ? today : addDays(today, 1);
  return countOpenTodosByDueDate(context.database, firstDate, MAX_REMINDER_COUNT).map(day => ({
    id: `due-${day.dueDate}`,
    triggerTime: toLocalTime(day.dueDate, REMINDER_HOUR),
    title: t('todos.reminder.title', { count: day.todoCount }),
    body: t('todos.reminder.body'),
  }));
}

export function createReminderService(context: ServiceContext): ReminderService {
  const { notificationScheduler, platform } = context;
  /** Null while it is unknown what the system has scheduled. */
  let scheduledReminders: ScheduledNotification[] | null = null;
  let lastOperation = Promise.resolve();

  // The scheduler's calls are asynchronous, so an older list could otherwise finish last.
  function runInOrder(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation).catch(() => {
      // The next change or foreground schedules the whole list again.
      scheduledReminders = null;
    });
    return lastOperation;
  }

  return {
    syncReminders: () => {
      const reminders = buildReminders(context);
      const t = getTranslator(platform.getDeviceLanguage());
      return runInOrder(async () => {
        if (!isEqual(reminders, scheduledReminders)) {
          await notificationScheduler.replaceNotifications(reminders, t('settings.reminders'));
          scheduledReminders = reminders;
        }
      });
    },
    clearReminders: () => runInOrder(() => notificationScheduler.cancelNotifications()),
  };
}
