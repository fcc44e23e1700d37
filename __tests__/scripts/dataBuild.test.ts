import fs from 'node:fs';
import path from 'node:path';
import { mapKeys } from 'es-toolkit';
import { readPackage } from '../support/bundledData';
import { readTextFiles, runScript, writeTempFiles } from '../support/files';
import { FIXTURE_SEASON_DIRECTORY } from '../support/fixtureSeason';

const MANUAL = { file: 'manual.pdf', title: 'Manual', category: 'guidance' };

const TEXT_PDF = fs.readFileSync('dev/example-operator/winter-manual.pdf');
const IMAGE_PDF = fs.readFileSync('__tests__/fixtures/no-text-layer.pdf');

/** A project whose US season is the small fixture, which keeps each build short. */
function createProject() {
  const files = readTextFiles(FIXTURE_SEASON_DIRECTORY);
  files['season.json'] = files['season.json']!.replace('"CA"', '"US"');
  const dataDirectory = writeTempFiles(mapKeys(files, (_text, name) => `us-test/${name}`));
  const outputDirectory = writeTempFiles();

  function runBuild(operator?: object, attachments: Record<string, string | Buffer> = {}) {
    const operatorDirectory = writeTempFiles({
      ...attachments,
      'operator.json': JSON.stringify(operator ?? {}),
    });
    const operatorArgs = operator ? [path.join(operatorDirectory, 'operator.json')] : [];
    return runScript(
      '__tests__/support/commands/buildPackage.ts',
      dataDirectory,
      outputDirectory,
      ...operatorArgs,
    );
  }

  function setFirstLout(lout: string) {
    fs.writeFileSync(
      path.join(dataDirectory, 'us-test/lout.csv'),
      files['lout.csv']!.replace('-25', lout),
    );
  }

  return { outputDirectory, runBuild, setFirstLout };
}

test('the version changes with the content', () => {
  const { outputDirectory, runBuild, setFirstLout } = createProject();
  runBuild();
  const firstVersion = readPackage(outputDirectory).version;
  setFirstLout('-24');
  runBuild();
  expect(readPackage(outputDirectory).version).not.toBe(firstVersion);
});

test('a refused build leaves the last valid package', () => {
  const { outputDirectory, runBuild, setFirstLout } = createProject();
  runBuild();
  const expectedFiles = readTextFiles(outputDirectory);
  setFirstLout('25');
  expect(runBuild().status).toBe(2);
  expect(readTextFiles(outputDirectory)).toEqual(expectedFiles);
});

describe('operator file', () => {
  test.each([
    ['an unknown key', { operatorname: 'Test Air' }, '"operatorname"'],
    ['an unknown setting', { presetSettings: { theme: 'dark' } }, '"theme"'],
    [
      'an unknown authority',
      { presetSettings: { authorityId: 'EU' } },
      'presetSettings.authorityId: "EU"',
    ],
    ['an unknown fluid', { allowedProductIds: ['iv-other'] }, 'unknown fluid "iv-other"'],
    [
      'an empty fluid list',
      { allowedProductIds: [] },
      'allowedProductIds: the fluid list is empty',
    ],
    [
      'a missing PDF',
      { documents: [{ ...MANUAL, file: 'absent.pdf' }] },
      '"absent.pdf" is missing',
    ],
    ['an unreadable PDF', { documents: [MANUAL] }, '"manual.pdf" cannot be read as a PDF'],
  ])('%s stops the build with one line', (_name, operator, expectedText) => {
    const { status, stderr } = createProject().runBuild(operator, { 'manual.pdf': 'not a PDF' });
    expect(status).toBe(2);
    expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  });

  test('the fluid list applies to every authority', () => {
    const { outputDirectory, runBuild } = createProject();
    runBuild({ allowedProductIds: ['iv-test-b'] });
    expect(
      readPackage(outputDirectory).sets.map(({ fluids }) => fluids.map(({ id }) => id)),
    ).toEqual([['iv-test-b'], ['iv-test-b']]);
  });

  test.each([
    [
      'with a text layer',
      TEXT_PDF,
      [expect.stringMatching(/^Example Air/), expect.stringMatching(/^Station contacts/)],
    ],
    ['without a text layer', IMAGE_PDF, ['']],
  ])('a PDF %s is indexed by page', (_name, pdf, expectedTexts) => {
    const { outputDirectory, runBuild } = createProject();
    runBuild({ documents: [MANUAL] }, { 'manual.pdf': pdf });
    expect(readPackage(outputDirectory).pageTexts['us-operator-1']).toEqual(expectedTexts);
  });

  test('a build for no operator leaves nothing of earlier operators', () => {
    const { outputDirectory, runBuild } = createProject();
    runBuild();
    const expectedFiles = readTextFiles(outputDirectory);
    for (const [operatorName, pdf] of Object.entries({
      'Operator A': TEXT_PDF,
      'Operator B': IMAGE_PDF,
    })) {
      runBuild({ operatorName, documents: [MANUAL] }, { 'manual.pdf': pdf });
      expect(readPackage(outputDirectory).operator.name).toBe(operatorName);
    }
    runBuild();
    expect(readTextFiles(outputDirectory)).toEqual(expectedFiles);
  });
});
