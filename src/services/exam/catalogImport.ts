import { findImportedCatalog, upsertImportedCatalog } from '../../db/importedCatalogRepository';
import { getExamFormat, listQuestionRefs } from '../../db/questionRepository';
import { checkCatalogSize } from '../../domain/exam/catalogError';
import { listUnfilledAreas } from '../../domain/exam/drawQuestions';
import { parseCatalog, type ParsedCatalog } from '../../domain/exam/parseCatalog';
import type { StateCode } from '../../domain/region';
import type { AppRuntime } from '../appRuntime';

export interface CatalogPreview extends ParsedCatalog {
  stateCode: StateCode;
  fileName: string;
  /** The official areas for which the file has too few questions to run a simulation. */
  unfilledAreas: string[];
}

export async function loadCatalogStatus(
  { userDatabase, contentDatabase }: AppRuntime,
  stateCode: StateCode,
) {
  const [importedCatalog, officialRefs, format] = await Promise.all([
    findImportedCatalog(userDatabase, stateCode),
    listQuestionRefs(contentDatabase, stateCode, 'official'),
    getExamFormat(contentDatabase, stateCode),
  ]);
  return {
    importedCatalog,
    officialCount: officialRefs.length,
    areaNames: format.areas.map(area => area.name),
  };
}

export type CatalogStatus = Awaited<ReturnType<typeof loadCatalogStatus>>;

/** Lets the user pick a file and reads it without storing anything. Null when the user cancels. */
export async function previewCatalog(
  { documentPicker, files, contentDatabase }: AppRuntime,
  stateCode: StateCode,
): Promise<CatalogPreview | null> {
  const document = await documentPicker.pickDocument('csv');
  if (!document) {
    return null;
  }
  try {
    checkCatalogSize(await files.getSizeBytes(document.path));
    const format = await getExamFormat(contentDatabase, stateCode);
    const catalog = parseCatalog(await files.readText(document.path), format);
    const unfilledAreas = listUnfilledAreas(format, {
      source: 'imported',
      refs: catalog.questions,
    });
    return { ...catalog, stateCode, fileName: document.name, unfilledAreas };
  } finally {
    await files.remove(document.path);
  }
}

/** Replaces the state's imported catalog. Progress is stored by question id, so it stays. */
export function importCatalog(
  { userDatabase, clock }: AppRuntime,
  { stateCode, fileName, questions }: CatalogPreview,
): Promise<void> {
  const importedAt = clock.now().toISOString();
  return upsertImportedCatalog(userDatabase, { stateCode, fileName, questions, importedAt });
}
