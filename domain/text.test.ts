import { getDuplicateKey, truncateText } from './text';

test.each([
  ['Send the quote.', 'send  the QUOTE'],
  ['見積もりを送る。', '見積もりを　送る'],
  ['ＡＰＩを確認！', 'apiを確認'],
  ['ﾃﾞﾓの準備', 'デモの準備'],
])('gives %s and %s the same duplicate key', (left, right) => {
  expect(getDuplicateKey(left)).toBe(getDuplicateKey(right));
});

test('keeps Japanese characters in the duplicate key', () => {
  expect(getDuplicateKey('「見積もり」を送る')).toBe('見積もりを送る');
});

test('truncates at a code point boundary', () => {
  expect(truncateText('𠮷𠮷𠮷', 2)).toBe('𠮷𠮷');
});
