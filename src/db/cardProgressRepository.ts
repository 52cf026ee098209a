import type { CardProgress, ProgressById } from '../domain/exam/cardProgress';
import type { SqlExecutor } from '../platform/database';
import { insertRows, selectFields } from './rows';

// prettier-ignore
const PROGRESS_FIELDS = selectFields('card_progress', [
  'questionId', 'box', 'lastSeen', 'correctCount', 'wrongCount',
]);

export async function getProgressById(executor: SqlExecutor): Promise<ProgressById> {
  const rows = await executor.execute<CardProgress>(`SELECT ${PROGRESS_FIELDS} FROM card_progress`);
  return new Map(rows.map(row => [row.questionId, row]));
}

export async function findCardProgress(
  executor: SqlExecutor,
  questionId: string,
): Promise<CardProgress | null> {
  const [row] = await executor.execute<CardProgress>(
    `SELECT ${PROGRESS_FIELDS} FROM card_progress WHERE question_id = ?`,
    [questionId],
  );
  return row ?? null;
}

export function upsertCardProgress(executor: SqlExecutor, cards: CardProgress[]): Promise<void> {
  const rows = cards.map(card => ({ ...card }));
  return insertRows(executor, 'card_progress', rows, 'REPLACE');
}

export async function deleteCardProgress(executor: SqlExecutor, questionId: string): Promise<void> {
  await executor.execute('DELETE FROM card_progress WHERE question_id = ?', [questionId]);
}
