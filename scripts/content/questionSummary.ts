import initSqlJs from 'sql.js';

/** Counts the practice questions in the bytes of a built `content.db`. */
export async function describeQuestionBank(contentBytes: Uint8Array): Promise<string> {
  const database = new (await initSqlJs()).Database(contentBytes);
  const queryValues = (sql: string) => database.exec(sql)[0]?.values ?? [];
  const [[distinctCount, nationwideCount] = []] = queryValues(
    "SELECT count(*), sum(state IS NULL) FROM question WHERE origin = 'practice'",
  );
  const stateRows = queryValues(
    `SELECT exam_config.state, count(*) FROM exam_config
     JOIN question ON origin = 'practice' AND coalesce(question.state, exam_config.state) = exam_config.state
     GROUP BY exam_config.state`,
  );
  const stateSum = stateRows.reduce((sum, [, count]) => sum + Number(count), 0);
  return [
    `Distinct practice questions: ${distinctCount} (${nationwideCount} nationwide)`,
    `Questions per state: ${stateRows.map(row => row.join(' ')).join(', ')}`,
    `Sum over the states, counting each nationwide question ${stateRows.length} times: ${stateSum}`,
  ].join('\n');
}
