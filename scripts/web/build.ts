import { runCommand } from '../common/command';
import { DIST_DIR } from '../common/paths';
import { buildWebApp } from './buildWebApp';

runCommand(() => buildWebApp(DIST_DIR));
