/** Soft hyphens, direction marks, zero-width characters and variation selectors. */
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const APOSTROPHES = /[\u2018\u2019\u02BC\u00B4`]/g;
const WORD_CHARACTER = /[\p{L}\p{N}\p{M}]/u;
/** Scripts without spaces between words. U+30FC is the Japanese prolonged sound mark. */
const UNSPACED_SCRIPT =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\u30FC]/u;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Returns `text` in NFC, trimmed, without invisible characters and with single spaces. */
export function normalizeText(text: string): string {
  return removeInvisibleCharacters(text).normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Uppercase is the common form because it also equates "ß" with "ss" and both Greek sigmas. */
function foldCharacters(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .replace(/\u0130/g, 'I')
    .toLowerCase()
    .toUpperCase();
}

/** Returns a key that is equal for texts that differ only in case, spacing or encoding. */
export function foldText(text: string): string {
  return foldCharacters(normalizeText(text));
}

export function isWordCharacter(character: string): boolean {
  return WORD_CHARACTER.test(character);
}

function isInsideWord(text: string, index: number): boolean {
  // Two code units on each side cover a surrogate pair.
  const previousCharacter = [...text.slice(Math.max(0, index - 2), index)].pop() ?? '';
  const [nextCharacter = ''] = text.slice(index, index + 2);
  return [previousCharacter, nextCharacter].every(
    (character) => isWordCharacter(character) && !UNSPACED_SCRIPT.test(character),
  );
}

/** Like `isInsideWord`, but a tag such as "NOT_OK" and a number such as "1.5" are one word. */
export function isInsideToken(text: string, index: number): boolean {
  const before = text.slice(Math.max(0, index - 2), index);
  const after = text.slice(index, index + 2);
  // Connectors are replaced with a word character of the same length.
  const joinedText = (before + after)
    .replaceAll('_', '0')
    .replace(/(\d)[.,](?=\d)/g, (_match, digit: string) => `${digit}0`);
  return isInsideWord(joinedText, before.length);
}

/**
 * Returns the index after the first whole-word occurrence of `foldedPhrase` in `foldedText`, or
 * null. Both arguments are results of `foldText`. An empty phrase never occurs.
 */
export function findPhraseEnd(
  foldedText: string,
  foldedPhrase: string,
  isInside: (text: string, index: number) => boolean = isInsideWord,
): number | null {
  if (foldedPhrase === '') return null;
  let startIndex = foldedText.indexOf(foldedPhrase);
  while (startIndex !== -1) {
    const endIndex = startIndex + foldedPhrase.length;
    if (!isInside(foldedText, startIndex) && !isInside(foldedText, endIndex)) {
      return endIndex;
    }
    startIndex = foldedText.indexOf(foldedPhrase, startIndex + 1);
  }
  return null;
}

/** Returns the normalized text that follows `phrase`, in its original case, or null. */
export function getTextAfterPhrase(text: string, phrase: string): string | null {
  const foldedEndIndex = findPhraseEnd(foldText(text), foldText(phrase));
  if (foldedEndIndex === null) return null;

  // Folding can lengthen a character, so the folded index is mapped back one character at a time.
  let foldedIndex = 0;
  let remainder = '';
  for (const character of normalizeText(text)) {
    if (foldedIndex < foldedEndIndex) foldedIndex += foldCharacters(character).length;
    else remainder += character;
  }
  return remainder;
}
