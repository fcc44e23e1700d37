import fc from 'fast-check';
import { isWindy, proposeSky } from '@/src/domain/metar/propose';
import { readReport } from '@/src/domain/metar/read';
import { reportAge } from '@/src/domain/metar/report';
import { resolveSky } from '@/src/domain/sky';
import { MINUTE } from '@/src/domain/time';
import { usSet } from '../../support/bundledData';

const DEFAULT_GROUPS = {
  station: 'KBUF',
  time: '121354Z',
  wind: '27008KT',
  visibility: '5SM',
  weather: '',
  cloud: 'OVC009',
  temperature: 'M05/M07',
  suffix: 'A2990',
};

type Groups = Partial<typeof DEFAULT_GROUPS>;

const createText = (groups: Groups = {}) =>
  Object.values({ ...DEFAULT_GROUPS, ...groups }).join(' ');

const parseReport = (groups: Groups) => readReport(createText(groups)).report!;

/** The condition by day, or the reason why none is proposed. */
function proposeCondition(groups: Groups): string {
  const report = parseReport(groups);
  const oat = report.temperature?.value ?? null;
  const { sky, open } = proposeSky(report, oat, usSet.snowVisibility);
  const resolved = resolveSky({ ...sky, daylight: 'day' }, oat, usSet.snowVisibility);
  return open ?? (resolved.kind === 'resolved' ? resolved.condition : resolved.kind);
}

test.each<[Groups, string]>([
  [{ weather: '' }, 'nothing-falling'],
  [{ weather: 'BLSN' }, 'nothing-falling'],
  [{ weather: 'VCSH RESN' }, 'nothing-falling'],
  [{ suffix: 'Q1010 TEMPO 0800 +SN' }, 'nothing-falling'],
  [{ weather: '-RA' }, 'liquid'],
  [{ weather: '-SN UP' }, 'unknown-precipitation'],
  [{ weather: 'BR-DZ' }, 'unknown-group'],
  [{ weather: '-SN //' }, 'unknown-group'],
  [{ weather: 'IC' }, 'freezing_fog'],
  [{ weather: 'FZFG' }, 'freezing_fog'],
  [{ weather: 'FG' }, 'freezing_fog'],
  [{ weather: 'FG', temperature: '01/01' }, 'nothing-falling'],
  [{ weather: '+FZDZ' }, 'freezing_drizzle'],
  [{ weather: '-FZDZ FZFG' }, 'other'],
  [{ weather: '-FZRA' }, 'light_freezing_rain'],
  [{ weather: 'FZRA' }, 'other'],
  [{ weather: '-FZRASN' }, 'other'],
  [{ weather: '-SN' }, 'very_light_snow'],
  [{ weather: '-SG' }, 'very_light_snow'],
  [{ weather: '-SN IC' }, 'very_light_snow'],
  [{ weather: 'SN' }, 'moderate_snow'],
  [{ weather: '+SHSN' }, 'heavy_snow'],
  [{ weather: '-SN', visibility: 'M1/4SM' }, 'heavy_snow'],
  [{ weather: '-SN', visibility: '' }, 'needs-input'],
  [{ weather: '-SN FZFG' }, 'snow_freezing_fog'],
  [{ weather: '+SN FZFG' }, 'heavy_snow'],
  [{ weather: '-RASN' }, 'light_snow_rain'],
  [{ weather: 'SNRA' }, 'moderate_snow_rain'],
  [{ weather: 'SNDZ' }, 'other'],
  [{ weather: '-PL' }, 'light_pellets'],
  [{ weather: 'PL' }, 'moderate_pellets'],
  [{ weather: '+PL' }, 'other'],
  [{ weather: '-FZRAPL' }, 'light_pellets_freezing_rain'],
  [{ weather: '-PLSN', visibility: '1/2SM' }, 'moderate_pellets_snow'],
  [{ weather: '-GS' }, 'very_light_snow'],
  [{ weather: '-GS', station: 'CYYZ' }, 'very_light_snow'],
  [{ weather: '-GS', station: 'KQAB' }, 'light_pellets'],
  [{ weather: '-GR' }, 'other'],
  [{ weather: '-GR', suffix: 'RMK GR LESS THAN 1/4' }, 'light_pellets'],
])('%j proposes %s', (groups, expected) => {
  expect(proposeCondition(groups)).toBe(expected);
});

test.each<[Groups, number | undefined]>([
  [{ temperature: 'M05/' }, -50],
  [{ temperature: 'M03/M04', suffix: 'RMK T10331039' }, -33],
  [{ temperature: '' }, undefined],
  [{ temperature: 'M 02/M07' }, undefined],
])('%j has a temperature of %p tenths', (groups, expected) => {
  expect(parseReport(groups).temperature?.value).toBe(expected);
});

test.each<[Groups, number | undefined]>([
  [{ visibility: '1 1/2SM' }, 1.5],
  [{ visibility: 'P6SM' }, 6],
  [{ visibility: '1/2SM R23/6000FT' }, 0.5],
  [{ visibility: '2000 0800NE' }, 2000],
  [{ suffix: 'RMK SFC VIS 3/4' }, 0.75],
  [{ visibility: '11/2SM' }, undefined],
  [{ visibility: '3/ 4SM' }, undefined],
  [{ visibility: '3 4SM' }, undefined],
  [{ visibility: '1 / 2SM' }, undefined],
  [{ suffix: 'RMK SFC VIS 3 /4' }, undefined],
])('%j has a visibility of %p', (groups, expected) => {
  expect(parseReport(groups).visibility?.value.distance).toBe(expected);
});

test.each<[Groups, boolean]>([
  [{ wind: '27024KT' }, false],
  [{ wind: '27010G25KT' }, true],
  [{ wind: '27013MPS' }, true],
  [{ weather: 'BLSN' }, true],
])('%j is windy: %p', (groups, expected) => {
  expect(isWindy(parseReport(groups))).toBe(expected);
});

test('letter case, line breaks and a closing "=" make no difference', () => {
  const text = createText({ weather: '-SN' });
  expect(readReport(`${text.toLowerCase().replaceAll(' ', '\r\n')}=`)).toEqual(readReport(text));
});

test('the age of a report spans the end of a month', () => {
  expect(reportAge(parseReport({ time: '312350Z' }), Date.parse('2027-01-01T00:10Z'))).toBe(
    20 * MINUTE,
  );
});

describe('properties', () => {
  const RUN_OPTIONS = { seed: 2027, numRuns: 3000 };
  const weatherGroups = fc.array(
    fc.record({
      sign: fc.constantFrom('-', '', '+'),
      phenomena: fc.shuffledSubarray(['SN', 'RA', 'DZ', 'PL', 'GS', 'IC', 'FZRA', 'FZDZ', 'FZFG'], {
        minLength: 1,
        maxLength: 3,
      }),
    }),
    { maxLength: 3 },
  );
  const formatGroup = ({ sign, phenomena }: { sign: string; phenomena: string[] }) =>
    sign + phenomena.join('');

  test('any text yields either a report or a named problem', () => {
    const noise = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'0123 /-+MSRNFZKT'), maxLength: 2100, size: 'max' }),
    );
    const property = fc.property(fc.constantFrom('', 'KBUF 121354Z '), noise, (prefix, text) => {
      const { report, problem } = readReport(prefix + text);
      return (report === null) !== (problem === null);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('the order of groups and phenomena does not change the condition', () => {
    const property = fc.property(weatherGroups, (groups) => {
      const sorted = groups
        .map((group) => formatGroup({ ...group, phenomena: group.phenomena.toSorted() }))
        .sort();
      expect(proposeCondition({ weather: groups.map(formatGroup).join(' ') })).toBe(
        proposeCondition({ weather: sorted.join(' ') }),
      );
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('an unknown weather group never leaves a proposal', () => {
    const unknownGroup = fc.stringMatching(/^[-+]?[A-Z]{0,3}[JX][A-Z]{0,3}$/);
    const property = fc.property(
      weatherGroups,
      unknownGroup,
      fc.nat(3),
      (groups, unknown, index) => {
        const weather = groups.map(formatGroup).toSpliced(index, 0, unknown).join(' ');
        expect(proposeCondition({ weather })).toBe('unknown-group');
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });
});
