import { loadSettingsStore } from '../settingsStore';

function createStorage(storedText) {
  const storage = {
    read: async () => storage.text,
    write: async text => {
      storage.text = text;
    },
    text: storedText,
  };
  return storage;
}

test('one invalid setting does not reset the others', async () => {
  const store = await loadSettingsStore(createStorage('{"homeState":"HH","theme":"pink"}'));

  expect(store.getState().values).toMatchObject({ homeState: 'HH', theme: 'dark' });
});

test('unreadable settings lead to onboarding', async () => {
  const store = await loadSettingsStore(createStorage('{"homeState'));

  expect(store.getState().values.noticesAccepted).toBe(false);
});

test('simultaneous updates are both stored', async () => {
  const storage = createStorage(null);
  const { update } = (await loadSettingsStore(storage)).getState();

  await Promise.all([update({ theme: 'light' }), update({ language: 'de' })]);

  expect(JSON.parse(storage.text)).toMatchObject({ theme: 'light', language: 'de' });
});

test('a failed write leaves the setting unchanged', async () => {
  const store = await loadSettingsStore({
    read: async () => null,
    write: () => Promise.reject(new Error('ENOSPC')),
  });

  await expect(store.getState().update({ theme: 'light' })).rejects.toThrow('ENOSPC');

  expect(store.getState().values.theme).toBe('dark');
});
