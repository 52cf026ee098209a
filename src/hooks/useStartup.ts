import { useEffect, useState } from 'react';
import type { AppServices } from '../platform/appServices';
import { startApp, type StartupResult } from '../services/startApp';

/** `result` is null while the app is starting. */
export function useStartup(services: AppServices) {
  const [result, setResult] = useState<StartupResult | null>(null);

  useEffect(() => {
    if (result === null) {
      void startApp(services).then(setResult);
    }
  }, [services, result]);

  return { result, retry: () => setResult(null) };
}
