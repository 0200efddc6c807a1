import { createInstance } from 'i18next';

import { i18n } from 'i18n/config';
import { english } from 'i18n/language/en/translation';
import { japanese } from 'i18n/language/ja/translation';

afterEach(() => jest.restoreAllMocks());

function listPlaceholders(node) {
  return typeof node === 'string'
    ? node.match(/{{\w+}}/g)?.sort()
    : Object.entries(node).map(([key, child]) => [key, listPlaceholders(child)]);
}

test('Japanese has the keys and placeholders of English', () => {
  expect(listPlaceholders(japanese)).toEqual(listPlaceholders(english));
});

test.each([
  ['en', 1, '1 open TODO'],
  ['en', 2, '2 open TODOs'],
  ['ja', 1, '未完了TODO 1件'],
])(
  'pluralizes %s with count %i without Intl.PluralRules, as on Hermes',
  async (lng, count, expected) => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });

    const t = await createInstance().init({ lng, resources: i18n.options.resources });

    expect(t('todos.open.count', { count })).toBe(expected);
  },
);
