import { type CalendarDate, isCalendarDate } from '../../domain/calendarDate';
import { foldText } from '../../domain/text';
import { getEnglishReadings } from './englishRules';
import { getJapaneseReadings } from './japaneseRules';
import type { Readings } from './ruleTable';

// Bounds regex backtracking and rule recursion. Real deadline phrases are far shorter.
const MAX_PHRASE_LENGTH = 100;
const JAPANESE_SCRIPT_REGEX = /[ぁ-ヿ一-鿿]/;

// The script selects the rules, because Japanese meetings also use "EOD" and "ASAP".
function getReadings(dueText: string, referenceDate: CalendarDate): Readings {
  const text = foldText(dueText).trim();
  if (text.length > MAX_PHRASE_LENGTH) {
    return [];
  }
  return JAPANESE_SCRIPT_REGEX.test(text)
    ? getJapaneseReadings(text, referenceDate)
    : getEnglishReadings(text, referenceDate);
}

/**
 * Returns the day that `dueText` means, never before `referenceDate`. `modelDate` is kept only if
 * it is one of the phrase's readings, or if the rules do not understand the whole phrase.
 */
export function resolveDueDate(
  dueText: string,
  referenceDate: CalendarDate,
  modelDate: string | null,
): CalendarDate | null {
  const readings = getReadings(dueText, referenceDate);
  if (modelDate !== null && modelDate >= referenceDate) {
    const isPlausible =
      readings.length > 0 ? readings.includes(modelDate) : isCalendarDate(modelDate);
    if (isPlausible) {
      return modelDate;
    }
  }
  return readings.find(date => date === null || date >= referenceDate) ?? null;
}
