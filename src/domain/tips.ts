import type { Conditions } from './conditions';
import { DAY_MS, type LocalDate } from './localTime';
import type { MoonPhaseName } from './moon';
import { getRuleStatus, type SpeciesRule } from './speciesRule';
import { TIP_IDS, TIP_RULES, type TipId, type TipRule } from './tipRules';

export interface TipContext {
  date: LocalDate;
  moonPhase: MoonPhaseName;
  conditions: Conditions | null;
  tempC: number | null;
  /** The home state's rule, or null if it is unknown. */
  findRule(speciesId: string): SpeciesRule | null;
}

/** False if the tip names a species that is closed, protected or without a known rule. */
export function isTipPermitted(tipId: TipId, { date, findRule }: TipContext): boolean {
  const { speciesId } = TIP_RULES[tipId];
  if (speciesId === undefined) {
    return true;
  }
  const status = getRuleStatus(findRule(speciesId), date);
  return status === 'regulated' || status === 'unrestricted';
}

function matchesValue<Value>(acceptedValues: Value[] | undefined, value: Value): boolean {
  return acceptedValues?.includes(value) ?? true;
}

function matchesContext(rule: TipRule, context: TipContext): boolean {
  const { date, moonPhase, conditions, tempC } = context;
  return (
    matchesValue(rule.pressure, conditions?.pressure) &&
    matchesValue(rule.wind, conditions?.wind) &&
    matchesValue(rule.cloud, conditions?.cloud) &&
    matchesValue(rule.months, Number(date.slice(5, 7))) &&
    (rule.moon === undefined || rule.moon === moonPhase) &&
    (rule.minTempC === undefined || (tempC !== null && tempC >= rule.minTempC)) &&
    (rule.maxTempC === undefined || (tempC !== null && tempC <= rule.maxTempC))
  );
}

/** Storm comes first, then falling pressure, other weather, the moon, and last the season. */
function getPriority({ pressure, wind, cloud, minTempC, maxTempC, moon }: TipRule): number {
  return [
    true,
    moon !== undefined,
    (pressure ?? wind ?? cloud ?? minTempC ?? maxTempC) !== undefined,
    pressure?.includes('falling'),
    wind?.includes('storm'),
  ].lastIndexOf(true);
}

/** Rotates by date through the matching tips of the highest priority. */
export function selectTip(context: TipContext, excludedTipId?: string): TipId {
  const matchingIds = TIP_IDS.filter(
    id =>
      id !== excludedTipId && isTipPermitted(id, context) && matchesContext(TIP_RULES[id], context),
  );
  const topPriority = Math.max(...matchingIds.map(id => getPriority(TIP_RULES[id])));
  const candidateIds = matchingIds.filter(id => getPriority(TIP_RULES[id]) === topPriority);
  const tipId = candidateIds[(Date.parse(context.date) / DAY_MS) % candidateIds.length];
  if (tipId === undefined) {
    throw new Error(`No tip matches date ${context.date}`);
  }
  return tipId;
}
