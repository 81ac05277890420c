import type { AppActions } from '../support/actions';
import type { PhoneDriver } from '../support/phone-driver';

export interface ScenarioContext {
  phone: PhoneDriver;
  app: AppActions;
  /** Called in each state of interest, to take its screenshots or to audit its layout. */
  capture(stateName: string): Promise<void>;
}

/** Scenarios by name. Each visits several states in one page load. */
export type Scenarios = Record<string, (context: ScenarioContext) => Promise<void>>;
