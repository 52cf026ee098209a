import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import type { MapPageController } from '../../hooks/useMapPage';
import { useModal } from '../../hooks/useModal';
import { SPACING } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListCard, ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/Screen';
import { Sheet } from '../common/Sheet';
import { Column } from '../common/Stack';
import { MapButton, ZoomButtons } from './MapButton';
import { ATTRIBUTION_CLEARANCE } from './MapPage';

const ABOUT_TOPICS = [
  { key: 'accuracy', icon: 'map-outline' },
  { key: 'spots', icon: 'map-marker-plus-outline' },
  { key: 'permits', icon: 'card-account-details-outline' },
] as const;

interface MapControlsProps {
  map: MapPageController;
  isLocationBlocked: boolean;
  onLocate(): void;
}

/** Fills the part of the map inside its insets, so that the crosshair marks the view's centre. */
export function MapControls({ map, isLocationBlocked, onLocate }: MapControlsProps) {
  const navigation = useAppNavigation();
  const { t } = useLocale();
  const aboutSheet = useModal();
  return (
    <View style={styles.area}>
      <View style={styles.crosshair}>
        <Icon name="crosshairs" size={44} />
      </View>
      <View style={styles.aboutButton}>
        <MapButton
          icon="information-variant"
          label={t('map.about.title')}
          onPress={aboutSheet.open}
        />
      </View>
      <Column gap="sm" style={styles.controls}>
        <MapButton
          icon="format-list-bulleted"
          label={t('map.list.title')}
          onPress={() => navigation.navigate('SpotList')}
        />
        <ZoomButtons map={map} />
        <MapButton
          icon={isLocationBlocked ? 'crosshairs-off' : 'crosshairs-gps'}
          label={t(isLocationBlocked ? 'common.permission.location.title' : 'map.locate')}
          onPress={onLocate}
        />
        <Button
          variant="primary"
          icon="map-marker-plus"
          label={t('map.addHere')}
          onPress={() => navigation.navigate('SpotEditor', map.getView().center)}
          style={styles.addButton}
        />
      </Column>
      <Sheet title={t('map.about.title')} {...aboutSheet.modalProps}>
        <ScrollContent>
          <ListCard>
            {ABOUT_TOPICS.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`map.about.${key}.title`)}
                subtitle={t(`map.about.${key}.message`)}
              />
            ))}
          </ListCard>
        </ScrollContent>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  crosshair: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.55,
    pointerEvents: 'none',
  },
  controls: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: ATTRIBUTION_CLEARANCE,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  aboutButton: { position: 'absolute', left: SPACING.lg, bottom: ATTRIBUTION_CLEARANCE },
  addButton: { marginTop: SPACING.xs, paddingHorizontal: SPACING.lg },
});
