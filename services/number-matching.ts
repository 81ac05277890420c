import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/min';

import { isInternational, isNumberKey } from './sender-key';

const COMPARED_DIGIT_COUNT = 9;
const MIN_SUFFIX_LENGTH = 3;
const MAX_SUFFIX_LENGTH = 6;

/** Some networks omit the "+", so bare digits count as international if valid as such. */
function parseInternational(number: string): PhoneNumber | undefined {
  if (isInternational(number)) return parsePhoneNumberFromString(number);
  const phoneNumber = parsePhoneNumberFromString(`+${number}`);
  return phoneNumber?.isValid() ? phoneNumber : undefined;
}

/** True when dialling `dialledNumber` in the country of `number` reaches `number`. */
function isDialledForm(number: string, dialledNumber: string): boolean {
  const phoneNumber = parseInternational(number);
  if (phoneNumber === undefined) return false;
  const dialled = parsePhoneNumberFromString(dialledNumber, {
    defaultCountry: phoneNumber.country,
    defaultCallingCode: phoneNumber.countryCallingCode,
  });
  return dialled?.number === phoneNumber.number;
}

/** Returns the final digits of `number` that every number matching it also ends with. */
export function getRequiredSuffix(number: string): string {
  const nationalNumber = parseInternational(number)?.nationalNumber ?? number.replace(/^[+0]+/, '');
  const length = Math.min(Math.max(nationalNumber.length, MIN_SUFFIX_LENGTH), MAX_SUFFIX_LENGTH);
  return number.replace('+', '').slice(-length);
}

/** Both arguments are sender keys; `configuredNumber` is a number key. */
export function isSameNumber(configuredNumber: string, receivedKey: string): boolean {
  if (configuredNumber === receivedKey) return true;
  // Rejects nearly every other source before the slow calls into libphonenumber.
  if (!receivedKey.endsWith(configuredNumber.slice(-MIN_SUFFIX_LENGTH))) return false;
  if (!isNumberKey(receivedKey)) return false;

  if (!isInternational(configuredNumber) || !isInternational(receivedKey)) {
    const configuredDigits = configuredNumber.replace('+', '').slice(-COMPARED_DIGIT_COUNT);
    const receivedDigits = receivedKey.replace('+', '').slice(-COMPARED_DIGIT_COUNT);
    if (configuredDigits === receivedDigits) return true;
  }
  // The native sender filter tests only this suffix, so no match may lack it.
  if (!receivedKey.endsWith(getRequiredSuffix(configuredNumber))) return false;
  return (
    isDialledForm(configuredNumber, receivedKey) || isDialledForm(receivedKey, configuredNumber)
  );
}
