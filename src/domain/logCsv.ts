import { millisecondsInMinute } from 'date-fns/constants';
import Papa from 'papaparse';
import type { CanLog } from './logs';

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
const COLUMN_NAMES = [
  'Day',
  'Local time',
  'UTC offset (minutes)',
  'Drink',
  'Kind',
  'Count',
  'Caffeine (mg)',
];
/** Papa's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** `YYYY-MM-DD HH:MM` where the can was logged, a form that spreadsheets read in any locale. */
function formatLocalTime({ loggedAt, utcOffsetMinutes }: CanLog): string {
  const wallClock = new Date(loggedAt + utcOffsetMinutes * millisecondsInMinute);
  return wallClock.toISOString().slice(0, 16).replace('T', ' ');
}

export function serializeCsvRows(logs: readonly CanLog[]): string {
  const rows = logs.map((log) => [
    log.day,
    formatLocalTime(log),
    log.utcOffsetMinutes,
    log.drink.name,
    log.drink.kind,
    log.count,
    log.caffeineMg,
  ]);
  return Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_PATTERN });
}

/** `rowBlocks` are results of `serializeCsvRows`. */
export function serializeCsv(rowBlocks: readonly string[]): string {
  return BYTE_ORDER_MARK + [Papa.unparse([COLUMN_NAMES]), ...rowBlocks].join(NEWLINE) + NEWLINE;
}
