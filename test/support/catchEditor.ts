import { screen, waitFor } from '@testing-library/react-native';
import { listCatches } from '../../src/db/catchRepository';
import { press } from './renderApp';

export const COLOGNE = { lat: 50.94, lon: 6.96 };
export const NO_FIX = { getCurrentPosition: () => new Promise(() => {}) };

export async function waitUntilEditorCloses() {
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen());
}

export async function saveAndListCatches({ userDatabase }) {
  await press('Save');
  await waitUntilEditorCloses();
  return listCatches(userDatabase, {});
}
