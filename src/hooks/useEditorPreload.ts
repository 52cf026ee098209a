import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from './useAppNavigation';

/** Lets start-up or the transition back to the tabs end first. */
const PRELOAD_DELAY_MS = 1000;

/** Keeps an empty catch editor mounted behind the calling screen, so that it opens at once. */
export function useEditorPreload(): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      const timer = setTimeout(() => navigation.preload('CatchEditor'), PRELOAD_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [navigation, isFocused]);
}
