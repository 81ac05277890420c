import type { Source } from '@/types/source';

import { isSameNumber } from './number-matching';
import { getSenderKey, getSenders, isNumberKey } from './sender-key';
import { isWildcardMatch, parseWildcard, WILDCARD } from './wildcard-matching';

type SenderTest = (receivedKey: string) => boolean;

function createSenderTest(configuredSender: string): SenderTest {
  if (configuredSender.includes(WILDCARD)) {
    const wildcard = parseWildcard(configuredSender);
    return (receivedKey) => isWildcardMatch(wildcard, receivedKey);
  }
  const configuredKey = getSenderKey(configuredSender);
  if (isNumberKey(configuredKey)) return (receivedKey) => isSameNumber(configuredKey, receivedKey);
  return (receivedKey) => receivedKey !== '' && receivedKey === configuredKey;
}

/** `configuredSender` is a phone number, an alphanumeric ID, or a pattern with `*`. */
export function isSenderMatch(configuredSender: string, receivedSender: string): boolean {
  return createSenderTest(configuredSender)(getSenderKey(receivedSender));
}

/**
 * Returns a function that gives the ID of the enabled source for a received sender, or null.
 * An exact sender wins over a wildcard; otherwise the most recently updated source wins.
 */
export function createSourceMatcher(sources: Source[]): (receivedSender: string) => string | null {
  const candidates = sources
    .filter((source) => source.enabled)
    .flatMap((source) =>
      getSenders(source).map((sender) => ({
        source,
        wildcardRank: sender.includes(WILDCARD) ? 1 : 0,
        isMatch: createSenderTest(sender),
      })),
    )
    .sort((a, b) => a.wildcardRank - b.wildcardRank || b.source.updatedAt - a.source.updatedAt);

  return (receivedSender) => {
    const receivedKey = getSenderKey(receivedSender);
    return candidates.find(({ isMatch }) => isMatch(receivedKey))?.source.id ?? null;
  };
}
