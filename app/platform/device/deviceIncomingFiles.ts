import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import type { FileSystem, PickedFile } from '../fileSystem';
import type { AppServices } from '../services';

async function copyIncomingFile(fileSystem: FileSystem, url: string): Promise<PickedFile> {
  const uri = fileSystem.temporaryDirectoryUri + randomUUID();
  await fileSystem.createDirectory(fileSystem.temporaryDirectoryUri);
  await fileSystem.copy(url, uri);
  return { uri, name: new File(url).name, size: await fileSystem.getSize(uri) };
}

export function createIncomingFileSubscriber(
  fileSystem: FileSystem,
): AppServices['subscribeToIncomingFiles'] {
  return (onFile, onError) => {
    function handleUrl(url: string | null): void {
      if (url && /^(file|content):/.test(url))
        copyIncomingFile(fileSystem, url).then(onFile, onError);
    }
    Linking.getInitialURL().then(handleUrl, onError);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  };
}
