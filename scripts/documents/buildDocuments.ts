import type { DataSet } from '@/src/domain/dataSet';
import type { DocumentCategory } from '@/src/domain/documents';
import { allowanceManual } from './allowanceManual';
import type { BuiltDocument } from './builtDocument';
import { guidanceManual } from './guidanceManual';
import { holdoverManual } from './holdoverManual';
import { loutManual } from './loutManual';
import type { Manual } from './Manual';

/** An authority's PDFs, made from the set that the Calculator reads, so the two cannot disagree. */
export function buildDocuments(set: DataSet): Promise<BuiltDocument[]> {
  const manuals: [name: string, DocumentCategory, Manual | null][] = [
    ['holdover', 'hot-tables', holdoverManual(set, 'standard')],
    ['holdover-adjusted', 'hot-tables', holdoverManual(set, 'adjusted')],
    ['guidance', 'guidance', guidanceManual(set)],
    ['lout', 'lout-list', loutManual(set)],
    ['allowance', 'allowance-times', allowanceManual(set)],
  ];
  const { authorityId } = set.edition;
  return Promise.all(
    manuals.flatMap(([name, category, manual]) =>
      manual
        ? manual
            .finish()
            .then((content) => ({ name, authorityId, title: manual.title, category, ...content }))
        : [],
    ),
  );
}
