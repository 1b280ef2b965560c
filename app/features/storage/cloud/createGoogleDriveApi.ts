import { z } from 'zod';
import {
  parseModifiedTime,
  parseReply,
  tryParseReply,
  type ApiClient,
} from '@/features/storage/http/ApiClient';
import type { HttpRequest, HttpResponse } from '@/features/storage/http/httpTypes';
import type { StorageFailureReason } from '@/features/storage/StorageError';
import { t } from '@/i18n';
import type { RemoteEntry } from '@/platform/storageSource';
import type { CloudApi } from './createCloudConnector';

export const GOOGLE_DRIVE_ENDPOINTS = {
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  apiUrl: 'https://www.googleapis.com/drive/v3',
};

const READ_ONLY_SCOPE = 'https://www.googleapis.com/auth/drive.readonly';
const NATIVE_TYPE_PREFIX = 'application/vnd.google-apps.';
const DIRECTORY_TYPE = `${NATIVE_TYPE_PREFIX}folder`;
const FILE_FIELDS = 'id,name,mimeType,size,modifiedTime,resourceKey,shortcutDetails';

const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  mimeType: z.string(),
  size: z.string().optional(),
  modifiedTime: z.string().optional(),
  resourceKey: z.string().optional(),
  shortcutDetails: z
    .object({
      targetId: z.string(),
      targetMimeType: z.string(),
      targetResourceKey: z.string().optional(),
    })
    .optional(),
});

/** A page of either `/files` or `/drives`. */
const pageSchema = z.object({
  files: z.array(fileSchema).default([]),
  drives: z.array(z.object({ id: z.string(), name: z.string() })).default([]),
  nextPageToken: z.string().optional(),
});

const aboutSchema = z.object({
  user: z.object({ displayName: z.string(), emailAddress: z.string().optional() }),
});

const errorSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

/** Any other 403 concerns one file. */
const REASON_BY_403_CODE: Record<string, StorageFailureReason> = {
  rateLimitExceeded: 'rateLimited',
  userRateLimitExceeded: 'rateLimited',
  insufficientPermissions: 'authExpired',
  accessNotConfigured: 'accountBlocked',
  dailyLimitExceeded: 'accountBlocked',
  domainPolicy: 'adminPolicy',
};

/** The content of `RemoteEntry.id`. */
interface ItemLocation {
  /** A file id, `root`, or one of the virtual directories `sharedWithMe` and `sharedDrives`. */
  id: string;
  /**
   * Set below `sharedDrives` only. A directory under `sharedWithMe` can lie in a drive of which the
   * user is not a member, and only members may query a drive as a corpus.
   */
  driveId?: string;
  resourceKey?: string;
  /** Keeps a shortcut distinct from its target when both are in one directory. */
  shortcutId?: string;
}

function toDirectoryEntry(name: string, location: ItemLocation): RemoteEntry {
  return { id: JSON.stringify(location), name, kind: 'directory', size: null, modifiedTime: null };
}

function toRemoteEntries(
  file: z.infer<typeof fileSchema>,
  { driveId }: ItemLocation,
): RemoteEntry[] {
  const shortcut = file.shortcutDetails;
  const mimeType = shortcut?.targetMimeType ?? file.mimeType;
  // Docs, Sheets and Slides have no file content.
  if (mimeType.startsWith(NATIVE_TYPE_PREFIX) && mimeType !== DIRECTORY_TYPE) return [];
  const location: ItemLocation = shortcut
    ? { id: shortcut.targetId, resourceKey: shortcut.targetResourceKey, shortcutId: file.id }
    : { id: file.id, resourceKey: file.resourceKey, driveId };
  return [
    {
      id: JSON.stringify(location),
      name: file.name,
      kind: mimeType === DIRECTORY_TYPE ? 'directory' : 'file',
      size: file.size && !shortcut ? Number(file.size) : null,
      modifiedTime: parseModifiedTime(file.modifiedTime),
    },
  ];
}

function buildResourceKeyHeader({ id, resourceKey }: ItemLocation): Record<string, string> {
  return resourceKey ? { 'X-Goog-Drive-Resource-Keys': `${id}/${resourceKey}` } : {};
}

function buildListRequest(apiUrl: string, location: ItemLocation): HttpRequest {
  const { id, driveId } = location;
  if (id === 'sharedDrives') {
    return { method: 'GET', url: `${apiUrl}/drives`, params: { pageSize: 100 } };
  }
  const condition = id === 'sharedWithMe' ? 'sharedWithMe=true' : `'${id}' in parents`;
  return {
    method: 'GET',
    url: `${apiUrl}/files`,
    headers: buildResourceKeyHeader(location),
    params: {
      q: `${condition} and trashed=false`,
      fields: `nextPageToken,files(${FILE_FIELDS})`,
      pageSize: 1000,
      supportsAllDrives: true,
      includeItemsFromAllDrives: true,
      corpora: driveId && 'drive',
      driveId,
    },
  };
}

async function listAllPages(
  client: ApiClient,
  request: HttpRequest,
  parent: ItemLocation,
): Promise<RemoteEntry[]> {
  const entries: RemoteEntry[] = [];
  let pageToken: string | undefined;
  do {
    const response = await client.send({ ...request, params: { ...request.params, pageToken } });
    const page = parseReply(response, pageSchema);
    entries.push(
      ...page.files.flatMap((file) => toRemoteEntries(file, parent)),
      ...page.drives.map(({ id, name }) => toDirectoryEntry(name, { id, driveId: id })),
    );
    pageToken = page.nextPageToken;
  } while (pageToken);
  return entries;
}

function getFailureReason(response: HttpResponse): StorageFailureReason | null {
  if (response.status !== 403) return null;
  const errorCode = tryParseReply(response, errorSchema)?.error.errors[0]?.reason ?? '';
  return REASON_BY_403_CODE[errorCode] ?? null;
}

export function createGoogleDriveApi(endpoints: typeof GOOGLE_DRIVE_ENDPOINTS): CloudApi {
  const { authorizationUrl, tokenUrl, apiUrl } = endpoints;
  return {
    baseUrls: [apiUrl],
    oauth: {
      authorizationUrl,
      tokenUrl,
      scopes: [READ_ONLY_SCOPE],
      declinableScope: READ_ONLY_SCOPE,
      extraParams: { prompt: 'select_account' },
    },
    getFailureReason,
    getAccountName: async (client) => {
      const params = { fields: 'user' };
      const response = await client.send({ method: 'GET', url: `${apiUrl}/about`, params });
      const { user } = parseReply(response, aboutSchema);
      return user.emailAddress ?? user.displayName;
    },
    listDirectory: async (client, directoryId, signal) => {
      if (directoryId) {
        const location: ItemLocation = JSON.parse(directoryId);
        return listAllPages(client, { ...buildListRequest(apiUrl, location), signal }, location);
      }
      return [
        toDirectoryEntry(t('storage.googleDrive.myDrive'), { id: 'root' }),
        toDirectoryEntry(t('storage.googleDrive.sharedDrives'), { id: 'sharedDrives' }),
        toDirectoryEntry(t('storage.googleDrive.sharedWithMe'), { id: 'sharedWithMe' }),
      ];
    },
    buildDownloadRequest: (fileId) => {
      const location: ItemLocation = JSON.parse(fileId);
      return {
        method: 'GET',
        url: `${apiUrl}/files/${encodeURIComponent(location.id)}`,
        params: { alt: 'media', supportsAllDrives: true },
        headers: buildResourceKeyHeader(location),
      };
    },
  };
}
