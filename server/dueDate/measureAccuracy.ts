import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { resolveDueDate } from './resolveDueDate';

const casesSchema = z.array(
  z.object({
    phrase: z.string(),
    referenceDate: z.string(),
    expectedDate: z.string().nullable(),
    alternatives: z.array(z.string().nullable()).default([]),
  }),
);

/** Prints how the rules alone, without a model's date, score on a file of labelled phrases. */
function printAccuracy(filePath: string): void {
  const results = casesSchema.parse(JSON.parse(readFileSync(filePath, 'utf8'))).map(testCase => {
    const date = resolveDueDate(testCase.phrase, testCase.referenceDate, null);
    const isCorrect = [testCase.expectedDate, ...testCase.alternatives].includes(date);
    return { ...testCase, date, isCorrect };
  });
  const datedResults = results.filter(result => result.expectedDate !== null);
  const correctCount = datedResults.filter(result => result.isCorrect).length;
  const failures = results.filter(result => !result.isCorrect);
  const wrongDateCount = failures.filter(result => result.date !== null).length;

  console.log(filePath);
  console.log(`  correct date: ${correctCount} of ${datedResults.length} dated phrases`);
  console.log(`  wrong date: ${wrongDateCount} of ${results.length} phrases`);
  for (const { phrase, referenceDate, expectedDate, date } of failures) {
    console.log(`  "${phrase}" on ${referenceDate}: expected=${expectedDate} actual=${date}`);
  }
}

process.argv.slice(2).forEach(printAccuracy);
