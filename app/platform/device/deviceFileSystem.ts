import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { FileReader, FileSystem, FileWriter } from '@/platform/fileSystem';

const TEMPORARY_DIRECTORY_NAME = 'Temporary';
// expo-document-picker and expo-print write to DocumentPicker and Print.
const CACHE_DIRECTORY_NAMES = [TEMPORARY_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

// On iOS, file sharing exposes all of Documents, so the app's data must be outside it.
function getDataDirectory(directoryName: string): Directory {
  return Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'Application Support', directoryName)
    : new Directory(Paths.document, directoryName);
}

function getDirectoryUri(directory: Directory): string {
  return directory.uri.replace(/\/?$/, '/');
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

// The iOS picker first imports each file into tmp/<bundle id>-Inbox, and that copy is never moved.
function listPickerInboxes(): (File | Directory)[] {
  if (Platform.OS !== 'ios') return [];
  const directory = new Directory(Paths.document.parentDirectory, 'tmp');
  return directory.exists ? directory.list().filter(({ name }) => name.endsWith('-Inbox')) : [];
}

async function clearTemporaryFiles(): Promise<void> {
  const cacheDirectories = CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
  [...cacheDirectories, ...listPickerInboxes()].forEach(deleteIfPresent);
}

async function getSize(uri: string): Promise<number> {
  const file = new File(uri);
  if (!file.exists) throw new Error(`File not found: uri ${uri}`);
  return file.size;
}

async function openReader(uri: string): Promise<FileReader> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return { read: async (length) => handle.readBytes(length), close: async () => handle.close() };
}

async function openWriter(uri: string): Promise<FileWriter> {
  const file = new File(uri);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
}

// Android backs up only the directory that the transfer rules name.
async function createMediaDirectory(uri: string): Promise<void> {
  new Directory(uri).create({ intermediates: true, idempotent: true });
  if (Platform.OS !== 'ios') return;
  // The library prepends `file://` to the path, which must therefore stay percent-encoded.
  await ReactNativeBlobUtil.ios.excludeFromBackupKey(uri.slice('file://'.length));
}

export function createDeviceFileSystem(dataDirectoryName: string): FileSystem {
  const mediaDirectoryUri = getDirectoryUri(getDataDirectory(`Media-${dataDirectoryName}`));
  return {
    mediaDirectoryUri,
    createMediaDirectory: () => createMediaDirectory(mediaDirectoryUri),
    getFreeSpace: async () => Paths.availableDiskSpace,
    dataDirectoryUri: getDirectoryUri(getDataDirectory(dataDirectoryName)),
    temporaryDirectoryUri: getDirectoryUri(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME)),
    createDirectory: async (uri) =>
      new Directory(uri).create({ intermediates: true, idempotent: true }),
    listFileNames: async (uri) => new Directory(uri).list().map((entry) => entry.name),
    getSize,
    readBytes: async (uri) => new File(uri).bytes(),
    writeBytes: async (uri, bytes) => new File(uri).write(bytes),
    openReader,
    openWriter,
    copy: async (sourceUri, targetUri) => new File(sourceUri).copy(new File(targetUri)),
    move: async (sourceUri, targetUri) => new File(sourceUri).move(new File(targetUri)),
    deleteFile: async (uri) => deleteIfPresent(new File(uri)),
    clearTemporaryFiles,
  };
}
