import { union, uniq, uniqBy } from 'es-toolkit';
import { rowName, tableName } from '@/constants/answers';
import { formatPrintedTime } from '@/constants/format/quantities';
import { fluidTypeName } from '@/constants/terms';
import { findFluid, type DataSet } from '@/src/domain/dataSet';
import { findRow, TABLE_TYPES, type Cell, type TimeTable } from '@/src/domain/tables';
import type { Tenths } from '@/src/domain/temperature';
import { differ, type Difference, type Scale } from './difference';

const TIME: Scale<NonNullable<Cell>> = {
  show: ([lower, upper]) => formatPrintedTime({ lower, upper }),
  // Even 0:00 allows more than no guidance.
  gain: (before = [-1, -1], after = [-1, -1]) =>
    Math.max(after[0] - before[0], after[1] - before[1]),
};

/**
 * Tables keyed by what they are for, since they are renumbered as fluids come and go. Those of a
 * fluid that the other season lacks are left out: one line says that the fluid came or went.
 */
const comparableTables = (set: DataSet, other: DataSet) => [
  ...set.fluids
    .filter(({ id }) => findFluid(other, id))
    .flatMap(({ name, holdover }) =>
      holdover.map((pair) => ({ pair, key: pair.standard.id, subject: [name, pair.variant] })),
    ),
  ...set.frost.map((pair) => ({
    pair,
    key: pair.standard.id,
    subject: [fluidTypeName(pair.fluidType), pair.variant],
  })),
  ...set.allowance.map((pair) => ({ pair, key: pair.fluids, subject: [pair.fluids] })),
];

/** The rows of an old and a new table side by side, cut at every band edge that either has. */
export function alignRows(tables: (TimeTable | undefined)[]) {
  const all = tables.flatMap((table) => table?.rows ?? []);
  return uniq(all.map((row) => row.dilution)).flatMap((dilution) => {
    const bands = all.filter((row) => row.dilution === dilution).map((row) => row.band);
    const edges = uniq(bands.flatMap(({ below, downTo }) => [below ?? [], downTo ?? []].flat()));
    edges.sort((a, b) => b - a);
    return [null, ...edges].map((below, at) => {
      const downTo = edges[at] ?? null;
      const oat = downTo ?? (((below ?? 0) - 1) as Tenths);
      return {
        name: rowName({ band: { below, downTo }, dilution }),
        rows: tables.map((table) => table && findRow(table, oat, dilution)),
      };
    });
  });
}

function tableDifferences(
  subject: (string | null)[],
  tables: (TimeTable | undefined)[],
): Difference[] {
  const [before, after] = tables;
  const heading = [tableName((after ?? before)?.number ?? null), ...subject];
  return alignRows(tables).flatMap(({ name, rows }) =>
    union(after?.columns ?? [], before?.columns ?? []).flatMap((condition) => {
      const cells = rows.map(
        (row, at) => row?.cells[tables[at]?.columns.indexOf(condition) ?? -1] ?? undefined,
      );
      return differ([...heading, name, condition], cells, TIME);
    }),
  );
}

export function cellDifferences(before: DataSet, after: DataSet): Difference[] {
  const seasons = [comparableTables(before, after), comparableTables(after, before)];
  return uniqBy(seasons.toReversed().flat(), ({ key }) => key).flatMap(({ key, subject }) =>
    TABLE_TYPES.flatMap((type) =>
      tableDifferences(
        subject,
        seasons.map((tables) => tables.find((table) => table.key === key)?.pair[type] ?? undefined),
      ),
    ),
  );
}
