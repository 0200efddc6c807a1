import type { Granularity } from '../../domain/meeting';
import type { Annotation } from '../samples/sampleMeetings';

const FILLER_REGEX = /^(?:それでは|では|じゃあ|それから|はい|あと、)、?/;
const ASSIGNEE_REGEX =
  /([^ぁ-ん、,\s]{1,10})(?:さん|様|くん|部長|課長)(?:[がは、,] ?|(?![ぁ-ん]))|私[がは]/;
const DEADLINE_REGEX =
  /((?:[今本明]日|明後日|あした|あさって|再?[今来][週月]|週[末明]|月末|年[内末度]|次[回の]|[月火水木金土日]曜|[\d一二三四五六七八九十]+(?:[月日時/]|週間|営業日))[^、をはが]{0,12}?(?:までに?|中に|以内に|いっぱいで|を目処に)|(?:今日|明日|明後日|週明け)(?![のは])に?|なるはやで)は?、?/;

/** Each pattern matches the end of a sentence that states a task. */
const TODO_ENDINGS: [Granularity, RegExp][] = [
  ['fine', /(?:と|も)(?:いい|良い)かも(?:しれません|しれない)?(?:です)?ね?$/],
  ['normal', /(?:必要があります|が必要です)ね?$/],
  ['rough', /(?<=[てで])(?:ください|下さい|(?:もらえ|いただけ)ますか)$|(?<=.)をお願いします$/],
];
// A plain statement is a task only if it says who acts.
const COMMITMENT_REGEX = /(?<!ござい|思い|あり|なり|てい|おり|お願いし)ます$/;

/** Verb endings and their dictionary forms. The first match applies. */
const VERB_ENDINGS: [RegExp, string][] = [
  [/(?<=[を見][出直渡探話])(?:します|して)$/, 'す'],
  [/(?:(?:いた)?します|して)$/, 'する'],
  [/(?:ります|って)$/, 'る'],
  [/(?:きます|いて)$/, 'く'],
  [/(?:みます|んで)$/, 'む'],
  [/います$/, 'う'],
  [/(?:ます|て)$/, 'る'],
];

const DECISION_REGEX = /[にで]決定|に決まり|ことにし(?:ます|ました|ましょう)|で合意/;
const NEXT_AGENDA_REGEX = /^次回(?!まで|の.*まで)(?:の議題)?[はに]?、?(.+)/;
const PENDING_REGEX = /保留|未定|持ち越し|検討中|決まっていません/;

function toTaskText(clause: string): string {
  const task = clause.replace(DEADLINE_REGEX, '').replace(ASSIGNEE_REGEX, '');
  const text = task.includes('を') ? task : task.replace(/は、?/, 'を');
  const verbEnding = VERB_ENDINGS.find(([pattern]) => pattern.test(text));
  return verbEnding ? text.replace(...verbEnding) : text;
}

function createTodo(clause: string, granularity: Granularity): Annotation['todo'] {
  return {
    text: toTaskText(clause),
    assignee: ASSIGNEE_REGEX.exec(clause.replace(DEADLINE_REGEX, ''))?.[1] ?? null,
    dueText: DEADLINE_REGEX.exec(clause)?.[1] ?? null,
    granularity,
  };
}

export function annotateJapanese(spokenSentence: string): Annotation {
  const sentence = spokenSentence.replace(FILLER_REGEX, '');
  if (DECISION_REGEX.test(sentence)) {
    return { decisions: `${sentence}。` };
  }
  const topic = NEXT_AGENDA_REGEX.exec(sentence)?.[1];
  if (topic) {
    return { nextAgenda: `${topic}。` };
  }
  for (const [granularity, ending] of TODO_ENDINGS) {
    if (ending.test(sentence)) {
      return { todo: createTodo(sentence.replace(ending, ''), granularity) };
    }
  }
  if (COMMITMENT_REGEX.test(sentence) && ASSIGNEE_REGEX.test(sentence)) {
    return { todo: createTodo(sentence, 'rough') };
  }
  return PENDING_REGEX.test(sentence) ? { pending: `${sentence}。` } : {};
}
