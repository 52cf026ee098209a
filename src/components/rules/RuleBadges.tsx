import type { RuleStatus, SpeciesRule } from '../../domain/speciesRule';
import { useLocale } from '../../hooks/useLocale';
import type { Tone } from '../../theme/colors';
import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';

/** No status is green: the app never says that a fish may be kept. */
const STATUS_APPEARANCES: Record<RuleStatus, { tone: Tone; icon: IconName }> = {
  protected: { tone: 'error', icon: 'shield-alert-outline' },
  closed: { tone: 'error', icon: 'cancel' },
  regulated: { tone: 'neutral', icon: 'ruler' },
  unrestricted: { tone: 'neutral', icon: 'information-outline' },
  unknown: { tone: 'warning', icon: 'help-circle-outline' },
};

export function RuleStatusBadge({ status }: { status: RuleStatus }) {
  const { t } = useLocale();
  return <Badge label={t(`rules.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

export function hasRuleCaveats(rule: SpeciesRule | null): boolean {
  return Boolean(rule?.regionalScope) || rule?.confidence === 'conflict';
}

/** Marks a regional rule and conflicting sources. Put it in a wrapping row. */
export function RuleCaveatBadges({ rule }: { rule: SpeciesRule | null }) {
  const { t } = useLocale();
  return (
    <>
      {rule?.regionalScope && (
        <Badge
          tone="info"
          icon="map-marker-radius-outline"
          label={t(`rules.regional.${rule.regionalScope}`)}
        />
      )}
      {rule?.confidence === 'conflict' && (
        <Badge tone="warning" icon="scale-unbalanced" label={t('rules.conflict')} />
      )}
    </>
  );
}
