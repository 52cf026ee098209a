import type { Localized } from './language';
import { DAY_MS, type LocalDate } from './localTime';
import type { StateCode } from './region';

/** Both days are `MM-DD` and inclusive. The season wraps the year end when `from` is after `to`. */
export interface ClosedSeason {
  from: string;
  to: string;
}

export interface SpeciesRule {
  speciesId: string;
  stateCode: StateCode;
  status: 'regulated' | 'protected' | 'unrestricted';
  closedSeason: ClosedSeason | null;
  minSizeCm: number | null;
  maxSizeCm: number | null;
  note: Localized | null;
  /** What holds only in some waters: the whole rule, or only its closed season. */
  regionalScope: 'all' | 'season' | null;
  confidence: 'statute' | 'corroborated' | 'single' | 'conflict';
  sourceIds: string[];
}

/** Superseded and rejected sources are on record, but the guide does not cite them. */
export const CITED_SOURCE_KINDS = [
  'statute-portal',
  'statute-mirror',
  'statute-copy',
  'authority',
  'secondary',
  'transcript',
] as const;

export interface RuleSource {
  id: string;
  title: string;
  kind: (typeof CITED_SOURCE_KINDS)[number];
  lawVersionDate: LocalDate | null;
}

/** 29 February counts as 28 February, so a season "until the end of February" includes it. */
export function toMonthDay(date: LocalDate): string {
  return date.slice(5).replace('02-29', '02-28');
}

export function isInClosedSeason({ from, to }: ClosedSeason, date: LocalDate): boolean {
  const monthDay = toMonthDay(date);
  return from > to ? monthDay >= from || monthDay <= to : monthDay >= from && monthDay <= to;
}

export type RuleStatus = SpeciesRule['status'] | 'closed' | 'unknown';

export function getRuleStatus(rule: SpeciesRule | null, date: LocalDate): RuleStatus {
  if (!rule) {
    return 'unknown';
  }
  return rule.closedSeason && isInClosedSeason(rule.closedSeason, date) ? 'closed' : rule.status;
}

export function isProtectedOrClosed(status: RuleStatus | null): status is 'protected' | 'closed' {
  return status === 'protected' || status === 'closed';
}

export type RuleFinding =
  | { kind: 'unknown' | 'protected' | 'closed' }
  | { kind: 'belowMinimum' | 'aboveMaximum'; differenceCm: number };

/** Lists what speaks against keeping a fish. An empty list does not mean that keeping is legal. */
export function evaluateCatchRules(
  rule: SpeciesRule | null,
  { lengthCm, date }: { lengthCm: number | null; date: LocalDate },
): RuleFinding[] {
  const findings: RuleFinding[] = [];
  const status = getRuleStatus(rule, date);
  if (status === 'unknown' || status === 'protected' || status === 'closed') {
    findings.push({ kind: status });
  }
  if (rule && lengthCm !== null) {
    if (rule.minSizeCm !== null && lengthCm < rule.minSizeCm) {
      findings.push({ kind: 'belowMinimum', differenceCm: rule.minSizeCm - lengthCm });
    }
    if (rule.maxSizeCm !== null && lengthCm > rule.maxSizeCm) {
      findings.push({ kind: 'aboveMaximum', differenceCm: lengthCm - rule.maxSizeCm });
    }
  }
  return findings;
}

const COMMON_YEAR_DAY_COUNT = 365;

function getDayIndex(monthDay: string): number {
  return (Date.parse(`2001-${monthDay}`) - Date.parse('2001-01-01')) / DAY_MS;
}

/** The position of a day's start in a common year, from 0 to 1. */
export function getYearFraction(monthDay: string): number {
  return getDayIndex(monthDay) / COMMON_YEAR_DAY_COUNT;
}

/** The parts of the year, from 0 to 1, that the season covers: two if it wraps the year end. */
export function getSeasonSegments({ from, to }: ClosedSeason): { start: number; end: number }[] {
  const start = getYearFraction(from);
  const end = (getDayIndex(to) + 1) / COMMON_YEAR_DAY_COUNT;
  return from > to
    ? [
        { start: 0, end },
        { start, end: 1 },
      ]
    : [{ start, end }];
}
