import { readWeather } from '@/src/domain/form/calculate';
import { EMPTY_FORM, type Form, type FormEdit } from '@/src/domain/form/form';
import { clearExpiredWeather, updateEntryTimes } from '@/src/domain/form/weatherAge';
import {
  choosePrecipitation,
  editSky,
  enterOat,
  fillFromReport,
} from '@/src/domain/form/weatherEdits';
import { readReport } from '@/src/domain/metar/read';
import { MINUTE } from '@/src/domain/time';
import { canadianSet, usSet } from '../../support/bundledData';

const importReport = (groups: string, set = usSet) =>
  fillFromReport(EMPTY_FORM, set, readReport(`KBUF 121354Z 27008KT ${groups}`).report!);

const typeOat = (form: Form, text: string) => enterOat(form, usSet, { text, unit: 'C' });

test.each([usSet, canadianSet])(
  'in the $edition.authorityId set, a selected intensity cannot undercut the reported one',
  (set) => {
    const form = editSky(importReport('1/4SM +SN OVC009 M05/M07', set), {
      byVisibility: false,
      intensity: 'light',
    });
    expect(readWeather(set, form).value?.condition).toBe('heavy_snow');
  },
);

test('snow with rain requires an intensity even if visibility is used', () => {
  const form = editSky(typeOat(EMPTY_FORM, '0'), {
    precipitation: 'snow_rain',
    byVisibility: true,
    visibility: { distance: 5, unit: 'SM' },
    daylight: 'day',
  });
  expect(readWeather(usSet, form).problems).toEqual({ intensity: 'missing' });
});

test('editing the OAT keeps corrections to a report', () => {
  const corrected = editSky(importReport('1/2SM -PL FG OVC009 01/00'), {
    intensity: 'moderate',
    mix: 'rain',
  });
  const form = typeOat(typeOat(corrected, '-1'), '1');
  expect(readWeather(usSet, form).value?.condition).toBe('moderate_pellets_rain');
});

describe('a report imported 31 minutes ago', () => {
  const GROUPS = '2SM -SN OVC009 M05/M07';

  function editAfter29Minutes(edit: FormEdit): Form {
    const imported = importReport(GROUPS);
    const edited = edit(imported);
    const importTimes = updateEntryTimes({}, EMPTY_FORM, imported, 0);
    return clearExpiredWeather(
      edited,
      updateEntryTimes(importTimes, imported, edited, 29 * MINUTE),
      31 * MINUTE,
    );
  }

  test.each<[string, FormEdit]>([
    ['daylight', (form) => editSky(form, { daylight: 'night' })],
    ['the same precipitation', (form) => choosePrecipitation(form, 'snow')],
    ['a new OAT', (form) => typeOat(form, '-6')],
  ])('expires although %s was entered since', (_name, edit) => {
    expect(editAfter29Minutes(edit).sky).toEqual(EMPTY_FORM.sky);
  });

  test('is renewed by a new report with the same values', () => {
    expect(editAfter29Minutes(() => importReport(GROUPS)).sky.precipitation).toBe('snow');
  });
});
