import path from 'node:path';
import { z } from 'zod';
import { EXTRA_PARTS, type ExamFormat } from '../../src/domain/exam/examFormat';
import { STUDY_AREAS } from '../../src/domain/exam/question';
import { STATE_CODES } from '../../src/domain/region';
import { sumBy } from '../../src/domain/sumBy';
import {
  allowEmptyCell,
  ContentError,
  numberCellSchema,
  readCsvFile,
  textSchema,
} from './contentFiles';
import type { ContentTable } from './contentTable';

const countSchema = numberCellSchema.pipe(z.int().nonnegative());

const areaRowSchema = z
  .object({
    state: z.enum(STATE_CODES),
    name: textSchema,
    questionCount: countSchema,
    minCorrect: countSchema,
    studyAreaCounts: textSchema
      .transform(cell => cell.split(';').map(pair => pair.split(':')))
      .pipe(z.array(z.tuple([z.enum(STUDY_AREAS), countSchema])))
      .transform(pairs => pairs.map(([areaKey, count]) => ({ areaKey, count }))),
  })
  .refine(row => sumBy(row.studyAreaCounts, quota => quota.count) === row.questionCount, {
    path: ['studyAreaCounts'],
    message: 'must add up to questionCount',
  });

function createFormatRowSchema(sourceIds: string[]) {
  return z.object({
    state: z.enum(STATE_CODES),
    minutes: countSchema,
    minCorrectTotal: countSchema,
    extraPart: allowEmptyCell(z.enum(EXTRA_PARTS)),
    hasMultipleAnswers: z.stringbool(),
    unconfirmedPart: allowEmptyCell(z.enum(['format', 'passRule'])),
    sourceIds: textSchema
      .transform(cell => cell.split(';'))
      .pipe(z.array(z.enum(sourceIds, 'is not in sources.csv'))),
  });
}

export function readExamFormats(contentDirectory: string): ExamFormat[] {
  const resolvePath = (fileName: string) => path.join(contentDirectory, 'exam', fileName);
  const sourceIds = readCsvFile(resolvePath('sources.csv'), z.object({ id: textSchema })).map(
    source => source.id,
  );
  const formatRows = readCsvFile(resolvePath('formats.csv'), createFormatRowSchema(sourceIds));
  const areaRows = readCsvFile(resolvePath('areas.csv'), areaRowSchema);

  return STATE_CODES.map(stateCode => {
    const row = formatRows.find(({ state }) => state === stateCode);
    const areas = areaRows.flatMap(({ state, ...area }) => (state === stateCode ? [area] : []));
    if (!row || areas.length === 0) {
      throw new ContentError(
        resolvePath(row ? 'areas.csv' : 'formats.csv'),
        `state ${stateCode} has no row`,
      );
    }
    return {
      stateCode,
      areas,
      questionCount: sumBy(areas, area => area.questionCount),
      minutes: row.minutes,
      minCorrectTotal: row.minCorrectTotal,
      extraPart: row.extraPart,
      hasMultipleAnswers: row.hasMultipleAnswers,
      unconfirmedPart: row.unconfirmedPart,
    };
  });
}

export function createExamConfigTable(formats: ExamFormat[]): ContentTable {
  return {
    name: 'exam_config',
    columnDefinitions: `state TEXT PRIMARY KEY, question_count INTEGER, minutes INTEGER,
      min_correct_total INTEGER, areas TEXT, extra_part TEXT, has_multiple_answers INTEGER,
      unconfirmed_part TEXT`,
    rows: formats.map(({ stateCode, ...format }) => ({
      ...format,
      state: stateCode,
      areas: JSON.stringify(format.areas),
      hasMultipleAnswers: Number(format.hasMultipleAnswers),
    })),
  };
}
