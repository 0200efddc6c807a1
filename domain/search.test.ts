import { createExcerpt, parseSearchTerms, splitAtMatches } from './search';

test.each([
  ['Send the Quote today', 'quote', ['Quote']],
  ['見積書を送る', '見積', ['見積']],
  ['ﾃﾞﾓはＡＰＩから', 'デモ　api', ['ﾃﾞﾓ', 'ＡＰＩ']],
  ['㈱𠮷田の件', '𠮷田', ['𠮷田']],
  ["Acme's plan", 'acme’s', ["Acme's"]],
])('highlights the original characters of %s for %s', (text, query, expected) => {
  const segments = splitAtMatches(text, parseSearchTerms(query));

  expect(segments.filter(segment => segment.isMatch).map(segment => segment.text)).toEqual(
    expected,
  );
});

test('starts an excerpt at a word shortly before the match', () => {
  const text = 'As we discussed at some length last week they already have a quote';

  expect(createExcerpt(text, ['quote'])).toBe('…they already have a quote');
});
