import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { getMeeting } from 'database/meetingRepository';
import { listTodos } from 'database/todoRepository';
import { listUtterances } from 'database/utteranceRepository';
import { getWrapUp } from 'database/wrapUpRepository';
import { createFakeDependencies } from 'dev/fakes/fakeDependencies';
import { createMemoryStorage } from 'dev/fakes/memoryStorage';
import { createVirtualClock } from 'dev/fakes/virtualClock';
import type { Transcript } from 'dev/replay/transcriptFile';
import type { Meeting } from 'domain/meeting';
import { removeDuplicateTexts, toSingleLine, truncateText } from 'domain/text';
import type { Todo } from 'domain/todo';
import type { Utterance } from 'domain/utterance';
import type { WrapUp } from 'domain/wrapUp';
import type { AnalysisClient } from 'services/analysisClient';
import { endMeeting } from 'services/meetingService';
import { startAppRuntime } from 'stores/appRuntime';

/** The time between utterances of a transcript without offsets. */
const DEFAULT_INTERVAL_MS = 5000;
const TIME_STEP_MS = 1000;

type StoredRecords = {
  meeting: Meeting;
  utterances: Utterance[];
  todos: Todo[];
  wrapUp: WrapUp;
};

export type Replay = {
  records: StoredRecords;
  /** For each TODO, the index in the file of its source utterance, or -1 if it has none. */
  sourceIndexes: number[];
};

/** Runs `transcript` from Start to the wrap-up. Virtual time stands still during each request. */
export async function replayTranscript(
  transcript: Transcript,
  analysisClient: AnalysisClient,
): Promise<Replay> {
  const clock = createVirtualClock(new Date());
  const storage = await createMemoryStorage();
  const dependencies = createFakeDependencies({
    clock,
    openConnection: storage.openConnection,
    analysisClient,
  });
  const { speechRecognizer } = dependencies;
  const { services, dispose } = startAppRuntime(dependencies);
  const { database } = services;

  async function advanceAfterRequests(durationMs: number): Promise<void> {
    await clock.advanceTime(0);
    while (dependencies.analysisClient.calls.some(call => !call.result)) {
      await waitForTimeout(1);
    }
    await clock.advanceTime(durationMs);
  }

  const activation = await services.activator.startMeeting({
    title: toSingleLine(transcript.title),
    type: 'general',
    granularity: 'normal',
    language: transcript.language,
    participants: removeDuplicateTexts(transcript.participants.map(toSingleLine).filter(Boolean)),
    agenda: [],
    plannedDurationSec: null,
  });
  if (activation.outcome !== 'live') {
    throw new Error(`The meeting did not start: outcome=${activation.outcome}`);
  }
  const { meetingId } = activation;

  const lastSeqByIndex: number[] = [];
  for (const { text, offsetSec } of transcript.utterances) {
    const intervalMs =
      typeof offsetSec === 'number'
        ? Math.round(offsetSec * 1000) - clock.getMonotonicMs()
        : DEFAULT_INTERVAL_MS;
    await advanceAfterRequests(Math.max(intervalMs, 0));
    while (!speechRecognizer.isRecognizing()) {
      await clock.advanceTime(TIME_STEP_MS);
    }
    speechRecognizer.emitPartialResult(truncateText(text, Math.floor(text.length / 2)));
    speechRecognizer.emitFinalResult(text);
    lastSeqByIndex.push(getMeeting(database, meetingId).lastUtteranceSeq);
  }

  await Promise.all([endMeeting(services, meetingId), clock.advanceTime(TIME_STEP_MS)]);
  while (getMeeting(database, meetingId).status === 'ending') {
    await advanceAfterRequests(TIME_STEP_MS);
  }

  const records = {
    meeting: getMeeting(database, meetingId),
    utterances: listUtterances(database, meetingId),
    todos: listTodos(database, meetingId),
    wrapUp: getWrapUp(database, meetingId),
  };
  dispose();
  storage.file.close();
  const sourceIndexes = records.todos.map(todo =>
    lastSeqByIndex.findIndex(lastSeq => lastSeq >= (todo.sourceUtteranceSeq ?? Infinity)),
  );
  return { records, sourceIndexes };
}
