import type { Edition, Lout } from '@/src/domain/dataSet';
import type { TableType } from '@/src/domain/tables';
import type { Tenths } from '@/src/domain/temperature';
import { WARMEST_COLD_SNOW } from '@/src/domain/visibility';
import {
  formatBothUnits,
  formatColderThan,
  formatShare,
  formatTemperature,
} from './format/quantities';
import { NOTES } from './notes';
import { VARIANT_NAMES } from './terms';

// The wording of the PDFs that the data build makes.

export const PAGE = {
  source: (edition: Edition, page: number | null) =>
    `${edition.derivedFrom ? 'Derived from' : 'Source'}: ${edition.publication}, ${edition.season}, ${edition.issue}${page === null ? '' : `, page ${page}`}.`,
  disclaimer: 'This is not the authority’s publication, and no authority has approved it.',
  number: (page: number, count: number) => `Page ${page} of ${count}`,
  continued: (title: string) => `${title} (continued)`,
};

export const TIME_TABLES = {
  title: (type: TableType) =>
    type === 'standard' ? 'Standard holdover times' : 'Adjusted holdover times',
  scope: (type: TableType) =>
    type === 'standard'
      ? 'Standard times, in hours and minutes.'
      : 'Adjusted times, for flaps or slats extended before the fluid goes on, in hours and minutes.',
  contents: 'Contents',
  temperature: 'Outside air temperature',
  dilution: 'Fluid/\nwater',
  noGuidance: 'No guidance',
  singleSnowColumn: 'Very light, light or moderate snow',
  conditionLimit: (coldest: Tenths) =>
    `No time ${formatColderThan(coldest, formatBothUnits)}, whatever the cell shows.`,
  notCovered:
    'No holdover time exists for heavy snow, moderate or heavy freezing rain, hail, or any weather without a column here. For ice pellets and small hail, see the allowance times.',
  frostLout:
    'A fluid must not be used below its LOUT, nor at a dilution or OAT that its own holdover table lacks.',
  louts: (louts: Lout[]) => `Not for use below the LOUT. ${louts.map(loutText).join('; ')}.`,
  caution: `${NOTES.planning.full} ${NOTES.shorteners.full}`,
};

function loutText({ dilution, coldest, warmest }: Lout): string {
  const span = coldest === warmest ? '' : `${formatBothUnits(warmest)} to `;
  return `${dilution}: ${span}${formatBothUnits(coldest)}${span && ', by brand'}`;
}

export const ALLOWANCE_MANUAL = {
  title: 'Ice pellet and small hail allowance times',
  subject: (fluids: string) => `Allowance times, ${fluids} fluids`,
  scope: 'Ice pellets and small hail. Undiluted fluid only, in hours and minutes.',
  rotation: 'Least rotation speed',
  highSpeedOnly: 'Type III allowance times are for aircraft of the high speed class only.',
  adjusted: (share: number) =>
    `There is no adjusted table here. With flaps or slats extended before the fluid goes on, Wingclock takes ${formatShare(share)} of these times, rounded down.`,
  validated: 'Fluids validated for this table',
  noneValidated: 'None.',
};

export const LOUT_MANUAL = {
  title: 'Lowest operational use temperatures',

  scope: 'A fluid is usable at its LOUT and not below it. A dash means not offered.',
  column: ({ dilution, variant }: Pick<Lout, 'dilution' | 'variant'>) =>
    variant ? `${VARIANT_NAMES[variant]}\n${dilution}` : dilution,
};

export const VISIBILITY_MANUAL = {
  title: 'Snow intensity from visibility',
  upTo: 'Visibility up to and including',
  beyond: 'Greater',
  cold: `${formatTemperature(WARMEST_COLD_SNOW)} and below`,
  warm: `Above ${formatTemperature(WARMEST_COLD_SNOW)}`,
  paragraphs: [
    'Take the intensity of snow from the prevailing visibility, the light and the OAT. Snow that a report calls light can be moderate by this table, with a fraction of the time.',
    'Never use runway visual range. Where a report gives a surface visibility in its remarks, use that one. If the reported intensity is heavier than the table’s, it stands. Heavy snow has no holdover time.',
  ],
  absent:
    'These figures come with no visibility table. Judge the intensity of snow as your operator’s programme directs. Heavy snow has no holdover time.',
};

interface Topic {
  topic: string;
  full: string;
}

export const GUIDANCE_TITLE = 'Using holdover times';

export const GUIDANCE_CHAPTERS: Record<string, Topic[]> = {
  'Using a holdover time': [
    {
      topic: 'What it is',
      full: 'A holdover time (HOT) estimates how long an anti-icing fluid keeps frost, ice and snow off a treated surface. It depends on the fluid, its dilution, the outside air temperature (OAT) and the weather.',
    },
    {
      topic: 'Finding it',
      full: 'Open the table for the fluid, find the row for the OAT and dilution, and read the column for the weather. Use the adjusted table if flaps or slats were extended before the fluid went on. No fluid may be used below its lowest operational use temperature (LOUT).',
    },
    NOTES.planning,
    NOTES.shorteners,
    NOTES['no-guidance'],
  ],
  'Running the clock': [
    {
      topic: 'The start',
      full: 'The time runs from when the final application begins, not when it ends. It never pauses, and only new fluid gives new time.',
    },
    {
      topic: 'The light',
      full: 'The clock is green before the lower limit, amber from there to the upper limit, and red from then on. A single time goes from green to red. With no guidance the clock is grey and shows elapsed time only.',
    },
    NOTES.amber,
    NOTES.red,
    {
      topic: 'If the weather changes',
      full: 'Keep the start, look up the new weather, and take the smaller of each limit. Better weather never adds time. If the new weather has no time, or the fluid is no longer usable, the time is over. If either time is an allowance time, the smallest limit becomes one.',
    },
  ],
  'Fluids and conditions': [
    NOTES['type-i'],
    NOTES['type-iii'],
    NOTES.generic,
    NOTES.frost,
    NOTES['freezing-fog'],
    NOTES.snow,
    NOTES['freezing-drizzle'],
  ],
  'Ice pellets and small hail': [
    {
      topic: 'When there is a time',
      full: 'Ice pellets and small hail have an allowance time, not a holdover time. It exists only for an undiluted fluid that is validated for it and, with Type III, only for the high speed class.',
    },
    {
      topic: 'Rotation speed',
      full: 'Each temperature band has a least rotation speed. For an aircraft that rotates below it there is no guidance.',
    },
    NOTES.allowance,
  ],
  'What the app does for you': [
    {
      topic: 'Alerts',
      full: 'Alerts come at the lower limit, the upper limit or both, as set. A single time always alerts. A limit that has already passed when the clock starts does not.',
    },
    { topic: 'Rounding', full: 'Clock times and the time left are rounded down.' },
    {
      topic: 'The device’s time',
      full: 'If the device’s time goes back by more than a minute while a clock runs, the clock says so and shows no green.',
    },
    {
      topic: 'The record',
      full: 'A session keeps its fluid, limits, table, season and data version, and every change of start or weather. No later setting or data alters it. A clock stops by itself 12 hours after its start.',
    },
    {
      topic: 'The end of a season',
      full: 'Once the season has ended, no time is given until the crew confirms that their operator still uses it.',
    },
  ],
};
