import { expect } from '@playwright/test';

import { test } from 'test/browser/fixtures';

const DAY_MS = 86_400_000;

test('a meeting runs from Start to Share', async ({ driver, page }) => {
  await driver.selectOption('Script', 'auto');
  await driver.startFirstMeeting('Acme renewal', ['Sato']);
  await page.clock.runFor(15_000);
  await expect(driver.getControl('Edit: Send the quote, Sato, Fri, Jan 15')).toBeVisible();

  await driver.endMeeting();
  await driver.pressControl('Share');

  await expect(page.getByLabel('Last shared text')).toContainText(
    '[ ] Send the quote (Sato / due Fri, Jan 15, 2027)',
  );
});

test('a TODO is followed through a week, from the End check to the next meeting', async ({
  driver,
  page,
}) => {
  await test.step('Wednesday: the End check gives it a date', async () => {
    await driver.startFirstMeeting('Acme renewal', ['Sato', 'Emma']);
    await driver.speakTexts(['Emma will book the room', 'Sato will send the quote in two weeks']);
    await driver.pressControl('End meeting');
    await expect(driver.getText(/^1 TODO still needs an owner or a date/)).toBeVisible();
    await driver.pressControl('Edit: Book the room, Emma, No date');
    await driver.pressControl('Friday', 'radio');
    await driver.pressControl('Done');
    await driver.pressControl('End meeting');
    await expect(driver.getControl('Summary, 0/2 · 0%')).toBeVisible();
    await driver.pressControl('Back');
    await expect(driver.getControl('2 open TODOs, 0 overdue, 0 due today')).toBeVisible();
  });

  await test.step('Friday: it is due', async () => {
    await page.clock.fastForward(2 * DAY_MS);
    await expect(driver.getControl('2 open TODOs, 0 overdue, 1 due today')).toBeVisible();
  });

  await test.step('Monday: it is overdue', async () => {
    await page.clock.fastForward(3 * DAY_MS);
    await driver.pressControl('2 open TODOs, 1 overdue, 0 due today');
    await expect(page.getByRole('heading')).toHaveText(['Open TODOs', 'Overdue', 'Later']);
    await driver.pressControl('Back');
    await driver.pressControl(/^Acme renewal/);
    await driver.pressControl(/^Summary/);
    await expect(page.getByLabel('Overdue: 1')).toBeVisible();
    await driver.pressControl('Back');
  });

  await test.step('Wednesday: it is ticked in the follow-up meeting', async () => {
    await page.clock.fastForward(2 * DAY_MS);
    await driver.pressControl('Start follow-up meeting');
    await driver.pressControl('Start');
    await driver.pressControl('Still open 2', 'radio');
    await driver.pressControl('Book the room', 'checkbox');
    await expect(driver.getControl('Still open 1', 'radio')).toBeVisible();
    await driver.endMeeting();
    await driver.pressControl('Back');
    await expect(driver.getControl('1 open TODO, 0 overdue, 0 due today')).toBeVisible();
    await expect(driver.getControl(/Jan 13.*Wrapped, 1\/2 · 50%$/)).toBeVisible();
    await expect(driver.getControl(/Jan 20.*Wrapped, —$/)).toBeVisible();
  });
});

test('a live meeting is still there after a reload', async ({ driver, page }) => {
  await driver.startFirstMeeting('Acme renewal', []);
  await driver.speakTexts(['We are on schedule']);

  await page.reload();
  await driver.pressControl(/^Acme renewal.*Paused/);

  await expect(driver.getText('We are on schedule')).toBeVisible();
});

test.describe('a double tap', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  /** The clock is paused, so the interval is the same on a slow machine. */
  async function tapTwice(page, control) {
    await control.hover();
    await page.clock.pauseAt(new Date('2027-01-13T10:10:00+09:00'));
    for (const delayMs of [300, 1000]) {
      await page.mouse.down();
      await page.mouse.up();
      await page.clock.runFor(delayMs);
    }
  }

  test('does not confirm Delete all data', async ({ driver, page }) => {
    await driver.pressControl('Settings');

    await tapTwice(page, driver.getControl('Delete all data'));

    await expect(driver.getText('Delete all data?')).toBeVisible();
  });

  test('deletes one TODO', async ({ driver, page }) => {
    await driver.startFirstMeeting('Acme renewal', []);
    await driver.speakTexts(['Emma will book the room', 'Sato will send the quote']);
    await driver.pressControl('Check now');

    await tapTwice(page, driver.getControl('Delete: Send the quote'));

    await expect(driver.getControl(/^Edit: /)).toHaveCount(1);
  });
});

test('a swipe deletes a meeting after a confirmation', async ({ driver, page }) => {
  await driver.pressPanelButton('Load sample history');
  await driver.getControl(/^Platform weekly/).hover();

  await page.mouse.down();
  await page.mouse.move(20, 250, { steps: 10 });
  await page.mouse.up();
  await driver.pressControl('Delete');

  await expect(driver.getControl(/Wrapped/)).toHaveText([/One-on-one/, /Spring campaign/]);
});

test.describe('a long transcript opens at the utterance', () => {
  const SOURCE = 'Sato will send the quote by Friday';

  test.beforeEach(async ({ driver }) => {
    await driver.startFirstMeeting('Acme renewal', []);
    await driver.speakTexts(
      Array.from({ length: 50 }, (_, index) => (index === 30 ? SOURCE : `Line ${index}`)),
    );
    await driver.endMeeting();
  });

  test('from its TODO', async ({ driver }) => {
    await driver.pressText('Send the quote');
    await driver.pressControl(/Show in transcript$/);

    await expect(driver.getControl(new RegExp(`^10:\\d+, ${SOURCE}`))).toBeInViewport();
  });

  test('from a search result', async ({ driver }) => {
    await driver.pressControl('Back');
    await driver.pressControl('Search');
    await driver.fillField('Search all meetings', 'friday');
    await driver.pressControl(/^Transcript: /);

    await expect(driver.getControl(new RegExp(`^10:\\d+, ${SOURCE}`))).toBeInViewport();
  });
});

test('new speech does not move a transcript that is scrolled up', async ({ driver, page }) => {
  await driver.startFirstMeeting('Acme renewal', []);
  await driver.speakTexts(Array.from({ length: 20 }, (_, index) => `Line ${index}`));
  await driver.getText('Line 19').hover();
  await page.mouse.wheel(0, -2000);
  await expect(driver.getControl('Jump to latest')).toBeVisible();
  const expectedBox = await driver.getText('Line 10').boundingBox();

  await driver.speakTexts(['Newest line']);

  expect(await driver.getText('Line 10').boundingBox()).toEqual(expectedBox);
});
