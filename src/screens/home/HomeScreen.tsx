import { CatchRow } from '../../components/catches/CatchRow';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { useLatestCatches } from '../../hooks/useCatches';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const catches = useLatestCatches({}, 3).data;
  const settingsButton = (
    <IconButton
      icon="cog-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Screen
      header={
        <TabHeader
          overline={formatDate(today, 'weekday')}
          title={formatDate(today, 'dayMonthLong')}
          actions={settingsButton}
        />
      }
    >
      <ScrollContent>
        <Button
          variant="primary"
          icon="plus"
          label={t('catches.newCatch')}
          onPress={() => navigation.navigate('CatchEditor')}
        />
        <Button
          icon="line-scan"
          label={t('common.scan')}
          onPress={() => navigation.navigate('Scanner')}
        />
        {catches?.map(record => (
          <CatchRow key={record.id} record={record} today={today} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
