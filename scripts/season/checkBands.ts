import { groupBy } from 'es-toolkit';
import { toCelsius, type Tenths } from '@/src/domain/temperature';
import { faultAt, type Fault } from './fault';
import type { CsvFile, DraftFiles } from './schema';

interface Banded {
  below_c?: Tenths | null;
  down_to_c?: Tenths | null;
}

/** Whether the bands of each table follow one another with no gap, overlap or repeat. */
export const checkBands = ({
  holdover,
  adjusted,
  frost,
  allowance,
  visibility,
}: DraftFiles): Fault[] => [
  ...temperatureBands(holdover, ['table', 'dilution']),
  ...temperatureBands(adjusted, ['table', 'dilution']),
  ...temperatureBands(frost, ['fluid_type', 'variant', 'dilution']),
  ...temperatureBands(allowance, ['table']),
  ...visibilityBands(visibility),
];

const top = (row: Banded) => row.below_c ?? Infinity;
const bottom = (row: Banded) => row.down_to_c ?? -Infinity;

function temperatureBands<R extends Banded>(file: CsvFile<R>, series: (keyof R)[]): Fault[] {
  const readable = file.rows.filter((row) => series.every((column) => row[column] !== undefined));
  const groups = groupBy(readable, (row) => series.map((column) => row[column]).join());

  return Object.values(groups).flatMap((rows) => {
    // An unreadable edge is already a fault, and would only add false gaps.
    if (rows.some((row) => row.below_c === undefined || row.down_to_c === undefined)) return [];
    const warmestFirst = rows.toSorted((a, b) => (top(a) === top(b) ? 0 : top(b) - top(a)));
    return warmestFirst.flatMap((row, at) => {
      const problem = bandProblem(row, warmestFirst[at - 1]);
      return problem ? faultAt(file, row, 'below_c', problem) : [];
    });
  });
}

function bandProblem(row: Banded, warmer: (Banded & { line: number }) | undefined): string | null {
  if (top(row) <= bottom(row)) return 'the edges are swapped: below_c must be above down_to_c';
  if (!warmer) {
    return typeof row.below_c === 'number'
      ? `gap: no band holds ${toCelsius(row.below_c)} °C and above`
      : null;
  }
  if (top(row) === top(warmer) && bottom(row) === bottom(warmer))
    return `duplicate of line ${warmer.line}`;
  if (top(row) === bottom(warmer)) return null;
  return `${top(row) < bottom(warmer) ? 'gap' : 'overlap'} between this band and that of line ${warmer.line}`;
}

function visibilityBands(file: DraftFiles['visibility']): Fault[] {
  const edge = (distance?: number | null) => distance ?? Number.MAX_VALUE;
  const rows = file.rows.toSorted((a, b) => edge(a.up_to_sm) - edge(b.up_to_sm));
  if (rows.some((row) => row.up_to_sm === undefined || row.up_to_m === undefined)) return [];
  return (['up_to_sm', 'up_to_m'] as const).flatMap((column) =>
    rows.flatMap((row, at) => {
      const nearer = rows[at - 1];
      if (nearer && edge(row[column]) <= edge(nearer[column])) {
        return faultAt(
          file,
          row,
          column,
          `overlap between this band and that of line ${nearer.line}`,
        );
      }
      const closesLast = at === rows.length - 1 && row[column] !== null;
      return closesLast ? faultAt(file, row, column, 'gap: the last band must be open') : [];
    }),
  );
}
