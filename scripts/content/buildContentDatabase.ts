import initSqlJs from 'sql.js';
import { insertRows } from '../../src/db/rows';
import type { SqlExecutor } from '../../src/platform/database';
import type { ContentTable } from './contentTable';
import { createExamConfigTable, readExamFormats } from './examFormatContent';
import { checkQuestions } from './questionChecks';
import { createQuestionTable, readWrittenQuestions, type OfficialCatalog } from './questionContent';
import { createRuleTables, readRuleContent } from './ruleContent';
import { generateRuleQuestions } from './ruleQuestions';
import { createSpeciesTable, readSpeciesContent } from './speciesContent';
import { readWaterTables } from './waterContent';

async function serializeTables(tables: ContentTable[]): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  const executor: SqlExecutor = {
    async execute(sql, parameters) {
      database.run(sql, parameters);
      return [];
    },
  };
  for (const { name, columnDefinitions, rows } of tables) {
    await executor.execute(`CREATE TABLE ${name} (${columnDefinitions})`);
    await insertRows(executor, name, rows);
  }
  return database.export();
}

/** Validates the sources in `contentDirectory` and returns the bytes of `content.db`. */
export async function buildContentDatabase(
  contentDirectory: string,
  catalogs: OfficialCatalog[] = [],
): Promise<Uint8Array> {
  const allSpecies = readSpeciesContent(contentDirectory);
  const speciesIds = allSpecies.map(species => species.id);
  const ruleContent = readRuleContent(contentDirectory, speciesIds);
  const formats = readExamFormats(contentDirectory);
  const questions = [
    ...readWrittenQuestions(contentDirectory, speciesIds),
    ...generateRuleQuestions(allSpecies, ruleContent.rules),
  ];
  checkQuestions(questions, formats);
  return serializeTables([
    createSpeciesTable(allSpecies),
    ...createRuleTables(ruleContent),
    ...readWaterTables(contentDirectory),
    createExamConfigTable(formats),
    createQuestionTable(questions, catalogs),
  ]);
}
