import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { NoticeCards } from '../../components/settings/NoticeCards';
import { useLocale } from '../../hooks/useLocale';

export function NoticesScreen() {
  const { t } = useLocale();
  return (
    <Screen header={<StackHeader title={t('settings.notices.title')} />}>
      <ScrollContent>
        <NoticeCards />
      </ScrollContent>
    </Screen>
  );
}
