import { HISTORY } from '@/constants/history';
import type { Session } from '@/src/domain/clock/session';
import { statusAt, statusAtStop, statusAtTakeOff } from '@/src/domain/clock/status';

/** The status at take-off if a take-off time is recorded, otherwise the status at stop. */
export function getRecordedStatus(session: Session) {
  const takeOffStatus = statusAtTakeOff(session);
  if (takeOffStatus) return { label: HISTORY.atTakeOff, status: takeOffStatus };
  return {
    label: HISTORY.atStop,
    status: statusAtStop(session) ?? statusAt(session, session.seenAt),
  };
}
