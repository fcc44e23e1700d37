import { pipeline } from 'node:stream/promises';
import { InputError, naming, runCommand } from '../common/command';
import { userPath } from '../common/paths';
import { readSheet } from '../common/sheet';
import { ensurePackage, projectInputs } from '../data/ensurePackage';
import { answerSheet } from './answerSheet';
import { CASE_COLUMNS } from './readCase';

const EXIT_MISMATCH = 1;

runCommand(async () => {
  const [file, ...extra] = process.argv.slice(2);
  if (!file || extra.length > 0) throw new InputError('Usage: npm run -s lookup -- cases.csv');
  const sheet = naming(file, () => readSheet(userPath(file), CASE_COLUMNS));
  const reference = await ensurePackage(projectInputs());

  const mismatches: string[] = [];
  const answers = answerSheet(sheet, reference, (message) => mismatches.push(message));
  await pipeline(answers, process.stdout).catch((error: unknown) => {
    // A reader such as `head` may stop early.
    if ((error as NodeJS.ErrnoException).code !== 'EPIPE') throw error;
  });
  if (mismatches.length > 0) {
    console.error(mismatches.join('\n'));
    process.exitCode = EXIT_MISMATCH;
  }
});
