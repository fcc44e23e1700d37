import type { DataPackage } from '@/src/domain/dataPackage';
import type { DocumentInfo } from '@/src/domain/documents';
import { buildDocuments } from '../documents/buildDocuments';
import type { BuiltDocument } from '../documents/builtDocument';
import { loadBundled } from '../season/loadBundled';
import { digest } from './digest';
import { readOperatorDocuments } from './operatorDocuments';
import type { OperatorConfig } from './operatorFile';
import { keepOperatorFluids } from './operatorFluids';

export interface BuiltPackage {
  data: DataPackage;
  /** The PDFs, by file name. */
  files: Map<string, Buffer>;
}

const idOf = ({ authorityId, name }: BuiltDocument) => `${authorityId.toLowerCase()}-${name}`;

const fileOf = ({ name, bytes }: BuiltDocument) => `${name}-${digest([bytes])}.pdf`;

function infoOf(document: BuiltDocument): DocumentInfo {
  const { authorityId, title, category, bytes, pageSizes, placements } = document;
  const file = fileOf(document);
  return {
    id: idOf(document),
    authorityId,
    title,
    category,
    file,
    byteLength: bytes.length,
    pageSizes,
    placements,
  };
}

/** Checks and builds everything in memory, so that a refusal has written nothing. */
export async function buildPackage(
  dataDir: string,
  operator: OperatorConfig | null,
): Promise<BuiltPackage> {
  const allSets = loadBundled(dataDir);
  const sets = operator ? keepOperatorFluids(allSets, operator) : allSets;
  const ownDocuments = operator ? await readOperatorDocuments(operator) : [];
  // From every fluid: a crew on a generic table needs the LOUT of whatever is in the truck.
  const documents = [...(await Promise.all(allSets.map(buildDocuments))).flat(), ...ownDocuments];

  const content: Omit<DataPackage, 'version'> = {
    operator: {
      name: operator?.operatorName ?? null,
      presets: operator?.presetSettings ?? {},
      aircraft: operator?.aircraft ?? {},
      limitsFluids: Boolean(operator?.allowedProductIds),
    },
    sets,
    documents: documents.map(infoOf),
    pageTexts: Object.fromEntries(
      documents.map((one) => [
        idOf(one),
        one.pageTexts.map((text) => text.replace(/\s+/g, ' ').trim()),
      ]),
    ),
  };
  return {
    data: {
      // The year keeps a spreadsheet from reading the version as a number.
      version: `${sets[0].edition.issuedOn.slice(0, 4)}-${digest([JSON.stringify(content)])}`,
      ...content,
    },
    files: new Map(documents.map((document) => [fileOf(document), document.bytes])),
  };
}
