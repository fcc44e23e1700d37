import { isSingle, type Time } from '@/src/domain/answer';
import type { Band } from '@/src/domain/tables';
import {
  fromCelsius,
  toCelsius,
  typedTemperature,
  type TempUnit,
  type Tenths,
} from '@/src/domain/temperature';
import type { Visibility } from '@/src/domain/visibility';

/** Joined by a no-break space, so that a number never wraps away from its unit. */
export const withUnit = (value: number | string, unit: string) => `${value}\u00a0${unit}`;

export const counted = (count: number, noun: string) =>
  withUnit(count, count === 1 ? noun : `${noun}s`);

export const formatTemperature = (temperature: Tenths, unit: TempUnit = 'C') =>
  withUnit(typedTemperature(temperature, unit), `°${unit}`);

export const formatBothUnits = (temperature: Tenths) =>
  `${formatTemperature(temperature)} (${formatTemperature(temperature, 'F')})`;

/** A difference between two temperatures, rounded down. */
export const formatDegrees = (difference: Tenths, unit: TempUnit) =>
  withUnit(
    unit === 'C' ? toCelsius(difference) : Math.floor((difference * 9) / 5) / 10,
    `°${unit}`,
  );

// The data writes "above 0 °C" as an edge at 0.1.
const JUST_ABOVE_ZERO = fromCelsius(0.1);
const ZERO = fromCelsius(0);

export function formatBand({ below, downTo }: Band, unit: TempUnit = 'C'): string {
  const degrees = (edge: Tenths) => formatTemperature(edge, unit);
  if (below === null) {
    if (downTo === null) return 'Any temperature';
    return downTo === JUST_ABOVE_ZERO ? `Above ${degrees(ZERO)}` : `${degrees(downTo)} and above`;
  }
  if (downTo === null) {
    return below === JUST_ABOVE_ZERO ? `${degrees(ZERO)} and below` : `Below ${degrees(below)}`;
  }
  const from =
    below === JUST_ABOVE_ZERO
      ? typedTemperature(ZERO, unit)
      : `Below ${typedTemperature(below, unit)}`;
  return `${from} to ${degrees(downTo)}`;
}

/** "below −10 °C", or "at 0 °C and below". */
export const formatColderThan = (
  edge: Tenths,
  degrees: (edge: Tenths) => string = formatTemperature,
) => (edge === JUST_ABOVE_ZERO ? `at ${degrees(ZERO)} and below` : `below ${degrees(edge)}`);

type Bounds = Pick<Time, 'lower' | 'upper'>;

export const formatMinutes = (minutes: number) => withUnit(minutes, 'min');

export const formatRange = (time: Bounds) =>
  isSingle(time) ? String(time.upper) : `${time.lower}–${time.upper}`;

export const formatTime = (time: Bounds) => withUnit(formatRange(time), 'min');

const hoursAndMinutes = (minutes: number) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

/** As the tables print it: "0:45 – 1:35". */
export const formatPrintedTime = (time: Bounds) =>
  isSingle(time)
    ? hoursAndMinutes(time.upper)
    : `${hoursAndMinutes(time.lower)} – ${hoursAndMinutes(time.upper)}`;

const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

export function formatMiles(miles: number): string {
  const fraction = EIGHTHS[(miles % 1) * 8];
  if (fraction) return `${Math.floor(miles) || ''}${fraction}`;
  return miles > 0 && miles < 1 && Number.isInteger(miles * 16)
    ? `${miles * 16}/16`
    : String(miles);
}

export const formatVisibility = ({ distance, unit }: Visibility) =>
  withUnit(unit === 'SM' ? formatMiles(distance) : distance, unit);

export const formatKnots = (speed: number) => withUnit(speed, 'kt');

export const formatShare = (share: number) => withUnit(Number((share * 100).toFixed(1)), '%');
