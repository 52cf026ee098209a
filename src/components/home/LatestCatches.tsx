import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalDate } from '../../domain/localTime';
import { useAppNavigation, useTabLinks } from '../../hooks/useAppNavigation';
import { useLatestCatches } from '../../hooks/useCatches';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/tokens';
import { CatchRow } from '../catches/CatchRow';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { QueryFallback } from '../common/QueryFallback';
import { Section } from '../common/Section';
import { Column } from '../common/Stack';
import { SpeciesPicture } from '../species/SpeciesPicture';

const CATCH_COUNT = 3;

function FirstCatchCard() {
  const navigation = useAppNavigation();
  const { t } = useLocale();
  return (
    <Card onPress={() => navigation.navigate('CatchEditor')} style={styles.firstCatch}>
      <SpeciesPicture speciesId="perch" />
      <Column isFlexible>
        <AppText variant="bodyStrong">{t('home.catches.emptyTitle')}</AppText>
        <AppText variant="secondary">{t('home.catches.emptyMessage')}</AppText>
      </Column>
    </Card>
  );
}

export const LatestCatches = memo(function LatestCatches({ today }: { today: LocalDate }) {
  const { t } = useLocale();
  const { openLog } = useTabLinks();
  const query = useLatestCatches({}, CATCH_COUNT);
  // Home is often covered during a save, so reloaded rows must not delay the screen in front.
  const records = useDeferredValue(query.data) ?? query.data;
  const action = {
    label: t('common.all'),
    accessibilityLabel: t('home.catches.openLog'),
    onPress: openLog,
  };
  return (
    <Section title={t('home.catches.title')} action={action}>
      {!records && <QueryFallback query={query} />}
      {records?.length === 0 && <FirstCatchCard />}
      {records?.map(record => (
        <CatchRow key={record.id} record={record} today={today} />
      ))}
    </Section>
  );
});

const styles = StyleSheet.create({
  firstCatch: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderStyle: 'dashed',
  },
});
