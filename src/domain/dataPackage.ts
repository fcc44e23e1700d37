import type { DataSet } from './dataSet';
import type { DocumentInfo } from './documents';
import type { Aircraft } from './fluids';
import type { Settings } from './settings';

/** What an operator has fixed for their crews. Their fluid list is applied to the sets. */
export interface Operator {
  name: string | null;
  presets: Partial<Settings>;
  aircraft: Partial<Aircraft>;
  limitsFluids: boolean;
}

/** The read-only data that the app works from. The first set is the default authority's. */
export interface Reference {
  version: string;
  operator: Operator;
  sets: [DataSet, ...DataSet[]];
  documents: DocumentInfo[];
}

/** What the data build makes and the database is seeded from. */
export interface DataPackage extends Reference {
  /** The text of each page, by document id. */
  pageTexts: Record<string, string[]>;
}

export const findSet = ({ sets }: Pick<Reference, 'sets'>, authorityId: string | undefined) =>
  sets.find((set) => set.edition.authorityId === authorityId);
