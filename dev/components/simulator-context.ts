import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { PhoneState } from '../fakes/phone-state';
import type { Simulator } from '../runtime/simulator';

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  const simulator = useContext(SimulatorContext);
  if (simulator === null) throw new Error('useSimulator requires a SimulatorContext ancestor');
  return simulator;
}

export function usePhoneState<Selection>(selector: (state: PhoneState) => Selection): Selection {
  return useStore(useSimulator().phone.store, selector);
}
