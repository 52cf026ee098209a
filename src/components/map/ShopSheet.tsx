import type { Coordinates } from '../../domain/geography';
import { getDatePart, getDeviceDateTime, getTimePart } from '../../domain/localTime';
import type { CachedShop } from '../../domain/shop';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { formatDistance } from '../../i18n/mapPhrases';
import { formatRelativeDate, joinParts } from '../../i18n/phrases';
import { ListCard, ListRow } from '../common/ListRow';
import { PinSheet, type PinSheetHandlers } from './PinSheet';

interface ShopSheetProps extends PinSheetHandlers {
  shop: CachedShop;
  userPosition: Coordinates | null;
}

export function ShopSheet({ shop, userPosition, ...handlers }: ShopSheetProps) {
  const locale = useLocale();
  const { t } = locale;
  const fetchTime = getDeviceDateTime(new Date(shop.fetchedAt));
  const fetchDate = formatRelativeDate(locale, getDatePart(fetchTime), useToday());
  return (
    <PinSheet
      {...handlers}
      title={shop.name}
      subtitle={joinParts([t('map.shop.kind'), formatDistance(locale, userPosition, shop)])}
    >
      <ListCard>
        {shop.address !== '' && (
          <ListRow
            icon="storefront-outline"
            title={t('map.shop.address')}
            subtitle={shop.address}
          />
        )}
        <ListRow
          icon="update"
          title={t('map.shop.updated')}
          subtitle={`${fetchDate}, ${getTimePart(fetchTime)}`}
        />
      </ListCard>
    </PinSheet>
  );
}
