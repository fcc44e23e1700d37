/** The columns of a holdover table, in the publication's order. */
export const HOLDOVER_CONDITIONS = [
  'freezing_fog',
  'snow_freezing_fog',
  'very_light_snow',
  'light_snow',
  'moderate_snow',
  'freezing_drizzle',
  'light_freezing_rain',
  'light_snow_rain',
  'moderate_snow_rain',
  'cold_soaked_wing',
] as const;

/** The columns of an allowance table, in the publication's order. */
export const ALLOWANCE_CONDITIONS = [
  'light_pellets',
  'light_pellets_snow',
  'light_pellets_freezing_drizzle',
  'light_pellets_drizzle',
  'light_pellets_freezing_rain',
  'light_pellets_rain',
  'light_pellets_freezing_rain_snow',
  'light_pellets_rain_snow',
  'moderate_pellets',
  'moderate_pellets_snow',
  'moderate_pellets_freezing_drizzle',
  'moderate_pellets_drizzle',
  'moderate_pellets_rain',
] as const;

export const CONDITIONS = [
  'frost',
  ...HOLDOVER_CONDITIONS,
  ...ALLOWANCE_CONDITIONS,
  'heavy_snow',
  'other',
] as const;

export type AllowanceCondition = (typeof ALLOWANCE_CONDITIONS)[number];
export type Condition = (typeof CONDITIONS)[number];

export const isAllowanceCondition = (name: string): name is AllowanceCondition =>
  (ALLOWANCE_CONDITIONS as readonly string[]).includes(name);

/** Lightest first. */
export const INTENSITIES = ['very_light', 'light', 'moderate', 'heavy'] as const;
export type Intensity = (typeof INTENSITIES)[number];

export const heaviest = (intensities: readonly (Intensity | null)[]): Intensity | null =>
  INTENSITIES.findLast((intensity) => intensities.includes(intensity)) ?? null;

export const oneStepHeavier = (intensity: Intensity): Intensity | null =>
  INTENSITIES[INTENSITIES.indexOf(intensity) + 1] ?? null;
