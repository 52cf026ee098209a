import { create } from 'zustand';

export const useSnackbarStore = create(() => ({ message: '', isVisible: false }));

export function showSnackbar(message: string): void {
  useSnackbarStore.setState({ message, isVisible: true });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ isVisible: false });
}
