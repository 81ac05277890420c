import {
  AsYouType,
  parseDigits,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/min';

import { cleanSender, parseNumber, WILDCARD } from '@/utils/sender';

import { parseInternational } from './number-matching';
import { isInternational, isNumberKey } from './sender-key';

/** A shorter prefix, as in "38*", means a short code: it must not match the country code +380. */
const MIN_UNAMBIGUOUS_PREFIX_DIGITS = 4;
/** A "+" before at most this many digits marks a short code, not a country. */
const MAX_SHORT_CODE_DIGITS = 6;

export interface Wildcard {
  /** Applied to alphanumeric senders. */
  textGlob: string;
  /** Applied to numbers. Null unless the pattern is a partial phone number. */
  numberGlob: string | null;
}

function getPrefix(numberGlob: string): string {
  return numberGlob.slice(0, numberGlob.indexOf(WILDCARD));
}

/** True when the glob's leading digits may be a calling code or a trunk prefix. */
export function hasDialPrefix(numberGlob: string): boolean {
  return /^[+0]/.test(numberGlob) || getPrefix(numberGlob).length >= MIN_UNAMBIGUOUS_PREFIX_DIGITS;
}

export function parseWildcard(pattern: string): Wildcard {
  const textGlob = cleanSender(pattern).toLowerCase().replace(/\*+/g, WILDCARD);
  const [prefix = '', ...segments] = textGlob.split(WILDCARD);
  if (parseNumber([prefix, ...segments].join('')) === null) return { textGlob, numberGlob: null };
  const numberPrefix = (parseNumber(prefix) ?? '').replace(/^00/, '+');
  const numberSegments = segments.map((segment) => parseDigits(segment));
  return { textGlob, numberGlob: [numberPrefix, ...numberSegments].join(WILDCARD) };
}

/** Runs in linear time, unlike the equivalent regular expression. `glob` has at least one `*`. */
function isGlobMatch(glob: string, text: string): boolean {
  const [prefix = '', ...segments] = glob.split(WILDCARD);
  const suffix = segments.pop() ?? '';
  if (!text.startsWith(prefix)) return false;
  let offset = prefix.length;
  for (const segment of segments) {
    const segmentIndex = text.indexOf(segment, offset);
    if (segmentIndex === -1) return false;
    offset = segmentIndex + segment.length;
  }
  return text.slice(offset).endsWith(suffix);
}

/** Parses a received number as international, or as national in the country of `numberGlob`. */
function parseReceivedNumber(receivedKey: string, numberGlob: string): PhoneNumber[] {
  const candidates = [parseInternational(receivedKey)];
  if (!isInternational(receivedKey) && !numberGlob.startsWith('0')) {
    const formatter = new AsYouType();
    formatter.input(`+${parseDigits(getPrefix(numberGlob))}`);
    const defaultCallingCode = formatter.getCallingCode();
    const nationalNumber =
      defaultCallingCode && parsePhoneNumberFromString(receivedKey, { defaultCallingCode });
    if (nationalNumber && nationalNumber.isValid()) candidates.push(nationalNumber);
  }
  return candidates.filter((phoneNumber) => phoneNumber !== undefined);
}

/** Returns the ways in which people write `phoneNumber`. */
function getNumberForms(phoneNumber: PhoneNumber): string[] {
  const { number, countryCallingCode, nationalNumber } = phoneNumber;
  const nationalForm = parseDigits(phoneNumber.formatNational());
  return [
    number,
    number.slice(1),
    `+${countryCallingCode}0${nationalNumber}`,
    nationalNumber,
    `0${nationalNumber}`,
    ...(nationalForm.endsWith(nationalNumber) ? [nationalForm] : []),
  ];
}

export function isWildcardMatch({ textGlob, numberGlob }: Wildcard, receivedKey: string): boolean {
  if (!isNumberKey(receivedKey)) return isGlobMatch(textGlob, receivedKey);
  if (numberGlob === null) return false;
  const digits = receivedKey.replace('+', '');
  if (isGlobMatch(numberGlob, receivedKey)) return true;
  if (digits.length <= MAX_SHORT_CODE_DIGITS) return isGlobMatch(numberGlob, digits);
  if (!hasDialPrefix(numberGlob)) return false;

  // The native filter sees only the received digits, so no form may change the national number.
  return parseReceivedNumber(receivedKey, numberGlob)
    .filter(({ nationalNumber }) => digits.endsWith(nationalNumber))
    .flatMap(getNumberForms)
    .some((form) => isGlobMatch(numberGlob, form));
}
