import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createNodeDataServices } from '../../dev/node/nodeDataServices';
import { createTemporaryDirectory, registerCleanup } from './testData';
import { createTestFileInputs } from './testFileInputs';
import { createTestMedia } from './testMedia';
import { TestDatePicker, TestPdfViewer } from './testPlatformViews';
import { createTestPrinter } from './testPrinter';
import { createTestStorageServices } from './testStorageServices';

/** The services of one device: real SQLite and files, and stand-ins that record what they receive. */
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
