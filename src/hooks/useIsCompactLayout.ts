import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 280;

/** True on a narrow phone with large text, where icons and pictures yield their width to text. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
