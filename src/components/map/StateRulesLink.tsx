import { hasCoastalWaters, type StateCode } from '../../domain/region';
import { useTabLinks } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { formatInState } from '../../i18n/phrases';
import { ListCard, ListRow } from '../common/ListRow';

/** Opens the species guide in `stateCode`, which is null outside Germany. */
export function StateRulesLink({ stateCode }: { stateCode: StateCode | null }) {
  const { openGuide } = useTabLinks();
  const locale = useLocale();
  const { t } = locale;
  return (
    <ListCard>
      {stateCode ? (
        <ListRow
          icon="scale-balance"
          title={t('map.water.rules', { inState: formatInState(locale, stateCode) })}
          subtitle={t(hasCoastalWaters(stateCode) ? 'rules.inlandOnly' : 'map.water.rulesSubtitle')}
          onPress={() => openGuide({ stateCode })}
        />
      ) : (
        <ListRow icon="scale-balance" title={t('map.water.abroad')} />
      )}
    </ListCard>
  );
}
