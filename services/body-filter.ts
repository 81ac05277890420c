import type { BodyFilter } from '@/types/source';
import { findPhraseEnd, foldText, isInsideToken } from '@/utils/phrase';

/** An ignored phrase takes precedence over a required one. Blank phrases have no effect. */
export function isBodyAccepted(
  body: string,
  { requiredPhrases, ignoredPhrases }: BodyFilter,
): boolean {
  if (requiredPhrases.length === 0 && ignoredPhrases.length === 0) return true;

  const foldedBody = foldText(body);
  // `ignoredPhrases` use the stricter boundary, so an ambiguous match accepts the body.
  const isIgnored = (phrase: string) =>
    findPhraseEnd(foldedBody, foldText(phrase), isInsideToken) !== null;
  if (ignoredPhrases.some(isIgnored)) return false;

  const foldedRequiredPhrases = requiredPhrases.map(foldText).filter((phrase) => phrase !== '');
  return (
    foldedRequiredPhrases.length === 0 ||
    foldedRequiredPhrases.some((phrase) => findPhraseEnd(foldedBody, phrase) !== null)
  );
}
