import { MINUTE } from '../time';
import type { Form } from './form';
import { clearOat, clearSky } from './weatherEdits';

export const WEATHER_MAX_AGE = 30 * MINUTE;

const OBSERVATIONS = ['oat', 'report', 'precipitation', 'intensity', 'visibility'] as const;
type Observation = (typeof OBSERVATIONS)[number];

/** When each observation in the form was entered. Editing one does not renew the others. */
export type EntryTimes = Partial<Record<Observation, number>>;

const getObservations = ({ oat, report, sky }: Form): Record<Observation, unknown> => ({
  oat: oat.text === '' ? null : oat,
  report,
  // A new intensity or visibility also confirms what is falling.
  precipitation:
    sky.precipitation && [sky.precipitation, sky.intensity, sky.visibility?.distance].join(),
  intensity: sky.intensity,
  visibility: sky.visibility,
});

export function updateEntryTimes(
  entryTimes: EntryTimes,
  previousForm: Form,
  form: Form,
  now: number,
): EntryTimes {
  const previous = getObservations(previousForm);
  const current = getObservations(form);
  const isNewReport = form.report !== null && form.report !== previousForm.report;
  const nextTimes: EntryTimes = {};
  for (const name of OBSERVATIONS) {
    if (current[name] === null) continue;
    nextTimes[name] = isNewReport || current[name] !== previous[name] ? now : entryTimes[name];
  }
  return nextTimes;
}

/** Returns `form` itself if nothing in it has expired. */
export function clearExpiredWeather(form: Form, entryTimes: EntryTimes, now: number): Form {
  let result = form;
  for (const name of OBSERVATIONS) {
    const age = now - (entryTimes[name] ?? now);
    // A negative age means that the device time was set back, so the true age is unknown.
    if (age > WEATHER_MAX_AGE || age < -MINUTE)
      result = name === 'oat' ? clearOat(result) : clearSky(result);
  }
  return result;
}
