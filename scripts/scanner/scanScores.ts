import type { ScanResult } from '../../src/domain/scanResult';

export interface LabelledScan {
  expectedId: string;
  result: ScanResult;
}

function getRank({ expectedId, result }: LabelledScan): number {
  return result.candidates.findIndex(({ speciesId }) => speciesId === expectedId);
}

export function isShown({ result }: LabelledScan): boolean {
  return result.verdict === 'identified';
}

/** Null for an empty list. */
function calculateFraction(scans: LabelledScan[], matches: (scan: LabelledScan) => boolean) {
  return scans.length === 0
    ? null
    : Number((scans.filter(matches).length / scans.length).toFixed(4));
}

/** Scores the candidates that the app lists: a fish that it takes for a non-fish is a miss. */
export function scoreScans(fishScans: LabelledScan[]) {
  const isFirst = (scan: LabelledScan) => getRank(scan) === 0;
  return {
    top1: calculateFraction(fishScans, isFirst),
    top3: calculateFraction(fishScans, scan => getRank(scan) >= 0),
    shownRate: calculateFraction(fishScans, isShown),
    shownPrecision: calculateFraction(fishScans.filter(isShown), isFirst),
  };
}
