import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { PermissionKind, PermissionStatus } from '../platform/system';
import { useDataQuery } from './useData';
import { useOnForeground } from './useOnForeground';
import { useRuntime } from './useRuntime';

interface Permission {
  /** Undefined until it has been read. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt if it still can. */
  request(): Promise<PermissionStatus>;
}

/** Never prompts by itself. Notices a change that the user makes in the system settings. */
export function usePermission(kind: PermissionKind): Permission {
  const { permissions } = useRuntime();
  const queryClient = useQueryClient();
  const { data: status, refetch } = useDataQuery(['device', kind], async () => {
    const checkedStatus = await permissions.check(kind);
    // Android reports `blocked` only in reply to a request, so a check must not reset it.
    const wasBlocked = queryClient.getQueryData(['device', kind]) === 'blocked';
    return wasBlocked && checkedStatus === 'requestable' ? 'blocked' : checkedStatus;
  });

  useOnForeground(() => void refetch());

  const request = useCallback(async () => {
    const requestedStatus = await permissions.request(kind);
    await queryClient.cancelQueries({ queryKey: ['device', kind] });
    queryClient.setQueryData(['device', kind], requestedStatus);
    return requestedStatus;
  }, [permissions, queryClient, kind]);

  return { status, request };
}
