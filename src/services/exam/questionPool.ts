import { findImportedCatalog } from '../../db/importedCatalogRepository';
import { listQuestionRefs, listQuestions } from '../../db/questionRepository';
import {
  hasOptionReference,
  shuffleOptions,
  type ExamSelection,
  type Question,
  type QuestionRef,
  type QuestionSource,
} from '../../domain/exam/question';
import type { StateCode } from '../../domain/region';
import type { AppRuntime } from '../appRuntime';

export type ExamDatabases = Pick<AppRuntime, 'userDatabase' | 'contentDatabase'>;

export interface QuestionPool {
  source: QuestionSource;
  refs: QuestionRef[];
  /** Returns the questions in the order of `ids`, with freshly shuffled options. */
  loadQuestions(ids: string[]): Promise<Question[]>;
}

function prepareQuestions(questions: Question[], ids: string[]): Question[] {
  const questionsById = new Map(questions.map(question => [question.id, question]));
  return ids
    .flatMap(id => questionsById.get(id) ?? [])
    .map(question =>
      hasOptionReference(question) ? question : shuffleOptions(question, Math.random),
    );
}

export async function loadBundledPool(
  { contentDatabase }: ExamDatabases,
  stateCode: StateCode,
  source: 'practice' | 'official',
): Promise<QuestionPool> {
  return {
    source,
    refs: await listQuestionRefs(contentDatabase, stateCode, source),
    loadQuestions: async ids =>
      prepareQuestions(await listQuestions(contentDatabase, stateCode, ids), ids),
  };
}

/** An imported catalog takes precedence over a bundled one. Null if the state has neither. */
export async function findCatalogPool(
  databases: ExamDatabases,
  stateCode: StateCode,
): Promise<QuestionPool | null> {
  const catalog = await findImportedCatalog(databases.userDatabase, stateCode);
  if (catalog) {
    return {
      source: 'imported',
      refs: catalog.questions,
      loadQuestions: async ids => prepareQuestions(catalog.questions, ids),
    };
  }
  const pool = await loadBundledPool(databases, stateCode, 'official');
  return pool.refs.length > 0 ? pool : null;
}

export async function loadQuestionPool(
  databases: ExamDatabases,
  { stateCode, prefersPractice }: ExamSelection,
): Promise<QuestionPool> {
  const catalogPool = prefersPractice ? null : await findCatalogPool(databases, stateCode);
  return catalogPool ?? loadBundledPool(databases, stateCode, 'practice');
}
