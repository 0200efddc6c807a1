import { compactIfDue } from 'database/compaction';
import { openDatabase } from 'database/openDatabase';
import { type AnalysisQueue, createAnalysisQueue } from 'services/analysis/analysisQueue';
import type { AppDependencies } from 'services/dependencies';
import { createListeningService, type ListeningService } from 'services/listening/listeningService';
import { createWriteBuffer, type WriteBuffer } from 'services/listening/writeBuffer';
import { createMeetingActivator, type MeetingActivator } from 'services/meetingActivator';
import { pauseKilledMeeting } from 'services/meetingService';
import { createReminderService, type ReminderService } from 'services/reminderService';
import type { ServiceContext } from 'services/serviceContext';
import type { Unsubscribe } from 'utils/emitter';

/** The dependencies and the services that have state. Stateless services are functions of this. */
export type AppServices = ServiceContext & {
  activator: MeetingActivator;
  analysisQueue: AnalysisQueue;
  listening: ListeningService;
  reminders: ReminderService;
  writeBuffer: WriteBuffer;
  dispose: () => void;
};

function subscribeToEvents(services: AppServices): Unsubscribe[] {
  const { analysisQueue, database, listening, platform, reminders, reportState, writeBuffer } =
    services;
  return [
    platform.subscribeToAppVisibility(visibility => {
      if (visibility === 'background') {
        listening.interruptListening('background');
        compactIfDue(database);
      } else if (visibility === 'active') {
        writeBuffer.flush();
        analysisQueue.retryAllMeetings();
        void reminders.syncReminders();
      }
    }),
    platform.subscribeToConnectivity(isConnected => {
      reportState({ isConnected });
      if (isConnected) {
        analysisQueue.retryAllMeetings();
      }
    }),
    database.subscribe(changedTables => {
      if (changedTables.includes('pendingAnalyses')) {
        reportState({ isAnalysisBlockedByStorage: false });
      }
      if (changedTables.includes('todos') || changedTables.includes('settings')) {
        void reminders.syncReminders();
      }
    }),
  ];
}

/** Opens the database, which can throw, and resumes the work that the last process left. */
export function startServices(
  { openConnection, ...dependencies }: AppDependencies,
  reportState: ServiceContext['reportState'],
): AppServices {
  const database = openDatabase(openConnection());
  const context: ServiceContext = { ...dependencies, database, reportState };
  const analysisQueue = createAnalysisQueue(context);
  const writeBuffer = createWriteBuffer(context);
  const listening = createListeningService(context, analysisQueue, writeBuffer);
  const services: AppServices = {
    ...context,
    activator: createMeetingActivator(context, listening, writeBuffer),
    analysisQueue,
    listening,
    reminders: createReminderService(context),
    writeBuffer,
    dispose: () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      listening.dispose();
      analysisQueue.cancelAllMeetings();
      database.close();
    },
  };
  const subscriptions = subscribeToEvents(services);

  pauseKilledMeeting(services);
  analysisQueue.retryAllMeetings();
  void services.reminders.syncReminders();
  return services;
}
