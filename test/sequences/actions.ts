import { DatabaseWriteError, tryWrite } from 'database/database';
import { listMeetings } from 'database/meetingRepository';
import { listTodos } from 'database/todoRepository';
import { listUtterances } from 'database/utteranceRepository';
import { deleteAllData, deleteMeeting, endMeeting } from 'services/meetingService';
import { deleteTodo, editTodo } from 'services/todoService';
import { correctUtterance, deleteUtterance } from 'services/transcriptService';
import { NEW_MEETING, type TestApp } from 'test/createTestApp';

/** The app, and what an observer outside it expects it to have stored. */
export type Simulation = {
  app: TestApp;
  expectedWordsByMeeting: Map<string, string[]>;
  dismissedTodos: { meetingId: string; originalKey: string }[];
  sentenceCount: number;
  startCount: number;
  /** The words of a partial that the recognizer has not finalized. */
  partial: { sessionCount: number; text: string } | null;
};

const FAULTS = ['http400', 'http429', 'http500', 'timeout', 'malformedOutput', null, null];
const WAIT_DURATIONS_MS = [10, 60, 500, 1100, 2000, 12_000, 61_000];
const FORTY_MINUTES_MS = 2_400_000;

const splitWords = (text: string) => text.split(' ');
const pickItem = (items, choice) => items[choice % items.length];
const pickMeeting = ({ app }, choice) => pickItem(listMeetings(app.database, 10), choice);

function ignoreWriteError(error) {
  if (!(error instanceof DatabaseWriteError)) {
    throw error;
  }
}

/** Extends the outstanding partial with a sentence. Some repeat, so that TODOs have duplicates. */
function speakPartial(simulation: Simulation, choice: number) {
  const { speechRecognizer, services } = simulation.app;
  if (!speechRecognizer.isRecognizing()) {
    return;
  }
  simulation.sentenceCount += 1;
  const padding = choice % 8 === 0 ? ' abcdefghijklmnopqrstuvwxyz'.repeat(900) : '';
  const sentence =
    choice % 2 === 0
      ? `Remark ${simulation.sentenceCount}${padding}.`
      : `Sato will send report ${choice % 5} by Friday.`;
  const sessionCount = speechRecognizer.startCalls.length;
  const text =
    simulation.partial?.sessionCount === sessionCount
      ? `${simulation.partial.text} ${sentence}`
      : sentence;
  simulation.partial = { sessionCount, text };
  const meetingId = services.listening.getMeetingId();
  simulation.expectedWordsByMeeting.set(meetingId, [
    ...(simulation.expectedWordsByMeeting.get(meetingId) ?? []),
    ...splitWords(sentence),
  ]);
  speechRecognizer.emitPartialResult(text);
}

/** A segment ends with a pause in speech. */
async function speakFinal(simulation: Simulation, choice: number) {
  if (simulation.app.speechRecognizer.isRecognizing()) {
    speakPartial(simulation, choice);
    simulation.app.speechRecognizer.emitFinalResult(simulation.partial.text);
    simulation.partial = null;
    await simulation.app.clock.advanceTime(1600);
  }
}

function changeUtterance(simulation: Simulation, choice: number, newText?: string) {
  const { database, services } = simulation.app;
  const utterances = listUtterances(database, pickMeeting(simulation, choice)?.id ?? '');
  const utterance = pickItem(utterances, choice);
  if (
    utterance &&
    tryWrite(() =>
      newText
        ? correctUtterance(services, utterance, newText)
        : deleteUtterance(services, utterance),
    )
  ) {
    const wordIndex = utterances
      .slice(0, utterances.indexOf(utterance))
      .flatMap(({ text }) => splitWords(text)).length;
    simulation.expectedWordsByMeeting
      .get(utterance.meetingId)
      .splice(wordIndex, splitWords(utterance.text).length, ...(newText ? [newText] : []));
  }
}

function pickTodo(simulation: Simulation, choice: number) {
  return pickItem(
    listTodos(simulation.app.database, pickMeeting(simulation, choice)?.id ?? ''),
    choice,
  );
}

/** A kill loses the text that is on screen but not stored: the partial, or what storage refused. */
async function killAndRelaunch(simulation: Simulation) {
  const { listeningMeetingId, partialText, unsavedTranscript } =
    simulation.app.transientStore.getState();
  const lostWordCount = [...(unsavedTranscript?.texts ?? []), partialText]
    .filter(Boolean)
    .flatMap(splitWords).length;
  const expectedWords =
    simulation.expectedWordsByMeeting.get(listeningMeetingId ?? unsavedTranscript?.meetingId) ?? [];
  expectedWords.length -= lostWordCount;
  simulation.partial = null;
  simulation.app = await simulation.app.killAndRelaunch();
}

/** Asynchronous taps are not awaited, so that the next action can interleave with them. */
export const ACTIONS: Record<string, (simulation: Simulation, choice: number) => unknown> = {
  speakPartial,
  speakFinal,
  killAndRelaunch,
  advanceTime: ({ app }, choice) => app.clock.advanceTime(pickItem(WAIT_DURATIONS_MS, choice)),
  exhaustRetries: ({ app }) =>
    app.services.listening.getMeetingId() ?? app.clock.advanceTime(FORTY_MINUTES_MS),
  endSession: ({ app }, choice) =>
    app.speechRecognizer.endSession(
      pickItem([undefined, 'noSpeech', 'other', 'interrupted'], choice),
    ),
  stallSession: ({ app }) => app.speechRecognizer.stallSession(),
  startMeeting: simulation => {
    // Requests carry no meeting id, so a unique participant tells the meetings apart.
    simulation.startCount += 1;
    simulation.app.services.activator.startMeeting({
      ...NEW_MEETING,
      participants: [`Guest${simulation.startCount}`],
    });
  },
  pauseMeeting: ({ app }) => {
    app.services.listening.pauseListening();
  },
  resumeMeeting: (simulation, choice) => {
    const meeting = pickMeeting(simulation, choice);
    if (meeting) {
      simulation.app.services.activator.resumeMeeting(meeting.id);
    }
  },
  endMeeting: (simulation, choice) => {
    endMeeting(simulation.app.services, pickMeeting(simulation, choice)?.id ?? '').catch(
      ignoreWriteError,
    );
  },
  analyzeNow: (simulation, choice) => {
    const meeting = pickMeeting(simulation, choice);
    return meeting && simulation.app.services.listening.analyzeNow(meeting.id);
  },
  regenerateWrapUp: (simulation, choice) => {
    const meeting = pickMeeting(simulation, choice);
    return (
      meeting?.status === 'wrapped' &&
      tryWrite(() => simulation.app.services.analysisQueue.enqueueWrapUp(meeting.id))
    );
  },
  setVisibility: ({ app }, choice) =>
    app.platform.setVisibility(pickItem(['background', 'inactive', 'active'], choice)),
  setConnected: ({ app }, choice) => app.platform.setConnected(choice % 2 === 0),
  setStorageFull: ({ app }, choice) => Object.assign(app.storage, { isFull: choice % 3 === 0 }),
  setNetworkFault: ({ app }, choice) =>
    Object.assign(app.analysisClient, {
      fault: pickItem(FAULTS, choice),
      latencyMs: pickItem([0, 700, 9000], choice),
      maxRequestLength: pickItem([Infinity, 12_000], choice),
    }),
  correctUtterance: (simulation, choice) => changeUtterance(simulation, choice, 'Corrected.'),
  deleteUtterance: changeUtterance,
  editTodo: (simulation, choice) => {
    const todo = pickTodo(simulation, choice);
    return (
      todo &&
      tryWrite(() => editTodo(simulation.app.services, todo, { ...todo, text: `Edited ${choice}` }))
    );
  },
  dismissTodo: (simulation, choice) => {
    const todo = pickTodo(simulation, choice);
    return (
      todo &&
      tryWrite(() => deleteTodo(simulation.app.services, todo)) &&
      simulation.dismissedTodos.push(todo)
    );
  },
  deleteData: (simulation, choice) =>
    choice % 4 === 0
      ? deleteAllData(simulation.app.services)
      : deleteMeeting(simulation.app.services, pickMeeting(simulation, choice)?.id ?? ''),
};
