import { AccessibilityInfo } from 'react-native';
import { useDataQuery } from './useData';

export function useReducedMotion(): boolean {
  const query = useDataQuery(['device', 'reducedMotion'], async () =>
    Boolean(await AccessibilityInfo.isReduceMotionEnabled()),
  );
  return query.data ?? false;
}
