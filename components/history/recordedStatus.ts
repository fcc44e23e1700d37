import { HISTORY } from '@/constants/history';
import { weatherChanges, type Session } from '@/src/domain/clock/session';
import { statusAt, statusAtStop, statusAtTakeOff } from '@/src/domain/clock/status';
import { MINUTE } from '@/src/domain/time';

/** The status and weather at take-off if a take-off time is recorded, otherwise at stop. */
export function getRecordedStatus(session: Session) {
  const takeOffStatus = statusAtTakeOff(session);
  const cutoff = session.takeOffAt === null ? Infinity : session.takeOffAt + MINUTE;
  const lastChange = weatherChanges(session).findLast(({ at }) => at < cutoff);
  return {
    label: takeOffStatus ? HISTORY.atTakeOff : HISTORY.atStop,
    status: takeOffStatus ?? statusAtStop(session) ?? statusAt(session, session.seenAt),
    weather: (lastChange ?? session).calculation.weather,
  };
}
