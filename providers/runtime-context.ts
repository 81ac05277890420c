import { createContext, useContext } from 'react';

import type { Device } from '@/types/device';
import type { Services } from '@/types/services';

/** Props of both React roots. An entry point creates one instance and passes it to both. */
export interface Runtime {
  services: Services;
  device: Device;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime requires a RuntimeContext ancestor');
  return runtime;
}
