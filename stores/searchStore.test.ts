import { insertMeeting } from 'dev/samples/insertMeeting';
import { createSearchStore } from 'stores/searchStore';
import { createTestApp } from 'test/createTestApp';

/** Stores `seeds` oldest first. */
async function createSearch(seeds) {
  const app = await createTestApp();
  seeds.forEach((seed, index) =>
    insertMeeting(app.database, { startedAt: new Date(index).toISOString(), ...seed }),
  );
  return { app, getState: createSearchStore(app.services).getState };
}

function listMatchTexts(state) {
  return state.results.flatMap(result => result.matches.map(match => match.text));
}

test('searches every kind of text', async () => {
  const { getState } = await createSearch([
    {
      title: 'Quote',
      todos: [{ text: 'quote' }],
      sections: { decisions: ['quote'], pending: ['quote'], nextAgenda: ['quote'] },
      utterances: ['quote'],
    },
  ]);

  getState().startSearch('quote');

  expect(getState().results[0].matches.map(match => match.kind)).toEqual([
    'title',
    'todo',
    'decisions',
    'pending',
    'nextAgenda',
    'utterance',
  ]);
});

test.each([
  ['見積', '見積書を送ります'],
  ['ａｐｉ', 'The API is slow'],
  ['ﾃﾞﾓ', 'デモの日程'],
  [' slow　api ', 'The API is slow'],
  ['%', 'Up 5%'],
  ['_', "Leo's file_name"],
  ['leo’s', "Leo's file_name"],
])('the query %j finds only %j', async (query, expected) => {
  const { getState } = await createSearch([
    {
      utterances: ['見積書を送ります', 'The API is slow', 'デモの日程', 'Up 5%', "Leo's file_name"],
    },
  ]);

  getState().startSearch(query);

  expect(listMatchTexts(getState())).toEqual([expected]);
});

test('finds a TODO by its assignee', async () => {
  const { getState } = await createSearch([{ todos: [{ text: 'Call legal', assignee: 'Sato' }] }]);

  getState().startSearch('sato');

  expect(listMatchTexts(getState())).toEqual(['Call legal · Sato']);
});

test('does not find a dismissed TODO', async () => {
  const { getState } = await createSearch([{ todos: [{ text: 'quote', dismissed: true }] }]);

  getState().startSearch('quote');

  expect(getState().results).toEqual([]);
});

test('pages through meetings, newest first', async () => {
  const titles = Array.from({ length: 15 }, (_, index) => `Review ${index}`);
  const { getState } = await createSearch(titles.map(title => ({ title })));

  getState().startSearch('review');
  expect(getState().results).toHaveLength(10);
  getState().loadNextPage();

  expect(listMatchTexts(getState())).toEqual(titles.toReversed());
});

describe('a search that takes longer than its time slice', () => {
  async function startSlowSearch() {
    const search = await createSearch([{ title: 'Oldest' }, {}, {}, { title: 'Newest' }]);
    let monotonicMs = 0;
    search.app.clock.getMonotonicMs = () => (monotonicMs += 5);
    search.getState().startSearch('oldest');
    return search;
  }

  test('continues after yielding', async () => {
    const { app, getState } = await startSlowSearch();
    expect(getState().status).toBe('searching');

    await app.clock.advanceTime(100);

    expect(listMatchTexts(getState())).toEqual(['Oldest']);
  });

  test('is cancelled by the next query', async () => {
    const { app, getState } = await startSlowSearch();

    getState().startSearch('newest');
    await app.clock.advanceTime(100);

    expect(listMatchTexts(getState())).toEqual(['Newest']);
  });
});
