import type { DataPackage, Operator, Reference } from '@/src/domain/dataPackage';
import type { DataSet } from '@/src/domain/dataSet';
import type { DocumentInfo } from '@/src/domain/documents';
import { selectJson, type Sql, type SqlValue } from './database';

// A set is one row: the lookup always needs it whole, and in a browser each statement is a round
// trip to a worker.

async function insertAll(sql: Sql, table: string, rows: SqlValue[][]): Promise<void> {
  if (rows.length === 0) return;
  const tuples = rows.map((row) => `(${row.map(() => '?').join()})`).join();
  await sql.run(`INSERT INTO ${table} VALUES ${tuples}`, rows.flat());
}

/** Replaces the reference data, and touches nothing that crews have stored. */
export async function seed(sql: Sql, data: DataPackage): Promise<void> {
  await sql.exec('DELETE FROM package; DELETE FROM data_sets; DELETE FROM documents');
  await insertAll(sql, 'package', [[data.version, JSON.stringify(data.operator)]]);
  await insertAll(
    sql,
    'data_sets',
    data.sets.map((set) => [set.edition.authorityId, JSON.stringify(set)]),
  );
  await insertAll(
    sql,
    'documents',
    data.documents.map((info) => [
      info.id,
      JSON.stringify(info),
      JSON.stringify(data.pageTexts[info.id] ?? []),
    ]),
  );
}

export async function loadReference(sql: Sql): Promise<Reference | null> {
  const [seeded] = await sql.all<{ version: string; operator: string }>('SELECT * FROM package');
  if (!seeded) return null;
  const [[first, ...others], documents] = await Promise.all([
    selectJson<DataSet>(sql, 'SELECT json FROM data_sets ORDER BY rowid'),
    selectJson<DocumentInfo>(sql, 'SELECT json FROM documents ORDER BY rowid'),
  ]);
  const operator = JSON.parse(seeded.operator) as Operator;
  return first ? { version: seeded.version, operator, sets: [first, ...others], documents } : null;
}

export async function loadPageTexts(sql: Sql, documentId: string): Promise<string[]> {
  const statement = 'SELECT page_texts AS json FROM documents WHERE id = ?';
  return (await selectJson<string[]>(sql, statement, [documentId])).flat();
}
