import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { systemClock } from 'adapters/systemClock';
import { openDatabase } from 'database/openDatabase';
import { createFakeDependencies } from 'dev/fakes/fakeDependencies';
import { createInProcessClient } from 'dev/fakes/inProcessClient';
import { createMemoryStorage } from 'dev/fakes/memoryStorage';
import { insertMeeting, type MeetingSeed } from 'dev/samples/insertMeeting';
import type { Language } from 'domain/meeting';
import type { AppDependencies } from 'services/dependencies';

import App from '../App';

/** Covers a sheet's transition, the recognizer's answer to stop() and the double tap interval. */
const INTERACTION_DURATION_MS = 500;

type Options = {
  /** Local time. The default is a Wednesday. */
  startTime?: string;
  deviceLanguage?: Language;
  meetings?: Partial<MeetingSeed>[];

  overrides?: Partial<AppDependencies>;
};

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });
  await advanceTime(INTERACTION_DURATION_MS);
}

export async function fillField(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function endMeeting() {
  await pressControl('End meeting');
  await pressControl('End meeting');
}

/** Renders the real App on real SQLite, with Jest's fake timers and fakes for the phone. */
export async function renderApp({
  startTime = '2027-01-13T10:00',
  deviceLanguage,
  meetings = [],

  overrides,
}: Options = {}) {
  const storage = await createMemoryStorage();
  jest.useFakeTimers({ now: new Date(startTime), doNotFake: ['hrtime'] });
  const database = openDatabase(storage.openConnection());
  meetings.forEach(seed =>
    insertMeeting(database, { startedAt: '2027-01-12T01:00:00.000Z', ...seed }),
  );
  const dependencies = createFakeDependencies({
    clock: systemClock,
    openConnection: storage.openConnection,
    analysisClient: createInProcessClient(),
    deviceLanguage,
  });
  await dependencies.flagStorage.setFlag('microphoneExplanationShown');
  render(<App dependencies={{ ...dependencies, ...overrides }} />);
  await advanceTime(INTERACTION_DURATION_MS);

  return {
    ...dependencies,
    database,
    storage,
    speakTexts: (...texts: string[]) =>
      act(async () => texts.forEach(dependencies.speechRecognizer.emitFinalResult)),
  };
}

export async function renderLiveMeeting(options?: Options) {
  const app = await renderApp(options);
  await pressControl('Start meeting');
  await pressControl('Start');
  return app;
}

/** Opens the screen of a stored meeting: its wrap-up, or the live screen if it is paused. */
export async function renderStoredMeeting(seed: Partial<MeetingSeed>, options?: Options) {
  const app = await renderApp({ ...options, meetings: [{ title: 'Acme renewal', ...seed }] });
  await pressControl(/^Acme renewal/);
  return app;
}
