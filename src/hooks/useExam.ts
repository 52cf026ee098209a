import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { getAttempt } from '../db/attemptRepository';
import { deleteImportedCatalog } from '../db/importedCatalogRepository';
import type { ExamSelection } from '../domain/exam/question';
import type { StateCode } from '../domain/region';
import { importCatalog, loadCatalogStatus, previewCatalog } from '../services/exam/catalogImport';
import {
  createPlaceholderOverview,
  loadExamOverview,
  loadStudyHistory,
} from '../services/exam/examOverview';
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

function useHistoryOptions(stateCode: StateCode) {
  const runtime = useRuntime();
  return queryOptions({
    queryKey: ['exam', 'history', stateCode],
    queryFn: () => loadStudyHistory(runtime, stateCode),
    gcTime: Infinity,
  });
}

/** Reloads only while its screen is in front, so that answering a card does not wait for it. */
export function useExamOverview(selection: ExamSelection) {
  const queryClient = useQueryClient();
  const historyOptions = useHistoryOptions(selection.stateCode);
  return useDataQuery(
    ['exam', 'overview', selection, useToday()],
    async runtime =>
      loadExamOverview(runtime, selection, await queryClient.fetchQuery(historyOptions)),
    { isEnabled: useIsFocused(), shouldKeepPrevious: true },
  );
}

/** Lets the exam tab mount in the background, where it must not read the questions. */
export function usePlaceholderOverview(stateCode: StateCode, isEnabled: boolean) {
  const { clock } = useRuntime();
  return useQuery({
    ...useHistoryOptions(stateCode),
    select: history => createPlaceholderOverview(history, clock.now()),
    enabled: isEnabled,
  }).data;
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
