import { uniq } from 'es-toolkit';
import {
  formatKnots,
  formatShare,
  formatTemperature,
  formatVisibility,
} from '@/constants/format/quantities';
import { CONDITIONS, INTENSITIES, type Intensity } from '@/src/domain/conditions';
import { findFluid, findLout, type DataSet } from '@/src/domain/dataSet';
import { DILUTIONS, VARIANTS } from '@/src/domain/fluids';
import type { Tenths } from '@/src/domain/temperature';
import { findVisibilityRow, VISIBILITY_COLUMNS, VISIBILITY_UNITS } from '@/src/domain/visibility';
import { alignRows } from './cells';
import { differ, type Difference, type Scale } from './difference';

type Seasons = [before: DataSet, after: DataSet];

const lowerAllowsMore = <T extends number>(
  show: (value: T) => string,
  absent: number,
): Scale<T> => ({
  show,
  gain: (before, after) => (before ?? absent) - (after ?? absent),
});

const LOUT = lowerAllowsMore<Tenths>(formatTemperature, Infinity);
const CONDITION_LIMIT = lowerAllowsMore<Tenths>(formatTemperature, -Infinity);
const ROTATION = lowerAllowsMore(formatKnots, Infinity);
const SHARE: Scale<number> = { show: formatShare, gain: (before = 0, after = 0) => after - before };
const ALLOWANCE_TABLE: Scale<string> = { show: String, gain: (_before, after) => (after ? 1 : -1) };
const INTENSITY: Scale<Intensity> = {
  show: String,
  gain: (before = 'heavy', after = 'heavy') =>
    INTENSITIES.indexOf(before) - INTENSITIES.indexOf(after),
};

const keptFluids = ([before, after]: Seasons) =>
  after.fluids.filter(({ id }) => findFluid(before, id));

export const loutDifferences = (seasons: Seasons): Difference[] =>
  keptFluids(seasons)
    .filter(({ generic }) => !generic)
    .flatMap(({ id, name }) => {
      const fluids = seasons.flatMap((set) => findFluid(set, id) ?? []);
      return DILUTIONS.flatMap((dilution) =>
        [null, ...VARIANTS].flatMap((variant) => {
          const louts = fluids.map((fluid) => findLout(fluid, dilution, variant)?.coldest);
          return differ([name, dilution, variant], louts, LOUT);
        }),
      );
    });

/** All else that can change an answer. */
export const ruleDifferences = (seasons: Seasons): Difference[] => [
  ...differ(
    ['Adjusted factor'],
    seasons.map((set) => set.adjustedFactor),
    SHARE,
  ),
  ...CONDITIONS.flatMap((condition) =>
    differ(
      ['Coldest OAT', condition],
      seasons.map((set) => set.conditionLimits[condition]),
      CONDITION_LIMIT,
    ),
  ),
  ...keptFluids(seasons).flatMap(({ id, name }) =>
    differ(
      [name, 'allowance table'],
      seasons.map((set) => allowanceSubject(set, id)),
      ALLOWANCE_TABLE,
    ),
  ),
  ...rotationDifferences(seasons),
  ...visibilityDifferences(seasons),
];

const allowanceSubject = (set: DataSet, fluidId: string) =>
  set.allowance.find(({ standard }) => standard.id === findFluid(set, fluidId)?.allowanceTableId)
    ?.fluids;

const rotationDifferences = (seasons: Seasons) =>
  seasons[1].allowance.flatMap(({ fluids }) => {
    const tables = seasons.map(
      (set) => set.allowance.find((pair) => pair.fluids === fluids)?.standard,
    );
    return alignRows(tables).flatMap(({ name, rows }) =>
      differ(
        [fluids, name, 'least rotation speed'],
        rows.map((row) => row?.minRotationKt),
        ROTATION,
      ),
    );
  });

function visibilityDifferences(seasons: Seasons): Difference[] {
  const tables = seasons.map((set) => set.snowVisibility);
  const rows = tables.flatMap((table) => table?.rows ?? []);
  return VISIBILITY_UNITS.flatMap((unit) =>
    uniq(rows.map(({ upTo }) => upTo?.[unit] ?? Infinity)).flatMap((distance) => {
      const found = tables.map((table) => table && findVisibilityRow(table, { distance, unit }));
      const name =
        distance === Infinity ? `the last ${unit} band` : formatVisibility({ distance, unit });
      return VISIBILITY_COLUMNS.flatMap((column) =>
        differ(
          [`Snow at ${name}`, column],
          found.map((row) => row?.intensities[column]),
          INTENSITY,
        ),
      );
    }),
  );
}
