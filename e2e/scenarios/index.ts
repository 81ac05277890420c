import { ALARM_LIST_SCENARIOS } from './alarm-list';
import { ALARM_SCREEN_SCENARIOS } from './alarm-screen';
import type { Scenarios } from './scenario';
import { SETTINGS_SCENARIOS } from './settings';
import { SOURCE_SCENARIOS } from './sources';

export const SCENARIOS: Scenarios = {
  ...ALARM_LIST_SCENARIOS,
  ...ALARM_SCREEN_SCENARIOS,
  ...SOURCE_SCENARIOS,
  ...SETTINGS_SCENARIOS,
};
