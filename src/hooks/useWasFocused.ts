import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** False while a preloaded screen waits to be opened, and true from then on. */
export function useWasFocused(): boolean {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) {
    setWasFocused(true);
  }
  return wasFocused;
}
