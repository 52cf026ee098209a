import type { Localized } from './language';
import type { LocalDate } from './localTime';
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

/** 29 February counts as 28 February, so a season "until the end of February" includes it. */
export function isInClosedSeason({ from, to }: ClosedSeason, date: LocalDate): boolean {
  const monthDay = date.slice(5).replace('02-29', '02-28');
  return from > to ? monthDay >= from || monthDay <= to : monthDay >= from && monthDay <= to;
}

export type RuleStatus = SpeciesRule['status'] | 'closed' | 'unknown';

export function getRuleStatus(rule: SpeciesRule | null, date: LocalDate): RuleStatus {
  if (!rule) {
    return 'unknown';
  }
  return rule.closedSeason && isInClosedSeason(rule.closedSeason, date) ? 'closed' : rule.status;
}

export function isProtectedOrClosed(status: RuleStatus): boolean {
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
