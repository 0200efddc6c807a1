import fc from 'fast-check';

import { listMeetings } from 'database/meetingRepository';
import { listTodos } from 'database/todoRepository';
import { listUtterances } from 'database/utteranceRepository';
import { RECOGNIZER_PROFILES } from 'dev/fakes/fakeSpeechRecognizer';
import { createInProcessClient } from 'dev/fakes/inProcessClient';
import { endMeeting } from 'services/meetingService';
import { startTestMeeting } from 'test/createTestApp';
import { ACTIONS, type Simulation } from 'test/sequences/actions';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 150);
const SEED = Number(process.env.SEQUENCE_SEED ?? 20270113);
const TIMEOUT_MS = SEQUENCE_COUNT * 1000;

const actionName = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
  {
    weight: 2,
    arbitrary: fc.constantFrom(
      'speakFinal',
      'speakPartial',
      'resetPartial',
      'dismissTodo',
      'analyzeNow',
      'advanceTime',
      'resumeMeeting',
    ),
  },
);
const sequence = fc.array(fc.tuple(actionName, fc.nat(839)), { maxLength: 60, size: 'max' });

/** Records each utterance that the endpoint answers, under the key `participant/seq`. */
function createRecordingClient(analyzedKeys: Set<string>) {
  const client = createInProcessClient();
  const recordAndSend = send => request => {
    request.utterances.forEach(({ seq }) =>
      analyzedKeys.add(`${request.meeting.participants}/${seq}`),
    );
    return send(request);
  };
  return {
    ...client,
    extractTodos: recordAndSend(client.extractTodos),
    wrapUp: recordAndSend(client.wrapUp),
  };
}

function assertMicrophoneInvariants({ app }: Simulation) {
  const liveCount = listMeetings(app.database, 100).filter(
    meeting => meeting.status === 'live',
  ).length;
  expect(liveCount).toBeLessThanOrEqual(1);
  if (app.speechRecognizer.isMicrophoneOn()) {
    expect(liveCount).toBe(1);
    expect(app.platform.getAppVisibility()).not.toBe('background');
  }
}

async function stopFaults({ app }: Simulation) {
  Object.assign(app.analysisClient, { fault: null, latencyMs: 0, maxRequestLength: Infinity });
  app.storage.isFull = false;
  await app.pauseMeeting();
  await app.clock.advanceTime(3_600_000);
}

async function retryEveryMeeting({ app }: Simulation) {
  app.platform.setConnected(true);
  app.services.writeBuffer.flush();
  listMeetings(app.database, 100).forEach(meeting => app.services.listening.analyzeNow(meeting.id));
  await app.clock.advanceTime(0);
}

/** The wrap-up reads every utterance again, which gives each dismissed TODO a chance to return. */
async function endEveryMeeting({ app }: Simulation) {
  for (const meeting of listMeetings(app.database, 100)) {
    await endMeeting(app.services, meeting.id);
  }
  await app.clock.advanceTime(0);
}

function assertNothingIsLost(
  { app, expectedWordsByMeeting, dismissedTodos }: Simulation,
  analyzedKeys: Set<string>,
) {
  for (const meeting of listMeetings(app.database, 100)) {
    const utterances = listUtterances(app.database, meeting.id);
    expect(utterances.map(({ text }) => text).join(' ')).toBe(
      (expectedWordsByMeeting.get(meeting.id) ?? []).join(' '),
    );
    expect(
      utterances.filter(({ seq }) => !analyzedKeys.has(`${meeting.participants}/${seq}`)),
    ).toEqual([]);
    expect(['paused', 'wrapped']).toContain(meeting.status);
  }
  for (const { meetingId, originalKey } of dismissedTodos) {
    expect(listTodos(app.database, meetingId).map(todo => todo.originalKey)).not.toContain(
      originalKey,
    );
  }
}

test(
  `the invariants hold in ${SEQUENCE_COUNT} random sequences of speech, faults and edits`,
  async () => {
    const property = fc.asyncProperty(
      fc.constantFrom(...RECOGNIZER_PROFILES),
      sequence,
      async (recognizerProfile, actions) => {
        const analyzedKeys = new Set<string>();
        const simulation: Simulation = {
          app: await startTestMeeting({
            recognizerProfile,
            analysisClient: createRecordingClient(analyzedKeys),
          }),
          expectedWordsByMeeting: new Map(),
          dismissedTodos: [],
          sentenceCount: 0,
          startCount: 0,
          partial: null,
        };
        for (const [name, randomValue] of actions) {
          await ACTIONS[name](simulation, randomValue);
          await simulation.app.clock.advanceTime(0);
          assertMicrophoneInvariants(simulation);
        }

        await stopFaults(simulation);
        expect(
          listMeetings(simulation.app.database, 100).map(meeting => meeting.status),
        ).not.toContain('ending');
        await retryEveryMeeting(simulation);
        assertNothingIsLost(simulation, analyzedKeys);
        await endEveryMeeting(simulation);
        assertNothingIsLost(simulation, analyzedKeys);
        simulation.app.storage.file.close();
      },
    );

    await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED });
  },
  TIMEOUT_MS,
);
