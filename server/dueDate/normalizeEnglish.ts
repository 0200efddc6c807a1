import { applyReplacements, type Replacement } from './ruleTable';

const CARDINALS = (
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
  'sixteen seventeen eighteen nineteen'
).split(' ');
const ORDINALS = (
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth ' +
  'fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'
).split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const WORD_REPLACEMENTS = new Map<string, string>([
  ...CARDINALS.map((word, index) => [word, `${index + 1}`] as const),
  ...ORDINALS.map((word, index) => [word, `${index + 1}th`] as const),
  ...TENS.map((word, index) => [word, `${index + 2}0`] as const),
  ...Object.entries({
    thirtieth: '30th',
    tmrw: 'tomorrow',
    tmr: 'tomorrow',
    tonight: 'today',
    eow: 'end of week',
    eom: 'end of month',
    eoq: 'end of quarter',
    eoy: 'end of year',
    midweek: 'mid week',
    middle: 'mid',
    beginning: 'start',
    current: 'this',
    upcoming: 'coming',
    working: 'business',
    work: 'business',
    workday: 'business day',
    workdays: 'business days',
    workweek: 'week',
    hrs: 'hours',
    mins: 'minutes',
  }),
]);

const VAGUE_PHRASES = [
  'asap|a s a p|as (?:soon|quickly|early|fast) as (?:possible|\\w+ can)',
  '(?:very |pretty |really )?soon(?:ish|est)?|sooner (?:rather than|or) later|shortly|promptly',
  'urgently|immediately|right away|straight away|later(?: on)?|eventually|some ?day|whenever.*',
  'at some (?:point|stage)|in due course|in the (?:near )?future|down the (?:road|line)|no rush',
  '(?:when|if|once) (?:possible|ready|\\w+ (?:can|(?:gets?|ha(?:ve|s)) (?:a |the )?(?:chance|time|moment)))',
  'at \\w+ (?:earliest )?convenience|tbd|tba',
];

const TIMES_OF_DAY = [
  '\\d{1,2}(?:[:.]\\d\\d| 15| 30| 45)? ?(?:[ap] ?m|o ?clock)',
  '\\d{1,2}(?::\\d\\d| 15| 30| 45)|(?:half|(?:a )?quarter) (?:past|to) \\d{1,2}',
  'at \\d{1,2}(?: 15| 30| 45)?(?![:.\\d]| ?(?:\\d|[ap] ?m|o ?clock))',
  '(?:by|before) (?:1[0-2]|\\d)(?=$| (?:on |in the |this (?:morning|afternoon|evening)|today|tomorrow))',
  '(?:this |early |late |mid )?(?:afternoon|evening|night)|this morning',
  '[ap] ?m|noon|midday|midnight|(?:after )?lunch(?: ?time)?',
  '(?:end|close|start) of (?:the )?(?:business day|business(?! week)|day(?! after)|play)',
  'eod|eob|cob|cop|before \\w+ (?:leaves?|go(?:es)? home|(?:log|sign)s? off)',
];

const QUALIFIERS = [
  'not? later than|on or before|at (?:the )?(?:very |absolute )?(?:latest|most)|latest|tops|max',
  'in time for|between now and',
  'by|on|at|in|within|inside|during|for|until|till|til|through|up to|due|deadline(?: is)?|of|the',
  'around|about|roughly|or so|ideally|hopefully|preferably|probably|maybe|definitely|please',
  'sharp|[ecmp][sd]?t|jst|utc|gmt|cet|(?:eastern|central|pacific|local|our|your|their)(?: time)?',
];

function createWordsRegex(patterns: string[]): RegExp {
  return new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'g');
}

const PUNCTUATION_REPLACEMENTS: Replacement[] = [
  [/['’]s?/g, ''],
  // Separators between digits belong to a date or a time.
  [/(?<!\d)[-./:]|[-./:](?!\d)|[,;!?()"“”]/g, ' '],
  [/\s+/g, ' '],
];

const WORDING_REPLACEMENTS: Replacement[] = [
  [/(\d)(?:st|nd|rd)\b/g, '$1th'],
  [/\b([2-9])0 ([1-9](?:th)?)\b(?!:| ?[ap] ?m)/g, '$1$2'],
  [/\b1th thing\b/g, 'morning'],
  [/\b(?:prior to|ahead of)\b/g, 'before'],
  [/\bwithin the day\b/g, 'today'],
  [/\bthe (day|week) before\b/g, '1 $1 before'],
  [/\b(?:a|1) fortnight\b/g, '2 weeks'],
  [/\b(?:an?|(?:within|in|over) the next) (hour|day|business day|week|month|year)\b/g, '1 $1'],
  [
    /\b(?:before|by) (?:the |this )?(week|month|quarter|year|day) (?:is out|is over|ends)\b/g,
    'end of $1',
  ],
];

const TIME_OF_DAY_REGEX = createWordsRegex([`(?:before (?:the )?)?(?:${TIMES_OF_DAY.join('|')})`]);
const MORNING_REGEX = createWordsRegex(['(?:early |late |mid )?morning']);
const IGNORED_WORDS_REGEX = createWordsRegex([...VAGUE_PHRASES, ...QUALIFIERS]);

/**
 * Reduces lowercase `text` to the words that name a day, with numbers as digits and every ordinal
 * ending in "th": "by noon on the first of may" becomes "1th may". A vague phrase becomes "".
 */
export function normalizeEnglish(text: string): string {
  const words = applyReplacements(text, PUNCTUATION_REPLACEMENTS).trim().split(' ');
  const phrase = applyReplacements(
    words.map(word => WORD_REPLACEMENTS.get(word) ?? word).join(' '),
    WORDING_REPLACEMENTS,
  );
  const withoutTime = phrase.replace(TIME_OF_DAY_REGEX, '');
  const withoutMorning = withoutTime.replace(MORNING_REGEX, '');
  const dayPhrase = withoutMorning.replace(IGNORED_WORDS_REGEX, '').replace(/ +/g, ' ').trim();
  if (withoutMorning === phrase) {
    return dayPhrase;
  }
  const isNextMorning = withoutMorning !== withoutTime && !phrase.includes('this morning');
  // "Before Friday afternoon" is due on Friday.
  const dueDay = phrase.startsWith('before') ? dayPhrase.replace(/^before ?/, '') : dayPhrase;
  return dueDay || (isNextMorning ? 'morning' : 'today');
}
