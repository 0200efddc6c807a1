import { parseAnalysisEndpoint } from 'adapters/buildConfig';

test.each([
  ['https://analysis.example.com', 'https://analysis.example.com'],
  ['https://analysis.example.com/', 'https://analysis.example.com'],
  ['https://example.com:8443/kimari//', 'https://example.com:8443/kimari'],
  [' HTTPS://Analysis.Example.com\n', 'https://analysis.example.com'],
])('normalizes url %j', (url, expectedBaseUrl) => {
  const endpoint = parseAnalysisEndpoint({ url, token: 'token', isRelease: true });

  expect(endpoint?.baseUrl).toBe(expectedBaseUrl);
});

test.each([undefined, '', '  ', 'example.com', 'localhost:8787', 'https://', 'ftp://example.com'])(
  'returns null for url %j',
  url => {
    expect(parseAnalysisEndpoint({ url, token: 'token', isRelease: false })).toBeNull();
  },
);

describe.each(['http://127.0.0.1:8787', 'http://localhost:8787'])('%s', url => {
  test('is rejected in a release build', () => {
    expect(parseAnalysisEndpoint({ url, token: 'token', isRelease: true })).toBeNull();
  });

  test('is accepted in a debug build', () => {
    expect(parseAnalysisEndpoint({ url, token: 'token', isRelease: false })?.baseUrl).toBe(url);
  });
});

test.each([
  [' token\n', 'token'],
  [undefined, ''],
])('normalizes token %j', (token, expectedToken) => {
  const endpoint = parseAnalysisEndpoint({ url: 'https://example.com', token, isRelease: true });

  expect(endpoint?.token).toBe(expectedToken);
});
