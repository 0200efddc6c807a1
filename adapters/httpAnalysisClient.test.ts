import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { createHttpAnalysisClient } from 'adapters/httpAnalysisClient';
import type { ExtractTodosRequest, WrapUpRequest } from 'domain/analysisContract';
import type { AnalysisClient } from 'services/analysisClient';

const EXTRACT_REQUEST: ExtractTodosRequest = {
  meeting: {
    type: 'sales',
    granularity: 'normal',
    participants: ['佐藤'],
    referenceDate: '2027-01-08',
    language: 'ja',
  },
  utterances: [{ seq: 1, text: '佐藤さん、明日までに"見積もり"を送ってください 𠮷' }],
  contextUtterances: [],
  existingTodos: [],
};
const WRAP_UP_REQUEST: WrapUpRequest = {
  meeting: EXTRACT_REQUEST.meeting,
  utterances: EXTRACT_REQUEST.utterances,
  chunkSummaries: [],
  existingTodos: [],
};
const TODO = {
  text: '見積もりを送る',
  assignee: '佐藤',
  dueDate: '2027-01-09',
  dueText: '明日',
  sourceUtteranceSeq: 1,
};

let server: Server;
let host: string;
let client: AnalysisClient;
let controller: AbortController;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  client = createHttpAnalysisClient({ baseUrl: `http://${host}/kimari`, token: 'test-token' });
  controller = new AbortController();
});

afterEach(() => {
  jest.useRealTimers();
  controller.abort();
  server.closeAllConnections();
  server.close();
});

const extractTodos = () => client.extractTodos(EXTRACT_REQUEST, controller.signal);
const wrapUp = () => client.wrapUp(WRAP_UP_REQUEST, controller.signal);

/** Resolves when the server has received the request. The test then writes the response. */
async function startRequest(sendRequest: () => Promise<unknown> = extractTodos) {
  const result = sendRequest();
  const [request, response] = (await once(server, 'request')) as [IncomingMessage, ServerResponse];
  return { result, request, response, requestBody: await json(request) };
}

test('exposes the host of baseUrl', () => {
  expect(client.host).toBe(host);
});

test.each([
  ['/kimari/v1/extract-todos', extractTodos, EXTRACT_REQUEST],
  ['/kimari/v1/wrap-up', wrapUp, WRAP_UP_REQUEST],
])('posts JSON to %s', async (expectedPath, sendRequest, expectedBody) => {
  const { request, requestBody } = await startRequest(sendRequest);

  expect([request.method, request.url, requestBody]).toEqual(['POST', expectedPath, expectedBody]);
});

test('sends the bearer token', async () => {
  const { request } = await startRequest();

  expect(request.headers.authorization).toBe('Bearer test-token');
});

test.each([
  ['extractTodos', extractTodos, { todos: [TODO] }],
  [
    'wrapUp',
    wrapUp,
    { decisions: ['承認'], pending: [], nextAgenda: [], todos: [], model: 'test' },
  ],
])('%s resolves with the response', async (_name, sendRequest, responseBody) => {
  const { result, response } = await startRequest(sendRequest);

  response.end(JSON.stringify(responseBody));

  expect(await result).toEqual({ ok: true, response: responseBody });
});

test('replaces an invalid dueDate with null', async () => {
  const { result, response } = await startRequest();

  response.end(JSON.stringify({ todos: [{ ...TODO, dueDate: '2027-02-30' }] }));

  expect(await result).toEqual({ ok: true, response: { todos: [{ ...TODO, dueDate: null }] } });
});

test.each(['', '<html>Sign in to Wi-Fi</html>', '{"todos":[', '{"todos":[{"text":1}]}'])(
  'reports invalidResponse for body %j',
  async responseBody => {
    const { result, response } = await startRequest();

    response.end(responseBody);

    expect(await result).toEqual({ ok: false, failure: 'invalidResponse' });
  },
);

test.each([
  [400, 'rejected'],
  [401, 'unauthorized'],
  [413, 'tooLarge'],
  [429, 'rateLimited'],
  [500, 'serverError'],
  [504, 'timeout'],
])('reports HTTP %i as %s', async (status, failure) => {
  const { result, response } = await startRequest();

  response.writeHead(status).end();

  expect(await result).toEqual({ ok: false, failure });
});

test('reports network when the connection closes before the response', async () => {
  const { result, response } = await startRequest();

  response.destroy();

  expect(await result).toEqual({ ok: false, failure: 'network' });
});

test('reports network when the connection closes during the body', async () => {
  const { result, response } = await startRequest();

  response.write('{"todos":', () => response.destroy());

  expect(await result).toEqual({ ok: false, failure: 'network' });
});

test('reports timeout when the body is incomplete after 30 s', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const { result, response } = await startRequest();
  await new Promise(resolve => response.write('{"todos":', resolve));

  jest.advanceTimersByTime(30_000);

  expect(await result).toEqual({ ok: false, failure: 'timeout' });
});

test('accepts a response just before the deadline', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const { result, response } = await startRequest();

  jest.advanceTimersByTime(29_999);
  response.end('{"todos":[]}');

  expect(await result).toMatchObject({ ok: true });
});

test('resolves with a failure when signal aborts', async () => {
  const { result } = await startRequest();

  controller.abort();

  expect(await result).toEqual({ ok: false, failure: 'network' });
});

test('sends nothing when signal is already aborted', async () => {
  const handleRequest = jest.fn((_request, response) => response.end());
  server.on('request', handleRequest);
  controller.abort();

  await extractTodos();

  expect(handleRequest).not.toHaveBeenCalled();
});
