import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { MIN_TOUCH_SIZE } from 'constants/layout';
import { DEVICES } from 'dev/browser/devices';
import { SCENARIOS } from 'dev/screenshots/catalog';
import { test } from 'test/browser/fixtures';

async function listSeriousViolations(page) {
  const { inapplicable, violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('#panel')
    .analyze();
  // axe skips text that it considers clipped, which would make the contrast check pass vacuously.
  expect(inapplicable.map(({ id }) => id)).not.toContain('color-contrast');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

function listSmallTargets(page) {
  return page
    .locator(
      ':is(#phone, body > div) :is([role=button], [role=radio], [role=checkbox], [role=switch], input, textarea):visible',
    )
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(element => element.ariaLabel),
      MIN_TOUCH_SIZE,
    );
}

/** The assignee filter is the only content that is meant to scroll sideways. */
function listOverflowingTexts(page, filterLabel) {
  return page
    .locator(`[dir=auto]:not([aria-label="${filterLabel}"] *):visible`)
    .evaluateAll(
      (elements, width) =>
        elements
          .filter(element => element.getBoundingClientRect().right > width)
          .map(element => element.textContent),
      page.viewportSize().width,
    );
}

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.use(device);

    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(`each state of the ${scenarioName} scenario passes the screen audit`, async ({
        driver,
        page,
      }) => {
        await runScenario(driver, async stateName => {
          await driver.waitForAnimations();
          const findings = {
            violations: await listSeriousViolations(page),
            smallTargets: await listSmallTargets(page),
            overflowingTexts: await listOverflowingTexts(page, driver.t('todos.open.filter')),
          };
          expect
            .soft(findings, stateName)
            .toEqual({ violations: [], smallTargets: [], overflowingTexts: [] });
        });
      });
    }
  });
}
