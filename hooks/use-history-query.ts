import { useEffect, useState } from 'react';

import { useRuntime } from '@/providers/runtime-context';
import type { HistoryService } from '@/types/services';

type Query<Data> = (history: HistoryService) => Promise<Data>;

type QueryResult<Data> =
  { status: 'loading' | 'failed'; data: undefined } | { status: 'ready'; data: Data };

/**
 * Runs `query` on mount and after each history change, one call at a time. `query` must have a
 * stable identity: a different function resets the result to `loading`.
 */
export function useHistoryQuery<Data>(
  operation: string,
  query: Query<Data>,
): QueryResult<Data> & { retry(): void } {
  const { services, device } = useRuntime();
  const [latest, setLatest] = useState<{ query: Query<Data>; result: QueryResult<Data> }>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isActive = true;
    let isRunning = false;
    let queriedVersion: number | undefined;
    let previousResult: QueryResult<Data> | undefined;

    async function runQuery(): Promise<QueryResult<Data>> {
      try {
        return { status: 'ready', data: await query(services.history) };
      } catch (error) {
        device.logger.logError(operation, error);
        return { status: 'failed', data: undefined };
      }
    }

    async function refreshResult() {
      if (isRunning) return;
      isRunning = true;
      while (isActive && queriedVersion !== services.store.getState().historyVersion) {
        queriedVersion = services.store.getState().historyVersion;
        const result = await runQuery();
        const isUnchanged =
          result.status === previousResult?.status && result.data === previousResult.data;
        if (isActive && !isUnchanged) setLatest({ query, result });
        previousResult = result;
      }
      isRunning = false;
    }

    void refreshResult();
    const unsubscribe = services.store.subscribe(() => void refreshResult());
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [device, operation, query, retryCount, services]);

  const result: QueryResult<Data> =
    latest?.query === query ? latest.result : { status: 'loading', data: undefined };
  return { ...result, retry: () => setRetryCount((count) => count + 1) };
}
