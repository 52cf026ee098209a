import { CatchForm } from '../../components/catchEditor/CatchForm';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { useCatchEditorData } from '../../hooks/useCatchEditorData';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';

export function CatchEditorScreen({ route }: ScreenProps<'CatchEditor'>) {
  const { t } = useLocale();
  const params = route.params ?? {};
  const query = useCatchEditorData(route.key, params);
  if (query.data) {
    return <CatchForm {...query.data} params={params} />;
  }
  return (
    <Screen
      header={
        <StackHeader
          exit="close"
          title={t(params.catchId ? 'catches.editCatch' : 'catches.newCatch')}
        />
      }
    >
      {/* The read takes a few milliseconds, in which a spinner would only flash. */}
      {query.isError && <QueryFallback query={query} />}
    </Screen>
  );
}
