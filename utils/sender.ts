import { parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { removeInvisibleCharacters } from './phrase';

/** Matches any run of characters in a sender pattern. */
export const WILDCARD = '*';

const DASHES = /[\u2010-\u2015\u2212]/g;
/** ASCII, full-width, Arabic-Indic and Persian digits, with the separators used between them. */
const NUMBER_SYNTAX =
  /^[\s([]*[+\uFF0B]?[\d\uFF10-\uFF19\u0660-\u0669\u06F0-\u06F9\s()[\]\uFF08\uFF09./-]+$/;
const PLAIN_INTERNATIONAL_NUMBER = /^\+\d+$/;
const INTERNATIONAL_PREFIX = /^[\s([]*[+\uFF0B]/;
/** A bracketed trunk prefix after the country code, as in "+46 (0)70". */
const BRACKETED_TRUNK_PREFIX = /^([\s([]*(?:[+\uFF0B]|00)[\s(]*\d{1,3}[\s).-]*)\(\s*0\s*\)/;

/** Removes invisible characters, collapses whitespace, and turns typographic dashes into "-". */
export function cleanSender(sender: string): string {
  return removeInvisibleCharacters(sender).replace(DASHES, '-').replace(/\s+/g, ' ').trim();
}

/** Returns the digits of `sender`, after a "+" if it has one, or null if it is not a number. */
export function parseNumber(sender: string): string | null {
  // Networks deliver this form, so most texts skip the cleaning before their sound.
  if (PLAIN_INTERNATIONAL_NUMBER.test(sender)) return sender;
  const text = cleanSender(sender).replace(/^tel:/i, '');
  const digits = parseDigits(text.replace(BRACKETED_TRUNK_PREFIX, '$1'));
  if (digits === '' || !NUMBER_SYNTAX.test(text)) return null;
  if (INTERNATIONAL_PREFIX.test(text)) return `+${digits}`;

  // "00" also begins longer exit codes such as "0011", so it requires a valid remainder.
  const withoutExitCode = `+${digits.slice(2)}`;
  const hasExitCode =
    digits.startsWith('00') && parsePhoneNumberFromString(withoutExitCode)?.isValid();
  return hasExitCode ? withoutExitCode : digits;
}

/** Returns the value of `Source.normalizedNumber`: the parsed number, or the uppercased ID. */
export function normalizeSender(sender: string): string {
  return parseNumber(sender) ?? cleanSender(sender).toUpperCase();
}

/** Groups the digits of a valid international number; returns any other sender unchanged. */
export function formatSender(sender: string): string {
  const phoneNumber = PLAIN_INTERNATIONAL_NUMBER.test(sender)
    ? parsePhoneNumberFromString(sender)
    : undefined;
  return phoneNumber?.isValid() && phoneNumber.number === sender
    ? phoneNumber.formatInternational()
    : sender;
}
