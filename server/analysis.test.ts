import { extractTodos, generateWrapUp } from './analysis';

const MEETING = {
  type: 'sales',
  granularity: 'normal',
  participants: ['Sato', '田中'],
  referenceDate: '2027-01-13',
  language: 'en',
};
const UTTERANCES = [{ seq: 7, text: 'Sato will send the quote to Priya by Friday.' }];
const EXTRACT_REQUEST = {
  meeting: MEETING,
  utterances: UTTERANCES,
  contextUtterances: [{ seq: 6, text: 'Who sends the quote?' }],
  existingTodos: [],
};
const WRAP_UP_REQUEST = {
  meeting: MEETING,
  utterances: UTTERANCES,
  chunkSummaries: [],
  existingTodos: [],
};
const EMPTY_WRAP_UP = { decisions: [], pending: [], nextAgenda: [], todos: [] };
const TODO = {
  text: 'Send the quote',
  assignee: 'Sato',
  dueDate: '2027-01-15',
  dueText: 'by Friday',
  sourceUtteranceSeq: 7,
};

function createModelClient(output) {
  const completion = typeof output === 'string' ? output : JSON.stringify(output);
  return { modelName: 'test-model', createCompletion: jest.fn(async () => completion) };
}

async function getTodos(modelTodos, existingTodos = []) {
  const request = { ...EXTRACT_REQUEST, existingTodos };
  return (await extractTodos(createModelClient({ todos: modelTodos }), request)).todos;
}

describe('extractTodos', () => {
  test.each([
    ['keeps a supported TODO', {}, {}],
    ['drops an invented assignee', { assignee: 'Bob' }, { assignee: null }],
    ['keeps a spoken name', { assignee: 'Priya' }, { assignee: 'Priya' }],
    ["uses a participant's spelling", { assignee: '田中さん' }, { assignee: '田中' }],
    ['drops an assignee of the wrong type', { assignee: ['Sato'] }, { assignee: null }],
    ['drops a seq that was not sent', { sourceUtteranceSeq: 99 }, { sourceUtteranceSeq: null }],
    ['keeps the seq of a context utterance', { sourceUtteranceSeq: 6 }, { sourceUtteranceSeq: 6 }],
    ['corrects a miscounted weekday', { dueDate: '2027-01-16' }, {}],
    ['computes a missing date', { dueDate: undefined }, {}],
    ['gives no date without dueText', { dueText: null }, { dueText: null, dueDate: null }],
    ['gives no date for blank dueText', { dueText: ' . ' }, { dueText: null, dueDate: null }],
    ['drops an invented deadline', { dueText: 'by Monday' }, { dueText: null, dueDate: null }],
    ['ignores the case of dueText', { dueText: 'By friday' }, { dueText: 'By friday' }],
    ['cuts text to 200 code points', { text: '𠮷'.repeat(201) }, { text: '𠮷'.repeat(200) }],
    ['puts text on one line', { text: ' Send\nthe quote ' }, {}],
  ])('%s', async (_title, modelFields, expectedFields) => {
    expect(await getTodos([{ ...TODO, ...modelFields }])).toEqual([{ ...TODO, ...expectedFields }]);
  });

  test.each([null, 'text', {}, { text: 5 }, { text: ' ' }])(
    'skips the invalid item %j',
    async item => {
      expect(await getTodos([item, TODO])).toEqual([TODO]);
    },
  );

  test('gives distinct texts to the same task for two people', async () => {
    const todos = await getTodos([TODO, { ...TODO, assignee: 'Priya' }]);

    expect(todos.map(todo => todo.text)).toEqual(['Send the quote', 'Send the quote (Priya)']);
  });

  test('keeps an appended assignee within 200 characters', async () => {
    const longTodo = { ...TODO, text: 'a'.repeat(300) };

    const todos = await getTodos([longTodo, { ...longTodo, assignee: 'Priya' }]);

    expect(todos[1].text).toBe(`${'a'.repeat(192)} (Priya)`);
  });

  test('leaves a shared text with the assignee of the existing TODO', async () => {
    const priyaTodo = { ...TODO, assignee: 'Priya' };

    const todos = await getTodos([TODO, priyaTodo], [priyaTodo]);

    expect(todos.map(todo => todo.text)).toEqual(['Send the quote (Sato)', 'Send the quote']);
  });

  test('keeps the text of a TODO that is reassigned', async () => {
    expect(await getTodos([TODO], [{ ...TODO, assignee: 'Priya' }])).toEqual([TODO]);
  });

  test.each(['Sure!', '{"todos": [{"text": "Se', '[]', '{"todos": null}'])(
    'rejects the model output %s',
    async output => {
      await expect(extractTodos(createModelClient(output), EXTRACT_REQUEST)).rejects.toMatchObject({
        code: 'invalid_model_output',
      });
    },
  );

  test('does not call the model without utterances', async () => {
    const modelClient = createModelClient({ todos: [TODO] });

    await extractTodos(modelClient, { ...EXTRACT_REQUEST, utterances: [] });

    expect(modelClient.createCompletion).not.toHaveBeenCalled();
  });
});

describe('wrapUp', () => {
  test('returns the model name', async () => {
    expect((await generateWrapUp(createModelClient(EMPTY_WRAP_UP), WRAP_UP_REQUEST)).model).toBe(
      'test-model',
    );
  });

  test.each([7, null, ' ', 'sign in april'])('skips the list item %j', async item => {
    const modelClient = createModelClient({
      ...EMPTY_WRAP_UP,
      decisions: ['Sign in April.', item],
    });

    expect((await generateWrapUp(modelClient, WRAP_UP_REQUEST)).decisions).toEqual([
      'Sign in April.',
    ]);
  });

  test('validates TODOs against chunk summaries', async () => {
    const modelClient = createModelClient({
      ...EMPTY_WRAP_UP,
      todos: [{ ...TODO, assignee: 'Ken' }],
    });
    const chunkSummaries = [{ decisions: ['Ken quotes by Friday.'], pending: [], nextAgenda: [] }];

    const { todos } = await generateWrapUp(modelClient, {
      ...WRAP_UP_REQUEST,
      utterances: [],
      chunkSummaries,
    });

    expect(todos).toEqual([{ ...TODO, assignee: 'Ken', sourceUtteranceSeq: null }]);
  });

  test('rejects output that lacks a section', async () => {
    await expect(
      generateWrapUp(createModelClient({ todos: [] }), WRAP_UP_REQUEST),
    ).rejects.toMatchObject({
      code: 'invalid_model_output',
    });
  });

  test('does not call the model for an empty meeting', async () => {
    const modelClient = createModelClient(EMPTY_WRAP_UP);

    await generateWrapUp(modelClient, { ...WRAP_UP_REQUEST, utterances: [] });

    expect(modelClient.createCompletion).not.toHaveBeenCalled();
  });
});
