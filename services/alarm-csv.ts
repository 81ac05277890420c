import { formatISO } from 'date-fns/formatISO';
import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';

import type { Alarm } from '@/types/alarm';
import type { DeviceLocale } from '@/types/system-device';

import { escapeSpreadsheetText } from './spreadsheet-text';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
type Cell = string | number | null;

/** ISO 8601 local time with its UTC offset. */
function formatTime(time: number | null): Cell {
  return time === null ? null : formatISO(time);
}

/** Caches by key, because a translation costs more than the rest of a row. */
function memoizeLabel<Key extends string>(getLabel: (key: Key) => string) {
  const labels: Partial<Record<Key, string>> = {};
  return (key: Key | null): Cell => key && (labels[key] ??= getLabel(key));
}

export function createAlarmCsvFormatter(t: TFunction, locale: DeviceLocale) {
  const formatKind = memoizeLabel((kind: Alarm['kind']) => t(`csvExport.kinds.${kind}`));
  const formatState = memoizeLabel((state: Alarm['state']) => t(`csvExport.states.${state}`));
  const formatOrigin = memoizeLabel((origin: NonNullable<Alarm['ackFrom']>) =>
    t(`csvExport.origins.${origin}`),
  );
  const formatError = memoizeLabel((error: NonNullable<Alarm['replyError']>) =>
    t(`csvExport.replyErrors.${error}`),
  );

  const columns: [heading: string, getCell: (alarm: Alarm) => Cell][] = [
    [t('csvExport.receivedAt'), (alarm) => formatTime(alarm.receivedAt)],
    [t('csvExport.sourceLabel'), (alarm) => alarm.sourceLabel],
    [t('csvExport.sender'), (alarm) => alarm.sender],
    [t('csvExport.body'), (alarm) => alarm.body],
    [t('csvExport.state'), (alarm) => formatState(alarm.state)],
    [t('csvExport.kind'), (alarm) => formatKind(alarm.kind)],
    [t('csvExport.durationSec'), (alarm) => alarm.durationSec],
    [t('csvExport.repeatCount'), (alarm) => alarm.repeatCount],
    [t('csvExport.stoppedAt'), (alarm) => formatTime(alarm.stoppedAt)],
    [t('csvExport.ackAt'), (alarm) => formatTime(alarm.ackAt)],
    [t('csvExport.ackFrom'), (alarm) => formatOrigin(alarm.ackFrom)],
    [t('csvExport.replyNumber'), (alarm) => alarm.replyNumber],
    [t('csvExport.replyBody'), (alarm) => alarm.replyBody],
    [t('csvExport.replyAttempts'), (alarm) => alarm.replyAttempts],
    [t('csvExport.replyError'), (alarm) => formatError(alarm.replyError)],
  ];

  function formatLines(rows: Cell[][]): string {
    const escapeCell = (cell: Cell) =>
      typeof cell === 'string' ? escapeSpreadsheetText(cell) : cell;
    const lines = unparse(
      rows.map((row) => row.map(escapeCell)),
      {
        // Excel splits on semicolons where the decimal separator is a comma.
        delimiter: locale.decimalSeparator === ',' ? ';' : ',',
        newline: LINE_END,
        // LibreOffice splits on commas, semicolons and tabs alike unless the cell is quoted.
        quotes: (cell) => typeof cell === 'string',
      },
    );
    return lines + LINE_END;
  }

  return {
    formatHeader: () => BYTE_ORDER_MARK + formatLines([columns.map(([heading]) => heading)]),
    formatRows: (alarms: Alarm[]) =>
      formatLines(alarms.map((alarm) => columns.map(([, getCell]) => getCell(alarm)))),
  };
}
