import { getCountries, getCountryCallingCode, parseDigits } from 'libphonenumber-js/min';

import { cleanSender, parseNumber, WILDCARD } from '@/utils/sender';

import { isInternational, isNumberKey } from './sender-key';

/** A shorter prefix, as in "38*", means a short code: it must not match the country code +380. */
const MIN_UNAMBIGUOUS_PREFIX_DIGITS = 4;

export interface Wildcard {
  /** Applied to alphanumeric senders. */
  textGlob: string;
  /** Applied to numbers. Null unless the pattern is a partial phone number. */
  numberGlob: string | null;
}

let callingCodes: Set<string> | undefined;

/** Removes "+" and the country calling code from an international number or glob. */
export function removeCallingCode(number: string): string {
  callingCodes ??= new Set(getCountries().map((country) => getCountryCallingCode(country)));
  const codeLength = [1, 2, 3].find((length) => callingCodes?.has(number.slice(1, 1 + length)));
  return number.slice(1 + (codeLength ?? 0));
}

export function hasUnambiguousPrefix(numberGlob: string): boolean {
  return numberGlob.replace('+', '').indexOf(WILDCARD) >= MIN_UNAMBIGUOUS_PREFIX_DIGITS;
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

/** Returns the ways to write an international number or glob without its "+". */
function getPlainForms(number: string, includesAmbiguousForms: boolean): string[] {
  const nationalNumber = removeCallingCode(number);
  const ambiguousForms = includesAmbiguousForms ? [number.slice(1), nationalNumber] : [];
  return [`0${nationalNumber}`, ...ambiguousForms];
}

export function isWildcardMatch({ textGlob, numberGlob }: Wildcard, receivedKey: string): boolean {
  if (!isNumberKey(receivedKey)) return isGlobMatch(textGlob, receivedKey);
  if (numberGlob === null) return false;
  if (isGlobMatch(numberGlob, receivedKey)) return true;
  if (isInternational(numberGlob) === isInternational(receivedKey)) return false;

  const isUnambiguous = hasUnambiguousPrefix(numberGlob);
  return isInternational(numberGlob)
    ? getPlainForms(numberGlob, isUnambiguous).some((glob) => isGlobMatch(glob, receivedKey))
    : getPlainForms(receivedKey, isUnambiguous).some((form) => isGlobMatch(numberGlob, form));
}
