import type { BodyFilter } from '@/types/source';
import { findPhraseEnd, foldText } from '@/utils/phrase';

/** An ignored phrase takes precedence over a required one. Blank phrases have no effect. */
export function isBodyAccepted(
  body: string,
  { requiredPhrases, ignoredPhrases }: BodyFilter,
): boolean {
  if (requiredPhrases.length === 0 && ignoredPhrases.length === 0) return true;

  const foldedBody = foldText(body);
  const isInBody = (foldedPhrase: string) => findPhraseEnd(foldedBody, foldedPhrase) !== null;
  if (ignoredPhrases.map(foldText).some(isInBody)) return false;

  const foldedRequiredPhrases = requiredPhrases.map(foldText).filter((phrase) => phrase !== '');
  return foldedRequiredPhrases.length === 0 || foldedRequiredPhrases.some(isInBody);
}
