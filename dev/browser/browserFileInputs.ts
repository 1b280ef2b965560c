import type { PickedFile } from '@/platform/fileSystem';
import type { AppServices } from '@/platform/services';
import type { BrowserFileSystem } from './browserFileSystem';

function showFileChooser(allowsMultiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      multiple: allowsMultiple,
    });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

type FileInputs = Pick<AppServices, 'pickFile' | 'pickFiles' | 'subscribeToIncomingFiles'>;

/** Adapts the browser's file chooser to the system picker, and a dropped file to "Open in". */
export function createBrowserFileInputs(fileSystem: BrowserFileSystem): FileInputs {
  async function copyFile(file: File): Promise<PickedFile> {
    return { uri: await fileSystem.createTemporaryFile(file), name: file.name, size: file.size };
  }

  return {
    async pickFile() {
      const [file] = await showFileChooser(false);
      return file ? copyFile(file) : null;
    },
    pickFiles: async () =>
      (await showFileChooser(true)).map((file) => ({
        name: file.name,
        size: file.size,
        getLocalFile: () => copyFile(file),
      })),
    subscribeToIncomingFiles(onFile, onError) {
      const controller = new AbortController();
      const { signal } = controller;
      function handleDrop(event: DragEvent): void {
        event.preventDefault();
        Promise.all(Array.from(event.dataTransfer?.files ?? [], copyFile)).then(
          (files) => files.forEach((file) => onFile(file)),
          onError,
        );
      }
      document.addEventListener('dragover', (event) => event.preventDefault(), { signal });
      document.addEventListener('drop', handleDrop, { signal });
      return () => controller.abort();
    },
  };
}
