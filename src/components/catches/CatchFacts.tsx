import type { Catch } from '../../domain/catch';
import { toStateCode } from '../../domain/region';
import { useAppNavigation, useTabLinks } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useSpeciesNames } from '../../hooks/useSpecies';
import { useSpot } from '../../hooks/useSpots';
import { formatCoordinates } from '../../i18n/phrases';
import { ListCard, ListRow } from '../common/ListRow';

/** The rows of a catch's detail page; absent values have no row. */
export function CatchFacts({ record }: { record: Catch }) {
  const navigation = useAppNavigation();
  const { openMap } = useTabLinks();
  const { t, formatPercent } = useLocale();
  const { speciesId, bait, spotName, lat, lon, isKept, scannerConfidence } = record;
  const species = useSpeciesNames()(speciesId);
  const spot = useSpot(record.spotId).data;
  const locationName =
    spotName ?? (lat !== null && lon !== null ? formatCoordinates({ lat, lon }) : null);
  return (
    <ListCard>
      {bait !== null && <ListRow icon="hook" title={t('catches.fields.bait')} value={bait} />}
      {locationName !== null && (
        <ListRow
          icon="map-marker-outline"
          title={t('catches.fields.spot')}
          value={locationName}
          onPress={spot ? () => openMap({ spotId: spot.id }) : undefined}
        />
      )}
      {isKept !== null && (
        <ListRow
          icon={isKept ? 'basket-outline' : 'waves'}
          title={t(isKept ? 'catches.kept' : 'catches.released')}
        />
      )}
      {scannerConfidence !== null && (
        <ListRow
          icon="line-scan"
          title={t('catches.detail.scannerConfidence')}
          value={formatPercent(scannerConfidence)}
        />
      )}
      <ListRow
        icon="fish"
        title={t('catches.detail.openGuide', { species })}
        onPress={() =>
          navigation.navigate('SpeciesDetail', {
            speciesId,
            stateCode: toStateCode(record.stateCode) ?? undefined,
          })
        }
      />
    </ListCard>
  );
}
