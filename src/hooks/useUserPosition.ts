import { useQuery, useQueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '../domain/localTime';
import { useIsScreenActive } from './useIsScreenActive';
import { usePermission } from './usePermission';
import { usePositionRequest } from './usePositionRequest';
import { useRuntime } from './useRuntime';

const QUERY_KEY = ['device', 'userPosition'];

/** With the permission, reads the position when the screen becomes active. Only `locateUser` prompts. */
export function useUserPosition() {
  const { location } = useRuntime();
  const queryClient = useQueryClient();
  const isActive = useIsScreenActive();
  const isGranted = usePermission('location').status === 'granted';
  const { status, isBlocked, requestPosition, cancelRequest } = usePositionRequest();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => location.getCurrentPosition(),
    enabled: isGranted && isActive,
    staleTime: MINUTE_MS,
  });

  async function locateUser() {
    const position = await requestPosition();
    if (position) {
      queryClient.setQueryData(QUERY_KEY, position);
    }
    return position;
  }

  return {
    position: (isGranted && query.data) || null,
    isGranted,
    isBlocked,
    isLoading: query.isLoading,
    /** False while `position` is an expired fix that is being read again, or whose reading failed. */
    isUpToDate: query.isSuccess && !query.isFetching,
    /** The user may grant the permission in the system settings after a denied request. */
    requestStatus: status === 'denied' && isGranted ? 'idle' : status,
    locateUser,
    cancelRequest,
  };
}

export type UserPosition = ReturnType<typeof useUserPosition>;
