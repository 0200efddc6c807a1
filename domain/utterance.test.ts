import { splitUtteranceText } from './utterance';

test.each(['', '  ', '\n　'])('drops the blank text %j', text => {
  expect(splitUtteranceText(text)).toEqual([]);
});

test('keeps 2,000 characters in one utterance', () => {
  expect(splitUtteranceText('𠮷'.repeat(2000))).toHaveLength(1);
});

test.each([
  [`${'a'.repeat(1500)}.`, ' ', 'b c'.repeat(300)],
  [`${'あ'.repeat(1500)}。`, '', 'い'.repeat(900)],
])('splits longer text at the last sentence boundary (%#)', (first, separator, second) => {
  expect(splitUtteranceText(first + separator + second)).toEqual([first, second]);
});

test('splits text without a sentence boundary between code points', () => {
  expect(splitUtteranceText('𠮷'.repeat(2001))).toEqual(['𠮷'.repeat(2000), '𠮷']);
});

test('replaces NUL, at which the phone would truncate the text', () => {
  expect(splitUtteranceText('before\0after')).toEqual(['before after']);
});
