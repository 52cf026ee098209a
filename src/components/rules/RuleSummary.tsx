import type { LocalDate } from '../../domain/localTime';
import { getRuleStatus, type SpeciesRule } from '../../domain/speciesRule';
import { useLocale } from '../../hooks/useLocale';
import type { Locale } from '../../i18n/locale';
import { joinParts } from '../../i18n/phrases';
import { formatSizeLimits } from '../../i18n/speciesPhrases';
import { AppText } from '../common/AppText';
import { Row } from '../common/Stack';
import { hasRuleCaveats, RuleCaveatBadges, RuleStatusBadge } from './RuleBadges';

interface DatedRule {
  rule: SpeciesRule | null;
  today: LocalDate;
}

function listLimits(locale: Locale, rule: SpeciesRule | null) {
  const { t, formatSeason } = locale;
  return [
    rule && formatSizeLimits(locale, rule),
    rule?.closedSeason && `${t('rules.closedSeason')} ${formatSeason(rule.closedSeason)}`,
  ];
}

/** The whole rule, for the accessible name of a control that shows it. */
export function describeRuleSummary(locale: Locale, { rule, today }: DatedRule): string {
  const { t, language } = locale;
  return [
    t(`rules.status.${getRuleStatus(rule, today)}`),
    ...listLimits(locale, rule),
    rule?.regionalScope && t(`rules.regional.${rule.regionalScope}`),
    rule?.confidence === 'conflict' && t('rules.conflict'),
    rule?.note?.[language],
  ]
    .filter(Boolean)
    .join(', ');
}

/** The status and caveats as badges. The status `regulated` has none: its limits are shown instead. */
export function RuleBadgeRow({ rule, today }: DatedRule) {
  const status = getRuleStatus(rule, today);
  const hasCaveats = hasRuleCaveats(rule);
  return status === 'regulated' && !hasCaveats ? null : (
    <Row isWrapping gap="xs">
      {status !== 'regulated' && <RuleStatusBadge status={status} />}
      {hasCaveats && <RuleCaveatBadges rule={rule} />}
    </Row>
  );
}

interface RuleSummaryProps extends DatedRule {
  /** Omits the note, except of an unrestricted species, where it is the only restriction. */
  isAbridged?: boolean;
}

/** A rule's badges, limits and note. Put it in a column. */
export function RuleSummary({ rule, today, isAbridged }: RuleSummaryProps) {
  const locale = useLocale();
  const limits = joinParts(listLimits(locale, rule));
  const note = isAbridged && rule?.status !== 'unrestricted' ? null : rule?.note;
  return (
    <>
      <RuleBadgeRow rule={rule} today={today} />
      {limits !== '' && (
        <AppText variant={isAbridged ? 'captionStrong' : 'label'}>{limits}</AppText>
      )}
      {note && <AppText variant="caption">{note[locale.language]}</AppText>}
    </>
  );
}
