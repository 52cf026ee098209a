import { clamp } from './clamp';
import type { Conditions } from './conditions';
import type { MoonPhaseName } from './moon';

export const BASE_POINTS = 50;

const FACTOR_POINTS = {
  stablePressure: 15,
  fastFallingPressure: -15,
  lightWind: 10,
  storm: -10,
  newMoon: 10,
  fullMoon: 10,
  clouds: 5,
};
type FactorName = keyof typeof FACTOR_POINTS;

export interface BiteScore {
  score: number;
  rating: 'poor' | 'fair' | 'good' | 'excellent';
  factors: { name: FactorName; points: number }[];
}

function rateScore(score: number): BiteScore['rating'] {
  if (score >= 65) {
    return score >= 80 ? 'excellent' : 'good';
  }
  return score >= 45 ? 'fair' : 'poor';
}

export function calculateBiteScore(
  { pressure, wind, cloud }: Conditions,
  moonPhase: MoonPhaseName,
): BiteScore {
  const candidates: [FactorName, isMet: boolean][] = [
    ['stablePressure', pressure === 'stable'],
    ['fastFallingPressure', pressure === 'fallingFast'],
    ['lightWind', wind === 'light'],
    ['storm', wind === 'storm'],
    ['newMoon', moonPhase === 'new'],
    ['fullMoon', moonPhase === 'full'],
    ['clouds', cloud === 'cloudy'],
  ];
  const factors = candidates
    .filter(([, isMet]) => isMet)
    .map(([name]) => ({ name, points: FACTOR_POINTS[name] }));
  const total = factors.reduce((sum, factor) => sum + factor.points, BASE_POINTS);
  const score = clamp(total, 0, 100);
  return { score, rating: rateScore(score), factors };
}
