import type { Question } from '../domain/exam/question';
import type { StateCode } from '../domain/region';
import type { SqlExecutor } from '../platform/database';
import { insertRows, selectFields } from './rows';

export interface ImportedCatalog {
  stateCode: StateCode;
  fileName: string;
  importedAt: string;
  questions: Question[];
}

// prettier-ignore
const CATALOG_FIELDS = selectFields('imported_catalog', [
  'stateCode', 'fileName', 'importedAt', 'questions',
]);

export async function findImportedCatalog(
  executor: SqlExecutor,
  stateCode: StateCode,
): Promise<ImportedCatalog | null> {
  const [row] = await executor.execute<Omit<ImportedCatalog, 'questions'> & { questions: string }>(
    `SELECT ${CATALOG_FIELDS} FROM imported_catalog WHERE state_code = ?`,
    [stateCode],
  );
  return row ? { ...row, questions: JSON.parse(row.questions) as Question[] } : null;
}

export function upsertImportedCatalog(
  executor: SqlExecutor,
  catalog: ImportedCatalog,
): Promise<void> {
  const row = { ...catalog, questions: JSON.stringify(catalog.questions) };
  return insertRows(executor, 'imported_catalog', [row], 'REPLACE');
}

export async function deleteImportedCatalog(
  executor: SqlExecutor,
  stateCode: StateCode,
): Promise<void> {
  await executor.execute('DELETE FROM imported_catalog WHERE state_code = ?', [stateCode]);
}
