import type { Source } from '@/types/source';
import { WILDCARD } from '@/utils/sender';

import { createNumberTest, MIN_SUFFIX_LENGTH } from './number-matching';
import { getSenderKey, getSenders, isNumberKey } from './sender-key';
import { isWildcardMatch, parseWildcard } from './wildcard-matching';

type SenderTest = (receivedKey: string) => boolean;

interface Candidate {
  sourceId: string;
  isMatch: SenderTest;
}

/** Two keys that match without a wildcard have the same result. */
function getIndexSuffix(senderKey: string): string {
  return senderKey.slice(-MIN_SUFFIX_LENGTH);
}

function createSenderTest(configuredSender: string): SenderTest {
  if (configuredSender.includes(WILDCARD)) {
    const wildcard = parseWildcard(configuredSender);
    return (receivedKey) => isWildcardMatch(wildcard, receivedKey);
  }
  const configuredKey = getSenderKey(configuredSender);
  if (isNumberKey(configuredKey)) return createNumberTest(configuredKey);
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
  const exactCandidatesBySuffix = new Map<string, Candidate[]>();
  const wildcardCandidates: Candidate[] = [];

  const enabledSources = sources.filter((source) => source.enabled);
  for (const source of enabledSources.sort((a, b) => b.updatedAt - a.updatedAt)) {
    for (const sender of getSenders(source)) {
      const candidate = { sourceId: source.id, isMatch: createSenderTest(sender) };
      if (sender.includes(WILDCARD)) {
        wildcardCandidates.push(candidate);
      } else {
        const suffix = getIndexSuffix(getSenderKey(sender));
        exactCandidatesBySuffix.set(suffix, [
          ...(exactCandidatesBySuffix.get(suffix) ?? []),
          candidate,
        ]);
      }
    }
  }

  return (receivedSender) => {
    const receivedKey = getSenderKey(receivedSender);
    const exactCandidates = exactCandidatesBySuffix.get(getIndexSuffix(receivedKey)) ?? [];
    const candidates = [...exactCandidates, ...wildcardCandidates];
    return candidates.find(({ isMatch }) => isMatch(receivedKey))?.sourceId ?? null;
  };
}
