import { StyleSheet } from 'react-native';
import { STATE_CODES, type StateCode } from '../../domain/region';
import type { SpeciesRule } from '../../domain/speciesRule';
import { useToday } from '../../hooks/useClock';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { useRuntime } from '../../hooks/useRuntime';
import { useSpeciesNames } from '../../hooks/useSpecies';
import { describeRule } from '../../i18n/rulePhrases';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Callout } from '../common/Callout';
import { Card, Divider } from '../common/Card';
import { FigureStrip } from '../common/FigureStrip';
import { ListRow } from '../common/ListRow';
import { RegionPicker } from '../common/RegionPicker';
import { ScrollContent } from '../common/Screen';
import { Sheet } from '../common/Sheet';
import { Column, Row } from '../common/Stack';
import { CoastWarning } from './CoastWarning';
import { NoStateNotice } from './NoStateNotice';
import { hasRuleCaveats, RuleCaveatBadges } from './RuleBadges';
import { RuleSourcesRow } from './RuleSourcesRow';
import { StateRuleTable } from './StateRuleTable';
import { YearBar } from './YearBar';

const CALLOUT_APPEARANCES = {
  protected: { tone: 'error', icon: 'shield-alert-outline' },
  unrestricted: { tone: 'neutral', icon: 'information-outline' },
  unknown: { tone: 'warning', icon: 'help-circle-outline' },
} as const;

function RuleLimits({ rule: { closedSeason, minSizeCm, maxSizeCm } }: { rule: SpeciesRule }) {
  const { t, formatLength, formatSeason } = useLocale();
  const today = useToday();
  const figures = [
    {
      label: t('rules.closedSeason'),
      value: closedSeason ? formatSeason(closedSeason) : t('species.rule.none'),
    },
    {
      label: t('rules.minimumSize'),
      value: minSizeCm === null ? t('species.rule.none') : formatLength(minSizeCm),
    },
  ];
  if (maxSizeCm !== null) {
    figures.push({ label: t('rules.maximumSize'), value: formatLength(maxSizeCm) });
  }
  return (
    <>
      <FigureStrip figures={figures} />
      {closedSeason && <YearBar season={closedSeason} today={today} />}
    </>
  );
}

function StateRule({ speciesId, stateCode }: { speciesId: string; stateCode: StateCode }) {
  const locale = useLocale();
  const speciesName = useSpeciesNames()(speciesId);
  const rule = useRuntime().catalog.findRule(speciesId, stateCode);
  const status = rule?.status ?? 'unknown';
  return (
    <>
      {rule && status === 'regulated' && <RuleLimits rule={rule} />}
      {status !== 'regulated' && (
        <Callout
          {...CALLOUT_APPEARANCES[status]}
          title={describeRule(locale, rule, speciesName, stateCode)}
        />
      )}
      {hasRuleCaveats(rule) && (
        <Row isWrapping>
          <RuleCaveatBadges rule={rule} />
        </Row>
      )}
      {rule?.note && <AppText variant="secondary">{rule.note[locale.language]}</AppText>}
      <CoastWarning stateCode={stateCode} />
    </>
  );
}

interface RuleCardProps {
  speciesId: string;
  stateCode: StateCode | null;
  onChangeState(stateCode: StateCode): void;
}

export function RuleCard({ speciesId, stateCode, onChangeState }: RuleCardProps) {
  const { t } = useLocale();
  const { catalog } = useRuntime();
  const speciesName = useSpeciesNames()(speciesId);
  const tableSheet = useModal();
  const isCompactLayout = useIsCompactLayout();
  const rule = stateCode && catalog.findRule(speciesId, stateCode);

  function selectState(selectedCode: StateCode) {
    tableSheet.close();
    onChangeState(selectedCode);
  }

  return (
    <Card style={[styles.card, isCompactLayout && styles.compactCard]}>
      <Row isWrapping style={styles.heading}>
        <AppText role="heading" variant="heading">
          {t('species.rule.title')}
        </AppText>
        <RegionPicker codes={STATE_CODES} value={stateCode} onChange={onChangeState} />
      </Row>
      {stateCode ? <StateRule speciesId={speciesId} stateCode={stateCode} /> : <NoStateNotice />}
      <Column>
        <Divider />
        <ListRow icon="table" title={t('species.rule.allStates')} onPress={tableSheet.open} />
        {rule && <Divider />}
        {rule && <RuleSourcesRow rule={rule} />}
        <Sheet title={speciesName} {...tableSheet.modalProps}>
          <ScrollContent>
            <AppText variant="caption" color="warning">
              {t('rules.coastalAuthorityNotice')}
            </AppText>
            <StateRuleTable speciesId={speciesId} selectedCode={stateCode} onSelect={selectState} />
          </ScrollContent>
        </Sheet>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingBottom: 0 },
  // Leaves room for the longest state name.
  compactCard: { paddingHorizontal: SPACING.sm },
  heading: { justifyContent: 'space-between', marginBottom: -SPACING.xs },
});
