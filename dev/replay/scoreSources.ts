/** A figure is null when its denominator is zero. */
export type Score = { precision: number | null; recall: number | null; f1: number | null };

function getMatchRate<Item>(items: Item[], isMatch: (item: Item) => boolean): number | null {
  return items.length === 0 ? null : items.filter(isMatch).length / items.length;
}

/**
 * Precision is the share of TODOs whose source utterance belongs to a reference action. Recall is
 * the share of reference actions that such a TODO points at. Actions without utterances are left out.
 */
export function scoreSources(sourceIndexes: number[], referenceActions: number[][]): Score {
  const actions = referenceActions.filter(indexes => indexes.length > 0);
  const precision = getMatchRate(sourceIndexes, index => actions.flat().includes(index));
  const recall = getMatchRate(actions, indexes =>
    indexes.some(index => sourceIndexes.includes(index)),
  );
  if (precision === null && recall === null) {
    return { precision, recall, f1: null };
  }
  return {
    precision,
    recall,
    f1: precision && recall ? (2 * precision * recall) / (precision + recall) : 0,
  };
}
