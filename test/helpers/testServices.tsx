import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { randomUUID } from 'node:crypto';
import { TextInput, View } from 'react-native';
import { toSourceFile } from '@/features/storage/sourceFile';
import { createNodeDataServices } from '../../dev/node/nodeDataServices';
import { createTemporaryDirectory, registerCleanup } from './testData';
import { createTestMedia } from './testMedia';
import { createTestPrinter } from './testPrinter';
import { createTestStorageServices } from './testStorageServices';

/** Fakes of the system picker and "Open in". A file is `{ name, content }`, as text or bytes. */
function createTestFileInputs(fileSystem) {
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

/** Typing `YYYY-MM-DD` into the field labeled "Calendar" picks that date. */
function TestDatePicker({ value, onChange }) {
  return <TextInput aria-label="Calendar" value={value ?? ''} onChangeText={onChange} />;
}

/** Tests read its `uri` and fire its `load`, `pageChange` and `error` events. */
function TestPdfViewer(props) {
  return <View testID="pdf-viewer" {...props} />;
}

/** The services of one device: real SQLite and files, and fakes that record what they receive. */
export function createTestServices(rootDirectory = createTemporaryDirectory()) {
  const dataServices = createNodeDataServices(rootDirectory);
  const { fileSystem } = dataServices;
  const storedValues = new Map();
  const services = {
    ...dataServices,
    ...createTestFileInputs(fileSystem),
    rootDirectory,
    /** While true, every commit fails as it does on a full disk. */
    isDiskFull: false,
    sharedFiles: [],
    clipboardText: null,
    isScreenAwake: false,
    async openDatabaseConnection() {
      const connection = await dataServices.openDatabaseConnection();
      registerCleanup(() => connection.closeAsync());
      async function execAsync(source) {
        if (services.isDiskFull && source === 'COMMIT') throw new Error('database or disk is full');
        await connection.execAsync(source);
      }
      return { ...connection, execAsync };
    },
    appVersion: '1.0.0',
    keyValueStore: {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
    },
    async shareFile(uri, mimeType) {
      const name = path.basename(fileURLToPath(uri));
      services.sharedFiles.push({ name, mimeType, bytes: await fileSystem.readBytes(uri) });
    },
    copyText: async (text) => void (services.clipboardText = text),
    setScreenAwake: async (isAwake) => void (services.isScreenAwake = isAwake),
    media: createTestMedia(fileSystem),
    printer: createTestPrinter(fileSystem),
    storage: createTestStorageServices(fileSystem),
    PdfViewer: TestPdfViewer,
    DatePicker: TestDatePicker,
  };
  return services;
}
