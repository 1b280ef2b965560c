import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { FileStore } from '@/data/files/FileStore';
import { createDeviceFileSystem } from './deviceFileSystem';

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

// jest-expo runs expo-file-system's JavaScript on the library's own in-memory native module.
const fileSystem = createDeviceFileSystem('Pageline');
const files = new FileStore(fileSystem, () => 'uuid');
const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => fileSystem.clearTemporaryFiles());

async function writeTemporaryFile(fileName) {
  const uri = await files.createTemporaryUri(fileName);
  await fileSystem.writeBytes(uri, BYTES);
  return uri;
}

test('data is outside the iOS Documents directory, and in the Android transfer path', () => {
  expect(fileSystem.dataDirectoryUri).toBe(
    Platform.select({
      ios: 'file:///mock/Library/Application%20Support/Pageline/',
      android: 'file:///mock/document/Pageline/',
    }),
  );
});

test('media is outside the Android transfer path, and is excluded from iOS backups', async () => {
  await fileSystem.createMediaDirectory();

  expect(files.getUri('doe.mp4')).not.toContain('/Pageline/');
  expect(ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.lastCall).toEqual(
    Platform.select({ ios: ['/mock/Library/Application%20Support/Media-Pageline/'] }),
  );
});

test('a moved file is listed in the data directory and is gone from its source', async () => {
  const sourceUri = await writeTemporaryFile('Doe [v1] #2.txt');
  await files.createDirectory();

  await fileSystem.move(sourceUri, files.getUri('stored.txt'));

  expect(await fileSystem.listFileNames(files.getUri(''))).toEqual(['stored.txt']);
  expect(await fileSystem.readBytes(files.getUri('stored.txt'))).toEqual(BYTES);
  await expect(fileSystem.getSize(sourceUri)).rejects.toThrow('File not found');
});

test('a copy leaves its source', async () => {
  const sourceUri = await writeTemporaryFile('source.txt');
  const targetUri = await files.createTemporaryUri('target.txt');

  await fileSystem.copy(sourceUri, targetUri);

  expect(await fileSystem.readBytes(sourceUri)).toEqual(BYTES);
  expect(await fileSystem.readBytes(targetUri)).toEqual(BYTES);
});

test('written chunks are read back in order, then an empty array', async () => {
  const uri = await files.createTemporaryUri('case.zip');
  const writer = await fileSystem.openWriter(uri);
  await writer.write(BYTES);
  await writer.write(Uint8Array.of(4));
  await writer.close();

  const reader = await fileSystem.openReader(uri);
  const chunks = [await reader.read(3), await reader.read(3), await reader.read(3)];
  await reader.close();

  expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2, 3], [4], []]);
});

test('deleting an absent file succeeds', async () => {
  await expect(fileSystem.deleteFile(files.getUri('absent.txt'))).resolves.toBeUndefined();
});

test('clearing removes the picker and printer caches too, and no other', async () => {
  await writeTemporaryFile('report.pdf');
  for (const name of ['DocumentPicker', 'Print', 'Fonts'])
    new Directory(Paths.cache, name).create();

  await fileSystem.clearTemporaryFiles();

  expect(await fileSystem.listFileNames(Paths.cache.uri)).toEqual(['Fonts']);
});

test('clearing removes the copies that the iOS picker leaves in tmp', async () => {
  const inbox = new Directory(Paths.document.parentDirectory, 'tmp', 'app.pageline-Inbox');
  inbox.create({ intermediates: true });

  await fileSystem.clearTemporaryFiles();

  expect(inbox.exists).toBe(Platform.OS !== 'ios');
});
