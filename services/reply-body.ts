import type { CodePosition } from '@/types/source';
import { getTextAfterPhrase, isWordCharacter, normalizeText } from '@/utils/phrase';
import { fillPlaceholders, hasCodePlaceholder } from '@/utils/reply-template';

interface ReplyOptions {
  template: string | null;
  codePosition: CodePosition;
  codeMarker: string | null;
}

/** Ends a word, as in "4:Ack" or "4711;Pump". Between digits, ":" and "," belong to the word. */
const WORD_SEPARATOR = /[ ;=|()[\]"]|[:,](?!\d)|(?<!\d)[:,]/;

function trimPunctuation(token: string): string {
  const characters = [...token];
  const wordFlags = characters.map(isWordCharacter);
  return characters.slice(wordFlags.indexOf(true), wordFlags.lastIndexOf(true) + 1).join('');
}

function splitWords(text: string): string[] {
  return normalizeText(text)
    .split(WORD_SEPARATOR)
    .map(trimPunctuation)
    .filter((word) => word !== '');
}

function findCode(body: string, { codePosition, codeMarker }: ReplyOptions): string | undefined {
  switch (codePosition) {
    case 'first_word':
      return splitWords(body).at(0);
    case 'last_word':
      return splitWords(body).at(-1);
    case 'after_marker':
      return splitWords(getTextAfterPhrase(body, codeMarker ?? '') ?? '').at(0);
  }
}

/**
 * Returns the reply to `body`, or null when `template` has `{code}` and `body` has no code.
 * Null `options` and a null or blank `template` return `body` unchanged.
 */
export function buildReplyBody(body: string, options: ReplyOptions | null): string | null {
  if (!options?.template?.trim()) return body;

  const code = hasCodePlaceholder(options.template) ? findCode(body, options) : '';
  return code === undefined ? null : fillPlaceholders(options.template, { text: body, code });
}
