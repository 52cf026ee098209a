import { StyleSheet } from 'react-native';
import { getRuleStatus, type SpeciesRule } from '../../domain/speciesRule';
import type { LocalDate } from '../../domain/localTime';
import { useLocale } from '../../hooks/useLocale';
import type { Locale } from '../../i18n/locale';
import { formatSizeLimits } from '../../i18n/speciesPhrases';
import { Badge } from '../common/Badge';
import { Row } from '../common/Stack';
import { RuleCaveatBadges, RuleStatusBadge } from './RuleBadges';

interface RuleSummaryProps {
  rule: SpeciesRule | null;
  today: LocalDate;
}

/** What `RuleSummary` shows, for the accessible name of a control that contains it. */
export function describeRuleSummary(locale: Locale, { rule, today }: RuleSummaryProps): string {
  const { t, formatSeason } = locale;
  return [
    t(`rules.status.${getRuleStatus(rule, today)}`),
    rule && formatSizeLimits(locale, rule),
    rule?.closedSeason && `${t('rules.closedSeason')} ${formatSeason(rule.closedSeason)}`,
    rule?.regionalScope && t(`rules.regional.${rule.regionalScope}`),
    rule?.confidence === 'conflict' && t('rules.conflict'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** A rule as badges. While limits apply, the limits stand in place of the status. */
export function RuleSummary({ rule, today }: RuleSummaryProps) {
  const locale = useLocale();
  const status = getRuleStatus(rule, today);
  const sizeLimits = rule && formatSizeLimits(locale, rule);
  return (
    <Row isWrapping gap="xs" style={styles.badges}>
      {status !== 'regulated' && <RuleStatusBadge status={status} />}
      {sizeLimits && <Badge icon="ruler" label={sizeLimits} />}
      {rule?.closedSeason && (
        <Badge icon="calendar-remove-outline" label={locale.formatSeason(rule.closedSeason)} />
      )}
      <RuleCaveatBadges rule={rule} />
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { flexShrink: 1 } });
