import * as fc from 'fast-check';

import { BUNDLED_SOUND_IDS } from '@/config/sounds';
import { DEFAULT_SOURCE_VALUES } from '@/config/source-defaults';
import { ACK_NUMBER } from '@/test/support/plant-source';
import type { SourceValues } from '@/types/source';

export const IGNORED_PHRASE = 'already confirmed';
export const CODE_MARKER = 'code';

/** Each slot holds at most one source, and no sender matches two slots. */
export const SENDER_SLOTS = [
  { phoneNumber: '+46 70 123 4567', senderPatterns: [], senders: ['+46701234567', '0701234567'] },
  { phoneNumber: 'PLANT-A', senderPatterns: ['*-PLANTA'], senders: ['plant-a', 'AB-PLANTA'] },
  { phoneNumber: '3315', senderPatterns: ['38*'], senders: ['3315', '38001'] },
];

function createSourceArbitrary(slotIndex: number): fc.Arbitrary<SourceValues> {
  const { phoneNumber, senderPatterns } = SENDER_SLOTS[slotIndex];
  return fc
    .record({
      label: fc.constantFrom(`Site ${slotIndex}`, `Station ${slotIndex}`),
      soundId: fc.constantFrom(...BUNDLED_SOUND_IDS),
      durationSec: fc.constantFrom(10, 30, 300),
      vibrate: fc.boolean(),
      overrideSilent: fc.boolean(),
      ackNumber: fc.constantFrom(null, ACK_NUMBER, ACK_NUMBER),
      enabled: fc.constantFrom(true, true, true, true, false),
      replyTemplate: fc.constantFrom(null, {
        template: '{code} {text}',
        codePosition: 'after_marker' as const,
        codeMarker: CODE_MARKER,
      }),
      bodyFilter: fc.constantFrom(DEFAULT_SOURCE_VALUES.bodyFilter, {
        requiredPhrases: [],
        ignoredPhrases: [IGNORED_PHRASE],
      }),
      repeatIntervalSec: fc.constantFrom(null, 60),
      maxRepeatCount: fc.constantFrom(1, 2),
      heartbeatTimeoutSec: fc.constantFrom(null, 60, 600),
    })
    .map((values) => ({ ...DEFAULT_SOURCE_VALUES, ...values, phoneNumber, senderPatterns }));
}

const slotIndex = fc.nat(SENDER_SLOTS.length - 1);
const alarmIndex = fc.nat(7);
const clockOffsetMs = fc.constantFrom(3_600_007, -3_600_011);
const durationMs = fc.constantFrom(1000, 9000, 10_000, 30_000, 60_000, 400_000);

/** Returns the generator of each command's arguments, with its relative frequency. */
export const COMMAND_ARGUMENTS = {
  saveSource: {
    weight: 2,
    arbitrary: slotIndex.chain((index) =>
      fc.tuple(fc.constant(index), createSourceArbitrary(index)),
    ),
  },
  deleteSource: { weight: 1, arbitrary: fc.tuple(slotIndex) },
  receiveSms: {
    weight: 8,
    arbitrary: fc.tuple(
      slotIndex,
      fc.nat(1),
      fc.constantFrom('Pump fault', `Tank high, ${CODE_MARKER} 14`, `Alarm ${IGNORED_PHRASE}`),
    ),
  },
  receiveUnknownSms: { weight: 1, arbitrary: fc.tuple(fc.constantFrom('+33701234567', '')) },
  acknowledgeAlarm: { weight: 5, arbitrary: fc.tuple(alarmIndex) },
  acknowledgeAll: { weight: 1, arbitrary: fc.tuple() },
  retryReply: { weight: 3, arbitrary: fc.tuple(alarmIndex, fc.constantFrom(1, 1, 6)) },
  deleteAlarm: { weight: 1, arbitrary: fc.tuple(alarmIndex) },
  clearHistory: { weight: 1, arbitrary: fc.tuple() },
  advanceTime: { weight: 5, arbitrary: fc.tuple(durationMs) },
  changeClock: { weight: 1, arbitrary: fc.tuple(clockOffsetMs) },
  restartProcess: { weight: 2, arbitrary: fc.tuple(fc.oneof(fc.constant(0), clockOffsetMs)) },
  rebootPhone: { weight: 1, arbitrary: fc.tuple(durationMs) },
  setConditions: {
    weight: 3,
    arbitrary: fc.tuple(
      fc.record({
        ringerMode: fc.constantFrom('normal', 'vibrate', 'silent'),
        smsSendOutcome: fc.constantFrom('success', 'no_service', 'no_response', 'late_success'),
      }),
    ),
  },
};

export interface Command {
  name: keyof typeof COMMAND_ARGUMENTS;
  args: unknown[];
}

const commandArbitrary = fc.oneof(
  ...Object.entries(COMMAND_ARGUMENTS).map(([name, { weight, arbitrary }]) => ({
    weight,
    arbitrary: (arbitrary as fc.Arbitrary<unknown[]>).map((args) => ({ name, args }) as Command),
  })),
);

/** Starts with two sources, so that most sequences raise alarms. */
export const sequenceArbitrary: fc.Arbitrary<Command[]> = fc
  .tuple(
    createSourceArbitrary(0),
    createSourceArbitrary(1),
    fc.array(commandArbitrary, { maxLength: 30, size: 'max' }),
  )
  .map(([firstSource, secondSource, commands]) => [
    { name: 'saveSource', args: [0, firstSource] },
    { name: 'saveSource', args: [1, secondSource] },
    ...commands,
  ]);
