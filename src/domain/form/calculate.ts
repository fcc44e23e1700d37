import type { Input, Outcome } from '../answer';
import type { Calculation, Weather } from '../calculation';
import { oneStepHeavier, type Intensity } from '../conditions';
import { findFluid, variantFor, type DataSet } from '../dataSet';
import type { NumberProblem } from '../decimal';
import { parseRotation } from '../fluids';
import { dependsOnBrand, lookUp } from '../lookup';
import { isWindy } from '../metar/propose';
import { conditionOf, resolveSky, snowFalls } from '../sky';
import type { TableType } from '../tables';
import { fromCelsius, parseLout } from '../temperature';
import type { Form } from './form';
import { oatOf } from './weatherEdits';

export type Problems = Partial<Record<Input, NumberProblem>>;

/** Either the thing asked for, or what is wrong at each field. */
export type Checked<T> = { value: T; problems: null } | { value: null; problems: Problems };

const SUSPICIOUSLY_WARM = fromCelsius(3);

const allMissing = (inputs: Input[]): Problems =>
  Object.fromEntries(inputs.map((input) => [input, 'missing']));

export function readWeather(set: DataSet, form: Form): Checked<Weather> {
  const oat = oatOf(form);
  const sky = resolveSky(form.sky, oat.value, set.snowVisibility);
  if (sky.kind === 'needs-input' || oat.problem) {
    const problems = allMissing(sky.kind === 'needs-input' ? sky.inputs : []);
    return { value: null, problems: oat.problem ? { ...problems, oat: oat.problem } : problems };
  }
  const { kind: _resolved, ...resolved } = sky;
  const report = form.report && { text: form.report.text, windy: isWindy(form.report) };
  return { value: { ...resolved, oat: oat.value, report }, problems: null };
}

/** The questions that only some fluids raise, in some weather. */
export function extraQuestions(set: DataSet, form: Form) {
  const fluid = findFluid(set, form.choice.fluidId);
  const oat = oatOf(form).value;
  const brandMatters = fluid && oat !== null && dependsOnBrand(fluid, form.choice.dilution, oat);
  return {
    // An entered LOUT stays in view for as long as it counts.
    lout: Boolean(fluid?.generic) && (Boolean(brandMatters) || form.loutText !== ''),
    rotation: form.sky.precipitation === 'pellets' && Boolean(fluid?.allowanceTableId),
  };
}

export function calculate(set: DataSet, tableType: TableType, form: Form): Checked<Calculation> {
  const { choice } = form;
  const fluid = findFluid(set, choice.fluidId);
  const asked = extraQuestions(set, form);
  const lout = parseLout(asked.lout ? form.loutText : '');
  const rotation = parseRotation(asked.rotation ? choice.rotationText : '');
  const weather = readWeather(set, form);

  const inputs = {
    tableType,
    dilution: choice.dilution,
    variant: fluid ? variantFor(fluid, choice) : null,
    lout: lout.value,
    rotationKt: rotation.value,
  };
  const answer = lookUp(set, {
    ...inputs,
    fluidId: fluid?.id ?? null,
    oat: weather.value?.oat ?? null,
    condition: weather.value?.condition ?? null,
  });

  // The weather names its own gaps more exactly than the lookup can.
  const missing = answer.kind === 'needs-input' ? answer.inputs : [];
  const problems: Problems = {
    ...allMissing(missing.filter((input) => input !== 'oat' && input !== 'condition')),
    ...weather.problems,
  };
  if (lout.problem && lout.problem !== 'missing') problems.lout = lout.problem;
  if (rotation.problem && rotation.problem !== 'missing') problems.rotation = rotation.problem;

  const blocked = Object.keys(problems).length > 0;
  if (blocked || !fluid || !weather.value || answer.kind === 'needs-input') {
    return { value: null, problems };
  }
  const { id: fluidId, name: fluidName, type: fluidType, generic } = fluid;
  const treatment = { ...inputs, fluidId, fluidName, fluidType, generic };
  return { value: { treatment, weather: weather.value, outcome: answer }, problems: null };
}

/** A dropped minus sign can multiply a time several times over, so a warm OAT is questioned. */
export const needsSignCheck = ({ oat, precipitation }: Weather, form: Form) =>
  oat > SUSPICIOUSLY_WARM &&
  oat !== form.confirmedOat &&
  precipitation !== 'cold_soaked_wing' &&
  precipitation !== 'other';

/** In snow, what the same fluid gives one step heavier. */
export function ifSnowGetsHeavier(
  set: DataSet,
  { treatment, weather }: Calculation,
): { intensity: Intensity; outcome: Outcome } | null {
  const intensity = weather.intensity && snowFalls(weather) && oneStepHeavier(weather.intensity);
  if (!intensity) return null;
  const condition = conditionOf({ ...weather, intensity });
  const outcome = lookUp(set, { ...treatment, oat: weather.oat, condition });
  return outcome.kind === 'needs-input' ? null : { intensity, outcome };
}
