import { z } from 'zod';

import { getDuplicateKey, removeDuplicateTexts, toSingleLine } from '../domain/text';
import { MAX_TODO_LENGTH } from '../domain/todo';
import { EndpointError } from './endpointError';

function createObjectJsonSchema(properties: Record<string, object>): object {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}

// The schemas that the model receives stay plain: a date format, \d in a pattern or a maxLength of
// 2,000 silently disables llama.cpp's grammar.
const TEXT = { type: 'string', maxLength: MAX_TODO_LENGTH };
const NULLABLE_TEXT = { ...TEXT, type: ['string', 'null'] };
const TEXT_LIST = { type: 'array', items: TEXT };
const TODO_LIST = {
  type: 'array',
  items: createObjectJsonSchema({
    text: TEXT,
    assignee: NULLABLE_TEXT,
    dueText: NULLABLE_TEXT,
    dueDate: NULLABLE_TEXT,
    sourceUtteranceSeq: { type: ['integer', 'null'] },
  }),
};

export const EXTRACT_TODOS_JSON_SCHEMA = createObjectJsonSchema({ todos: TODO_LIST });
export const WRAP_UP_JSON_SCHEMA = createObjectJsonSchema({
  decisions: TEXT_LIST,
  pending: TEXT_LIST,
  nextAgenda: TEXT_LIST,
  todos: TODO_LIST,
});

/** Accepts any array, and keeps the items that match `itemSchema`. */
function createFilteredListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform(items => items.filter(item => item !== null));
}

const textSchema = z
  .string()
  .overwrite(toSingleLine)
  .refine(text => getDuplicateKey(text) !== '');
const nullableTextSchema = textSchema.nullable().catch(null);
const textListSchema = createFilteredListSchema(textSchema).transform(texts =>
  removeDuplicateTexts(texts),
);

const todoSchema = z.object({
  text: textSchema,
  assignee: nullableTextSchema,
  dueDate: nullableTextSchema,
  dueText: nullableTextSchema,
  sourceUtteranceSeq: z.int().nullable().catch(null),
});

export const extractTodosOutputSchema = z.object({ todos: createFilteredListSchema(todoSchema) });
export const wrapUpOutputSchema = extractTodosOutputSchema.extend({
  decisions: textListSchema,
  pending: textListSchema,
  nextAgenda: textListSchema,
});

export function parseModelOutput<Output>(completion: string, schema: z.ZodType<Output>): Output {
  try {
    return schema.parse(JSON.parse(completion));
  } catch {
    // The message of a SyntaxError quotes the completion, so the cause is not kept.
    throw new EndpointError(
      'invalid_model_output',
      'The model output is not JSON of the requested shape',
    );
  }
}
