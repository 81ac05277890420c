import { isBodyAccepted } from './body-filter';

function isIgnored(body: string, phrase: string): boolean {
  return !isBodyAccepted(body, { requiredPhrases: [], ignoredPhrases: [phrase] });
}

describe('isBodyAccepted', () => {
  it('accepts every body when the filter is empty', () => {
    expect(isBodyAccepted('', { requiredPhrases: [], ignoredPhrases: [] })).toBe(true);
  });

  it('accepts a body that contains any one required phrase', () => {
    const filter = { requiredPhrases: ['fire', 'critical'], ignoredPhrases: [] };
    expect(isBodyAccepted('db1 is CRITICAL', filter)).toBe(true);
  });

  it('rejects a body that contains no required phrase', () => {
    expect(isBodyAccepted('db1 is OK', { requiredPhrases: ['fire'], ignoredPhrases: [] })).toBe(
      false,
    );
  });

  it('gives an ignored phrase precedence over a required one', () => {
    const filter = { requiredPhrases: ['alarm'], ignoredPhrases: ['already confirmed'] };
    expect(isBodyAccepted('Alarm 12 already confirmed', filter)).toBe(false);
  });

  it('skips blank phrases in both lists', () => {
    const filter = { requiredPhrases: [' ', '\u200B'], ignoredPhrases: [''] };
    expect(isBodyAccepted('Pump 3 fault', filter)).toBe(true);
  });

  it.each([
    ['another case', 'ÅTERSTÄLLD pump', 'återställd'],
    ['the uppercase form of ß', 'TÜR SCHLIESSEN', 'schließen'],
    ['a final sigma', 'ΣΥΝΑΓΕΡΜΟΣ', 'συναγερμος'],
    ['a dotted capital I', 'İPTAL', 'iptal'],
    ['a decomposed body', 'Tu\u0308r offen', 'tür'],
    ['a decomposed phrase', 'Tür offen', 'tu\u0308r'],
    ['a curly apostrophe', 'Can\u2019t start', "can't"],
    ['a run of whitespace', 'already\r\n\u00A0 confirmed', 'already confirmed'],
    ['a later whole word', 'Preset reset', 'reset'],
    ['adjacent punctuation', '[RESET]: pump', 'reset'],
    ['an adjacent emoji', '\u26A0\uFE0FReset', 'reset'],
    ['literal punctuation', 'Level (high) *', '(high) *'],
    ['a punctuation edge next to a letter', 'pump[ok]now', '[ok]'],
    ['Chinese without spaces', '水泵故障已恢复', '故障'],
    ['Thai without spaces', 'ปั๊มขัดข้องแล้ว', 'ขัดข้อง'],
    ['a Latin word inside Japanese', 'ポンプresetエラー', 'reset'],
    ['direction marks', '\u200Fתקלה\u200F במשאבה', 'תקלה'],
  ])('matches with %s', (_description, body, phrase) => {
    expect(isIgnored(body, phrase)).toBe(true);
  });

  it.each([
    ['the end of a word', 'Preset exceeded', 'reset'],
    ['the start of a word', 'Resetting', 'reset'],
    ['a word that continues with å', 'Nivå hög', 'niv'],
    ['a word that starts with ü', 'Überlast', 'berlast'],
    ['a letter without its accent', 'Cafe\u0301', 'cafe'],
    ['a word that continues with a vowel sign', 'कमी', 'कम'],
    ['a word that starts with a supplementary letter', '\u{10400}reset', 'reset'],
    ['part of a number', 'Alarm 123', 'alarm 12'],
    ['a dot as a wildcard', 'a1c', 'a.c'],
  ])('does not match %s', (_description, body, phrase) => {
    expect(isIgnored(body, phrase)).toBe(false);
  });
});

describe('a phrase inside a tag or a number', () => {
  const examples = [
    ['PUMP_RESET_FAILED', 'reset'],
    ['Status NOT_OK', 'ok'],
    ['Alarm 1.5 bar', 'alarm 1'],
  ];

  it.each(examples)('does not hide %j when %j is ignored', (body, phrase) => {
    expect(isBodyAccepted(body, { requiredPhrases: [], ignoredPhrases: [phrase] })).toBe(true);
  });

  it.each(examples)('accepts %j when %j is required', (body, phrase) => {
    expect(isBodyAccepted(body, { requiredPhrases: [phrase], ignoredPhrases: [] })).toBe(true);
  });
});
