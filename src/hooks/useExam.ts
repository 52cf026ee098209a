import { useIsFocused } from '@react-navigation/native';
import { queryOptions, usePrefetchQuery, useQueryClient } from '@tanstack/react-query';
import { getAttempt } from '../db/attemptRepository';
import { deleteImportedCatalog } from '../db/importedCatalogRepository';
import type { ExamSelection } from '../domain/exam/question';
import type { StateCode } from '../domain/region';
import { importCatalog, loadCatalogStatus, previewCatalog } from '../services/exam/catalogImport';
import { loadExamOverview, loadStudyHistory } from '../services/exam/examOverview';
import { planSimulation, startSimulation } from '../services/exam/simulation';
import { useToday } from './useClock';
import { useDataAction, useDataQuery } from './useData';
import { useRuntime } from './useRuntime';
import { useGermanHomeState, useSetting } from './useSettings';

/** Null while home is Austria or Switzerland and no exam state has been chosen. */
export function useExamState(): StateCode | null {
  const homeState = useGermanHomeState();
  return useSetting('examState') ?? homeState;
}

/** Reloads only while its screen is in front, so that answering a card does not wait for it. */
export function useExamOverview(selection: ExamSelection) {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const historyOptions = queryOptions({
    queryKey: ['exam', 'history', selection.stateCode],
    queryFn: () => loadStudyHistory(runtime, selection.stateCode),
    gcTime: Infinity,
  });
  // Loads while the tab mounts in the background. The questions load only once it is focused.
  usePrefetchQuery(historyOptions);
  return useDataQuery(
    ['exam', 'overview', selection, useToday()],
    async () => loadExamOverview(runtime, selection, await queryClient.fetchQuery(historyOptions)),
    { isEnabled: useIsFocused(), shouldKeepPrevious: true },
  );
}

export function useSimulationPlan(selection: ExamSelection) {
  return useDataQuery(['exam', 'plan', selection], runtime => planSimulation(runtime, selection));
}

export function useStartSimulation() {
  return useDataAction([], startSimulation);
}

export function useAttempt(attemptId: string) {
  return useDataQuery(['exam', 'attempt', attemptId], ({ userDatabase }) =>
    getAttempt(userDatabase, attemptId),
  );
}

export function useCatalogStatus(stateCode: StateCode) {
  return useDataQuery(['exam', 'catalog', stateCode], runtime =>
    loadCatalogStatus(runtime, stateCode),
  );
}

export function useCatalogActions() {
  return {
    previewAction: useDataAction([], previewCatalog),
    importAction: useDataAction(['exam'], importCatalog),
    removeAction: useDataAction(['exam'], ({ userDatabase }, stateCode: StateCode) =>
      deleteImportedCatalog(userDatabase, stateCode),
    ),
  };
}
