import type { Species } from './species';

const MIN_CONFIDENCE = 0.4;
const CANDIDATE_COUNT = 3;

export interface ScanCandidate {
  speciesId: string;
  /** The model's probability, from 0 to 1. It is not renormalised over the candidates. */
  confidence: number;
}

export interface ScanResult {
  verdict: 'identified' | 'uncertain' | 'noFish' | 'unreadable';
  /** The most probable first. Empty for `noFish` and `unreadable`. */
  candidates: ScanCandidate[];
}

/** `predictions` are sorted by confidence. A label of no species stands for anything but a fish. */
export function interpretPredictions(
  predictions: { label: string; confidence: number }[],
  allSpecies: Pick<Species, 'id' | 'modelLabel'>[],
): ScanResult {
  const [topPrediction] = predictions;
  if (!topPrediction) {
    return { verdict: 'unreadable', candidates: [] };
  }
  const speciesIdsByLabel = new Map(allSpecies.map(({ id, modelLabel }) => [modelLabel, id]));
  const isConfident = topPrediction.confidence >= MIN_CONFIDENCE;
  if (isConfident && !speciesIdsByLabel.has(topPrediction.label)) {
    return { verdict: 'noFish', candidates: [] };
  }
  const candidates = predictions.flatMap(({ label, confidence }) => {
    const speciesId = speciesIdsByLabel.get(label);
    return speciesId ? [{ speciesId, confidence }] : [];
  });
  return {
    verdict: isConfident ? 'identified' : 'uncertain',
    candidates: candidates.slice(0, CANDIDATE_COUNT),
  };
}
