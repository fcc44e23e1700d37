import type { Condition } from '@/src/domain/conditions';
import type { DataSet, HoldoverTables } from '@/src/domain/dataSet';
import type { Cell, TablePair, TimeTable } from '@/src/domain/tables';
import { AUTHORITIES } from './authorities';

// Minutes. Transport Canada's TP 14052, Issue 6, 11.1.1; the adjusted caps are 76 % of those.
const CAPS = {
  standard: { fog: 240, other: 120 },
  adjusted: { fog: 182, other: 91 },
};

const WITHOUT_GUIDANCE: Condition[] = [
  'snow_freezing_fog',
  'light_snow_rain',
  'moderate_snow_rain',
];

/** Stands in for Transport Canada's tables: derived from the US figures, and never longer. */
export const provisionalCanada = (us: DataSet): DataSet => ({
  ...us,
  edition: { ...us.edition, authorityId: 'CA', ...AUTHORITIES.CA, derivedFrom: us.edition.agency },
  fluids: us.fluids.map((fluid) => ({
    ...fluid,
    holdover: fluid.holdover.map((tables) =>
      derive(tables, (table) => shorten(table, tables.snowColumns)),
    ),
  })),
  frost: us.frost.map((tables) => derive(tables)),
  allowance: us.allowance.map((tables) => derive(tables)),
  // Canada's own visibility table differs from the FAA's.
  snowVisibility: null,
});

/** Drops the FAA's table and page numbers, which would pass for Transport Canada's. */
function derive<P extends TablePair>(pair: P, change = (table: TimeTable) => table): P {
  const unnumbered = (table: TimeTable) => ({ ...change(table), number: null, sourcePage: null });
  return {
    ...pair,
    standard: unnumbered(pair.standard),
    adjusted: pair.adjusted && unnumbered(pair.adjusted),
  };
}

function shorten(table: TimeTable, snowColumns: HoldoverTables['snowColumns']): TimeTable {
  const columns = table.columns.filter((condition) => !WITHOUT_GUIDANCE.includes(condition));

  function shortenCell(cell: Cell | undefined, condition: Condition): Cell {
    if (!cell) return null;
    const cap = CAPS[table.type][condition === 'freezing_fog' ? 'fog' : 'other'];
    const upper = condition === 'very_light_snow' && snowColumns === 3 ? cell[0] : cell[1];
    return [Math.min(cell[0], cap), Math.min(upper, cap)];
  }

  const rows = table.rows.map((row) => ({
    ...row,
    cells: columns.map((condition) =>
      shortenCell(row.cells[table.columns.indexOf(condition)], condition),
    ),
  }));
  return { ...table, columns, rows };
}
