import { loadSettingsStore } from './settingsStore';

function createKeyValueStore(initialValue = null) {
  let storedValue = initialValue;
  return {
    getItem: async () => storedValue,
    setItem: async (_key, value) => void (storedValue = value),
  };
}

test('a change persists across launches', async () => {
  const keyValueStore = createKeyValueStore();
  const changes = { theme: 'dark', handsFreeSpeed: 7 };
  const store = await loadSettingsStore(keyValueStore);
  await store.getState().updateSettings(changes);
  expect((await loadSettingsStore(keyValueStore)).getState()).toMatchObject(changes);
});

test('an invalid stored value falls back to its default and leaves the others', async () => {
  const store = await loadSettingsStore(
    createKeyValueStore('{"handsFreeSpeed":99,"theme":"dark"}'),
  );
  expect(store.getState()).toMatchObject({ theme: 'dark', handsFreeSpeed: 2 });
});
