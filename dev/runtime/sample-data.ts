import { DEFAULT_SOURCE_VALUES } from '@/config/source-defaults';
import type { PickedSound } from '@/types/sound';
import type { SourceValues } from '@/types/source';
import type { Contact } from '@/types/system-device';

import type { SmsInput } from '../fakes/fake-sms-receiver';

const PUMP_STATION = '+46701234567';
const COLD_STORE = 'PLANT-A';
const GREENHOUSE = '+46735550100';
const ACK_NUMBER = '+46709999999';

export const SAMPLE_SOURCES: SourceValues[] = [
  { label: 'North pump station', phoneNumber: '+46 70 123 4567', ackNumber: ACK_NUMBER },
  {
    label: 'Cold store',
    phoneNumber: COLD_STORE,
    soundId: 'two_tone',
    durationSec: 600,
    ackNumber: ACK_NUMBER,
    bodyFilter: { requiredPhrases: [], ignoredPhrases: ['already confirmed', 'daily report'] },
  },
  {
    label: 'Greenhouse',
    phoneNumber: '+46 73 555 0100',
    soundId: 'chime',
    durationSec: 30,
    overrideSilent: false,
  },
  {
    label: 'Test bench',
    phoneNumber: '+46 70 555 0142',
    soundId: 'pager',
    durationSec: 10,
    overrideSilent: false,
    enabled: false,
  },
].map((values) => ({ ...DEFAULT_SOURCE_VALUES, ...values }));

export interface SampleSms extends SmsInput {
  ageMinutes: number;
  response: 'acknowledge' | 'acknowledge_without_service' | 'none';
}

/** Oldest first. */
export const SAMPLE_HISTORY: SampleSms[] = [
  {
    ageMinutes: 2950,
    sender: PUMP_STATION,
    body: 'Inlet screen blocked, level 81%',
    response: 'acknowledge',
  },
  {
    ageMinutes: 1700,
    sender: COLD_STORE,
    body: 'Compressor 1 high pressure',
    response: 'acknowledge',
  },
  { ageMinutes: 1690, sender: COLD_STORE, body: 'Alarm 12 already confirmed', response: 'none' },
  {
    ageMinutes: 1480,
    sender: PUMP_STATION,
    body: 'Mains power lost, running on battery',
    response: 'acknowledge',
  },
  {
    ageMinutes: 187,
    sender: COLD_STORE,
    body: 'Door open 15 min',
    response: 'acknowledge_without_service',
  },
  {
    ageMinutes: 172,
    sender: GREENHOUSE,
    body: 'Frost warning, bay 2 at 3 °C',
    response: 'acknowledge',
  },
  {
    ageMinutes: 85,
    sender: COLD_STORE,
    body: 'Freezer 2 at -11.5 °C, limit -18 °C',
    response: 'none',
  },
];

/** The initial values of the simulator's form. */
export const SAMPLE_SMS = {
  sender: PUMP_STATION,
  body: 'Pump 3 fault. Motor overload, level 92% and rising',
};

export const SAMPLE_CONTACTS: Contact[] = [
  { name: 'Boiler house', number: '+46 70 555 0117' },
  { name: 'Server room', number: '070-555 01 63' },
  { name: 'Water tower', number: '+46 (0)8-555 012 34' },
];

export const SAMPLE_SOUNDS: PickedSound[] = [
  { id: 'harbour', name: 'Harbour bell', uri: 'file:///sounds/bell.wav' },
  { id: 'radio', name: 'Radio call', uri: 'file:///sounds/pager.wav' },
];
