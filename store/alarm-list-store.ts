import { createStore } from 'zustand/vanilla';

import type { Alarm, AlarmPage, AlarmQuery } from '@/types/alarm';
import type { Services } from '@/types/services';
import type { Logger } from '@/types/system-device';

export interface AlarmListState {
  query: AlarmQuery;
  alarms: Alarm[];
  status: 'loading' | 'ready' | 'failed';
  hasMore: boolean;
  setQuery(query: AlarmQuery): Promise<void>;
  loadNextPage(): Promise<void>;
  /** Reads the loaded range again. */
  reloadAlarms(): Promise<void>;
}

/** Keeps the identity of each unchanged alarm, so that its row does not render again. */
function reuseUnchangedAlarms(previousAlarms: Alarm[], alarms: Alarm[]): Alarm[] {
  const previousById = new Map(previousAlarms.map((alarm) => [alarm.id, alarm]));
  return alarms.map((alarm) => {
    const previous = previousById.get(alarm.id);
    return previous && JSON.stringify(previous) === JSON.stringify(alarm) ? previous : alarm;
  });
}

/** One read runs at a time, and requests during it merge, so a flood cannot queue many queries. */
export function createAlarmListStore({ history }: Services, logger: Logger) {
  return createStore<AlarmListState>((set, get) => {
    let nextCursor: number | null = null;
    let isReloadRequested = false;
    let isNextPageRequested = false;
    let activeRead: Promise<void> | null = null;

    async function readRange(query: AlarmQuery, minimumCount: number): Promise<AlarmPage> {
      const range = await history.getAlarmPage(query, null);
      while (range.nextCursor !== null && range.alarms.length < minimumCount) {
        const page = await history.getAlarmPage(query, range.nextCursor);
        range.alarms.push(...page.alarms);
        range.nextCursor = page.nextCursor;
      }
      return range;
    }

    async function readRequestedAlarms(): Promise<void> {
      const { query, alarms } = get();
      const isReload = isReloadRequested;
      const appendsPage = isNextPageRequested && nextCursor !== null;
      isReloadRequested = false;
      isNextPageRequested = false;
      if (!isReload && !appendsPage) return;

      const page = isReload
        ? await readRange(query, alarms.length + (appendsPage ? 1 : 0))
        : await history.getAlarmPage(query, nextCursor);
      if (get().query !== query) return;
      nextCursor = page.nextCursor;
      set({
        alarms: isReload ? reuseUnchangedAlarms(alarms, page.alarms) : [...alarms, ...page.alarms],
        status: 'ready',
        hasMore: nextCursor !== null,
      });
    }

    async function processRequests(): Promise<void> {
      while (isReloadRequested || isNextPageRequested) {
        await readRequestedAlarms().catch((error: unknown) => {
          logger.logError('readAlarmList', error);
          set({ status: 'failed' });
        });
      }
      activeRead = null;
    }

    function reloadAlarms(): Promise<void> {
      isReloadRequested = true;
      return (activeRead ??= processRequests());
    }

    return {
      query: { filter: 'all', searchText: '' },
      alarms: [],
      status: 'loading',
      hasMore: false,
      reloadAlarms,

      setQuery(query) {
        nextCursor = null;
        set({ query, alarms: [], status: 'loading', hasMore: false });
        return reloadAlarms();
      },

      loadNextPage() {
        isNextPageRequested = true;
        return (activeRead ??= processRequests());
      },
    };
  });
}
