import { screen } from '@testing-library/react-native';

import { pressControl, renderStoredMeeting } from 'test/renderApp';

const TODOS = [
  { text: 'Call legal' },
  { text: 'Send the quote', assignee: 'Sato', dueDate: '2027-01-12' },
  { text: 'Book the room', assignee: 'Sato', dueDate: '2027-01-12', done: true },
];

async function renderSummary(todos) {
  await renderStoredMeeting({ todos });
  await pressControl(/^Summary/);
}

test.each(['TODOs: 3', 'Completed: 1', 'Overdue: 1', 'Duration: 30 min'])(
  'shows %s',
  async label => {
    await renderSummary(TODOS);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

test('lists the unassigned group last', async () => {
  await renderSummary(TODOS);

  expect(screen.getAllByRole('heading').at(-1)).toHaveTextContent('Unassigned');
});

test('shows a dash without TODOs', async () => {
  await renderSummary([]);

  expect(screen.getByText('—')).toBeOnTheScreen();
});
