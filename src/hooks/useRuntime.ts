import { createContext, useContext } from 'react';
import type { AppRuntime } from '../services/appRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime needs a RuntimeContext above it');
  }
  return runtime;
}
