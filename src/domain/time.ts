// An instant is milliseconds since the epoch, so always UTC. Zones matter only for display and entry.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const TIME_ZONES = ['local', 'utc'] as const;
export type TimeZone = (typeof TIME_ZONES)[number];

export const floorToMinute = (instant: number) => Math.floor(instant / MINUTE) * MINUTE;

/** Minutes after midnight, from `1402` or `14:02`. */
export function parseTimeOfDay(text: string): number | null {
  const [, hours, minutes] = /^([01]\d|2[0-3]):?([0-5]\d)$/.exec(text.trim()) ?? [];
  return hours ? Number(hours) * 60 + Number(minutes) : null;
}

function timeOfDay(instant: number, zone: TimeZone): number {
  const date = new Date(instant);
  return zone === 'utc'
    ? date.getUTCHours() * 60 + date.getUTCMinutes()
    : date.getHours() * 60 + date.getMinutes();
}

/**
 * Every minute from `from` to `to` at which clocks show this time, earliest first. A change of
 * daylight saving makes a time occur twice, or not at all.
 */
export function occurrences(minutes: number, zone: TimeZone, from: number, to: number): number[] {
  const found: number[] = [];
  for (let instant = floorToMinute(from); instant <= to; instant += MINUTE) {
    if (timeOfDay(instant, zone) === minutes) found.push(instant);
  }
  return found;
}
