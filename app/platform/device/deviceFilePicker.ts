import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { AppServices } from '@/platform/services';

/** Accepts every type: iOS drops files whose extension has no MIME type, such as `.asc`. */
export const pickDeviceFiles: AppServices['pickFiles'] = async ({ allowsMultiple }) => {
  const { assets } = await getDocumentAsync({
    type: '*/*',
    multiple: allowsMultiple,
    copyToCacheDirectory: true,
  });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name, size: new File(uri).size }));
};
