import type { FileSystem } from '@/platform/fileSystem';
import type { Fetch } from '@/platform/storageServices';
import type { RemoteEntry } from '@/platform/storageSource';

export interface HttpEnvironment {
  fetch: Fetch;
  fileSystem: FileSystem;
  /** A request fails after this long without receiving a byte. */
  idleTimeoutMs: number;
}

export interface DownloadTarget {
  uri: string;
  /** The file as it was listed. The body must have its `size`, unless that is null. */
  file: Pick<RemoteEntry, 'name' | 'size'>;
  onProgress?: (fraction: number) => void;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PROPFIND';
  url: string;
  params?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  /** An object is sent as JSON. A POST needs a body: without one it can fail on iOS. */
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
