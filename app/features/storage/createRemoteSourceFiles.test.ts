import { createTestData } from '../../../test/helpers/testData';
import { createTestStorageServices } from '../../../test/helpers/testStorageServices';
import { connectCloudAccount } from './connectionActions';
import { createRemoteSourceFiles } from './createRemoteSourceFiles';
import { listRemoteDirectory } from './remoteFiles';

/** Selects three files, then expires the sign-in. `answers` are the user's replies to Reconnect. */
async function selectExpiredFiles(answers) {
  const data = await createTestData();
  const context = { data, storage: createTestStorageServices(data.files.fileSystem) };
  const { fake } = context.storage;
  ['A', 'B', 'C'].forEach((name) => fake.setNode(name, { content: new Uint8Array(1) }));
  const { id } = await connectCloudAccount(context, 'dropbox');
  const entries = await listRemoteDirectory(context, id, null);
  fake.expireSignIns();
  const offerReconnect = jest.fn(
    async () => answers.shift() && Boolean(await connectCloudAccount(context, 'dropbox')),
  );
  const files = createRemoteSourceFiles(context, id, entries, offerReconnect);
  return { files, offerReconnect, secretStore: context.storage.secretStore };
}

test('concurrent downloads share one offer to reconnect, and then finish', async () => {
  const { files, offerReconnect } = await selectExpiredFiles([true]);

  const localFiles = await Promise.all(files.map((file) => file.getLocalFile({})));

  expect(localFiles.map(({ name }) => name)).toEqual(['A', 'B', 'C']);
  expect(offerReconnect).toHaveBeenCalledTimes(1);
});

test('after a declined offer, only a retry asks again', async () => {
  const { files, offerReconnect } = await selectExpiredFiles([false, true]);

  for (const file of files) await expect(file.getLocalFile({})).rejects.toThrow('authExpired');
  expect(offerReconnect).toHaveBeenCalledTimes(1);

  expect(await files[1].getLocalFile({})).toMatchObject({ name: 'B' });
});

test('a refusal that arrives after the reconnection does not ask again', async () => {
  const { files, offerReconnect, secretStore } = await selectExpiredFiles([true]);
  const { getSecret } = secretStore;
  jest.spyOn(secretStore, 'getSecret').mockImplementationOnce(async (key) => {
    const expiredSecret = await getSecret(key);
    await files[1].getLocalFile({});
    return expiredSecret;
  });

  expect(await files[0].getLocalFile({})).toMatchObject({ name: 'A' });
  expect(offerReconnect).toHaveBeenCalledTimes(1);
});
