import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import type { WeatherRefresh } from '../../hooks/useWeatherRefresh';
import { formatLocationName } from '../../i18n/homePhrases';
import type { ModalProps } from '../common/AppModal';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { PermissionNotice } from '../common/PermissionNotice';
import { ScrollContent } from '../common/Screen';
import { Sheet } from '../common/Sheet';

function PositionControls({ weatherRefresh }: { weatherRefresh: WeatherRefresh }) {
  const { t } = useLocale();
  const { status, request } = usePermission('location');
  const { location, isLocating, refresh } = weatherRefresh;
  if (status === 'blocked') {
    return <PermissionNotice kind="location" />;
  }
  if (status !== 'granted') {
    return (
      <Button
        variant="primary"
        icon="crosshairs-gps"
        label={t('home.location.use')}
        onPress={request}
      />
    );
  }
  return (
    <>
      {!isLocating && location.capitalOf && (
        <Callout tone="warning" title={t('common.position.failed')} />
      )}
      <Button
        icon="crosshairs-gps"
        label={t(isLocating ? 'common.position.searching' : 'home.location.update')}
        isBusy={isLocating}
        onPress={refresh}
      />
    </>
  );
}

export function LocationSheet({
  weatherRefresh,
  ...modalProps
}: ModalProps & { weatherRefresh: WeatherRefresh }) {
  const locale = useLocale();
  const { t } = locale;
  const { location, status } = weatherRefresh;
  return (
    <Sheet title={t('home.location.title')} {...modalProps}>
      <ScrollContent>
        <AppText color="onSurfaceVariant">
          {t(`home.location.${status === 'unconfigured' ? 'sunPurpose' : 'weatherPurpose'}`)}
        </AppText>
        <Callout
          tone="neutral"
          icon="map-marker-outline"
          title={formatLocationName(locale, location, location)}
          message={t(`home.location.${location.capitalOf ? 'capitalMessage' : 'ownMessage'}`)}
        />
        <PositionControls weatherRefresh={weatherRefresh} />
      </ScrollContent>
    </Sheet>
  );
}
