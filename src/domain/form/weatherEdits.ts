import { heaviest } from '../conditions';
import type { DataSet } from '../dataSet';
import { proposeSky } from '../metar/propose';
import type { Report } from '../metar/report';
import type { Precipitation, Sky } from '../sky';
import { parseOat, typedTemperature } from '../temperature';
import { EMPTY_FORM, type Form } from './form';

export const oatOf = ({ oat }: Pick<Form, 'oat'>) => parseOat(oat.text, oat.unit);

export function enterOat(form: Form, set: DataSet, oat: Form['oat']): Form {
  if (!form.report || !form.followsReport) return { ...form, oat };
  // Reported fog freezes or not with the OAT, and that can change the condition.
  const { sky } = proposeSky(form.report, oatOf({ oat }).value, set.snowVisibility);
  if (sky.precipitation === form.sky.precipitation) return { ...form, oat };
  const { visibility, daylight } = form.sky;
  // Keeps the crew's corrections to the previous proposal.
  const intensity = heaviest([sky.intensity, form.sky.intensity]);
  const mix = form.sky.mix ?? sky.mix;
  return { ...form, oat, sky: { ...sky, visibility, daylight, intensity, mix } };
}

export const editSky = (form: Form, change: Partial<Sky>): Form => ({
  ...form,
  sky: { ...form.sky, ...change },
});

export function choosePrecipitation(form: Form, precipitation: Precipitation): Form {
  // An intensity belongs to the weather that it was judged for.
  const change = precipitation === form.sky.precipitation ? {} : { intensity: null, mix: null };
  return {
    ...editSky(form, { precipitation, ...change }),
    followsReport: form.followsReport && precipitation === form.sky.precipitation,
  };
}

/** Replaces all the weather: what the report lacks is left empty, never kept from before. */
export function fillFromReport(form: Form, set: DataSet, report: Report): Form {
  const oat = report.temperature?.value ?? null;
  return {
    ...form,
    oat: { text: oat === null ? '' : typedTemperature(oat, 'C'), unit: 'C' },
    confirmedOat: null,
    sky: proposeSky(report, oat, set.snowVisibility).sky,
    report,
    followsReport: true,
  };
}

export const clearOat = (form: Form): Form => ({
  ...form,
  oat: EMPTY_FORM.oat,
  confirmedOat: null,
  loutText: '',
});

export const clearSky = (form: Form): Form => ({
  ...form,
  sky: EMPTY_FORM.sky,
  report: null,
  followsReport: false,
});

/** Clears the OAT, sky and report, and keeps the entered LOUT. */
export const clearWeather = (form: Form): Form => ({
  ...clearSky(clearOat(form)),
  loutText: form.loutText,
});
