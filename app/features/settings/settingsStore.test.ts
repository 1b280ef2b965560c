import { loadSettingsStore } from './settingsStore';

function createKeyValueStore(initialValue = null) {
  let storedValue = initialValue;
  return {
    getItem: async () => storedValue,
    setItem: async (_key, value) => void (storedValue = value),
  };
}

test('a change is there after the next launch', async () => {
  const keyValueStore = createKeyValueStore();
  await (
    await loadSettingsStore(keyValueStore)
  )
    .getState()
    .updateSettings({ theme: 'dark', handsFreeSpeed: 7 });
  expect((await loadSettingsStore(keyValueStore)).getState()).toMatchObject({
    theme: 'dark',
    handsFreeSpeed: 7,
  });
});

test('an invalid stored value falls back to its default and leaves the others', async () => {
  const store = await loadSettingsStore(
    createKeyValueStore('{"handsFreeSpeed":99,"theme":"dark"}'),
  );
  expect(store.getState()).toMatchObject({ theme: 'dark', handsFreeSpeed: 2 });
});
