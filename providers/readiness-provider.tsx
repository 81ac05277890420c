import { createContext, type PropsWithChildren, useContext, useEffect, useMemo } from 'react';

import { createReadinessStore, type ReadinessStore } from '@/store/readiness-store';

import { useRuntime } from './runtime-context';

const ReadinessContext = createContext<ReadinessStore | null>(null);

export function ReadinessProvider({ children }: PropsWithChildren) {
  const { device } = useRuntime();
  const store = useMemo(() => createReadinessStore(device), [device]);
  useEffect(() => store.getState().observeDevice(), [store]);

  return <ReadinessContext value={store}>{children}</ReadinessContext>;
}

export function useReadinessStore(): ReadinessStore {
  const store = useContext(ReadinessContext);
  if (store === null) throw new Error('useReadinessStore requires a ReadinessProvider ancestor');
  return store;
}
