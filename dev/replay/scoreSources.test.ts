import { scoreSources } from 'dev/replay/scoreSources';

test.each([
  [[1, 2, 8, 9], [[1, 2], [5], []], { precision: 0.5, recall: 0.5, f1: 0.5 }],
  [[], [[1]], { precision: null, recall: 0, f1: 0 }],
  [[3], [], { precision: 0, recall: null, f1: 0 }],
  [[], [], { precision: null, recall: null, f1: null }],
])('scores the sources %j against the actions %j', (sourceIndexes, actions, expected) => {
  expect(scoreSources(sourceIndexes, actions)).toEqual(expected);
});
