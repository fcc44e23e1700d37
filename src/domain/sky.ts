import { needs, type Input, type NeedsInput } from './answer';
import { heaviest, isAllowanceCondition, type Condition, type Intensity } from './conditions';
import type { Tenths } from './temperature';
import {
  intensityFromVisibility,
  type Daylight,
  type Visibility,
  type VisibilityTable,
} from './visibility';

/** The weather as crews name it. With an intensity and a mix it leads to a table's column. */
export type Precipitation =
  | 'frost'
  | 'freezing_fog'
  | 'snow'
  | 'freezing_drizzle'
  | 'light_freezing_rain'
  | 'snow_freezing_fog'
  | 'snow_rain'
  | 'snow_drizzle'
  | 'pellets'
  | 'cold_soaked_wing'
  | 'other';

export const PELLET_MIXES = [
  'alone',
  'snow',
  'freezing_drizzle',
  'drizzle',
  'freezing_rain',
  'rain',
  'freezing_rain_snow',
  'rain_snow',
] as const;
export type PelletMix = (typeof PELLET_MIXES)[number];

/** What is known so far about what is falling, and how hard. */
export interface Sky {
  precipitation: Precipitation | null;
  mix: PelletMix | null;
  /** Of the heaviest precipitation. Selected by the crew or, for pellets and mixes, reported. */
  intensity: Intensity | null;
  byVisibility: boolean;
  visibility: Visibility | null;
  daylight: Daylight | null;
  /** Where a report has snow in it, the lightest intensity that the report allows. */
  reportedSnow: Intensity | null;
}

export const EMPTY_SKY: Sky = {
  precipitation: null,
  mix: null,
  intensity: null,
  byVisibility: false,
  visibility: null,
  daylight: null,
  reportedSnow: null,
};

export interface VisibilityCheck {
  visibility: Visibility;
  daylight: Daylight;
  /** What the visibility table gave. A report may have made the final intensity heavier. */
  intensity: Intensity;
}

export interface ResolvedSky {
  kind: 'resolved';
  condition: Condition;
  precipitation: Precipitation;
  mix: PelletMix | null;
  intensity: Intensity | null;
  visibilityCheck: VisibilityCheck | null;
}

type Falling = Pick<Sky, 'precipitation' | 'mix'>;

export const snowFalls = ({ precipitation, mix }: Falling) =>
  (precipitation === 'pellets' ? mix : precipitation)?.includes('snow') ?? false;

/** The lightest intensity that the attached report allows, or null if it sets no minimum. */
export const getMinimumIntensity = (sky: Sky) => (snowFalls(sky) ? sky.reportedSnow : null);

/** Which of the sky's inputs the answer needs, given the authority's visibility table. */
export function getRequiredSkyInputs(sky: Sky, table: VisibilityTable | null) {
  const pellets = sky.precipitation === 'pellets';
  const visibility = snowFalls(sky) && sky.byVisibility && table !== null;
  // Without a visibility table, reported snow is the crew's to judge whatever it is mixed with.
  const unjudgedSnow = sky.precipitation === 'other' && sky.reportedSnow !== null && !table;
  // Visibility measures only the snow; the rain or drizzle mixed with it may be heavier.
  const hasLiquid = sky.precipitation === 'snow_rain' || sky.precipitation === 'snow_drizzle';
  return {
    intensity: pellets || hasLiquid || unjudgedSnow || (snowFalls(sky) && !visibility),
    mix: pellets,
    visibility,
    daylight: visibility,
  };
}

export function resolveSky(
  sky: Sky,
  oat: Tenths | null,
  table: VisibilityTable | null,
): ResolvedSky | NeedsInput {
  const { precipitation } = sky;
  const asked = getRequiredSkyInputs(sky, table);
  const missing: Input[] = (['intensity', 'mix', 'visibility', 'daylight'] as const).filter(
    (input) => asked[input] && sky[input] === null,
  );
  if (precipitation === null) missing.unshift('condition');
  if (oat === null) missing.unshift('oat');
  if (missing.length > 0 || precipitation === null || oat === null) return needs(...missing);

  const visibilityCheck = asked.visibility ? checkVisibility(sky, oat, table) : null;
  const intensity = heaviest([
    asked.intensity ? sky.intensity : null,
    visibilityCheck?.intensity ?? null,
    getMinimumIntensity(sky),
  ]);
  const falling = { precipitation, mix: asked.mix ? sky.mix : null, intensity };
  return { kind: 'resolved', ...falling, condition: conditionOf(falling), visibilityCheck };
}

function checkVisibility(
  { visibility, daylight }: Sky,
  oat: Tenths,
  table: VisibilityTable | null,
): VisibilityCheck | null {
  if (!table || !visibility || !daylight) return null;
  const intensity = intensityFromVisibility(table, visibility, daylight, oat);
  return intensity && { visibility, daylight, intensity };
}

export function conditionOf({
  precipitation,
  mix,
  intensity,
}: Pick<ResolvedSky, 'precipitation' | 'mix' | 'intensity'>): Condition {
  const heavy = intensity === null || intensity === 'heavy';
  switch (precipitation) {
    case 'snow':
      return heavy ? 'heavy_snow' : `${intensity}_snow`;
    case 'snow_freezing_fog':
      return heavy ? 'heavy_snow' : 'snow_freezing_fog';
    case 'snow_rain':
    case 'snow_drizzle':
      if (heavy) return 'heavy_snow';
      if (intensity !== 'moderate') return 'light_snow_rain';
      return precipitation === 'snow_rain' ? 'moderate_snow_rain' : 'other';
    case 'pellets': {
      const weight = intensity === 'very_light' ? 'light' : (intensity ?? 'heavy');
      const column = mix === 'alone' ? `${weight}_pellets` : `${weight}_pellets_${mix ?? ''}`;
      return isAllowanceCondition(column) ? column : 'other';
    }
    default:
      return precipitation;
  }
}
