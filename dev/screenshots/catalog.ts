import type { BrowserContextOptions } from '@playwright/test';

import { TIME_ZONE } from 'dev/browser/previewDriver';
import { HISTORY_SCENARIOS } from 'dev/screenshots/historyScenarios';
import { MEETING_SCENARIOS } from 'dev/screenshots/meetingScenarios';
import { WRAP_UP_SCENARIOS } from 'dev/screenshots/wrapUpScenarios';
import type { Language } from 'domain/meeting';

export const SCENARIOS = { ...MEETING_SCENARIOS, ...WRAP_UP_SCENARIOS, ...HISTORY_SCENARIOS };

export const DEVICES = {
  'light-en': {
    locale: 'en',
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
    timezoneId: TIME_ZONE,
  },
  'dark-ja-small': {
    locale: 'ja',
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
    timezoneId: TIME_ZONE,
  },
} satisfies Record<string, BrowserContextOptions & { locale: Language }>;
