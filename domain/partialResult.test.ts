import { isPartialReset } from './partialResult';

test.each([
  ['Ken will order the badges', 'next topic'],
  ['Ken will order the badges', 'Ken will'],
  ['Yes', 'moving on to the budget'],
  ['名札は健さんが注文します', '次の議題'],
])('after a pause, %s followed by %s is a new segment', (previousText, nextText) => {
  expect(isPartialReset(previousText, nextText, 2000)).toBe(true);
});

test.each([
  ['Ken will order the badges', 'Ken will order the badges today'],
  ['Can will order the batches', 'Ken will order the badges.'],
  ['見積りは佐藤さんが送ります', '見積もりは佐藤さんが送ります。'],
])('after a pause, %s followed by %s is a revision', (previousText, nextText) => {
  expect(isPartialReset(previousText, nextText, 2000)).toBe(false);
});

test('without a pause, even different text is a revision', () => {
  expect(isPartialReset('さとう', '佐藤', 200)).toBe(false);
});
