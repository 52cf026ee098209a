import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { SimulationRun } from '../../components/exam/SimulationRun';
import { useAttempt } from '../../hooks/useExam';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';

export function SimulationScreen({ route }: ScreenProps<'Simulation'>) {
  const { t } = useLocale();
  const attemptQuery = useAttempt(route.params.attemptId);
  // One row loads within a frame or two, so a loading screen would only flicker and delay it.
  if (attemptQuery.isPending) {
    return null;
  }
  return attemptQuery.data ? (
    <SimulationRun attempt={attemptQuery.data} />
  ) : (
    <Screen header={<StackHeader exit="close" title={t('exam.simulation.title')} />}>
      <QueryFallback query={attemptQuery} />
    </Screen>
  );
}
