import { HISTORY_SCENARIOS } from 'dev/screenshots/historyScenarios';
import { MEETING_SCENARIOS } from 'dev/screenshots/meetingScenarios';
import { WRAP_UP_SCENARIOS } from 'dev/screenshots/wrapUpScenarios';

export const SCENARIOS = { ...MEETING_SCENARIOS, ...WRAP_UP_SCENARIOS, ...HISTORY_SCENARIOS };
