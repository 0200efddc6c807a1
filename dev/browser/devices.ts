import type { BrowserContextOptions } from '@playwright/test';

import type { Language } from 'domain/meeting';

export const DEVICES = {
  'light-en': {
    locale: 'en',
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Tokyo',
  },
  'dark-ja-small': {
    locale: 'ja',
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
    timezoneId: 'Asia/Tokyo',
  },
} satisfies Record<string, BrowserContextOptions & { locale: Language }>;
