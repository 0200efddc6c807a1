import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from 'test/renderApp';

async function searchFor(query) {
  await renderApp({
    meetings: [
      {
        utterances: ['見積書が遅れています'],
        todos: [{ text: '見積書を送る' }],
        sections: { decisions: ['見積は2案とする'] },
      },
    ],
  });
  await pressControl('Search');
  await fillField('Search all meetings', query);
}

test.each([
  ['Transcript: 見積書が遅れています', 'Transcript'],
  ['TODO list: 見積書を送る', 'Edit TODO'],
  ['Decisions: 見積は2案とする', 'Wrap-up'],
])('the result "%s" opens %s', async (resultLabel, expectedHeading) => {
  await searchFor('見積');

  await pressControl(resultLabel);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('a TODO that is deleted from the results leaves them', async () => {
  await searchFor('送る');
  await pressControl('TODO list: 見積書を送る');

  await pressControl('Delete');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});
