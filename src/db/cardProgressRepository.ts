import type { CardProgress, ProgressById } from '../domain/exam/cardProgress';
import type { SqlExecutor } from '../platform/database';
import { insertRows, queryRow, selectFields } from './rows';

// prettier-ignore
const PROGRESS_FIELDS = selectFields('card_progress', [
  'questionId', 'box', 'lastSeen', 'correctCount', 'wrongCount',
]);

export async function getProgressById(executor: SqlExecutor): Promise<ProgressById> {
  // One JSON value is faster to pass from SQLite to JavaScript than a thousand rows.
  const { cards } = await queryRow<{ cards: string }>(
    executor,
    `SELECT json_group_array(json_object('questionId', question_id, 'box', box,
       'lastSeen', last_seen, 'correctCount', correct_count, 'wrongCount', wrong_count)) AS cards
     FROM card_progress`,
  );
  return new Map((JSON.parse(cards) as CardProgress[]).map(card => [card.questionId, card]));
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
