import { expect, test as baseTest } from '@playwright/test';

import { PreviewDriver } from 'dev/browser/previewDriver';

/** React logs the error that the preview's "Render error" launch condition throws. */
const INJECTED_RENDER_ERROR = 'SQLITE_IOERR';

/** Gives each test an empty preview, and fails it if the console has an error or a warning. */
export const test = baseTest.extend<{ driver: PreviewDriver }>({
  driver: async ({ page, locale }, runTest) => {
    const driver = new PreviewDriver(page, locale);
    await driver.openPreview(process.env.PREVIEW_URL);
    await runTest(driver);
    expect(driver.consoleProblems.filter(text => !text.includes(INJECTED_RENDER_ERROR))).toEqual(
      [],
    );
  },
});
