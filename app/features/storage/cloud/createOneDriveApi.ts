import { z } from 'zod';
import { parseModifiedTime, parseReply } from '@/features/storage/http/ApiClient';
import type { HttpResponse } from '@/features/storage/http/httpTypes';
import type { StorageFailureReason } from '@/features/storage/StorageError';
import type { RemoteEntry } from '@/platform/storageSource';
import type { CloudApi } from './createCloudConnector';

export const ONE_DRIVE_ENDPOINTS = {
  authorizationUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
  tokenUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
  apiUrl: 'https://graph.microsoft.com/v1.0',
};

const ROOT_PATH = '/me/drive/root';

const targetSchema = z.object({
  id: z.string(),
  size: z.number().optional(),
  parentReference: z.object({ driveId: z.string().optional() }).optional(),
  file: z.object({}).optional(),
  folder: z.object({}).optional(),
  package: z.object({}).optional(),
});

const itemSchema = targetSchema.extend({
  name: z.string(),
  lastModifiedDateTime: z.string().optional(),
  remoteItem: targetSchema.optional(),
});

const pageSchema = z.object({
  value: z.array(itemSchema),
  '@odata.nextLink': z.string().optional(),
});

const userSchema = z.object({
  displayName: z.string().nullish(),
  mail: z.string().nullish(),
  userPrincipalName: z.string().nullish(),
});

/** `RemoteEntry.id` is the item's path below the API's base URL. */
function toRemoteEntries(item: z.infer<typeof itemSchema>): RemoteEntry[] {
  // A shortcut to a shared item describes its target in `remoteItem`.
  const target = item.remoteItem ?? item;
  // A package is a OneNote notebook, which cannot be downloaded.
  if (target.package || !(target.file ?? target.folder)) return [];
  const driveId = target.parentReference?.driveId;
  const drivePath = driveId ? `/drives/${encodeURIComponent(driveId)}` : '/me/drive';
  return [
    {
      id: `${drivePath}/items/${encodeURIComponent(target.id)}`,
      name: item.name,
      kind: target.folder ? 'directory' : 'file',
      size: target.folder ? null : (target.size ?? null),
      modifiedTime: parseModifiedTime(item.lastModifiedDateTime),
    },
  ];
}

function getFailureReason(response: HttpResponse): StorageFailureReason | null {
  const { status, url, headers, text } = response;
  if (status === 503 || status === 509) return 'rateLimited';
  // The code is in the challenge header or in the body, depending on the service behind Graph.
  const lacksClaims = `${headers['www-authenticate']} ${text}`.includes('insufficient_claims');
  if (status === 403 && lacksClaims) return 'conditionalAccess';
  // A 403 on the account's own profile or root refuses the sign-in, not one item.
  const concernsAccount = url.endsWith('/me') || url.endsWith(`${ROOT_PATH}/children`);
  return status === 403 && concernsAccount ? 'authExpired' : null;
}

export function createOneDriveApi(endpoints: typeof ONE_DRIVE_ENDPOINTS): CloudApi {
  const { authorizationUrl, tokenUrl, apiUrl } = endpoints;
  return {
    baseUrls: [apiUrl],
    oauth: {
      authorizationUrl,
      tokenUrl,
      scopes: ['Files.Read', 'User.Read', 'offline_access'],
      extraParams: { prompt: 'select_account' },
    },
    getFailureReason,
    getAccountName: async (client) => {
      const response = await client.send({ method: 'GET', url: `${apiUrl}/me` });
      const user = parseReply(response, userSchema);
      return user.mail ?? user.userPrincipalName ?? user.displayName ?? '';
    },
    listDirectory: async (client, directoryId, signal) => {
      const entries: RemoteEntry[] = [];
      let url: string | undefined = `${apiUrl}${directoryId ?? ROOT_PATH}/children`;
      while (url) {
        const response: HttpResponse = await client.send({ method: 'GET', url, signal });
        const page = parseReply(response, pageSchema);
        entries.push(...page.value.flatMap(toRemoteEntries));
        url = page['@odata.nextLink'];
      }
      return entries;
    },
    // The reply redirects to a signed URL on another origin.
    buildDownloadRequest: (fileId) => ({ method: 'GET', url: `${apiUrl}${fileId}/content` }),
  };
}
