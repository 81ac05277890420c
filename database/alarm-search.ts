import { and, or, type SQL, sql } from 'drizzle-orm';

import { MIN_NUMBER_DIGITS } from '@/config/limits';
import { normalizeText } from '@/utils/phrase';
import { parseNumber } from '@/utils/sender';

import { alarms } from './tables';

/** Later words are ignored, because SQLite limits the depth of an expression. */
const MAX_TERM_COUNT = 50;

/**
 * Returns a GLOB pattern that finds `text` in any case. LIKE folds only ASCII, so it would not
 * find "Överhettning" for "överhettning". The character classes also escape `*`, `?` and `[`.
 */
function buildGlobPattern(text: string): string {
  const characterPatterns = Array.from(text, (character) => {
    const variants = new Set([character, character.toLowerCase(), character.toUpperCase()]);
    const singleCharacters = [...variants].filter(({ length }) => length === character.length);
    const needsClass = singleCharacters.length > 1 || '*?['.includes(character);
    return needsClass ? `[${singleCharacters.join('')}]` : character;
  });
  return `*${characterPatterns.join('')}*`;
}

function buildTermCondition(term: string): SQL | undefined {
  const pattern = buildGlobPattern(term);
  const columns = [alarms.body, alarms.sourceLabel, alarms.sender];
  return or(...columns.map((column) => sql`${column} GLOB ${pattern}`));
}

/** Finds "+46701234567" for "070-123 45": separators and the trunk prefix are dropped. */
function buildNumberCondition(searchText: string): SQL | undefined {
  const digits = parseNumber(searchText)?.replace(/^[+0]+/, '');
  if (!digits || digits.length < MIN_NUMBER_DIGITS) return undefined;
  return sql`replace(replace(${alarms.sender}, ' ', ''), '-', '') GLOB ${`*${digits}*`}`;
}

/** Returns undefined for a blank `searchText`. Every word must occur, in any searched column. */
export function buildSearchCondition(searchText: string): SQL | undefined {
  const terms = normalizeText(searchText).match(/\S+/g)?.slice(0, MAX_TERM_COUNT);
  if (terms === undefined) return undefined;
  return or(and(...terms.map(buildTermCondition)), buildNumberCondition(searchText));
}
