import { createOneDriveApi } from '@/features/storage/cloud/createOneDriveApi';
import { ACCOUNT_EMAIL, MODIFIED_DATE } from './CloudAccount';

const DRIVE_ID = 'b!drive';
const ITEM_PATH_PATTERN = /^\/v1\.0\/(?:me\/drive|drives\/b!drive\/items)\/(\w+)\/(\w+)$/;

function buildError(status, code, headers = {}) {
  return { status, headers, json: { error: { code, message: code } } };
}

function listChildren(account, parentId, url) {
  const { nodes, nextOffset } = account.getPage(
    parentId,
    Number(url.searchParams.get('$skiptoken')),
  );
  const value = nodes.map(({ id, name, content }) => ({
    id,
    name,
    size: content?.length ?? 4096,
    lastModifiedDateTime: MODIFIED_DATE,
    parentReference: { driveId: DRIVE_ID },
    ...(content ? { file: { mimeType: 'text/plain' } } : { folder: { childCount: 1 } }),
  }));
  const nextLink = nextOffset && `${url.origin}${url.pathname}?$skiptoken=${nextOffset}`;
  return { json: { value, '@odata.nextLink': nextLink } };
}

function handleRequest(account, request, downloadOrigin) {
  const { url } = request;
  if (!account.isAuthorized(request)) return buildError(401, 'InvalidAuthenticationToken');
  if (url.pathname === '/v1.0/me') {
    return { json: { displayName: 'A. Lawyer', mail: null, userPrincipalName: ACCOUNT_EMAIL } };
  }
  const [, id, action] = ITEM_PATH_PATTERN.exec(url.pathname) ?? [];
  if (!account.findNode(id)) return buildError(404, 'itemNotFound');
  if (action === 'children') return listChildren(account, id, url);
  return { status: 302, headers: { Location: `${downloadOrigin}/${id}?tempauth=signature` } };
}

export const oneDriveProvider = {
  name: 'OneDrive',
  rotatesRefreshToken: true,
  createApi: createOneDriveApi,
  apiPath: '/v1.0',
  handleRequest,
  replies: {
    rateLimit: buildError(503, 'serviceNotAvailable', { 'Retry-After': '0.001' }),
    forbiddenFile: buildError(403, 'accessDenied'),
    refusedSignIn: buildError(403, 'accessDenied'),
  },
};
