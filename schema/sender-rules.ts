import {
  MAX_NUMBER_DIGITS,
  MAX_SENDER_ID_LENGTH,
  MIN_NUMBER_DIGITS,
  MIN_SENDER_ID_LENGTH,
} from '@/config/limits';
import { MIN_PATTERN_CHARACTERS } from '@/config/source-limits';
import type { Source } from '@/types/source';
import type { ValidationErrorKey } from '@/types/validation';
import { isWordCharacter } from '@/utils/phrase';
import { normalizeSender, parseNumber, WILDCARD } from '@/utils/sender';

const LETTER = /\p{L}/u;
const SENDER_ID_PUNCTUATION = ' -_.&+\'!?:,/#@()%=$"';
/** From this digit count, "O", "I" and "l" among digits are typing errors and not an ID. */
const MIN_SUBSCRIBER_DIGITS = 7;

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

function hasOnlySenderCharacters(text: string): boolean {
  return [...text].every(
    (character) => isWordCharacter(character) || SENDER_ID_PUNCTUATION.includes(character),
  );
}

/** True when `sender` is evidently meant as a number, whether or not it parses as one. */
function isIntendedAsNumber(sender: string): boolean {
  if (!LETTER.test(sender) || /^\+\s*\d/.test(sender)) return true;
  if (countDigits(sender) < MIN_SUBSCRIBER_DIGITS) return false;
  return (
    sender.length > MAX_SENDER_ID_LENGTH || parseNumber(sender.replace(/[oil]/gi, '0')) !== null
  );
}

export function getNumberError(text: string): ValidationErrorKey | null {
  const number = parseNumber(text);
  if (number === null) {
    return LETTER.test(text) ? 'sources.errors.numberHasLetters' : 'sources.errors.numberSyntax';
  }
  if (countDigits(number) < MIN_NUMBER_DIGITS) return 'sources.errors.numberTooShort';
  return countDigits(number) > MAX_NUMBER_DIGITS ? 'sources.errors.numberTooLong' : null;
}

function getSenderIdError(senderId: string): ValidationErrorKey | null {
  if (!hasOnlySenderCharacters(senderId)) return 'sources.errors.senderIdSyntax';
  const length = [...senderId].length;
  if (length < MIN_SENDER_ID_LENGTH) return 'sources.errors.senderIdTooShort';
  return length > MAX_SENDER_ID_LENGTH ? 'sources.errors.senderIdTooLong' : null;
}

function isSenderConfigured(sender: string, sources: Source[]): boolean {
  const normalizedSender = normalizeSender(sender);
  return sources.some(
    (source) =>
      source.normalizedNumber === normalizedSender ||
      source.senderPatterns.some((pattern) => normalizeSender(pattern) === normalizedSender),
  );
}

/** Validates an exact sender. `sender` is a result of `cleanSender`. */
export function getSenderError(sender: string, otherSources: Source[]): ValidationErrorKey | null {
  if (sender === '') return 'sources.errors.senderRequired';
  if (sender.includes(WILDCARD)) return 'sources.errors.senderHasWildcard';

  const isNumber = parseNumber(sender) !== null || isIntendedAsNumber(sender);
  const syntaxError = isNumber ? getNumberError(sender) : getSenderIdError(sender);
  if (syntaxError !== null) return syntaxError;
  return isSenderConfigured(sender, otherSources) ? 'sources.errors.senderDuplicate' : null;
}

/** Validates one entry of `senderPatterns`. `pattern` is a result of `cleanSender`. */
export function getSenderPatternError(
  pattern: string,
  otherSources: Source[],
): ValidationErrorKey | null {
  if (!pattern.includes(WILDCARD)) return getSenderError(pattern, otherSources);

  const literalText = pattern.replaceAll(WILDCARD, '');
  if (!hasOnlySenderCharacters(literalText)) return 'sources.errors.senderIdSyntax';
  const characterCount = [...literalText].filter(isWordCharacter).length;
  if (characterCount < MIN_PATTERN_CHARACTERS) return 'sources.errors.patternTooBroad';
  if (LETTER.test(literalText)) {
    return [...literalText].length > MAX_SENDER_ID_LENGTH ? 'sources.errors.senderIdTooLong' : null;
  }
  return characterCount > MAX_NUMBER_DIGITS ? 'sources.errors.numberTooLong' : null;
}
