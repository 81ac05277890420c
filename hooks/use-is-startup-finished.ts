import { useEffect, useState } from 'react';

import { useRuntime } from '@/providers/runtime-context';

import { useServiceState } from './use-service-state';

/** `status` becomes `ready` before the pending SMS are processed; `start` resolves after. */
export function useIsStartupFinished(): boolean {
  const { services } = useRuntime();
  const isReady = useServiceState((state) => state.status === 'ready');
  const [isFinished, setIsFinished] = useState(false);
  useEffect(() => {
    if (isReady) void services.start().then(() => setIsFinished(true));
  }, [isReady, services]);
  return isFinished;
}
