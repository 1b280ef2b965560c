import { createNodeDataServices } from '../../../dev/node/nodeDataServices';
import { addTranscript } from '../../../test/helpers/fixtures';
import { createTemporaryDirectory, createTestData } from '../../../test/helpers/testData';
import { createCase } from '@/features/cases/caseActions';

const listStoredFiles = ({ files }) => files.fileSystem.listFileNames(files.getUri(''));

test('writeWithRollback deletes the files of a failed action', async () => {
  const data = await createTestData();
  const result = data.files.writeWithRollback(async (createFilePath) => {
    await data.files.fileSystem.writeBytes(
      data.files.getUri(createFilePath('txt')),
      new Uint8Array(1),
    );
    throw new Error('Injected failure');
  });
  await expect(result).rejects.toThrow('Injected failure');
  expect(await listStoredFiles(data)).toEqual([]);
});

test('start-up deletes a file that no row names, and keeps the others', async () => {
  const services = createNodeDataServices(createTemporaryDirectory());
  const data = await createTestData(services);
  const transcript = await addTranscript(data, (await createCase(data, 'Case')).id);
  await services.fileSystem.writeBytes(data.files.getUri('orphan.pdf'), new Uint8Array(1));

  expect(await listStoredFiles(await createTestData(services))).toEqual([transcript.filePath]);
});
