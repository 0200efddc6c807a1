import type { CalendarDate } from '../../domain/calendarDate';

/**
 * The days that a phrase can mean, the most likely first. A null reading means "no particular
 * day". An empty list means that the phrase is not understood.
 */
export type Readings = (CalendarDate | null)[];

/** `getReadings` receives the capture groups of `pattern`, which must match the whole phrase. */
export type Rule = [
  pattern: string,
  getReadings: (today: CalendarDate, ...groups: string[]) => Readings,
];

export type Replacement = [pattern: RegExp, replacement: string];

/** Returns a parser in which the first matching rule decides. */
export function compileRules(rules: Rule[]): (phrase: string, today: CalendarDate) => Readings {
  const compiledRules = rules.map(([pattern, getReadings]) => ({
    regex: new RegExp(`^(?:${pattern})$`),
    getReadings,
  }));
  return (phrase, today) => {
    for (const { regex, getReadings } of compiledRules) {
      const match = regex.exec(phrase);
      if (match) {
        return getReadings(today, ...match.slice(1));
      }
    }
    return [];
  };
}

export function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
