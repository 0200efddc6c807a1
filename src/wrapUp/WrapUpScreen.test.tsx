import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  endMeeting,
  fillField,
  pressControl,
  renderLiveMeeting,
  renderStoredMeeting,
} from 'test/renderApp';

async function renderWrapUp() {
  const app = await renderLiveMeeting();
  await app.speakTexts('Sato will send the quote by Friday', 'We decided to launch in Osaka.');
  await endMeeting();
  return app;
}

async function saveText(controlName, fieldLabel, text) {
  await pressControl(controlName);
  await fillField(fieldLabel, text);
  await pressControl('Save');
}

const editDecision = () => saveText(/^Edit: .*Osaka/, 'Text', 'Launch in Kyoto');

test('shares an added item unchanged', async () => {
  const text = '"It\'s" 100% a_b {{x}} $t(x) 🙂 𠮷';
  const app = await renderWrapUp();
  await saveText('Add pending item', 'Text', text);

  await pressControl('Share');

  expect(app.platform.sharedTexts).toEqual([expect.stringContaining(`Pending items\n- ${text}\n`)]);
});

test('Undo puts a deleted item back at its index', async () => {
  await renderStoredMeeting({ sections: { decisions: ['First', 'Second'] } });
  await pressControl('Edit: First');
  await pressControl('Delete');

  await pressControl('Undo');

  expect(screen.getAllByRole('button', { name: /^Edit: / })[0]).toHaveAccessibleName('Edit: First');
});

test('a failed save keeps the draft', async () => {
  const app = await renderWrapUp();
  app.storage.isFull = true;

  await editDecision();

  expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Launch in Kyoto');
});

test('Keep editing returns to the draft after a press on the backdrop', async () => {
  await renderWrapUp();
  await pressControl('Add decision');
  await fillField('Text', 'Half a thou');

  await pressControl('Close sheet');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Half a thou');
});

test('the calendar sets a due date', async () => {
  await renderWrapUp();
  await pressControl(/^Edit: Send the quote/);

  await pressControl('Pick', 'radio');
  await pressControl('Next month');
  await pressControl('Wed, Feb 10, 2027', 'radio');
  await pressControl('Save');

  expect(screen.getByText('Wed, Feb 10')).toBeOnTheScreen();
});

test('shows the error from the first failure, while a retry is waiting', async () => {
  const app = await renderLiveMeeting();
  await app.speakTexts('Hello');
  app.analysisClient.fault = 'http500';

  await endMeeting();

  expect(screen.getByText(/^Kimari tries again by itself at 10:00:0\d/)).toBeOnTheScreen();
});

test('Retry writes a wrap-up that failed', async () => {
  const app = await renderLiveMeeting();
  await app.speakTexts('We decided to launch in Osaka.');
  app.analysisClient.fault = 'http400';
  await endMeeting();
  app.analysisClient.fault = null;

  await pressControl('Retry');

  expect(screen.getByText(/Osaka/)).toBeOnTheScreen();
});

test('renames the meeting', async () => {
  await renderWrapUp();
  await pressControl('More actions');

  await saveText('Rename meeting', 'Title', 'Launch plan');

  expect(screen.getByRole('heading', { name: 'Launch plan' })).toBeOnTheScreen();
});

test('deleting the meeting returns to the list', async () => {
  await renderWrapUp();
  await pressControl('More actions');
  await pressControl('Delete meeting');

  await pressControl('Delete');

  expect(screen.getByText('No meetings yet')).toBeOnTheScreen();
});

describe('Regenerate', () => {
  test('is not offered without a transcript', async () => {
    await renderStoredMeeting({});

    expect(screen.queryByRole('button', { name: 'Regenerate' })).toBeNull();
  });

  test('asks before it replaces an edited list', async () => {
    await renderWrapUp();
    await editDecision();

    await pressControl('Regenerate');

    expect(screen.getByText('Replace your edits?')).toBeOnTheScreen();
  });

  test('replaces an edited list once confirmed', async () => {
    await renderWrapUp();
    await editDecision();
    await pressControl('Regenerate');

    await pressControl('Regenerate');

    expect(screen.getByText(/Osaka/)).toBeOnTheScreen();
  });

  test("leaves the user's TODOs as they are", async () => {
    await renderWrapUp();
    await saveText(/^Edit: Send the quote/, 'TODO', 'Mail the offer');
    await saveText('Add TODO', 'TODO', 'Order lunch');

    await pressControl('Regenerate');

    expect(
      screen.getAllByRole('checkbox').map(checkbox => checkbox.props.accessibilityLabel),
    ).toEqual(['Mail the offer', 'Order lunch']);
  });

  test('leaves the previous wrap-up under the error when it fails', async () => {
    const app = await renderWrapUp();
    app.analysisClient.fault = 'http400';

    await pressControl('Regenerate');

    expect(screen.getByText('The wrap-up could not be regenerated')).toBeOnTheScreen();
    expect(screen.getByText(/Osaka/)).toBeOnTheScreen();
  });

  test('does not replace an edit that was made while it waited to retry', async () => {
    const app = await renderWrapUp();
    app.analysisClient.fault = 'http500';
    await pressControl('Regenerate');
    app.analysisClient.fault = null;

    await editDecision();
    await advanceTime(6000);

    expect(screen.getByText('Launch in Kyoto')).toBeOnTheScreen();
  });
});
