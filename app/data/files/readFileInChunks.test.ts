import { randomBytes } from 'node:crypto';
import { createPickedFile } from '../../../test/helpers/importFiles';
import { createTestData } from '../../../test/helpers/testData';
import { CancellationError } from '@/data/core/errors';
import { readFileInChunks } from './readFileInChunks';

async function writeRandomFile(size) {
  const data = await createTestData();
  const content = randomBytes(size);
  const { uri } = await createPickedFile(data, 'exhibit.pdf', content);
  return { fileSystem: data.files.fileSystem, uri, content };
}

test.each([0, 1, 2 ** 20, 2 ** 21 + 1])('returns each byte of a file of size %i', async (size) => {
  const { fileSystem, uri, content } = await writeRandomFile(size);
  expect(content.equals(await readFileInChunks(fileSystem, uri))).toBe(true);
});

test('rejects a file that ends before its reported size', async () => {
  const { fileSystem, uri } = await writeRandomFile(10);
  await expect(readFileInChunks({ ...fileSystem, getSize: async () => 11 }, uri)).rejects.toThrow(
    'File ended at offset 10 of 11 bytes',
  );
});

test('stops on cancellation', async () => {
  const { fileSystem, uri } = await writeRandomFile(10);
  await expect(readFileInChunks(fileSystem, uri, AbortSignal.abort())).rejects.toThrow(
    CancellationError,
  );
});
