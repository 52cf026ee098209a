import type { AttemptSummary, ExamAnswers, ExamAttempt, ExamPaper } from '../domain/exam/attempt';
import type { StateCode } from '../domain/region';
import type { SqlExecutor } from '../platform/database';
import { insertRows, queryRow, selectFields } from './rows';

type SummaryRow = Omit<AttemptSummary, 'isPassed'> & { isPassed: number };

// prettier-ignore
const SUMMARY_FIELDS = selectFields('exam_attempt', [
  'id', 'stateCode', 'source', 'status', 'startedAt', 'deadlineAt', 'finishedAt', 'updatedAt',
  'questionCount', 'score', 'isPassed',
]);

function toSummary(row: SummaryRow): AttemptSummary {
  return { ...row, isPassed: row.isPassed === 1 };
}

/** Finished and abandoned attempts, newest first. */
export async function listPastAttempts(
  executor: SqlExecutor,
  stateCode: StateCode,
): Promise<AttemptSummary[]> {
  const rows = await executor.execute<SummaryRow>(
    `SELECT ${SUMMARY_FIELDS} FROM exam_attempt
     WHERE state_code = ? AND status <> 'running' ORDER BY started_at DESC`,
    [stateCode],
  );
  return rows.map(toSummary);
}

export async function getAttempt(executor: SqlExecutor, id: string): Promise<ExamAttempt> {
  const { paper, answers, ...row } = await queryRow<
    SummaryRow & { paper: string; answers: string }
  >(executor, `SELECT ${SUMMARY_FIELDS}, paper, answers FROM exam_attempt WHERE id = ?`, [id]);
  return {
    ...toSummary(row),
    paper: JSON.parse(paper) as ExamPaper,
    answers: JSON.parse(answers) as ExamAnswers,
  };
}

export function upsertAttempts(executor: SqlExecutor, attempts: ExamAttempt[]): Promise<void> {
  const rows = attempts.map(attempt => ({
    ...attempt,
    isPassed: Number(attempt.isPassed),
    paper: JSON.stringify(attempt.paper),
    answers: JSON.stringify(attempt.answers),
  }));
  return insertRows(executor, 'exam_attempt', rows, 'REPLACE');
}

/** Has no effect on an attempt that has ended. */
export async function updateAttemptAnswers(
  executor: SqlExecutor,
  { id, answers, now }: { id: string; answers: ExamAnswers; now: Date },
): Promise<void> {
  await executor.execute(
    "UPDATE exam_attempt SET answers = ?, updated_at = ? WHERE id = ? AND status = 'running'",
    [JSON.stringify(answers), now.toISOString(), id],
  );
}

export async function abandonRunningAttempts(executor: SqlExecutor, now: Date): Promise<void> {
  await executor.execute(
    "UPDATE exam_attempt SET status = 'abandoned', updated_at = ? WHERE status = 'running'",
    [now.toISOString()],
  );
}
