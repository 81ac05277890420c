import type { SqlDriver } from '@/types/sql-driver';
import type { ExportStorage } from '@/types/system-device';

import type { FakeContext } from './fake-process';
import type { PhoneStore } from './phone-state';

const WRITE_STATEMENT = /^\s*(insert|update|delete|replace)\b/i;

export function assertStorageAvailable(store: PhoneStore): void {
  if (store.getState().isStorageFull) throw new Error('database or disk is full');
}

/** Returns `driver` subject to `isDatabaseOpenFailing` and `isStorageFull`. */
export function openFaultInjectingDriver(store: PhoneStore, driver: SqlDriver): SqlDriver {
  if (store.getState().isDatabaseOpenFailing) throw new Error('unable to open database file');
  return {
    async execute(sql, parameters) {
      if (WRITE_STATEMENT.test(sql)) assertStorageAvailable(store);
      return driver.execute(sql, parameters);
    },
  };
}

export function createFakeExportStorage({ store }: FakeContext): ExportStorage {
  return {
    deleteFiles: async () => store.setState({ storedFileNames: [] }),

    async createFile(fileName) {
      let content = '';
      store.setState((state) => ({ storedFileNames: [...state.storedFileNames, fileName] }));
      return {
        async append(text) {
          assertStorageAvailable(store);
          content += text;
        },
        async share() {
          const { exportedFiles } = store.getState();
          store.setState({ exportedFiles: [...exportedFiles, { fileName, content }] });
        },
      };
    },
  };
}
