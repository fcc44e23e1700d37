import type { Calculation, Treatment } from '../calculation';
import { findSet, type Reference } from '../dataPackage';
import { findFluid, type DataSet } from '../dataSet';
import { calculate, readWeather, type Checked } from '../form/calculate';
import { variantChoice } from '../form/fluidEdits';
import { EMPTY_FORM, type Form } from '../form/form';
import { WEATHER_MAX_AGE } from '../form/weatherAge';
import { EMPTY_SKY } from '../sky';
import { typedTemperature } from '../temperature';
import { getLatestCalculation, weatherChanges, type Session } from './session';

/** The data set of the session's authority, or one with no fluids if that authority was removed. */
export function getSessionDataSet(reference: Reference, session: Session): DataSet {
  return (
    findSet(reference, session.provenance.authorityId) ?? {
      ...reference.sets[0],
      fluids: [],
      snowVisibility: null,
    }
  );
}

/** A form with the session's precipitation and, unless it has expired, its OAT. */
export function createFormFromSession(session: Session, now: number): Form {
  const age = now - (weatherChanges(session).at(-1)?.at ?? session.createdAt);
  const { oat, precipitation } = getLatestCalculation(session).weather;
  return {
    ...EMPTY_FORM,
    oat: { text: age > WEATHER_MAX_AGE ? '' : typedTemperature(oat, 'C'), unit: 'C' },
    sky: { ...EMPTY_SKY, precipitation },
  };
}

/** Replaces the fluid fields of `form` with those of `treatment`, keeping its weather. */
export function applyTreatment(
  form: Form,
  treatment: Treatment,
  defaultRotationText: string,
): Form {
  const { fluidType, fluidId, dilution, variant, lout, rotationKt } = treatment;
  return {
    ...form,
    choice: {
      ...EMPTY_FORM.choice,
      ...variantChoice(variant),
      fluidType,
      fluidId,
      dilution,
      rotationText: rotationKt?.toString() ?? defaultRotationText,
    },
    loutText: lout === null ? '' : typedTemperature(lout, 'C'),
  };
}

/** Looks up the weather in `form` for `treatment`. A fluid removed from `set` is not usable. */
export function calculateWeatherChange(
  set: DataSet,
  treatment: Treatment,
  form: Form,
): Checked<Calculation> {
  const fluid = findFluid(set, treatment.fluidId);
  const hasTable = fluid?.holdover.some(({ variant }) => variant === treatment.variant);
  if (hasTable) return calculate(set, treatment.tableType, form);

  const weather = readWeather(set, form);
  if (weather.problems) return weather;
  const outcome = { kind: 'not-usable', rule: 'not-listed', source: null } as const;
  return { value: { treatment, weather: weather.value, outcome }, problems: null };
}
