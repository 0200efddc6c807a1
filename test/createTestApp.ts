import { listJobs } from 'database/jobRepository';
import { getMeeting } from 'database/meetingRepository';
import { listTodos } from 'database/todoRepository';
import { listUtterances } from 'database/utteranceRepository';
import { getWrapUp } from 'database/wrapUpRepository';
import { createFakeDependencies } from 'dev/fakes/fakeDependencies';
import type { RecognizerProfile } from 'dev/fakes/fakeSpeechRecognizer';
import { createInProcessClient } from 'dev/fakes/inProcessClient';
import { createMemoryStorage } from 'dev/fakes/memoryStorage';
import { createVirtualClock } from 'dev/fakes/virtualClock';
import type { Language } from 'domain/meeting';
import type { AnalysisClient } from 'services/analysisClient';
import type { NewMeeting } from 'services/meetingActivator';
import { endMeeting } from 'services/meetingService';
import { startAppRuntime } from 'stores/appRuntime';

export const NEW_MEETING: NewMeeting = {
  title: 'Acme renewal',
  type: 'general',
  granularity: 'normal',
  language: 'en',
  participants: [],
  agenda: [],
  plannedDurationSec: null,
};

type Options = {
  /** Local time. The default is a Wednesday. */
  startTime?: string;
  recognizerProfile?: RecognizerProfile;
  deviceLanguage?: Language;
  analysisClient?: AnalysisClient | null;
  fileBytes?: Uint8Array;
};

/** The real services on real SQLite and a virtual clock. Getters read the last started meeting. */
export async function createTestApp(options: Options = {}) {
  const { startTime = '2027-01-13T10:00', analysisClient, fileBytes, ...deviceOptions } = options;
  const clock = createVirtualClock(new Date(startTime));
  const storage = await createMemoryStorage(fileBytes);
  const dependencies = createFakeDependencies({
    ...deviceOptions,
    clock,
    openConnection: storage.openConnection,
    analysisClient: analysisClient ?? createInProcessClient(),
  });
  const runtime = startAppRuntime(
    analysisClient === null ? { ...dependencies, analysisClient } : dependencies,
  );
  const { services } = runtime;
  const { database } = services;

  const app = {
    ...dependencies,
    ...runtime,
    clock,
    storage,
    database,
    meetingId: '',
    getMeeting: () => getMeeting(database, app.meetingId),
    getUtterances: () => listUtterances(database, app.meetingId),
    getTranscript: () => app.getUtterances().map(utterance => utterance.text),
    getTodos: () => listTodos(database, app.meetingId),
    getWrapUp: () => getWrapUp(database, app.meetingId),
    getJobs: () => listJobs(database, app.meetingId),
    getRequests: () => dependencies.analysisClient.calls.map(call => call.request),
    getWrapUpRequests: () => app.getRequests().filter(request => 'chunkSummaries' in request),
    hasTextInFile: (text: string) => Buffer.from(storage.readFileBytes()).includes(text),

    async startMeeting(overrides: Partial<NewMeeting> = {}) {
      const result = await services.activator.startMeeting({ ...NEW_MEETING, ...overrides });
      app.meetingId = result.outcome === 'live' ? result.meetingId : app.meetingId;
      return result;
    },
    async speakTexts(...texts: string[]) {
      for (const text of texts) {
        // A long advance of the clock can end during a restart of the recognizer.
        await clock.advanceTime(dependencies.speechRecognizer.isRecognizing() ? 0 : 100);
        dependencies.speechRecognizer.emitFinalResult(text);
      }
      await clock.advanceTime(0);
    },
    async speakAndAnalyze(...texts: string[]) {
      await app.speakTexts(...texts);
      services.listening.analyzeNow(app.meetingId);
      await clock.advanceTime(0);
    },
    pauseMeeting: () => Promise.all([services.listening.pauseListening(), clock.advanceTime(1000)]),
    resumeMeeting: () => services.activator.resumeMeeting(app.meetingId),
    endMeeting: () => Promise.all([endMeeting(services, app.meetingId), clock.advanceTime(1000)]),

    /** Launches a new app on the file as it is now. Nothing that is only in memory survives. */
    async killAndRelaunch() {
      const bytesAtKill = storage.readFileBytes();

      storage.file.close();
      const relaunchedApp = await createTestApp({
        ...options,
        startTime: clock.getCurrentTime().toISOString(),
        fileBytes: bytesAtKill,
      });
      await relaunchedApp.clock.advanceTime(0);
      return Object.assign(relaunchedApp, { meetingId: app.meetingId });
    },
  };
  return app;
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

export async function startTestMeeting(options: Options = {}, meeting: Partial<NewMeeting> = {}) {
  const app = await createTestApp(options);
  await app.startMeeting(meeting);
  return app;
}

/** Returns distinct utterances in which the fake model finds nothing. */
export function createFillerTexts(count: number, length = 20) {
  return Array.from({ length: count }, (_, index) => `Filler ${index} `.padEnd(length, 'x'));
}
