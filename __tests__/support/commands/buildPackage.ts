import { runCommand } from '../../../scripts/common/command';
import { ensurePackage } from '../../../scripts/data/ensurePackage';

// A separate process, because Jest cannot load pdf.js, which is published as ES modules only.
runCommand(async () => {
  const [dataDir, outDir, operatorFile = null] = process.argv.slice(2);
  await ensurePackage({ dataDir: dataDir!, outDir: outDir!, operatorFile });
});
