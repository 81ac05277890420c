import type { CodePosition } from '@/types/source';

import { buildReplyBody } from './reply-body';

function getCode(body: string, codePosition: CodePosition, codeMarker = ''): string | null {
  return buildReplyBody(body, { template: '{code}', codePosition, codeMarker });
}

function fillTemplate(body: string, template: string | null): string | null {
  return buildReplyBody(body, { template, codePosition: 'first_word', codeMarker: '' });
}

describe('buildReplyBody', () => {
  it.each<[string, string, CodePosition, string, string]>([
    [
      'PROBLEM db1 disk is CRITICAL',
      'ACK {text}',
      'first_word',
      '',
      'ACK PROBLEM db1 disk is CRITICAL',
    ],
    ['Disk full on db1. Reply 14: Ack, 16: Resolve', '{code}', 'after_marker', 'reply', '14'],
    ['[ALARM TRIGGERED: 2] Tank level high', 'ack {code}', 'after_marker', 'triggered', 'ack 2'],
    ['s44 03:12 Boiler pressure low', 'ok {code}', 'first_word', '', 'ok s44'],
    ['Door open', '1234 quit', 'first_word', '', '1234 quit'],
  ])(
    'builds the documented reply to "%s"',
    (body, template, codePosition, codeMarker, expected) => {
      expect(buildReplyBody(body, { template, codePosition, codeMarker })).toBe(expected);
    },
  );

  it('returns the body for null options', () => {
    expect(buildReplyBody(' Pump\n3 ', null)).toBe(' Pump\n3 ');
  });

  it.each([null, '', ' \n'])('returns the body for the template %j', (template) => {
    expect(fillTemplate(' Pump\n3 ', template)).toBe(' Pump\n3 ');
  });

  it('inserts the body without normalizing it', () => {
    expect(fillTemplate('Tu\u0308r  1\n', '>{text}')).toBe('>Tu\u0308r  1\n');
  });

  it('keeps placeholders and replacement patterns in the body literal', () => {
    expect(fillTemplate('A1 {code} $& $1', '{text}/{code}')).toBe('A1 {code} $& $1/A1');
  });

  it('accepts any case and inner spaces in a placeholder', () => {
    expect(fillTemplate('A1 low', '{Code} { code } {TEXT}')).toBe('A1 A1 A1 low');
  });

  it('needs no code for a template without {code}', () => {
    expect(fillTemplate('', 'OK')).toBe('OK');
  });

  it.each<[string, CodePosition, string, string]>([
    ['*** 🚨 \u26A0\uFE0F #A-17: fault', 'first_word', '', 'A-17'],
    ['Fault, confirm with "Åb9". --\n', 'last_word', '', 'Åb9'],
    ['Reply 4:Ack, 6:Resolve', 'after_marker', 'reply', '4'],
    ['Reply 1=Ack 2=Escalate', 'after_marker', 'reply', '1'],
    ['[ALARM TRIGGERED: 2]Tank', 'after_marker', 'triggered', '2'],
    ['Code:4711,Pump', 'after_marker', 'code', '4711'],
    ['s44;03:12;Boiler', 'first_word', '', 's44'],
    ['Fault at 03:12', 'last_word', '', '03:12'],
    ['Fault CODE:xY7.', 'after_marker', 'code', 'xY7'],
    ['Barcode 1, code - 2', 'after_marker', 'code', '2'],
    ['Alarm #12 high', 'after_marker', '#', '12'],
    ['Reply\n with  77', 'after_marker', ' reply with ', '77'],
    ['Große Straße İ Code k9', 'after_marker', 'code', 'k9'],
    ['Besta\u0308tigen mit 5', 'after_marker', 'BESTÄTIGEN MIT', '5'],
    ['故障代码42。', 'after_marker', '代码', '42'],
  ])('finds the code in %j (%s %s)', (body, codePosition, codeMarker, expected) => {
    expect(getCode(body, codePosition, codeMarker)).toBe(expected);
  });

  it.each<[string, CodePosition, string]>([
    ['', 'first_word', ''],
    ['!!! ...', 'last_word', ''],
    ['Pump 3 fault', 'after_marker', 'reply'],
    ['Replying 14', 'after_marker', 'reply'],
    ['Please reply.', 'after_marker', 'reply'],
    ['Pump 3 fault', 'after_marker', ' '],
  ])('returns null when %j has no code (%s %s)', (body, codePosition, codeMarker) => {
    expect(getCode(body, codePosition, codeMarker)).toBeNull();
  });
});
