import { useController } from 'react-hook-form';
import type { Coordinates } from '../../domain/geography';
import { hasCoastalWaters, JURISDICTIONS, toStateCode } from '../../domain/region';
import { isMoveAwayFromWater, type Water } from '../../domain/water';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { usePositionRequest } from '../../hooks/usePositionRequest';
import { useRuntime } from '../../hooks/useRuntime';
import type { SpotFormControl } from '../../hooks/useSpotForm';
import { formatCoordinates } from '../../i18n/phrases';
import { moveSpotLocation } from '../../services/moveSpotLocation';
import { Button } from '../common/Button';
import { ListCard, ListRow } from '../common/ListRow';
import { PermissionNotice } from '../common/PermissionNotice';
import { RegionPicker } from '../common/RegionPicker';
import { Sheet } from '../common/Sheet';
import { Column, Row } from '../common/Stack';
import { FieldError } from '../common/TextField';
import { PinPicker } from './PinPicker';
import { useSpotFieldError } from './useSpotFieldError';

export function PositionField({ control, waters }: { control: SpotFormControl; waters: Water[] }) {
  const runtime = useRuntime();
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name: 'location' });
  const { field: waterField } = useController({ control, name: 'waterId' });
  const error = useSpotFieldError(fieldState);
  const location = field.value;
  const picker = useModal();
  const { status, isBlocked, requestPosition, cancelRequest } = usePositionRequest();

  async function moveTo(position: Coordinates) {
    const linkedWater = waters.find(({ id }) => id === waterField.value);
    if (linkedWater && location && isMoveAwayFromWater(linkedWater, location, position)) {
      waterField.onChange(null);
    }
    field.onChange(await moveSpotLocation(runtime, location, position));
  }

  async function selectCurrentPosition() {
    const position = await requestPosition();
    if (position) {
      await moveTo(position);
    }
  }

  function selectPin(position: Coordinates) {
    cancelRequest();
    picker.close();
    void moveTo(position);
  }

  const positionText = location ? formatCoordinates(location) : t('map.editor.noPosition');
  return (
    <Column gap="sm">
      <ListCard>
        <ListRow
          icon="map-marker-outline"
          title={t('map.editor.position')}
          subtitle={status === 'searching' ? t('common.position.searching') : positionText}
        />
        {location && (
          <ListRow
            icon="scale-balance"
            title={t(
              hasCoastalWaters(toStateCode(location.stateCode))
                ? 'map.editor.inlandRulesOf'
                : 'map.editor.rulesOf',
            )}
            picker={
              <RegionPicker
                codes={JURISDICTIONS}
                value={location.stateCode}
                onChange={stateCode => field.onChange({ ...location, stateCode })}
              />
            }
          />
        )}
      </ListCard>
      <FieldError message={status === 'failed' ? t('common.position.failed') : error} />
      <Row isWrapping>
        <Button
          isFlexible
          icon="crosshairs-gps"
          label={t('common.position.current')}
          isBusy={status === 'searching'}
          isDisabled={isBlocked}
          onPress={selectCurrentPosition}
        />
        <Button
          isFlexible
          icon="map-marker-radius-outline"
          label={t('map.editor.placePin')}
          onPress={picker.open}
        />
      </Row>
      {(status === 'denied' || isBlocked) && <PermissionNotice kind="location" />}
      <Sheet isTall title={t('map.editor.placePin')} {...picker.modalProps}>
        <PinPicker waters={waters} initialPosition={location} onConfirm={selectPin} />
      </Sheet>
    </Column>
  );
}
