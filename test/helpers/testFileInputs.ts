import { randomUUID } from 'node:crypto';
import { toSourceFile } from '@/features/storage/sourceFile';

/** Fakes of the system picker and "Open in". A file is `{ name, content }`, as text or bytes. */
export function createTestFileInputs(fileSystem) {
  const queuedSelections = [];
  const incomingFileListeners = new Set();

  async function createPickedFile({ name, content }) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const uri = fileSystem.temporaryDirectoryUri + randomUUID();
    await fileSystem.createDirectory(fileSystem.temporaryDirectoryUri);
    await fileSystem.writeBytes(uri, bytes);
    return { uri, name, size: bytes.length };
  }

  const takeSelection = () => Promise.all((queuedSelections.shift() ?? []).map(createPickedFile));

  return {
    /** Sets what the user selects the next time that the picker opens. Otherwise they cancel. */
    queuePickedFiles: (...files) => void queuedSelections.push(files),
    pickFile: async () => (await takeSelection())[0] ?? null,
    pickFiles: async () => (await takeSelection()).map(toSourceFile),
    async sendIncomingFile(file) {
      const pickedFile = await createPickedFile(file);
      incomingFileListeners.forEach((listener) => listener(pickedFile));
    },
    subscribeToIncomingFiles(onFile) {
      incomingFileListeners.add(onFile);
      return () => incomingFileListeners.delete(onFile);
    },
  };
}
