import { INTENSITIES } from '@/src/domain/conditions';
import { ALERT_MODES } from '@/src/domain/settings';
import { PELLET_MIXES, type Precipitation } from '@/src/domain/sky';
import { TABLE_TYPES } from '@/src/domain/tables';
import { TEMP_UNITS } from '@/src/domain/temperature';
import { TIME_ZONES } from '@/src/domain/time';
import { DAYLIGHTS, VISIBILITY_UNITS, type VisibilityUnit } from '@/src/domain/visibility';
import {
  DAYLIGHT_NAMES,
  INTENSITY_NAMES,
  MIX_NAMES,
  PRECIPITATION_NAMES,
  TABLE_TYPE_NAMES,
} from './terms';

const optionsOf = <T extends string>(values: readonly T[], names: Record<NoInfer<T>, string>) =>
  values.map((value) => ({ value, label: names[value] }));

export const USUAL_PRECIPITATION_OPTIONS = optionsOf<Precipitation>(
  ['frost', 'freezing_fog', 'snow', 'freezing_drizzle', 'light_freezing_rain'],
  PRECIPITATION_NAMES,
);
export const RARER_PRECIPITATION_OPTIONS = optionsOf<Precipitation>(
  ['snow_freezing_fog', 'snow_rain', 'snow_drizzle', 'pellets', 'cold_soaked_wing', 'other'],
  PRECIPITATION_NAMES,
);
export const SNOW_INTENSITY_OPTIONS = optionsOf(INTENSITIES, INTENSITY_NAMES);
export const MIX_INTENSITY_OPTIONS = SNOW_INTENSITY_OPTIONS.filter(
  ({ value }) => value !== 'very_light',
);
export const MIX_OPTIONS = optionsOf(PELLET_MIXES, MIX_NAMES);
export const DAYLIGHT_OPTIONS = optionsOf(DAYLIGHTS, DAYLIGHT_NAMES);
export const VISIBILITY_UNIT_OPTIONS = optionsOf(VISIBILITY_UNITS, { SM: 'Miles', m: 'Metres' });
export const TABLE_TYPE_OPTIONS = optionsOf(TABLE_TYPES, TABLE_TYPE_NAMES);
export const TEMP_UNIT_OPTIONS = optionsOf(TEMP_UNITS, { C: '°C', F: '°F' });
export const TIME_ZONE_OPTIONS = optionsOf(TIME_ZONES, { local: 'Local', utc: 'UTC' });
export const ALERT_MODE_OPTIONS = optionsOf(ALERT_MODES, {
  lower: 'Lower',
  upper: 'Upper',
  both: 'Both',
});

const steps = (from: number, to: number, step: number) =>
  Array.from({ length: (to - from) / step + 1 }, (_, index) => from + index * step);

/** The distances that reports use, so that the crew never has to round one. */
export const VISIBILITY_STEPS: Record<VisibilityUnit, number[]> = {
  SM: [...steps(0.125, 2, 0.125), ...steps(2.25, 3, 0.25), ...steps(4, 10, 1)],
  m: [...steps(100, 5000, 100), ...steps(6000, 9000, 1000), 9999],
};
