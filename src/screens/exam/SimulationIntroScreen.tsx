import { Button } from '../../components/common/Button';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { SimulationBriefing } from '../../components/exam/SimulationBriefing';
import { useSimulationPlan, useStartSimulation } from '../../hooks/useExam';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { showSnackbar } from '../../stores/snackbarStore';

export function SimulationIntroScreen({ navigation, route }: ScreenProps<'SimulationIntro'>) {
  const { t } = useLocale();
  const planQuery = useSimulationPlan(route.params);
  const startAction = useStartSimulation();
  const plan = planQuery.data;

  const footer = plan && (
    <Button
      variant="primary"
      icon="timer-outline"
      label={t('exam.intro.start')}
      onPress={() =>
        startAction.run(plan, {
          onSuccess: attempt => navigation.replace('Simulation', { attemptId: attempt.id }),
          onError: () => showSnackbar(t('common.actionFailed')),
        })
      }
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('exam.simulation.title')} />}
      notice={t('exam.notice')}
      footer={footer}
    >
      {plan ? <SimulationBriefing plan={plan} /> : <QueryFallback query={planQuery} />}
    </Screen>
  );
}
