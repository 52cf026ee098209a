import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { SpotForm } from '../../components/spotEditor/SpotForm';
import { useLocale } from '../../hooks/useLocale';
import { useSpotEditorData } from '../../hooks/useSpotForm';
import type { ScreenProps } from '../../navigation/routes';

export function SpotEditorScreen({ route: { key, params } }: ScreenProps<'SpotEditor'>) {
  const { t } = useLocale();
  const query = useSpotEditorData(key, params);
  const header = (
    <StackHeader exit="close" title={t(params.spotId ? 'map.spot.edit' : 'map.editor.newSpot')} />
  );
  if (query.data) {
    return <SpotForm {...query.data} header={header} isForCatch={params.isForCatch ?? false} />;
  }
  return (
    <Screen header={header}>
      <QueryFallback query={query} />
    </Screen>
  );
}
