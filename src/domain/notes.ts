import type { Calculation } from './calculation';
import { snowFalls } from './sky';

export type Note =
  | 'no-guidance'
  | 'allowance'
  | 'type-i'
  | 'type-iii'
  | 'frost'
  | 'freezing-drizzle'
  | 'shorteners'
  | 'planning'
  | 'generic'
  | 'freezing-fog'
  | 'snow';

/** What the crew must be told about an answer: `leading` on sight, `further` on request. */
export function notesFor({ treatment, weather, outcome }: Calculation) {
  if (outcome.kind === 'no-guidance') return { leading: ['no-guidance'] as Note[], further: [] };
  if (outcome.kind !== 'time') return { leading: [], further: [] };

  const particular = applying({
    allowance: outcome.basis === 'allowance',
    'type-i': treatment.fluidType === 'I',
    'type-iii': treatment.fluidType === 'III',
    frost: weather.condition === 'frost',
    'freezing-drizzle': weather.condition === 'freezing_drizzle',
  });
  const leading: Note[] = weather.report?.windy
    ? ['shorteners', ...particular]
    : [...particular, 'shorteners'];
  const further = applying({
    planning: true,
    generic: treatment.generic,
    'freezing-fog': weather.condition === 'freezing_fog',
    snow: snowFalls(weather),
  });
  return { leading, further };
}

const applying = (notes: Partial<Record<Note, boolean>>) =>
  (Object.keys(notes) as Note[]).filter((note) => notes[note]);
