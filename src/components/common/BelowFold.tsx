import { useDeferredValue, type ReactNode } from 'react';

/** Mounts content that starts outside the viewport after the rest of its screen is drawn. */
export function BelowFold({ children }: { children: ReactNode }) {
  const isScreenDrawn = useDeferredValue(true, false);
  return isScreenDrawn && children;
}
