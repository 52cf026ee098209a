import { useRef, useState } from 'react';
import type { Coordinates } from '../domain/geography';
import { usePermission } from './usePermission';
import { useRuntime } from './useRuntime';

export type PositionRequestStatus = 'idle' | 'searching' | 'denied' | 'failed';

/** One position on the user's request, with the permission prompt if it is needed. */
export function usePositionRequest() {
  const { location } = useRuntime();
  const permission = usePermission('location');
  const [status, setStatus] = useState<PositionRequestStatus>('idle');
  const requestIdRef = useRef(0);

  async function readPosition(): Promise<Coordinates | 'denied'> {
    return (await permission.request()) === 'granted' ? location.getCurrentPosition() : 'denied';
  }

  /** Resolves to null when denied, without a fix, or cancelled. */
  async function requestPosition(): Promise<Coordinates | null> {
    const requestId = ++requestIdRef.current;
    setStatus('searching');
    const result = await readPosition().catch(() => 'failed' as const);
    if (requestId !== requestIdRef.current) {
      return null;
    }
    setStatus(typeof result === 'string' ? result : 'idle');
    return typeof result === 'string' ? null : result;
  }

  function cancelRequest() {
    requestIdRef.current++;
    setStatus('idle');
  }

  return { status, isBlocked: permission.status === 'blocked', requestPosition, cancelRequest };
}
