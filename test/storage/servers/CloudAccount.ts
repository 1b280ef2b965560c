import { createHash, randomUUID } from 'node:crypto';

// Small, so that most test directories have several pages.
const PAGE_SIZE = 2;
export const ACCOUNT_EMAIL = 'lawyer@example.com';
export const MODIFIED_DATE = '2026-04-14T12:00:00Z';

/** The state behind a simulated cloud provider: one account's files and its OAuth grants. */
export class CloudAccount {
  nodes = [{ id: 'root', path: '' }];
  accessTokens = new Set();
  refreshTokens = new Set();
  refreshCount = 0;
  tokenLifetimeSeconds = 3600;
  /** Replaces the requested scopes in the token reply. */
  grantedScope = undefined;
  pendingGrant = undefined;

  /** `tree` maps a path to file content, or to null for a directory. */
  constructor(tree, { rotatesRefreshToken = false } = {}) {
    this.rotatesRefreshToken = rotatesRefreshToken;
    Object.entries(tree).forEach(([path, content]) => this.addNode(path, content));
  }

  addNode(path, content) {
    const existingNode = this.nodes.find((node) => node.path === path);
    if (existingNode) return existingNode;
    const segments = path.split('/');
    const parentId = this.addNode(segments.slice(0, -1).join('/'), null).id;
    const node = { id: `n${this.nodes.length}`, path, name: segments.at(-1), parentId, content };
    this.nodes.push(node);
    return node;
  }

  findNode(id) {
    return this.nodes.find((node) => node.id === id);
  }

  getPage(parentId, offset = 0) {
    const children = this.nodes.filter((node) => node.parentId === parentId);
    const endOffset = offset + PAGE_SIZE;
    const nextOffset = endOffset < children.length ? endOffset : undefined;
    return { nodes: children.slice(offset, endOffset), nextOffset };
  }

  /** A fake of the browser step, in which the user approves the request. */
  requestAuthorizationCode = async (request) => {
    const codeVerifier = randomUUID();
    this.pendingGrant = { ...request, code: randomUUID(), challenge: hashVerifier(codeVerifier) };
    return { status: 'granted', code: this.pendingGrant.code, codeVerifier };
  };

  isAuthorized({ headers }) {
    return this.accessTokens.has(headers.authorization?.replace(/^Bearer /, ''));
  }

  revokeTokens() {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  handleTokenRequest({ headers, body }) {
    const fields = Object.fromEntries(new URLSearchParams(body));
    const isRefresh = fields.grant_type === 'refresh_token';
    const grant = this.pendingGrant;
    const isValid =
      headers['content-type'] === 'application/x-www-form-urlencoded' &&
      fields.client_id === grant.clientId &&
      (isRefresh
        ? this.refreshTokens.has(fields.refresh_token)
        : fields.code === grant.code &&
          fields.redirect_uri === grant.redirectUri &&
          hashVerifier(fields.code_verifier) === grant.challenge);
    if (isRefresh) this.refreshCount += 1;
    if (!isValid) return { status: 400, json: { error: 'invalid_grant' } };

    const issuesRefreshToken = !isRefresh || this.rotatesRefreshToken;
    return {
      json: {
        token_type: 'Bearer',
        access_token: issueToken(this.accessTokens),
        expires_in: this.tokenLifetimeSeconds,
        refresh_token: issuesRefreshToken ? issueToken(this.refreshTokens) : undefined,
        scope: this.grantedScope ?? grant.scopes.join(' '),
      },
    };
  }
}

function hashVerifier(codeVerifier) {
  return createHash('sha256').update(codeVerifier).digest('base64url');
}

function issueToken(tokens) {
  // The last characters need form encoding.
  const token = `token-${randomUUID()}/+=`;
  tokens.add(token);
  return token;
}
