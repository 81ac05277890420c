import { parseDigits } from 'libphonenumber-js/min';

/** Returns 0 for blank `text`, and NaN unless it consists of digits. */
export function parseInteger(text: string): number {
  const digits = parseDigits(text);
  return digits.length === text.trim().length ? Number(digits) : NaN;
}
