import { MINUTE, SECOND } from '@/src/domain/time';
import type { AlertScheduler, AlertText, Clock } from './services';

export const TEST_ALERT_ID = 'test';

/** Too near its time to schedule again: a phone drops a date that has passed on the way. */
const IMMINENT = 5 * SECOND;

/** An alert still pending this long after its date is stale, as on iOS after a jump in time. */
const DELIVERY_TIMEOUT = 2 * MINUTE;

export interface ExpectedAlert {
  id: string;
  fireAt: number;
  text: AlertText;
}

/** Makes the device hold exactly these alerts. Tries every call, then resolves to whether all worked. */
export async function matchAlerts(
  scheduler: AlertScheduler,
  clock: Clock,
  expected: ExpectedAlert[],
): Promise<boolean> {
  const listed = await scheduler.pending().catch(() => null);
  const pending = new Map(listed?.map(({ id, date }) => [id, date.getTime()]));
  const now = clock.now();

  // One whose time has come is being delivered: auto-stop must not silence a 12-hour frost alert.
  const stray = [...pending].filter(
    ([id, at]) =>
      (at > now || now - at > DELIVERY_TIMEOUT) &&
      id !== TEST_ALERT_ID &&
      !expected.some((alert) => alert.id === id),
  );
  // The rest are scheduled even if listed, since Android still lists what a force stop disarmed.
  const due = expected.filter(
    ({ id, fireAt }) => pending.get(id) !== fireAt || fireAt - now > IMMINENT,
  );

  const results = await Promise.allSettled([
    ...stray.map(async ([id]) => scheduler.cancel(id)),
    ...due.map(async ({ id, fireAt, text }) => scheduler.schedule(id, new Date(fireAt), text)),
  ]);
  return listed !== null && results.every(({ status }) => status === 'fulfilled');
}
