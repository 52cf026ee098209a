import { hasCoastalWaters, type StateCode } from '../domain/region';
import type { RuleFinding, SpeciesRule } from '../domain/speciesRule';
import type { Locale } from './locale';
import { formatInState, joinParts } from './phrases';

export function getAuthorityNotice(t: Locale['t'], stateCode: StateCode | null): string {
  return t(hasCoastalWaters(stateCode) ? 'rules.coastalAuthorityNotice' : 'rules.authorityNotice');
}

export function describeFinding({ t, formatLength }: Locale, finding: RuleFinding): string {
  const difference = 'differenceCm' in finding ? formatLength(finding.differenceCm) : '';
  return t(`rules.check.${finding.kind}`, { difference });
}

/** One sentence that says what the state's rule shows. */
export function describeRule(
  locale: Locale,
  rule: SpeciesRule | null,
  species: string,
  stateCode: StateCode,
): string {
  const { t, formatLength, formatSeason } = locale;
  const inState = formatInState(locale, stateCode);
  if (rule?.status !== 'regulated') {
    return t(`rules.check.${rule?.status ?? 'unknown'}Message`, { species, inState });
  }
  const { minSizeCm, maxSizeCm, closedSeason } = rule;
  const limits = joinParts([
    minSizeCm !== null && t('rules.check.minimumSize', { size: formatLength(minSizeCm) }),
    maxSizeCm !== null && t('rules.check.maximumSize', { size: formatLength(maxSizeCm) }),
    closedSeason && t('rules.check.closedSeason', { season: formatSeason(closedSeason) }),
  ]);
  return t('rules.check.limitsMessage', { species, inState, limits });
}
