import type { CardProgress, ProgressById } from '../domain/exam/cardProgress';
import type { SqlExecutor } from '../platform/database';
import { insertRows, queryRow } from './rows';

type ProgressTuple = [
  questionId: string,
  box: number,
  lastSeen: string,
  correctCount: number,
  wrongCount: number,
];

export async function getProgressById(executor: SqlExecutor): Promise<ProgressById> {
  // One JSON value without keys is faster to pass from SQLite to JavaScript than a thousand rows.
  const { tuples } = await queryRow<{ tuples: string }>(
    executor,
    `SELECT json_group_array(json_array(question_id, box, last_seen, correct_count, wrong_count))
       AS tuples FROM card_progress`,
  );
  const progressById = new Map<string, CardProgress>();
  for (const tuple of JSON.parse(tuples) as ProgressTuple[]) {
    const [questionId, box, lastSeen, correctCount, wrongCount] = tuple;
    progressById.set(questionId, { questionId, box, lastSeen, correctCount, wrongCount });
  }
  return progressById;
}

export function upsertCardProgress(executor: SqlExecutor, cards: CardProgress[]): Promise<void> {
  const rows = cards.map(card => ({ ...card }));
  return insertRows(executor, 'card_progress', rows, 'REPLACE');
}

export async function deleteCardProgress(executor: SqlExecutor, questionId: string): Promise<void> {
  await executor.execute('DELETE FROM card_progress WHERE question_id = ?', [questionId]);
}
