import type { Time } from '@/src/domain/answer';
import type { Condition, Intensity } from '@/src/domain/conditions';
import type { FluidType, Variant } from '@/src/domain/fluids';
import type { PelletMix, Precipitation } from '@/src/domain/sky';
import type { TableType } from '@/src/domain/tables';
import type { Daylight } from '@/src/domain/visibility';

export const fluidTypeName = (type: FluidType) => `Type ${type}`;

export const BASIS_NAMES: Record<Time['basis'], string> = {
  holdover: 'Holdover time',
  allowance: 'Allowance time',
};

export const TABLE_TYPE_NAMES: Record<TableType, string> = {
  standard: 'Standard',
  adjusted: 'Adjusted (flaps\u00a0out)',
};

export const VARIANT_NAMES: Record<Variant, string> = {
  aluminum: 'Aluminum',
  composite: 'Composite',
  low_speed: 'Low speed',
  middle_speed: 'Middle speed',
  high_speed: 'High speed',
};

export const INTENSITY_NAMES: Record<Intensity, string> = {
  very_light: 'Very light',
  light: 'Light',
  moderate: 'Moderate',
  heavy: 'Heavy',
};

export const DAYLIGHT_NAMES: Record<Daylight, string> = { day: 'Day', night: 'Night' };

export const PRECIPITATION_NAMES: Record<Precipitation, string> = {
  frost: 'Frost',
  freezing_fog: 'Freezing fog',
  snow: 'Snow',
  freezing_drizzle: 'Freezing drizzle',
  light_freezing_rain: 'Light freezing rain',
  snow_freezing_fog: 'Snow with freezing fog',
  snow_rain: 'Snow with rain',
  snow_drizzle: 'Snow with drizzle',
  pellets: 'Ice pellets or small hail',
  cold_soaked_wing: 'Rain on cold-soaked wing',
  other: 'Heavier freezing rain, hail or other',
};

export const MIX_NAMES: Record<PelletMix, string> = {
  alone: 'Nothing else',
  snow: 'Snow',
  freezing_drizzle: 'Freezing drizzle',
  drizzle: 'Drizzle',
  freezing_rain: 'Freezing rain',
  rain: 'Rain',
  freezing_rain_snow: 'Freezing rain and snow',
  rain_snow: 'Rain and snow',
};

/** The tables' column headings. */
export const CONDITION_NAMES: Record<Condition, string> = {
  frost: 'Active frost',
  freezing_fog: 'Freezing fog',
  snow_freezing_fog: 'Snow with freezing fog',
  very_light_snow: 'Very light snow',
  light_snow: 'Light snow',
  moderate_snow: 'Moderate snow',
  freezing_drizzle: 'Freezing drizzle',
  light_freezing_rain: 'Light freezing rain',
  light_snow_rain: 'Light snow with light rain or drizzle',
  moderate_snow_rain: 'Moderate snow with rain',
  cold_soaked_wing: 'Rain on cold-soaked wing',
  light_pellets: 'Light pellets',
  light_pellets_snow: 'Light pellets with snow',
  light_pellets_freezing_drizzle: 'Light pellets with freezing drizzle',
  light_pellets_drizzle: 'Light pellets with drizzle',
  light_pellets_freezing_rain: 'Light pellets with freezing rain',
  light_pellets_rain: 'Light pellets with rain',
  light_pellets_freezing_rain_snow: 'Light pellets with freezing rain and snow',
  light_pellets_rain_snow: 'Light pellets with rain and snow',
  moderate_pellets: 'Moderate pellets',
  moderate_pellets_snow: 'Moderate pellets with snow',
  moderate_pellets_freezing_drizzle: 'Moderate pellets with freezing drizzle',
  moderate_pellets_drizzle: 'Moderate pellets with drizzle',
  moderate_pellets_rain: 'Moderate pellets with rain',
  heavy_snow: 'Heavy snow',
  other: 'Other',
};

/** What each input is called, wherever it is asked for or read back. */
export const LABELS = {
  fluid: 'Fluid',
  fluidType: 'Fluid type',
  product: 'Product',
  dilution: 'Dilution',
  surface: 'Wing surface',
  speedClass: 'Speed class',
  rotation: 'Rotation speed',
  lout: 'LOUT',
  tableType: 'Table type',
  weather: 'Weather',
  oat: 'OAT',
  unit: 'Temperature unit',
  condition: 'Condition',
  visibility: 'Visibility',
  report: 'METAR',
  source: 'Source',
  cell: 'Cell',
};
