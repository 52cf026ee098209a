import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { parseDocument } from 'yaml';
import { z } from 'zod';

/** A fault in an editable source. Its message names the file and the field. */
export class ContentError extends Error {
  constructor(location: string, cause: string) {
    super(`${location}: ${cause}`);
  }
}

export const textSchema = z.string().trim().min(1);
export const localizedTextSchema = z.object({ de: textSchema, en: textSchema }).strict();
export const numberCellSchema = textSchema.transform(Number).pipe(z.number());

/** An empty CSV cell becomes null. */
export function allowEmptyCell<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(cell => (cell === '' ? null : cell), schema.nullable());
}

function validateContent<Value>(location: string, schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    const causes = result.error.issues.map(
      issue => `${z.core.toDotPath(issue.path) || '(root)'}: ${issue.message}`,
    );
    throw new ContentError(location, causes.join('; '));
  }
  return result.data;
}

/** Also reads JSON, which is a subset of YAML. */
export function readYamlFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  const document = parseDocument(readFileSync(filePath, 'utf8'));
  if (document.errors[0]) {
    throw new ContentError(filePath, document.errors[0].message);
  }
  return validateContent(filePath, schema, document.toJS());
}

export function readCsvFile<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const { data, errors } = Papa.parse(readFileSync(filePath, 'utf8'), {
    header: true,
    skipEmptyLines: 'greedy',
  });
  if (errors[0]) {
    throw new ContentError(`${filePath}, row ${(errors[0].row ?? 0) + 1}`, errors[0].message);
  }
  return data.map((row, index) => validateContent(`${filePath}, row ${index + 1}`, rowSchema, row));
}
