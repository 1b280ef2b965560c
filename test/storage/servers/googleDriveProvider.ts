import { createGoogleDriveApi } from '@/features/storage/cloud/createGoogleDriveApi';
import { ACCOUNT_EMAIL, MODIFIED_DATE } from './CloudAccount';

export function buildGoogleError(status, reason, headers = {}) {
  return { status, headers, json: { error: { code: status, errors: [{ reason }] } } };
}

function listFiles(account, { searchParams }) {
  const [, parentId] = /^'(\w+)' in parents and trashed=false$/.exec(searchParams.get('q'));
  if (!account.findNode(parentId)) return buildGoogleError(404, 'notFound');
  const { nodes, nextOffset } = account.getPage(parentId, Number(searchParams.get('pageToken')));
  const files = nodes.map(({ id, name, content }) => ({
    id,
    name,
    mimeType: content ? 'text/plain' : 'application/vnd.google-apps.folder',
    size: content ? String(content.length) : undefined,
    modifiedTime: MODIFIED_DATE,
  }));
  const hasPageTokenField = searchParams.get('fields').includes('nextPageToken');
  return { json: { files, nextPageToken: hasPageTokenField ? nextOffset?.toString() : undefined } };
}

function handleRequest(account, request) {
  const { url } = request;
  if (!account.isAuthorized(request)) return buildGoogleError(401, 'authError');
  if (url.pathname === '/drive/v3/files') return listFiles(account, url);
  if (url.pathname === '/drive/v3/about' && url.searchParams.has('fields')) {
    return { json: { user: { displayName: 'A. Lawyer', emailAddress: ACCOUNT_EMAIL } } };
  }
  const node = account.findNode(url.pathname.replace('/drive/v3/files/', ''));
  if (!node) return buildGoogleError(404, 'notFound');
  return url.searchParams.get('alt') === 'media' ? { body: node.content } : { json: {} };
}

export const googleDriveProvider = {
  name: 'Google Drive',
  rootDirectoryName: 'My Drive',
  createApi: createGoogleDriveApi,
  apiPath: '/drive/v3',
  handleRequest,
  replies: {
    rateLimit: buildGoogleError(403, 'userRateLimitExceeded', { 'Retry-After': '0' }),
    forbiddenFile: buildGoogleError(403, 'cannotDownloadAbusiveFile'),
    refusedSignIn: buildGoogleError(403, 'insufficientPermissions'),
  },
};
