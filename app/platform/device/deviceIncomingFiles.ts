import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { t } from '@/i18n';
import type { FileSystem, PickedFile } from '@/platform/fileSystem';
import type { AppServices } from '@/platform/services';

// Sign-in redirects reach the same listeners.
const FILE_URL_PATTERN = /^(?:file|content):/;
const IOS_INBOX_PATH_PATTERN = /^file:.*\/Documents\/(Inbox\/[^/]+)$/;

/**
 * An Android content URI can end in a row id. expo-file-system offers the provider's display name
 * only as the unchecked name of a copy, which another app could use to write outside the directory.
 */
function getFileName(url: string): string {
  const [path = ''] = url.split(/[?#]/);
  const name = decodeURIComponent(path).split(/[/:]/).at(-1) ?? '';
  const isFileName = url.startsWith('file:') || /\.[a-z]\w{0,9}$/i.test(name);
  return isFileName ? name : t('fileImport.incoming.unnamed');
}

/** Copies another app's file into the temporary directory. A failure leaves no partial copy. */
export async function copyToTemporaryFile(
  fileSystem: FileSystem,
  sourceUri: string,
  name: string,
  uri = fileSystem.temporaryDirectoryUri + randomUUID(),
): Promise<PickedFile> {
  await fileSystem.createDirectory(fileSystem.temporaryDirectoryUri);
  try {
    await fileSystem.copy(sourceUri, uri);
  } catch (error) {
    await fileSystem.deleteFile(uri);
    throw error;
  }
  return { uri, name, size: await fileSystem.getSize(uri) };
}

/** Copies at once, because the sender can withdraw its permission to read the file. */
async function copyIncomingFile(fileSystem: FileSystem, url: string): Promise<PickedFile> {
  const file = await copyToTemporaryFile(fileSystem, url, getFileName(url));
  // iOS leaves an attachment in this app's Documents/Inbox, where it would outlive its case.
  const inboxPath = IOS_INBOX_PATH_PATTERN.exec(url)?.[1];
  if (inboxPath) await fileSystem.deleteFile(Paths.document.uri + inboxPath);
  return file;
}

export function createIncomingFileSubscriber(
  fileSystem: FileSystem,
): AppServices['subscribeToIncomingFiles'] {
  // getInitialURL keeps returning the launch URL, and the app subscribes again after a render error.
  let isLaunchUrlHandled = false;
  return (onFile, onError) => {
    function handleUrl(url: string | null): void {
      if (url === null || !FILE_URL_PATTERN.test(url)) return;
      copyIncomingFile(fileSystem, url).then(onFile, onError);
    }
    Linking.getInitialURL().then((url) => {
      if (!isLaunchUrlHandled) handleUrl(url);
      isLaunchUrlHandled = true;
    }, onError);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  };
}
