import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/common/FloatingButton';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/TextField';
import { VirtualList } from '../../components/common/VirtualList';
import { SpotRow } from '../../components/map/SpotRow';
import { filterByName } from '../../domain/nameSearch';
import type { Spot } from '../../domain/spot';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useSpotCatchCounts, useSpotsByName } from '../../hooks/useSpots';
import { useWaters } from '../../hooks/useWaters';
import { SPACING } from '../../theme/tokens';

function SpotList({ spots }: { spots: Spot[] }) {
  const navigation = useAppNavigation();
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const waters = useWaters().data;
  const catchCounts = useSpotCatchCounts().data;
  const openEditor = () => navigation.navigate('SpotEditor', {});
  if (spots.length === 0) {
    return (
      <EmptyState
        icon="map-marker-star-outline"
        title={t('map.list.empty.title')}
        message={t('map.list.empty.message')}
      >
        <Button
          variant="primary"
          icon="plus"
          label={t('map.list.empty.action')}
          onPress={openEditor}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('map.list.search')} value={query} onChangeText={setQuery} />
      </View>
      <VirtualList
        data={filterByName(spots, query)}
        keyExtractor={spot => spot.id}
        renderItem={({ item: spot }) => (
          <SpotRow
            spot={spot}
            waterName={waters?.find(({ id }) => id === spot.waterId)?.name}
            catchCount={catchCounts?.get(spot.id) ?? 0}
          />
        )}
        ListEmptyComponent={
          <AppText color="onSurfaceVariant" isCentered style={styles.noMatch}>
            {t('map.list.noMatch')}
          </AppText>
        }
        contentContainerStyle={styles.list}
      />
      <FloatingButton icon="plus" label={t('map.editor.newSpot')} onPress={openEditor} />
    </>
  );
}

export function SpotListScreen() {
  const { t } = useLocale();
  const query = useSpotsByName();
  return (
    <Screen header={<StackHeader title={t('map.list.title')} />}>
      {query.data ? <SpotList spots={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  noMatch: { padding: SPACING.xl },
});
