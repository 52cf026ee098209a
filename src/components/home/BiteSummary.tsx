import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BASE_POINTS, type BiteScore } from '../../domain/biteScore';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Gauge } from '../common/Gauge';
import { Column, Row } from '../common/Stack';

interface BiteLayoutProps {
  gauge: ReactNode;
  title: string;
  children: ReactNode;
}

function BiteLayout({ gauge, title, children }: BiteLayoutProps) {
  const { t } = useLocale();
  const isCompact = useIsCompactLayout();
  return (
    <Column gap="xs">
      <Row gap="md" style={styles.layout}>
        {gauge}
        <Column gap="xs" isFlexible>
          <Column>
            <AppText role="heading" variant="overline" maxFontSizeMultiplier={1.3}>
              {t('home.bite.title')}
            </AppText>
            <AppText variant="heading" maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
          </Column>
          {!isCompact && children}
        </Column>
      </Row>
      {isCompact && children}
    </Column>
  );
}

export function EmptyBiteSummary({ isLoading }: { isLoading: boolean }) {
  const { t } = useLocale();
  return (
    <BiteLayout
      gauge={<Gauge fraction={0} text="?" accessibilityLabel={t('home.bite.noScore')} />}
      title={t('home.bite.question')}
    >
      <AppText variant="secondary">{t('home.weather.invitation')}</AppText>
      <AppText variant="caption">
        {t(isLoading ? 'home.weather.loading' : 'home.weather.none')}
      </AppText>
    </BiteLayout>
  );
}

export function BiteSummary({ biteScore, isStale }: { biteScore: BiteScore; isStale: boolean }) {
  const { t } = useLocale();
  const { score, rating, factors } = biteScore;
  const gauge = (
    <Gauge
      fraction={score / 100}
      text={String(score)}
      color={isStale ? 'onSurfaceMuted' : 'primary'}
      accessibilityLabel={t('home.bite.gauge', { score })}
    />
  );
  return (
    <BiteLayout
      gauge={gauge}
      title={t(isStale ? 'home.bite.outdated' : `home.bite.ratings.${rating}`)}
    >
      <Row gap="xs" isWrapping>
        <Badge label={t('home.bite.base', { points: BASE_POINTS })} />
        {factors.map(({ name, points }) => {
          const [sign, tone] = points > 0 ? (['+', 'success'] as const) : (['−', 'error'] as const);
          return (
            <Badge
              key={name}
              label={`${t(`home.bite.factors.${name}`)} ${sign}${Math.abs(points)}`}
              tone={isStale ? 'neutral' : tone}
            />
          );
        })}
      </Row>
    </BiteLayout>
  );
}

const styles = StyleSheet.create({ layout: { alignItems: 'flex-start' } });
