import path from 'node:path';

const BYTES_PER_MB = 1_000_000;

/** Returns those of a source map's absolute `sources` that are development or test code. */
export function findDevelopmentSources(root: string, sources: string[]): string[] {
  return sources
    .map(source => path.relative(root, source).replaceAll(path.sep, '/'))
    .filter(source => /^(dev|test)\/|^src\/(.+\/)?__tests__\//.test(source));
}

/** Returns a line for the report; throws if `sizeBytes` exceeds `limitMb`. */
export function checkSize(label: string, sizeBytes: number, limitMb: number): string {
  const sizeMb = sizeBytes / BYTES_PER_MB;
  const description = `${label}: ${sizeMb.toFixed(2)} MB`;
  if (sizeMb > limitMb) throw new Error(`${description} exceeds the limit of ${limitMb} MB.`);
  return `${description} (limit ${limitMb} MB)`;
}
