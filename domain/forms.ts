import { z } from 'zod';

import { GRANULARITIES, LANGUAGES, MAX_PARTICIPANT_COUNT, MEETING_TYPES } from './meeting';
import { countCharacters, getDuplicateKey, removeDuplicateTexts, toSingleLine } from './text';
import { MAX_TODO_LENGTH } from './todo';
import { MAX_UTTERANCE_LENGTH } from './utterance';

export const FORM_LIMITS = {
  titleLength: 80,
  nameLength: 40,
  participantCount: MAX_PARTICIPANT_COUNT,
  agendaItemCount: 50,
  itemLength: 500,
  todoLength: MAX_TODO_LENGTH,
  utteranceLength: MAX_UTTERANCE_LENGTH,
};

/** The message of every form issue is one of these translation keys. */
export type FormErrorCode =
  | 'titleRequired'
  | 'titleTooLong'
  | 'nameTooLong'
  | 'tooManyParticipants'
  | 'tooManyAgendaItems'
  | 'todoRequired'
  | 'todoTooLong'
  | 'textRequired'
  | 'itemTooLong'
  | 'utteranceTooLong';

const PARTICIPANT_SEPARATOR = /[,，、､;；\r\n]/;
// Job titles stay: 佐藤部長 and 佐藤さん are two people.
const POLITE_SUFFIX = /(?:さん|様|-san)$/i;
const LIST_MARKER =
  /^\s*(?:[-*]\s|[•・●○■◆①-⑳]|[(（][0-9０-９]{1,2}[)）]|[0-9０-９]{1,2}[.．)）](?![0-9０-９]))/;

export function parseParticipants(text: string): string[] {
  const names = text.split(PARTICIPANT_SEPARATOR).map(toSingleLine).filter(Boolean);
  return removeDuplicateTexts(names, name => getDuplicateKey(name.replace(POLITE_SUFFIX, '')));
}

/** One item per line. Bullets and numbers of a pasted list are removed. */
function parseAgenda(text: string): string[] {
  const lines = text.split('\n').map(line => toSingleLine(line.replace(LIST_MARKER, '')));
  return lines.filter(Boolean);
}

function limitLength(maxLength: number, code: FormErrorCode): z.core.$ZodCheck<string | string[]> {
  return z.refine(value => [value].flat().every(text => countCharacters(text) <= maxLength), code);
}

function limitCount(maxCount: number, code: FormErrorCode): z.core.$ZodCheck<string[]> {
  return z.refine(items => items.length <= maxCount, code);
}

const singleLineSchema = z.string().overwrite(toSingleLine);

function createRequiredTextSchema(code: FormErrorCode): z.ZodString {
  return singleLineSchema.min(1, code);
}

export const titleSchema = createRequiredTextSchema('titleRequired').check(
  limitLength(FORM_LIMITS.titleLength, 'titleTooLong'),
);

export const wrapUpItemSchema = createRequiredTextSchema('textRequired').check(
  limitLength(FORM_LIMITS.itemLength, 'itemTooLong'),
);

export const utteranceTextSchema = createRequiredTextSchema('textRequired').check(
  limitLength(FORM_LIMITS.utteranceLength, 'utteranceTooLong'),
);

export const meetingFormSchema = z.object({
  title: titleSchema,
  type: z.enum(MEETING_TYPES),
  granularity: z.enum(GRANULARITIES),
  language: z.enum(LANGUAGES),
  participants: z
    .string()
    .transform(parseParticipants)
    .check(
      limitCount(FORM_LIMITS.participantCount, 'tooManyParticipants'),
      limitLength(FORM_LIMITS.nameLength, 'nameTooLong'),
    ),
  agenda: z
    .string()
    .transform(parseAgenda)
    .check(
      limitCount(FORM_LIMITS.agendaItemCount, 'tooManyAgendaItems'),
      limitLength(FORM_LIMITS.itemLength, 'itemTooLong'),
    ),
  plannedDurationSec: z.number().nullable(),
});

export const todoFormSchema = z.object({
  text: createRequiredTextSchema('todoRequired').check(
    limitLength(FORM_LIMITS.todoLength, 'todoTooLong'),
  ),
  assignee: singleLineSchema
    .check(limitLength(FORM_LIMITS.nameLength, 'nameTooLong'))
    .transform(name => name || null),
  dueDate: z.string().nullable(),
});

export type MeetingFormInput = z.input<typeof meetingFormSchema>;
export type MeetingFormOutput = z.output<typeof meetingFormSchema>;
export type TodoFormInput = z.input<typeof todoFormSchema>;
export type TodoFormOutput = z.output<typeof todoFormSchema>;
