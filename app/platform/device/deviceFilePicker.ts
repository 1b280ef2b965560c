import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { UserFacingError } from '@/data/core/errors';
import { t } from '@/i18n';
import type { FileSystem, PickedFile, SelectedFile } from '@/platform/fileSystem';
import type { AppServices } from '@/platform/services';
import { copyToTemporaryFile } from './deviceIncomingFiles';

export function createDeviceFilePicker(
  fileSystem: FileSystem,
): Pick<AppServices, 'pickFile' | 'pickFiles'> {
  // Android's picker would copy on the main thread, and reject the whole selection if one copy
  // failed. There it returns content URIs, which expo-file-system copies on an I/O thread.
  const isCopiedByPicker = Platform.OS !== 'android';

  async function getLocalFile(uri: string, name: string): Promise<PickedFile> {
    try {
      return isCopiedByPicker
        ? { uri, name, size: await fileSystem.getSize(uri) }
        : await copyToTemporaryFile(fileSystem, uri, name);
    } catch (cause) {
      throw new UserFacingError(`Cannot copy uri ${uri}`, t('fileImport.readFailed'), { cause });
    }
  }

  async function selectFiles(allowsMultiple: boolean): Promise<SelectedFile[]> {
    const { assets } = await getDocumentAsync({
      // A narrower filter makes iOS hide files whose extension has no MIME type, such as `.asc`.
      type: '*/*',
      multiple: allowsMultiple,
      copyToCacheDirectory: isCopiedByPicker,
    });
    return (assets ?? []).map(({ uri, name, size = null }) => ({
      name,
      size,
      getLocalFile: () => getLocalFile(uri, name),
    }));
  }

  return {
    pickFile: async () => (await selectFiles(false))[0]?.getLocalFile() ?? null,
    pickFiles: () => selectFiles(true),
  };
}
