import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderStoredMeeting } from 'test/renderApp';

const MEETING = {
  utterances: ['Good morning.', 'The quote is late.'],
  todos: [{ text: 'Chase it', sourceUtteranceSeq: 2 }],
};

async function renderTranscript() {
  const app = await renderStoredMeeting(MEETING);
  await pressControl('View transcript');
  return app;
}

test("a TODO's editor opens the transcript from its quote", async () => {
  await renderStoredMeeting(MEETING);
  await pressControl(/^Edit: Chase it/);

  await pressControl('The quote is late. 10:15 · Show in transcript');

  expect(screen.getByRole('button', { name: '10:15, The quote is late.' })).toBeOnTheScreen();
});

test('corrects an utterance', async () => {
  await renderTranscript();
  await pressControl('10:00, Good morning.');
  await pressControl('Correct text');

  await fillField('What was said', 'Good evening.');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: '10:00, Good evening.' })).toBeOnTheScreen();
});

test('correcting the source of a TODO opens that TODO', async () => {
  await renderTranscript();
  await pressControl('10:15, The quote is late.');
  await pressControl('Correct text');

  await fillField('What was said', 'The boat is late.');
  await pressControl('Save');

  expect(screen.getByLabelText('TODO')).toHaveDisplayValue('Chase it');
});

test('deletes an utterance after a confirmation', async () => {
  await renderTranscript();
  await pressControl('10:00, Good morning.');
  await pressControl('Delete from transcript');

  await pressControl('Delete');

  expect(screen.queryByText('Good morning.')).toBeNull();
});

test('makes a TODO of an utterance', async () => {
  await renderTranscript();
  await pressControl('10:00, Good morning.');
  await pressControl('Make a TODO');

  await pressControl('Save');
  await pressControl('Back');

  expect(screen.getByRole('checkbox', { name: 'Good morning.' })).toBeOnTheScreen();
});

test('search shows only the matching utterances', async () => {
  await renderTranscript();
  await pressControl('Search transcript');

  await fillField('Search transcript', 'QUOTE');

  expect(screen.getByRole('button', { name: /^10:/ })).toHaveAccessibleName(
    '10:15, The quote is late.',
  );
});

test('shares the transcript with its times', async () => {
  const app = await renderTranscript();

  await pressControl('Share');

  expect(app.platform.sharedTexts[0]).toContain('10:00 Good morning.\n10:15 The quote is late.');
});
