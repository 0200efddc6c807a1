import { foldText } from './text';

/** A character with its combining marks, including the half-width voiced sound marks. */
const CHARACTER_CLUSTER = /.(?:\p{M}|\uff9e|\uff9f)*/gsu;
const EXCERPT_PREFIX_LENGTH = 24;

export type TextSegment = { text: string; isMatch: boolean };

/** The form in which text is stored for search. Phone keyboards type typographic quotes. */
export function toSearchText(text: string): string {
  return foldText(text).replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

export function parseSearchTerms(query: string): string[] {
  return [...new Set(toSearchText(query).match(/[^\s\p{Cc}]+/gu))];
}

export function matchesAllTerms(text: string, terms: string[]): boolean {
  const searchText = toSearchText(text);
  return terms.every(term => searchText.includes(term));
}

/** Splits `text`, unchanged, into the segments that match one of `terms` and those between. */
export function splitAtMatches(text: string, terms: string[]): TextSegment[] {
  const clusters = text.match(CHARACTER_CLUSTER) ?? [];
  const searchText = clusters.map(toSearchText).join('');
  const isMatchAtOffset = new Array<boolean>(searchText.length).fill(false);
  for (const term of terms) {
    let matchOffset = searchText.indexOf(term);
    while (matchOffset !== -1) {
      isMatchAtOffset.fill(true, matchOffset, matchOffset + term.length);
      matchOffset = searchText.indexOf(term, matchOffset + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const cluster of clusters) {
    const endOffset = offset + toSearchText(cluster).length;
    const isMatch = isMatchAtOffset.slice(offset, endOffset).includes(true);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += cluster;
    } else {
      segments.push({ text: cluster, isMatch });
    }
    offset = endOffset;
  }
  return segments;
}

/** Shortens the text before the first match, so that the match is within the first lines. */
export function createExcerpt(text: string, terms: string[]): string {
  const [firstSegment] = splitAtMatches(text, terms);
  const prefixCharacters =
    firstSegment && !firstSegment.isMatch ? Array.from(firstSegment.text) : [];
  if (prefixCharacters.length <= EXCERPT_PREFIX_LENGTH) {
    return text;
  }
  const shortPrefix = prefixCharacters
    .slice(-EXCERPT_PREFIX_LENGTH)
    .join('')
    .replace(/^\w*\s/, '');
  return `…${shortPrefix}${text.slice(prefixCharacters.join('').length)}`;
}
