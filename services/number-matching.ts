import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/min';

import { isInternational, isNumberKey } from './sender-key';

const COMPARED_DIGIT_COUNT = 9;
const MAX_CALLING_CODE_LENGTH = 3;
export const MIN_SUFFIX_LENGTH = 3;
const MAX_SUFFIX_LENGTH = 6;

/** A digit after the calling code that is often omitted: Italy's 0, Mexico's 1, Argentina's 9. */
const OPTIONAL_DIGIT = /^\+(?:(39)0|(52)1|(54)9)/;

/** Some networks omit the "+", so bare digits count as international if valid as such. */
export function parseInternational(number: string): PhoneNumber | undefined {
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

function removeOptionalDigit(number: string): string {
  return number.replace(OPTIONAL_DIGIT, '+$1$2$3');
}

function getComparedDigits(number: string): string {
  return number.replace('+', '').slice(-COMPARED_DIGIT_COUNT);
}

/** Returns the final digits of `number` that every number matching it also ends with. */
export function getRequiredSuffix(number: string): string {
  const digitCount = number.replace(/^[+0]+/, '').length;
  const isShortCode = !isInternational(number) && digitCount <= MAX_SUFFIX_LENGTH;
  const nationalDigitCount = isShortCode ? digitCount : digitCount - MAX_CALLING_CODE_LENGTH;
  const length = Math.min(Math.max(nationalDigitCount, MIN_SUFFIX_LENGTH), MAX_SUFFIX_LENGTH);
  return number.replace('+', '').slice(-length);
}

/** Returns a test for the sender keys that denote `configuredNumber`, which is a number key. */
export function createNumberTest(configuredNumber: string): (receivedKey: string) => boolean {
  const requiredSuffix = getRequiredSuffix(configuredNumber);
  const plainNumber = removeOptionalDigit(configuredNumber);
  const comparedDigits = getComparedDigits(configuredNumber);

  return (receivedKey) => {
    // The native filter tests only this suffix, so no match may lack it.
    if (!receivedKey.endsWith(requiredSuffix) || !isNumberKey(receivedKey)) return false;
    if (removeOptionalDigit(receivedKey) === plainNumber) return true;
    const lacksCountryCode = !isInternational(configuredNumber) || !isInternational(receivedKey);
    if (lacksCountryCode && getComparedDigits(receivedKey) === comparedDigits) return true;
    if (isInternational(receivedKey)) return isDialledForm(receivedKey, configuredNumber);
    return (
      isDialledForm(configuredNumber, receivedKey) || isDialledForm(receivedKey, configuredNumber)
    );
  };
}
