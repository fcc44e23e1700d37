import type { Calculation, Treatment, Weather } from '@/src/domain/calculation';
import type { Provenance } from '@/src/domain/clock/session';
import { isSurface } from '@/src/domain/fluids';
import { snowFalls, type ResolvedSky, type VisibilityCheck } from '@/src/domain/sky';
import type { TempUnit } from '@/src/domain/temperature';
import { cutMark, endedSeasonMark, provisionalMark, sourceName } from './answers';
import {
  formatBand,
  formatBothUnits,
  formatKnots,
  formatTemperature,
  formatVisibility,
} from './format/quantities';
import {
  INTENSITY_NAMES,
  LABELS,
  MIX_NAMES,
  PRECIPITATION_NAMES,
  TABLE_TYPE_NAMES,
  VARIANT_NAMES,
} from './terms';

export interface Detail {
  label: string;
  value: string;
}

export const createDetails = (values: Record<string, string | null | undefined>): Detail[] =>
  Object.entries(values).flatMap(([label, value]) => (value ? { label, value } : []));

export const describeFluid = ({
  fluidName,
  dilution,
}: Pick<Treatment, 'fluidName' | 'dilution'>) =>
  dilution ? `${fluidName}, ${dilution}` : fluidName;

export function describeSky(sky: Pick<ResolvedSky, 'precipitation' | 'mix' | 'intensity'>): string {
  const { precipitation, mix, intensity } = sky;
  const mixedWith = mix && mix !== 'alone' ? ` with ${MIX_NAMES[mix].toLowerCase()}` : '';
  const name =
    precipitation === 'pellets' ? `Ice pellets${mixedWith}` : PRECIPITATION_NAMES[precipitation];
  return intensity && precipitation !== 'other'
    ? `${INTENSITY_NAMES[intensity]} ${name.toLowerCase()}`
    : name;
}

export const describeWeather = (weather: Weather, unit: TempUnit) =>
  `${describeSky(weather)}, ${formatTemperature(weather.oat, unit)}`;

/** "¾ SM at night", adding the table's own verdict where something else made it heavier. */
export function describeVisibility(check: VisibilityCheck, used: ResolvedSky['intensity']): string {
  const seen = `${formatVisibility(check.visibility)} ${check.daylight === 'day' ? 'by day' : 'at night'}`;
  return used === check.intensity
    ? seen
    : `${seen} (${INTENSITY_NAMES[check.intensity].toLowerCase()} by visibility alone)`;
}

export const NOT_CHECKED_AGAINST_VISIBILITY = 'Not checked against visibility';

/** How a snow intensity was reached. */
export function describeIntensityBasis(weather: Weather): string | null {
  if (weather.visibilityCheck)
    return describeVisibility(weather.visibilityCheck, weather.intensity);
  return snowFalls(weather) ? NOT_CHECKED_AGAINST_VISIBILITY : null;
}

export const treatmentDetails = (treatment: Treatment): Detail[] =>
  createDetails({
    [LABELS.fluid]: describeFluid(treatment),
    [treatment.variant && isSurface(treatment.variant) ? LABELS.surface : LABELS.speedClass]:
      treatment.variant && VARIANT_NAMES[treatment.variant],
    [`${LABELS.lout} entered`]: treatment.lout === null ? null : formatTemperature(treatment.lout),
    [LABELS.rotation]: treatment.rotationKt === null ? null : formatKnots(treatment.rotationKt),
  });

export const tableTypeDetail = ({ tableType }: Treatment): Detail => ({
  label: LABELS.tableType,
  value: TABLE_TYPE_NAMES[tableType],
});

/** Every input of an answer, and where in the tables it was found. */
export const calculationDetails = ({ treatment, weather, outcome }: Calculation): Detail[] => [
  ...treatmentDetails(treatment),
  ...createDetails({
    [LABELS.weather]: describeSky(weather),
    [LABELS.visibility]: weather.visibilityCheck && describeIntensityBasis(weather),
    [LABELS.oat]: formatBothUnits(weather.oat),
    [LABELS.source]: outcome.source && sourceName(outcome.source),
    [LABELS.cell]: outcome.source?.cell && formatBand(outcome.source.cell.band),
  }),
];

/** What sets an answer apart from a plain reading of a current publication. */
export function marksFor(
  provenance: Pick<Provenance, 'derivedFrom' | 'seasonEnded' | 'season'>,
  outcome?: Calculation['outcome'],
): string[] {
  const cutTo = outcome?.kind === 'time' ? outcome.cutTo : null;
  return [
    provenance.derivedFrom === null ? [] : provisionalMark(provenance.derivedFrom),
    provenance.seasonEnded ? endedSeasonMark(provenance.season) : [],
    cutTo === null ? [] : cutMark(cutTo),
  ].flat();
}
