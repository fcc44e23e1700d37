import { findFluid, type DataSet } from '@/src/domain/dataSet';
import { cellDifferences } from './cells';
import type { Difference } from './difference';
import { loutDifferences, ruleDifferences } from './limits';

const editionName = ({ edition }: DataSet) =>
  `${edition.authorityId} ${edition.season}, ${edition.derivedFrom ? 'provisional' : edition.issue}`;

const fluidsOnlyIn = (set: DataSet, other: DataSet) =>
  set.fluids.filter(({ id }) => !findFluid(other, id)).map(({ id, name }) => `${name} (${id})`);

const greatestGainFirst = (differences: Difference[]) =>
  differences
    .toSorted((a, b) => (a.gain === b.gain ? 0 : b.gain - a.gain))
    .map(({ where, before, after }) => `${where}: ${before} → ${after}`);

/** What differs between two seasons. Longer times lead, since a slip there is the dangerous kind. */
export function describeDifferences(before: DataSet, after: DataSet): string {
  const cells = cellDifferences(before, after);
  const sections = Object.entries({
    'Longer times': greatestGainFirst(cells.filter(({ gain }) => gain > 0)),
    'Fluids added': fluidsOnlyIn(after, before),
    'Fluids gone': fluidsOnlyIn(before, after),
    'LOUTs changed': greatestGainFirst(loutDifferences([before, after])),
    'Other limits changed': greatestGainFirst(ruleDifferences([before, after])),
    'Shorter times': greatestGainFirst(cells.filter(({ gain }) => gain <= 0)),
  })
    .filter(([, lines]) => lines.length > 0)
    .map(([title, lines]) => [`${title} (${lines.length})`, ...lines].join('\n  '));

  return [
    `No faults in the season files.\nBundled: ${editionName(before)}\nNew:     ${editionName(after)}`,
    ...(sections.length > 0 ? sections : ['No differences in the figures.']),
  ].join('\n\n');
}
