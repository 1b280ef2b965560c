import type { FileSystem } from '@/platform/fileSystem';
import type { StorageServices, WebDavConnector } from '@/platform/storageServices';
import { createSampleStorage } from './createSampleStorage';
import { createFakeWebDavConnector } from './fakeConnectors';

/** Routes WebDAV hosts that end in `.test` to the fake. Every other source stays real. */
export function addFakeWebDav(services: StorageServices, fileSystem: FileSystem): StorageServices {
  const fakeConnector = createFakeWebDavConnector(createSampleStorage(fileSystem));
  const selectConnector = (url: string): WebDavConnector =>
    new URL(url).hostname.endsWith('.test') ? fakeConnector : services.webDavConnector;
  return {
    ...services,
    webDavConnector: {
      signIn: (login, signal) => selectConnector(login.url).signIn(login, signal),
      createSource: (url, credential) => selectConnector(url).createSource(url, credential),
    },
  };
}
