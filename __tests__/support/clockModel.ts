import type { Time } from '@/src/domain/answer';
import type { Calculation } from '@/src/domain/calculation';
import type { AlertMode } from '@/src/domain/settings';
import { HOUR, MINUTE } from '@/src/domain/time';

// A reference model of the clock that shares no logic with the app.

export type Command =
  | { type: 'start'; calculation: Calculation; minutesAgo: number }
  | { type: 'moveStart'; minutesAgo: number }
  | { type: 'changeWeather'; calculation: Calculation }
  | { type: 'changeMode'; alertMode: AlertMode }
  | { type: 'wait'; minutes: number }
  | { type: 'stop' | 'deleteOldest' };

interface ModelSession {
  appliedAt: number;
  isRunning: boolean;
  limits: Time | null;
}

export interface Model {
  now: number;
  alertMode: AlertMode;
  sessions: ModelSession[];
}

const getLimits = ({ outcome }: Calculation): Time | null =>
  outcome.kind === 'time'
    ? { kind: 'time', basis: outcome.basis, lower: outcome.lower, upper: outcome.upper }
    : null;

function mergeLimits(current: Time | null, next: Time | null): Time | null {
  if (!current || !next) return null;
  const lower = Math.min(current.lower, next.lower);
  if (current.basis === 'allowance' || next.basis === 'allowance') {
    return { kind: 'time', basis: 'allowance', lower, upper: lower };
  }
  return { ...current, lower, upper: Math.min(current.upper, next.upper) };
}

export function applyCommand(previous: Model, command: Command): Model {
  const model = { ...previous, sessions: previous.sessions.map((session) => ({ ...session })) };
  const running = model.sessions.find(({ isRunning }) => isRunning);
  switch (command.type) {
    case 'start':
      if (running) running.isRunning = false;
      model.sessions.push({
        appliedAt: model.now - command.minutesAgo * MINUTE,
        isRunning: true,
        limits: getLimits(command.calculation),
      });
      break;
    case 'moveStart':
      if (running) running.appliedAt = model.now - command.minutesAgo * MINUTE;
      break;
    case 'changeWeather':
      if (running) running.limits = mergeLimits(running.limits, getLimits(command.calculation));
      break;
    case 'changeMode':
      model.alertMode = command.alertMode;
      break;
    case 'wait':
      model.now += command.minutes * MINUTE;
      if (running) running.isRunning = model.now < running.appliedAt + 12 * HOUR;
      break;
    case 'stop':
      if (running) running.isRunning = false;
      break;
    case 'deleteOldest':
      if (model.sessions[0] !== running) model.sessions.shift();
  }
  return model;
}

export function getExpectedAlertTimes({ now, alertMode, sessions }: Model): number[] {
  const running = sessions.find(({ isRunning }) => isRunning);
  if (!running?.limits) return [];
  const { lower, upper } = running.limits;
  const minutesByMode = { lower: [lower], upper: [upper], both: [...new Set([lower, upper])] };
  return minutesByMode[alertMode]
    .map((minutes) => running.appliedAt + minutes * MINUTE)
    .filter((time) => time > now);
}
