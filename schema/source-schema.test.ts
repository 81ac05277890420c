import { ValidationError } from 'yup';

import { DEFAULT_SOURCE_VALUES } from '@/config/source-defaults';
import type { ReplyTemplate, Source, SourceValues } from '@/types/source';

import { createSourceSchema } from './source-schema';

const VALID_VALUES = { ...DEFAULT_SOURCE_VALUES, label: 'Plant', phoneNumber: '+46701234567' };
const OTHER_SOURCE: Source = {
  ...DEFAULT_SOURCE_VALUES,
  id: 'other',
  label: 'Kylrum Å',
  phoneNumber: '+46 73 555 0100',
  normalizedNumber: '+46735550100',
  senderPatterns: ['Cold-B', '38*'],
  createdAt: 0,
  updatedAt: 0,
  lastSmsAt: null,
  heartbeatDueAt: null,
};

function validateValues(overrides: Partial<SourceValues>): SourceValues {
  const values = { ...VALID_VALUES, ...overrides };
  return createSourceSchema([OTHER_SOURCE]).validateSync(values, { abortEarly: false });
}

function getErrors(overrides: Partial<SourceValues>): string[] {
  try {
    validateValues(overrides);
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.errors.map((key) => key.replace('sources.errors.', ''));
  }
}

function createTemplate(overrides: Partial<ReplyTemplate>): Partial<SourceValues> {
  return {
    replyTemplate: { template: '{code}', codePosition: 'first_word', codeMarker: '', ...overrides },
  };
}

function createFilter(ignoredPhrases: string[]): Partial<SourceValues> {
  return { bodyFilter: { requiredPhrases: [], ignoredPhrases } };
}

function createItems(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `item${index}`);
}

describe('cleaning', () => {
  it('returns clean values unchanged', () => {
    expect(validateValues({})).toEqual(VALID_VALUES);
  });

  it('drops properties that are not source values', () => {
    expect(createSourceSchema([]).validateSync({ ...VALID_VALUES, id: 'a' })).toEqual(VALID_VALUES);
  });

  it('trims and composes the label', () => {
    expect(validateValues({ label: ' Tu\u0308r \n 1 ' }).label).toBe('Tür 1');
  });

  it('removes direction marks from a pasted number', () => {
    expect(validateValues({ phoneNumber: '\u202A+46\u00A070 123\u202C' }).phoneNumber).toBe(
      '+46 70 123',
    );
  });

  it('converts a blank ackNumber to null', () => {
    expect(validateValues({ ackNumber: '  ' }).ackNumber).toBeNull();
  });

  it('drops blank and repeated phrases', () => {
    const { bodyFilter } = validateValues(createFilter([' Test  run', '', 'TEST RUN', 'ok']));
    expect(bodyFilter.ignoredPhrases).toEqual(['Test run', 'ok']);
  });

  it('drops blank and repeated sender patterns', () => {
    const senderPatterns = ['070-111 22', ' ', '07011122', 'ab*', 'AB*'];
    expect(validateValues({ senderPatterns }).senderPatterns).toEqual(['070-111 22', 'ab*']);
  });
});

describe('label', () => {
  it('counts code points', () => {
    expect(getErrors({ label: '🚨'.repeat(40) })).toEqual([]);
  });

  it.each([
    [' \u200B', 'labelRequired'],
    ['x'.repeat(41), 'labelTooLong'],
    ['KYLRUM a\u030A ', 'labelDuplicate'],
  ])('refuses %j with %s', (label, expected) => {
    expect(getErrors({ label })).toEqual([expected]);
  });
});

describe('phoneNumber', () => {
  it.each([
    '112',
    '1'.repeat(20),
    '+46 (0)70-123 45 67',
    'tel:+46701234567',
    'PLANT-A',
    'AT&T',
    'E.ON Nät_1',
    'A1234567',
  ])('accepts %j', (phoneNumber) => {
    expect(getErrors({ phoneNumber })).toEqual([]);
  });

  it.each([
    ['', 'senderRequired'],
    ['+12', 'numberTooShort'],
    ['1'.repeat(21), 'numberTooLong'],
    ['+46 7O 123', 'numberHasLetters'],
    ['O701234567', 'numberHasLetters'],
    ['070 123 45 67 ext 2', 'numberHasLetters'],
    ['46+70123', 'numberSyntax'],
    ['0701234567, 0707654321', 'numberSyntax'],
    ['---', 'numberSyntax'],
    ['AB', 'senderIdTooShort'],
    ['PLANT-NORTH1', 'senderIdTooLong'],
    ['PLANT🚨', 'senderIdSyntax'],
    ['38*', 'senderHasWildcard'],
    ['0046 73-555 01 00', 'senderDuplicate'],
    ['cold-b', 'senderDuplicate'],
  ])('refuses %j with %s', (phoneNumber, expected) => {
    expect(getErrors({ phoneNumber })).toEqual([expected]);
  });
});

describe('ackNumber', () => {
  it.each([
    ['PLANT-A', 'numberHasLetters'],
    ['12', 'numberTooShort'],
    ['1'.repeat(21), 'numberTooLong'],
  ])('refuses %j with %s', (ackNumber, expected) => {
    expect(getErrors({ ackNumber })).toEqual([expected]);
  });
});

describe('senderPatterns', () => {
  it.each(['*-PLANTA', '38*', '+46*', '*a*b*', 'PLANT-B', '3315'])('accepts %j', (pattern) => {
    expect(getErrors({ senderPatterns: [pattern] })).toEqual([]);
  });

  it.each([
    ['*', 'patternTooBroad'],
    ['+4*', 'patternTooBroad'],
    ['*- A', 'patternTooBroad'],
    ['^38.*', 'senderIdSyntax'],
    ['*PLANT-NORTH1', 'senderIdTooLong'],
    [`${'1'.repeat(21)}*`, 'numberTooLong'],
    ['+46735550100', 'senderDuplicate'],
    ['COLD-B', 'senderDuplicate'],
  ])('refuses %j with %s', (pattern, expected) => {
    expect(getErrors({ senderPatterns: [pattern] })).toEqual([expected]);
  });

  it('refuses more than 20 patterns', () => {
    expect(getErrors({ senderPatterns: createItems(21) })).toEqual(['tooManySenders']);
  });
});

describe('bodyFilter', () => {
  it('refuses more than 20 phrases', () => {
    expect(getErrors(createFilter(createItems(21)))).toEqual(['tooManyPhrases']);
  });

  it('refuses a phrase of more than 80 characters', () => {
    expect(getErrors(createFilter(['x'.repeat(81)]))).toEqual(['phraseTooLong']);
  });
});

describe('replyTemplate', () => {
  it.each([
    [' ', 'templateRequired'],
    ['ack {id}', 'templatePlaceholder'],
    ['ack {code', 'templatePlaceholder'],
    ['x'.repeat(161), 'templateTooLong'],
  ])('refuses %j with %s', (template, expected) => {
    expect(getErrors(createTemplate({ template }))).toEqual([expected]);
  });

  it('requires a marker when the code follows one', () => {
    expect(getErrors(createTemplate({ codePosition: 'after_marker' }))).toEqual(['markerRequired']);
  });

  it('requires no marker for a template without {code}', () => {
    expect(getErrors(createTemplate({ template: 'OK', codePosition: 'after_marker' }))).toEqual([]);
  });
});

describe.each([
  ['durationSec', 10, 3600, 'durationRange'],
  ['repeatIntervalSec', 60, 86_400, 'repeatIntervalRange'],
  ['maxRepeatCount', 1, 20, 'repeatCountRange'],
  ['heartbeatTimeoutSec', 60, 2_678_400, 'heartbeatRange'],
])('%s', (field, min, max, expected) => {
  it.each([min, max])('accepts %d', (value) => {
    expect(getErrors({ [field]: value })).toEqual([]);
  });

  it.each([min + 0.5, NaN])('refuses the non-integer %d', (value) => {
    expect(getErrors({ [field]: value })).toEqual(['notInteger']);
  });

  it.each([min - 1, max + 1])('refuses %d as out of range', (value) => {
    expect(getErrors({ [field]: value })).toEqual([expected]);
  });
});
