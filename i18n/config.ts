import { createInstance, type TFunction } from 'i18next';

import type { Language } from 'domain/meeting';
import { english } from 'i18n/language/en/translation';
import { japanese } from 'i18n/language/ja/translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: english }, ja: { translation: japanese } },
  initAsync: false,
  // Text is rendered natively or shared as plain text, never as HTML.
  interpolation: { escapeValue: false },
});

/** Translates into `language`, whatever the language of the screens is. */
export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
