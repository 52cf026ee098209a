import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo, useRef } from 'react';
import type { AppRuntime } from '../services/appRuntime';
import { useRuntime } from './useRuntime';

export const USER_DATA_SCOPES = ['catches', 'spots', 'conditions', 'shops', 'exam'] as const;

/** The first part of every query key. A write reloads the queries of the scopes that it names. */
export type DataScope = (typeof USER_DATA_SCOPES)[number] | 'content' | 'device';
type DataQueryKey = [DataScope, ...unknown[]];

// By default a result waits for a timer, which delays it by up to a frame.
notifyManager.setScheduler(queueMicrotask);

/** Data is local and changes only through writes, so nothing expires, retries or needs a network. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Cancels first, because invalidation does not restart a first read, which may predate the write. */
export function reloadQueries(queryClient: QueryClient, queryKey: DataQueryKey): Promise<void> {
  void queryClient.cancelQueries({ queryKey });
  return queryClient.invalidateQueries({ queryKey });
}

/** While a changed key loads, `shouldKeepPrevious` keeps the earlier result on screen. */
export function useDataQuery<Data>(
  queryKey: DataQueryKey,
  load: (runtime: AppRuntime) => Promise<Data>,
  { isEnabled = true, shouldKeepPrevious = false } = {},
): UseQueryResult<Data> {
  const runtime = useRuntime();
  return useQuery({
    queryKey,
    queryFn: () => load(runtime),
    enabled: isEnabled,
    placeholderData: shouldKeepPrevious ? keepPreviousData : undefined,
  });
}

interface ActionCallbacks<Result> {
  onSuccess?(result: Result): void;
  onError?(error: Error): void;
}

interface DataAction<Input, Result> {
  /** Ignored while an earlier run is pending, so that a double tap writes once. */
  run(input: Input, callbacks?: ActionCallbacks<Result>): void;
  isPending: boolean;
  error: Error | null;
}

export function useDataAction<Input = void, Result = void>(
  changedScopes: readonly DataScope[],
  perform: (runtime: AppRuntime, input: Input) => Promise<Result>,
): DataAction<Input, Result> {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const isRunningRef = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => perform(runtime, input),
    onSettled() {
      isRunningRef.current = false;
      for (const scope of changedScopes) {
        void reloadQueries(queryClient, [scope]);
      }
    },
  });

  const run = useCallback(
    (input: Input, callbacks?: ActionCallbacks<Result>) => {
      if (!isRunningRef.current) {
        isRunningRef.current = true;
        mutate(input, callbacks);
      }
    },
    [mutate],
  );

  return useMemo(() => ({ run, isPending, error }), [run, isPending, error]);
}
