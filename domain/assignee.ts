import { foldText, getDuplicateKey } from './text';

const HONORIFIC_PREFIX = /^(?:mrs?|ms|miss|dr|prof)(?:\.\s*|\s+)/i;
const JAPANESE_TITLES =
  'さん|さま|様|くん|君|ちゃん|氏|殿|先生|社長|本部長|部長|次長|課長|係長|主任';
// Without a hyphen, Chan and Kun are family names.
const HONORIFIC_SUFFIX = new RegExp(
  `\\s*(?:${JAPANESE_TITLES}|[-\\s](?:san|sama)|-(?:kun|chan))+$`,
  'i',
);
const SINGLE_KANJI = /^[\u4e00-\u9fff]$/;
const NAME_MARKER = new RegExp(`^\\s*(?:${JAPANESE_TITLES}|[がはにのもと、]|から)`);
const NAME_PART_SEPARATOR = /[\s・]+/;
const WORD_PATTERN = /[a-z0-9\u00e0-\u024f]+|\p{L}/gu;

// The recognizer does not identify speakers, so a pronoun names nobody.
const PRONOUNS = new Set([
  ...['i', 'me', 'myself', 'we', 'us', 'you', 'he', 'she', 'they', 'them'],
  ...['someone', 'somebody', 'anyone', 'everyone', 'everybody', 'nobody', 'all'],
  ...['私', 'わたし', 'わたくし', '僕', 'ぼく', '俺', '自分', '私たち', '私達', '私ども', '我々'],
  ...[
    'こちら',
    'あなた',
    '彼',
    '彼女',
    '誰か',
    'だれか',
    'どなたか',
    '皆',
    'みな',
    'みんな',
    '全員',
    '各自',
  ],
]);

function removeHonorifics(name: string): string {
  const normalizedName = name.normalize('NFKC').trim();
  // A title on its own, such as 部長, is the name.
  return (
    normalizedName.replace(HONORIFIC_PREFIX, '').replace(HONORIFIC_SUFFIX, '') || normalizedName
  );
}

/** Two names with the same key differ only in case, width, spacing or honorifics. */
export function getNameKey(name: string): string {
  return getDuplicateKey(removeHonorifics(name)) || name;
}

/** Finds the only participant that `name` can mean, trying the strictest comparison first. */
export function findParticipant(name: string, participants: string[]): string | undefined {
  const nameKey = getNameKey(name);
  const matchesByStrictness = [
    participants.filter(participant => foldText(participant) === foldText(name)),
    participants.filter(participant => getNameKey(participant) === nameKey),
    participants.filter(participant =>
      participant.split(NAME_PART_SEPARATOR).some(part => getNameKey(part) === nameKey),
    ),
  ];
  return matchesByStrictness.find(matches => matches.length === 1)?.[0];
}

/** Delimits each Latin word and each other letter, so that "Al" does not match "also". */
function delimitWords(text: string): string {
  return ` ${foldText(text).match(WORD_PATTERN)?.join(' ') ?? ''} `;
}

function isNameSpoken(name: string, spokenText: string): boolean {
  // One kanji is usually part of a word, as 関 is of に関して. A title or a particle marks a name.
  if (SINGLE_KANJI.test(name)) {
    return spokenText
      .split(name)
      .slice(1)
      .some(followingText => NAME_MARKER.test(followingText));
  }
  return delimitWords(spokenText).includes(delimitWords(name));
}

/**
 * Returns the participant's spelling of `name`, or `name` without honorifics if it occurs in
 * `spokenText`. Returns null for any other name.
 */
export function resolveAssignee(
  name: string | null,
  participants: string[],
  spokenText: string,
): string | null {
  if (!name?.trim()) {
    return null;
  }
  const participant = findParticipant(name, participants);
  if (participant) {
    return participant;
  }
  const bareName = removeHonorifics(name);
  return isNameSpoken(bareName, spokenText) && !PRONOUNS.has(getNameKey(name)) ? bareName : null;
}
