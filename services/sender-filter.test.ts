import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { isSenderAccepted } from '@/dev/fakes/fake-sender-filter';

import { buildSenderPattern } from './sender-filter';
import { isSenderMatch } from './sender-matching';

/** Columns: pattern, received sender, result, configured sender. JUnit reads the same file. */
const EXAMPLES = readFileSync('test/fixtures/sender-filter-examples.tsv', 'utf8')
  .trimEnd()
  .split('\n')
  .map((line) => line.split('\t'))
  .map(([pattern, received, result, configured]) => ({ pattern, received, result, configured }));

function isAccepted(configuredSender: string, receivedSender: string): boolean {
  const entry = { pattern: buildSenderPattern(configuredSender), overrideSilent: false };
  return isSenderAccepted([entry], receivedSender);
}

const separator = fc.constantFrom('', '', '', ' ', '-', '.', '\u00A0', '\u200E');

/** Writes one subscriber number in a random format. */
function createNumberFormArbitrary(callingCode: string, digits: string) {
  const prefixes = [
    '',
    '0',
    `+${callingCode}`,
    `+${callingCode} (0)`,
    callingCode,
    `00${callingCode}`,
  ];
  return fc
    .tuple(fc.constantFrom(...prefixes), separator, fc.boolean())
    .map(([prefix, gap, isFullWidth]) => {
      const text = prefix + [...digits].join(gap);
      return isFullWidth ? text.replace(/[1-9]/g, (digit) => '０１２３４５６７８９'[+digit]) : text;
    });
}

const numberPair = fc
  .tuple(fc.constantFrom('1', '7', '46', '47', '49', '354', '683'), fc.stringMatching(/^\d{3,11}$/))
  .chain(([code, digits]) =>
    fc.tuple(createNumberFormArbitrary(code, digits), createNumberFormArbitrary(code, digits)),
  );

const idPair = fc
  .string({ unit: fc.constantFrom(...'abKİıßÅ09 -_.&($\\[é'), minLength: 1, maxLength: 11 })
  .chain((id) => fc.tuple(fc.constant(id), fc.constantFrom(id, id.toUpperCase(), ` ${id}\u200F`)));

const wildcardPair = fc
  .tuple(fc.oneof(numberPair, idPair), fc.nat(12), fc.nat(12))
  .map(([[configured, received], start, length]) => [
    `${configured.slice(0, start)}*${configured.slice(start + length)}`,
    received,
  ]);

test.each([
  ['number', numberPair],
  ['alphanumeric ID', idPair],
  ['wildcard', wildcardPair],
])('the filter accepts every sender that a configured %s matches', (_kind, pairArbitrary) => {
  const property = fc.property(pairArbitrary, ([configured, received]) => {
    fc.pre(isSenderMatch(configured, received));
    expect(isAccepted(configured, received)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each(EXAMPLES)('the example pattern for $configured is current', ({ configured, pattern }) => {
  expect(buildSenderPattern(configured)).toBe(pattern);
});

test.each(EXAMPLES)('the filter for $configured gives $result for "$received"', (example) => {
  expect(String(isAccepted(example.configured, example.received))).toBe(example.result);
});
