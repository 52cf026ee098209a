import { listEdges, type Line, type Point } from './geometry';

type Edge = [Point, Point];

/** Adjoining rings have their common edges in opposite directions; the later one is a duplicate. */
function splitDuplicateEdges(rings: Line[]): { distinctEdges: Edge[]; duplicateEdges: Edge[] } {
  const visitedKeys = new Set<string>();
  const distinctEdges: Edge[] = [];
  const duplicateEdges: Edge[] = [];
  for (const [start, end] of rings.flatMap(listEdges)) {
    visitedKeys.add([start, end].join());
    const isDuplicate = visitedKeys.has([end, start].join());
    (isDuplicate ? duplicateEdges : distinctEdges).push([start, end]);
  }
  return { distinctEdges, duplicateEdges };
}

function joinEdges(edges: Edge[]): Line[] {
  const lines: Line[] = [];
  for (const [start, end] of edges) {
    const lastLine = lines.at(-1);
    if (lastLine?.at(-1) === start) lastLine.push(end);
    else lines.push([start, end]);
  }
  return lines;
}

/** Returns each edge of `rings` once, also where two rings share it. */
export function extractAllBorders(rings: Line[]): Line[] {
  return joinEdges(splitDuplicateEdges(rings).distinctEdges);
}

/** Returns each border between two of `rings` once. */
export function extractSharedBorders(rings: Line[]): Line[] {
  return joinEdges(splitDuplicateEdges(rings).duplicateEdges);
}
