import { createUniformSpline } from '../math/interpolation';
import { createPath, type Path, type Point, projectPoint } from '../math/point';
import type { Drawing } from '../schema/drawingSchema';
import { type Body, createBody } from './body';
import { createFins, type Fin } from './fins';

export interface Spine {
  base: Point;
  tip: Point;
  color: string;
}

export interface Fish {
  drawing: Drawing;
  body: Body;
  fins: Fin[];
  spines: Spine[];
  /** The line between the jaws, from the front to the corner. */
  mouthLine: Path;
  seed: number;
}

function createSpines(drawing: Drawing, body: Body): Spine[] {
  return drawing.spines.flatMap(({ positions, lengths, edge, color }) => {
    const getLength = createUniformSpline(lengths);
    return positions.map((x, index) => {
      const base = body.getPoint(x, edge === 'back' ? 0.01 : 0.96);
      const length = getLength(index / Math.max(1, positions.length - 1));
      return { base, tip: projectPoint(base, edge === 'back' ? -62 : 42, length), color };
    });
  });
}

function createMouthLine({ mouth }: Drawing, body: Body): Path {
  if (mouth.type === 'disc') return () => mouth.center;
  const front = body.getPoint(mouth.setback, mouth.type === 'superior' ? 0 : 1);
  const [cornerX, cornerY] = mouth.corner;
  const middle: Point = [(front[0] + cornerX) / 2, (front[1] + cornerY) / 2 - mouth.arch];
  return createPath([front, middle, mouth.corner]);
}

export function createFish(drawing: Drawing, seed: number): Fish {
  const body = createBody(drawing);
  return {
    drawing,
    body,
    fins: createFins(drawing.fins, body),
    spines: createSpines(drawing, body),
    mouthLine: createMouthLine(drawing, body),
    seed,
  };
}
