import { createDropboxApi } from '@/features/storage/cloud/createDropboxApi';
import { ACCOUNT_EMAIL, MODIFIED_DATE } from './CloudAccount';

const NAMESPACE_ID = '3235641';

export function buildDropboxError(status, summary, headers = {}) {
  const [tag, pathTag] = summary.split('/');
  const error = { '.tag': tag, path: pathTag && { '.tag': pathTag } };
  return { status, headers, json: { error_summary: `${summary}/..`, error } };
}

function buildPage(account, parentId, offset) {
  const { nodes, nextOffset } = account.getPage(parentId, offset);
  const entries = nodes.map(({ id, name, path, content }) => ({
    '.tag': content ? 'file' : 'folder',
    id: `id:${id}`,
    name,
    path_display: `/${path}`,
    ...(content && { size: content.length, server_modified: MODIFIED_DATE }),
  }));
  const cursor = JSON.stringify([parentId, nextOffset]);
  return { json: { entries, cursor, has_more: nextOffset !== undefined } };
}

function handleFileRequest(account, { url, headers, body }) {
  if (JSON.parse(headers['dropbox-api-path-root']).root !== NAMESPACE_ID) return { status: 422 };
  const { path, cursor } = JSON.parse(body || headers['dropbox-api-arg']);
  if (url.pathname === '/2/files/list_folder/continue') {
    return buildPage(account, ...JSON.parse(cursor));
  }
  const node = account.findNode(path === '' ? 'root' : path.replace(/^id:/, ''));
  if (!node) return buildDropboxError(409, 'path/not_found');
  if (url.pathname === '/2/files/list_folder') return buildPage(account, node.id);
  return { body: node.content };
}

function handleRequest(account, request) {
  const { method, url, headers, body } = request;
  if (!account.isAuthorized(request)) return buildDropboxError(401, 'expired_access_token');
  const isValid =
    url.pathname === '/2/files/download'
      ? headers['content-type'] === undefined
      : method === 'POST' && headers['content-type'] === (body ? 'application/json' : undefined);
  if (!isValid) {
    return { status: 400, body: 'Error in call to API function' };
  }
  if (url.pathname.startsWith('/2/files/')) return handleFileRequest(account, request);
  if (url.pathname === '/2/auth/token/revoke') {
    account.revokeTokens();
    return { json: null };
  }
  const root_info = { '.tag': 'team', root_namespace_id: NAMESPACE_ID, home_namespace_id: '7' };
  return { json: { name: { display_name: 'A. Lawyer' }, email: ACCOUNT_EMAIL, root_info } };
}

export const dropboxProvider = {
  name: 'Dropbox',
  createApi: createDropboxApi,
  apiPath: '/2',
  handleRequest,
  replies: {
    rateLimit: buildDropboxError(429, 'too_many_requests', { 'Retry-After': '0' }),
    forbiddenFile: buildDropboxError(409, 'path/restricted_content'),
    refusedSignIn: buildDropboxError(401, 'invalid_access_token'),
  },
};
