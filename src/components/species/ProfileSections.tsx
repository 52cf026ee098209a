import { View } from 'react-native';
import type { StateCode } from '../../domain/region';
import type { Species, SpeciesProfile } from '../../domain/species';
import { isProtectedOrClosed } from '../../domain/speciesRule';
import { useLocale } from '../../hooks/useLocale';
import { useRuleStatuses } from '../../hooks/useRules';
import { formatInState } from '../../i18n/phrases';
import { formatLengthRange, formatSpeciesWeight } from '../../i18n/speciesPhrases';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Callout } from '../common/Callout';
import { Card, Divider } from '../common/Card';
import { FigureStrip } from '../common/FigureStrip';
import { Icon } from '../common/Icon';
import { Section } from '../common/Section';
import { Column, Row } from '../common/Stack';
import { SpeciesPlate } from './SpeciesPlate';

export interface ProfileSectionProps {
  species: Species;
  profile: SpeciesProfile;
  stateCode: StateCode | null;
}

export function FeatureSection({ species, profile }: ProfileSectionProps) {
  const styles = useStyles();
  const { t, language } = useLocale();
  return (
    <Section title={t('species.detail.features')}>
      <SpeciesPlate speciesId={species.id} variant="features" />
      {profile.features.map((feature, index) => (
        <Row key={feature.de} accessible gap="md">
          <View style={styles.featureNumber}>
            <AppText variant="label" color="primaryText" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.itemText}>{feature[language]}</AppText>
        </Row>
      ))}
    </Section>
  );
}

export function BiologySection({ profile }: ProfileSectionProps) {
  const locale = useLocale();
  const { t, language } = locale;
  return (
    <Section title={t('species.detail.about')}>
      <Card>
        <AppText>{profile.description[language]}</AppText>
        <Divider />
        <FigureStrip
          figures={[
            {
              label: t('species.detail.usualLength'),
              value: formatLengthRange(locale, ...profile.usualLengthCm),
            },
            {
              label: t('species.detail.maxLength'),
              value: locale.formatLength(profile.maxLengthCm),
            },
            {
              label: t('species.detail.maxWeight'),
              value: formatSpeciesWeight(locale, profile.maxWeightKg),
            },
          ]}
        />
        <Divider />
        {(['habitat', 'spawning', 'diet'] as const).map(topic => (
          <Column key={topic} accessible>
            <AppText variant="bodyStrong">{t(`species.detail.${topic}`)}</AppText>
            <AppText color="onSurfaceVariant">{profile[topic][language]}</AppText>
          </Column>
        ))}
      </Card>
    </Section>
  );
}

export function AnglingSection({ species, profile, stateCode }: ProfileSectionProps) {
  const styles = useStyles();
  const locale = useLocale();
  const { t, language } = locale;
  const status = useRuleStatuses(stateCode)(species.id);
  const baits = profile.baits[language];
  return (
    <Section title={t(`species.detail.${species.isAnglingTarget ? 'angling' : 'bycatch'}`)}>
      {stateCode && isProtectedOrClosed(status) && (
        <Callout
          tone="error"
          title={t(`species.detail.restriction.${status}`, {
            inState: formatInState(locale, stateCode),
          })}
          message={t('species.detail.restriction.message')}
        />
      )}
      <Card>
        {baits.length > 0 && !species.isAnglingTarget && (
          <AppText variant="bodyStrong">{t('species.detail.bycatchBaits')}</AppText>
        )}
        {baits.length > 0 && (
          <Row isWrapping>
            {baits.map(bait => (
              <View key={bait} style={styles.bait}>
                <AppText variant="label">{bait}</AppText>
              </View>
            ))}
          </Row>
        )}
        {profile.techniques[language].map(technique => (
          <Row key={technique} style={styles.technique}>
            <Icon name="hook" size={20} color="onSurfaceMuted" />
            <AppText style={styles.itemText}>{technique}</AppText>
          </Row>
        ))}
        <AppText variant="caption" color="warning">
          {t('species.detail.localRules')}
        </AppText>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  featureNumber: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  itemText: { flex: 1 },
  bait: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.surfaceVariant,
  },
  technique: { alignItems: 'flex-start' },
}));
