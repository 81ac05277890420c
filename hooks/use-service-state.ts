import { useStore } from 'zustand';

import { useRuntime } from '@/providers/runtime-context';
import type { ServiceState } from '@/types/services';

export function useServiceState<Selection>(
  selector: (state: ServiceState) => Selection,
): Selection {
  return useStore(useRuntime().services.store, selector);
}
