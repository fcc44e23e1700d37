import type { Intensity } from '@/src/domain/conditions';
import type { Edition } from '@/src/domain/dataSet';
import type { TempUnit, Tenths } from '@/src/domain/temperature';
import { formatTemperature } from './format/quantities';
import { formatDate } from './format/times';
import { INTENSITY_NAMES } from './terms';

export const RESULT = {
  title: 'Result',
  minutes: 'min',
  start: 'Start HOT Clock',
  viewTable: 'View table',
  check: 'Check',
  checkLabel: 'Check against visibility',
  allNotes: 'All notes',
  notes: 'Notes',
  noGuidance: 'No guidance',
  ifHeavier: (intensity: Intensity) =>
    `If the snow turns ${INTENSITY_NAMES[intensity].toLowerCase()}`,
  usableFluids: (oat: string) => `Fluids usable at ${oat}`,
  emptyTitle: 'Nothing to show yet',
  empty: 'Enter the fluid and the current weather in the Calculator.',
};

export const SIGN_CHECK = {
  title: (oat: Tenths, unit: TempUnit) => `Is it really +${formatTemperature(oat, unit)}?`,
  body: 'That is warm for this weather. A missing minus sign would give far too much time.',
  confirm: (oat: Tenths, unit: TempUnit) => `Yes, +${formatTemperature(oat, unit)}`,
  correct: (oat: Tenths, unit: TempUnit) => `No, −${formatTemperature(oat, unit)}`,
};

export const SEASON_CHECK = {
  title: ({ season }: Edition) => `${season} has ended`,
  body: ({ validUntil }: Edition) =>
    `These figures ran to ${formatDate(validUntil)}, and newer ones may be shorter. Go on only if your operator still uses this season.`,
  confirm: 'My operator still uses this season',
};
