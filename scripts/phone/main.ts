import { runCommand } from '../common/command';
import { checkBundles } from './checkBundles';
import { checkNativeProjects } from './checkNativeProjects';

runCommand(async () => {
  await checkNativeProjects();
  checkBundles();
  console.log('The native projects and production bundles passed their checks.');
});
