import { fromByteArray } from 'base64-js';
import { ApiClient } from '@/features/storage/http/ApiClient';
import type { HttpEnvironment, HttpResponse } from '@/features/storage/http/httpTypes';
import {
  hasFailureReason,
  probeAuthState,
  StorageError,
  type StorageFailureReason,
} from '@/features/storage/StorageError';
import type { SignInResult, WebDavConnector, WebDavLogin } from '@/platform/storageServices';
import type { RemoteEntry, StorageSource } from '@/platform/storageSource';
import { parseMultistatus } from './parseMultistatus';

const PROPFIND_BODY = `<?xml version="1.0" encoding="utf-8"?>
<propfind xmlns="DAV:"><prop><resourcetype/><getcontentlength/><getlastmodified/></prop></propfind>`;

/** Maps a request's failure reason to the reason that applies during the first sign-in. */
const SIGN_IN_REASONS: Partial<Record<StorageFailureReason, StorageFailureReason>> = {
  authExpired: 'wrongPassword',
  forbidden: 'addressRefused',
  notFound: 'notWebDav',
  unreachable: 'addressUnreachable',
};

function getFailureReason({ status, headers }: HttpResponse): StorageFailureReason | null {
  const challenge = headers['www-authenticate'];
  if (status === 401 && challenge && !/(^|,)\s*Basic\b/i.test(challenge)) {
    return /(^|,)\s*Digest\b/i.test(challenge) ? 'digestOnly' : 'unsupportedAuthScheme';
  }
  // Nextcloud's brute-force protection, which lasts up to 30 minutes.
  if (status === 429 && !headers['retry-after']) return 'lockedOut';
  // The statuses with which a web server without WebDAV answers PROPFIND.
  return [400, 405, 501].includes(status) ? 'notWebDav' : null;
}

async function listEntries(
  client: ApiClient,
  url: string,
  depth: '0' | '1',
  signal?: AbortSignal,
): Promise<RemoteEntry[]> {
  const response = await client.send({
    method: 'PROPFIND',
    url,
    headers: { Depth: depth, 'Content-Type': 'application/xml' },
    body: PROPFIND_BODY,
    signal,
  });
  const { isDirectory, entries } = await parseMultistatus(response.text, response.url, signal);
  if (!isDirectory) throw new StorageError('notWebDav', `url ${url} does not name a collection`);
  return entries;
}

/** The stored secret is the Basic token: the username and password as UTF-8, in Base64. */
export function createWebDavConnector(environment: HttpEnvironment): WebDavConnector {
  function createClient(baseUrl: string, readSecret: () => Promise<string>): ApiClient {
    return new ApiClient(
      environment,
      { baseUrls: [baseUrl], getFailureReason },
      { getAuthorization: async () => `Basic ${await readSecret()}` },
    );
  }

  async function signIn(login: WebDavLogin, signal?: AbortSignal): Promise<SignInResult> {
    const { url, username, password } = login;
    const secret = fromByteArray(new TextEncoder().encode(`${username}:${password}`));
    const client = createClient(url, async () => secret);
    try {
      await listEntries(client, url, '0', signal);
    } catch (error) {
      const reason = error instanceof StorageError && SIGN_IN_REASONS[error.reason];
      throw reason
        ? new StorageError(reason, `sign-in at url ${url} failed with reason ${error.reason}`)
        : error;
    }
    return { displayName: username, baseUrl: url, secret };
  }

  const createSource: WebDavConnector['createSource'] = (baseUrl, credential): StorageSource => {
    const client = createClient(baseUrl, () => credential.readSecret());
    const toUrl = (path: string): string => new URL(baseUrl).origin + path;

    async function assertRootAccessible(signal?: AbortSignal): Promise<void> {
      try {
        await listEntries(client, baseUrl, '0', signal);
      } catch (error) {
        if (!hasFailureReason(error, 'forbidden')) throw error;
        throw new StorageError('authExpired', `baseUrl ${baseUrl} returned status 403`);
      }
    }

    /** A 403 means that the sign-in has expired only if `baseUrl` returns 403 too. */
    async function rethrowFailure(error: unknown, signal?: AbortSignal): Promise<never> {
      if (hasFailureReason(error, 'forbidden')) await assertRootAccessible(signal);
      throw error;
    }

    return {
      listDirectory: (directoryId, signal) =>
        listEntries(client, directoryId ? toUrl(directoryId) : baseUrl, '1', signal).catch(
          (error: unknown) => rethrowFailure(error, signal),
        ),
      downloadFile: async (file, targetUri, { signal, onProgress } = {}) => {
        const downloadTarget = { uri: targetUri, file, onProgress };
        await client
          .send({ method: 'GET', url: toUrl(file.id), signal, downloadTarget })
          .catch((error: unknown) => rethrowFailure(error, signal));
      },
      getAuthState: (onFailure) => probeAuthState(assertRootAccessible, onFailure),
    };
  };

  return { signIn, createSource };
}
