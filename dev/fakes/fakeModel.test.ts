import { extractTodos, generateWrapUp } from '../../server/analysis';
import { SAMPLE_MEETINGS } from '../samples/sampleMeetings';
import { createFakeModel } from './fakeModel';

function createRequest(texts, meeting = {}) {
  return {
    meeting: {
      type: 'general',
      granularity: 'normal',
      participants: [],
      referenceDate: '2027-01-13',
      language: 'en',
      ...meeting,
    },
    utterances: texts.map((text, index) => ({ seq: index + 1, text })),
    existingTodos: [],
  };
}

async function getTodos(texts, meeting = {}, contextUtterances = []) {
  const request = { ...createRequest(texts, meeting), contextUtterances };
  return (await extractTodos(createFakeModel(), request)).todos;
}

function getWrapUp(texts, chunkSummaries = []) {
  return generateWrapUp(createFakeModel(), { ...createRequest(texts), chunkSummaries });
}

describe.each(['en', 'ja'])('the %s sample meeting', language => {
  const { participants, utterances } = SAMPLE_MEETINGS[language];
  const texts = utterances.map(utterance => utterance.text);

  test.each([
    ['rough', 3],
    ['normal', 5],
    ['fine', 6],
  ])('at %s granularity yields %i TODOs', async (granularity, expectedCount) => {
    expect(await getTodos(texts, { granularity })).toHaveLength(expectedCount);
  });

  test('yields only the first TODO for the first 8 utterances', async () => {
    expect(await getTodos(texts.slice(0, 8), { participants })).toMatchObject([
      { assignee: participants[0], dueDate: '2027-01-15', sourceUtteranceSeq: 5 },
    ]);
  });

  test.each(['assignee', 'dueDate'])('has one TODO without %s', async field => {
    const todos = await getTodos(texts, { participants });

    expect(todos.filter(todo => todo[field] === null)).toHaveLength(1);
  });

  test.each([
    ['decisions', 2],
    ['pending', 1],
    ['nextAgenda', 2],
  ])('fills %s with %i items', async (section, expectedCount) => {
    expect((await getWrapUp(texts))[section]).toHaveLength(expectedCount);
  });
});

test.each([
  ['Sato will send the quote by Friday', 'Send the quote', 'Sato', '2027-01-15'],
  ['sato will send the quote by friday', 'Send the quote', 'sato', '2027-01-15'],
  [
    'OK, Mary Jones will fix the bug in checkout by Monday.',
    'Fix the bug in checkout',
    'Mary Jones',
    '2027-01-18',
  ],
  [
    'Mr. Müller will sort the list by price by March 3rd.',
    'Sort the list by price',
    'Müller',
    '2027-03-03',
  ],
  ["O'Brien will review Friday's notes.", "Review Friday's notes", "O'Brien", null],
  ['Emma sends the slides tonight.', 'Send the slides', 'Emma', '2027-01-13'],
  ['Priya, can you book a room by the end of next week?', 'Book a room', 'Priya', '2027-01-22'],
  ['Ken, please call the vendor tomorrow.', 'Call the vendor', 'Ken', '2027-01-14'],
  ["I'll update the roadmap ASAP.", 'Update the roadmap', null, null],
  ['佐藤さん、明日までに見積もりを送ってください', '見積もりを送る', '佐藤', '2027-01-14'],
  ['議事録は高橋さんが金曜までに送ります。', '議事録を送る', '高橋', '2027-01-15'],
  ['田中さんが来週の火曜までに資料を確認します', '資料を確認する', '田中', '2027-01-19'],
  ['２０日までに私が契約書を出します。', '契約書を出す', null, '2027-01-20'],
])('extracts the TODO of "%s"', async (sentence, text, assignee, dueDate) => {
  expect(await getTodos([sentence])).toMatchObject([{ text, assignee, dueDate }]);
});

test.each([
  ['We need to update the FAQ.', [0, 1, 1]],
  ['Maybe we could record a demo.', [0, 0, 1]],
  ['手順書を更新する必要があります。', [0, 1, 1]],
  ['デモを録画してもいいかもしれません。', [0, 0, 1]],
  ['That will take a while.', [0, 0, 0]],
  ['佐藤さん、ありがとうございます。', [0, 0, 0]],
])('"%s" yields %j TODOs from rough to fine', async (sentence, expectedCounts) => {
  const results = await Promise.all(
    ['rough', 'normal', 'fine'].map(granularity => getTodos([sentence], { granularity })),
  );

  expect(results.map(todos => todos.length)).toEqual(expectedCounts);
});

test('extracts nothing from context utterances', async () => {
  const contextUtterances = [{ seq: 0, text: 'Sato will send the quote by Friday.' }];

  expect(await getTodos(['Thanks.'], {}, contextUtterances)).toEqual([]);
});

test.each([
  ['We decided to launch in May.', 'decisions', 'Launch in May.'],
  ['The budget is still open.', 'pending', 'The budget is still open.'],
  ["Next time, let's review hiring.", 'nextAgenda', 'Review hiring.'],
  ['デザインはA案に決定しました。', 'decisions', 'デザインはA案に決定しました。'],
  ['予算は保留です。', 'pending', '予算は保留です。'],
  ['次回は採用計画を話します。', 'nextAgenda', '採用計画を話します。'],
])('puts "%s" in %s', async (sentence, section, expectedItem) => {
  expect((await getWrapUp([sentence]))[section]).toEqual([expectedItem]);
});

test('puts the items of chunk summaries before those of utterances', async () => {
  const summary = { decisions: ['Hire a designer.'], pending: [], nextAgenda: [] };

  const { decisions } = await getWrapUp(['We agreed to launch in May.'], [summary]);

  expect(decisions).toEqual(['Hire a designer.', 'Launch in May.']);
});
