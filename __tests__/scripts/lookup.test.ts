import fs from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { readSheet } from '@/scripts/common/sheet';
import { answerSheet } from '@/scripts/lookup/answerSheet';
import { CASE_COLUMNS } from '@/scripts/lookup/readCase';
import type { Reference } from '@/src/domain/dataPackage';
import { bundledPackage } from '../support/bundledData';
import { runScript, writeTempFiles } from '../support/files';
import { createPackageWithoutFluid } from '../support/fixtureSeason';

const CLEAN_CSV = 'fluid,dilution,oat,condition\niv-generic,100/0,-5.5,light_snow\n';
const DEFAULT_CELLS = {
  fluid: 'iv-generic',
  dilution: '100/0',
  oat: '-5',
  condition: 'light_snow',
};
const SNOW_REPORT = 'KBUF 121354Z 27008KT 3/4SM -SN OVC009 M16/M18 A2990';

const writeCases = (content: string | Buffer) =>
  path.join(writeTempFiles({ 'cases.csv': content }), 'cases.csv');

function answerCsv(content: string | Buffer, reference: Reference = bundledPackage) {
  const output = [
    ...answerSheet(readSheet(writeCases(content), CASE_COLUMNS), reference, jest.fn()),
  ].join('');
  return Papa.parse<Record<string, string>>(output, { header: true, skipEmptyLines: true }).data;
}

const answerRow = (cells: Record<string, string>, reference?: Reference) =>
  answerCsv(Papa.unparse([{ ...DEFAULT_CELLS, ...cells }]), reference)[0]!;

test.each<[Record<string, string>, string]>([
  [{}, '45 to 95'],
  [{ fluid: 'generic type iv' }, '45 to 95'],
  [{ oat: '23', unit: 'F' }, '45 to 95'],
  [{ table_type: 'adjusted' }, '34 to 72'],
  [{ authority: 'CA', condition: 'very_light_snow' }, '95'],
  [{ condition: 'snow', visibility: '1200m', daylight: 'night' }, '25 to 45'],
  [{ condition: 'snow', visibility: '1200m' }, 'needs-input'],
  [{ oat: '', condition: '', metar: SNOW_REPORT, daylight: 'night' }, '2 to 9'],
  [{ condition: '', metar: SNOW_REPORT, daylight: 'night' }, '25 to 45'],
  [{ authority: 'CA', condition: '', metar: SNOW_REPORT, daylight: 'night' }, 'needs-input'],
  [{ fluid: 'iv-kilfrost-abc-s-plus', condition: 'light_pellets', rotation_kt: '135' }, '50'],
  [{ authority: 'CA', condition: 'snow', metar: SNOW_REPORT.replace('-SN', '-PL') }, 'needs-input'],
  [{ oat: '' }, 'needs-input'],
  [{ oat: '1e1', condition: '' }, 'invalid'],
  [{ fluid: 'unknown' }, 'invalid'],
])('%j is answered with %s', (cells, expected) => {
  expect(answerRow(cells).answer).toBe(expected);
});

test.each([
  ['a BOM and CRLF', `\ufeff${CLEAN_CSV.replaceAll('\n', '\r\n')}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le')],
  ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replace('.', ',')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['upper case and spaces', CLEAN_CSV.toUpperCase().replaceAll(',', ' , ')],
  ['a title and empty rows', `Winter cases,,,\n\n${CLEAN_CSV},,,\n\n`],
])('a file with %s gives the same answer as a clean one', (_name, content) => {
  expect(answerCsv(content)).toMatchObject([{ answer: '45 to 95', table: '20' }]);
});

test('an invalid row does not stop later rows', () => {
  const rows = answerCsv(CLEAN_CSV.replace('\n', '\niv-generic,100/0,-5,5,light_snow\n'));
  expect(rows.map(({ answer }) => answer)).toEqual(['invalid', '45 to 95']);
});

test('a formula in an unknown column is escaped and a negative number is not', () => {
  expect(answerRow({ note: '=1+1' })).toMatchObject({ note: "'=1+1", oat: '-5' });
});

test('a fluid outside the operator’s list is invalid', () => {
  const reference = {
    ...createPackageWithoutFluid('iv-generic'),
    operator: { ...bundledPackage.operator, limitsFluids: true },
  };
  expect(answerRow({}, reference).reason).toBe(
    `fluid: "iv-generic" is not on the operator's fluid list`,
  );
});

test('an empty table_type defaults to the operator’s preset', () => {
  const operator = { ...bundledPackage.operator, presets: { tableType: 'adjusted' as const } };
  expect(answerRow({}, { ...bundledPackage, operator }).answer).toBe('34 to 72');
});

describe('command', () => {
  const runLookup = (file: string) => runScript('scripts/lookup/main.ts', file);

  test('exits with 0 for the example file', () => {
    expect(runLookup('docs/example-cases.csv')).toMatchObject({ status: 0, stderr: '' });
  });

  test('names each mismatch by line and exits with 1', () => {
    const file = writeCases(
      Papa.unparse(['45-95', '50'].map((expected) => ({ ...DEFAULT_CELLS, expect: expected }))),
    );
    expect(runLookup(file)).toMatchObject({
      status: 1,
      stderr: 'line 3: expected 50, got 45 to 95\n',
    });
  });

  test('exits with 2 and one line for a file without a header', () => {
    expect(runLookup(writeCases('a,b\n1,2\n'))).toMatchObject({
      status: 2,
      stdout: '',
      stderr: expect.stringMatching(/^.*header row.*\n$/),
    });
  });

  test('refuses a file over 50 MB', () => {
    const file = writeCases(CLEAN_CSV);
    fs.truncateSync(file, 51e6);
    expect(runLookup(file)).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('over 50 MB'),
    });
  });
});
