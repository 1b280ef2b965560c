import { randomUUID } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Platform } from 'react-native';
import { rejectOnCancellation, throwIfCancelled, UserFacingError } from '@/data/core/errors';
import { t } from '@/i18n';
import type { FileSystem, PickedFile, SelectedFile } from '@/platform/fileSystem';
import type { AppServices } from '@/platform/services';
import type { DownloadOptions } from '@/platform/storageSource';
import { copyToTemporaryFile } from './deviceIncomingFiles';

// Often enough that the progress bar moves smoothly.
const PROGRESS_INTERVAL_MS = 250;

export function createDeviceFilePicker(
  fileSystem: FileSystem,
): Pick<AppServices, 'pickFile' | 'pickFiles'> {
  // Android's picker would copy on the main thread, and reject the whole selection if one copy
  // failed. There it returns content URIs, which expo-file-system copies on an I/O thread.
  const isCopiedByPicker = Platform.OS !== 'android';

  /** A native copy reports no progress and cannot be cancelled, so this polls the target's size. */
  async function copyWithProgress(
    { uri, name, size }: DocumentPickerAsset,
    { signal, onProgress }: DownloadOptions,
  ): Promise<PickedFile> {
    const targetUri = fileSystem.temporaryDirectoryUri + randomUUID();
    const timer = setInterval(async () => {
      const copiedSize = await fileSystem.getSize(targetUri).catch(() => 0);
      if (size) onProgress?.(copiedSize / size);
    }, PROGRESS_INTERVAL_MS);
    const pendingCopy = copyToTemporaryFile(fileSystem, uri, name, targetUri);
    try {
      return await rejectOnCancellation(pendingCopy, signal);
    } catch (error) {
      // A cancelled copy is deleted when it ends or, if that fails, at the next launch.
      pendingCopy.then(() => fileSystem.deleteFile(targetUri)).catch(() => undefined);
      throw error;
    } finally {
      clearInterval(timer);
    }
  }

  async function getLocalFile(
    asset: DocumentPickerAsset,
    options: DownloadOptions,
  ): Promise<PickedFile> {
    const { uri, name } = asset;
    try {
      return isCopiedByPicker
        ? { uri, name, size: await fileSystem.getSize(uri) }
        : await copyWithProgress(asset, options);
    } catch (cause) {
      throwIfCancelled(options.signal);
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
    return (assets ?? []).map((asset) => ({
      name: asset.name,
      size: asset.size ?? null,
      isCopied: isCopiedByPicker,
      getLocalFile: (options = {}) => getLocalFile(asset, options),
    }));
  }

  return {
    pickFile: async () => (await selectFiles(false))[0]?.getLocalFile() ?? null,
    pickFiles: () => selectFiles(true),
  };
}
