import type { SqlRow } from '../../src/db/rows';

export interface ContentTable {
  name: string;
  /** The part of CREATE TABLE between the parentheses. */
  columnDefinitions: string;
  /** camelCase keys map to snake_case columns. */
  rows: SqlRow[];
}
