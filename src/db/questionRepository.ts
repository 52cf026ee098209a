import type { ExamFormat, OfficialArea } from '../domain/exam/examFormat';
import type { Question, QuestionRef } from '../domain/exam/question';
import type { StateCode } from '../domain/region';
import type { SqlExecutor } from '../platform/database';
import { queryRow, selectFields } from './rows';

const AREA_KEY = 'coalesce(official_area, CAST(area AS TEXT)) AS areaKey';

// prettier-ignore
const QUESTION_FIELDS = selectFields('question', [
  'id', 'text', 'options', 'correctIndex', 'explanation', 'imageRef',
]);

// prettier-ignore
const FORMAT_FIELDS = selectFields('exam_config', [
  'questionCount', 'minutes', 'minCorrectTotal', 'areas', 'extraPart', 'hasMultipleAnswers',
  'unconfirmedPart',
]);

/** The state's own questions of that origin, and the nationwide ones. */
export async function listQuestionRefs(
  executor: SqlExecutor,
  stateCode: StateCode,
  origin: 'practice' | 'official',
): Promise<QuestionRef[]> {
  // One row per area: passing a row from SQLite to JavaScript costs more than parsing JSON.
  const rows = await executor.execute<{ areaKey: string; ids: string }>(
    `SELECT ${AREA_KEY}, json_group_array(id) AS ids FROM question
     WHERE origin = ? AND (state IS NULL OR state = ?) GROUP BY area, official_area`,
    [origin, stateCode],
  );
  return rows.flatMap(({ areaKey, ids }) =>
    (JSON.parse(ids) as string[]).map(id => ({ id, areaKey })),
  );
}

export async function listQuestions(
  executor: SqlExecutor,
  stateCode: StateCode,
  ids: string[],
): Promise<Question[]> {
  const rows = await executor.execute<Omit<Question, 'options'> & { options: string }>(
    `SELECT ${QUESTION_FIELDS}, ${AREA_KEY} FROM question
     WHERE id IN (SELECT value FROM json_each(?)) AND (state IS NULL OR state = ?)`,
    [JSON.stringify(ids), stateCode],
  );
  return rows.map(row => ({ ...row, options: JSON.parse(row.options) as string[] }));
}

interface FormatRow extends Omit<ExamFormat, 'stateCode' | 'areas' | 'hasMultipleAnswers'> {
  areas: string;
  hasMultipleAnswers: number;
}

export async function getExamFormat(
  executor: SqlExecutor,
  stateCode: StateCode,
): Promise<ExamFormat> {
  const row = await queryRow<FormatRow>(
    executor,
    `SELECT ${FORMAT_FIELDS} FROM exam_config WHERE state = ?`,
    [stateCode],
  );
  return {
    ...row,
    stateCode,
    areas: JSON.parse(row.areas) as OfficialArea[],
    hasMultipleAnswers: row.hasMultipleAnswers === 1,
  };
}
