import { resolveAssignee } from './assignee';

test.each([
  ['sato', 'Sato'],
  ['ＳＡＴＯ', 'Sato'],
  ['Sato-san', 'Sato'],
  ['Mr. Sato', 'Sato'],
  ['田中部長', '田中さん'],
  ['田中様', '田中さん'],
  ['Emma', 'Emma Clark'],
])("takes the participant's spelling for %s", (name, expected) => {
  expect(resolveAssignee(name, ['Sato', '田中さん', 'Emma Clark'], '')).toBe(expected);
});

test.each([
  ['Leo', "That is Leo's job.", 'Leo'],
  ['佐藤さん', '見積もりは佐藤さんが送ります', '佐藤'],
  ['Emma', 'デモはEmmaさんにお願いします', 'Emma'],
  ['𠮷田', '𠮷田さんが確認します', '𠮷田'],
  ['部長', '部長が承認します', '部長'],
  ['Amy Chan', 'Amy Chan will call them', 'Amy Chan'],
  ['関', '予算に関しては関さんが確認します', '関'],
  ['Hassan', 'Hassan will call them', 'Hassan'],
])('accepts the spoken name %s', (name, spokenText, expected) => {
  expect(resolveAssignee(name, [], spokenText)).toBe(expected);
});

test.each([
  ['Maria', 'Sato will send the quote'],
  ['関', '予算に関して確認します'],
  ['Al', 'We also need a quote'],
  ['I', 'I will send the quote'],
  ['私', '私が送ります'],
  ['皆さん', '皆さん確認してください'],
  ['?', 'Who sends it?'],
  [' ', 'Sato will send the quote'],
])('returns null for %j in %j', (name, spokenText) => {
  expect(resolveAssignee(name, [], spokenText)).toBeNull();
});

test('does not choose between two participants with the same family name', () => {
  expect(resolveAssignee('Sato', ['Ken Sato', 'Yui Sato'], 'Sato will send it')).toBe('Sato');
});
