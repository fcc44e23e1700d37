import { createProvenance } from '@/src/domain/clock/provenance';
import { changeWeather, startSession, stopSession, type Session } from '@/src/domain/clock/session';
import type { Reference } from '@/src/domain/dataPackage';
import type { DataSet, Fluid } from '@/src/domain/dataSet';
import { calculate } from '@/src/domain/form/calculate';
import { EMPTY_FORM } from '@/src/domain/form/form';
import { EMPTY_SKY, type Sky } from '@/src/domain/sky';
import { floorToMinute, HOUR, MINUTE } from '@/src/domain/time';

const MODERATE_SNOW: Partial<Sky> = { precipitation: 'snow', intensity: 'moderate' };
const SAMPLE_WEATHER: Partial<Sky>[] = [
  { precipitation: 'snow', intensity: 'light' },
  { precipitation: 'freezing_fog' },
  { precipitation: 'light_freezing_rain' },
  { precipitation: 'frost' },
  { precipitation: 'freezing_drizzle' },
];

function calculateSample(set: DataSet, fluid: Fluid | undefined, sky: Partial<Sky> | undefined) {
  const { value, problems } = calculate(set, 'standard', {
    ...EMPTY_FORM,
    choice: {
      ...EMPTY_FORM.choice,
      fluidId: fluid?.id ?? null,
      dilution: fluid?.dilutions[0] ?? null,
      surface: 'aluminum',
      speedClass: 'high_speed',
    },
    oat: { text: '-5', unit: 'C' },
    sky: { ...EMPTY_SKY, ...sky },
  });
  if (!value) throw new Error(`Sample form is invalid: ${JSON.stringify(problems)}`);
  return value;
}

/** Stopped sessions at 7-hour intervals before `now`, with times from the real tables. */
export function createSampleSessions(reference: Reference, count: number, now: number): Session[] {
  const [set] = reference.sets;
  const provenance = createProvenance(set.edition, reference.version, now);
  return Array.from({ length: count }, (_, index) => {
    const fluid = set.fluids.at(-1 - ((index * 11) % set.fluids.length));
    const appliedAt = floorToMinute(now) - (2 + index * 7) * HOUR - (index % 50) * MINUTE;
    const takeOffAt = appliedAt + (18 + ((index * 23) % 60)) * MINUTE;
    const calculation = calculateSample(set, fluid, SAMPLE_WEATHER[index % SAMPLE_WEATHER.length]);

    let session = startSession(
      `sample-${index}`,
      { appliedAt, provenance, calculation },
      appliedAt,
    );
    if (index % 5 === 0) {
      session = changeWeather(session, {
        at: appliedAt + 9 * MINUTE,
        calculation: calculateSample(set, fluid, MODERATE_SNOW),
        dataVersion: reference.version,
      });
    }
    if (index % 3 !== 1)
      session = { ...session, flightNumber: `XMP${101 + (index % 800)}`, takeOffAt };
    return stopSession(session, 'stopped', takeOffAt + 40 * MINUTE);
  });
}
