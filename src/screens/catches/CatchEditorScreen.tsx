import { useDeferredValue } from 'react';
import { CatchForm } from '../../components/catchEditor/CatchForm';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { useCatchEditorData } from '../../hooks/useCatchEditorData';
import { useLocale } from '../../hooks/useLocale';
import { useWasFocused } from '../../hooks/useWasFocused';
import type { CatchEditorParams, ScreenProps } from '../../navigation/routes';

const NO_PARAMS: CatchEditorParams = {};

export function CatchEditorScreen({ route }: ScreenProps<'CatchEditor'>) {
  const { t } = useLocale();
  const params = route.params ?? NO_PARAMS;
  const isOpen = useWasFocused();
  const query = useCatchEditorData(route.key, params, isOpen);
  // A preloaded form renders in the background, where a tap can interrupt it.
  const deferredData = useDeferredValue(query.data);
  const data = isOpen ? query.data : deferredData;
  if (data) {
    return <CatchForm {...data} params={params} isLoading={query.isPlaceholderData} />;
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
