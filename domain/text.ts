/** Counts code points, so that 𠮷 and most emoji are one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the first `maxLength` code points of `text`. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Removes differences of case and character width. */
export function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** Trims `text` and replaces line breaks and other control characters with a space. */
export function toSingleLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ').trim();
}

/** Two texts with the same key are duplicates. */
export function getDuplicateKey(text: string): string {
  return foldText(text).replace(/[\p{P}\s]/gu, '');
}

/** Keeps the first text of each duplicate key, in order. */
export function removeDuplicateTexts(texts: string[], getKey = getDuplicateKey): string[] {
  const textsByKey = new Map<string, string>();
  for (const text of texts) {
    const key = getKey(text);
    textsByKey.set(key, textsByKey.get(key) ?? text);
  }
  return [...textsByKey.values()];
}
