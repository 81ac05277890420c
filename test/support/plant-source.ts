import { DEFAULT_SOURCE_VALUES } from '@/config/source-defaults';
import type { SourceValues } from '@/types/source';

export const SOURCE_NUMBER = '+46701234567';
export const ACK_NUMBER = '+46709999999';

/** The source of the acceptance checks. */
export const PLANT_SOURCE: SourceValues = {
  ...DEFAULT_SOURCE_VALUES,
  label: 'Plant',
  phoneNumber: SOURCE_NUMBER,
  durationSec: 30,
};
