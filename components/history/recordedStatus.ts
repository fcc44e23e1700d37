import { HISTORY } from '@/constants/history';
import { getLatestCalculation, type Session } from '@/src/domain/clock/session';
import {
  getTakeOffCutoff,
  statusAt,
  statusAtStop,
  statusAtTakeOff,
} from '@/src/domain/clock/status';

/** The status and weather at take-off if a take-off time is recorded, otherwise at stop. */
export function getRecordedStatus(session: Session) {
  const takeOffStatus = statusAtTakeOff(session);
  return {
    label: takeOffStatus ? HISTORY.atTakeOff : HISTORY.atStop,
    status: takeOffStatus ?? statusAtStop(session) ?? statusAt(session, session.seenAt),
    weather: getLatestCalculation(session, getTakeOffCutoff(session)).weather,
  };
}
