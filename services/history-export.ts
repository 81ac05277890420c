import { formatISO } from 'date-fns/formatISO';

import type { ExportProgress } from '@/types/services';
import type { ExportFile } from '@/types/system-device';

import { createAlarmCsvFormatter } from './alarm-csv';
import { forEachAlarmBatch } from './alarm-pages';
import type { ServiceContext } from './service-context';

/** Writes the history as CSV in batches, shares the file, then deletes it. Returns the row count. */
export async function exportHistory(
  context: ServiceContext,
  onProgress: (progress: ExportProgress) => void,
): Promise<number> {
  const { clock, exportStorage, localization } = context.device;
  const csv = createAlarmCsvFormatter(context.getTranslator(), localization.getLocale());
  const storedCount = await context.database.alarmHistory.countAlarms();
  let exportedCount = 0;
  let file: ExportFile | undefined;

  try {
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
  } finally {
    await exportStorage.deleteFiles();
  }
  return exportedCount;
}
