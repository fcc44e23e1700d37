import { runCommand } from '../common/command';
import { ensurePackage, projectInputs } from './ensurePackage';

runCommand(async () => {
  const { version, operator, sets, documents } = await ensurePackage(projectInputs());
  console.log(`Data version ${version}${operator.name ? ` for ${operator.name}` : ''}`);
  for (const { edition, fluids } of sets) {
    const own = documents.filter(({ authorityId }) => authorityId === edition.authorityId);
    const issue = edition.derivedFrom ? 'provisional' : edition.issue;
    console.log(
      `  ${edition.authorityId}: ${edition.season}, ${issue}; ${fluids.length} fluids, ${own.length} documents`,
    );
  }
});
