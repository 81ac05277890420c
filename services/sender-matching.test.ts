import { PLANT_SOURCE } from '@/test/support/plant-source';
import type { Source } from '@/types/source';

import { createSourceMatcher, isSenderMatch } from './sender-matching';

describe('isSenderMatch', () => {
  test.each([
    ['+46 70 123 4567', '+46701234567'],
    ['+46 70 123 4567', '0701234567'],
    ['+46 70 123 4567', '46701234567'],
    ['+46 70 123 4567', '0046701234567'],
    ['+46 (0)70-123 45 67', '+46701234567'],
    ['+46 070 123 45 67', '+46701234567'],
    ['+47 (0) 412 34 567', '+4741234567'],
    ['(+46) 70 123 45 67', '+46701234567'],
    ['412 34 567', '+4741234567'],
    ['412 34 567', '4741234567'],
    ['0047 412 34 567', '41234567'],
    ['08-123 45 67', '+4681234567'],
    ['08-123 45 67', '4681234567'],
    ['001 202 555 0142', '2025550142'],
    ['0011 46 70 123 4567', '+46701234567'],
    ['(202) 555-0142', '+12025550142'],
    ['030/123456', '+4930123456'],
    ['8 495 123-45-67', '+74951234567'],
    ['011 15-2345-6789', '+5491123456789'],
    ['+354 611 1234', '6111234'],
    ['+52 1 55 1234 5678', '+525512345678'],
    ['+54 11 2345 6789', '+5491123456789'],
    ['+39 (0)2 1234 5678', '+390212345678'],
    ['3315', '3315'],
  ])('matches the number %s with %s in both directions', (first, second) => {
    expect([isSenderMatch(first, second), isSenderMatch(second, first)]).toEqual([true, true]);
  });

  test.each([
    ['no-break spaces', '+46\u00A070\u202F123\u00A04567'],
    ['dots', '+46.70.123.45.67'],
    ['direction marks', '\u202A+46 70 123 4567\u202C\u200E'],
    ['typographic dashes', '070\u2011123\u201345 67'],
    ['full-width digits', '＋４６７０１２３４５６７'],
    ['Arabic-Indic digits', '٠٧٠١٢٣٤٥٦٧'],
    ['a tel: prefix', 'tel:+46701234567'],
    ['a line break', '+46701234567\r\n'],
  ])('matches a number pasted with %s', (_description, pastedNumber) => {
    expect(isSenderMatch(pastedNumber, '+46701234567')).toBe(true);
  });

  test.each([
    ['+46701234567', '+33701234567'],
    ['0046701234567', '+33701234567'],
    ['+46701234567', '+46701234568'],
    ['+46701234567', '0801234567'],
    ['+12025550142', '+13025550142'],
    ['3315', '+46701233315'],
    ['3315', '13315'],
    ['1234567', '+46701234567'],
    ['3315', 'PUMP3315'],
    ['+46701234567', ''],
  ])('does not match the number %s with "%s"', (configured, received) => {
    expect(isSenderMatch(configured, received)).toBe(false);
  });

  test.each([
    ['PLANT-A', 'plant-a', true],
    [' Plant\u2011A ', 'PLANT-A', true],
    ['Kläranlage', 'KLÄRANLAGE', true],
    ['PLANT-A', 'PLANTA', false],
    ['PLANT-A', 'PLANT-B', false],
    ['PLANT-A', '', false],
    ['', '', false],
  ])('compares the ID "%s" with "%s": %s', (configured, received, expected) => {
    expect(isSenderMatch(configured, received)).toBe(expected);
  });

  test.each([
    ['*-PLANTA', 'AB-PLANTA', true],
    ['*-PLANTA', 'av-planta', true],
    ['*-PLANTA', 'AB-PLANTA2', false],
    ['A.*', 'AB-PLANT', false],
    ['AB*BA', 'ABA', false],
    ['38*', '38001', true],
    ['38*', '13801', false],
    ['38*', '+380501234567', false],
    ['+46 70 123*', '+46701234567', true],
    ['+46 70 123*', '0701234567', true],
    ['+46 70 123*', '46701234567', true],
    ['+46 70 123*', '+33701234567', false],
    ['0046 70*', '+46701234567', true],
    ['070-123*', '+46701234567', true],
    ['202 555*', '+12025550142', true],
    ['070*', '46701234567', true],
    ['+46*', '46701234567', true],
    ['+46*', '07911123456', false],
    ['+46 070 123*', '+46701234567', true],
    ['202555*', '12025550142', true],
    ['1202555*', '2025550142', true],
    ['8 916 123*', '+79161234567', true],
    ['06 30 123*', '+36301234567', true],
    ['38*', '+38123', true],
    ['*45 67', '+46701234567', true],
  ])('compares the wildcard %s with %s: %s', (pattern, received, expected) => {
    expect(isSenderMatch(pattern, received)).toBe(expected);
  });
});

describe('createSourceMatcher', () => {
  function createSource(id: string, values: Partial<Source>): Source {
    return { ...PLANT_SOURCE, id, updatedAt: 0, ...values } as Source;
  }

  test('skips a disabled source', () => {
    const matchSourceId = createSourceMatcher([createSource('disabled', { enabled: false })]);
    expect(matchSourceId('+46701234567')).toBeNull();
  });

  test('prefers the most recently updated source', () => {
    const matchSourceId = createSourceMatcher([
      createSource('older', { phoneNumber: '+46701234567', updatedAt: 1 }),
      createSource('newer', { phoneNumber: '0701234567', updatedAt: 2 }),
    ]);
    expect(matchSourceId('+46701234567')).toBe('newer');
  });

  test('prefers an exact sender to a newer wildcard', () => {
    const matchSourceId = createSourceMatcher([
      createSource('wildcard', { senderPatterns: ['*-PLANTA'], updatedAt: 2 }),
      createSource('exact', { senderPatterns: ['AB-PLANTA'], updatedAt: 1 }),
    ]);
    expect(matchSourceId('AB-PLANTA')).toBe('exact');
  });
});
