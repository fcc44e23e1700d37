import { useState } from 'react';
import { START_PROBLEMS } from '@/constants/clock';
import { formatDigits } from '@/constants/format/times';
import type { Session } from '@/src/domain/clock/session';
import { resolveStart, startProblem } from '@/src/domain/clock/startTime';
import { MINUTE } from '@/src/domain/time';
import type { StartFailure } from '@/src/state/clockStore';
import { useSettings } from '../useSettings';
import { useNonReentrantAction } from '../useNonReentrantAction';
import { useDeviceMinute, useSessionMinute } from './useNow';

export type SubmitStartTime = (startTime: number) => Promise<StartFailure | null>;

/** `editedSession` is the session whose start is the initial value, or null for a new start. */
export function useStartTimeField(editedSession: Session | null, onSubmit: SubmitStartTime) {
  const { timeZone } = useSettings();
  const deviceMinute = useDeviceMinute();
  const sessionMinute = useSessionMinute();
  const now = editedSession ? sessionMinute : deviceMinute;

  const [startTime, setStartTime] = useState<number | null>(editedSession?.appliedAt ?? now);
  const [text, setText] = useState(formatDigits(startTime ?? now, timeZone));
  const [submitFailure, setSubmitFailure] = useState<StartFailure | null>(null);

  function updateField(nextText: string, nextStartTime: number | null) {
    setText(nextText);
    setStartTime(nextStartTime);
    setSubmitFailure(null);
  }

  function stepMinutes(minutes: number) {
    const steppedTime = (startTime ?? now) + minutes * MINUTE;
    updateField(formatDigits(steppedTime, timeZone), steppedTime);
  }

  const submitStartTime = useNonReentrantAction(async () => {
    setSubmitFailure(startTime === null ? 'unreadable' : await onSubmit(startTime));
  });

  const problem = startTime === null ? null : startProblem(startTime, now, editedSession);
  const failure = submitFailure ?? problem;
  const validStartTime = problem ? null : startTime;
  const gain =
    editedSession && validStartTime !== null ? validStartTime - editedSession.appliedAt : 0;

  return {
    text,
    now,
    validStartTime,
    gainedMinutes: Math.max(0, Math.ceil(gain / MINUTE)),
    error: failure && START_PROBLEMS[failure],
    changeText: (typed: string) => updateField(typed, resolveStart(typed, timeZone, now)),
    stepMinutes,
    submitStartTime,
  };
}
