import type { Condition } from './conditions';
import type { Dilution } from './fluids';
import type { Tenths } from './temperature';

export const TABLE_TYPES = ['standard', 'adjusted'] as const;
export type TableType = (typeof TABLE_TYPES)[number];

/** Holds `downTo ≤ OAT < below`. A null edge is open. */
export interface Band {
  below: Tenths | null;
  downTo: Tenths | null;
}

/** Minutes. Equal bounds are a single time; null is no guidance. */
export type Cell = readonly [lower: number, upper: number] | null;

export interface TableRow {
  band: Band;
  dilution: Dilution | null;
  /** Allowance tables only. */
  minRotationKt?: number;
  /** One for each of the table's columns. */
  cells: Cell[];
}

/** A holdover, frost or allowance table. */
export interface TimeTable {
  /** Unique within an authority. */
  id: string;
  type: TableType;
  /** The publication's own number. Provisional tables have none. */
  number: string | null;
  sourcePage: number | null;
  columns: Condition[];
  rows: TableRow[];
}

export interface TablePair {
  standard: TimeTable;
  adjusted: TimeTable | null;
}

export const bandHolds = ({ below, downTo }: Band, oat: Tenths) =>
  (below === null || oat < below) && (downTo === null || oat >= downTo);

export const findRow = (table: TimeTable, oat: Tenths, dilution: Dilution | null) =>
  table.rows.find((row) => row.dilution === dilution && bandHolds(row.band, oat));
