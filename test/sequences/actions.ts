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
const RESET_WORD = 'Hmm';
const FORTY_MINUTES_MS = 2_400_000;

const splitWords = (text: string) => text.split(' ');
const pickItem = (items, randomValue) => items[randomValue % items.length];
const pickMeeting = ({ app }, randomValue) => pickItem(listMeetings(app.database, 10), randomValue);

function ignoreWriteError(error) {
  if (!(error instanceof DatabaseWriteError)) {
    throw error;
  }
}

/** Extends the outstanding partial with a sentence. Some repeat, so that TODOs have duplicates. */
function speakPartial(simulation: Simulation, randomValue: number) {
  const { speechRecognizer, services } = simulation.app;
  if (!speechRecognizer.isRecognizing()) {
    return;
  }
  simulation.sentenceCount += 1;
  const padding = randomValue % 8 === 0 ? ' abcdefghijklmnopqrstuvwxyz'.repeat(900) : '';
  const sentence =
    randomValue % 2 === 0
      ? `This is remark ${simulation.sentenceCount}${padding}.`
      : `Sato will send report ${randomValue % 5} by Friday.`;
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
  // A misrecognized word that the next result revises.
  speechRecognizer.emitPartialResult(`${text} um`);
  speechRecognizer.emitPartialResult(text);
}

/** A segment ends with a pause in speech. */
async function speakFinal(simulation: Simulation, randomValue: number) {
  if (simulation.app.speechRecognizer.isRecognizing()) {
    speakPartial(simulation, randomValue);
    simulation.app.speechRecognizer.emitFinalResult(simulation.partial.text);
    simulation.partial = null;
    await simulation.app.clock.advanceTime(1600);
  }
}

/** After a pause, the recognizer starts a new partial without a final. */
async function resetPartial(simulation: Simulation, randomValue: number) {
  const { clock, services, speechRecognizer } = simulation.app;
  const { partial } = simulation;
  const isOutstanding = () =>
    speechRecognizer.isRecognizing() &&
    partial?.sessionCount === speechRecognizer.startCalls.length;
  if (!isOutstanding() || partial.text === RESET_WORD) {
    return;
  }
  await clock.advanceTime(1000 + randomValue);
  if (isOutstanding()) {
    partial.text = RESET_WORD;
    simulation.expectedWordsByMeeting.get(services.listening.getMeetingId()).push(RESET_WORD);
    speechRecognizer.emitPartialResult(RESET_WORD);
  }
}

function changeUtterance(simulation: Simulation, randomValue: number, newText?: string) {
  const { database, services } = simulation.app;
  const utterances = listUtterances(database, pickMeeting(simulation, randomValue)?.id ?? '');
  const utterance = pickItem(utterances, randomValue);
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

function pickTodo(simulation: Simulation, randomValue: number) {
  return pickItem(
    listTodos(simulation.app.database, pickMeeting(simulation, randomValue)?.id ?? ''),
    randomValue,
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
export const ACTIONS: Record<string, (simulation: Simulation, randomValue: number) => unknown> = {
  speakPartial,
  speakFinal,
  resetPartial,
  killAndRelaunch,
  advanceTime: ({ app }, randomValue) =>
    app.clock.advanceTime(pickItem(WAIT_DURATIONS_MS, randomValue)),
  exhaustRetries: ({ app }) => {
    // The timer of a live meeting would make this slow.
    const isListening = app.services.listening.getMeetingId() !== undefined;
    return app.clock.advanceTime(isListening ? 0 : FORTY_MINUTES_MS);
  },
  endSession: ({ app }, randomValue) =>
    app.speechRecognizer.endSession(
      pickItem([undefined, 'noSpeech', 'other', 'interrupted'], randomValue),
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
  resumeMeeting: (simulation, randomValue) => {
    const meeting = pickMeeting(simulation, randomValue);
    if (meeting) {
      simulation.app.services.activator.resumeMeeting(meeting.id);
    }
  },
  endMeeting: (simulation, randomValue) => {
    endMeeting(simulation.app.services, pickMeeting(simulation, randomValue)?.id ?? '').catch(
      ignoreWriteError,
    );
  },
  analyzeNow: (simulation, randomValue) => {
    const meeting = pickMeeting(simulation, randomValue);
    return meeting && simulation.app.services.listening.analyzeNow(meeting.id);
  },
  regenerateWrapUp: (simulation, randomValue) => {
    const meeting = pickMeeting(simulation, randomValue);
    return (
      meeting?.status === 'wrapped' &&
      tryWrite(() => simulation.app.services.analysisQueue.enqueueWrapUp(meeting.id))
    );
  },
  setVisibility: ({ app }, randomValue) =>
    app.platform.setVisibility(pickItem(['background', 'inactive', 'active'], randomValue)),
  setConnected: ({ app }, randomValue) => app.platform.setConnected(randomValue % 2 === 0),
  setStorageFull: ({ app }, randomValue) =>
    Object.assign(app.storage, { isFull: randomValue % 3 === 0 }),
  setNetworkFault: ({ app }, randomValue) =>
    Object.assign(app.analysisClient, {
      fault: pickItem(FAULTS, randomValue),
      latencyMs: pickItem([0, 700, 9000], randomValue),
      maxRequestLength: pickItem([Infinity, 12_000], randomValue),
    }),
  correctUtterance: (simulation, randomValue) =>
    changeUtterance(simulation, randomValue, 'Corrected.'),
  deleteUtterance: changeUtterance,
  editTodo: (simulation, randomValue) => {
    const todo = pickTodo(simulation, randomValue);
    return (
      todo &&
      tryWrite(() =>
        editTodo(simulation.app.services, todo, { ...todo, text: `Edited ${randomValue}` }),
      )
    );
  },
  dismissTodo: (simulation, randomValue) => {
    const todo = pickTodo(simulation, randomValue);
    if (todo && tryWrite(() => deleteTodo(simulation.app.services, todo))) {
      simulation.dismissedTodos.push(todo);
    }
  },
  deleteData: (simulation, randomValue) =>
    randomValue % 4 === 0
      ? deleteAllData(simulation.app.services).catch(ignoreWriteError)
      : tryWrite(() =>
          deleteMeeting(simulation.app.services, pickMeeting(simulation, randomValue)?.id ?? ''),
        ),
};
