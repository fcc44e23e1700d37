import { mapKeys, mapValues } from 'es-toolkit';
import { plainText } from '@/scripts/common/plainText';
import { describeDifferences } from '@/scripts/season/compare/report';
import { loadBundled } from '@/scripts/season/loadBundled';
import { loadSeason } from '@/scripts/season/loadSeason';
import { lookUp } from '@/src/domain/lookup';
import {
  createQuery,
  summarizeAnswer,
  US_SEASON_DIRECTORY,
  usSet,
  type QueryOverrides,
} from '../support/bundledData';
import { readTextFiles, runScript, writeTempFiles, type FileMap } from '../support/files';
import { FIXTURE_SEASON_DIRECTORY } from '../support/fixtureSeason';

type Edit = [file: string, search: string | RegExp, replacement: string];

const US_FILES = readTextFiles(US_SEASON_DIRECTORY);
const FIXTURE_FILES = readTextFiles(FIXTURE_SEASON_DIRECTORY);

function loadEditedSeason(originalFiles: FileMap, ...edits: Edit[]) {
  const files = { ...originalFiles };
  for (const [file, search, replacement] of edits)
    files[file] = files[file]!.replace(search, replacement);
  return loadSeason(writeTempFiles(files));
}

describe('validation', () => {
  test.each<[string, Edit, string]>([
    [
      'an unreadable time',
      ['holdover.csv', '0:33 - 1:06', '33 min'],
      'holdover.csv, line 2, column light_snow: "33 min" is not a time',
    ],
    [
      'swapped bounds',
      ['holdover.csv', '0:33 - 1:06', '1:06 - 0:33'],
      'holdover.csv, line 2, column light_snow: the bounds are swapped',
    ],
    [
      'a gap between bands',
      ['holdover.csv', '7,-7,,', '7,-8,,'],
      'holdover.csv, line 3, column below_c: gap',
    ],
    [
      'overlapping bands',
      ['holdover.csv', '7,-7,,', '7,-6,,'],
      'holdover.csv, line 3, column below_c: overlap',
    ],
    [
      'a duplicate row',
      ['holdover.csv', /^8,.*\n/m, '$&$&'],
      'holdover.csv, line 5, column below_c: duplicate of line 4',
    ],
    [
      'an unknown fluid',
      ['lout.csv', 'iv-test-b', 'iv-other'],
      'lout.csv, line 3, column fluid: unknown fluid',
    ],
    [
      'an unknown table',
      ['holdover.csv', /^8,/m, '9,'],
      'holdover.csv, line 4, column table: unknown table',
    ],
    [
      'a LOUT above 0 °C',
      ['lout.csv', '-25', '25'],
      'lout.csv, line 2, column lout_c: a LOUT cannot be above 0 °C',
    ],
    [
      'a misspelt column',
      ['holdover.csv', 'light_snow', 'lite_snow'],
      'holdover.csv, line 1, column lite_snow: unknown column',
    ],
  ])('refuses %s', (_name, edit, expectedMessage) => {
    expect(() => loadEditedSeason(FIXTURE_FILES, edit)).toThrow(expectedMessage);
  });

  test('refuses an adjusted time above its standard', () => {
    expect(() =>
      loadEditedSeason(US_FILES, ['holdover-adjusted.csv', '0:08 - 0:13', '0:08 - 0:18']),
    ).toThrow(
      'holdover-adjusted.csv, line 2, column freezing_fog: the adjusted time is above its standard',
    );
  });

  test('reports all faults in one run', () => {
    expect(() =>
      loadEditedSeason(FIXTURE_FILES, ['holdover.csv', '0:51', 'x'], ['lout.csv', '-25', '25']),
    ).toThrow(/holdover\.csv, line 4.*\n.*lout\.csv, line 2/);
  });
});

test('files saved by a spreadsheet load like the originals', () => {
  const resaveCsv = (text: string) =>
    `\ufeff${text.replace(/(?<=,)(\d):(\d\d)(?=,|$)/gm, '0$1:$2:00')}`
      .replaceAll(',', ';')
      .replace(/(\d)\.(\d)/g, '$1,$2')
      .replaceAll('\n', '\r\n');
  const files = mapValues(US_FILES, (text, name) =>
    name.endsWith('.csv') ? resaveCsv(text) : text,
  );
  expect(loadEditedSeason(files)).toEqual(usSet);
});

test('whole numbers saved with a decimal point load like the originals', () => {
  expect(loadEditedSeason(FIXTURE_FILES, ['tables.csv', /\b\d\b/g, '$&.0'])).toEqual(
    loadEditedSeason(FIXTURE_FILES),
  );
});

describe('differences', () => {
  const describeEdits = (...edits: Edit[]) =>
    plainText(
      describeDifferences(
        loadEditedSeason(FIXTURE_FILES),
        loadEditedSeason(FIXTURE_FILES, ...edits),
      ),
    );

  test('lists longer times before shorter ones, old beside new', () => {
    expect(
      describeEdits(['holdover.csv', '0:33', '0:30'], ['holdover.csv', '0:51', '0:55']),
    ).toMatch(
      /Longer times \(1\)\n.*Test Fluid B.*0:51 → 0:55\n\nShorter times \(1\)\n.*0:33 - 1:06 → 0:30 - 1:06/,
    );
  });

  test('lists a changed LOUT', () => {
    expect(describeEdits(['lout.csv', '-25', '-26'])).toContain(
      'Test Fluid A, 100/0: -25 °C → -26 °C',
    );
  });

  test('lists added and removed fluids', () => {
    const edits = ['fluids.csv', 'tables.csv', 'lout.csv'].map((file): Edit => [
      file,
      'iv-test-b',
      'iv-test-c',
    ]);
    expect(describeEdits(...edits)).toMatch(
      /Fluids added \(1\)\n.*iv-test-c.*\n\nFluids gone \(1\)\n.*iv-test-b/,
    );
  });

  test('the command reports none for the bundled season', () => {
    expect(runScript('scripts/season/main.ts', US_SEASON_DIRECTORY)).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('No differences in the figures.'),
    });
  });
});

describe('a data/ca-… directory', () => {
  const loadCanadianSet = () =>
    loadBundled(
      writeTempFiles({
        ...mapKeys(US_FILES, (_text, name) => `us-2026-27/${name}`),
        ...mapKeys(FIXTURE_FILES, (_text, name) => `ca-test/${name}`),
      }),
    )[1]!;

  test('replaces the provisional set', () => {
    expect(loadCanadianSet().edition).toMatchObject({
      authorityId: 'CA',
      season: 'Test winter',
      derivedFrom: null,
    });
  });

  test.each<[string, QueryOverrides, string]>([
    ['its own bands', { oatC: -7.1 }, '13-26'],
    ['a condition that it lacks', { condition: 'freezing_drizzle' }, 'no-guidance'],
    ['a missing adjusted table', { tableType: 'adjusted' }, '25-50'],
    ['a missing adjusted frost column', { tableType: 'adjusted', condition: 'frost' }, '324-324'],
    ['missing allowance tables', { condition: 'light_pellets' }, 'no-guidance'],
  ])('handles %s', (_name, overrides, expected) => {
    expect(
      summarizeAnswer(
        lookUp(loadCanadianSet(), createQuery({ fluidId: 'iv-test-a', ...overrides })),
      ),
    ).toBe(expected);
  });
});
