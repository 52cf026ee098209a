declare module 'lineclip' {
  export function clipPolygon(ring: number[][], bounds: readonly number[]): number[][];
}
