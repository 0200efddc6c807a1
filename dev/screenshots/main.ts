import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from 'dev/browser/chromium';
import { DEVICES } from 'dev/browser/devices';
import { PreviewDriver } from 'dev/browser/previewDriver';
import { servePreviewBundle } from 'dev/preview/servePreview';
import { runCommand } from 'dev/runCommand';
import { SCENARIOS } from 'dev/screenshots/catalog';

const OUTPUT_DIRECTORY = 'screenshots';

const ACTION_TIMEOUT_MS = 15_000;
const MIN_NOTCHED_PHONE_HEIGHT = 780;

runCommand(async () => {
  const { positionals: selectedNames } = parseArgs({ allowPositionals: true });
  const scenarios = Object.entries(SCENARIOS).filter(
    ([name]) => selectedNames.length === 0 || selectedNames.includes(name),
  );
  const preview = await servePreviewBundle();
  const browser = await chromium.launch(getChromiumLaunchOptions());

  await Promise.all(
    Object.entries(DEVICES).map(async ([deviceName, device]) => {
      const insets =
        device.viewport.height >= MIN_NOTCHED_PHONE_HEIGHT ? { top: 47, bottom: 34 } : { top: 20 };
      for (const [scenarioName, runScenario] of scenarios) {
        const page = await browser.newPage({ ...device, deviceScaleFactor: 2 });
        page.setDefaultTimeout(ACTION_TIMEOUT_MS);
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        const driver = new PreviewDriver(page, device.locale);
        await driver.openPreview(preview.url);
        await runScenario(driver, async stateName => {
          const path = `${OUTPUT_DIRECTORY}/${deviceName}/${scenarioName}-${stateName}.png`;
          await driver.waitForAnimations();
          await page.screenshot({ path, style: '#panel { display: none }' });
          console.log(path, ...driver.consoleProblems.splice(0));
        });
        await page.close();
      }
    }),
  );
  await browser.close();
  await preview.close();
});
