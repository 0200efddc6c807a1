import { SAMPLE_MEETINGS } from 'dev/samples/sampleMeetings';
import type { Scenario } from 'dev/screenshots/scenario';

const THREE_DAYS_MS = 3 * 24 * 3600 * 1000;

const visitWrapUpStates: Scenario = async (driver, captureState) => {
  const { t } = driver;
  const { title, participants, utterances } = SAMPLE_MEETINGS[driver.language];
  const [firstTodo = '', secondTodo = ''] = utterances.flatMap(
    utterance => utterance.todo?.text ?? [],
  );
  const [decision = ''] = utterances.flatMap(utterance => utterance.decisions ?? []);
  await driver.startFirstMeeting(title, participants);
  await driver.speakTexts(utterances.slice(0, 6).map(utterance => utterance.text));
  await driver.pressControl(t('live.pause'));
  await driver.page.clock.fastForward('03:00');
  await driver.pressControl(t('live.resume'));
  await driver.speakTexts(utterances.slice(6).map(utterance => utterance.text));
  await driver.pressControl(t('live.pane.checkNow'));
  await driver.getControl(t('live.pane.checkNow')).waitFor();
  await driver.page.clock.fastForward('42:00');
  await driver.setSwitch('Timeout', true);
  await driver.endMeeting();
  await captureState('in-progress');
  await driver.page.clock.fastForward('00:30');
  await captureState('waiting-to-retry');
  await driver.setSwitch('HTTP 400', true);
  await driver.pressControl(t('wrapUp.failed.retry'));
  await captureState('failed');
  await driver.setSwitch('HTTP 400', false);
  await driver.pressControl(t('wrapUp.failed.retry'));
  await captureState('ready');
  await driver.pressText(decision);
  await captureState('item-editor');
  await driver.pressControl(t('common.delete'));
  await captureState('undo');
  await driver.setSwitch('HTTP 400', true);
  await driver.pressControl(t('wrapUp.regenerate'));
  await captureState('regenerate-question');
  await driver.pressControl(t('wrapUp.regenerate'));
  await captureState('regenerate-failed');
  await driver.pressControl(t('wrapUp.failed.keep'));
  await driver.pressControl(secondTodo, 'checkbox');
  await driver.pressText(firstTodo);
  await captureState('todo-editor');
  await driver.pressControl(t('todos.form.pick'), 'radio');
  await captureState('calendar');
  await driver.pressControl(t('common.back'));
  await driver.pressControl(new RegExp(t('todos.form.showInTranscript', { time: '' })));
  await captureState('transcript-at-source');
  await driver.pressControl(t('transcript.search'));
  await driver.fillField(t('transcript.search'), String(participants[2]));
  await captureState('transcript-search');
  await driver.pressControl(t('common.back'));
  await driver.pressText(t('wrapUp.todosCompleted'));
  await driver.page.clock.fastForward(THREE_DAYS_MS);
  await captureState('summary');
  await driver.pressControl(t('common.back'));
  await driver.page.mouse.move(160, 300);
  await driver.page.mouse.wheel(0, 2000);
  await captureState('scrolled');
  await driver.pressControl(t('wrapUp.more'));
  await captureState('menu');
};

const visitEmptyMeetingStates: Scenario = async (driver, captureState) => {
  const { t } = driver;
  await driver.startFirstMeeting(SAMPLE_MEETINGS[driver.language].title, []);
  await driver.endMeeting();
  await captureState('nothing-transcribed');
  await driver.pressText(t('wrapUp.noTodos'));
  await captureState('summary');
  await driver.pressControl(t('common.back'));
  await driver.pressControl(t('wrapUp.viewTranscript'));
  await captureState('transcript');
  await driver.pressControl(t('common.back'));
  await driver.pressControl(t('common.back'));
  await driver.pressText(t('todos.open.emptyTitle'));
  await captureState('no-open-todos');
};

export const WRAP_UP_SCENARIOS = { wrapUp: visitWrapUpStates, empty: visitEmptyMeetingStates };
