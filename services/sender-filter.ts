/**
 * Builds the patterns of the native sender filter. Each accepts a superset of what
 * `isSenderMatch` accepts, in syntax that JavaScript, the JVM and Android's ICU read alike.
 */

import type { SenderFilterEntry } from '@/types/alarm-device';
import type { Source } from '@/types/source';
import { WILDCARD } from '@/utils/sender';

import { getRequiredSuffix } from './number-matching';
import { getSenderKey, getSenders, isNumberKey } from './sender-key';
import { hasDialPrefix, parseWildcard } from './wildcard-matching';

const ANY_TEXT = '[\\s\\S]*';
const TEXT_SEPARATOR = '[^a-z0-9]*';
/** Includes zero, because a trunk prefix such as "(0)" can stand between significant digits. */
const DIGIT_SEPARATOR = '[^1-9]*';
const DIAL_PREFIX = /^\+?\d{0,3}/;
/** Code point of zero in each script that `parseNumber` reads. */
const ZERO_CODE_POINTS = [0x30, 0xff10, 0x660, 0x6f0];

function buildDigitToken(digit: string): string {
  const variants = ZERO_CODE_POINTS.map((zero) => String.fromCodePoint(zero + Number(digit)));
  return `[${variants.join('')}]`;
}

function joinTokens(tokens: string[], separator: string): string {
  return ['', ...tokens, ''].join(separator);
}

function buildTextPattern(text: string): string {
  return joinTokens(text.match(/[a-z0-9]/g) ?? [], TEXT_SEPARATOR);
}

function buildDigitPattern(digits: string): string {
  return joinTokens(Array.from(digits, buildDigitToken), DIGIT_SEPARATOR);
}

function buildNumberGlobPattern(numberGlob: string): string {
  // The received number may have another calling code or trunk prefix, or none.
  const glob = hasDialPrefix(numberGlob) ? numberGlob.replace(DIAL_PREFIX, WILDCARD) : numberGlob;
  const segments = glob.replaceAll('0', '').split(/\*+/);
  return segments.map(buildDigitPattern).join(ANY_TEXT);
}

/** The result must match the whole lowercased sender. */
export function buildSenderPattern(configuredSender: string): string {
  if (configuredSender.includes(WILDCARD)) {
    const { textGlob, numberGlob } = parseWildcard(configuredSender);
    const textPattern = textGlob.split(WILDCARD).map(buildTextPattern).join(ANY_TEXT);
    return numberGlob === null
      ? textPattern
      : `${textPattern}|${buildNumberGlobPattern(numberGlob)}`;
  }
  const senderKey = getSenderKey(configuredSender);
  return isNumberKey(senderKey)
    ? ANY_TEXT + buildDigitPattern(getRequiredSuffix(senderKey))
    : buildTextPattern(senderKey);
}

export function buildSenderFilter(sources: Source[]): SenderFilterEntry[] {
  return sources
    .filter((source) => source.enabled)
    .flatMap((source) =>
      getSenders(source).map((sender) => ({
        pattern: buildSenderPattern(sender),
        overrideSilent: source.overrideSilent,
      })),
    );
}
