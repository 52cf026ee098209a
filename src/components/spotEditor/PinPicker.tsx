import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Coordinates } from '../../domain/geography';
import { LOCAL_ZOOM } from '../../domain/mapView';
import type { Water } from '../../domain/water';
import { useLocale } from '../../hooks/useLocale';
import { useMapPage } from '../../hooks/useMapPage';
import { useHomeView } from '../../hooks/useWaters';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Stack';
import { ZoomButtons } from '../map/MapButton';
import { MapNotice } from '../map/MapNotice';
import { ATTRIBUTION_CLEARANCE, MapPage } from '../map/MapPage';

interface PinPickerProps {
  waters: Water[];
  initialPosition: Coordinates | null;
  onConfirm(position: Coordinates): void;
}

export function PinPicker({ waters, initialPosition, onConfirm }: PinPickerProps) {
  const { t } = useLocale();
  const homeView = useHomeView(waters);
  const [position, setPosition] = useState(initialPosition);
  const map = useMapPage({
    initialView: initialPosition ? { center: initialPosition, zoom: LOCAL_ZOOM } : homeView,
    waters,
    draftPosition: position,
    onPress: setPosition,
    onLongPress: setPosition,
    onPinPress: pin => setPosition(waters.find(({ id }) => id === pin.id) ?? position),
  });
  return (
    <>
      <Column isFlexible style={styles.map}>
        <MapPage map={map} />
        {map.hasMissingTiles && <MapNotice icon="grid" title={t('map.tilesOffline')} />}
        <Column gap="sm" style={styles.zoomButtons}>
          <ZoomButtons map={map} />
        </Column>
      </Column>
      <Column gap="md" style={styles.footer}>
        <AppText variant="secondary">{t('map.editor.placePinHint')}</AppText>
        <Button
          variant="primary"
          label={t('map.editor.usePosition')}
          isDisabled={position === null}
          onPress={() => position && onConfirm(position)}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  map: { alignItems: 'center', paddingTop: SPACING.sm },
  zoomButtons: { position: 'absolute', right: SPACING.lg, bottom: ATTRIBUTION_CLEARANCE },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
