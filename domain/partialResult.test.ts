import { isPartialReset } from './partialResult';

const AFTER_PAUSE = { silenceMs: 2000, isResetExpected: true };

test.each([
  ['Ken will order the badges', 'next topic'],
  ['Ken will order the badges', 'Ken will'],
  ['Yes', 'moving on to the budget'],
  ['名札は健さんが注文します', '次の議題'],
])('after a pause, %s followed by %s is a new segment', (previousText, nextText) => {
  expect(isPartialReset({ ...AFTER_PAUSE, previousText, nextText })).toBe(true);
});

test.each([
  ['Ken will order the badges', 'Ken will order the badges today'],
  ['Can will order the batches', 'Ken will order the badges.'],
  ['It costs twenty five thousand dollars', 'It costs $25,000'],
  ['見積りは佐藤さんが送ります', '見積もりは佐藤さんが送ります。'],
])('after a pause, %s followed by %s is a revision', (previousText, nextText) => {
  expect(isPartialReset({ ...AFTER_PAUSE, previousText, nextText })).toBe(false);
});

test.each([{ silenceMs: 200 }, { isResetExpected: false }])(
  'with %j, a rewritten short text is a revision',
  condition => {
    expect(
      isPartialReset({
        ...AFTER_PAUSE,
        ...condition,
        previousText: 'さとう',
        nextText: '佐藤さんが',
      }),
    ).toBe(false);
  },
);
