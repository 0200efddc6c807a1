import { act, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from 'test/renderApp';

const MEETINGS = [
  {
    title: 'Acme renewal',
    todos: [
      { text: 'Call legal' },
      { text: 'Send the quote', assignee: 'Sato', dueDate: '2027-01-15' },
      { text: 'Finished', done: true },
    ],
  },
  {
    title: 'Platform weekly',
    todos: [
      { text: 'Fix the login', assignee: 'Sato-san', dueDate: '2027-01-12' },
      { text: 'Dismissed', dismissed: true },
    ],
  },
];

async function renderOpenTodos() {
  const app = await renderApp({ meetings: MEETINGS });
  await pressControl(/^3 open TODOs/);
  return app;
}

const listTodoTexts = () =>
  screen.queryAllByRole('checkbox').map(checkbox => checkbox.props.accessibilityLabel);

test('lists the open TODOs of all meetings by due date', async () => {
  await renderOpenTodos();

  expect(listTodoTexts()).toEqual(['Fix the login', 'Send the quote', 'Call legal']);
});

test('one filter covers each spelling of a name', async () => {
  await renderOpenTodos();

  await pressControl(/^Sato/, 'radio');

  expect(listTodoTexts()).toEqual(['Fix the login', 'Send the quote']);
});

test('shares the filtered list', async () => {
  const app = await renderOpenTodos();
  await pressControl('Unassigned', 'radio');

  await pressControl('Share');

  expect(app.platform.sharedTexts).toEqual([
    'Open TODOs: Unassigned\nAs of Wed, Jan 13, 2027\n\n[ ] Call legal (Unassigned / No date / Acme renewal)',
  ]);
});

test('Undo brings a ticked TODO back', async () => {
  await renderOpenTodos();
  await pressControl('Call legal', 'checkbox');
  expect(listTodoTexts()).not.toContain('Call legal');

  await pressControl('Undo');

  expect(listTodoTexts()).toContain('Call legal');
});

test("the editor opens the TODO's meeting", async () => {
  await renderOpenTodos();
  await pressControl(/^Edit: Fix the login/);

  await pressControl('Open meeting');

  expect(screen.getByRole('heading', { name: 'Platform weekly' })).toBeOnTheScreen();
});

test('a reminder opens the screen, even with nothing left to do', async () => {
  const app = await renderApp();

  await act(async () => app.notificationScheduler.emitPress());

  expect(screen.getByRole('heading', { name: 'No open TODOs' })).toBeOnTheScreen();
});
