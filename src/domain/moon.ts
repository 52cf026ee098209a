import { DAY_MS } from './localTime';

const SYNODIC_MONTH_DAYS = 29.53;
const REFERENCE_NEW_MOON_MS = Date.parse('2000-01-06T18:14:00Z');
const NEW_OR_FULL_WINDOW_DAYS = 2;
const QUARTER_WINDOW_DAYS = 1;

export type MoonPhaseName =
  | 'new'
  | 'waxingCrescent'
  | 'firstQuarter'
  | 'waxingGibbous'
  | 'full'
  | 'waningGibbous'
  | 'lastQuarter'
  | 'waningCrescent';

export interface MoonPhase {
  /** `new` and `full` cover the two days on either side that count for the bite score. */
  name: MoonPhaseName;
  /** 0 at new moon, half a synodic month at full moon. */
  daysFromNewMoon: number;
  isWaxing: boolean;
  illuminatedFraction: number;
}

function getPhaseName(daysFromNewMoon: number, isWaxing: boolean): MoonPhaseName {
  if (daysFromNewMoon <= NEW_OR_FULL_WINDOW_DAYS) {
    return 'new';
  }
  if (SYNODIC_MONTH_DAYS / 2 - daysFromNewMoon <= NEW_OR_FULL_WINDOW_DAYS) {
    return 'full';
  }
  const daysFromQuarter = daysFromNewMoon - SYNODIC_MONTH_DAYS / 4;
  if (Math.abs(daysFromQuarter) <= QUARTER_WINDOW_DAYS) {
    return isWaxing ? 'firstQuarter' : 'lastQuarter';
  }
  return `${isWaxing ? 'waxing' : 'waning'}${daysFromQuarter < 0 ? 'Crescent' : 'Gibbous'}`;
}

export function calculateMoonPhase(timeMs: number): MoonPhase {
  const lunationCount = (timeMs - REFERENCE_NEW_MOON_MS) / DAY_MS / SYNODIC_MONTH_DAYS;
  const cycleOffset = lunationCount - Math.round(lunationCount);
  const daysFromNewMoon = Math.abs(cycleOffset) * SYNODIC_MONTH_DAYS;
  const isWaxing = cycleOffset >= 0;
  return {
    name: getPhaseName(daysFromNewMoon, isWaxing),
    daysFromNewMoon,
    isWaxing,
    illuminatedFraction: (1 - Math.cos(2 * Math.PI * cycleOffset)) / 2,
  };
}
