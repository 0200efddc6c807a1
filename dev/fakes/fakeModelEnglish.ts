import type { Granularity } from '../../domain/meeting';
import type { Annotation } from '../samples/sampleMeetings';

const FILLER_REGEX = /^(?:(?:so|and|then|also|ok|okay|well|right|yeah|but|um|uh),? )+/i;
const NON_PERSON_REGEX = /^(?:it|that|this|there|which|what|who|how|when|where|the|a|yes|no)\b/i;

const NAME = '((?:(?:Mrs?|Ms|Dr)\\.? )?[^\\s,]+(?: [A-Z][^\\s,]+)?)';
const VERB = '(?:send|book|share|write|check|review|update|prepare|call|draft|email|schedule)';
const DAY = '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|today|tonight|tomorrow)';
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|(?:sept|nov|dec)(?:ember)?|oct(?:ober)?)';
const TIME_WORD = `(?:${DAY}|${MONTH}|(?:hour|day|week|month)s?|weekend|quarter|year|noon|eo[dwm]|cob|q[1-4]|next \\w+|\\d+(?:st|nd|rd|th| ?[ap]m|/\\d+))`;

const DEADLINE_REGEX = new RegExp(
  `,? ((?:(?:by|before|until|no later than|within) (?:(?!by )\\S+ ){0,4}?${TIME_WORD}` +
    `|(?:on|in) (?:(?!by )\\S+ ){0,2}?${TIME_WORD}` +
    `|(?:this|next) (?:${DAY}|week|month|morning|afternoon|evening)` +
    `|(?:the day after |first thing )?${DAY}|asap|as soon as possible)(?![\\w'’])[^,]*)`,
  'i',
);

/** Each pattern captures the assignee, which may be empty, and then the task. */
const TODO_PATTERNS: [Granularity, RegExp][] = [
  ['fine', /^()(?:(?:maybe|perhaps) we (?:could|should|can)|we (?:could|might)) (.+)/i],
  ['normal', /^()(?:we|someone|somebody) (?:needs? (?:someone )?to|ha(?:ve|s) to|should) (.+)/i],
  ['normal', new RegExp(`^${NAME} (?:needs to|has to|should) (.+)`)],
  ['rough', new RegExp(`^${NAME}(?: will|['’]ll| is going to) (?!not |be |have )(.+)`)],
  ['rough', new RegExp(`^${NAME},? (?:(?:can|could|would) you(?: please)?|please) (.+)`)],
  ['rough', new RegExp(`^${NAME} (${VERB}s .+)`)],
];
const THIRD_PERSON_REGEX = new RegExp(`^(${VERB})s\\b`);

const DECISION_REGEX = /^we(?:['’]ve| have)? (?:all )?(?:decided|agreed?) (?:to |that |on )?(.+)/i;
const NEXT_AGENDA_REGEX =
  /^(?:next time|(?:at |in )?(?:the |our )?next meeting),? (?:let['’]s |we(?: will|['’]ll| should) )?(.+)/i;
const PENDING_REGEX =
  /\b(?:pending|undecided|on hold|still open|open question|(?:not|haven['’]t) (?:yet )?decided)\b/i;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function findTodo(sentence: string): Annotation['todo'] {
  for (const [granularity, pattern] of TODO_PATTERNS) {
    const [, name = '', task] = pattern.exec(sentence) ?? [];
    if (task && !NON_PERSON_REGEX.test(name)) {
      return {
        text: capitalizeText(task.replace(DEADLINE_REGEX, '').replace(THIRD_PERSON_REGEX, '$1')),
        assignee: name || null,
        dueText: DEADLINE_REGEX.exec(task)?.[1] ?? null,
        granularity,
      };
    }
  }
  return undefined;
}

export function annotateEnglish(spokenSentence: string): Annotation {
  const sentence = spokenSentence.replace(FILLER_REGEX, '');
  const decision = DECISION_REGEX.exec(sentence)?.[1];
  if (decision) {
    return { decisions: `${capitalizeText(decision)}.` };
  }
  const topic = NEXT_AGENDA_REGEX.exec(sentence)?.[1];
  if (topic) {
    return { nextAgenda: `${capitalizeText(topic)}.` };
  }
  const todo = findTodo(sentence);
  return !todo && PENDING_REGEX.test(sentence)
    ? { pending: `${capitalizeText(sentence)}.` }
    : { todo };
}
