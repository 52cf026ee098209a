/** A rectangle in pixels, given by its centre. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const CELL_SIZE_PX = 128;
/** Exceeds the number of cells per row at the highest zoom. */
const ROW_STRIDE = 2 ** 16;

function listCellKeys({ x, y, width, height }: Box): number[] {
  const getCell = (px: number) => Math.floor(px / CELL_SIZE_PX);
  const keys = [];
  for (let row = getCell(y - height / 2); row <= getCell(y + height / 2); row++) {
    for (let column = getCell(x - width / 2); column <= getCell(x + width / 2); column++) {
      keys.push(row * ROW_STRIDE + column);
    }
  }
  return keys;
}

function isOverlapping(a: Box, b: Box): boolean {
  return (
    Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height
  );
}

/** Tracks which rectangles of one zoom level are occupied. */
export class CollisionGrid {
  private readonly cells = new Map<number, Box[]>();

  constructor(occupiedBoxes: Box[]) {
    for (const box of occupiedBoxes) this.occupy(box);
  }

  private isFree(box: Box): boolean {
    return !listCellKeys(box).some(key =>
      this.cells.get(key)?.some(other => isOverlapping(box, other)),
    );
  }

  occupy(box: Box): void {
    for (const key of listCellKeys(box)) {
      const boxes = this.cells.get(key);
      if (boxes) boxes.push(box);
      else this.cells.set(key, [box]);
    }
  }

  /** Occupies the box of the first candidate that is free, and returns that candidate. */
  occupyFirstFree<Candidate>(
    candidates: readonly Candidate[],
    getBox: (candidate: Candidate) => Box,
  ): Candidate | undefined {
    const candidate = candidates.find(item => this.isFree(getBox(item)));
    if (candidate !== undefined) this.occupy(getBox(candidate));
    return candidate;
  }
}
