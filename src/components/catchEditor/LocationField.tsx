import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import {
  createEmptyLocation,
  createSpotLocation,
  type CatchLocation,
} from '../../domain/catchForm';
import { JURISDICTIONS } from '../../domain/region';
import type { Spot } from '../../domain/spot';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CatchFormControl } from '../../hooks/useCatchForm';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { usePositionRequest } from '../../hooks/usePositionRequest';
import { useRuntime } from '../../hooks/useRuntime';
import { useSpot } from '../../hooks/useSpots';
import { formatCoordinates } from '../../i18n/phrases';
import { findJurisdiction } from '../../services/findJurisdiction';
import { SpotPickerSheet } from '../catches/SpotPickerSheet';
import { Divider } from '../common/Card';
import { Chip, ChipRow } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { ListCard, ListRow } from '../common/ListRow';
import { PermissionNotice } from '../common/PermissionNotice';
import { RegionPicker } from '../common/RegionPicker';
import { Column, Row } from '../common/Stack';
import { FieldError } from '../common/TextField';

interface LocationFieldProps {
  control: CatchFormControl;
  recentSpots: Spot[];
  /** A spot that the user has just created for this catch. */
  createdSpotId: string | undefined;
}

export function LocationField({ control, recentSpots, createdSpotId }: LocationFieldProps) {
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const { t } = useLocale();
  const { field, formState } = useController({ control, name: 'location' });
  const initialStateCode = formState.defaultValues?.location?.stateCode ?? null;
  const location = field.value;
  const { lat, lon } = location;
  const position = lat !== null && lon !== null ? { lat, lon } : undefined;
  const picker = useModal();
  const positionRequest = usePositionRequest();

  function selectLocation(selectedLocation: CatchLocation) {
    positionRequest.cancelRequest();
    picker.close();
    field.onChange(selectedLocation);
  }

  const selectSpot = (spot: Spot) => selectLocation(createSpotLocation(spot));
  const clearLocation = () => selectLocation(createEmptyLocation(initialStateCode));

  async function selectCurrentPosition() {
    const currentPosition = await positionRequest.requestPosition();
    if (currentPosition) {
      const stateCode = await findJurisdiction(runtime, currentPosition);
      field.onChange({ ...createEmptyLocation(stateCode), ...currentPosition });
    }
  }

  const createdSpot = useSpot(createdSpotId).data;
  const onSpotCreated = useEffectEvent(selectSpot);
  useEffect(() => {
    if (createdSpot) {
      onSpotCreated(createdSpot);
    }
  }, [createdSpot]);

  const locationName =
    positionRequest.status === 'searching'
      ? t('common.position.searching')
      : (location.spotName ?? (position && formatCoordinates(position)));

  return (
    <Column gap="sm">
      {recentSpots.length > 0 && (
        <ChipRow>
          {recentSpots.map(spot => (
            <Chip
              key={spot.id}
              icon="map-marker-outline"
              label={spot.name}
              isSelected={spot.id === location.spotId}
              onPress={() => (spot.id === location.spotId ? clearLocation() : selectSpot(spot))}
            />
          ))}
        </ChipRow>
      )}
      <ListCard>
        <Row gap="xs">
          <Column isFlexible>
            <ListRow
              icon="map-marker-outline"
              title={t('catches.fields.spot')}
              subtitle={locationName}
              onPress={picker.open}
            />
          </Column>
          <IconButton
            icon="crosshairs-gps"
            label={t('common.position.current')}
            onPress={selectCurrentPosition}
          />
        </Row>
        <ListRow
          icon="scale-balance"
          title={t('catches.spotPicker.rulesOf')}
          picker={
            <RegionPicker
              codes={JURISDICTIONS}
              value={location.stateCode}
              onChange={stateCode => field.onChange({ ...location, stateCode })}
            />
          }
        />
      </ListCard>
      {positionRequest.status === 'denied' && <PermissionNotice kind="location" />}
      {positionRequest.status === 'failed' && <FieldError message={t('common.position.failed')} />}
      <SpotPickerSheet
        modalProps={picker.modalProps}
        selectedId={location.spotId}
        onSelect={selectSpot}
        header={
          <>
            <ListRow
              icon="crosshairs-gps"
              title={t('common.position.current')}
              subtitle={
                positionRequest.isBlocked ? t('common.permission.location.title') : undefined
              }
              isDisabled={positionRequest.isBlocked}
              onPress={() => picker.close(selectCurrentPosition)}
            />
            <ListRow
              icon="map-marker-plus-outline"
              title={t('catches.spotPicker.create')}
              onPress={() =>
                picker.close(() =>
                  navigation.navigate('SpotEditor', {
                    ...(location.spotId ? {} : position),
                    isForCatch: true,
                  }),
                )
              }
            />
            <ListRow
              icon="map-marker-off-outline"
              title={t('catches.spotPicker.none')}
              isSelected={locationName === undefined}
              onPress={clearLocation}
            />
            <Divider />
          </>
        }
      />
    </Column>
  );
}
