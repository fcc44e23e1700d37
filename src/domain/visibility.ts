import type { Intensity } from './conditions';
import { fromCelsius, type Tenths } from './temperature';

export const VISIBILITY_UNITS = ['SM', 'm'] as const;
export type VisibilityUnit = (typeof VISIBILITY_UNITS)[number];

export interface Visibility {
  distance: number;
  unit: VisibilityUnit;
}

export const DAYLIGHTS = ['day', 'night'] as const;
export type Daylight = (typeof DAYLIGHTS)[number];

export const VISIBILITY_COLUMNS = ['day_cold', 'day_warm', 'night_cold', 'night_warm'] as const;
type VisibilityColumn = (typeof VISIBILITY_COLUMNS)[number];

export interface VisibilityRow {
  /** The band's upper edge, included. Null in the last band. */
  upTo: Record<VisibilityUnit, number> | null;
  intensities: Record<VisibilityColumn, Intensity>;
}

export interface VisibilityTable {
  number: string | null;
  sourcePage: number | null;
  /** Shortest distance first. */
  rows: VisibilityRow[];
}

export const WARMEST_COLD_SNOW = fromCelsius(-1);

export const findVisibilityRow = (table: VisibilityTable, { distance, unit }: Visibility) =>
  table.rows.find(({ upTo }) => upTo === null || distance <= upTo[unit]);

export function intensityFromVisibility(
  table: VisibilityTable,
  visibility: Visibility,
  daylight: Daylight,
  oat: Tenths,
): Intensity | null {
  const row = findVisibilityRow(table, visibility);
  return row?.intensities[`${daylight}_${oat <= WARMEST_COLD_SNOW ? 'cold' : 'warm'}`] ?? null;
}

const METRES = /^(\d{1,5}) ?M$/;
const DECIMAL_MILES = /^[MP]?(\d{1,3}(?:\.\d+)?) ?SM$/;
const FRACTIONAL_MILES = /^[MP]?(?:(\d{1,2}) )?(\d{1,2})\/(\d{1,2}) ?SM$/;

/** Reads `3/4SM`, `1 1/2SM`, `M1/4SM`, `P6SM`, `0.75 SM` or `1200m`. */
export function parseVisibility(text: string): Visibility | null {
  const plain = text.trim().toUpperCase().replace(/\s+/g, ' ').replace(',', '.');
  const [, metres] = METRES.exec(plain) ?? [];
  if (metres) return { distance: Number(metres), unit: 'm' };
  const [, miles] = DECIMAL_MILES.exec(plain) ?? [];
  if (miles) return { distance: Number(miles), unit: 'SM' };
  const [, whole = 0, top, bottom] = FRACTIONAL_MILES.exec(plain) ?? [];
  // `11/2SM` is 1½ miles with its space lost, and must never be read as 5½.
  return Number(top) < Number(bottom)
    ? { distance: Number(whole) + Number(top) / Number(bottom), unit: 'SM' }
    : null;
}
