export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs exactly one statement with positional parameters and returns its rows. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `operation` resolves; rolls back and rethrows when it rejects. Inside it, use only
   * `transaction`: the database has one queue, so a call on the database itself deadlocks.
   */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

export interface DatabaseProvider {
  /** Lies in `FileStore.dataDirectory`. */
  readonly userDatabasePath: string;
  /** Creates the file if it is absent, and never replaces an existing one. */
  openUserDatabase(): Promise<Database>;
  /** Opens the bundled `content.db` read-only. */
  openContentDatabase(): Promise<Database>;
}
