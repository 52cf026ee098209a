import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseDocument } from 'yaml';
import { z } from 'zod';

import { MAXIMUM_MARKER_COUNT } from './markers/drawMarkers';
import { type Anchor, anchorSchema, type Drawing, drawingSchema } from './schema/drawingSchema';

export interface IllustrationInput {
  speciesId: string;
  drawing: Drawing;
  /** Marker n points at the nth anchor. */
  anchors: Anchor[];
}

const speciesSchema = z.object({
  features: z.array(z.object({ anchor: anchorSchema })).max(MAXIMUM_MARKER_COUNT),
});

function readYamlFile<T>(filePath: string, schema: z.ZodType<T>): T {
  const document = parseDocument(readFileSync(filePath, 'utf8'));
  const [syntaxError] = document.errors;
  if (syntaxError) throw new Error(`${filePath}: ${syntaxError.message}`);
  const result = schema.safeParse(document.toJS());
  if (result.success) return result.data;
  const messages = result.error.issues.map(
    issue => `${filePath}: ${z.core.toDotPath(issue.path) || '(root)'}: ${issue.message}`,
  );
  throw new Error(messages.join('\n'));
}

export function getInputPaths(contentDirectory: string, speciesId: string) {
  return {
    drawingPath: path.join(contentDirectory, 'illustrations', `${speciesId}.yaml`),
    speciesPath: path.join(contentDirectory, 'species', `${speciesId}.yaml`),
  };
}

export function readInput(contentDirectory: string, speciesId: string): IllustrationInput {
  const { drawingPath, speciesPath } = getInputPaths(contentDirectory, speciesId);
  const drawing = readYamlFile(drawingPath, drawingSchema);
  const { features } = readYamlFile(speciesPath, speciesSchema);
  return { speciesId, drawing, anchors: features.map(feature => feature.anchor) };
}
