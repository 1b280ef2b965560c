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

type FileInputs = Pick<AppServices, 'pickFiles' | 'subscribeToIncomingFiles'>;

/** The browser's file chooser stands in for the system picker, and a dropped file for "Open in". */
export function createBrowserFileInputs(fileSystem: BrowserFileSystem): FileInputs {
  const copyFiles = (files: File[]): ReturnType<FileInputs['pickFiles']> =>
    Promise.all(
      files.map(async (file) => ({
        uri: await fileSystem.createTemporaryFile(file),
        name: file.name,
        size: file.size,
      })),
    );

  return {
    pickFiles: async ({ allowsMultiple }) => copyFiles(await showFileChooser(allowsMultiple)),
    subscribeToIncomingFiles(onFile, onError) {
      const controller = new AbortController();
      const { signal } = controller;
      function handleDrop(event: DragEvent): void {
        event.preventDefault();
        copyFiles(Array.from(event.dataTransfer?.files ?? [])).then(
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
