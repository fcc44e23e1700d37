import { EXPORT_COLUMNS, exportFileName } from '@/constants/historyExport';
import { loadPastSessions } from '@/src/db/sessions';
import type { Session } from '@/src/domain/clock/session';
import { toCsv } from '@/src/domain/csv';
import type { Storage } from './storage';

/** Small enough that the screen stays responsive between batches. */
const BATCH_SIZE = 200;
/** Without it, Excel decodes the file in the system code page instead of UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

export async function createHistoryCsv(storage: Storage, now: number) {
  const cellGetters = Object.values(EXPORT_COLUMNS);
  let text = BYTE_ORDER_MARK + toCsv([Object.keys(EXPORT_COLUMNS)]);
  let batch: Session[] = [];
  do {
    const cursor = batch.at(-1);
    batch = await storage.read((sql) => loadPastSessions(sql, BATCH_SIZE, cursor));
    text += toCsv(batch.map((session) => cellGetters.map((getCell) => getCell(session) ?? '')));
  } while (batch.length === BATCH_SIZE);
  return { fileName: exportFileName(now), text };
}
