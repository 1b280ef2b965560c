import type { DataContext } from '@/data/dataContext';
import type { PickedFile } from '@/platform/fileSystem';

/** Writes a file as the system picker would deliver it. */
export async function writeTemporaryFile(
  { files }: DataContext,
  name: string,
  bytes: Uint8Array,
): Promise<PickedFile> {
  const uri = await files.createTemporaryUri(name);
  await files.fileSystem.writeBytes(uri, bytes);
  return { uri, name, size: bytes.length };
}
