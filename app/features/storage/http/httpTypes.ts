import type { FileSystem } from '@/platform/fileSystem';

/** The part of `fetch` that Expo's and Node's implementations share. */
export type Fetch = (
  url: string,
  init: {
    method: string;
    headers: Record<string, string>;
    body: string | undefined;
    signal: AbortSignal;
    redirect: 'manual';
    credentials: 'omit';
  },
) => Promise<Pick<Response, 'status' | 'statusText' | 'headers' | 'body'>>;

export interface HttpEnvironment {
  fetch: Fetch;
  fileSystem: FileSystem;
  /** A request fails after this long without receiving a byte. */
  idleTimeoutMs: number;
}

export interface DownloadTarget {
  uri: string;
  /** The size from the listing, used when the reply has no Content-Length. */
  listedSize: number | null;
  onProgress?: (fraction: number) => void;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PROPFIND';
  url: string;
  params?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  /** An object is sent as JSON. */
  body?: string | object;
  signal?: AbortSignal;
  /** Receives the body of a 200 reply in place of `HttpResponse.text`. */
  downloadTarget?: DownloadTarget;
}

export interface HttpResponse {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  /** The URL after redirects. */
  url: string;
  text: string;
}
