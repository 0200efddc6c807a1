import type { Scenario } from 'dev/screenshots/scenario';

const SEARCH_TERMS = { en: 'quote', ja: '見積' };

const visitFollowUpStates: Scenario = async (driver, captureState) => {
  const { page, t } = driver;
  const weeklyMeeting = new RegExp(t('meetings.type.projectRegular'));
  await driver.pressPanelButton('Load sample history');
  await driver.pressText(t('todos.open.count', { count: 5 }));
  await captureState('open-todos');
  await driver.pressControl(t('common.back'));
  await driver.pressControl(t('search.title'));
  await captureState('search');
  await driver.fillField(t('search.placeholder'), SEARCH_TERMS[driver.language]);
  await captureState('search-results');
  await driver.fillField(t('search.placeholder'), 'xyz');
  await captureState('search-no-results');
  await driver.pressControl(t('common.back'));
  await driver.pressControl(weeklyMeeting);
  await driver.pressControl(t('wrapUp.more'));
  await driver.pressControl(t('wrapUp.followUp'));
  await captureState('form');
  await driver.pressControl(t('meetings.form.start'));
  await driver.pressControl(t('meetings.intro.continue'));
  await driver.selectOption('Script', 'auto');
  await page.clock.runFor(15_000);
  await captureState('todos-tab');
  await driver.pressControl(t('live.pane.agendaTab', { done: 0, total: 2 }), 'radio');
  await driver.getControl(/./, 'checkbox').first().click();
  await captureState('agenda-tab');
  await driver.pressControl(t('live.pane.carriedOverTab', { total: 2 }), 'radio');
  await captureState('still-open-tab');
  await driver.pressControl(t('common.back'));
  await captureState('meetings');
  await page.mouse.move(280, 250);
  await page.mouse.down();
  await page.mouse.move(150, 250, { steps: 10 });
  await captureState('swipe');
  await page.mouse.up();
  await driver.getText(t('meetings.delete.title')).waitFor();
  await captureState('delete-question');
  await driver.pressControl(t('common.cancel'));
  await driver.pressText(t('meetings.status.live'));
  await driver.endMeeting();
  await driver.getText(t('wrapUp.section.carriedOver')).scrollIntoViewIfNeeded();
  await captureState('wrap-up');
};

const visitSettingsStates: Scenario = async (driver, captureState) => {
  const { t } = driver;
  await driver.pressControl(t('settings.title'));
  await captureState('settings');
  await driver.pressText(t('settings.meetingType'));
  await captureState('picker');
  await driver.pressControl(t('meetings.type.projectRegular'), 'radio');
  await driver.setSwitch('Permission denied', true);
  await driver.pressControl(t('settings.reminders'), 'switch');
  await captureState('notifications-refused');
  await driver.pressControl(t('common.notNow'));
  await driver.pressControl(t('settings.deleteAll.action'));
  await captureState('delete-all-question');
};

const visitLongContentStates: Scenario = async (driver, captureState) => {
  const { t } = driver;
  const todoRow = new RegExp(t('todos.editItem', { text: '.*, ' }));
  await driver.pressPanelButton('Load long content');
  await captureState('meetings');
  await driver.pressText(t('todos.open.count', { count: 150 }));
  await captureState('open-todos');
  await driver.getControl(todoRow).first().click();
  await captureState('todo-editor');
  await driver.pressControl(t('common.close'));
  await driver.pressControl(t('common.back'));
  await driver.pressText(t('meetings.status.wrapped'));
  await captureState('wrap-up');
  await driver.pressText(t('wrapUp.todosCompleted'));
  await captureState('summary');
  await driver.pressControl(t('common.back'));
  await driver.pressControl(t('common.back'));
  await driver.pressText(t('meetings.status.paused'));
  await driver.pressControl(t('live.resume'));
  await captureState('live');
  await driver.getControl(todoRow).first().click();
  await captureState('inline-editor');
  await driver.pressControl(t('live.endMeeting'));
  await captureState('end-check');
};

export const HISTORY_SCENARIOS = {
  followUp: visitFollowUpStates,
  settings: visitSettingsStates,
  longContent: visitLongContentStates,
};
