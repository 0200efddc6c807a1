import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { LANGUAGES, MAX_PARTICIPANT_COUNT } from 'domain/meeting';

const transcriptSchema = z.object({
  id: z.string().optional(),
  title: z.string().optional(),
  language: z.enum(LANGUAGES),
  participants: z.array(z.string()).max(MAX_PARTICIPANT_COUNT).default([]),
  utterances: z.array(z.object({ text: z.string(), offsetSec: z.number().max(86_400).nullish() })),
  labeledSections: z.array(z.string()).default([]),
  /** For each reference action, the zero-based indexes of the utterances that state it. */
  referenceUtteranceIndices: z.object({ actions: z.array(z.array(z.int())).optional() }).nullish(),
});

export type Transcript = z.infer<typeof transcriptSchema> & { title: string };

/** Throws an error that says what is wrong with the file. */
export async function readTranscript(filePath: string): Promise<Transcript> {
  const result = transcriptSchema.safeParse(
    JSON.parse(new TextDecoder().decode(await readFile(filePath))),
  );
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  const { id = path.parse(filePath).name, title = id } = result.data;
  return { ...result.data, title };
}
