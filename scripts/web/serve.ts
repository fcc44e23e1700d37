import fs from 'node:fs';
import { InputError, runCommand } from '../common/command';
import { DIST_DIR } from '../common/paths';
import { startStaticServer } from './staticServer';

const PORT = 8080;

runCommand(async () => {
  if (!fs.existsSync(DIST_DIR))
    throw new InputError('dist/ does not exist. Run npm run build first.');
  const { url } = await startStaticServer(DIST_DIR, PORT);
  console.log(`Serving dist/ at ${url}`);
});
