export const CREATE_EXAM_TABLES = [
  `CREATE TABLE card_progress (
    question_id TEXT PRIMARY KEY,
    box INTEGER NOT NULL CHECK (box BETWEEN 0 AND 5),
    last_seen TEXT NOT NULL,
    correct_count INTEGER NOT NULL,
    wrong_count INTEGER NOT NULL
  )`,
  // `paper` is a JSON copy of the questions and the pass rule, so a review outlives its catalog.
  `CREATE TABLE exam_attempt (
    id TEXT PRIMARY KEY,
    state_code TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('practice', 'official', 'imported')),
    status TEXT NOT NULL CHECK (status IN ('running', 'finished', 'abandoned')),
    started_at TEXT NOT NULL,
    deadline_at TEXT NOT NULL,
    finished_at TEXT,
    updated_at TEXT NOT NULL,
    question_count INTEGER NOT NULL,
    score INTEGER NOT NULL,
    is_passed INTEGER NOT NULL,
    answers TEXT NOT NULL,
    paper TEXT NOT NULL
  )`,
  'CREATE INDEX exam_attempt_by_state ON exam_attempt (state_code, started_at)',
  // One row holds a whole catalog, so neither an import nor a restore can mix two versions.
  `CREATE TABLE imported_catalog (
    state_code TEXT PRIMARY KEY,
    file_name TEXT NOT NULL,
    imported_at TEXT NOT NULL,
    questions TEXT NOT NULL
  )`,
];
