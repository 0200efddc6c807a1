import { createHttpAnalysisClient } from 'adapters/httpAnalysisClient';
import { createFakeModel } from 'dev/fakes/fakeModel';
import { replayTranscript } from 'dev/replay/replayTranscript';
import { createServer } from 'server/createServer';
import { createFillerTexts } from 'test/createTestApp';

async function replayOverHttp(utterances) {
  const server = await createServer({
    modelClient: createFakeModel(),
    analysisToken: 'test',
    logger: false,
  });
  const client = createHttpAnalysisClient({
    baseUrl: await server.listen({ host: '127.0.0.1', port: 0 }),
    token: 'test',
  });
  return replayTranscript(
    { title: 'Replay', language: 'en', participants: [], utterances },
    client,
  ).finally(() => server.close());
}

test('a transcript over 60,000 characters is wrapped with all of its text', async () => {
  const texts = createFillerTexts(70, 1000);

  const { records } = await replayOverHttp(
    texts.map((text, index) => ({ text, offsetSec: index * 10 })),
  );

  expect(records).toMatchObject({
    meeting: { status: 'wrapped' },
    utterances: texts.map(text => ({ text })),
  });
});

test('a source index counts the blank utterances that the app drops', async () => {
  const { sourceIndexes } = await replayOverHttp([
    { text: 'Hello' },
    { text: ' ' },
    { text: 'Sato will send the quote' },
  ]);

  expect(sourceIndexes).toEqual([2]);
});
