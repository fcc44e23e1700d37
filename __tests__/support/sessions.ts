import type { Calculation } from '@/src/domain/calculation';
import { createProvenance } from '@/src/domain/clock/provenance';
import { startSession, type Session, type SessionStart } from '@/src/domain/clock/session';
import { calculate } from '@/src/domain/form/calculate';
import { EMPTY_FORM } from '@/src/domain/form/form';
import { EMPTY_SKY, type Sky } from '@/src/domain/sky';
import { bundledPackage, usSet } from './bundledData';

/** 09:00 in the tests' local time zone. */
export const START_TIME = Date.parse('2027-01-12T14:00:00Z');

function createCalculation(
  sky: Partial<Sky>,
  { fluidId = 'iv-generic', oat = '-5' } = {},
): Calculation {
  return calculate(usSet, 'standard', {
    ...EMPTY_FORM,
    choice: { ...EMPTY_FORM.choice, fluidId, dilution: '100/0', rotationText: '135' },
    oat: { text: oat, unit: 'C' },
    sky: { ...EMPTY_SKY, ...sky },
  }).value!;
}

/** 45–95 min. */
export const LIGHT_SNOW = createCalculation({ precipitation: 'snow', intensity: 'light' });
/** 25–45 min. */
export const MODERATE_SNOW = createCalculation({ precipitation: 'snow', intensity: 'moderate' });
/** No guidance. */
export const HEAVY_SNOW = createCalculation({ precipitation: 'snow', intensity: 'heavy' });
/** A single time of 720 min. */
export const FROST = createCalculation({ precipitation: 'frost' }, { oat: '-2' });
/** An allowance time of 50 min. */
export const LIGHT_PELLETS = createCalculation(
  { precipitation: 'pellets', intensity: 'light', mix: 'alone' },
  { fluidId: 'iv-kilfrost-abc-s-plus' },
);

export const createSessionStart = (
  calculation = LIGHT_SNOW,
  appliedAt = START_TIME,
): SessionStart => ({
  appliedAt,
  calculation,
  provenance: createProvenance(usSet.edition, bundledPackage.version, appliedAt),
});

export const createSession = (calculation = LIGHT_SNOW): Session =>
  startSession('session', createSessionStart(calculation), START_TIME);
