import type { Intensity } from '../conditions';
import type { Tenths } from '../temperature';
import { MINUTE } from '../time';
import type { Visibility } from '../visibility';

/** A value, with the group that it was read from. */
export interface Reading<T> {
  value: T;
  group: string;
}

export interface WeatherGroup {
  group: string;
  intensity: Exclude<Intensity, 'very_light'>;
  /** Each with its descriptor, where that changes what it is: `FZRA`, `BLSN`, `SN`. */
  phenomena: string[];
}

/** What a METAR or SPECI says that matters to a holdover time. */
export interface Report {
  text: string;
  station: string;
  issued: { day: number; hour: number; minute: number };
  temperature: Reading<Tenths> | null;
  visibility: Reading<Visibility> | null;
  /** The wind or its gusts, whichever is stronger. */
  windKt: number;
  weather: WeatherGroup[];
  /** Groups that may hold weather, but were not understood. */
  unknownGroups: string[];
  smallHail: boolean;
}

export const REPORT_MAX_AGE = 90 * MINUTE;

// Routine reports go out a few minutes ahead of their nominal time, and device clocks drift.
const EARLY_ISSUE = 15 * MINUTE;

/** A report names only its day of the month, so it is taken to be from the latest such day. */
export function reportAge({ issued }: Report, now: number): number {
  const latest = new Date(now + EARLY_ISSUE);
  for (let month = latest.getUTCMonth(); ; month--) {
    const at = Date.UTC(latest.getUTCFullYear(), month, issued.day, issued.hour, issued.minute);
    if (at <= latest.getTime() && new Date(at).getUTCDate() === issued.day) {
      return Math.max(0, now - at);
    }
  }
}
