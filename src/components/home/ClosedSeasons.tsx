import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalDate } from '../../domain/localTime';
import type { StateCode } from '../../domain/region';
import { OUTLOOK_DAY_COUNT } from '../../domain/seasonOutlook';
import type { SpeciesRule } from '../../domain/speciesRule';
import { useAppNavigation, useTabLinks } from '../../hooks/useAppNavigation';
import { useSeasonOutlook } from '../../hooks/useConditions';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocale } from '../../hooks/useLocale';
import { useGermanHomeState } from '../../hooks/useSettings';
import { useSpeciesNames } from '../../hooks/useSpecies';
import { formatInState } from '../../i18n/phrases';
import { getAuthorityNotice } from '../../i18n/rulePhrases';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Callout } from '../common/Callout';
import { Card, Divider } from '../common/Card';
import { Icon } from '../common/Icon';
import { Section } from '../common/Section';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { hasRuleCaveats, RuleCaveatBadges } from '../rules/RuleBadges';
import { SpeciesPicture } from '../species/SpeciesPicture';

function SeasonRow({ rule, description }: { rule: SpeciesRule; description: string }) {
  const navigation = useAppNavigation();
  const { speciesId, stateCode } = rule;
  const name = useSpeciesNames()(speciesId);
  const isCompact = useIsCompactLayout();
  return (
    <Touchable
      onPress={() => navigation.navigate('SpeciesDetail', { speciesId, stateCode })}
      style={styles.row}
    >
      {!isCompact && <SpeciesPicture speciesId={speciesId} style={styles.picture} />}
      <Column isFlexible>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="secondary">{description}</AppText>
        {hasRuleCaveats(rule) && (
          <Row gap="xs" isWrapping style={styles.caveats}>
            <RuleCaveatBadges rule={rule} />
          </Row>
        )}
      </Column>
      <Icon name="chevron-right" size={22} color="onSurfaceMuted" />
    </Touchable>
  );
}

function OutlookCard({ stateCode, today }: { stateCode: StateCode; today: LocalDate }) {
  const { t, formatDate } = useLocale();
  const getSpeciesName = useSpeciesNames();
  const { closures, changes, unknownSpeciesIds } = useSeasonOutlook(stateCode, today);
  return (
    <Card>
      <Column gap="sm">
        <Row>
          <Icon name="cancel" size={18} color="error" />
          <AppText variant="label">{t('home.seasons.closedNow')}</AppText>
        </Row>
        {closures.length === 0 && (
          <AppText variant="secondary">{t('home.seasons.noneClosed')}</AppText>
        )}
        {closures.map(({ rule, lastDay }) => (
          <SeasonRow
            key={rule.speciesId}
            rule={rule}
            description={
              lastDay
                ? t('home.seasons.until', { date: formatDate(lastDay, 'dayMonth') })
                : t('rules.check.protected')
            }
          />
        ))}
      </Column>
      <Divider />
      <Column gap="sm">
        <Row>
          <Icon name="calendar-clock-outline" size={18} color="info" />
          <AppText variant="label">
            {t('home.seasons.upcoming', { dayCount: OUTLOOK_DAY_COUNT })}
          </AppText>
        </Row>
        {changes.length === 0 && (
          <AppText variant="secondary">{t('home.seasons.noChanges')}</AppText>
        )}
        {changes.map(({ rule, kind, date }) => (
          <SeasonRow
            key={`${rule.speciesId}/${kind}`}
            rule={rule}
            description={t(`home.seasons.${kind}`, { date: formatDate(date, 'dayMonth') })}
          />
        ))}
      </Column>
      <Divider />
      {unknownSpeciesIds.length > 0 && (
        <AppText variant="caption">
          {t('home.seasons.unknown', { species: unknownSpeciesIds.map(getSpeciesName).join(', ') })}
        </AppText>
      )}
      <AppText variant="caption" color="warning">
        {getAuthorityNotice(t, stateCode)}
      </AppText>
    </Card>
  );
}

export const ClosedSeasons = memo(function ClosedSeasons({ today }: { today: LocalDate }) {
  const locale = useLocale();
  const { t } = locale;
  const { openGuide } = useTabLinks();
  const stateCode = useGermanHomeState();
  if (!stateCode) {
    return (
      <Callout
        tone="neutral"
        title={t('home.seasons.titleAbroad')}
        message={t('rules.check.noStateMessage')}
      />
    );
  }
  const action = {
    label: t('home.seasons.guide'),
    accessibilityLabel: t('home.seasons.openGuide'),
    onPress: () => openGuide({ stateCode }),
  };
  return (
    <Section
      title={t('home.seasons.title', { inState: formatInState(locale, stateCode) })}
      action={action}
    >
      <OutlookCard stateCode={stateCode} today={today} />
    </Section>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  picture: { width: 64, height: 42, borderRadius: RADIUS.badge + 2 },
  caveats: { marginTop: SPACING.xs },
});
