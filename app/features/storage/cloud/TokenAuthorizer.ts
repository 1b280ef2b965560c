import type { Credential } from '@/platform/storageServices';
import type { Authorizer } from '@/features/storage/http/ApiClient';
import type { TokenReply } from './createTokenRequester';

// A token is refreshed this long before its expiry, so that it cannot expire during a request.
const EXPIRY_MARGIN_MS = 60_000;

/**
 * Supplies bearer tokens. The stored secret is the refresh token alone: access tokens stay in
 * memory, and Microsoft's are too large for the secret store.
 */
export class TokenAuthorizer implements Authorizer {
  private current: { authorization: string; expiryTime: number } | null = null;
  private pendingRefresh: Promise<string> | null = null;

  constructor(
    private readonly credential: Credential,
    private readonly refreshTokens: (refreshToken: string) => Promise<TokenReply>,
  ) {}

  async getAuthorization(): Promise<string> {
    if (this.current && Date.now() < this.current.expiryTime) return this.current.authorization;
    this.pendingRefresh ??= this.refreshAuthorization().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Ignores a value that was already replaced, so that concurrent refusals cause one refresh. */
  invalidateAuthorization(authorization: string): void {
    if (this.current?.authorization === authorization) this.current = null;
  }

  private async refreshAuthorization(): Promise<string> {
    const reply = await this.refreshTokens(await this.credential.readSecret());
    if (reply.refresh_token) await this.credential.replaceSecret(reply.refresh_token);
    this.current = {
      authorization: `Bearer ${reply.access_token}`,
      expiryTime: Date.now() + (reply.expires_in ?? Infinity) * 1000 - EXPIRY_MARGIN_MS,
    };
    return this.current.authorization;
  }
}
