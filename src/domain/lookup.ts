import {
  needs,
  type Answer,
  type Input,
  type NoGuidanceReason,
  type Outcome,
  type Source,
} from './answer';
import { isAllowanceCondition, type Condition } from './conditions';
import { findFluid, findLout, type DataSet, type Fluid } from './dataSet';
import type { Dilution, Variant } from './fluids';
import { findRow, type TablePair, type TableType, type TimeTable } from './tables';
import type { Tenths } from './temperature';

export interface Query {
  tableType: TableType;
  fluidId: string | null;
  dilution: Dilution | null;
  variant: Variant | null;
  oat: Tenths | null;
  condition: Condition | null;
  /** For a generic fluid, the LOUT of what is in the truck. */
  lout: Tenths | null;
  rotationKt: number | null;
}

interface CompleteQuery extends Query {
  oat: Tenths;
  condition: Condition;
}

/** A time, or the first rule that stands in its way. docs/rules.md lists the steps. */
export function lookUp(set: DataSet, query: Query): Answer {
  const fluid = findFluid(set, query.fluidId);
  const missing = missingInputs(fluid, query);
  if (missing.length > 0 || !hasWeather(query)) return needs(...missing);

  const holdover = fluid?.holdover.find(({ variant }) => variant === query.variant);
  if (!fluid || !holdover) return { kind: 'not-usable', rule: 'not-listed', source: null };

  const table = tableFor(holdover, query);
  const obstacle = checkFluid(fluid, table, query);
  if (obstacle) return obstacle;

  if (isAllowanceCondition(query.condition)) return readAllowance(set, fluid, table, query);
  const tables = query.condition === 'frost' ? frostTables(set, fluid, query) : holdover;
  return tables
    ? readCell(set, tables, query)
    : noGuidance(sourceOf(table), { rule: 'condition-not-covered' });
}

/** Whether some of the brands behind a generic fluid are already unusable at this OAT. */
export function dependsOnBrand(fluid: Fluid, dilution: Dilution | null, oat: Tenths): boolean {
  const listed = findLout(fluid, dilution, null);
  return listed !== undefined && oat >= listed.coldest && oat < listed.warmest;
}

const hasWeather = (query: Query): query is CompleteQuery =>
  query.oat !== null && query.condition !== null;

function missingInputs(fluid: Fluid | undefined, query: Query): Input[] {
  const missing: Input[] = [];
  if (query.fluidId === null) missing.push('fluid');
  if (fluid && fluid.type !== 'I' && query.dilution === null) missing.push('dilution');
  if (fluid?.holdover[0]?.variant && query.variant === null) missing.push('variant');
  if (query.oat === null) missing.push('oat');
  if (query.condition === null) missing.push('condition');
  return missing;
}

const tableFor = ({ standard, adjusted }: TablePair, { tableType }: Query) =>
  (tableType === 'adjusted' ? adjusted : null) ?? standard;

const sourceOf = (table: TimeTable, cell: Source['cell'] = null): Source => ({
  tableId: table.id,
  tableNumber: table.number,
  tableType: table.type,
  cell,
});

const noGuidance = (source: Source, reason: NoGuidanceReason): Outcome => ({
  kind: 'no-guidance',
  source,
  ...reason,
});

/** Whether the fluid can be used at this OAT, whatever is falling. */
function checkFluid(fluid: Fluid, table: TimeTable, query: CompleteQuery): Answer | null {
  const { oat, dilution } = query;
  const source = sourceOf(table);
  if (fluid.type !== 'I') {
    const listed = findLout(fluid, dilution, query.variant);
    if (!listed) return { kind: 'not-usable', rule: 'dilution', source };
    const entered = fluid.generic ? query.lout : null;
    const lout = entered !== null && entered > listed.coldest ? entered : listed.coldest;
    if (oat < lout) return { kind: 'below-lout', lout, source };
  }
  if (!findRow(table, oat, dilution)) return { kind: 'not-usable', rule: 'no-band', source };
  return query.lout === null && dependsOnBrand(fluid, dilution, oat) ? needs('lout') : null;
}

const frostTables = (set: DataSet, fluid: Fluid, query: Query) =>
  set.frost.find(
    ({ fluidType, variant }) =>
      fluidType === fluid.type && (variant === null || variant === query.variant),
  );

function readAllowance(
  set: DataSet,
  fluid: Fluid,
  holdover: TimeTable,
  query: CompleteQuery,
): Answer {
  const tables = set.allowance.find(({ standard }) => standard.id === fluid.allowanceTableId);
  if (!tables) return noGuidance(sourceOf(holdover), { rule: 'not-validated' });
  const source = sourceOf(tableFor(tables, query));
  if (query.dilution !== '100/0') return noGuidance(source, { rule: 'diluted' });
  if (fluid.type === 'III' && query.variant !== 'high_speed') {
    return noGuidance(source, { rule: 'speed-class' });
  }
  return query.rotationKt === null ? needs('rotation') : readCell(set, tables, query);
}

function readCell(set: DataSet, tables: TablePair, query: CompleteQuery): Outcome {
  const { oat, dilution, condition } = query;
  const table = tableFor(tables, query);
  const column = table.columns.indexOf(condition);
  if (column < 0) return noGuidance(sourceOf(table), { rule: 'condition-not-covered' });
  const row = findRow(table, oat, dilution);
  if (!row) return noGuidance(sourceOf(table), { rule: 'no-band' });

  // These two limits overrule a printed time, so the answer does not point at it.
  const coldest = set.conditionLimits[condition];
  if (coldest !== undefined && oat < coldest) {
    return noGuidance(sourceOf(table), { rule: 'condition-limit', coldest });
  }
  if (row.minRotationKt !== undefined && (query.rotationKt ?? 0) < row.minRotationKt) {
    return noGuidance(sourceOf(table), { rule: 'rotation-speed', minimumKt: row.minRotationKt });
  }

  const place = { row: table.rows.indexOf(row), column, band: row.band, dilution, condition };
  const source = sourceOf(table, place);
  const cell = row.cells[column];
  if (!cell) return noGuidance(source, { rule: 'empty-cell' });

  const cutTo = table.type === query.tableType ? null : set.adjustedFactor;
  return {
    kind: 'time',
    basis: isAllowanceCondition(condition) ? 'allowance' : 'holdover',
    lower: cut(cell[0], cutTo),
    upper: cut(cell[1], cutTo),
    source,
    cutTo,
  };
}

// toFixed keeps an exact product, such as 100 × 0.57, from landing just under a whole minute.
const cut = (minutes: number, share: number | null) =>
  share === null ? minutes : Math.floor(Number((minutes * share).toFixed(6)));
