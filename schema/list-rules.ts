import { MAX_PHRASE_COUNT, MAX_SENDER_PATTERN_COUNT } from '@/config/source-limits';
import type { Source } from '@/types/source';
import type { ValidationErrorKey } from '@/types/validation';
import { foldText, normalizeText } from '@/utils/phrase';
import { normalizeSender } from '@/utils/sender';

import { getSenderPatternError } from './sender-rules';
import { getPhraseError } from './text-rules';

/** Rules of a string list, shared by the schema and by the field that adds one item. */
export interface ListRules {
  maxCount: number;
  maxCountError: ValidationErrorKey;
  /** Items with equal keys are duplicates. */
  getItemKey(item: string): string;
  getItemError(item: string): ValidationErrorKey | null;
}

export const PHRASE_LIST_RULES: ListRules = {
  maxCount: MAX_PHRASE_COUNT,
  maxCountError: 'sources.errors.tooManyPhrases',
  getItemKey: foldText,
  getItemError: getPhraseError,
};

export function createSenderListRules(otherSources: Source[]): ListRules {
  return {
    maxCount: MAX_SENDER_PATTERN_COUNT,
    maxCountError: 'sources.errors.tooManySenders',
    getItemKey: normalizeSender,
    getItemError: (pattern) => getSenderPatternError(pattern, otherSources),
  };
}

/** Normalizes each item, and drops blank items and duplicates. */
export function cleanList(items: string[], rules: ListRules): string[] {
  const cleanItems = items.map(normalizeText).filter((item) => item !== '');
  const keys = cleanItems.map(rules.getItemKey);
  return cleanItems.filter((item, index) => keys.indexOf(rules.getItemKey(item)) === index);
}

export function getListError(items: string[], rules: ListRules): ValidationErrorKey | null {
  if (items.length > rules.maxCount) return rules.maxCountError;
  return items.map(rules.getItemError).find((error) => error !== null) ?? null;
}
