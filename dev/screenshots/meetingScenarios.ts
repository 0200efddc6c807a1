import { SAMPLE_MEETINGS } from 'dev/samples/sampleMeetings';
import type { Scenario } from 'dev/screenshots/scenario';

const visitStartStates: Scenario = async (driver, captureState) => {
  const { t } = driver;
  const { title, participants } = SAMPLE_MEETINGS[driver.language];
  await captureState('meetings-empty');
  await driver.pressControl(t('meetings.startMeeting'));
  await driver.fillField(
    t('meetings.form.participants'),
    participants.join(t('format.listSeparator')),
  );
  await driver.pressControl(t('meetings.type.sales'), 'radio');
  await captureState('new-meeting');
  await driver.pressControl(t('meetings.form.planning'));
  await driver.pressControl(t('format.duration.minutes', { minutes: 30 }), 'radio');
  await captureState('agenda-and-length');
  await driver.pressControl(t('common.clearText'));
  await driver.pressControl(t('meetings.form.start'));
  await captureState('form-error');
  await driver.fillField(t('meetings.form.title'), title);
  await driver.pressControl(t('common.close'));
  await captureState('discard-question');
  await driver.pressControl(t('common.discard.cancel'));
  await driver.setSwitch('Permission denied', true);
  await driver.pressControl(t('meetings.form.start'));
  await captureState('first-meeting');
  await driver.pressControl(t('meetings.intro.continue'));
  await captureState('permission-denied');
  await driver.pressControl(t('common.notNow'));
  await driver.setSwitch('Permission denied', false);
  await driver.setSwitch('On-device unavailable', true);
  await driver.pressControl(t('meetings.form.start'));
  await captureState('on-device-unavailable');
  await driver.pressControl(t('meetings.onDevice.turnOff'));
  await captureState('online-recognition-question');
  await driver.pressControl(t('settings.confirmNetwork.confirm'));
  await captureState('nothing-said');
  await driver.page.clock.fastForward('26:00');
  await captureState('nothing-heard-near-end');
  await driver.pressControl(t('common.back'));
  await driver.pressControl(t('meetings.new'));
  await driver.pressControl(t('meetings.form.start'));
  await captureState('another-meeting-live');
};

const visitLiveStates: Scenario = async (driver, captureState) => {
  const { t } = driver;
  const { title, participants, utterances } = SAMPLE_MEETINGS[driver.language];
  const texts = utterances.map(utterance => utterance.text);
  const undatedTodoText = String(utterances.find(({ todo }) => todo?.dueText === null)?.todo?.text);
  await driver.startFirstMeeting(title, participants);
  await driver.page.clock.fastForward('22:10');
  await driver.speakTexts(texts.slice(0, 10));
  await driver.page.clock.fastForward('02:05');
  await driver.speakTexts(texts.slice(10, 12));
  await driver.pressControl(t('live.pane.checkNow'));
  await driver.selectOption('Script', 'auto');
  await captureState('listening');
  await driver.selectOption('Script', 'none');
  await driver.page.clock.runFor(3000);
  await driver.setSwitch('Offline', true);
  await driver.speakTexts(texts.slice(12));
  await captureState('offline');
  await driver.setSwitch('Offline', false);
  await driver.page.mouse.move(160, 160);
  await driver.page.mouse.wheel(0, -300);
  await captureState('scrolled-up');
  await driver.pressControl(t('live.jumpToLatest'));
  await driver.pressText(String(texts.at(-1)));
  await captureState('utterance-menu');
  await driver.pressControl(t('transcript.delete.action'));
  await captureState('delete-utterance-question');
  await driver.pressControl(t('common.cancel'));
  await driver.pressControl(t('live.pane.expand'));
  await captureState('pane-expanded');
  await driver.pressText(undatedTodoText);
  await driver.setSwitch('Background', true);
  await driver.setSwitch('Background', false);
  await captureState('paused-inline-editor');
  await driver.pressControl(t('common.done'));
  await driver.pressControl(t('live.pane.collapse'));
  await driver.pressControl(t('live.resume'));
  await driver.pressControl(t('live.endMeeting'));
  await captureState('end-check');
  await driver.pressText(undatedTodoText);
  await captureState('end-check-editor');
};

const visitInterruptionStates: Scenario = async (driver, captureState) => {
  const { t } = driver;
  const { title, participants, utterances } = SAMPLE_MEETINGS[driver.language];
  const texts = utterances.map(utterance => utterance.text);
  await driver.startFirstMeeting(title, participants);
  await driver.setSwitch('HTTP 400', true);
  await driver.speakTexts(texts.slice(0, 8));
  await captureState('request-refused');
  await driver.setSwitch('Recognizer errors', true);
  await driver.page.clock.runFor(6000);
  await captureState('recognizer-failing');
  for (const label of ['Recognizer errors', 'Phone call', 'Storage full']) {
    await driver.setSwitch(label, true);
    await driver.page.clock.runFor(20_000);
    await captureState(label.toLowerCase().replace(' ', '-'));
    await driver.setSwitch(label, false);
    await driver.pressControl(t('live.resume'));
  }
  await driver.selectOption('Launch condition', 'noEndpoint');
  await driver.pressText(title);
  await captureState('after-relaunch');
  await driver.pressControl(t('live.resume'));
  await captureState('ai-not-set-up');
  await driver.endMeeting();
  await captureState('wrap-up-without-ai');
  await driver.selectOption('Launch condition', 'unreadableDatabase');
  await captureState('database-unreadable');
  await driver.selectOption('Launch condition', 'newerDatabase');
  await captureState('database-newer');
};

const visitRenderError: Scenario = async (driver, captureState) => {
  await driver.selectOption('Launch condition', 'renderError');
  await captureState('unexpected-error');
};

export const MEETING_SCENARIOS = {
  start: visitStartStates,
  live: visitLiveStates,
  interruptions: visitInterruptionStates,
  renderError: visitRenderError,
};
