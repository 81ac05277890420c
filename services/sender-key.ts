import type { Source } from '@/types/source';
import { cleanSender, parseNumber } from '@/utils/sender';

export function getSenders(source: Source): string[] {
  return [source.phoneNumber, ...source.senderPatterns];
}

/** Returns the form in which senders are compared: the parsed number, or the lowercased ID. */
export function getSenderKey(sender: string): string {
  return parseNumber(sender) ?? cleanSender(sender).toLowerCase();
}

export function isNumberKey(senderKey: string): boolean {
  return /^\+?\d+$/.test(senderKey);
}

export function isInternational(number: string): boolean {
  return number.startsWith('+');
}
