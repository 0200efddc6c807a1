import { readModelConfig, readServerConfig } from './config';

const ENV = {
  MODEL_BASE_URL: 'http://127.0.0.1:8080/v1',
  MODEL_NAME: 'test-model',
  ANALYSIS_TOKEN: 'test-token',
};

test('names every missing variable', () => {
  expect(() => readServerConfig({ MODEL_NAME: ' ' })).toThrow(
    /MODEL_BASE_URL is required\s+MODEL_NAME is required\s+ANALYSIS_TOKEN is required/,
  );
});

test.each([
  ['MODEL_BASE_URL', 'localhost:8080'],
  ['ANALYSIS_TOKEN', 'two words'],
  ['PORT', '70000'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['MAX_BODY_BYTES', '1MB'],
])('explains why %s=%s is invalid', (name, value) => {
  expect(() => readServerConfig({ ...ENV, [name]: value })).toThrow(`${name} must`);
});

test('defaults to loopback', () => {
  expect(readServerConfig({ ...ENV, HOST: '' }).host).toBe('127.0.0.1');
});

test('splits TRUST_PROXY on commas', () => {
  const config = readServerConfig({ ...ENV, TRUST_PROXY: 'loopback, 10.0.0.0/8' });

  expect(config.trustedProxies).toEqual(['loopback', '10.0.0.0/8']);
});

test('reads the model config without ANALYSIS_TOKEN', () => {
  expect(readModelConfig({ ...ENV, ANALYSIS_TOKEN: undefined, MODEL_API_KEY: 'key\n' })).toEqual({
    baseUrl: ENV.MODEL_BASE_URL,
    modelName: 'test-model',
    apiKey: 'key',
  });
});
