import { StorageError, type StorageFailureReason } from '@/features/storage/StorageError';
import type { CloudConnector, WebDavConnector } from '@/platform/storageServices';
import type { FakeStorage } from './FakeStorage';

/** Accepted with any username, on any host that is not in FAULT_BY_HOST. */
export const FAKE_WEBDAV_PASSWORD = 'pageline';

const FAULT_BY_HOST: Record<string, StorageFailureReason> = {
  'certificate.test': 'untrustedCertificate',
  'digest.test': 'digestOnly',
  'timeout.test': 'timeout',
  'unreachable.test': 'addressUnreachable',
  'website.test': 'notWebDav',
};

/** Signs in at once, with no sign-in page. */
export function createFakeCloudConnector(storage: FakeStorage, account: string): CloudConnector {
  return {
    signIn: async () => ({ displayName: account, baseUrl: null, secret: storage.issueSecret() }),
    createSource: (credential) => storage.createSource(credential),
    revokeSecret: null,
  };
}

export function createFakeWebDavConnector(storage: FakeStorage): WebDavConnector {
  return {
    signIn: async ({ url, username, password }) => {
      const fault = FAULT_BY_HOST[new URL(url).hostname];
      if (fault) throw new StorageError(fault, `injected fault at url ${url}`);
      if (password !== FAKE_WEBDAV_PASSWORD)
        throw new StorageError('wrongPassword', `password is refused for username ${username}`);
      return { displayName: username, baseUrl: url, secret: storage.issueSecret() };
    },
    createSource: (_baseUrl, credential) => storage.createSource(credential),
  };
}
