import { z } from 'zod';
import {
  parseModifiedTime,
  parseReply,
  tryParseReply,
  type ApiClient,
} from '@/features/storage/http/ApiClient';
import type { HttpRequest, HttpResponse } from '@/features/storage/http/httpTypes';
import { hasFailureReason, type StorageFailureReason } from '@/features/storage/StorageError';
import type { RemoteEntry } from '@/platform/storageSource';
import type { CloudApi } from './createCloudConnector';

export const DROPBOX_ENDPOINTS = {
  authorizationUrl: 'https://www.dropbox.com/oauth2/authorize',
  tokenUrl: 'https://api.dropboxapi.com/oauth2/token',
  apiUrl: 'https://api.dropboxapi.com/2',
  contentUrl: 'https://content.dropboxapi.com/2',
};

// A cursor is reset when the directory changes during the listing, which rarely happens twice.
const MAX_LISTING_RESTART_COUNT = 2;

const accountSchema = z.object({
  name: z.object({ display_name: z.string() }),
  email: z.string().optional(),
  root_info: z.object({ root_namespace_id: z.string() }),
});

const pageSchema = z.object({
  entries: z.array(
    z.object({
      '.tag': z.string(),
      id: z.string().optional(),
      name: z.string(),
      size: z.number().optional(),
      server_modified: z.string().optional(),
    }),
  ),
  cursor: z.string(),
  has_more: z.boolean(),
});

const errorSchema = z.object({ error_summary: z.string() });

/** The content of `RemoteEntry.id`. Without `namespaceId`, a team's shared space is not listed. */
interface ItemLocation {
  namespaceId: string;
  /** `id:…`, which is ASCII and so safe in a header, or the empty string for the root. */
  path: string;
}

function buildPathRootHeader({ namespaceId }: ItemLocation): Record<string, string> {
  return { 'Dropbox-API-Path-Root': JSON.stringify({ '.tag': 'root', root: namespaceId }) };
}

/** Dropbox accepts the JSON body `null` for a call that has no arguments. */
function buildRequestWithoutArguments(url: string): HttpRequest {
  return { method: 'POST', url, headers: { 'Content-Type': 'application/json' }, body: 'null' };
}

function toRemoteEntries(page: z.infer<typeof pageSchema>, namespaceId: string): RemoteEntry[] {
  return page.entries.flatMap((entry) => {
    if (!entry.id) return [];
    return {
      id: JSON.stringify({ namespaceId, path: entry.id } satisfies ItemLocation),
      name: entry.name,
      kind: entry['.tag'] === 'folder' ? 'directory' : 'file',
      size: entry.size ?? null,
      modifiedTime: parseModifiedTime(entry.server_modified),
    };
  });
}

function getFailureReason(response: HttpResponse): StorageFailureReason | null {
  if (response.status === 403) return 'accountBlocked';
  // The account has joined or left a team since `namespaceId` was read.
  if (response.status === 422) return 'notFound';
  const summary = tryParseReply(response, errorSchema)?.error_summary ?? '';
  if (summary.startsWith('user_suspended')) return 'accountSuspended';
  if (summary.startsWith('missing_scope')) return 'scopeMissing';
  if (response.status !== 409) return null;
  if (summary.startsWith('reset')) return 'cursorReset';
  if (/^path\/not_(found|file|folder)/.test(summary)) return 'notFound';
  return /^(path\/|unsupported_file)/.test(summary) ? 'forbidden' : null;
}

export function createDropboxApi(endpoints: typeof DROPBOX_ENDPOINTS): CloudApi {
  const { authorizationUrl, tokenUrl, apiUrl, contentUrl } = endpoints;

  async function getAccount(
    client: ApiClient,
    signal?: AbortSignal,
  ): Promise<z.infer<typeof accountSchema>> {
    const request = buildRequestWithoutArguments(`${apiUrl}/users/get_current_account`);
    return parseReply(await client.send({ ...request, signal }), accountSchema);
  }

  async function listAllPages(
    client: ApiClient,
    location: ItemLocation,
    signal: AbortSignal | undefined,
  ): Promise<RemoteEntry[]> {
    const headers = buildPathRootHeader(location);
    const entries: RemoteEntry[] = [];
    let url = `${apiUrl}/files/list_folder`;
    let body: object = { path: location.path, include_non_downloadable_files: false };
    for (;;) {
      const response = await client.send({ method: 'POST', url, headers, body, signal });
      const page = parseReply(response, pageSchema);
      entries.push(...toRemoteEntries(page, location.namespaceId));
      if (!page.has_more) return entries;
      url = `${apiUrl}/files/list_folder/continue`;
      body = { cursor: page.cursor };
    }
  }

  const listDirectory: CloudApi['listDirectory'] = async (client, directoryId, signal) => {
    const location: ItemLocation = directoryId
      ? JSON.parse(directoryId)
      : { namespaceId: (await getAccount(client, signal)).root_info.root_namespace_id, path: '' };
    for (let restartCount = 0; ; restartCount++) {
      try {
        return await listAllPages(client, location, signal);
      } catch (error) {
        const canRestart = restartCount < MAX_LISTING_RESTART_COUNT;
        if (!canRestart || !hasFailureReason(error, 'cursorReset')) throw error;
      }
    }
  };

  return {
    baseUrls: [apiUrl, contentUrl],
    oauth: {
      authorizationUrl,
      tokenUrl,
      scopes: ['files.metadata.read', 'files.content.read', 'account_info.read'],
      extraParams: { token_access_type: 'offline' },
    },
    getFailureReason,
    getAccountName: async (client) => {
      const account = await getAccount(client);
      return account.email ?? account.name.display_name;
    },
    listDirectory,
    buildDownloadRequest: (fileId) => {
      const location: ItemLocation = JSON.parse(fileId);
      const argument = JSON.stringify({ path: location.path });
      const headers = {
        ...buildPathRootHeader(location),
        'Dropbox-API-Arg': argument,
        // Every download has the same URL. An ETag that matches no file bypasses the iOS URL cache.
        'If-None-Match': '"none"',
      };
      return { method: 'GET', url: `${contentUrl}/files/download`, headers };
    },
    buildRevocationRequest: () => buildRequestWithoutArguments(`${apiUrl}/auth/token/revoke`),
  };
}
