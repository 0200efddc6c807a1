import type { english } from '../en/translation';
import common from './common.json';
import format from './format.json';
import live from './live.json';
import meetings from './meetings.json';
import search from './search.json';
import settings from './settings.json';
import share from './share.json';
import summary from './summary.json';
import todos from './todos.json';
import transcript from './transcript.json';
import validation from './validation.json';
import wrapUp from './wrapUp.json';

// Hermes has no Intl.PluralRules, so i18next looks up `_one` keys in Japanese too.
export const japanese: typeof english = {
  common,
  format,
  live,
  meetings,
  search,
  settings,
  share,
  summary,
  todos,
  transcript,
  validation,
  wrapUp,
};
