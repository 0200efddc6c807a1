import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  endMeeting,
  fillField,
  pressControl,
  renderLiveMeeting,
  renderStoredMeeting,
} from 'test/renderApp';

const QUOTE_SENTENCE = 'Sato will send the quote by Friday';

test.each([
  ['Paused while in background', app => app.platform.setVisibility('background')],
  ['Paused for a call', app => app.speechRecognizer.endSession('interrupted')],
  ['Microphone access was turned off', app => app.speechRecognizer.endSession('permissionDenied')],
])('shows "%s"', async (expectedText, interruptMeeting) => {
  const app = await renderLiveMeeting();

  await act(async () => interruptMeeting(app));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the unsaved text under the storage notice', async () => {
  const app = await renderLiveMeeting();
  app.storage.isFull = true;

  await app.speakTexts(QUOTE_SENTENCE);

  expect(screen.getByText('Paused because storage is full')).toBeOnTheScreen();
  expect(screen.getByText(QUOTE_SENTENCE)).toBeOnTheScreen();
});

test.each([
  ['http500', 'Reconnecting AI'],
  ['http400', 'The AI service refused the request.'],
])('%s shows "%s"', async (fault, expectedText) => {
  const app = await renderLiveMeeting();
  app.analysisClient.fault = fault;
  await app.speakTexts(QUOTE_SENTENCE);

  await pressControl('Check now');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says that AI is not set up when there is no endpoint', async () => {
  await renderLiveMeeting({ overrides: { analysisClient: null } });

  expect(screen.getByText('AI is not set up')).toBeOnTheScreen();
});

test('does not announce partial text', async () => {
  const app = await renderLiveMeeting();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();

  act(() => app.speechRecognizer.emitPartialResult('Sato will'));

  expect(announce).not.toHaveBeenCalled();
});

test('Resume listens again after Pause', async () => {
  await renderLiveMeeting();
  await pressControl('Pause');

  await pressControl('Resume');

  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

test('shows why the request that Pause sent was refused', async () => {
  const app = await renderLiveMeeting();
  app.analysisClient.fault = 'http400';
  await app.speakTexts(QUOTE_SENTENCE);

  await pressControl('Pause');

  expect(screen.getByText('The AI service refused the request.')).toBeOnTheScreen();
});

test.each(['Back', 'Add TODO', 'End meeting'])(
  '%s asks before discarding a half-typed TODO',
  async controlName => {
    await renderLiveMeeting();
    await pressControl('Add TODO');
    await fillField('TODO', 'Order lu');

    await pressControl(controlName);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  },
);

test('announces a new TODO', async () => {
  const app = await renderLiveMeeting();
  await app.speakTexts(QUOTE_SENTENCE);
  await pressControl('Check now');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'New TODO: Send the quote',
    { queue: true },
  );
});

test('adds a TODO by hand', async () => {
  await renderLiveMeeting();
  await pressControl('Add TODO');
  await fillField('TODO', 'Order lunch');
  await pressControl('Other', 'radio');
  await fillField('Assignee name', 'Leo');
  await pressControl('Tomorrow', 'radio');

  await pressControl('Done');

  expect(screen.getByLabelText('Edit: Order lunch, Leo, Thu, Jan 14')).toBeOnTheScreen();
});

test('keeps a half-typed TODO through a call', async () => {
  const app = await renderLiveMeeting();
  await app.speakTexts(QUOTE_SENTENCE);
  await pressControl('Add TODO');
  await fillField('TODO', 'Order lu');

  await act(async () => app.speechRecognizer.endSession('interrupted'));

  expect(screen.getByText('Paused for a call')).toBeOnTheScreen();
  expect(screen.getByLabelText('TODO')).toHaveDisplayValue('Order lu');
});

test('Undo restores a deleted TODO', async () => {
  await renderStoredMeeting({ status: 'paused', todos: [{ text: 'Call legal' }] });
  await pressControl('Delete: Call legal');

  await pressControl('Undo');

  expect(screen.getByText('Call legal')).toBeOnTheScreen();
});

test('Undo can be repeated for consecutive deletions', async () => {
  await renderStoredMeeting({ status: 'paused', todos: [{ text: 'First' }, { text: 'Second' }] });
  await pressControl('Delete: First');
  await pressControl('Delete: Second');

  await pressControl('Undo');
  await pressControl('Undo');

  expect(screen.getAllByRole('button', { name: /^Edit: / })).toHaveLength(2);
});

test('shows the spoken phrase of a TODO without a date', async () => {
  await renderStoredMeeting({ status: 'paused', todos: [{ text: 'Call legal', dueText: 'ASAP' }] });

  expect(screen.getByText('“ASAP”')).toBeOnTheScreen();
});

test('Back from the wrap-up leads to the meetings list', async () => {
  await renderLiveMeeting();
  await endMeeting();

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'New meeting' })).toBeOnTheScreen();
});

describe('the End check', () => {
  async function openEndCheck() {
    const app = await renderLiveMeeting();
    await app.speakTexts(QUOTE_SENTENCE, 'Emma will book the room');
    await pressControl('End meeting');
    return app;
  }

  test('lists the incomplete TODOs of speech that was still unanalyzed', async () => {
    await openEndCheck();

    expect(screen.getByRole('button', { name: /^Edit: / })).toHaveAccessibleName(
      'Edit: Book the room, Emma, No date',
    );
  });

  test('says when the latest speech could not be checked', async () => {
    const app = await renderLiveMeeting();
    app.analysisClient.fault = 'http500';
    await app.speakTexts(QUOTE_SENTENCE);

    await pressControl('End meeting');

    expect(screen.getByText(/^The AI could not check the latest speech/)).toBeOnTheScreen();
  });

  test('keeps listening', async () => {
    const app = await openEndCheck();

    expect(app.speechRecognizer.isRecognizing()).toBe(true);
  });

  test('lets the user fill a gap', async () => {
    await openEndCheck();

    await pressControl(/^Edit: Book the room/);
    await pressControl('Friday', 'radio');
    await pressControl('Done');

    expect(screen.getByText(/^Every TODO so far has an owner and a date/)).toBeOnTheScreen();
  });
});
