import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';

import { createChatCompletionsClient } from './chatCompletionsClient';
import { createServer } from './createServer';

const TOKEN = 'test-token';
const API_KEY = 'test-api-key';
const TRANSCRIPT = 'Sato will send the confidential quote by Friday.';
const CLIENT_ADDRESS = '203.0.113.7';
const PRIVATE_TEXT_REGEX = /Sato|confidential|test-token|test-api-key|203\.0\.113/;
const HEADERS = { authorization: `Bearer ${TOKEN}`, 'content-type': 'application/json' };
// Valid for both routes, which ignore unknown fields.
const BODY = {
  meeting: {
    type: 'sales',
    granularity: 'normal',
    participants: ['Sato'],
    referenceDate: '2027-01-13',
    language: 'en',
  },
  utterances: [{ seq: 1, text: TRANSCRIPT }],
  contextUtterances: [],
  chunkSummaries: [],
  existingTodos: [],
};
const TODO = {
  text: 'Send the quote',
  assignee: 'Sato',
  dueDate: '2027-01-15',
  dueText: 'by Friday',
  sourceUtteranceSeq: 1,
};
const MODEL_OUTPUT = { decisions: ['Renew.'], pending: [], nextAgenda: [], todos: [TODO] };

let modelServer;
let baseUrl;
let server;
let log;

function createCompletion(content = JSON.stringify(MODEL_OUTPUT), finishReason = 'stop') {
  return { choices: [{ message: { content }, finish_reason: finishReason }] };
}

function sendJson(response, status, body) {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function setModelResponse(status, body) {
  modelServer.on('request', (_request, response) => sendJson(response, status, body));
}

async function createTestServer(options = {}) {
  server = await createServer({
    modelClient: createChatCompletionsClient({ baseUrl, modelName: 'test-model', apiKey: API_KEY }),
    analysisToken: TOKEN,
    logger: { stream: { write: line => (log += line) } },
    ...options,
  });
}

function injectRequest({ headers = {}, ...options } = {}) {
  return server.inject({
    method: 'POST',
    url: '/v1/extract-todos',
    payload: BODY,
    remoteAddress: CLIENT_ADDRESS,
    headers: { ...HEADERS, ...headers },
    ...options,
  });
}

function fetchWrapUp(address, signal) {
  return fetch(`${address}/v1/wrap-up`, {
    method: 'POST',
    headers: HEADERS,
    body: JSON.stringify(BODY),
    signal,
  });
}

function getFailure(response) {
  return [response.statusCode, response.json().error.code];
}

beforeEach(async () => {
  log = '';
  modelServer = createHttpServer().listen(0, '127.0.0.1');
  await once(modelServer, 'listening');
  baseUrl = `http://127.0.0.1:${modelServer.address().port}/v1`;
  await createTestServer();
});

afterEach(async () => {
  modelServer.close().closeAllConnections();
  server.server.closeAllConnections();
  await server.close();
});

test.each([
  ['/v1/extract-todos', { todos: [TODO] }],
  ['/v1/wrap-up', { ...MODEL_OUTPUT, model: 'test-model' }],
])('POST %s returns the analysis', async (url, expectedBody) => {
  setModelResponse(200, createCompletion());

  expect((await injectRequest({ url })).json()).toEqual(expectedBody);
});

test('GET /health needs no token', async () => {
  expect((await server.inject('/health')).statusCode).toBe(200);
});

test('sends the model a chat-completions request', async () => {
  const pendingResponse = injectRequest();
  const [request, response] = await once(modelServer, 'request');
  const body = JSON.parse(Buffer.concat(await request.toArray()).toString());
  sendJson(response, 200, createCompletion());
  await pendingResponse;

  expect({ url: request.url, authorization: request.headers.authorization, body }).toMatchObject({
    url: '/v1/chat/completions',
    authorization: `Bearer ${API_KEY}`,
    body: {
      model: 'test-model',
      max_tokens: 4096,
      messages: [
        { role: 'system' },
        { role: 'user', content: expect.stringContaining(TRANSCRIPT) },
      ],
      response_format: { type: 'json_schema', json_schema: { schema: { required: ['todos'] } } },
    },
  });
});

describe.each([
  ['a missing token', { headers: { authorization: '' } }, 401, 'unauthorized'],
  ['a wrong token', { headers: { authorization: `Bearer ${TOKEN}x` } }, 401, 'unauthorized'],
  ['invalid JSON', { payload: TRANSCRIPT }, 400, 'invalid_request'],
  ['an empty body', { payload: '' }, 400, 'invalid_request'],
  [
    'a wrong field',
    { payload: { ...BODY, meeting: { type: TRANSCRIPT } } },
    400,
    'invalid_request',
  ],
  ['a wrong content type', { headers: { 'content-type': 'text/xml' } }, 400, 'invalid_request'],
  ['an invalid URL', { url: '/Sato%zz' }, 400, 'invalid_request'],
  ['an unknown route', { url: `/Sato?token=${TOKEN}` }, 404, 'not_found'],
  ['a body over 1 MiB', { payload: TRANSCRIPT.repeat(25_000) }, 413, 'body_too_large'],
])('a request with %s', (_title, request, status, code) => {
  test(`returns ${status}`, async () => {
    expect(getFailure(await injectRequest(request))).toEqual([status, code]);
  });

  test('leaks no private text', async () => {
    expect((await injectRequest(request)).body + log).not.toMatch(PRIVATE_TEXT_REGEX);
  });
});

test('names the invalid field in a 400 response', async () => {
  const payload = { ...BODY, meeting: { ...BODY.meeting, referenceDate: '2027-02-30' } };

  expect((await injectRequest({ payload })).json().error.message).toBe(
    'body/meeting/referenceDate: Expected a date as YYYY-MM-DD',
  );
});

describe.each([
  [
    'llama.cpp context overflow',
    400,
    { error: { type: 'exceed_context_size_error', message: TRANSCRIPT } },
    413,
    'context_exceeded',
  ],
  [
    'vLLM context overflow',
    400,
    { message: "This model's maximum context length is 4096 tokens" },
    413,
    'context_exceeded',
  ],
  ['a loading error', 503, { error: { message: 'Loading model' } }, 503, 'model_unavailable'],
  ['an error that quotes the prompt', 500, { error: TRANSCRIPT }, 503, 'model_unavailable'],
  ['a rate limit error', 429, {}, 503, 'model_unavailable'],
  ['an API key error', 401, { error: `Invalid key ${API_KEY}` }, 502, 'model_rejected_request'],
  ['truncated output', 200, createCompletion(undefined, 'length'), 502, 'invalid_model_output'],
  ['prose', 200, createCompletion(TRANSCRIPT), 502, 'invalid_model_output'],
  ['no choices', 200, { choices: [] }, 502, 'invalid_model_output'],
])('when the model server returns %s', (_title, modelStatus, modelBody, status, code) => {
  beforeEach(() => setModelResponse(modelStatus, modelBody));

  test(`returns ${status}`, async () => {
    expect(getFailure(await injectRequest())).toEqual([status, code]);
  });

  test('logs the error code', async () => {
    await injectRequest();

    expect(log).toContain(code);
  });

  test('leaks no private text', async () => {
    expect((await injectRequest()).body + log).not.toMatch(PRIVATE_TEXT_REGEX);
  });
});

describe('an unexpected error', () => {
  const modelClient = {
    modelName: 'test-model',
    createCompletion: () => Promise.reject(new Error(`Failed:\n    at ${TRANSCRIPT}`)),
  };

  beforeEach(() => createTestServer({ modelClient }));

  test('returns 500', async () => {
    expect(getFailure(await injectRequest())).toEqual([500, 'internal_error']);
  });

  test('leaks no private text', async () => {
    expect((await injectRequest()).body + log).not.toMatch(PRIVATE_TEXT_REGEX);
  });
});

test('returns 503 when the model server is down', async () => {
  modelServer.close();

  expect(getFailure(await injectRequest())).toEqual([503, 'model_unavailable']);
});

test.each([
  ['headers', () => undefined],
  ['complete body', (_request, response) => response.writeHead(200).write('{')],
])('returns 504 when the model sends no %s before the deadline', async (_title, handleRequest) => {
  modelServer.on('request', handleRequest);
  await createTestServer({ deadlineMs: 50 });

  expect(getFailure(await injectRequest())).toEqual([504, 'deadline_exceeded']);
});

describe('rate limit', () => {
  beforeEach(() => setModelResponse(200, createCompletion()));

  test('returns 429 with Retry-After', async () => {
    await createTestServer({ rateLimitPerMinute: 1 });
    await injectRequest();

    const response = await injectRequest();

    expect(getFailure(response)).toEqual([429, 'rate_limited']);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test.each([
    ['counts each client of a trusted proxy separately', [CLIENT_ADDRESS], 200],
    ['ignores X-Forwarded-For from any other address', undefined, 429],
  ])('%s', async (_title, trustedProxies, expectedStatus) => {
    await createTestServer({ rateLimitPerMinute: 1, trustedProxies });
    await injectRequest({ headers: { 'x-forwarded-for': '198.51.100.1' } });

    const response = await injectRequest({ headers: { 'x-forwarded-for': '198.51.100.2' } });

    expect(response.statusCode).toBe(expectedStatus);
  });
});

test('cancels the model request when the client disconnects', async () => {
  const address = await server.listen({ host: '127.0.0.1', port: 0 });
  const controller = new AbortController();
  const pendingResponse = fetchWrapUp(address, controller.signal);
  const [, modelResponse] = await once(modelServer, 'request');

  controller.abort();
  await Promise.allSettled([pendingResponse, once(modelResponse, 'close')]);

  expect(modelResponse.destroyed).toBe(true);
});

test('the process finishes a request in flight before it exits on SIGTERM', async () => {
  const child = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
    cwd: __dirname,
    env: { MODEL_BASE_URL: baseUrl, MODEL_NAME: 'test-model', ANALYSIS_TOKEN: TOKEN, PORT: '0' },
    timeout: 20_000,
    killSignal: 'SIGKILL',
  });
  const pendingExit = once(child, 'exit');
  const [firstLogLine] = await once(child.stdout, 'data');
  const address = String(firstLogLine).match(/http:[^"]+/)[0];
  const pendingResponse = fetchWrapUp(address);
  const [, modelResponse] = await once(modelServer, 'request');

  child.kill('SIGTERM');
  await new Promise(resolve =>
    child.stdout.on('data', line => line.includes('SIGTERM') && resolve()),
  );
  sendJson(modelResponse, 200, createCompletion());

  expect((await pendingResponse).status).toBe(200);
  expect(await pendingExit).toEqual([0, null]);
}, 30_000);
