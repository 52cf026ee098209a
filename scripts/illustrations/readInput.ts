import path from 'node:path';

import { z } from 'zod';
import { readYamlFile } from '../content/contentFiles';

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
