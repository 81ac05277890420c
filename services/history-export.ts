import { formatISO } from 'date-fns/formatISO';

import type { ExportProgress, HistoryService } from '@/types/services';
import type { ExportFile } from '@/types/system-device';

import { createAlarmCsvFormatter } from './alarm-csv';
import { forEachAlarmBatch } from './alarm-pages';
import type { ServiceContext } from './service-context';

/** A share target such as Bluetooth reads the file after the share sheet has closed. */
const FILE_LIFETIME_MS = 10 * 60 * 1000;

/** Writes the history as CSV in batches and shares the file. Returns the row count. */
async function shareHistory(
  context: ServiceContext,
  onProgress: (progress: ExportProgress) => void,
): Promise<number> {
  const { clock, exportStorage, localization } = context.device;
  const csv = createAlarmCsvFormatter(context.getTranslator(), localization.getLocale());
  const storedCount = await context.database.alarmHistory.countAlarms();
  let exportedCount = 0;
  let file: ExportFile | undefined;

  await forEachAlarmBatch(context, { filter: 'all', searchText: '' }, async (alarms) => {
    if (file === undefined) {
      const date = formatISO(clock.getTime(), { representation: 'date' });
      file = await exportStorage.createFile(`rousebell-${date}.csv`);
      await file.append(csv.formatHeader());
    }
    await file.append(csv.formatRows(alarms));
    exportedCount += alarms.length;
    onProgress({ exportedCount, totalCount: Math.max(storedCount, exportedCount) });
  });
  await file?.share();
  return exportedCount;
}

/** Leaves no file after a failure. Startup deletes a file whose process has ended. */
export function createHistoryExporter(context: ServiceContext): HistoryService['exportHistory'] {
  const { clock, exportStorage } = context.device;
  const deleteFiles = () => exportStorage.deleteFiles();
  let cancelDeletion: (() => void) | undefined;

  return async (onProgress) => {
    cancelDeletion?.();
    try {
      const rowCount = await shareHistory(context, onProgress);
      const startDeletion = () => context.tasks.spawnTask('deleteExportFiles', deleteFiles);
      cancelDeletion = clock.startTimer(startDeletion, FILE_LIFETIME_MS);
      return rowCount;
    } catch (error) {
      await deleteFiles();
      throw error;
    }
  };
}
