import { getTranslator } from '@/locales/i18n';

import { createFormatter, formatCountdown } from './formatter';

const NOW = new Date(2027, 0, 11, 3, 12, 4).getTime();

function createTestFormatter(languageTag = 'en-GB', uses24HourClock = true) {
  const locale = { languageTags: [languageTag], uses24HourClock, decimalSeparator: '.' };
  return createFormatter(locale, getTranslator(locale), () => NOW);
}

describe('formatTime', () => {
  test('uses 24 hours when the device does, even in a 12-hour region', () => {
    const time = new Date(2027, 0, 11, 0, 5).getTime();
    expect(createTestFormatter('en-US', true).formatTime(time)).toBe('00:05');
  });

  test('uses 12 hours when the device does, even in a 24-hour region', () => {
    const time = new Date(2027, 0, 11, 12, 5).getTime();
    expect(createTestFormatter('en-GB', false).formatTime(time)).toMatch(/^12:05\spm$/);
  });
});

test('formatTimeWithSeconds includes the seconds', () => {
  expect(createTestFormatter().formatTimeWithSeconds(NOW)).toBe('03:12:04');
});

describe('formatDay', () => {
  test.each([
    [new Date(2027, 0, 11, 0, 0), /^Today$/],
    [new Date(2027, 0, 10, 23, 59), /^Yesterday$/],
    [new Date(2027, 0, 9, 23, 59), /^Saturday,? 9 January$/],
    [new Date(2026, 11, 31), /^Thursday,? 31 December 2026$/],
  ])('formats %s by calendar day', (date, expected) => {
    expect(createTestFormatter().formatDay(date.getTime())).toMatch(expected);
  });

  test('capitalizes a weekday that the language writes in lower case', () => {
    const time = new Date(2027, 0, 9).getTime();
    expect(createTestFormatter('sv-SE').formatDay(time)).toBe('Lördag 9 januari');
  });
});

test.each([
  [new Date(2027, 0, 11, 1, 47), 'today at 01:47'],
  [new Date(2027, 0, 10, 22, 5), 'yesterday at 22:05'],
  [new Date(2027, 0, 2, 8, 0), '2 Jan at 08:00'],
])('formatDateTime formats %s as "%s"', (date, expected) => {
  expect(createTestFormatter().formatDateTime(date.getTime())).toBe(expected);
});

test.each([
  [0, '0 s'],
  [30, '30 s'],
  [90, '1 min 30 s'],
  [3600, '1 h'],
  [25 * 3600, '25 h'],
  [49 * 3600, '2 days 1 h'],
])('formatDuration formats %i s as "%s"', (durationSec, expected) => {
  expect(createTestFormatter().formatDuration(durationSec)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [65, '1:05'],
  [3600, '60:00'],
])('formatCountdown formats %i s as "%s"', (remainingSec, expected) => {
  expect(formatCountdown(remainingSec)).toBe(expected);
});
